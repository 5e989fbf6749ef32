import difference from 'lodash/difference';
import { listIdsTrashedBy, listIdsTrashedUnderSlowClock, readIndexState } from '../../database/launchQueries';
import { removePhotoExports } from '../export/temporaryDirectories';
import { getPhotoDirectory } from '../storage/photoFiles';
import { getExpiryCutoff, getTrashTimes } from './binRetention';

/** Trashing and restoring change only the record, so they cannot lose a file. */
export function createRecycleBin({ cacheFiles, database, files, records }) {
    async function trashPhotos(photoIds) {
        const trashTimes = getTrashTimes((await readIndexState(database)).latestLaunchAt);
        return records.updatePhotos(photoIds, () => ({ state: 'trashed', ...trashTimes }));
    }

    function restorePhotos(photoIds) {
        return records.updatePhotos(photoIds, () => ({ state: 'active', trashedAt: null, clockSlowUntil: undefined }));
    }

    /** Skips active photos, so that one restored after `photoIds` was collected survives. */
    async function purgePhotos(photoIds) {
        // The 'purging' state hides a half-removed photo and stops recovery from taking its original back in.
        const photos = await records.updatePhotos(photoIds, ({ state }) =>
            state === 'active' ? {} : { state: 'purging' },
        );
        await records.waitForRecordFiles();
        const activeIds = photos.filter((photo) => photo.state === 'active').map((photo) => photo.id);
        const purgedIds = difference(photoIds, activeIds);
        for (const photoId of purgedIds) {
            await files.remove(getPhotoDirectory(photoId));
        }
        await removePhotoExports(cacheFiles, purgedIds);
        await records.deletePhotos(purgedIds);
    }

    /** First restarts the days of the photos that were trashed while the clock was slow, if it has been corrected. */
    async function listExpiredIds(binDays) {
        const trashedAt = new Date(Date.now()).toISOString();
        await records.updatePhotos(await listIdsTrashedUnderSlowClock(database, trashedAt), ({ state }) =>
            state === 'trashed' ? { trashedAt, clockSlowUntil: undefined } : {},
        );
        return listIdsTrashedBy(database, getExpiryCutoff(binDays));
    }

    return { trashPhotos, restorePhotos, purgePhotos, listExpiredIds };
}
