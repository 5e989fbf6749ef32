import castArray from 'lodash/castArray';
import isEmpty from 'lodash/isEmpty';
import { buildParams, listParamChanges, PARAMS_BY_PATH, sanitizeParams } from 'plainlight-params';
import { UserError } from '../../utilities/UserError';
import { listIgnoredSettings } from './listIgnoredSettings';
import { readCameraRawSettings } from './readCameraRawSettings';
import { PATHS_BY_GRAY_MIXER_SETTING, PATHS_BY_SETTING } from './settingNames';

const DECIMAL_NUMBER = /^\s*[+-]?(\d+(\.\d*)?|\.\d+)\s*$/;
const MATCHED_SETTINGS = new Set([
    'ConvertToGrayscale',
    ...Object.keys(PATHS_BY_SETTING),
    ...Object.keys(PATHS_BY_GRAY_MIXER_SETTING),
]);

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

function parseGrayscaleEntries(settings) {
    if (!['True', 'true', 'TRUE'].includes(settings.ConvertToGrayscale)) {
        return [];
    }
    const mixerEntries = parseEntries(settings, PATHS_BY_GRAY_MIXER_SETTING).filter(([, value]) => value !== 0);
    return [['saturation', -100], ...mixerEntries];
}

function listLimitedValues(statedParams, params) {
    return listParamChanges(statedParams, params).flatMap(({ definition: { type, label }, before, after }) => {
        if (type !== 'curve') {
            return `${label} of ${before} (limited to ${after})`;
        }
        return after.length < before.length ? `${label} of ${before.length} points (reduced to ${after.length})` : [];
    });
}

/**
 * Reads a Lightroom preset or sidecar. Returns `name` (null if it has none), the partial Params `params`,
 * and `ignored`: the names of the settings that have no matching param, or that exceed its limits.
 */
export function parseXmpPreset(text) {
    const xml = text.replaceAll('\0', '').trim();
    if (xml === '') {
        throw new UserError('This file is empty.');
    }
    const settings = readCameraRawSettings(xml);
    const statedParams = buildParams([...parseEntries(settings, PATHS_BY_SETTING), ...parseGrayscaleEntries(settings)]);
    const params = sanitizeParams(statedParams);
    const unmatchedNames = Object.keys(settings).filter((name) => !MATCHED_SETTINGS.has(name));
    const ignored = [...listIgnoredSettings(unmatchedNames, settings), ...listLimitedValues(statedParams, params)];
    if (isEmpty(params)) {
        throw new UserError(
            isEmpty(ignored)
                ? "This file holds no Lightroom settings, so it isn't a preset."
                : `Plainlight has no match for this preset's settings: ${ignored.join(', ')}.`,
        );
    }
    const name = castArray(settings.Name).find((candidate) => typeof candidate === 'string' && candidate !== '');
    return { name: name ?? null, params, ignored };
}
