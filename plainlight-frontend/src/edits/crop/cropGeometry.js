// Each operation maps a valid geometry, the fields of an edit's crop group, to a valid one: no empty corner shows.
// `photoSize` is the size of the upright original.
import clamp from 'lodash/clamp';
import isEqual from 'lodash/isEqual';
import { wrapDegrees } from '../../utilities/angles';
import { chainMatrices, invertMatrix, transformPoint } from '../../utilities/matrices';
import { getGeometry } from '../edit';
import { FULL_RECT, getOrientation, splitRotation } from '../geometry';
import {
    convertBoxToRect,
    convertRectToBox,
    getBoxCenter,
    getBoxSize,
    getFrame,
    getInnerAspect,
    getMaxScale,
    placeBox,
    roundRect,
} from './cropBox';

export const MAX_TILT_DEG = 45;
// A rotation of exactly 45° could belong to either neighboring quarter turn, so the stored tilt stays just short.
const MAX_STORED_TILT_DEG = MAX_TILT_DEG - 0.001;
const LARGEST_BOX_TOLERANCE = 1.001;
const ASPECT_TOLERANCE = 0.002;
// How far perspective narrows a photo, as a log ratio, when its crop starts to follow that shape, and when it has it.
const SHAPE_CHANGE = { start: 0.15, full: 0.25 };

function normalizeRotation(rotationDeg) {
    return Math.round(wrapDegrees(rotationDeg) * 1000) / 1000 || 0;
}

export function getTilt({ rotationDeg }) {
    return splitRotation(rotationDeg).fineDeg;
}

function measureCrop(geometry, photoSize) {
    const frame = getFrame(photoSize, geometry);
    const box = convertRectToBox(geometry.cropRect, frame);
    return { frame, center: getBoxCenter(box), size: getBoxSize(box) };
}

/** Returns `geometry` with `box` as the crop that the user has chosen. */
export function setCropBox(geometry, box, frame) {
    return { ...getGeometry(geometry), cropRect: convertBoxToRect(box, frame), cropBase: null };
}

function placeCrop(geometry, placement, frame) {
    return setCropBox(geometry, placeBox(placement, frame), frame);
}

export function getCropAspect(geometry, photoSize) {
    const { width, height } = measureCrop(geometry, photoSize).size;
    return width / height;
}

/** Applies the fields that `getChanges(geometry)` returns, and does the same to its `cropBase`. */
function updateWithCropBase(geometry, getChanges) {
    const { cropBase } = geometry;
    return {
        ...getGeometry(geometry),
        ...getChanges(geometry),
        cropBase: cropBase && { ...cropBase, ...getChanges(cropBase) },
    };
}

/** Mirrors the result left to right, whichever way it is turned. */
export function flipGeometry(geometry) {
    return updateWithCropBase(geometry, ({ cropRect, rotationDeg, flipH }) => ({
        cropRect: roundRect({ ...cropRect, x: 1 - cropRect.x - cropRect.w }),
        rotationDeg: normalizeRotation(-rotationDeg),
        flipH: !flipH,
    }));
}

/** Turns the result 90° clockwise. */
export function turnGeometry(geometry) {
    return updateWithCropBase(geometry, ({ cropRect: { x, y, w, h }, rotationDeg }) => ({
        cropRect: roundRect({ x: 1 - y - h, y: x, w: h, h: w }),
        rotationDeg: normalizeRotation(rotationDeg + 90),
    }));
}

/** An uncropped photo keeps its ratio under a mild perspective. Under a strong one, that would cut into a building. */
function getUncroppedAspect(geometry, photoSize) {
    const frame = getFrame(photoSize, { ...geometry, ...getOrientation(geometry) });
    const aspect = frame.width / frame.height;
    const shapeChange = Math.log(getInnerAspect(frame) / aspect);
    const share = (Math.abs(shapeChange) - SHAPE_CHANGE.start) / (SHAPE_CHANGE.full - SHAPE_CHANGE.start);
    return aspect * Math.exp(shapeChange * clamp(share, 0, 1));
}

/**
 * Sets `tiltDeg` or `perspective`, and fits the crop that the user last chose, so that going back restores it. The
 * crop stays on its subject and shrinks only as needed. One that was as large as possible stays so.
 */
export function transformPhoto(
    geometry,
    photoSize,
    { tiltDeg = getTilt(geometry), perspective = geometry.perspective },
) {
    const quarterTurnsDeg = geometry.rotationDeg - getTilt(geometry);
    const rotationDeg = normalizeRotation(quarterTurnsDeg + clamp(tiltDeg, -MAX_STORED_TILT_DEG, MAX_STORED_TILT_DEG));
    const hasSameTransform = (other) => other.rotationDeg === rotationDeg && isEqual(other.perspective, perspective);
    if (hasSameTransform(geometry)) {
        return getGeometry(geometry);
    }
    const { cropBase: previousCropBase, ...currentGeometry } = getGeometry(geometry);
    const cropBase = previousCropBase ?? currentGeometry;
    if (hasSameTransform(cropBase)) {
        return { ...cropBase, cropBase: null };
    }
    const { frame: baseFrame, center, size } = measureCrop(cropBase, photoSize);
    const nextGeometry = { ...geometry, rotationDeg, perspective };
    const frame = getFrame(photoSize, nextGeometry);
    const isUncropped = isEqual(cropBase.cropRect, FULL_RECT);
    const placement = {
        center: transformPoint(chainMatrices(invertMatrix(baseFrame.sourceMatrix), frame.sourceMatrix), center),
        size: isUncropped ? { width: getUncroppedAspect(nextGeometry, photoSize), height: 1 } : size,
        scale: getMaxScale(size, baseFrame) < LARGEST_BOX_TOLERANCE ? Infinity : 1,
    };
    return { ...placeCrop(nextGeometry, placement, frame), cropBase };
}

export function setTilt(geometry, photoSize, tiltDeg) {
    return transformPhoto(geometry, photoSize, { tiltDeg });
}

/** Gives the crop the ratio `aspect` (width / height). It keeps its center and its share of the largest size. */
export function setCropAspect(geometry, photoSize, aspect) {
    const { frame, center, size } = measureCrop(geometry, photoSize);
    const unitSize = { width: aspect, height: 1 };
    const scale = getMaxScale(unitSize, frame) / Math.max(1, getMaxScale(size, frame));
    return placeCrop(geometry, { center, size: unitSize, scale }, frame);
}

/**
 * Applies `levelingDeg`, measured on the unflipped photo, and takes the largest crop of the current ratio. A photo
 * that is level already keeps its crop.
 */
export function straightenGeometry(geometry, photoSize, levelingDeg) {
    const tiltedGeometry = setTilt(geometry, photoSize, geometry.flipH ? -levelingDeg : levelingDeg);
    if (tiltedGeometry.rotationDeg === geometry.rotationDeg) {
        return tiltedGeometry;
    }
    const { frame, center, size } = measureCrop(tiltedGeometry, photoSize);
    return placeCrop(tiltedGeometry, { center, size, scale: Infinity }, frame);
}

/** Moves the crop by `translation`, in fractions of the frame. It slides along any edge that it meets. */
export function moveCrop(geometry, photoSize, translation) {
    const { frame, center, size } = measureCrop(geometry, photoSize);
    const nextCenter = { x: center.x + translation.x * frame.width, y: center.y + translation.y * frame.height };
    return placeCrop(geometry, { center: nextCenter, size }, frame);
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
    return placeCrop(geometry, { center: target.center, size: targetSize, scale }, target.frame);
}
