// The first stage reads `color`. A render takes the cheapest one that suits its geometry.
import range from 'lodash/range';
import { chainMatrices, createScaleMatrix } from '../../utilities/matrices';

// In output pixels.
const KERNEL_WIDTH = 3;
const MATRIX_TOLERANCE = 1e-9;

/** For output pixels that coincide with image pixels. */
const exactSampling = {
    name: 'exactSampling',
    body: 'color = readNearestPixel(imagePoint);',
};

/** For a straightened photo at full size, where bilinear interpolation would blur. */
const cubicSampling = {
    name: 'cubicSampling',
    declarations: 'uniform shader cubicImage;',
    body: 'color = flattenOnWhite(cubicImage.eval(imagePoint));',
};

/** For a reduced export: a Catmull-Rom kernel of the output's scale. Its taps are at most one image pixel apart. */
function createReducedSampling(imagePixelsPerPixel) {
    const tapsPerPixel = Math.ceil(imagePixelsPerPixel);
    const offsets = range(KERNEL_WIDTH * tapsPerPixel).map((index) => (index + 0.5) / tapsPerPixel - KERNEL_WIDTH / 2);
    const rowTaps = offsets.map((x) => `getKernelWeight(${x}) * linearImage.eval(rowPoint + ${x} * imageSteps[0])`);
    return {
        name: 'reducedSampling',
        declarations: `
            float getKernelWeight(float offset) {
                float x = abs(offset);
                return mix((1.5 * x - 2.5) * x * x + 1, ((2.5 - 0.5 * x) * x - 4) * x + 2, step(1, x));
            }`,
        body: `
            float2x2 imageSteps = getImageSteps(outputPoint);
            float4 sum = float4(0);
            float weightSum = 0;
            for (float y = ${offsets[0]}; y < ${KERNEL_WIDTH / 2}; y += ${1 / tapsPerPixel}) {
                float2 rowPoint = imagePoint + y * imageSteps[1];
                sum += getKernelWeight(y) * (${rowTaps.join(' + ')});
                weightSum += getKernelWeight(y);
            }
            color = clampToSourceRange(flattenOnWhite(sum / (weightSum * weightSum)));`,
    };
}

// At full size, only a crop, a flip and quarter turns give a matrix of integers.
function isPixelAligned({ photoMatrix, source }) {
    const pixelMatrix = chainMatrices(photoMatrix, createScaleMatrix(source.width, source.height));
    return pixelMatrix.every((value) => Math.abs(value - Math.round(value)) < MATRIX_TOLERANCE);
}

export function selectExportSampling(context) {
    if (context.imagePixelsPerPixel > 1) {
        return createReducedSampling(context.imagePixelsPerPixel);
    }
    return isPixelAligned(context) ? exactSampling : cubicSampling;
}

/** For previews and thumbnails at any scale: an area average from four taps, which coincide at 100%. */
export const areaSampling = {
    name: 'areaSampling',
    getInputs: ({ imagePixelsPerPixel }) => ({
        tapOffset: Math.max(0, Math.min(imagePixelsPerPixel / 4, (imagePixelsPerPixel - 1) / 2)),
    }),
    declarations: 'uniform float tapOffset;',
    body: `
        float2 mirroredOffset = float2(tapOffset, -tapOffset);
        color = (readImage(imagePoint - tapOffset) + readImage(imagePoint + tapOffset) +
            readImage(imagePoint - mirroredOffset) + readImage(imagePoint + mirroredOffset)) / 4;`,
};
