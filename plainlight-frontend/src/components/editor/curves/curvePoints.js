import clamp from 'lodash/clamp';
import maxBy from 'lodash/maxBy';
import range from 'lodash/range';
import sortedIndexBy from 'lodash/sortedIndexBy';
import { createCurveFunction, CURVE_LIMITS } from 'plainlight-params';

const { maxLevel, maxPointCount } = CURVE_LIMITS;
const MIN_INPUT_GAP = 4;

function clampLevel(level) {
    return clamp(Math.round(level), 0, maxLevel);
}

/** Returns `points` with the one at `index` moved toward `[input, output]`. It never passes a neighbor. */
export function moveCurvePoint(points, index, [input, output]) {
    const [currentInput] = points[index];
    // An imported curve may have closer neighbors than MIN_INPUT_GAP, so the current input always stays allowed.
    const minInput = index > 0 ? Math.min(currentInput, points[index - 1][0] + MIN_INPUT_GAP) : 0;
    const maxInput =
        index < points.length - 1 ? Math.max(currentInput, points[index + 1][0] - MIN_INPUT_GAP) : maxLevel;
    const movedPoint = [clamp(Math.round(input), minInput, maxInput), clampLevel(output)];
    return points.map((point, pointIndex) => (pointIndex === index ? movedPoint : point));
}

/** Returns `{points, index}` with `levels` inserted, or null if the curve is full or has a point at that input. */
export function insertCurvePoint(points, levels) {
    const point = levels.map(clampLevel);
    if (points.length >= maxPointCount || points.some(([input]) => Math.abs(input - point[0]) < MIN_INPUT_GAP)) {
        return null;
    }
    const index = sortedIndexBy(points, point, ([input]) => input);
    return { points: [...points.slice(0, index), point, ...points.slice(index)], index };
}

/** Inserts a point on the curve in the middle of its widest segment. Returns what `insertCurvePoint` does. */
export function splitWidestSegment(points) {
    const leftIndex = maxBy(range(points.length - 1), (index) => points[index + 1][0] - points[index][0]);
    const input = Math.round((points[leftIndex][0] + points[leftIndex + 1][0]) / 2);
    return insertCurvePoint(points, [input, createCurveFunction(points)(input)]);
}

export function isRemovablePoint(points, index) {
    return index > 0 && index < points.length - 1;
}

/** Returns `points` without the one at `index`. The two end points stay. */
export function removeCurvePoint(points, index) {
    return isRemovablePoint(points, index) ? points.filter((_, pointIndex) => pointIndex !== index) : points;
}
