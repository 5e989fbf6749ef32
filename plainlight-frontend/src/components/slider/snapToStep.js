/** Returns the multiple of `step` within `min`..`max` that is nearest to `value`, without floating-point residue. */
export function snapToStep(value, { min, max, step }) {
    'worklet';
    const nearestMultiple = Number((Math.round(value / step) * step).toFixed(6));
    return Math.min(max, Math.max(min, nearestMultiple));
}
