import { useSelector } from 'react-redux';
import { getPasteChanges } from '../../edits/pasteChanges';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useEditor } from './useEditor';

/** Returns `{label, disabled, onPress}` for a control that pastes the edit of `selectEdit` as the step `label`. */
export function usePasteAction(label, selectEdit) {
    const { photo, edit, commitEdit } = useEditor();
    const copiedEdit = useSelector(selectEdit);
    // An open menu keeps this callback while the Editor moves to another photo.
    const pasteEdit = useStableCallback(() =>
        commitEdit(getPasteChanges(copiedEdit, photo, edit), { kind: 'manual', note: label }),
    );
    return { label, disabled: !copiedEdit, onPress: pasteEdit };
}
