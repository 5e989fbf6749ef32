const BYTES_PER_PIXEL = 4;

/**
 * Makes CanvasKit's raster surfaces premultiplied, as a phone's are. Its own are not, so it converts every pixel of
 * an image that is drawn on one, where a phone only copies rows.
 */
export function premultiplyRasterSurfaces() {
    const { CanvasKit } = globalThis;
    const pixelFormat = {
        alphaType: CanvasKit.AlphaType.Premul,
        colorSpace: CanvasKit.ColorSpace.SRGB,
        colorType: CanvasKit.ColorType.RGBA_8888,
    };

    CanvasKit.MakeSurface = (width, height) => {
        const rowByteCount = width * BYTES_PER_PIXEL;
        const pixels = CanvasKit.Malloc(Uint8Array, rowByteCount * height);
        if (pixels.byteOffset === 0) {
            throw new Error(`Could not allocate a ${width}×${height} surface`);
        }
        pixels.toTypedArray().fill(0);
        const surface = CanvasKit.MakeRasterDirectSurface({ ...pixelFormat, width, height }, pixels, rowByteCount);
        surface.dispose = () => {
            surface.delete();
            CanvasKit.Free(pixels);
        };
        return surface;
    };
}
