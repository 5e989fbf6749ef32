import { useSelector } from 'react-redux';
import { getPasteChanges } from '../../edits/pasteChanges';
import { useEditor } from './useEditor';

/** Returns `{label, disabled, onPress}` for a control that pastes the edit of `selectEdit` as the step `label`. */
export function usePasteAction(label, selectEdit) {
    const { photo, edit, commitEdit } = useEditor();
    const copiedEdit = useSelector(selectEdit);
    return {
        label,
        disabled: !copiedEdit,
        onPress: () => commitEdit(getPasteChanges(copiedEdit, photo, edit), { kind: 'manual', note: label }),
    };
}
