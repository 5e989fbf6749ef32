import { useSelector } from 'react-redux';
import { getPasteChanges } from '../../edits/pasteChanges';
import { selectCopiedEdit } from '../../store/clipboardSlice';
import { useBatchEdit } from './useBatchEdit';

/** Returns null until an edit is copied, then `{getChanges(edit, photo)}`. */
export function useCopiedEdit() {
    const copiedEdit = useSelector(selectCopiedEdit);
    return copiedEdit && { getChanges: (edit, photo) => getPasteChanges(copiedEdit, photo, edit) };
}

export function usePasteEdit() {
    const copiedEdit = useCopiedEdit();
    const editPhotos = useBatchEdit();

    function pasteEdit(photoIds) {
        return editPhotos(photoIds, copiedEdit.getChanges, { kind: 'manual', note: 'Paste edits' });
    }

    return { canPaste: copiedEdit !== null, pasteEdit };
}
