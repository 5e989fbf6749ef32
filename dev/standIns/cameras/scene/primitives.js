/** Scene units have their origin at the center of the first framing, with y downward. */
export const SCENE_RADIUS = 3600;
export const HORIZON_Y = 130;

/** Returns `getRandom(min, max)`, a seeded Park-Miller generator, so that every frame draws the same scene. */
export function createRandom(seed) {
    let state = seed * 7919;
    return (min, max) => {
        state = (state * 48271) % 2147483647;
        return min + (state / 2147483647) * (max - min);
    };
}

/** Subdivides the polyline `points` `depth` times by midpoint displacement. */
export function roughenLine(points, getRandom, { depth, roughness }) {
    if (depth === 0) {
        return points;
    }
    const subdivided = points.flatMap(([x, y], index) => {
        if (index === 0) {
            return [[x, y]];
        }
        const [previousX, previousY] = points[index - 1];
        const offset = getRandom(-roughness, roughness);
        const midpoint = [
            (previousX + x) / 2 - (y - previousY) * offset,
            (previousY + y) / 2 + (x - previousX) * offset,
        ];
        return [midpoint, [x, y]];
    });
    return roughenLine(subdivided, getRandom, { depth: depth - 1, roughness });
}

function addColorStops(gradient, colors) {
    colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
    return gradient;
}

export function createVerticalGradient(context, top, bottom, colors) {
    return addColorStops(context.createLinearGradient(0, top, 0, bottom), colors);
}

export function fillPolygon(context, points, fillStyle) {
    context.beginPath();
    points.forEach(([x, y]) => context.lineTo(x, y));
    context.fillStyle = fillStyle;
    context.fill();
}

/** Fills the scene's whole width between `top` and `bottom` with a gradient of `colors`. */
export function fillBand(context, top, bottom, colors) {
    context.fillStyle = createVerticalGradient(context, top, bottom, colors);
    context.fillRect(-SCENE_RADIUS, top, 2 * SCENE_RADIUS, bottom - top);
}

/** Fills an ellipse with a gradient of `colors` from its center to its edge. */
export function fillGlow(context, { x, y, radiusX, radiusY = radiusX }, colors) {
    context.save();
    context.transform(radiusX, 0, 0, radiusY, x, y);
    context.fillStyle = addColorStops(context.createRadialGradient(0, 0, 0, 0, 0, 1), colors);
    context.fillRect(-1, -1, 2, 2);
    context.restore();
}
