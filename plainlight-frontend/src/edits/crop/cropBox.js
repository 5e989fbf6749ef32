// The crop rules work on a box, `{left, top, right, bottom}` in pixels from the center of the frame. A valid box lies
// inside both the frame and the photo, which tilt and perspective make any convex quadrilateral. So it is bounded by
// eight lines. A boundary is `{normalX, normalY, offset}`, with a unit normal that points inward.
import clamp from 'lodash/clamp';
import mapValues from 'lodash/mapValues';
import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import { transformPoint } from '../../utilities/matrices';
import { getFrameSize, getSourceToFrameMatrix } from '../geometry';

const FRACTION_PRECISION = 1e10;
// Absorbs the rounding of `cropRect`, in pixels.
const MARGIN_TOLERANCE = 1e-4;
const UNIT_BOX = { left: 0, top: 0, right: 1, bottom: 1 };

function createBox({ x, y }, { width, height }) {
    return { left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2 };
}

function listCorners({ left, top, right, bottom }) {
    return [
        { x: left, y: top },
        { x: right, y: top },
        { x: right, y: bottom },
        { x: left, y: bottom },
    ];
}

/** `corners` are those of a convex polygon that contains the origin, in either winding order. */
function listBoundaries(corners) {
    return corners.map((start, index) => {
        const end = corners[(index + 1) % corners.length];
        const crossProduct = start.x * end.y - start.y * end.x;
        const scale = Math.sign(crossProduct) / Math.hypot(end.x - start.x, end.y - start.y);
        return { normalX: (start.y - end.y) * scale, normalY: (end.x - start.x) * scale, offset: crossProduct * scale };
    });
}

/** Returns `{width, height, sourceMatrix, photoCorners, boundaries}`. The matrix takes fractions of the photo. */
export function getFrame(photoSize, geometry) {
    const size = getFrameSize(photoSize, geometry.rotationDeg);
    const sourceMatrix = getSourceToFrameMatrix(photoSize, geometry);
    const frameCorners = listCorners(createBox({ x: 0, y: 0 }, size));
    const photoCorners = listCorners(UNIT_BOX).map((corner) => transformPoint(sourceMatrix, corner));
    return { ...size, sourceMatrix, photoCorners, boundaries: [frameCorners, photoCorners].flatMap(listBoundaries) };
}

/** Returns the aspect ratio of the box between the photo's inner corners, which a crop needs to reach all its sides. */
export function getInnerAspect({ photoCorners }) {
    const [, left, right] = sortBy(photoCorners, 'x');
    const [, top, bottom] = sortBy(photoCorners, 'y');
    return (right.x - left.x) / (bottom.y - top.y);
}

export function roundRect(rect) {
    return mapValues(rect, (fraction) => Math.round(clamp(fraction, 0, 1) * FRACTION_PRECISION) / FRACTION_PRECISION);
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

/** Returns the distance of a point inside a boundary, which is negative outside it. */
function getMargin({ normalX, normalY, offset }, { x, y }) {
    return normalX * x + normalY * y + offset;
}

function listMargins(box, { boundaries }) {
    return listCorners(box).flatMap((corner) => boundaries.map((boundary) => getMargin(boundary, corner)));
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

/** Returns the margin that the center of a box of the given size needs from a boundary. */
function getRequiredMargin({ normalX, normalY }, { width, height }) {
    return (Math.abs(normalX) * width + Math.abs(normalY) * height) / 2;
}

function isValidPlacement({ center, size, scale }, { boundaries }) {
    return boundaries.every(
        (boundary) => getMargin(boundary, center) >= scale * getRequiredMargin(boundary, size) - MARGIN_TOLERANCE,
    );
}

function listCombinations(items, count) {
    if (count === 0) {
        return [[]];
    }
    return items.flatMap((item, index) =>
        listCombinations(items.slice(index + 1), count - 1).map((otherItems) => [item, ...otherItems]),
    );
}

function intersectBoundaries([first, second]) {
    const determinant = first.normalX * second.normalY - first.normalY * second.normalX;
    return {
        x: (first.normalY * second.offset - second.normalY * first.offset) / determinant,
        y: (second.normalX * first.offset - first.normalX * second.offset) / determinant,
    };
}

/** Returns the line of the centers from which a growing box of `size` meets both boundaries at once. */
function getBisector(first, second, size) {
    const ratio = getRequiredMargin(first, size) / getRequiredMargin(second, size);
    return {
        normalX: first.normalX - ratio * second.normalX,
        normalY: first.normalY - ratio * second.normalY,
        offset: first.offset - ratio * second.offset,
    };
}

/** Returns the `{center, size, scale}` of the box that touches three boundaries. It is not finite if none does. */
function getTouchingPlacement([first, second, third], size) {
    const center = intersectBoundaries([getBisector(first, second, size), getBisector(first, third, size)]);
    return { center, size, scale: getMargin(first, center) / getRequiredMargin(first, size) };
}

// A linear program in the center and the scale, so an optimum touches three boundaries.
function getLargestPlacement(size, frame) {
    const placements = listCombinations(frame.boundaries, 3)
        .map((boundaries) => getTouchingPlacement(boundaries, size))
        .filter((placement) => isValidPlacement(placement, frame));
    return maxBy(placements, 'scale');
}

/** Returns the factor that scales `size` to the largest valid box of its aspect ratio. */
export function getMaxScale(size, frame) {
    return getLargestPlacement(size, frame).scale;
}

function projectOntoBoundary(point, boundary) {
    const margin = getMargin(boundary, point);
    return { x: point.x - margin * boundary.normalX, y: point.y - margin * boundary.normalY };
}

/** Returns the valid box of `size` times `scale` that is nearest to `center`, or the largest one if that can't fit. */
export function placeBox({ center, size, scale: requestedScale = 1 }, frame) {
    const largestPlacement = getLargestPlacement(size, frame);
    const scale = Math.min(requestedScale, largestPlacement.scale);
    const centerBoundaries = frame.boundaries.map((boundary) => ({
        ...boundary,
        offset: boundary.offset - scale * getRequiredMargin(boundary, size),
    }));
    // The valid centers form a convex polygon, so the nearest is `center` itself, on a side or at a vertex.
    const validCenters = [
        center,
        ...centerBoundaries.map((boundary) => projectOntoBoundary(center, boundary)),
        ...listCombinations(centerBoundaries, 2).map(intersectBoundaries),
    ].filter((candidate) => isValidPlacement({ center: candidate, size, scale }, frame));
    const nearestCenter = minBy([...validCenters, largestPlacement.center], ({ x, y }) =>
        Math.hypot(x - center.x, y - center.y),
    );
    return createBox(nearestCenter, { width: size.width * scale, height: size.height * scale });
}
