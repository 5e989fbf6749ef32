import { FULL_RECT } from '../edits/geometry';
import { createEditPass } from './createEditPass';
import { getLatestImage } from './createSource';
import { bindImage, getSubsetRect } from './gpu/passes';
import { copyImageRect } from './gpu/rasterImages';
import { runSteps } from './gpu/steps';

// The source keeps the last subset, so that a slider frame at 100% zoom copies and uploads no pixels.
function getCachedSubset(Skia, source, pass, rect) {
    const subsetRect = getSubsetRect(pass, rect);
    if (!subsetRect) {
        return null;
    }
    const key = { ...subsetRect, imageWidth: pass.image.width() };
    const image = getLatestImage(source, 'preview subset', key, () => copyImageRect(Skia, pass.image, subsetRect));
    return { ...subsetRect, image };
}

/** Returns `{pass, rect, pixelRatio}`. `rect` is the part of the pass's output that the view shows. */
export function* createPreviewPass(gpu, source, edit, { width, height, pixelRatio = 1, region, ...passOptions }) {
    const { x, y, w, h } = region ?? FULL_RECT;
    const pixelSize = { width: width * pixelRatio, height: height * pixelRatio };
    const size = { width: pixelSize.width / w, height: pixelSize.height / h };
    // A whole-pixel origin keeps 100% zoom free of interpolation. The view's size is rounded too, so overfill it.
    const rect = {
        x: Math.round(x * size.width),
        y: Math.round(y * size.height),
        width: Math.ceil(pixelSize.width + pixelRatio),
        height: Math.ceil(pixelSize.height + pixelRatio),
    };
    const pass = yield* createEditPass(gpu, source, edit, { ...passOptions, size, variant: 'switchable' });
    return { pass, rect, pixelRatio };
}

/**
 * Returns an SkPicture of `width` × `height` points that shows `region` of the edited photo. It refers only
 * to raster images, so the UI thread can play it on its own GPU context.
 */
export function recordPreview(gpu, source, edit, options) {
    const { pass, rect, pixelRatio } = runSteps(createPreviewPass(gpu, source, edit, options));
    const shading = bindImage(pass, getCachedSubset(gpu.Skia, source, pass, rect));

    const recorder = gpu.Skia.PictureRecorder();
    const canvas = recorder.beginRecording();
    canvas.scale(1 / pixelRatio, 1 / pixelRatio);
    gpu.drawShader(canvas, shading, rect);
    const picture = recorder.finishRecordingAsPicture();
    recorder.dispose();
    return picture;
}
