import { useSelector } from 'react-redux';
import { getPasteChanges } from '../../edits/pasteChanges';
import { selectCopiedEdit } from '../../store/clipboardSlice';
import { useBatchEdit } from './useBatchEdit';

export function usePasteEdit() {
    const copiedEdit = useSelector(selectCopiedEdit);
    const editPhotos = useBatchEdit();

    function pasteEdit(photoIds) {
        const getChanges = (edit, photo) => getPasteChanges(copiedEdit, photo, edit);
        return editPhotos(photoIds, getChanges, { kind: 'manual', note: 'Paste edits' });
    }

    return { canPaste: copiedEdit !== null, pasteEdit };
}
