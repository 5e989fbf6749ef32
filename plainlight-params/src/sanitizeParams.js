import clamp from 'lodash/clamp.js';
import get from 'lodash/get.js';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { buildParams, CURVE_LIMITS, PARAM_TABLE } from './paramTable.js';

const { minPointCount, maxPointCount, maxLevel } = CURVE_LIMITS;

function isNumber(value) {
    return typeof value === 'number' && !Number.isNaN(value);
}

function isPoint(value) {
    return Array.isArray(value) && value.length === 2 && value.every(isNumber);
}

function sanitizeNumber(value, { min, max }) {
    return isNumber(value) ? clamp(value, min, max) : undefined;
}

function sanitizeCurve(value) {
    if (!Array.isArray(value)) {
        return undefined;
    }
    const clampedPoints = value.filter(isPoint).map((point) => point.map((level) => clamp(level, 0, maxLevel)));
    const points = sortBy(
        uniqBy(clampedPoints, ([x]) => x),
        ([x]) => x,
    );
    if (points.length < minPointCount) {
        return undefined;
    }
    return limitCurvePoints(points);
}

/** Subsamples a sorted curve evenly to at most `CURVE_LIMITS.maxPointCount` points, keeping both end points. */
export function limitCurvePoints(points) {
    const pointCount = Math.min(points.length, maxPointCount);
    const stride = (points.length - 1) / (pointCount - 1);
    return Array.from({ length: pointCount }, (_, index) => points[Math.round(index * stride)]);
}

/** Turns untrusted input into partial Params: values are clamped, and unknown keys and wrong types are dropped. */
export function sanitizeParams(plan) {
    const entries = PARAM_TABLE.map((definition) => {
        const value = get(plan, definition.path);
        return [
            definition.path,
            definition.type === 'curve' ? sanitizeCurve(value) : sanitizeNumber(value, definition),
        ];
    });
    return buildParams(entries.filter(([, value]) => value !== undefined));
}
