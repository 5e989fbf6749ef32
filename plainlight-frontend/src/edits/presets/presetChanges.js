import get from 'lodash/get';
import isEqual from 'lodash/isEqual';
import { blendParams, diffParams, listParamPaths, mergeParams, pickParams } from 'plainlight-params';

/** Applying this takes the applied preset off. */
export const NO_PRESET = { id: null, name: 'None', params: {} };

/** Returns the part of the applied preset that is still in effect. A param changed afterwards has left the preset. */
function getActiveBlend({ params, presetBlend, filterStrength }) {
    const { base, target } = presetBlend ?? { base: {}, target: {} };
    const blended = blendParams(mergeParams(params, base), target, filterStrength);
    const paths = listParamPaths(target).filter((path) => isEqual(get(params, path), get(blended, path)));
    return { base: pickParams(base, paths), target: pickParams(target, paths) };
}

/** Returns the partial edit that applies `preset` at full strength, in place of the applied preset. */
export function getPresetChanges(edit, preset) {
    const baseParams = mergeParams(edit.params, getActiveBlend(edit).base);
    const { before, after } = diffParams(baseParams, preset.params);
    return {
        params: mergeParams(baseParams, after),
        presetId: preset.id,
        filterStrength: 100,
        presetBlend: preset === NO_PRESET ? null : { base: before, target: after },
    };
}

/** Returns the partial edit that sets the applied preset to `filterStrength` percent. */
export function getStrengthChanges(edit, filterStrength) {
    const presetBlend = getActiveBlend(edit);
    const params = blendParams(mergeParams(edit.params, presetBlend.base), presetBlend.target, filterStrength);
    return { params, filterStrength, presetBlend };
}
