import { useBatchEdit } from './useBatchEdit';
import { useCopiedEdit } from './useCopiedEdit';

export function usePasteEdit() {
    const copiedEdit = useCopiedEdit();
    const editPhotos = useBatchEdit();

    function pasteEdit(photoIds) {
        return editPhotos(photoIds, (edit, photo) => copiedEdit.getChanges(photo), {
            kind: 'manual',
            note: 'Paste edits',
        });
    }

    return { canPaste: copiedEdit !== null, pasteEdit };
}
