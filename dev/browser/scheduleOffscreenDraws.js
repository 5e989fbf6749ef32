const BAND_COUNT = 8;

// The software renderer shares one draw unevenly among its threads, and overlaps several draws.
function drawInBands(gl, draw) {
    const scissorBox = gl.getParameter(gl.SCISSOR_BOX);
    const bandHeight = Math.ceil(gl.canvas.height / BAND_COUNT);
    gl.enable(gl.SCISSOR_TEST);
    for (let index = 0; index < BAND_COUNT; index++) {
        gl.scissor(0, index * bandHeight, gl.canvas.width, bandHeight);
        draw();
    }
    gl.disable(gl.SCISSOR_TEST);
    gl.scissor(...scissorBox);
}

/** Keeps software WebGL busy during the engine's offscreen renders. It changes no pixel. */
export function scheduleOffscreenDraws() {
    const { drawArrays } = WebGL2RenderingContext.prototype;
    WebGL2RenderingContext.prototype.drawArrays = function drawAndFlush(...args) {
        const draw = () => drawArrays.apply(this, args);
        if (this.canvas instanceof OffscreenCanvas && !this.isEnabled(this.SCISSOR_TEST)) {
            drawInBands(this, draw);
            // Otherwise the draw would start only when its pixels are read, after the engine has yielded.
            this.flush();
        } else {
            draw();
        }
    };
}
