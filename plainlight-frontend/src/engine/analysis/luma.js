/** Rec. 709 weights in 1/256ths, applied to sRGB-encoded levels. */
export const INTEGER_LUMA_WEIGHTS = [54, 183, 19];

/** Returns the luma (0..255) of each RGBA pixel in `pixels`. */
export function computeLuma(pixels) {
    const [redWeight, greenWeight, blueWeight] = INTEGER_LUMA_WEIGHTS;
    const pixelCount = pixels.length / 4;
    const luma = new Float32Array(pixelCount);
    for (let index = 0, offset = 0; index < pixelCount; index++, offset += 4) {
        luma[index] =
            (redWeight * pixels[offset] + greenWeight * pixels[offset + 1] + blueWeight * pixels[offset + 2]) / 256;
    }
    return luma;
}
