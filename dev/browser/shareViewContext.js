/**
 * Makes all Skia views draw with one GPU context, as they do on a phone's UI thread. On the web each view would create
 * its own, compile every shader again, and never delete it. The engine's offscreen surface keeps a separate context.
 */
export function shareViewContext() {
    const { CanvasKit } = globalThis;
    const glCanvas = document.createElement('canvas');
    const gpuContext = CanvasKit.MakeWebGLContext(CanvasKit.GetWebGLContext(glCanvas));

    CanvasKit.MakeWebGLCanvasSurface = (viewCanvas) => {
        // The view of a hidden screen is 0 by 0, which is not a valid surface size.
        const width = Math.max(1, viewCanvas.width);
        const height = Math.max(1, viewCanvas.height);
        glCanvas.width = Math.max(glCanvas.width, width);
        glCanvas.height = Math.max(glCanvas.height, height);
        const surface = CanvasKit.MakeOnScreenGLSurface(gpuContext, width, height, CanvasKit.ColorSpace.SRGB);
        const flushSurface = surface.flush.bind(surface);
        const viewContext = viewCanvas.getContext('2d');
        viewContext.globalCompositeOperation = 'copy';
        surface.flush = () => {
            flushSurface();
            // The surface is the bottom left corner of `glCanvas`.
            viewContext.drawImage(glCanvas, 0, height - glCanvas.height);
        };
        return surface;
    };
}
