import { FULL_RECT } from '../edits/geometry';
import { createEditPass, loadEditMaps } from './createEditPass';
import { getLatestImage } from './createSource';
import { bindImage, fitsTexture, getSubsetRect } from './gpu/passes';
import { copyImageRect } from './gpu/rasterImages';
import { runSteps } from './gpu/steps';

// Each pan copies and uploads a subset of this many times the view's width and height.
const MAX_SUBSET_SAMPLING_RATIO = 2;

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

function getPassOptions(source, { width, height, pixelRatio = 1, region, ...options }) {
    const { w, h } = region ?? FULL_RECT;
    return {
        ...options,
        ...(!fitsTexture(source.image) && { maxSamplingRatio: MAX_SUBSET_SAMPLING_RATIO }),
        size: { width: (width * pixelRatio) / w, height: (height * pixelRatio) / h },
        variant: 'switchable',
    };
}

/** Returns the part of `pass`'s output that the view shows. */
function getViewRect(pass, { width, height, pixelRatio = 1, region }) {
    const { x, y } = region ?? FULL_RECT;
    // A whole-pixel origin keeps 100% zoom free of interpolation. The view's size is rounded too, so overfill it.
    return {
        x: Math.round(x * pass.width),
        y: Math.round(y * pass.height),
        width: Math.ceil(width * pixelRatio + pixelRatio),
        height: Math.ceil(height * pixelRatio + pixelRatio),
    };
}

/** Builds all that `recordPreview` would otherwise build synchronously. */
export function loadPreviewMaps(gpu, source, edit, options) {
    return loadEditMaps(gpu, source, edit, getPassOptions(source, options));
}

/**
 * Returns an SkPicture of `width` × `height` points that shows `region` of the edited photo. It refers only
 * to raster images, so the UI thread can play it on its own GPU context.
 */
export function recordPreview(gpu, source, edit, options) {
    const { pixelRatio = 1 } = options;
    const pass = runSteps(createEditPass(gpu, source, edit, getPassOptions(source, options)));
    const rect = getViewRect(pass, options);
    const shading = bindImage(pass, getCachedSubset(gpu.Skia, source, pass, rect));

    const recorder = gpu.Skia.PictureRecorder();
    const canvas = recorder.beginRecording();
    canvas.scale(1 / pixelRatio, 1 / pixelRatio);
    gpu.drawShader(canvas, shading, rect);
    const picture = recorder.finishRecordingAsPicture();
    recorder.dispose();
    return picture;
}
