import union from 'lodash/union';
import without from 'lodash/without';
import PQueue from 'p-queue';
import { createPhotoQueries } from '../../database/photoQueries';
import { PHOTOS_DIRECTORY } from '../storage/photoFiles';
import { createEditStorage } from './createEditStorage';
import { createIngestion } from './createIngestion';
import { createPhotoJobQueue } from './createPhotoJobQueue';
import { createPhotoRecords } from './createPhotoRecords';
import { createRecycleBin } from './createRecycleBin';
import { createRestoration } from './createRestoration';
import { refreshMetadata } from './refreshMetadata';
import { runLaunchTasks } from './runLaunchTasks';

/** The photos on this device. docs/storage.md describes the files, the records and the order of writes. */
export function createLibrary(services) {
    const { database, files } = services;
    const records = createPhotoRecords(services);
    const recycleBin = createRecycleBin({ ...services, records });
    const jobQueue = createPhotoJobQueue({ ...services, records });
    const ingestion = createIngestion({ ...services, jobQueue, records, recycleBin });
    const editStorage = createEditStorage({ files, jobQueue, records });
    const launchQueue = new PQueue({ concurrency: 1 });
    let getSettings = null;
    let rebuildListener = null;

    function scheduleLaunchTasks() {
        launchQueue.add(() => runLaunchTasks({ ...services, ingestion, jobQueue, records, recycleBin }, getSettings()));
    }

    database.setIndexBuilder(async (connection) => {
        await records.indexRecordFiles(connection, (progress) => rebuildListener?.(progress));
        // The launch tasks recover the photos that had no usable record file.
        if (getSettings) {
            scheduleLaunchTasks();
        }
    });

    function changeAlbumIds(photoIds, transformIds) {
        return records.updatePhotos(photoIds, ({ albumIds }) => ({ albumIds: transformIds(albumIds) }));
    }

    return {
        ...createPhotoQueries(database),
        ...createRestoration({ editStorage, files, ingestion, jobQueue, records, recycleBin }),
        ...editStorage,
        ...recycleBin,
        storeCapture: ingestion.storeCapture,
        commitCapture: ingestion.commitCapture,
        assertSpaceForPhoto: ingestion.assertSpaceForPhoto,
        importFile: ingestion.importFile,
        repairOriginal: ingestion.repairOriginal,
        getPhoto: records.getPhoto,
        subscribe: records.subscribe,
        refreshMetadata: (photo) => refreshMetadata({ files, records }, photo),
        remakeThumbnail: jobQueue.remakeThumbnail,
        retryPhoto: jobQueue.retryPhoto,
        waitForFinalRecord: jobQueue.waitForFinalRecord,
        waitForOriginal: jobQueue.waitForOriginal,
        waitUntilReady: jobQueue.waitUntilReady,
        addToAlbum: (photoIds, albumId) => changeAlbumIds(photoIds, (albumIds) => union(albumIds, [albumId])),
        removeFromAlbum: (photoIds, albumId) => changeAlbumIds(photoIds, (albumIds) => without(albumIds, albumId)),
        setFavorite: (photoIds, favorite) => records.updatePhotos(photoIds, () => ({ favorite })),
        clearPendingSystemSave: (photoId) => records.updatePhotos([photoId], () => ({ isSystemSavePending: false })),
        getUsedByteCount: () => files.getSize(PHOTOS_DIRECTORY),
        /** `listener` receives the progress of a rebuild of the database, 0..1. */
        setRebuildListener(listener) {
            rebuildListener = listener;
        },
        /** The tasks run again after a rebuild, so they take a function that returns the current settings. */
        runLaunchTasks(getCurrentSettings) {
            getSettings = getCurrentSettings;
            scheduleLaunchTasks();
        },
        async waitUntilIdle() {
            await launchQueue.onIdle();
            await jobQueue.waitUntilIdle();
            await records.waitForRecordFiles();
        },
    };
}
