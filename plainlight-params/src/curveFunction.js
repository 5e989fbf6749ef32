import clamp from 'lodash/clamp.js';
import { CURVE_LIMITS } from './paramTable.js';

function measureSegments(points) {
    const widths = points.slice(1).map(([x], index) => x - points[index][0]);
    const slopes = points.slice(1).map(([, y], index) => (y - points[index][1]) / widths[index]);
    return { widths, slopes };
}

// PCHIP: the curve never overshoots between two points.
function computeMonotoneTangents({ widths, slopes }) {
    const innerTangents = slopes.slice(1).map((rightSlope, index) => {
        const leftSlope = slopes[index];
        if (leftSlope * rightSlope <= 0) {
            return 0;
        }
        const leftWeight = 2 * widths[index + 1] + widths[index];
        const rightWeight = widths[index + 1] + 2 * widths[index];
        return (leftWeight + rightWeight) / (leftWeight / leftSlope + rightWeight / rightSlope);
    });
    return [slopes[0], ...innerTangents, slopes[slopes.length - 1]];
}

// The curvature is continuous, and zero at both ends. The Thomas algorithm solves that tridiagonal system.
function computeNaturalTangents({ widths, slopes }) {
    const upperFactors = [0.5];
    const tangents = [1.5 * slopes[0]];
    widths.forEach((leftWidth, index) => {
        const rightWeight = index + 1 < widths.length ? leftWidth / widths[index + 1] : 0;
        const pivot = 2 * (1 + rightWeight) - upperFactors[index];
        upperFactors.push(rightWeight / pivot);
        tangents.push((3 * (slopes[index] + rightWeight * (slopes[index + 1] ?? 0)) - tangents[index]) / pivot);
    });
    for (let index = widths.length - 1; index >= 0; index--) {
        tangents[index] -= upperFactors[index] * tangents[index + 1];
    }
    return tangents;
}

function createHermiteFunction(points, tangents) {
    return (x) => {
        const rightIndex = points.findIndex(([pointX]) => pointX > x);
        if (rightIndex === 0) {
            return points[0][1];
        }
        if (rightIndex === -1) {
            return points[points.length - 1][1];
        }
        const [leftX, leftY] = points[rightIndex - 1];
        const [rightX, rightY] = points[rightIndex];
        const width = rightX - leftX;
        const t = (x - leftX) / width;
        const tangentTerm = t * (1 - t) * width * ((1 - t) * tangents[rightIndex - 1] - t * tangents[rightIndex]);
        return leftY + (rightY - leftY) * t * t * (3 - 2 * t) + tangentTerm;
    };
}

/** Returns the function y(x) through a curve's sorted `points`. It is constant past the end points. */
export function createCurveFunction(points) {
    return createHermiteFunction(points, computeMonotoneTangents(measureSegments(points)));
}

/** As `createCurveFunction`, with the natural cubic spline of Lightroom-style curves. It may overshoot a point. */
export function createNaturalCurveFunction(points) {
    const getOutput = createHermiteFunction(points, computeNaturalTangents(measureSegments(points)));
    return (x) => clamp(getOutput(x), 0, CURVE_LIMITS.maxLevel);
}

export function isIdentityCurve(points) {
    return points[0][0] === 0 && points.at(-1)[0] === CURVE_LIMITS.maxLevel && points.every(([x, y]) => x === y);
}
