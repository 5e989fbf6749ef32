import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import { computeLuma } from '../luma';

/** In levels. It allows for compression noise and dither. */
const MAX_CHROMA_DIFFERENCE = 5;
const MAX_COLORED_FRACTION = 0.01;

/** Tells whether `sample` is black and white, plain or toned: pixels of equal luma then have equal color. */
export function isMonochromeSample({ pixels }) {
    const luma = computeLuma(pixels);
    const indices = sortBy(range(luma.length), (index) => luma[index]);
    const getChroma = (index, channel) => pixels[4 * index + channel] - luma[index];
    const coloredIndices = indices
        .slice(1)
        .filter((index, position) =>
            [0, 2].some(
                (channel) =>
                    Math.abs(getChroma(index, channel) - getChroma(indices[position], channel)) > MAX_CHROMA_DIFFERENCE,
            ),
        );
    return coloredIndices.length <= MAX_COLORED_FRACTION * indices.length;
}
