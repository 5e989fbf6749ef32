import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import union from 'lodash/union';
import without from 'lodash/without';
import { PARAM_GROUPS } from 'plainlight-params';
import { transferGeometry } from './crop/cropGeometry';
import { getInitialParams, listEditedGroups, listUntouchedSensorKeys } from './edit';
import { listEditKeys } from './editSchema';
import { applyPresetMasks } from './masks/presetMasks';
import { pickGroups } from './paramGroups';
import { NO_PRESET, transferPresetState } from './presets/presetChanges';

/**
 * Returns `{photo, edit, groups}`, where `groups` are the keys of EDIT_GROUPS to paste. By default a paste leaves the
 * other photo's crop alone, and also its masks unless `edit` has some.
 */
export function createCopiedEdit(photo, edit) {
    return { photo, edit, groups: union(Object.keys(PARAM_GROUPS), without(listEditedGroups(edit, photo), 'crop')) };
}

/** A param at the copied photo's initial value, such as a RAW's sharpening, stands for `photo`'s own initial value. */
function adaptParams(copiedEdit, photo, renderingVersion) {
    const untouchedKeys = listUntouchedSensorKeys(copiedEdit.edit, copiedEdit.photo);
    return { ...copiedEdit.edit.params, ...pick(getInitialParams(photo, renderingVersion), untouchedKeys) };
}

/** The preset and a later rendering travel only with all the Params. The preset that they replace loses its masks too. */
function getWholeLookChanges(copiedEdit, photo, edit) {
    const renderingVersion = Math.max(copiedEdit.edit.renderingVersion, edit.renderingVersion);
    const pastedEdit = { ...copiedEdit.edit, params: adaptParams(copiedEdit, photo, renderingVersion) };
    const hasSameLook = ['params', 'lut', 'presetId', 'filterStrength'].every((key) =>
        isEqual(pastedEdit[key], edit[key]),
    );
    const presetChanges = hasSameLook
        ? {}
        : { ...transferPresetState(pastedEdit, edit), masks: applyPresetMasks(edit, NO_PRESET).masks };
    return { renderingVersion, params: pastedEdit.params, ...presetChanges };
}

/** Returns the partial edit that pastes `copiedEdit` onto `photo`, whose current edit is `edit`. */
export function getPasteChanges(copiedEdit, photo, edit) {
    const { groups } = copiedEdit;
    const copiedKeys = listEditKeys(({ group }) => groups.includes(group));
    const hasAllParams = Object.keys(PARAM_GROUPS).every((group) => groups.includes(group));
    const lookChanges = hasAllParams
        ? getWholeLookChanges(copiedEdit, photo, edit)
        : { params: pickGroups(adaptParams(copiedEdit, photo, edit.renderingVersion), groups) };
    return {
        ...lookChanges,
        ...pick(copiedEdit.edit, copiedKeys),
        // A photo without HDR has no slider for the amount, so it neither gives nor takes one.
        ...(!(photo.isHdr && copiedEdit.photo.isHdr) && { hdrAmount: edit.hdrAmount }),
        ...(groups.includes('crop') && transferGeometry(copiedEdit.edit, copiedEdit.photo, photo)),
    };
}
