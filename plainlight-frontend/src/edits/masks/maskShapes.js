// The geometry of gradients and strokes. A point is in fractions of the upright photo, as masks store it. An offset is
// in fractions of its long edge, where lengths and angles are true.
import range from 'lodash/range';
import round from 'lodash/round';
import { sanitizeMaskComponent } from 'plainlight-params';
import { convertToDegrees, convertToRadians, wrapDegrees } from '../../utilities/angles';
import { getLongEdge } from '../../utilities/sizes';

const OUTLINE_SEGMENT_COUNT = 64;
// In long edges. A linear gradient's lines then cross the whole photo from any point in it.
const LINEAR_OUTLINE_LENGTH = 3;
// A tenth of a pixel of a 12 MP photo.
const STORED_DECIMALS = 5;
// A stroke records a point each time that it has moved this fraction of its radius.
const STROKE_SPACING = 0.25;
const RADIAL_HANDLES = [
    { id: 'right', label: 'Right edge', radiusKey: 'radiusX', angleDeg: 0 },
    { id: 'bottom', label: 'Bottom edge', radiusKey: 'radiusY', angleDeg: 90 },
    { id: 'left', label: 'Left edge', radiusKey: 'radiusX', angleDeg: 180 },
    { id: 'top', label: 'Top edge', radiusKey: 'radiusY', angleDeg: -90 },
];

function roundPoint({ x, y }) {
    return { x: round(x, STORED_DECIMALS), y: round(y, STORED_DECIMALS) };
}

function getOffset(photoSize, from, to) {
    const longEdge = getLongEdge(photoSize);
    return { x: ((to.x - from.x) * photoSize.width) / longEdge, y: ((to.y - from.y) * photoSize.height) / longEdge };
}

function addOffset(photoSize, point, { x, y }) {
    const longEdge = getLongEdge(photoSize);
    return { x: point.x + (x * longEdge) / photoSize.width, y: point.y + (y * longEdge) / photoSize.height };
}

function rotateOffset({ x, y }, clockwiseDeg) {
    const radians = convertToRadians(clockwiseDeg);
    return { x: x * Math.cos(radians) - y * Math.sin(radians), y: x * Math.sin(radians) + y * Math.cos(radians) };
}

function measureAngleDeg(photoSize, from, to) {
    const { x, y } = getOffset(photoSize, from, to);
    return convertToDegrees(Math.atan2(y, x));
}

/** Returns the distance between two points, in fractions of the long edge. */
export function measureLength(photoSize, from, to) {
    const { x, y } = getOffset(photoSize, from, to);
    return Math.hypot(x, y);
}

/** Returns `{radiusX, radiusY}` of the circle around `center` that passes through `point`. */
function getCircleRadii(photoSize, center, point) {
    const radius = measureLength(photoSize, center, point);
    const { x, y } = roundPoint(addOffset(photoSize, { x: 0, y: 0 }, { x: radius, y: radius }));
    return { radiusX: x, radiusY: y };
}

function getEllipsePoint(photoSize, { center, radiusX, radiusY, angleDeg }, pointAngleDeg) {
    const direction = rotateOffset({ x: 1, y: 0 }, pointAngleDeg);
    const offset = getOffset(photoSize, { x: 0, y: 0 }, { x: direction.x * radiusX, y: direction.y * radiusY });
    return addOffset(photoSize, center, rotateOffset(offset, angleDeg));
}

/**
 * Returns a new component of `type`. A gradient starts upright in the part of the photo that is on screen:
 * `getVisiblePoint(x, y)` maps fractions of that part to a point.
 */
