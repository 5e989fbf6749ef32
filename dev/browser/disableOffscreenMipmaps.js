/** CanvasKit's render targets have mipmaps, which it regenerates after every draw. A phone's have none. */
export function disableOffscreenMipmaps() {
    const { CanvasKit } = globalThis;
    // Skia gives each offscreen surface a canvas of the same size, so that canvas can be its target.
    CanvasKit.MakeRenderTarget = (gpuContext, width, height) =>
        CanvasKit.MakeOnScreenGLSurface(gpuContext, width, height, CanvasKit.ColorSpace.SRGB);
}
