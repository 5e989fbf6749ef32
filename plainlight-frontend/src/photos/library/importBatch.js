import { getUserMessage } from '../../utilities/UserError';

const DUPLICATE_REASON = 'Already in your library.';
const CANCELED_REASON = 'Not imported, because you canceled.';
const UNKNOWN_REASON = "This file couldn't be read.";

/**
 * Imports `pickedFiles` in turn; a refused file does not stop the rest, and `signal` stops before the next file.
 * Returns `{idsByOutcome, skippedFiles, wasCanceled}`. The outcomes are those of `library.importFile`, and a skipped
 * file is `{name, reason}`.
 */
export async function importBatch({ externalFiles, library }, pickedFiles, { signal, onFileStart }) {
    const idsByOutcome = { imported: [], restored: [], repaired: [], duplicate: [] };
    const skippedFiles = [];
    for (const [index, pickedFile] of pickedFiles.entries()) {
        const skipFile = (reason) => skippedFiles.push({ name: pickedFile.name, reason });
        if (signal.aborted) {
            skipFile(CANCELED_REASON);
            continue;
        }
        onFileStart(index);
        try {
            const { photo, outcome } = await library.importFile(pickedFile);
            idsByOutcome[outcome].push(photo.id);
            if (outcome === 'duplicate') {
                skipFile(DUPLICATE_REASON);
            }
        } catch (error) {
            skipFile(getUserMessage(error, UNKNOWN_REASON));
        }
    }
    // The picker's copies are in the cache directory, where the system removes any that stay.
    await Promise.allSettled(pickedFiles.map(({ uri }) => externalFiles.release(uri)));
    return { idsByOutcome, skippedFiles, wasCanceled: skippedFiles.at(-1)?.reason === CANCELED_REASON };
}
