import { getMaxScale } from './cropBox';
import { isSameAspect, measureCrop, replaceCrop } from './cropGeometry';

/** Adapts a geometry to another photo. The crop keeps its ratio, except that Original stays Original. */
export function transferGeometry(geometry, fromSize, toSize) {
    const { frame, size } = measureCrop(geometry, fromSize);
    const target = measureCrop(geometry, toSize);
    const hasOriginalRatio = isSameAspect(size.width / size.height, frame.width / frame.height);
    const targetSize = hasOriginalRatio ? target.size : size;
    const scale = getMaxScale(targetSize, target.frame) / Math.max(1, getMaxScale(size, frame));
    return replaceCrop(geometry, { center: target.center, size: targetSize, scale }, target.frame);
}
