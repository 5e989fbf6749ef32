// Each operation maps a valid geometry, `{cropRect, rotationDeg, flipH}`, to a valid one: no empty corner shows.
// `photoSize` is the size of the upright original.
import clamp from 'lodash/clamp';
import { splitRotation } from '../../engine/geometry';
import { wrapDegrees } from '../../utilities/angles';
import { getGeometry } from '../edit';
import {
    convertBoxToRect,
    convertRectToBox,
    getBoxCenter,
    getBoxSize,
    getFrame,
    getMaxScale,
    mapFrameToPhoto,
    mapPhotoToFrame,
    placeBox,
    roundRect,
} from './cropBox';

export const MAX_TILT_DEG = 45;
// A rotation of exactly 45° could belong to either neighboring quarter turn, so the stored tilt stays just short.
const MAX_STORED_TILT_DEG = MAX_TILT_DEG - 0.001;
const LARGEST_BOX_TOLERANCE = 1.001;
const ASPECT_TOLERANCE = 0.002;

function normalizeRotation(rotationDeg) {
    return Math.round(wrapDegrees(rotationDeg) * 1000) / 1000;
}

export function getTilt({ rotationDeg }) {
    return splitRotation(rotationDeg).fineDeg;
}

export function measureCrop({ cropRect, rotationDeg }, photoSize) {
    const frame = getFrame(photoSize, rotationDeg);
    const box = convertRectToBox(cropRect, frame);
    return { frame, center: getBoxCenter(box), size: getBoxSize(box) };
}

/** Returns `geometry` with the crop that `placeBox` makes of `placement`. */
export function replaceCrop(geometry, placement, frame) {
    return { ...getGeometry(geometry), cropRect: convertBoxToRect(placeBox(placement, frame), frame) };
}

export function getCropAspect(geometry, photoSize) {
    const { width, height } = measureCrop(geometry, photoSize).size;
    return width / height;
}

/** Mirrors the result left to right, whichever way it is turned. */
export function flipGeometry({ cropRect, rotationDeg, flipH }) {
    return {
        cropRect: roundRect({ ...cropRect, x: 1 - cropRect.x - cropRect.w }),
        rotationDeg: normalizeRotation(-rotationDeg),
        flipH: !flipH,
    };
}

/** Turns the result 90° clockwise. */
export function turnGeometry({ cropRect: { x, y, w, h }, rotationDeg, flipH }) {
    return {
        cropRect: roundRect({ x: 1 - y - h, y: x, w: h, h: w }),
        rotationDeg: normalizeRotation(rotationDeg + 90),
        flipH,
    };
}

/** Keeps the crop on its subject and shrinks it only as needed. A crop that was as large as possible stays so. */
export function setTilt(geometry, photoSize, tiltDeg) {
    const { frame, center, size } = measureCrop(geometry, photoSize);
    const quarterTurnsDeg = geometry.rotationDeg - getTilt(geometry);
    const rotationDeg = normalizeRotation(quarterTurnsDeg + clamp(tiltDeg, -MAX_STORED_TILT_DEG, MAX_STORED_TILT_DEG));
    if (rotationDeg === geometry.rotationDeg) {
        return getGeometry(geometry);
    }
    const nextFrame = getFrame(photoSize, rotationDeg);
    const maxScale = getMaxScale(size, nextFrame);
    const scale = getMaxScale(size, frame) < LARGEST_BOX_TOLERANCE ? maxScale : Math.min(1, maxScale);
    const nextCenter = mapPhotoToFrame(mapFrameToPhoto(center, frame), nextFrame);
    return replaceCrop({ ...geometry, rotationDeg }, { center: nextCenter, size, scale }, nextFrame);
}

/** Gives the crop the ratio `aspect` (width / height). It keeps its center and its share of the largest size. */
export function setCropAspect(geometry, photoSize, aspect) {
    const { frame, center, size } = measureCrop(geometry, photoSize);
    const unitSize = { width: aspect, height: 1 };
    const scale = getMaxScale(unitSize, frame) / Math.max(1, getMaxScale(size, frame));
    return replaceCrop(geometry, { center, size: unitSize, scale }, frame);
}

/** Applies `levelingDeg`, measured on the unflipped photo, and takes the largest crop of the current ratio. */
export function straightenGeometry(geometry, photoSize, levelingDeg) {
    const tiltedGeometry = setTilt(geometry, photoSize, geometry.flipH ? -levelingDeg : levelingDeg);
    const { frame, center, size } = measureCrop(tiltedGeometry, photoSize);
    return replaceCrop(tiltedGeometry, { center, size, scale: getMaxScale(size, frame) }, frame);
}

/** Moves the crop by `translation`, in fractions of the frame. It slides along any edge that it meets. */
export function moveCrop(geometry, photoSize, translation) {
    const { frame, center, size } = measureCrop(geometry, photoSize);
    const nextCenter = { x: center.x + translation.x * frame.width, y: center.y + translation.y * frame.height };
    return replaceCrop(geometry, { center: nextCenter, size }, frame);
}

export function isSameAspect(first, second) {
    return Math.abs(first / second - 1) < ASPECT_TOLERANCE;
}

/** Adapts a geometry to another photo. The crop keeps its ratio, except that Original stays Original. */
export function transferGeometry(geometry, fromSize, toSize) {
    const { frame, size } = measureCrop(geometry, fromSize);
    const target = measureCrop(geometry, toSize);
    const hasOriginalRatio = isSameAspect(size.width / size.height, frame.width / frame.height);
    const targetSize = hasOriginalRatio ? target.size : size;
    const scale = getMaxScale(targetSize, target.frame) / Math.max(1, getMaxScale(size, frame));
    return replaceCrop(geometry, { center: target.center, size: targetSize, scale }, target.frame);
}
