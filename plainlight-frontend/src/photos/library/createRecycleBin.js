import difference from 'lodash/difference';
import { removePhotoExports } from '../export/temporaryDirectories';
import { getPhotoDirectory } from '../storage/photoFiles';

/** Trashing and restoring change only the record, so they cannot lose a file. */
export function createRecycleBin({ cacheFiles, files, records }) {
    function trashPhotos(photoIds) {
        const trashedAt = new Date().toISOString();
        return records.updatePhotos(photoIds, () => ({ state: 'trashed', trashedAt }));
    }

    function restorePhotos(photoIds) {
        return records.updatePhotos(photoIds, () => ({ state: 'active', trashedAt: null }));
    }

    /** Skips active photos, so that one restored after `photoIds` was collected survives. */
    async function purgePhotos(photoIds) {
        // The 'purging' state hides a half-removed photo and stops recovery from taking its original back in.
        const photos = await records.updatePhotos(photoIds, ({ state }) =>
            state === 'active' ? {} : { state: 'purging' },
        );
        const activeIds = photos.filter((photo) => photo.state === 'active').map((photo) => photo.id);
        const purgedIds = difference(photoIds, activeIds);
        for (const photoId of purgedIds) {
            await files.remove(getPhotoDirectory(photoId));
        }
        await removePhotoExports(cacheFiles, purgedIds);
        await records.deletePhotos(purgedIds);
    }

    return { trashPhotos, restorePhotos, purgePhotos };
}
