import PQueue from 'p-queue';
import { parseEditStack, readEditStack, writeEditStack } from '../storage/editStackFiles';
import { needsRatioCut } from './aspectRatio';

/** Saved edit stacks, and drafts: the Editor's unsaved work, kept in case the app closes. */
export function createEditStorage({ database, files, records, jobQueue }) {
    // Loads wait for a batch edit. Otherwise an export would miss it, and the Editor's next save would revert it.
    const stackQueue = new PQueue({ concurrency: 1 });

    // The record is read again because the caller's copy may name a revision that was since replaced.
    async function loadEditStack(photo) {
        return readEditStack(files, (await records.getPhoto(photo.id)) ?? photo);
    }

    async function loadDraft(photoId) {
        const row = await database.getFirstAsync('SELECT stack FROM drafts WHERE photo_id = ?', [photoId]);
        return (row && parseEditStack(row.stack)) ?? null;
    }

    function saveDraft(stack) {
        const parameters = [stack.photoId, JSON.stringify(stack)];
        return database.runAsync('REPLACE INTO drafts (photo_id, stack) VALUES (?, ?)', parameters);
    }

    // The Editor reopens on a draft, so a draft without the change would revert it at the next save.
    async function updateDrafts(photos, transformStack) {
        for (const row of await database.getAllAsync('SELECT photo_id, stack FROM drafts')) {
            const photo = photos.find(({ id }) => id === row.photo_id);
            const draft = photo && parseEditStack(row.stack);
            if (draft) {
                await saveDraft(transformStack(draft, photo));
            }
        }
    }

    async function commitChanges(photoIds, getChanges) {
        const photos = await records.updatePhotos(photoIds, getChanges);
        jobQueue.schedulePhotos(photoIds, { isUrgent: photoIds.length === 1 });
        return photos;
    }

    /** Saves `transformStack(stack, photo)` for every photo or for none. An unchanged stack is not written. */
    async function updateEditStacks(photoIds, transformStack) {
        // A pasted crop depends on the photo's size, which its ratio cut changes.
        const uncutPhotos = (await records.getPhotos(photoIds)).filter(needsRatioCut);
        await Promise.all(uncutPhotos.map((photo) => jobQueue.waitUntilReady(photo.id)));
        const photos = await commitChanges(photoIds, async (photo) => {
            const stack = await readEditStack(files, photo);
            const nextStack = transformStack(stack, photo);
            return nextStack === stack ? {} : writeEditStack(files, photo, nextStack);
        });
        await updateDrafts(photos, transformStack);
    }

    return {
        loadEditStack: (photo) => stackQueue.add(() => loadEditStack(photo)),
        saveEditStack: (stack) => commitChanges([stack.photoId], (photo) => writeEditStack(files, photo, stack)),
        updateEditStacks: (photoIds, transformStack) =>
            stackQueue.add(() => updateEditStacks(photoIds, transformStack)),
        loadDraft: (photoId) => stackQueue.add(() => loadDraft(photoId)),
        saveDraft,
        discardDraft: (photoId) => database.runAsync('DELETE FROM drafts WHERE photo_id = ?', [photoId]),
    };
}
