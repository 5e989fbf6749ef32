import { parseEditStack, readEditStack, writeEditStack } from '../storage/editStackFiles';

/** Saved edit stacks, and drafts: the Editor's unsaved work, kept in case the app closes. */
export function createEditStorage({ database, files, records, jobQueue }) {
    async function commitChanges(photoIds, getChanges) {
        const photos = await records.updatePhotos(photoIds, getChanges);
        jobQueue.schedulePhotos(photoIds, { isUrgent: photoIds.length === 1 });
        return photos;
    }

    /** Saves `transformStack(stack, photo)` for every photo or for none. An unchanged stack is not written. */
    function updateEditStacks(photoIds, transformStack) {
        return commitChanges(photoIds, async (photo) => {
            const stack = await readEditStack(files, photo);
            const nextStack = transformStack(stack, photo);
            return nextStack === stack ? {} : writeEditStack(files, photo, nextStack);
        });
    }

    async function loadDraft(photoId) {
        const row = await database.getFirstAsync('SELECT stack FROM drafts WHERE photo_id = ?', [photoId]);
        return (row && parseEditStack(row.stack)) ?? null;
    }

    return {
        updateEditStacks,
        loadDraft,
        // The record is read again because the caller's copy may name a revision that was since replaced.
        loadEditStack: async (photo) => readEditStack(files, (await records.getPhoto(photo.id)) ?? photo),
        saveEditStack: (stack) => commitChanges([stack.photoId], (photo) => writeEditStack(files, photo, stack)),
        saveDraft: (stack) =>
            database.runAsync('REPLACE INTO drafts (photo_id, stack) VALUES (?, ?)', [
                stack.photoId,
                JSON.stringify(stack),
            ]),
        discardDraft: (photoId) => database.runAsync('DELETE FROM drafts WHERE photo_id = ?', [photoId]),
    };
}