export function createComponent(type, photoSize, getVisiblePoint) {
    const center = roundPoint(getVisiblePoint(0.5, 0.5));
    const [rightPoint, topPoint] = [getVisiblePoint(0.8, 0.5), getVisiblePoint(0.5, 0.2)];
    const isWide = measureLength(photoSize, center, rightPoint) > measureLength(photoSize, center, topPoint);
    const fieldsByType = {
        area: { points: [] },
        brush: { strokes: [] },
        linear: { from: roundPoint(topPoint), to: roundPoint(getVisiblePoint(0.5, 0.6)) },
        radial: {
            center,
            ...getCircleRadii(photoSize, center, isWide ? topPoint : rightPoint),
            angleDeg: round(measureAngleDeg(photoSize, center, rightPoint)),
        },
        luminance: { min: 65, max: 100 },
        color: { points: [] },
    };
    return sanitizeMaskComponent({ type, ...fieldsByType[type] });
}

/** Returns the `{id, label, point}` of each handle of a gradient. The one called 'center' moves all of it. */
export function listHandles(component, photoSize) {
    if (component.type === 'linear') {
        const { from, to } = component;
        return [
            { id: 'center', label: 'Center', point: { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 } },
            { id: 'from', label: 'Start', point: from },
            { id: 'to', label: 'End', point: to },
        ];
    }
    if (component.type === 'radial') {
        const edgeHandles = RADIAL_HANDLES.map(({ id, label, angleDeg }) => ({
            id,
            label,
            point: getEllipsePoint(photoSize, component, angleDeg),
        }));
        return [{ id: 'center', label: 'Center', point: component.center }, ...edgeHandles];
    }
    return [];
}

function getMovedFields(component, handleId, point, photoSize) {
    if (handleId === 'center') {
        const [{ point: center }] = listHandles(component, photoSize);
        const movePoint = ({ x, y }) => roundPoint({ x: x + point.x - center.x, y: y + point.y - center.y });
        return component.type === 'linear'
            ? { from: movePoint(component.from), to: movePoint(component.to) }
            : { center: roundPoint(point) };
    }
    if (component.type === 'linear') {
        return { [handleId]: roundPoint(point) };
    }
    const { radiusKey, angleDeg } = RADIAL_HANDLES.find(({ id }) => id === handleId);
    return {
        [radiusKey]: getCircleRadii(photoSize, component.center, point)[radiusKey],
        angleDeg: round(wrapDegrees(measureAngleDeg(photoSize, component.center, point) - angleDeg), 2),
    };
}

/** Returns the gradient with its handle `handleId` at `point`. An edge handle both stretches and turns it. */
export function moveHandle(component, handleId, point, photoSize) {
    return (
        sanitizeMaskComponent({ ...component, ...getMovedFields(component, handleId, point, photoSize) }) ?? component
    );
}

/** Returns the outline of a gradient, as lists of points to join. */
export function listOutlines(component, photoSize) {
    const fractions = range(OUTLINE_SEGMENT_COUNT + 1).map((index) => index / OUTLINE_SEGMENT_COUNT);
    if (component.type === 'linear') {
        const angleDeg = measureAngleDeg(photoSize, component.from, component.to);
        return [component.from, component.to].map((point) =>
            fractions.map((fraction) =>
                addOffset(
                    photoSize,
                    point,
                    rotateOffset({ x: 0, y: LINEAR_OUTLINE_LENGTH * (fraction - 0.5) }, angleDeg),
                ),
            ),
        );
    }
    if (component.type === 'radial') {
        return [fractions.map((fraction) => getEllipsePoint(photoSize, component, 360 * fraction))];
    }
    return [];
}

function sanitizeStroke(stroke) {
    return sanitizeMaskComponent({ type: 'brush', strokes: [stroke] }).strokes[0];
}

/** Returns a stroke of one point. `fields` are its `radius`, `feather` and `erase`. */
export function createStroke(point, fields) {
    return sanitizeStroke({ ...fields, points: [roundPoint(point)] });
}

/** Returns `stroke` continued to `point`, or `stroke` itself if that is too near its end to matter. */
export function extendStroke(stroke, point, photoSize) {
    if (measureLength(photoSize, stroke.points.at(-1), point) < STROKE_SPACING * stroke.radius) {
        return stroke;
    }
    return { ...stroke, points: [...stroke.points, ...createStroke(point, stroke).points] };
}
