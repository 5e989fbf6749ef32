import { getUserMessage } from '../../utilities/UserError';

const DUPLICATE_REASON = 'Already in your library.';
const UNKNOWN_REASON = "This file couldn't be read.";

/**
 * Imports `pickedFiles` in turn; a refused file does not stop the rest, and `signal` stops before the next file.
 * Returns `{photoIds, importedCount, restoredCount, skippedFiles}`, where a skipped file is `{name, reason}`.
 */
export async function importBatch({ externalFiles, library }, pickedFiles, { signal, onFileStart }) {
    const summary = { photoIds: [], importedCount: 0, restoredCount: 0, skippedFiles: [] };
    for (const [index, pickedFile] of pickedFiles.entries()) {
        if (signal.aborted) {
            break;
        }
        onFileStart(index);
        try {
            const { photo, outcome } = await library.importFile(pickedFile);
            summary.photoIds.push(photo.id);
            if (outcome === 'duplicate') {
                summary.skippedFiles.push({ name: pickedFile.name, reason: DUPLICATE_REASON });
            } else if (outcome === 'restored') {
                summary.restoredCount += 1;
            } else {
                summary.importedCount += 1;
            }
        } catch (error) {
            summary.skippedFiles.push({ name: pickedFile.name, reason: getUserMessage(error, UNKNOWN_REASON) });
        }
    }
    // The picker's copies are in the cache directory, where the system removes any that stay.
    await Promise.allSettled(pickedFiles.map(({ uri }) => externalFiles.release(uri)));
    return summary;
}
