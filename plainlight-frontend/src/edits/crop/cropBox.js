// The crop rules work on a box, `{left, top, right, bottom}` in pixels from the center of the frame. The frame is the
// photo's outline after its quarter turns. A valid box lies inside both the frame and the tilted photo.
import clamp from 'lodash/clamp';
import mapValues from 'lodash/mapValues';
import { getFrameSize, splitRotation } from '../../engine/geometry';
import { convertToRadians } from '../../utilities/angles';

const FRACTION_PRECISION = 1e10;
// Absorbs the rounding of `cropRect`, in pixels.
const MARGIN_TOLERANCE = 1e-4;

/** Returns `{width, height, cos, sin}`: the frame's size, and the cosine and sine of the photo's tilt within it. */
export function getFrame(photoSize, rotationDeg) {
    const tilt = convertToRadians(splitRotation(rotationDeg).fineDeg);
    return { ...getFrameSize(photoSize, rotationDeg), cos: Math.cos(tilt), sin: Math.sin(tilt) };
}

export function roundRect(rect) {
    return mapValues(rect, (fraction) => clamp(Math.round(fraction * FRACTION_PRECISION) / FRACTION_PRECISION, 0, 1));
}

export function convertRectToBox({ x, y, w, h }, { width, height }) {
    return {
        left: (x - 0.5) * width,
        top: (y - 0.5) * height,
        right: (x + w - 0.5) * width,
        bottom: (y + h - 0.5) * height,
    };
}

export function convertBoxToRect({ left, top, right, bottom }, { width, height }) {
    return roundRect({
        x: left / width + 0.5,
        y: top / height + 0.5,
        w: (right - left) / width,
        h: (bottom - top) / height,
    });
}

export function getBoxSize({ left, top, right, bottom }) {
    return { width: right - left, height: bottom - top };
}

export function getBoxCenter({ left, top, right, bottom }) {
    return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

function createBox({ x, y }, { width, height }) {
    return { left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2 };
}

export function mapFrameToPhoto({ x, y }, { cos, sin }) {
    return { x: x * cos + y * sin, y: y * cos - x * sin };
}

export function mapPhotoToFrame(point, { cos, sin }) {
    return mapFrameToPhoto(point, { cos, sin: -sin });
}

/** Returns the signed distance of each corner of `box` from each edge of the frame and of the photo. */
function listMargins({ left, top, right, bottom }, frame) {
    const [halfWidth, halfHeight] = [frame.width / 2, frame.height / 2];
    return [left, right]
        .flatMap((x) => [top, bottom].map((y) => ({ x, y })))
        .flatMap((corner) => [corner, mapFrameToPhoto(corner, frame)])
        .flatMap(({ x, y }) => [halfWidth - x, halfWidth + x, halfHeight - y, halfHeight + y]);
}

/** Returns the last valid box on the way from the valid `startBox` to `targetBox`. Margins are linear along it. */
export function advanceBox(startBox, targetBox, frame) {
    const startMargins = listMargins(startBox, frame).map((margin) => Math.max(0, margin));
    const allowedFractions = listMargins(targetBox, frame).map((margin, index) =>
        margin < -MARGIN_TOLERANCE ? startMargins[index] / (startMargins[index] - margin) : 1,
    );
    const fraction = Math.min(...allowedFractions);
    return mapValues(startBox, (start, edge) => start + (targetBox[edge] - start) * fraction);
}

/** Returns the size of the bounding box, along the photo's axes, of a box of the given size. */
function getTiltedSize({ width, height }, frame) {
    const [cos, sin] = [frame.cos, Math.abs(frame.sin)];
    return { width: width * cos + height * sin, height: width * sin + height * cos };
}

/** Returns the factor that scales `size` to the largest valid box of its aspect ratio. */
export function getMaxScale(size, frame) {
    const scales = [size, getTiltedSize(size, frame)].flatMap(({ width, height }) => [
        frame.width / width,
        frame.height / height,
    ]);
    return Math.min(...scales);
}

function clampCenter({ x, y }, size, frame) {
    const [maxX, maxY] = [(frame.width - size.width) / 2, (frame.height - size.height) / 2];
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

/** Returns a valid box of `size` times `scale`, centered near `center`. `scale` must not exceed `getMaxScale`. */
export function placeBox({ center, size, scale = 1 }, frame) {
    const scaledSize = { width: size.width * scale, height: size.height * scale };
    const centerInFrame = clampCenter(center, scaledSize, frame);
    const centerInPhoto = clampCenter(mapFrameToPhoto(centerInFrame, frame), getTiltedSize(scaledSize, frame), frame);
    // Clamping to the photo can push the box out of the frame again, whereas the centered box is always valid.
    return advanceBox(
        createBox({ x: 0, y: 0 }, scaledSize),
        createBox(mapPhotoToFrame(centerInPhoto, frame), scaledSize),
        frame,
    );
}
