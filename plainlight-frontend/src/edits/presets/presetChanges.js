import difference from 'lodash/difference';
import identity from 'lodash/identity';
import union from 'lodash/union';
import {
    blendParams,
    listParamChanges,
    listParamPaths,
    mergeParams,
    PARAMS_BY_PATH,
    pickParams,
} from 'plainlight-params';
import { DEFAULT_PRESET_STATE } from '../edit';
import { convertWhiteBalanceToParams, getAsShotKelvin } from '../kelvinScale';
import { applyPresetMasks, scalePresetMasks } from '../masks/presetMasks';
import { unscaleExposure } from '../xmp/lightroomValues';

/** Applying this takes the applied preset off. */
export const NO_PRESET = { id: null, name: 'None', params: {} };

// A grading wheel's hue and saturation are one color, so they leave a preset together.
function listLinkedPaths(path) {
    const [, wheelPath] = path.match(/^(grading\.\w+)\.(?:hue|sat)$/) ?? [];
    return wheelPath ? [`${wheelPath}.hue`, `${wheelPath}.sat`] : [path];
}

function omitParams(params, paths) {
    return pickParams(params, difference(listParamPaths(params), paths));
}

/** Returns the edit's `presetBlend` brought up to date: a param that has changed since has left the preset. */
function getActiveBlend({ params, presetBlend, filterStrength }) {
    if (!presetBlend) {
        return { base: params, target: {}, manualPaths: [] };
    }
    const changes = listParamChanges(blendParams(presetBlend.base, presetBlend.target, filterStrength), params);
    const changedPaths = changes.flatMap(({ definition }) => listLinkedPaths(definition.path));
    const manualPaths = union(presetBlend.manualPaths, changedPaths);
    return {
        ...presetBlend,
        base: mergeParams(presetBlend.base, pickParams(params, manualPaths)),
        target: omitParams(presetBlend.target, manualPaths),
        manualPaths,
    };
}

function getBlendChanges(presetBlend, filterStrength) {
    const { base, target, lut } = presetBlend;
    return {
        params: blendParams(base, target, filterStrength),
        lut: lut ? { ...lut, strength: (lut.strength * filterStrength) / 100 } : null,
        filterStrength,
        presetBlend,
    };
}

/** Returns the `params` and `masks` that `preset` has on a photo whose sliders act on sensor data. */
function adaptToSensorData({ params, masks, whiteBalance, hasScaledExposure }, photo) {
    const adaptExposure = hasScaledExposure ? unscaleExposure : identity;
    return {
        params: {
            ...adaptExposure(params),
            // As in Lightroom, a white balance in kelvins means nothing to a photo that is already rendered.
            ...(whiteBalance && convertWhiteBalanceToParams(photo.asShotWhiteBalance, whiteBalance)),
        },
        masks: masks?.map((mask) => ({ ...mask, params: adaptExposure(mask.params) })),
    };
}

/** Returns the partial edit that applies `preset` to `photo` at full strength, in place of a different preset. */
export function getPresetChanges(edit, preset, photo = {}) {
    if (preset.id === edit.presetId) {
        return {};
    }
    const { base, manualPaths: movedPaths } = getActiveBlend(edit);
    const content = getAsShotKelvin(photo, edit) ? adaptToSensorData(preset, photo) : preset;
    const { masks, addedMasks } = applyPresetMasks(edit, content);
    if (preset === NO_PRESET) {
        return { params: base, masks, ...DEFAULT_PRESET_STATE };
    }
    // A black and white preset would stay in color if it gave way to a moved Saturation.
    const isMonochrome = preset.params.saturation === PARAMS_BY_PATH.saturation.min;
    const manualPaths = difference(movedPaths, isMonochrome ? ['saturation'] : []);
    const target = omitParams(content.params, manualPaths);
    const presetBlend = { base, target, manualPaths, masks: addedMasks, ...(preset.lut && { lut: preset.lut }) };
    return { presetId: preset.id, masks, ...getBlendChanges(presetBlend, 100) };
}

/** Returns the partial edit that sets the applied preset to `filterStrength` percent. */
export function getStrengthChanges(edit, filterStrength) {
    return { ...getBlendChanges(getActiveBlend(edit), filterStrength), masks: scalePresetMasks(edit, filterStrength) };
}

/** Returns the preset state of `edit` once it has all the Params of `pastedEdit`. Strength blends from its own. */
export function transferPresetState(pastedEdit, edit) {
    const { params, lut, presetId, filterStrength, presetBlend } = pastedEdit;
    if (!presetBlend) {
        return DEFAULT_PRESET_STATE;
    }
    const pastedBlend = getActiveBlend(pastedEdit);
    const base = mergeParams(params, pickParams(getActiveBlend(edit).base, listParamPaths(pastedBlend.target)));
    return { lut, presetId, filterStrength, presetBlend: { ...pastedBlend, base } };
}
