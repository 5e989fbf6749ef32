import PQueue from 'p-queue';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useStore } from 'react-redux';
import { useNotice } from '../../../hooks/useNotice';
import { acquireWorkingSource } from '../../../hooks/usePhotoSource';
import { useServices } from '../../../hooks/useServices';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { useTaskSignal } from '../../../hooks/useTaskSignal';
import {
    readStacks,
    rememberEdit,
    revertSave,
    saveChanges,
    selectHasUnsavedChanges,
    selectStacks,
    setStacks,
} from '../../../store/editorSlice';
import { loadPhoto, selectPhotoById, showPhoto } from '../../../store/librarySlice';
import { isAbortError, throwIfAborted } from '../../../utilities/abort';
import { getUserMessage } from '../../../utilities/UserError';

const SAVE_FAILURE_MESSAGE = "Couldn't save the last photo. Go back to it and try again.";

/**
 * Opens `initialPhotoId` in the Editor. `opened` is `{photoId, source, renderingVersion}` once its stacks are in the
 * store. `goToPhoto(photoId)` keeps the open photo on screen until the other is ready, and then saves its changes.
 */
export function useOpenedPhoto(initialPhotoId) {
    const services = useServices();
    const store = useStore();
    const showNotice = useNotice();
    const { startTask } = useTaskSignal();
    const [opened, setOpened] = useState(null);
    const [error, setError] = useState(null);
    // A photo must not be read while its save is pending.
    const [queue] = useState(() => new PQueue({ concurrency: 1 }));
    const isUndoOfferedRef = useRef(false);

    async function loadEditablePhoto(photoId, signal) {
        await store.dispatch(loadPhoto(photoId));
        const photo = selectPhotoById(store.getState(), photoId);
        const stacks = await store.dispatch(readStacks(photo));
        const { sourcePromise, releaseSource } = acquireWorkingSource(services, photo, stacks.stack);
        try {
            const source = await sourcePromise;
            await services.engine.waitUntilAvailable();
            throwIfAborted(signal);
            return { photoId, stacks, source, releaseSource };
        } catch (loadError) {
            releaseSource();
            throw loadError;
        }
    }

    // Once the user moves on, the saved photo may be edited again, and Undo would discard that.
    const withdrawUndo = useStableCallback(() => {
        if (isUndoOfferedRef.current) {
            isUndoOfferedRef.current = false;
            showNotice(null);
        }
    });

    function showLoadedPhoto({ stacks, ...loadedPhoto }) {
        store.dispatch(setStacks(stacks));
        store.dispatch(showPhoto(loadedPhoto.photoId));
        setOpened({ ...loadedPhoto, renderingVersion: stacks.stack.renderingVersion });
        withdrawUndo();
        if (selectHasUnsavedChanges(store.getState())) {
            showNotice('Your unsaved changes were restored');
        }
    }

    function enqueueTask(task, failureMessage) {
        return queue.add(task).catch((taskError) => {
            if (!isAbortError(taskError)) {
                showNotice(getUserMessage(taskError, failureMessage));
            }
        });
    }

    function offerUndo(stacks) {
        function undoSave() {
            enqueueTask(() => store.dispatch(revertSave(stacks)));
            goToPhoto(stacks.stack.photoId);
        }
        isUndoOfferedRef.current = true;
        showNotice('Saved', { label: 'Undo', onPress: undoSave });
    }

    async function replacePhoto(photoId, signal) {
        throwIfAborted(signal);
        if (photoId === selectStacks(store.getState()).stack.photoId) {
            return;
        }
        const loadedPhoto = await loadEditablePhoto(photoId, signal);
        const previousStacks = selectStacks(store.getState());
        store.dispatch(rememberEdit());
        const savePromise = selectHasUnsavedChanges(store.getState()) ? store.dispatch(saveChanges()) : null;
        showLoadedPhoto(loadedPhoto);
        await savePromise?.then(
            () => !signal.aborted && offerUndo(previousStacks),
            () => showNotice(SAVE_FAILURE_MESSAGE),
        );
    }

    function goToPhoto(photoId) {
        const signal = startTask();
        return enqueueTask(() => replacePhoto(photoId, signal), "Couldn't open that photo");
    }

    const openInitialPhoto = useEffectEvent(() =>
        loadEditablePhoto(initialPhotoId, startTask()).then(showLoadedPhoto, setError),
    );
    useEffect(() => {
        openInitialPhoto();
        return withdrawUndo;
    }, [withdrawUndo]);
    useEffect(() => opened?.releaseSource, [opened]);

    return { opened, error, goToPhoto: useStableCallback(goToPhoto) };
}
