// Monotone cubic (PCHIP) interpolation: smooth, and it never overshoots between two points.

function computeTangents(points) {
    const widths = points.slice(1).map(([x], index) => x - points[index][0]);
    const slopes = points.slice(1).map(([, y], index) => (y - points[index][1]) / widths[index]);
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

/** Returns the function y(x) through a curve's sorted `points`. It is constant past the end points. */
export function createCurveFunction(points) {
    const tangents = computeTangents(points);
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
