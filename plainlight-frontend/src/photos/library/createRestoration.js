import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import omitBy from 'lodash/omitBy';
import union from 'lodash/union';
import { getRevisionId, readNewestRevision, repairEditStack, writeEditStack } from '../storage/editStackFiles';
import { getOriginalPath, getPhotoDirectory } from '../storage/photoFiles';
import { createPhotoRecord } from './createPhotoRecord';
import { UNTRASHED_FIELDS } from './createRecycleBin';
import { recoverPhoto } from './recoverPhoto';

/** A merge is a union: the photo is a favorite, in an album or active if either record says so. */
function getUserFieldChanges(photo, record) {
    const mergedFields = {
        favorite: photo.favorite || record.favorite,
        albumIds: union(photo.albumIds, record.albumIds),
        ...(photo.state === 'trashed' && record.state === 'active' && UNTRASHED_FIELDS),
    };
    return omitBy(mergedFields, (value, key) => isEqual(value, photo[key]));
}

/** Takes photos from a backup into the library. Each is `{record, edit, draft}`, and an edit is `{revision, stack}`. */
export function createRestoration({ editStorage, files, ingestion, jobQueue, records, recycleBin }) {
    /** The edit keeps its revision id, so that it still compares with the copies in backups. */
    function writeEdit(photo, { revision, stack }) {
        return writeEditStack(files, photo, { ...stack, photoId: photo.id }, revision);
    }

    async function getEditChanges(photo, edit) {
        if (edit.revision <= (await readNewestRevision(files, photo)).revision) {
            return {};
        }
        const readablePhoto = { ...photo, ...(await repairEditStack(files, photo)).repairs };
        return { ...(await writeEdit(readablePhoto, edit)), isEditDamaged: edit.revision < getRevisionId(photo) };
    }

    /** The Editor reopens on a draft, so one that rests on an older edit would hide the newer. Tells whether it wrote. */
    async function restoreDraft(photo, { edit, draft }) {
        const isUsable = Boolean(draft) && getRevisionId(photo) === (edit?.revision ?? '');
        if (!isUsable || (await editStorage.loadDraft(photo.id))) {
            return false;
        }
        await editStorage.saveDraft({ ...draft, photoId: photo.id });
        return true;
    }

    /** A draft stays even if every change in it was undone, and would then needlessly hide a newer edit. */
    async function discardUnchangedDraft(photo) {
        if (!(await editStorage.hasUnsavedChanges(photo))) {
            await editStorage.discardDraft(photo.id);
        }
    }

    /** Resolves to the library's copy of a photo, by its id or else its content. Without one, the id is free to use. */
    async function findRestoredPhoto(photoId, contentHash) {
        if (!(await records.getPhoto(photoId)) && (await files.exists(getPhotoDirectory(photoId)))) {
            await recoverPhoto({ files, records }, photoId);
        }
        const photo = await records.getPhoto(photoId);
        if (photo?.state === 'purging') {
            await recycleBin.purgePhotos([photoId]);
        }
        const candidates = [photo, ...(await records.findPhotosByHash(contentHash))];
        return candidates.find((candidate) => candidate && candidate.state !== 'purging');
    }

    /** A trashed photo's days start again, or the next launch could purge it. `original` is `{uri, byteCount}`. */
    async function addRestoredPhoto({ record, edit, draft }, original) {
        const newPhoto = createPhotoRecord({
            ...record,
            ...(record.state === 'trashed' && (await recycleBin.readTrashTimes())),
            fileUri: getOriginalPath(record.id, record.format),
        });
        const photo = await ingestion.insertWithFiles(newPhoto, original, () => edit && writeEdit(newPhoto, edit));
        await restoreDraft(photo, { edit, draft });
    }

    /** Keeps the newer edit, and tells whether the photo changed. */
    async function mergeRestoredPhoto(localPhoto, { record, edit, draft }) {
        if (edit && edit.revision > getRevisionId(localPhoto)) {
            await discardUnchangedDraft(localPhoto);
        }
        let changes;
        const [photo] = await records.updatePhotos([localPhoto.id], async (current) => {
            changes = { ...getUserFieldChanges(current, record), ...(edit && (await getEditChanges(current, edit))) };
            return changes;
        });
        if (photo.isThumbnailStale) {
            jobQueue.schedulePhotos([photo.id]);
        }
        return (await restoreDraft(photo, { edit, draft })) || !isEmpty(changes);
    }

    return { addRestoredPhoto, findRestoredPhoto, mergeRestoredPhoto };
}
