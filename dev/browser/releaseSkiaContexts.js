/**
 * Skia's web views never delete their CanvasKit contexts. Each one retains its canvas, and through it the whole
 * unmounted screen. This deletes the contexts of removed canvases whenever a new context is made.
 */
export function releaseSkiaContexts() {
    const { CanvasKit } = globalThis;
    const getWebGlContext = CanvasKit.GetWebGLContext.bind(CanvasKit);
    const makeGpuContext = CanvasKit.MakeWebGLContext.bind(CanvasKit);
    const entriesByHandle = new Map();

    function deleteUnusedContexts() {
        for (const [handle, { canvas, gpuContext }] of entriesByHandle) {
            if (canvas instanceof HTMLCanvasElement && !canvas.isConnected) {
                gpuContext?.releaseResourcesAndAbandonContext();
                gpuContext?.delete();
                CanvasKit.deleteContext(handle);
                entriesByHandle.delete(handle);
            }
        }
    }

    CanvasKit.GetWebGLContext = (canvas, options) => {
        deleteUnusedContexts();
        const handle = getWebGlContext(canvas, options);
        entriesByHandle.set(handle, { canvas });
        return handle;
    };
    CanvasKit.MakeWebGLContext = (handle) => {
        const gpuContext = makeGpuContext(handle);
        entriesByHandle.get(handle).gpuContext = gpuContext;
        return gpuContext;
    };
}
