import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import { DEFAULT_PARAMS, diffParams, mergeParams } from 'plainlight-params';
import { EDIT_GROUPS, editSchema, listEditKeys, RENDERING_VERSION } from './editSchema';
import { listChangedGroups, pickGroups } from './paramGroups';

const RENDERED_KEYS = listEditKeys(({ isRendered }) => isRendered);
const GEOMETRY_KEYS = listEditKeys(({ group }) => group === 'crop');
const PRESET_KEYS = listEditKeys(({ group }) => group === 'preset');

// Sensor data has had none of the sharpening and noise reduction that a camera gives its JPEGs.
const SENSOR_DEFAULTS = { sharpen: 40, colorNoiseReduction: 25 };
const SENSOR_PARAMS = mergeParams(DEFAULT_PARAMS, SENSOR_DEFAULTS);

export const DEFAULT_EDIT = editSchema.parse({});
export const DEFAULT_GEOMETRY = pick(DEFAULT_EDIT, GEOMETRY_KEYS);
export const DEFAULT_PRESET_STATE = pick(DEFAULT_EDIT, PRESET_KEYS);

/** Returns `edit` with `changes` applied. `changes` is a partial edit, and its `params` is partial at any depth. */
export function mergeEdit(edit, changes) {
    return { ...edit, ...changes, params: mergeParams(edit.params, changes.params) };
}

export function getGeometry(edit) {
    return pick(edit, GEOMETRY_KEYS);
}

/** Returns the Params of an untouched photo. Rendering 1 shows a DNG as the system developed it. */
export function getInitialParams(photo, renderingVersion = RENDERING_VERSION) {
    return photo.asShotWhiteBalance && renderingVersion > 1 ? SENSOR_PARAMS : DEFAULT_PARAMS;
}

/** Returns the keys of the params whose initial value differs between RAW and other photos, and that are still at it. */
export function listUntouchedSensorKeys({ params, renderingVersion }, photo) {
    const initialParams = getInitialParams(photo, renderingVersion);
    return Object.keys(SENSOR_DEFAULTS).filter((key) => params[key] === initialParams[key]);
}

/**
 * Returns the partial Params of `groups` for a new preset. A param whose initial value differs between RAW and other
 * photos is left out unless the user has moved it, so that each photo keeps its own.
 */
export function pickPresetParams(edit, photo, groups) {
    return omit(pickGroups(edit.params, groups), listUntouchedSensorKeys(edit, photo));
}

/** Tells whether `edit` was made on the system's rendering of a DNG that the app can now develop itself. */
export function keepsSystemRendering(photo, edit = DEFAULT_EDIT) {
    return Boolean(photo.isDeveloped) && edit.renderingVersion === 1;
}

/** Moves such an edit to the sensor's data. Its sliders stay, and those that it left alone take their new defaults. */
export function getDevelopAnewChanges(photo, { params, presetBlend }) {
    const rebaseParams = (systemParams) =>
        mergeParams(getInitialParams(photo), diffParams(DEFAULT_PARAMS, systemParams).after);
    return {
        renderingVersion: RENDERING_VERSION,
        params: rebaseParams(params),
        presetBlend: presetBlend && { ...presetBlend, base: rebaseParams(presetBlend.base) },
    };
}

/** Returns the edit of an untouched photo. A HEIF or RAW shot starts cropped to the ratio it was framed in. */
export function getInitialEdit(photo, renderingVersion = RENDERING_VERSION) {
    return {
        ...DEFAULT_EDIT,
        renderingVersion,
        params: getInitialParams(photo, renderingVersion),
        cropRect: photo.initialCropRect ?? DEFAULT_EDIT.cropRect,
    };
}

/** Returns what Compare shows: the untouched photo in the geometry of `edit`. */
export function getComparisonEdit(edit, photo) {
    return { ...getInitialEdit(photo, edit.renderingVersion), ...getGeometry(edit) };
}

function areFieldsEqual(first, second, keys) {
    return keys.every((key) => isEqual(first[key], second[key]));
}

/** Tells whether two edits render the same picture. */
export function isSameRendering(first, second) {
    return areFieldsEqual(first, second, RENDERED_KEYS);
}

export function isEdited(edit, photo) {
    return !isSameRendering(edit, getInitialEdit(photo, edit.renderingVersion));
}

/** Returns the keys of EDIT_GROUPS in which `edit` differs from the untouched photo. */
export function listEditedGroups(edit, photo) {
    const initialEdit = getInitialEdit(photo, edit.renderingVersion);
    const changedParamGroups = listChangedGroups(edit.params, initialEdit.params);
    return Object.keys(EDIT_GROUPS).filter((group) => {
        const keys = listEditKeys((field) => field.group === group && field.isRendered);
        return changedParamGroups.includes(group) || !areFieldsEqual(edit, initialEdit, keys);
    });
}
