export const LUMA_SCALE = 256;
/** Rec. 709 weights that sum to LUMA_SCALE, applied to sRGB-encoded levels. */
export const INTEGER_LUMA_WEIGHTS = [54, 183, 19];

/** Returns the luma (0..255) of each RGBA pixel in `pixels`. */
export function computeLuma(pixels) {
    const luma = new Float32Array(computeScaledLuma(pixels));
    for (let index = 0, pixelCount = luma.length; index < pixelCount; index++) {
        luma[index] /= LUMA_SCALE;
    }
    return luma;
}

/** Returns LUMA_SCALE times the luma of each RGBA pixel in `pixels`, which is a whole number. */
export function computeScaledLuma(pixels) {
    const [redWeight, greenWeight, blueWeight] = INTEGER_LUMA_WEIGHTS;
    const pixelCount = pixels.length / 4;
    const luma = new Uint16Array(pixelCount);
    for (let index = 0, offset = 0; index < pixelCount; index++, offset += 4) {
        luma[index] = redWeight * pixels[offset] + greenWeight * pixels[offset + 1] + blueWeight * pixels[offset + 2];
    }
    return luma;
}
