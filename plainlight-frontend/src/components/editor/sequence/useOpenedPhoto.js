import { useNavigation } from '@react-navigation/native';
import noop from 'lodash/noop';
import PQueue from 'p-queue';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'react-redux';
import { useNotice } from '../../../hooks/useNotice';
import { acquireWorkingSource } from '../../../hooks/usePhotoSource';
import { useServices } from '../../../hooks/useServices';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { useTaskSignal } from '../../../hooks/useTaskSignal';
import {
    openStacks,
    readStacks,
    rememberEdit,
    revertSave,
    saveChanges,
    selectHasUnsavedChanges,
    selectStacks,
} from '../../../store/editorSlice';
import { loadPhoto, selectPhotoById, showPhoto } from '../../../store/librarySlice';
import { isAbortError, throwIfAborted } from '../../../utilities/abort';
import { getUserMessage } from '../../../utilities/UserError';

const SAVE_FAILURE_MESSAGE = "Couldn't save the last photo. Go back to it and try again.";
// A preloaded photo opens sooner, and so costs no extra render.
const LOADING_STATE_DELAY_MS = 150;

/**
 * Opens `initialPhotoId` in the Editor. `opened` is `{photoId, source, renderingVersion}` once its stacks are in the
 * store. `goToPhoto(photoId, onLeave?)` keeps the open photo on screen until the other is ready, and then calls
 * `onLeave` and saves its changes. `isLoading` is true while that takes long enough to notice.
 * `savedNotice` is `{onUndo, onDismiss}` while that save can be undone, and null otherwise.
 */
export function useOpenedPhoto(initialPhotoId) {
    const services = useServices();
    const navigation = useNavigation();
    const store = useStore();
    const showNotice = useNotice();
    const { startTask, abortTask } = useTaskSignal();
    const [opened, setOpened] = useState(null);
    const [error, setError] = useState(null);
    const [isLoading, setIsLoading] = useState(false);
    // A photo must not be read while its save is pending.
    const [queue] = useState(() => new PQueue({ concurrency: 1 }));
    // The previous photo's stacks from before its save.
    const [revertibleStacks, setRevertibleStacks] = useState(null);
    const withdrawUndo = useCallback(() => setRevertibleStacks(null), []);

    async function loadEditablePhoto(photoId, signal) {
        await store.dispatch(loadPhoto(photoId));
        const photo = selectPhotoById(store.getState(), photoId);
        const stacks = await store.dispatch(readStacks(photo));
        const { sourcePromise, releaseSource } = acquireWorkingSource(services, photo, stacks.stack);
        try {
            const source = await sourcePromise;
            // The preview is blank until its maps are built. It reports a failure when it builds them itself.
            await services.engine.prepareRender(source, stacks.stack, { signal }).catch(noop);
            throwIfAborted(signal);
            return { photoId, stacks, source, releaseSource };
        } catch (loadError) {
            releaseSource();
            throw loadError;
        }
    }

    async function loadNextPhoto(photoId, signal) {
        const timeoutId = setTimeout(() => setIsLoading(true), LOADING_STATE_DELAY_MS);
        try {
            return await loadEditablePhoto(photoId, signal);
        } finally {
            clearTimeout(timeoutId);
            setIsLoading(false);
        }
    }

    function showLoadedPhoto({ stacks, ...loadedPhoto }) {
        store.dispatch(openStacks(stacks));
        store.dispatch(showPhoto(loadedPhoto.photoId));
        setOpened({ ...loadedPhoto, renderingVersion: stacks.stack.renderingVersion });
        // Once the user moves on, the saved photo may be edited again, and Undo would discard that.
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

    function undoSave() {
        withdrawUndo();
        enqueueTask(() => store.dispatch(revertSave(revertibleStacks)));
        goToPhoto(revertibleStacks.stack.photoId);
    }

    async function replacePhoto(photoId, { signal, onLeave }) {
        throwIfAborted(signal);
        if (photoId === selectStacks(store.getState()).stack.photoId) {
            return;
        }
        const loadedPhoto = await loadNextPhoto(photoId, signal);
        onLeave?.();
        const previousStacks = selectStacks(store.getState());
        store.dispatch(rememberEdit());
        const savePromise = selectHasUnsavedChanges(store.getState()) ? store.dispatch(saveChanges()) : null;
        showLoadedPhoto(loadedPhoto);
        await savePromise?.then(
            () => !signal.aborted && setRevertibleStacks(previousStacks),
            () => showNotice(SAVE_FAILURE_MESSAGE),
        );
    }

    function goToPhoto(photoId, onLeave) {
        const signal = startTask();
        return enqueueTask(() => replacePhoto(photoId, { signal, onLeave }), "Couldn't open that photo");
    }

    const openInitialPhoto = useEffectEvent(() => {
        // Photo detail releases its source in this tick, before the stacks have been read.
        const photo = selectPhotoById(store.getState(), initialPhotoId);
        const { releaseSource } = acquireWorkingSource(services, photo, null);
        loadEditablePhoto(initialPhotoId, startTask()).then(showLoadedPhoto, setError).finally(releaseSource);
    });
    useEffect(() => {
        openInitialPhoto();
    }, []);
    useEffect(() => opened?.releaseSource, [opened]);
    // "Save your changes?" must be answered for the photo that it was asked about.
    useEffect(() => navigation.addListener('beforeRemove', abortTask), [abortTask, navigation]);

    return {
        opened,
        error,
        isLoading,
        savedNotice: revertibleStacks && { onUndo: undoSave, onDismiss: withdrawUndo },
        goToPhoto: useStableCallback(goToPhoto),
    };
}
