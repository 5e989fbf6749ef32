import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useSelector, useStore } from 'react-redux';
import { mergeEdit } from '../../edits/edit';
import { useNotice } from '../../hooks/useNotice';
import { PendingInputContext } from '../../hooks/usePendingInput';
import { commitStep, moveToCursor, selectEdit } from '../../store/editorSlice';
import { DAMAGED_EDIT_MESSAGE } from '../library/photoText';
import { createLiveEdit } from './createLiveEdit';
import { EditorContext } from './useEditor';

const DRAFT_FAILURE_MESSAGE = "Couldn't keep a draft of your changes. Free some space, then save.";

export default function EditorProvider({ photo, source, onGoToPhoto, children }) {
    const store = useStore();
    const showNotice = useNotice();
    const edit = useSelector(selectEdit);
    const [{ photoId, liveEdit }, setLiveState] = useState({});
    if (photoId !== photo.id) {
        setLiveState({ photoId: photo.id, liveEdit: createLiveEdit(edit) });
    }
    const photoRect = useSharedValue({ left: 0, top: 0, width: 1, height: 1 });
    const previewedStepRef = useRef(null);
    const pendingInputRef = useRef(null);

    // A save ends the report, so it must also reach a user who came here by a swipe.
    const damageNotice = photo.isEditDamaged && DAMAGED_EDIT_MESSAGE;
    useEffect(() => {
        if (damageNotice) {
            showNotice(damageNotice);
        }
    }, [damageNotice, photo.id, showNotice]);

    // With a `step`, saving commits the preview and then calls `onCommitted`.
    const previewEdit = useCallback(
        (changes, step, onCommitted) => {
            previewedStepRef.current = step ? { changes, step, onCommitted } : null;
            const committedEdit = selectEdit(store.getState());
            liveEdit.setEdit(changes ? mergeEdit(committedEdit, changes) : committedEdit);
        },
        [liveEdit, store],
    );

    const stackActions = useMemo(() => {
        function dispatchStackUpdate(thunk) {
            store.dispatch(thunk).catch(() => showNotice(DRAFT_FAILURE_MESSAGE));
            previewEdit(null);
        }
        function commitPreview() {
            pendingInputRef.current?.();
            if (previewedStepRef.current) {
                const { changes, step, onCommitted } = previewedStepRef.current;
                dispatchStackUpdate(commitStep(changes, step));
                onCommitted();
            }
        }
        return {
            commitPreview,
            goToPhoto: (nextPhotoId) => onGoToPhoto(nextPhotoId, commitPreview),
            commitEdit: (changes, step = { kind: 'manual' }) => dispatchStackUpdate(commitStep(changes, step)),
            setCursor: (cursor) => dispatchStackUpdate(moveToCursor(cursor)),
        };
    }, [onGoToPhoto, previewEdit, showNotice, store]);

    const editor = useMemo(
        () => ({ photo, source, edit, liveEdit, photoRect, previewEdit, ...stackActions }),
        [edit, liveEdit, photo, photoRect, previewEdit, source, stackActions],
    );

    return (
        <EditorContext value={editor}>
            <PendingInputContext value={pendingInputRef}>{children}</PendingInputContext>
        </EditorContext>
    );
}
