import { getUserMessage } from '../../utilities/UserError';
import { inspectPhoto } from '../metadata/inspectPhoto';
import { listRevisionPaths, readEditStack, summarizeEditStack } from '../storage/editStackFiles';
import {
    getCroppedOriginalPath,
    getInitialRecordPath,
    getPhotoDirectory,
    getRecordPath,
    listPhotoFiles,
} from '../storage/photoFiles';
import { createPhotoRecord } from './createPhotoRecord';
import { readRecordFile } from './createPhotoRecords';

function inspectOriginal(bytes) {
    try {
        return { ...inspectPhoto(bytes), state: 'importing' };
    } catch (error) {
        return { state: 'quarantined', quarantineReason: getUserMessage(error) };
    }
}

/** Takes back a directory that has no row in the database. One whose original was never completed is removed. */
export async function recoverPhoto({ files, records, jobQueue }, photoId) {
    const originalPaths = await listPhotoFiles(files, photoId, 'original');
    if (originalPaths.length === 0) {
        await files.remove(getPhotoDirectory(photoId));
        return;
    }
    const fileUri = originalPaths.find((path) => path === getCroppedOriginalPath(photoId)) ?? originalPaths[0];
    const { state, width, height, ...details } = inspectOriginal(await files.readBytes(fileUri));
    const storedRecord = await readRecordFile(files, getRecordPath(photoId));
    const knownRecord = storedRecord ?? (await readRecordFile(files, getInitialRecordPath(photoId)));
    const editPaths = storedRecord?.editPaths ?? (await listRevisionPaths(files, photoId));
    const photo = createPhotoRecord({
        ...details,
        ...(knownRecord && { metadataVersion: undefined, ...knownRecord }),
        id: photoId,
        fileUri,
        state: ['trashed', 'purging'].includes(storedRecord?.state) ? storedRecord.state : state,
        width,
        height,
        editPaths,
        workingCopyPath: null,
        isThumbnailStale: true,
    });
    const editSummary = editPaths.length > 0 ? summarizeEditStack(photo, await readEditStack(files, photo)) : {};
    await records.insertPhoto({ ...photo, ...editSummary });
    if (photo.state === 'importing') {
        jobQueue.schedulePhotos([photoId]);
    }
}
