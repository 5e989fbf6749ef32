// Viewers know what color skin and sky are, so a cast that suits the rest of a photo looks wrong on them first.
import { convertRgbToHsv } from 'culori';
import inRange from 'lodash/inRange';
import range from 'lodash/range';

const MEMORY_COLORS = {
    skin: { hueRange: [5, 45], saturationRange: [0.18, 0.7], minValue: 0.2, weight: 3 },
    sky: { hueRange: [195, 240], saturationRange: [0.15, 1], minValue: 0.45, weight: 0.8 },
};
/** A color that covers this fraction of the photo is protected in full. */
const FULL_WEIGHT_AREA = 0.03;
/** A memory color may fade to this fraction of its chroma at no cost. */
const MIN_CHROMA_RATIO = 0.5;

/** Returns the mean chroma of the pixels at `indices`, as a vector whose angle is the hue. */
function measureChroma(pixels, indices) {
    let redness = 0;
    let yellowness = 0;
    for (let position = 0; position < indices.length; position++) {
        const offset = 4 * indices[position];
        redness += pixels[offset] - (pixels[offset + 1] + pixels[offset + 2]) / 2;
        yellowness += pixels[offset + 1] - pixels[offset + 2];
    }
    return { x: redness / indices.length, y: ((Math.sqrt(3) / 2) * yellowness) / indices.length };
}

/** Returns the regions of `sample` that have the color of skin or of sky. */
export function findMemoryColorRegions({ pixels }) {
    const colors = range(0, pixels.length, 4).map((offset) =>
        convertRgbToHsv({ r: pixels[offset] / 255, g: pixels[offset + 1] / 255, b: pixels[offset + 2] / 255 }),
    );
    return Object.values(MEMORY_COLORS).flatMap(({ hueRange, saturationRange, minValue, weight }) => {
        const isMatch = ({ h, s, v }) => inRange(h, ...hueRange) && inRange(s, ...saturationRange) && v >= minValue;
        const indices = range(colors.length).filter((index) => isMatch(colors[index]));
        const presence = Math.min(1, indices.length / colors.length / FULL_WEIGHT_AREA);
        return indices.length === 0
            ? []
            : { indices, chroma: measureChroma(pixels, indices), weight: weight * presence };
    });
}

/** Returns two residuals for each region, in levels: its hue shift and its loss of chroma in `sample`. */
export function listMemoryColorPenalties(regions, { pixels }) {
    return regions.flatMap(({ indices, chroma, weight }) => {
        const { x, y } = measureChroma(pixels, indices);
        const originalMagnitude = Math.hypot(chroma.x, chroma.y);
        const parallel = (x * chroma.x + y * chroma.y) / originalMagnitude;
        const perpendicular = (y * chroma.x - x * chroma.y) / originalMagnitude;
        return [weight * perpendicular, weight * Math.max(0, MIN_CHROMA_RATIO * originalMagnitude - parallel)];
    });
}
