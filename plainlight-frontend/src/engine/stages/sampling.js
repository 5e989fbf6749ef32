// The first stage reads `color` and defines `readNeighbor`. A render takes the cheapest one that suits its geometry.
const INTERPOLATED_NEIGHBOR = 'float3 readNeighbor(float2 point) { return readImage(point); }';

/** For output pixels that coincide with image pixels. */
export const exactSampling = {
    name: 'exactSampling',
    declarations: 'float3 readNeighbor(float2 point) { return readNearestPixel(point); }',
    body: 'color = readNearestPixel(imagePoint);',
};

/** For a straightened photo at full size, where bilinear interpolation would blur. */
export const cubicSampling = {
    name: 'cubicSampling',
    declarations: `uniform shader cubicImage; ${INTERPOLATED_NEIGHBOR}`,
    body: 'color = flattenOnWhite(cubicImage.eval(imagePoint));',
};

/** For a reduced export: a Catmull-Rom kernel of the output's scale, sampled twice per output pixel on each axis. */
export const reducedSampling = {
    name: 'reducedSampling',
    declarations: `${INTERPOLATED_NEIGHBOR}
        float getKernelWeight(float offset) {
            return abs(offset) < 0.5 ? 0.434 : abs(offset) < 1 ? 0.113 : -0.047;
        }`,
    body: `
        for (float y = -1.25; y < 1.5; y += 0.5) {
            for (float x = -1.25; x < 1.5; x += 0.5) {
                color += getKernelWeight(x) * getKernelWeight(y) * readImage(getImagePoint(outputPoint + float2(x, y)));
            }
        }
        color = saturate(color);`,
};

/** For previews and thumbnails at any scale: an area average from four taps, which coincide at 100%. */
export const areaSampling = {
    name: 'areaSampling',
    getInputs: ({ imagePixelsPerPixel }) => ({
        tapOffset: Math.max(0, Math.min(imagePixelsPerPixel / 4, (imagePixelsPerPixel - 1) / 2)),
    }),
    declarations: `uniform float tapOffset; ${INTERPOLATED_NEIGHBOR}`,
    body: `
        float2 mirroredOffset = float2(tapOffset, -tapOffset);
        color = (readImage(imagePoint - tapOffset) + readImage(imagePoint + tapOffset) +
            readImage(imagePoint - mirroredOffset) + readImage(imagePoint + mirroredOffset)) / 4;`,
};
