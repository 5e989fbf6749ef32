import isEqual from 'lodash/isEqual';
import noop from 'lodash/noop';
import PQueue from 'p-queue';
import { getCurrentEdit } from '../../edits/editStack';
import { createDraftFiles } from '../storage/createDraftFiles';
import { readNewestRevision, repairEditStack, writeEditStack } from '../storage/editStackFiles';
import { needsRatioCrop } from './aspectRatio';
import { needsDevelopment } from './preparePhoto';

/** Saved edit stacks, and drafts: the Editor's unsaved work, kept in case the app closes. */
export function createEditStorage({ files, records, jobQueue }) {
    // Loads wait for a batch edit. Otherwise an export would miss it, and the Editor's next save would revert it.
    const stackQueue = new PQueue({ concurrency: 1 });
    const { readDraft, writeDraft, removeDraft, listDraftIds } = createDraftFiles(files, (photoId) =>
        records.updatePhotos([photoId], () => ({ isEditDamaged: true })),
    );

    async function commitChanges(photoIds, getChanges) {
        const photos = await records.updatePhotos(photoIds, getChanges);
        const staleIds = photos.filter((photo) => photo.isThumbnailStale).map((photo) => photo.id);
        jobQueue.schedulePhotos(staleIds, { isUrgent: photoIds.length === 1 });
        return photos;
    }

    async function loadEditStack(photo) {
        // The record is read again because the caller's copy may name a revision that was since replaced.
        const { stack, damagedPaths } = await readNewestRevision(files, (await records.getPhoto(photo.id)) ?? photo);
        if (damagedPaths.length > 0) {
            const getRepairs = async (current) => (await repairEditStack(files, current)).repairs;
            // On a full disk the stack still opens, and the next load repeats the repair.
            await commitChanges([photo.id], getRepairs).catch(noop);
        }
        return stack;
    }

    function saveEditStack(stack) {
        return commitChanges([stack.photoId], async (photo) => ({
            ...(await writeEditStack(files, photo, stack)),
            ...(photo.isEditDamaged && { isEditDamaged: false }),
        }));
    }

    async function hasUnsavedChanges(photo) {
        const draft = await readDraft(photo.id, photo);
        return draft !== null && !isEqual(getCurrentEdit(draft), getCurrentEdit(await loadEditStack(photo)));
    }

    // The Editor reopens on a draft, so a draft without the change would revert it at the next save.
    async function updateDraft(photo, transformStack) {
        const draft = await readDraft(photo.id, photo);
        if (draft) {
            await writeDraft(transformStack(draft, photo));
        }
    }

    /** Saves `transformStack(stack, photo)` for every photo or for none. An unchanged stack is not written. */
    async function updateEditStacks(photoIds, transformStack) {
        // A pasted crop depends on the size after the ratio crop, and a RAW photo's initial edit on its development.
        const unpreparedPhotos = (await records.getPhotos(photoIds)).filter(
            (photo) => needsRatioCrop(photo) || needsDevelopment(photo),
        );
        await Promise.all(unpreparedPhotos.map((photo) => jobQueue.waitUntilReady(photo.id)));
        const draftIds = new Set(await listDraftIds());
        const photos = await commitChanges(photoIds, async (photo) => {
            const { stack, repairs } = await repairEditStack(files, photo);
            const nextStack = transformStack(stack, photo);
            return nextStack === stack
                ? repairs
                : { ...repairs, ...(await writeEditStack(files, { ...photo, ...repairs }, nextStack)) };
        });
        const photosWithDrafts = photos.filter((photo) => draftIds.has(photo.id));
        await Promise.all(photosWithDrafts.map((photo) => updateDraft(photo, transformStack)));
    }

    return {
        listDraftIds,
        saveEditStack,
        loadEditStack: (photo) => stackQueue.add(() => loadEditStack(photo)),
        updateEditStacks: (photoIds, transformStack) =>
            stackQueue.add(() => updateEditStacks(photoIds, transformStack)),
        loadDraft: (photoId) => stackQueue.add(async () => readDraft(photoId, await records.getPhoto(photoId))),
        saveDraft: (stack) => stackQueue.add(() => writeDraft(stack)),
        discardDraft: (photoId) => stackQueue.add(() => removeDraft(photoId)),
        hasUnsavedChanges: (photo) => stackQueue.add(() => hasUnsavedChanges(photo)),
        acknowledgeDamagedEdits: (photoIds) => records.updatePhotos(photoIds, () => ({ isEditDamaged: false })),
    };
}
