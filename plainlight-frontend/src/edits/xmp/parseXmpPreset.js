import castArray from 'lodash/castArray';
import difference from 'lodash/difference';
import isEmpty from 'lodash/isEmpty';
import omitBy from 'lodash/omitBy';
import { UserError } from '../../utilities/UserError';
import { listIgnoredSettings } from './listIgnoredSettings';
import { readCameraRawSettings } from './readCameraRawSettings';
import { isFromLightroom, MATCHED_SETTINGS, readSettingParams } from './readSettingParams';
import { readWhiteBalance, WHITE_BALANCE_SETTINGS } from './readWhiteBalance';
import { MASK_SETTINGS, readXmpMasks } from './readXmpMasks';

function listUnmatchedSettings(settings, whiteBalance) {
    const matchedNames = [...MATCHED_SETTINGS, ...MASK_SETTINGS, ...(whiteBalance ? WHITE_BALANCE_SETTINGS : [])];
    const isRawOnly = whiteBalance && !Number(settings.IncrementalTemperature) && !Number(settings.IncrementalTint);
    return [
        ...listIgnoredSettings(difference(Object.keys(settings), matchedNames), settings),
        ...(isRawOnly ? [`White balance of ${whiteBalance.kelvin} K, except on RAW photos`] : []),
    ];
}

/**
 * Reads a Lightroom preset or sidecar. Returns `name` (null if it has none), the partial Params `params`, `masks` and
 * `whiteBalance` if it has them, and user-facing names for the settings that were `ignored` and `approximated`.
 * `hasScaledExposure` is set if it has an Exposure that was translated for rendered photos.
 */
export function parseXmpPreset(text) {
    const xml = text.replaceAll('\0', '').trim();
    if (xml === '') {
        throw new UserError('This file is empty.');
    }
    const settings = readCameraRawSettings(xml);
    const { params, limited, approximated } = readSettingParams(settings);
    const { masks, ...maskNotes } = readXmpMasks(settings);
    const whiteBalance = readWhiteBalance(settings);
    const content = { params, ...omitBy({ masks, whiteBalance }, isEmpty) };
    const ignored = [...listUnmatchedSettings(settings, whiteBalance), ...limited, ...maskNotes.ignored];
    if (Object.values(content).every(isEmpty)) {
        throw new UserError(
            isEmpty(ignored)
                ? "This file holds no Lightroom settings, so it isn't a preset."
                : `Plainlight has no match for this preset's settings: ${ignored.join(', ')}.`,
        );
    }
    const name = castArray(settings.Name).find((candidate) => typeof candidate === 'string' && candidate !== '');
    const hasExposure = [params, ...masks.map((mask) => mask.params)].some(({ exposure }) => exposure);
    return {
        name: name ?? null,
        ...content,
        ...(hasExposure && isFromLightroom(settings) && { hasScaledExposure: true }),
        ignored,
        approximated: [...approximated, ...maskNotes.approximated],
    };
}
