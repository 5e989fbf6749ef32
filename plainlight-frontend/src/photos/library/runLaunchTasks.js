import { millisecondsInWeek } from 'date-fns/constants';
import chunk from 'lodash/chunk';
import {
    filterUnindexedIds,
    listIdsBelowMetadataVersion,
    listIdsWithStaleFiles,
    listIdsWithStaleThumbnails,
    listPurgingIds,
    readIndexState,
    recordCheckTime,
    recordLaunchTime,
} from '../../database/launchQueries';
import { METADATA_VERSION } from '../metadata/inspectPhoto';
import { getIngestionMarkerPath, INGESTION_DIRECTORY, PHOTOS_DIRECTORY } from '../storage/photoFiles';
import { recoverPhoto, resumeShotCopy } from './recoverPhoto';
import { refreshMetadata } from './refreshMetadata';

// The full check takes time in proportion to the library, so from this size on it runs only weekly.
const LARGE_LIBRARY_PHOTO_COUNT = 1000;
// A shot or a save waits for one batch at most.
const WRITE_BATCH_SIZE = 50;
const LOOKUP_BATCH_SIZE = 2000;

// A failed task leaves its work on disk for the next launch, and must not stop the other tasks.
function reportFailure(error) {
    console.warn('A launch task of the library failed', error);
}

/** Lists the ids that name the entries of `directory`, except those that this process is still storing. */
async function listEarlierIds({ files, ingestion }, directory) {
    return (await files.list(directory)).filter((photoId) => !ingestion.wasIngestedSinceLaunch(photoId));
}

async function recoverInterruptedIngestions(context) {
    for (const photoId of await listEarlierIds(context, INGESTION_DIRECTORY)) {
        try {
            if (!(await context.records.getPhoto(photoId))) {
                await resumeShotCopy(context, photoId);
                await recoverPhoto(context, photoId);
            }
            await context.files.remove(getIngestionMarkerPath(photoId));
        } catch (error) {
            reportFailure(error);
        }
    }
}

/** Checks the database's pages, and reindexes every directory that has no row. */
async function checkIndexIfDue(context) {
    const { database } = context;
    const { checkedAt, estimatedPhotoCount } = await readIndexState(database);
    const wasCheckedThisWeek = Math.abs(Date.now() - Date.parse(checkedAt)) < millisecondsInWeek;
    if (wasCheckedThisWeek && estimatedPhotoCount >= LARGE_LIBRARY_PHOTO_COUNT) {
        return;
    }
    await database.checkIntegrity();
    for (const photoIds of chunk(await listEarlierIds(context, PHOTOS_DIRECTORY), LOOKUP_BATCH_SIZE)) {
        for (const photoId of await filterUnindexedIds(database, photoIds)) {
            // A marker that is left belongs to a failed recovery, which the next launch repeats.
            if (!(await context.files.exists(getIngestionMarkerPath(photoId)))) {
                await recoverPhoto(context, photoId).catch(reportFailure);
            }
        }
    }
    await recordCheckTime(database, new Date(Date.now()).toISOString());
}

async function purgeExpiredPhotos({ database, recycleBin }, { binDays }) {
    await recordLaunchTime(database, new Date(Date.now()).toISOString());
    const photoIds = [...(await listPurgingIds(database)), ...(await recycleBin.listExpiredIds(binDays))];
    if (photoIds.length > 0) {
        await recycleBin.purgePhotos(photoIds);
    }
}

async function resumePhotoJobs({ database, jobQueue }) {
    jobQueue.schedulePhotos(await listIdsWithStaleThumbnails(database));
}

/** Saving a record again writes its file, and its search text after an upgrade. */
async function writeStaleRecordFiles({ database, records }) {
    await records.waitForRecordFiles();
    for (const photoIds of chunk(await listIdsWithStaleFiles(database), WRITE_BATCH_SIZE)) {
        await records.updatePhotos(photoIds, () => ({}));
    }
}

async function refreshOlderMetadata(context) {
    for (const photoId of await listIdsBelowMetadataVersion(context.database, METADATA_VERSION)) {
        const photo = await context.records.getPhoto(photoId);
        if (['active', 'trashed'].includes(photo?.state)) {
            await refreshMetadata(context, photo).catch(reportFailure);
        }
    }
}

const LAUNCH_TASKS = [
    recoverInterruptedIngestions,
    checkIndexIfDue,
    purgeExpiredPhotos,
    resumePhotoJobs,
    writeStaleRecordFiles,
    refreshOlderMetadata,
];

/** Finishes what the last run left undone, and purges expired photos. It never rejects. */
export async function runLaunchTasks(context, settings) {
    for (const runTask of LAUNCH_TASKS) {
        await runTask(context, settings).catch(reportFailure);
    }
}
