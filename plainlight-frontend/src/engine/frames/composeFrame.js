import { yieldToEventLoop } from '../../utilities/abort';
import { UserError } from '../../utilities/UserError';
import { ClipOp } from '../gpu/skiaEnums';
import { drawFrame } from './drawFrame';

const BAND_PIXEL_COUNT = 2e6;

/**
 * Draws `plan` into a raster image, which the caller disposes. It uses a CPU surface, because GPU surfaces stop at
 * 8,192 px, and yields between horizontal bands so that a large frame does not freeze the screen.
 */
export async function composeFrame(plan, drawOptions, { signal, onProgress }) {
    const surface = drawOptions.Skia.Surface.Make(plan.width, plan.height);
    if (!surface) {
        throw new UserError("There isn't enough memory for this frame. Choose a smaller size.");
    }
    try {
        const canvas = surface.getCanvas();
        const bandHeight = Math.ceil(BAND_PIXEL_COUNT / plan.width);
        for (let y = 0; y < plan.height; y += bandHeight) {
            onProgress?.(y / plan.height);
            canvas.save();
            canvas.clipRect({ x: 0, y, width: plan.width, height: bandHeight }, ClipOp.Intersect, false);
            drawFrame(canvas, plan, drawOptions);
            canvas.restore();
            await yieldToEventLoop(signal);
        }
        return surface.makeImageSnapshot();
    } finally {
        surface.dispose();
    }
}
