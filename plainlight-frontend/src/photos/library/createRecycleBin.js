import { getPhotoDirectory } from '../storage/photoFiles';

/** Trashing and restoring change only the record, so they cannot lose a file. */
export function createRecycleBin({ files, records }) {
    function trashPhotos(photoIds) {
        const trashedAt = new Date().toISOString();
        return records.updatePhotos(photoIds, () => ({ state: 'trashed', trashedAt }));
    }

    function restorePhotos(photoIds) {
        return records.updatePhotos(photoIds, () => ({ state: 'active', trashedAt: null }));
    }

    // The 'purging' state hides a half-removed photo and stops recovery from taking its original back in.
    async function purgePhotos(photoIds) {
        await records.updatePhotos(photoIds, () => ({ state: 'purging' }));
        for (const photoId of photoIds) {
            await files.remove(getPhotoDirectory(photoId));
        }
        await records.deletePhotos(photoIds);
    }

    return { trashPhotos, restorePhotos, purgePhotos };
}
