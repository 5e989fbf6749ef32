import { CURVE_LIMITS } from 'plainlight-params';

const { maxLevel } = CURVE_LIMITS;

/** The margin around the plot, in points, which keeps a point on its border easy to touch. */
export const PLOT_INSET = 12;

/** Converts `[input, output]` levels to a position in the graph view. */
export function getPlotPosition([input, output], { width, height }) {
    return { x: PLOT_INSET + (input / maxLevel) * width, y: PLOT_INSET + (1 - output / maxLevel) * height };
}

/** The inverse of `getPlotPosition`. */
export function getPlotLevels({ x, y }, { width, height }) {
    return [((x - PLOT_INSET) / width) * maxLevel, (1 - (y - PLOT_INSET) / height) * maxLevel];
}
