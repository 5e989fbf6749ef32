import noop from 'lodash/noop';
import { countChangedPhotos } from '../../database/backupQueries';
import { backUpLibrary } from './backUpLibrary';
import { TRANSFER_PATH } from './openBackupDirectory';
import { restoreLibrary } from './restoreLibrary';

/**
 * Backs the library up to a `directory` that the user picked, which is `{uri, name}`, and restores from one. The caller
 * runs one at a time. `onProgress` receives `{photoIndex, photoCount}`. docs/backup.md describes the format and the rules.
 */
export function createBackup(context) {
    const { backupStorage, cacheFiles, database, userFiles } = context;
    let abortController = null;

    function updateState(changes) {
        return userFiles.backup.updateValue((state) => ({ ...state, ...changes }));
    }

    async function runTransfer(transferFiles) {
        abortController = new AbortController();
        const { signal } = abortController;
        try {
            return await backupStorage.runTransfer(() => transferFiles(signal));
        } finally {
            await cacheFiles.remove(TRANSFER_PATH).catch(noop);
        }
    }

    /** Resolves to the last directory if it is within reach. Otherwise the user picks one, or cancels, which gives null. */
    async function findDestination() {
        const { directory } = await userFiles.backup.readValue();
        const entries = directory && (await backupStorage.listEntries(directory.uri).catch(noop));
        return entries ? directory : backupStorage.pickDestination(directory?.uri);
    }

    function backUpTo(directory, { removesAbsentPhotos, onProgress = noop } = {}) {
        return runTransfer(async (signal) => {
            // An interrupted first backup resumes in its directory. A complete one is not forgotten for an incomplete one.
            if (!(await userFiles.backup.readValue()).finishedAt) {
                await updateState({ directory });
            }
            const summary = await backUpLibrary(context, directory.uri, { removesAbsentPhotos, signal, onProgress });
            await updateState({ directory, finishedAt: new Date(Date.now()).toISOString() });
            return summary;
        });
    }

    function restoreFrom(directory, { onProgress = noop } = {}) {
        return runTransfer((signal) => restoreLibrary(context, directory.uri, { signal, onProgress }));
    }

    /** Resolves to `{directory, finishedAt, changedCount}`. The first two are undefined before the first backup. */
    async function readStatus() {
        const { directory, finishedAt } = await userFiles.backup.readValue();
        return { directory, finishedAt, changedCount: await countChangedPhotos(database) };
    }

    return {
        backUpTo,
        /** The transfer rejects with an AbortError, after the file that it is copying. */
        cancelTransfer: () => abortController?.abort(),
        findDestination,
        readStatus,
        restoreFrom,
    };
}
