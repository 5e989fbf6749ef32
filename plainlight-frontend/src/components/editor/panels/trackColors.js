import { GRADING_ZONES, HUE_BANDS, PRIMARY_HUES } from 'plainlight-params';

const HUE_SHIFT_DEG = 35;
const TINT_COLORS = ['#4FC76A', '#C8C8C8', '#E055CF'];

export function formatHslColor(hue, saturationPct = 85, lightnessPct = 58) {
    return `hsl(${Math.round(hue + 360) % 360}, ${saturationPct}%, ${lightnessPct}%)`;
}

export const HUE_CIRCLE_COLORS = [0, 60, 120, 180, 240, 300, 360].map((hue) => formatHslColor(hue));

function listHueTrackEntries(parentPath, hue) {
    return [
        [`${parentPath}.h`, [hue - HUE_SHIFT_DEG, hue, hue + HUE_SHIFT_DEG].map((stopHue) => formatHslColor(stopHue))],
        [`${parentPath}.s`, [0, 100].map((saturationPct) => formatHslColor(hue, saturationPct))],
        [`${parentPath}.l`, [18, 55, 88].map((lightnessPct) => formatHslColor(hue, 75, lightnessPct))],
    ];
}

/** The gradient stops of each slider that has a colored track, by param path. */
export const TRACK_COLORS = {
    temperature: ['#4C8DF6', '#C8C8C8', '#F5C242'],
    tint: TINT_COLORS,
    'calibration.shadowTint': TINT_COLORS,
    ...Object.fromEntries([
        ...Object.keys(GRADING_ZONES).map((zone) => [`grading.${zone}.hue`, HUE_CIRCLE_COLORS]),
        ...Object.entries(HUE_BANDS).flatMap(([band, hue]) => listHueTrackEntries(`hsl.${band}`, hue)),
        ...Object.entries(PRIMARY_HUES).flatMap(([primary, hue]) => listHueTrackEntries(`calibration.${primary}`, hue)),
    ]),
};
