import { createSlice } from '@reduxjs/toolkit';
import { isAbortError } from '../utilities/abort';
import { getUserMessage } from '../utilities/UserError';
import { loadAlbums } from './albumsSlice';
import { loadPresets } from './presetsSlice';
import { loadSettings } from './settingsSlice';

const FAILURE_MESSAGE = 'Check that the backup folder is connected and that this phone has free space, then try again.';

/**
 * The camera shortcut can close the screen that started a transfer, so its `progress` and `result` are kept here.
 * `kind` is 'backup', 'removal' or 'restore'. A result is `{summary, directory}`, `{wasCanceled}` or `{errorMessage}`.
 */
const backupSlice = createSlice({
    name: 'backup',
    initialState: { status: null, isRunning: false, kind: null, progress: null, result: null },
    reducers: { mergeState: (state, { payload }) => ({ ...state, ...payload }) },
});

const { mergeState } = backupSlice.actions;

export const dismissBackupResult = () => mergeState({ result: null });
export const selectBackup = (state) => state.backup;
export const selectBackupStatus = (state) => state.backup.status;

export function loadBackupStatus() {
    return async (dispatch, getState, { backup }) => {
        dispatch(mergeState({ status: await backup.readStatus().catch(() => ({ isUnknown: true })) }));
    };
}

function runTransfer(kind, pickDirectory, transferFiles) {
    return async (dispatch, getState) => {
        if (selectBackup(getState()).isRunning) {
            return;
        }
        const onProgress = (progress) => dispatch(mergeState({ progress }));
        let result = null;
        dispatch(mergeState({ isRunning: true, kind, result }));
        try {
            const directory = await pickDirectory();
            if (directory) {
                onProgress({ photoIndex: 0, photoCount: 0 });
                result = { directory, summary: await transferFiles(directory, { onProgress }) };
            }
        } catch (error) {
            result = isAbortError(error)
                ? { wasCanceled: true }
                : { errorMessage: getUserMessage(error, FAILURE_MESSAGE) };
        }
        await dispatch(loadBackupStatus());
        dispatch(mergeState({ isRunning: false, progress: null, result }));
    };
}

export function startBackup({ picksDirectory = false } = {}) {
    return (dispatch, getState, { backup, backupStorage }) => {
        const pickDirectory = picksDirectory ? backupStorage.pickDestination : backup.findDestination;
        return dispatch(runTransfer('backup', pickDirectory, backup.backUpTo));
    };
}

/** Removes from the backup in `backupDirectory` the photos that the library no longer has. */
export function startAbsentPhotoRemoval(backupDirectory) {
    return (dispatch, getState, { backup }) => {
        const removePhotos = (directory, control) =>
            backup.backUpTo(directory, { ...control, removesAbsentPhotos: true });
        return dispatch(runTransfer('removal', () => backupDirectory, removePhotos));
    };
}

export function startRestore() {
    return (dispatch, getState, { backup, backupStorage }) => {
        const reloadUserFiles = () =>
            Promise.all([dispatch(loadSettings()), dispatch(loadPresets()), dispatch(loadAlbums())]);
        const restoreFiles = (directory, control) => backup.restoreFrom(directory, control).finally(reloadUserFiles);
        return dispatch(runTransfer('restore', backupStorage.pickSource, restoreFiles));
    };
}

export default backupSlice.reducer;
