import castArray from 'lodash/castArray';
import clamp from 'lodash/clamp';
import get from 'lodash/get';
import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import {
    buildParams,
    DEFAULT_PARAMS,
    listParamChanges,
    listParamPaths,
    PARAMS_BY_PATH,
    sanitizeParams,
} from 'plainlight-params';
import { parseStoredJson } from '../../utilities/parseStoredJson';
import { UserError } from '../../utilities/UserError';
import { buildSettings, GRAY_MIXER_FACTOR } from './buildSettings';
import { convertFromLightroom, convertToLightroom } from './lightroomValues';
import {
    OWN_PARAMS_PROPERTY,
    OWN_SCALED_EXPOSURE_PROPERTY,
    PATHS_BY_GRAY_MIXER_SETTING,
    PATHS_BY_SETTING,
} from './settingNames';

const DECIMAL_NUMBER = /^\s*[+-]?(\d+(\.\d*)?|\.\d+)\s*$/;
const MONOCHROME_SATURATION = PARAMS_BY_PATH.saturation.min;
const TRANSLATED_SETTINGS = [
    'ConvertToGrayscale',
    ...Object.keys(PATHS_BY_SETTING),
    ...Object.keys(PATHS_BY_GRAY_MIXER_SETTING),
];

/** The names of the settings that `readSettingParams` reads. */
export const MATCHED_SETTINGS = new Set([...TRANSLATED_SETTINGS, OWN_PARAMS_PROPERTY, OWN_SCALED_EXPOSURE_PROPERTY]);

// The paths whose rendering each Lightroom style changes.
const STYLED_PATHS = {
    color: /^(temperature|tint|vibrance)$/,
    curves: /^curves\./,
    hsl: /^hsl\./,
    grading: /^grading\.\w+\.sat$/,
};

// Lightroom adapts these to each photo, or computes them by methods that no translation of values reproduces.
const APPROXIMATED_PATHS = [
    'highlights',
    'shadows',
    'whites',
    'blacks',
    'texture',
    'clarity',
    'dehaze',
    'sharpen',
    'noiseReduction',
    'vignette',
    'grain',
];

function parseNumbers(text, expectedCount, { label }) {
    const parts = typeof text === 'string' ? text.split(',') : [];
    if (parts.length !== expectedCount || !parts.every((part) => DECIMAL_NUMBER.test(part))) {
        throw new UserError(`${label} has a value that can't be read: ${JSON.stringify(text).slice(0, 40)}.`);
    }
    return parts.map(Number);
}

function parseValue(value, definition) {
    return definition.type === 'curve'
        ? castArray(value).map((point) => parseNumbers(point, 2, definition))
        : parseNumbers(value, 1, definition)[0];
}

function parseEntries(settings, pathsBySetting) {
    return Object.entries(pathsBySetting)
        .filter(([name]) => !isEmpty(settings[name]))
        .map(([name, path]) => [path, parseValue(settings[name], PARAMS_BY_PATH[path])]);
}

// In black and white, Lightroom hides HSL and vibrance, and the gray mixer does the work of HSL luminance.
function parseValues(settings) {
    const entries = parseEntries(settings, PATHS_BY_SETTING);
    if (!['True', 'true', 'TRUE'].includes(settings.ConvertToGrayscale)) {
        return buildParams(entries);
    }
    const shownEntries = entries.filter(([path]) => !STYLED_PATHS.hsl.test(path) && path !== 'vibrance');
    const mixerEntries = parseEntries(settings, PATHS_BY_GRAY_MIXER_SETTING)
        .filter(([, value]) => value !== 0)
        .map(([path, value]) => [path, clamp(GRAY_MIXER_FACTOR * value, -100, 100)]);
    return buildParams([...shownEntries, ['saturation', MONOCHROME_SATURATION], ...mixerEntries]);
}

// The values that Lightroom assumes where a preset omits them, and that differ from the defaults here.
function getImpliedSettings(settings) {
    const hasTint =
        Number(settings.SplitToningShadowSaturation) > 0 || Number(settings.SplitToningHighlightSaturation) > 0;
    const isSplitToning = hasTint && !Object.keys(settings).some((name) => name.startsWith('ColorGrade'));
    const hasVignette = Math.abs(settings.PostCropVignetteAmount) > 0;
    return {
        ...(isSplitToning && { ColorGradeBlending: '100' }),
        ...(hasVignette && { PostCropVignetteMidpoint: '50', PostCropVignetteFeather: '50' }),
    };
}

function getLightroomStyle(params) {
    const entries = Object.entries(STYLED_PATHS).flatMap(([group, pattern]) => {
        const paths = listParamPaths(params).filter((path) => pattern.test(path));
        const isAdjusted = paths.some((path) => !isEqual(get(params, path), get(DEFAULT_PARAMS, path)));
        // Lightroom-style HSL follows Saturation, so it cannot mix a monochrome photo.
        const isGrayMixer = group === 'hsl' && params.saturation === MONOCHROME_SATURATION;
        return paths.length === 0 ? [] : [[`lightroomStyle.${group}`, isAdjusted && !isGrayMixer ? 1 : 0]];
    });
    return buildParams(entries);
}

function listLimitedValues(values, unlimitedParams, params) {
    const limitedValues = convertToLightroom(params);
    return listParamChanges(params, unlimitedParams).flatMap(({ definition: { type, label, path } }) => {
        const [stated, limited] = [get(values, path), get(limitedValues, path)];
        if (type !== 'curve') {
            return `${label} of ${stated} (limited to ${limited})`;
        }
        return limited.length < stated.length
            ? `${label} of ${stated.length} points (reduced to ${limited.length})`
            : [];
    });
}

function listApproximatedSettings(params) {
    const labels = APPROXIMATED_PATHS.filter((path) => params[path]).map((path) => PARAMS_BY_PATH[path].label);
    const hasGrayMix =
        params.saturation === MONOCHROME_SATURATION && Object.values(params.hsl ?? {}).some(({ l }) => l);
    return hasGrayMix ? [...labels, 'Black and white mix'] : labels;
}

// Returns the exact Params of a preset that this app wrote, or null for any other or if its settings have changed since.
function readOwnParams(settings) {
    if (!(OWN_PARAMS_PROPERTY in settings)) {
        return null;
    }
    const params = sanitizeParams(parseStoredJson(settings[OWN_PARAMS_PROPERTY]));
    return isEqual(buildSettings(params), pick(settings, TRANSLATED_SETTINGS)) ? params : null;
}

/** Tells whether the values of `settings` are Lightroom's, and not the exact ones of a preset that was made in this app. */
export function isFromLightroom(settings) {
    return OWN_SCALED_EXPOSURE_PROPERTY in settings || !readOwnParams(settings);
}

/**
 * Translates Camera Raw settings. Returns the partial Params `params`, and two lists of user-facing names: the values
 * that were `limited` to a slider's range, and the settings whose look is only `approximated`.
 */
export function readSettingParams(settings) {
    const ownParams = readOwnParams(settings);
    if (ownParams) {
        return { params: ownParams, limited: [], approximated: [] };
    }
    const values = parseValues({ ...getImpliedSettings(settings), ...settings });
    const unlimitedParams = convertFromLightroom(values);
    const params = sanitizeParams({ ...unlimitedParams, ...getLightroomStyle(unlimitedParams) });
    return {
        params,
        limited: listLimitedValues(values, unlimitedParams, params),
        approximated: listApproximatedSettings(params),
    };
}
