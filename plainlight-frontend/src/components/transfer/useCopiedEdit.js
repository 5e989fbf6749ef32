import { useSelector } from 'react-redux';
import { getPasteChanges } from '../../edits/pasteChanges';
import { selectCopiedEdit } from '../../store/clipboardSlice';

/** Returns null until an edit is copied, then `{getChanges(photo)}`. */
export function useCopiedEdit() {
    const copiedEdit = useSelector(selectCopiedEdit);
    return copiedEdit && { getChanges: (photo) => getPasteChanges(copiedEdit, photo) };
}
