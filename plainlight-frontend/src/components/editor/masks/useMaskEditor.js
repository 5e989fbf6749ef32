import debounce from 'lodash/debounce';
import isEmpty from 'lodash/isEmpty';
import { useEffect, useMemo, useState } from 'react';
import { getComponentFields, getMaskLimitMessage, updateMask } from '../../../edits/masks/maskChanges';
import { useNotice } from '../../../hooks/useNotice';
import { useEditor } from '../useEditor';

const TINT_FLASH_DURATION_MS = 900;
/** `size` is the diameter in points of the screen, so zooming in paints finer. */
export const INITIAL_BRUSH = { size: 44, feather: 50, erase: false };

/** `isForced` is true or false while a gesture decides on the tint, else null. */
function useTintOverride() {
    const [isForced, setIsForced] = useState(null);
    const scheduleReset = useMemo(() => debounce(() => setIsForced(null), TINT_FLASH_DURATION_MS), []);
    useEffect(() => scheduleReset.cancel, [scheduleReset]);
    return {
        isForced,
        forceTint(isShown) {
            scheduleReset.cancel();
            setIsForced(isShown);
        },
        flashTint() {
            setIsForced(true);
            scheduleReset();
        },
    };
}

/**
 * The state that the Masks tab shares with the preview: the selected `mask` and its `component`, which are undefined
 * if the photo has no mask, the `view` ('adjust' or 'shape'), the `brush`, and whether the coverage `isTinted`.
 */
export function useMaskEditor() {
    const { edit, previewEdit, commitEdit } = useEditor();
    const showNotice = useNotice();
    const [selection, setSelection] = useState({ maskId: null, componentIndex: 0 });
    const [view, setView] = useState('adjust');
    const [brush, setBrush] = useState(INITIAL_BRUSH);
    const tint = useTintOverride();

    // Undo, Reset or another photo can remove the selected mask or component.
    const mask = edit.masks.find(({ id }) => id === selection.maskId) ?? edit.masks.at(-1);
    const componentIndex = Math.min(selection.componentIndex, (mask?.components.length ?? 1) - 1);

    /** Records `masks` as one step and returns true, or explains the limit that it exceeds. */
    function commitMasks(masks, note) {
        const limitMessage = getMaskLimitMessage(masks);
        if (limitMessage) {
            previewEdit(null);
            showNotice(limitMessage);
            return false;
        }
        commitEdit({ masks }, { kind: 'manual', note });
        return true;
    }

    // Changing a hidden mask would seem to do nothing, so any change shows it again.
    const applyFields = (fields) => updateMask(edit.masks, mask.id, { hidden: false, ...fields });
    const previewMask = (fields) => previewEdit({ masks: applyFields(fields) });
    const commitMask = (fields, change) => commitMasks(applyFields(fields), `${mask.name}: ${change}`);

    return {
        mask,
        component: mask?.components[componentIndex],
        componentIndex,
        selectMask: (maskId, index = 0) => setSelection({ maskId, componentIndex: index }),
        view,
        setView,
        brush,
        updateBrush: (fields) => setBrush((current) => ({ ...current, ...fields })),
        isTinted: Boolean(mask) && (tint.isForced ?? (view === 'shape' || isEmpty(mask.params))),
        forceTint: tint.forceTint,
        flashTint: tint.flashTint,
        commitMasks,
        previewMask,
        commitMask,
        previewComponent: (fields) => previewMask(getComponentFields(mask, componentIndex, fields)),
        commitComponent: (fields, change) => commitMask(getComponentFields(mask, componentIndex, fields), change),
    };
}
