import castArray from 'lodash/castArray';
import isEmpty from 'lodash/isEmpty';
import { UserError } from '../../utilities/UserError';
import { listIgnoredSettings } from './listIgnoredSettings';
import { readCameraRawSettings } from './readCameraRawSettings';
import { MATCHED_SETTINGS, readSettingParams } from './readSettingParams';

/**
 * Reads a Lightroom preset or sidecar. Returns `name` (null if it has none), the partial Params `params`,
 * `ignored`: the names of the settings that have no matching param, or that exceed its limits, and `approximated`.
 */
export function parseXmpPreset(text) {
    const xml = text.replaceAll('\0', '').trim();
    if (xml === '') {
        throw new UserError('This file is empty.');
    }
    const settings = readCameraRawSettings(xml);
    const { params, limited, approximated } = readSettingParams(settings);
    const unmatchedNames = Object.keys(settings).filter((name) => !MATCHED_SETTINGS.has(name));
    const ignored = [...listIgnoredSettings(unmatchedNames, settings), ...limited];
    if (isEmpty(params)) {
        throw new UserError(
            isEmpty(ignored)
                ? "This file holds no Lightroom settings, so it isn't a preset."
                : `Plainlight has no match for this preset's settings: ${ignored.join(', ')}.`,
        );
    }
    const name = castArray(settings.Name).find((candidate) => typeof candidate === 'string' && candidate !== '');
    return { name: name ?? null, params, ignored, approximated };
}
