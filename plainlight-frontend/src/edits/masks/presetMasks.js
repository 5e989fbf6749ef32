// A preset's masks join the photo's own. `presetBlend.masks` holds them at full strength. One that the user has changed
// since has left the preset, so Strength and the next preset leave it alone.
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import { findExceededMaskLimit, scaleMaskParams } from 'plainlight-params';
import { appendMask } from './maskChanges';

/** Returns `mask` at full strength if it still belongs to the preset of `edit`. */
function findPresetMask({ presetBlend, filterStrength }, mask) {
    return presetBlend?.masks?.find((presetMask) => isEqual(scaleMaskParams(presetMask, filterStrength), mask));
}

function hasSameEffect(first, second) {
    return isEqual(omit(first, 'id', 'name'), omit(second, 'id', 'name'));
}

/**
 * Returns the `masks` of `edit` with those of `preset` in place of the applied preset's, the `addedMasks` among them,
 * and the `omittedCount` of the preset's masks that would exceed a limit.
 */
export function applyPresetMasks(edit, preset) {
    const ownMasks = edit.masks.filter((mask) => !findPresetMask(edit, mask));
    // The photo that a preset was made from already has its masks.
    const newMasks = (preset.masks ?? []).filter((mask) => !ownMasks.some((ownMask) => hasSameEffect(ownMask, mask)));
    const masks = newMasks.reduce((keptMasks, mask) => {
        const extendedMasks = appendMask(keptMasks, mask);
        return findExceededMaskLimit(extendedMasks) ? keptMasks : extendedMasks;
    }, ownMasks);
    const addedMasks = masks.slice(ownMasks.length);
    return { masks, addedMasks, omittedCount: newMasks.length - addedMasks.length };
}

/** Returns the masks of `edit` with its preset's at `strength` percent. */
export function scalePresetMasks(edit, strength) {
    return edit.masks.map((mask) => {
        const presetMask = findPresetMask(edit, mask);
        return presetMask ? { ...mask, params: scaleMaskParams(presetMask, strength).params } : mask;
    });
}
