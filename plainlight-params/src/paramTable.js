import capitalize from 'lodash/capitalize.js';
import set from 'lodash/set.js';

/** The center of each HSL band, in HSV degrees. */
export const HUE_BANDS = {
    red: 0,
    orange: 30,
    yellow: 60,
    green: 120,
    aqua: 180,
    blue: 225,
    purple: 275,
    magenta: 315,
};
export const GRADING_ZONES = { shadows: 'Shadows', mids: 'Midtones', highs: 'Highlights' };
export const CURVE_CHANNELS = { rgb: 'RGB', r: 'Red', g: 'Green', b: 'Blue' };
export const CURVE_LIMITS = { minPointCount: 2, maxPointCount: 16, maxLevel: 255 };
export const PARAM_GROUPS = {
    light: 'Light',
    color: 'Color',
    curves: 'Curves',
    hsl: 'HSL',
    grading: 'Grading',
    detail: 'Detail',
    effects: 'Effects',
};

const HSL_COMPONENTS = { h: 'hue', s: 'saturation', l: 'luminance' };

function defineNumber(group, path, label, { min = -100, max = 100, step = 1, unit = '', isSuggestible = true } = {}) {
    return { type: 'number', group, path, label, min, max, step, unit, defaultValue: 0, isSuggestible };
}

function defineCurve([channel, label]) {
    const defaultValue = [
        [0, 0],
        [CURVE_LIMITS.maxLevel, CURVE_LIMITS.maxLevel],
    ];
    const path = `curves.${channel}`;
    return { type: 'curve', group: 'curves', path, label: `${label} curve`, defaultValue, isSuggestible: true };
}

/**
 * Every param's range, default and label. `path` is its lodash path in a Params object. The AI model sees and sets
 * only the params with `isSuggestible`, and the backend's system prompt must explain each of them.
 */
export const PARAM_TABLE = [
    defineNumber('light', 'exposure', 'Exposure', { min: -5, max: 5, step: 0.01 }),
    defineNumber('light', 'contrast', 'Contrast'),
    defineNumber('light', 'highlights', 'Highlights'),
    defineNumber('light', 'shadows', 'Shadows'),
    defineNumber('light', 'whites', 'Whites'),
    defineNumber('light', 'blacks', 'Blacks'),
    defineNumber('color', 'temperature', 'Temperature'),
    defineNumber('color', 'tint', 'Tint'),
    defineNumber('color', 'vibrance', 'Vibrance'),
    defineNumber('color', 'saturation', 'Saturation'),
    ...Object.entries(CURVE_CHANNELS).map(defineCurve),
    ...Object.keys(HUE_BANDS).flatMap((band) =>
        Object.entries(HSL_COMPONENTS).map(([key, component]) =>
            defineNumber('hsl', `hsl.${band}.${key}`, `${capitalize(band)} ${component}`),
        ),
    ),
    ...Object.entries(GRADING_ZONES).flatMap(([zone, label]) => [
        defineNumber('grading', `grading.${zone}.hue`, `${label} hue`, { min: 0, max: 360, unit: '°' }),
        defineNumber('grading', `grading.${zone}.sat`, `${label} saturation`, { min: 0 }),
    ]),
    defineNumber('grading', 'grading.balance', 'Balance'),
    defineNumber('detail', 'sharpen', 'Sharpening', { min: 0, max: 150 }),
    defineNumber('detail', 'noiseReduction', 'Noise reduction', { min: 0 }),
    defineNumber('detail', 'colorNoiseReduction', 'Color noise reduction', { min: 0, isSuggestible: false }),
    defineNumber('effects', 'texture', 'Texture'),
    defineNumber('effects', 'clarity', 'Clarity'),
    defineNumber('effects', 'dehaze', 'Dehaze'),
    defineNumber('effects', 'vignette', 'Vignette'),
    defineNumber('effects', 'grain', 'Grain', { min: 0 }),
];

export const PARAMS_BY_PATH = Object.fromEntries(PARAM_TABLE.map((definition) => [definition.path, definition]));

/** Builds nested Params from `[path, value]` pairs. */
export function buildParams(entries) {
    return entries.reduce((params, [path, value]) => set(params, path, value), {});
}

export const DEFAULT_PARAMS = buildParams(PARAM_TABLE.map(({ path, defaultValue }) => [path, defaultValue]));
