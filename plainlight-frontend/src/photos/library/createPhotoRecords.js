import chunk from 'lodash/chunk';
import compact from 'lodash/compact';
import noop from 'lodash/noop';
import PQueue from 'p-queue';
import {
    deletePhotoRows,
    findPhotoRowsByHash,
    getPhotoRows,
    getUnfinishedJobCount,
    hasSameListingColumns,
    markFilesCurrent,
    parsePhotoRecord,
    setUnfinishedJobCount,
    writePhotoRows,
} from '../../database/photoRows';
import { waitForAll } from '../../utilities/abort';
import { getRecordPath, PHOTOS_DIRECTORY, writeAtomically } from '../storage/photoFiles';

const PARALLEL_FILE_COUNT = 20;
const REBUILD_BATCH_SIZE = 200;

const getId = (photo) => photo.id;

/** Resolves to undefined if the file is missing or damaged. */
export async function readRecordFile(files, path) {
    return (await files.exists(path)) ? parsePhotoRecord(await files.readText(path)) : undefined;
}

/** Resolves to a photo's record file, unless that precedes an original that was never completed. */
export async function readStoredRecord(files, photoId) {
    const photo = await readRecordFile(files, getRecordPath(photoId));
    return photo && (photo.workingCopyPath || (await files.exists(photo.fileUri))) ? photo : undefined;
}

async function writeRecordFiles(files, photos) {
    const writeRecordFile = (photo) =>
        writeAtomically(files, getRecordPath(photo.id), (path) => files.writeText(path, JSON.stringify(photo)));
    for (const batch of chunk(photos, PARALLEL_FILE_COUNT)) {
        // No write may outlive a failed one, because the next write to its directory uses the same temporary file.
        await waitForAll(batch.map(writeRecordFile));
    }
}

/**
 * The photos' records. A write commits to the database, for any number of photos at once, and each record file follows
 * before the next write starts. Subscribers receive `{savedPhotos, removedIds, changesLists}` after each commit.
 */
export function createPhotoRecords({ database, files }) {
    const writeQueue = new PQueue({ concurrency: 1 });
    const listeners = new Set();
    let pendingFileWrites = Promise.resolve();

    function reportChange(change) {
        listeners.forEach((listener) => listener({ savedPhotos: [], removedIds: [], ...change }));
    }

    function scheduleRecordFiles(photos) {
        const fileWrites = writeRecordFiles(files, photos);
        pendingFileWrites = fileWrites.catch(noop);
        writeQueue
            .add(() => fileWrites.then(() => markFilesCurrent(database, photos.map(getId))), { priority: 1 })
            .catch((error) => console.warn('Writing record files failed, so the next launch repeats it', error));
    }

    async function savePhotos(photos, changesLists) {
        await writePhotoRows(database, photos, { isFileCurrent: false });
        scheduleRecordFiles(photos);
        reportChange({ savedPhotos: photos, changesLists });
    }

    /**
     * Merges `await getChanges(photo)` into each record and returns the new records, or commits nothing if one
     * rejects. No other write runs meanwhile. It skips photos that are purged or being purged.
     */
    function updatePhotos(photoIds, getChanges) {
        return writeQueue.add(async () => {
            const photos = (await getPhotoRows(database, photoIds)).filter((photo) => photo.state !== 'purging');
            const updatedPhotos = await Promise.all(
                photos.map(async (photo) => ({ ...photo, ...(await getChanges(photo)) })),
            );
            if (photos.length > 0) {
                const changesLists = photos.some((photo, index) => !hasSameListingColumns(photo, updatedPhotos[index]));
                await savePhotos(updatedPhotos, changesLists);
            }
            return updatedPhotos;
        });
    }

    /** Adds a photo whose record file already holds `photo`. */
    function indexPhoto(photo) {
        return writeQueue.add(async () => {
            await writePhotoRows(database, [photo], { isFileCurrent: true });
            reportChange({ savedPhotos: [photo], changesLists: true });
        });
    }

    function deletePhotos(photoIds) {
        return writeQueue.add(async () => {
            await deletePhotoRows(database, photoIds);
            reportChange({ removedIds: photoIds, changesLists: true });
        });
    }

    /** Fills a new database from the record files. A photo whose file cannot be read is left to `recoverPhoto`. */
    async function indexRecordFiles(connection, onProgress) {
        await pendingFileWrites;
        const batches = chunk(await files.list(PHOTOS_DIRECTORY), REBUILD_BATCH_SIZE);
        for (const [index, photoIds] of batches.entries()) {
            onProgress(index / batches.length);
            const photos = await Promise.all(photoIds.map((photoId) => readStoredRecord(files, photoId).catch(noop)));
            await writePhotoRows(connection, compact(photos), { isFileCurrent: true });
            onProgress((index + 1) / batches.length);
        }
    }

    return {
        deletePhotos,
        indexPhoto,
        indexRecordFiles,
        updatePhotos,
        insertPhoto: (photo) => writeQueue.add(() => savePhotos([photo], true)),
        getPhoto: async (photoId) => (await getPhotoRows(database, [photoId]))[0],
        getPhotos: (photoIds) => getPhotoRows(database, photoIds),
        findPhotosByHash: (contentHash) => findPhotoRowsByHash(database, contentHash),
        getUnfinishedJobCount: (photoId) => getUnfinishedJobCount(database, photoId),
        setUnfinishedJobCount: (photoId, jobCount) => setUnfinishedJobCount(database, photoId, jobCount),
        /** Resolves once the record files hold every write that was requested before this call. */
        waitForRecordFiles: () => writeQueue.add(noop),
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
    };
}
