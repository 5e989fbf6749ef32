import { HUE_BANDS } from 'plainlight-params';

const HUE_SHIFT_DEG = 35;

export function formatHslColor(hue, saturationPct = 85, lightnessPct = 58) {
    return `hsl(${Math.round(hue + 360) % 360}, ${saturationPct}%, ${lightnessPct}%)`;
}

export const HUE_CIRCLE_COLORS = [0, 60, 120, 180, 240, 300, 360].map((hue) => formatHslColor(hue));

function listBandTrackEntries([band, hue]) {
    return [
        [`hsl.${band}.h`, [hue - HUE_SHIFT_DEG, hue, hue + HUE_SHIFT_DEG].map((stopHue) => formatHslColor(stopHue))],
        [`hsl.${band}.s`, [0, 100].map((saturationPct) => formatHslColor(hue, saturationPct))],
        [`hsl.${band}.l`, [18, 55, 88].map((lightnessPct) => formatHslColor(hue, 75, lightnessPct))],
    ];
}

/** The gradient stops of each slider that has a colored track, by param path. */
export const TRACK_COLORS = {
    temperature: ['#4C8DF6', '#C8C8C8', '#F5C242'],
    tint: ['#4FC76A', '#C8C8C8', '#E055CF'],
    'grading.shadows.hue': HUE_CIRCLE_COLORS,
    'grading.mids.hue': HUE_CIRCLE_COLORS,
    'grading.highs.hue': HUE_CIRCLE_COLORS,
    ...Object.fromEntries(Object.entries(HUE_BANDS).flatMap(listBandTrackEntries)),
};
