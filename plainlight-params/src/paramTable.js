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
export const GRADING_ZONES = { shadows: 'Shadows', mids: 'Midtones', highs: 'Highlights', global: 'Global' };
/** The hue of each primary that calibration moves, in HSV degrees. */
export const PRIMARY_HUES = { red: 0, green: 120, blue: 240 };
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

const NUMBER_DEFAULTS = { min: -100, max: 100, step: 1, unit: '', defaultValue: 0, isSuggestible: true };

function defineNumber(group, path, label, options) {
    return { type: 'number', group, path, label, ...NUMBER_DEFAULTS, ...options };
}

function defineAdvanced(group, path, label, options) {
    return defineNumber(group, path, label, { ...options, isAdvanced: true, isSuggestible: false });
}

function defineSplit(key, label, defaultValue) {
    return defineAdvanced('curves', `parametricCurve.${key}`, label, { min: 10, max: 90, defaultValue });
}

// At 1, the group's values mean what they mean in Lightroom. Importing a preset sets it.
function defineLightroomStyle([group, noun]) {
    const options = { min: 0, max: 1, isSwitch: true };
    return defineAdvanced(group, `lightroomStyle.${group}`, `Lightroom-style ${noun}`, options);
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
 * only the params with `isSuggestible`, and the backend's system prompt must explain each of them. The Editor
 * collapses those with `isAdvanced`.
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
    ...Object.keys(PRIMARY_HUES).flatMap((primary) => [
        defineAdvanced('color', `calibration.${primary}.h`, `${capitalize(primary)} primary hue`),
        defineAdvanced('color', `calibration.${primary}.s`, `${capitalize(primary)} primary saturation`),
    ]),
    defineAdvanced('color', 'calibration.shadowTint', 'Shadow tint'),
    ...Object.entries(CURVE_CHANNELS).map(defineCurve),
    ...['highlights', 'lights', 'darks', 'shadows'].map((region) =>
        defineAdvanced('curves', `parametricCurve.${region}`, `Curve ${region}`),
    ),
    defineSplit('highlightSplit', 'Highlight split', 75),
    defineSplit('midtoneSplit', 'Midtone split', 50),
    defineSplit('shadowSplit', 'Shadow split', 25),
    ...Object.keys(HUE_BANDS).flatMap((band) =>
        Object.entries(HSL_COMPONENTS).map(([key, component]) =>
            defineNumber('hsl', `hsl.${band}.${key}`, `${capitalize(band)} ${component}`),
        ),
    ),
    ...Object.entries(GRADING_ZONES).flatMap(([zone, label]) => {
        const defineTint = zone === 'global' ? defineAdvanced : defineNumber;
        return [
            defineTint('grading', `grading.${zone}.hue`, `${label} hue`, { min: 0, max: 360, unit: '°' }),
            defineTint('grading', `grading.${zone}.sat`, `${label} saturation`, { min: 0 }),
            defineAdvanced('grading', `grading.${zone}.lum`, `${label} luminance`),
        ];
    }),
    defineNumber('grading', 'grading.balance', 'Balance'),
    defineAdvanced('grading', 'grading.blending', 'Blending', { min: 0, defaultValue: 50 }),
    defineNumber('detail', 'sharpen', 'Sharpening', { min: 0, max: 150 }),
    defineAdvanced('detail', 'sharpenRadius', 'Sharpening radius', { min: 0.5, max: 3, step: 0.1, defaultValue: 1 }),
    defineAdvanced('detail', 'sharpenMasking', 'Sharpening masking', { min: 0 }),
    defineNumber('detail', 'noiseReduction', 'Noise reduction', { min: 0 }),
    defineNumber('detail', 'colorNoiseReduction', 'Color noise reduction', { min: 0, isSuggestible: false }),
    defineNumber('effects', 'texture', 'Texture'),
    defineNumber('effects', 'clarity', 'Clarity'),
    defineNumber('effects', 'dehaze', 'Dehaze'),
    defineNumber('effects', 'vignette', 'Vignette'),
    defineAdvanced('effects', 'vignetteMidpoint', 'Vignette midpoint', { min: 0, defaultValue: 50 }),
    defineAdvanced('effects', 'vignetteFeather', 'Vignette feather', { min: 0, defaultValue: 50 }),
    defineAdvanced('effects', 'vignetteRoundness', 'Vignette roundness'),
    defineNumber('effects', 'grain', 'Grain', { min: 0 }),
    defineAdvanced('effects', 'grainSize', 'Grain size', { min: 0, defaultValue: 25 }),
    defineAdvanced('effects', 'grainRoughness', 'Grain roughness', { min: 0, defaultValue: 50 }),
    ...Object.entries({ color: 'color', curves: 'curves', hsl: 'HSL', grading: 'grading' }).map(defineLightroomStyle),
];

export const PARAMS_BY_PATH = Object.fromEntries(PARAM_TABLE.map((definition) => [definition.path, definition]));

/** Builds nested Params from `[path, value]` pairs. */
export function buildParams(entries) {
    return entries.reduce((params, [path, value]) => set(params, path, value), {});
}

export const DEFAULT_PARAMS = buildParams(PARAM_TABLE.map(({ path, defaultValue }) => [path, defaultValue]));
