const MAX_CODE = 1023;

/**
 * Backs CanvasKit's 10-bit images with half floats. Skia uploads such an image as it is to Metal and OpenGL ES 3, but
 * silently reduces it to 8 bits for WebGL.
 */
export function widenTenBitImages() {
    const { CanvasKit, Float16Array } = globalThis;
    const { RGBA_1010102, RGBA_F16 } = CanvasKit.ColorType;
    const makeImage = CanvasKit.MakeImage;
    const halfFloatsByCode = new Uint16Array(
        Float16Array.from({ length: MAX_CODE + 1 }, (_, code) => code / MAX_CODE).buffer,
    );

    CanvasKit.MakeImage = (info, bytes, rowByteCount) => {
        if (info.colorType !== RGBA_1010102) {
            return makeImage(info, bytes, rowByteCount);
        }
        const pixels = new Uint32Array(bytes.buffer);
        const halfFloats = new Uint16Array(4 * pixels.length);
        for (let index = 0; index < pixels.length; index++) {
            halfFloats[4 * index] = halfFloatsByCode[pixels[index] & MAX_CODE];
            halfFloats[4 * index + 1] = halfFloatsByCode[(pixels[index] >> 10) & MAX_CODE];
            halfFloats[4 * index + 2] = halfFloatsByCode[(pixels[index] >> 20) & MAX_CODE];
            halfFloats[4 * index + 3] = halfFloatsByCode[MAX_CODE];
        }
        const image = makeImage({ ...info, colorType: RGBA_F16 }, new Uint8Array(halfFloats.buffer), 2 * rowByteCount);
        return image && Object.assign(image, { getImageInfo: () => info });
    };
}
