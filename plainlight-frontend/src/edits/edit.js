import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import { DEFAULT_PARAMS, mergeParams } from 'plainlight-params';
import { FULL_RECT } from '../engine/geometry';

export const DEFAULT_GEOMETRY = { cropRect: FULL_RECT, rotationDeg: 0, flipH: false };

/** `presetBlend` is `{base, target}`, the partial Params at strength 0 and 100. It outlives a deleted preset. */
export const DEFAULT_PRESET_STATE = { presetId: null, filterStrength: 100, presetBlend: null };

/** An edit is everything that undo restores: complete Params, geometry and the applied preset. */
export const DEFAULT_EDIT = { params: DEFAULT_PARAMS, ...DEFAULT_GEOMETRY, ...DEFAULT_PRESET_STATE };

/** Returns `edit` with `changes` applied. `changes` is a partial edit, and its `params` is partial at any depth. */
export function mergeEdit(edit, changes) {
    return { ...edit, ...changes, params: mergeParams(edit.params, changes.params) };
}

export function getGeometry(edit) {
    return pick(edit, Object.keys(DEFAULT_GEOMETRY));
}

/** Returns the edit of an untouched photo. A HEIF or RAW shot starts cropped to the ratio it was framed in. */
export function getInitialEdit(photo) {
    return { ...DEFAULT_EDIT, cropRect: photo.initialCropRect ?? DEFAULT_GEOMETRY.cropRect };
}

/** Tells whether two edits render the same picture. */
export function isSameRendering(first, second) {
    return isEqual(first.params, second.params) && isEqual(getGeometry(first), getGeometry(second));
}
