// The first stage reads `color`. A render takes the cheapest one that suits its geometry.
import range from 'lodash/range';

// In output pixels.
const KERNEL_WIDTH = 3;

/** For output pixels that coincide with image pixels. */
export const exactSampling = {
    name: 'exactSampling',
    taps: { centerTap: { x: 0, y: 0 } },
    declarations: 'uniform shader centerTap;',
    body: 'color = flattenOnWhite(centerTap.eval(outputPoint));',
};

/** For a straightened photo at full size, where bilinear interpolation would blur. */
export const cubicSampling = {
    name: 'cubicSampling',
    declarations: 'uniform shader cubicImage;',
    body: 'color = flattenOnWhite(cubicImage.eval(imagePoint));',
};

/** For a reduced export: a Catmull-Rom kernel of the output's scale. Its taps are at most one image pixel apart. */
export function createReducedSampling(imagePixelsPerPixel) {
    const tapsPerPixel = Math.ceil(imagePixelsPerPixel);
    const offsets = range(KERNEL_WIDTH * tapsPerPixel).map((index) => (index + 0.5) / tapsPerPixel - KERNEL_WIDTH / 2);
    const rowTaps = offsets.map((x) => `getKernelWeight(${x}) * linearImage.eval(rowPoint + ${x} * imageStepX)`);
    return {
        name: 'reducedSampling',
        declarations: `
            float getKernelWeight(float offset) {
                float x = abs(offset);
                return mix((1.5 * x - 2.5) * x * x + 1, ((2.5 - 0.5 * x) * x - 4) * x + 2, step(1, x));
            }`,
        body: `
            float4 sum = float4(0);
            float weightSum = 0;
            for (float y = ${offsets[0]}; y < ${KERNEL_WIDTH / 2}; y += ${1 / tapsPerPixel}) {
                float2 rowPoint = imagePoint + y * imageStepY;
                sum += getKernelWeight(y) * (${rowTaps.join(' + ')});
                weightSum += getKernelWeight(y);
            }
            color = saturate(flattenOnWhite(sum / (weightSum * weightSum)));`,
    };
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
