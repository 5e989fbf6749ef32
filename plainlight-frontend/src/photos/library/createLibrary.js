import { createPhotoRecords } from '../../database/photoRecords';
import { PHOTOS_DIRECTORY } from '../storage/photoFiles';
import { createEditStorage } from './createEditStorage';
import { createIngestion } from './createIngestion';
import { createPhotoJobQueue } from './createPhotoJobQueue';
import { createRecycleBin } from './createRecycleBin';
import { runLaunchTasks } from './runLaunchTasks';

/** The photos on this device. docs/storage.md describes the files, the records and the order of writes. */
export function createLibrary({ appLifecycle, cacheFiles, database, decoder, engine, externalFiles, files }) {
    const records = createPhotoRecords(database);
    const recycleBin = createRecycleBin({ cacheFiles, files, records });
    const jobQueue = createPhotoJobQueue({ appLifecycle, decoder, engine, files, records });
    const ingestion = createIngestion({ decoder, externalFiles, files, jobQueue, records, recycleBin });
    let launchTasks = null;

    return {
        ...recycleBin,
        ...createEditStorage({ database, files, jobQueue, records }),
        storeCapture: ingestion.storeCapture,
        commitCapture: ingestion.commitCapture,
        assertSpaceForPhoto: ingestion.assertSpaceForPhoto,
        importFile: ingestion.importFile,
        getPhoto: records.getPhoto,
        listPhotos: records.listPhotos,
        setChangeListener: records.setChangeListener,
        retryPhoto: jobQueue.retryPhoto,
        waitForOriginal: jobQueue.waitForOriginal,
        waitUntilReady: jobQueue.waitUntilReady,
        setFavorite: (photoIds, favorite) => records.updatePhotos(photoIds, () => ({ favorite })),
        clearPendingSystemSave: (photoId) => records.updatePhotos([photoId], () => ({ isSystemSavePending: false })),
        getUsedByteCount: () => files.getSize(PHOTOS_DIRECTORY),
        runLaunchTasks(photos, settings) {
            launchTasks ??= runLaunchTasks({ files, ingestion, jobQueue, records, recycleBin }, photos, settings);
        },
        async waitUntilIdle() {
            await launchTasks;
            await jobQueue.waitUntilIdle();
        },
    };
}
