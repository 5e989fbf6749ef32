import keyBy from 'lodash/keyBy';
import PQueue from 'p-queue';
import { deleteDraftRecord, listDraftRecords, writeDraftRecord } from '../../database/draftRecords';
import { parseEditStack } from '../../edits/parseEditStack';
import { readEditStack, writeEditStack } from '../storage/editStackFiles';
import { needsRatioCrop } from './aspectRatio';

/** Saved edit stacks, and drafts: the Editor's unsaved work, kept in case the app closes. */
export function createEditStorage({ database, files, records, jobQueue }) {
    // Loads wait for a batch edit. Otherwise an export would miss it, and the Editor's next save would revert it.
    const stackQueue = new PQueue({ concurrency: 1 });

    // The record is read again because the caller's copy may name a revision that was since replaced.
    async function loadEditStack(photo) {
        return readEditStack(files, (await records.getPhoto(photo.id)) ?? photo);
    }

    async function loadDraft(photoId) {
        const [record] = await listDraftRecords(database, [photoId]);
        return (record && parseEditStack(record.text)) ?? null;
    }

    // The Editor reopens on a draft, so a draft without the change would revert it at the next save.
    async function updateDrafts(photos, transformStack) {
        const photosById = keyBy(photos, 'id');
        for (const { photoId, text } of await listDraftRecords(database, Object.keys(photosById))) {
            const draft = parseEditStack(text);
            if (draft) {
                await writeDraftRecord(database, transformStack(draft, photosById[photoId]));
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
        // A pasted crop depends on the photo's size, which its ratio crop changes.
        const uncroppedPhotos = (await records.getPhotos(photoIds)).filter(needsRatioCrop);
        await Promise.all(uncroppedPhotos.map((photo) => jobQueue.waitUntilReady(photo.id)));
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
        saveDraft: (stack) => writeDraftRecord(database, stack),
        discardDraft: (photoId) => deleteDraftRecord(database, photoId),
    };
}
