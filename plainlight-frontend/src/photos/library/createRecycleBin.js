import difference from 'lodash/difference';
import { listIdsTrashedBy, listIdsTrashedUnderSlowClock, readIndexState } from '../../database/launchQueries';
import { removePhotoExports } from '../export/temporaryDirectories';
import { getDraftMarkerPath, getPhotoDirectory } from '../storage/photoFiles';
import { getExpiryCutoff, getTrashTimes } from './binRetention';

export const UNTRASHED_FIELDS = { state: 'active', trashedAt: null, clockSlowUntil: undefined };

/** Trashing and restoring change only the record, so they cannot lose a file. */
export function createRecycleBin({ cacheFiles, database, files, records }) {
    async function readTrashTimes() {
        return getTrashTimes((await readIndexState(database)).latestLaunchAt);
    }

    async function trashPhotos(photoIds) {
        const trashTimes = await readTrashTimes();
        return records.updatePhotos(photoIds, () => ({ state: 'trashed', ...trashTimes }));
    }

    function restorePhotos(photoIds) {
        return records.updatePhotos(photoIds, () => UNTRASHED_FIELDS);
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
            await files.remove(getDraftMarkerPath(photoId));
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

    return { trashPhotos, restorePhotos, purgePhotos, listExpiredIds, readTrashTimes };
}
