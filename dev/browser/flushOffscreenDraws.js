/** Starts each of the engine's draws at once, as a phone does. WebGL would wait until its pixels are read. */
export function flushOffscreenDraws() {
    const { drawArrays } = WebGL2RenderingContext.prototype;
    WebGL2RenderingContext.prototype.drawArrays = function drawAndFlush(...args) {
        drawArrays.apply(this, args);
        if (this.canvas instanceof OffscreenCanvas) {
            this.flush();
        }
    };
}
