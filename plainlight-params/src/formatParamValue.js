/** Formats `value` as a slider shows it: "+0.45", "−48", "210°". A range that spans zero gets an explicit sign. */
export function formatParamValue({ min, step, unit = '' }, value) {
    'worklet';
    const magnitude = Math.abs(value).toFixed(Math.max(0, Math.ceil(-Math.log10(step))));
    if (Number(magnitude) === 0) {
        return `0${unit}`;
    }
    const positiveSign = min < 0 ? '+' : '';
    return `${value < 0 ? '−' : positiveSign}${magnitude}${unit}`;
}
