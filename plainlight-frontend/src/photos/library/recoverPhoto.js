import { parsePhotoRecord } from '../../database/photoRecords';
import { getUserMessage } from '../../utilities/UserError';
import { inspectPhoto } from '../metadata/inspectPhoto';
import { KEPT_REVISION_COUNT, readEditStack, summarizeEditStack } from '../storage/editStackFiles';
import { getCroppedOriginalPath, getInitialRecordPath, getPhotoDirectory, listPhotoFiles } from '../storage/photoFiles';
import { createPhotoRecord } from './createPhotoRecord';

async function readInitialRecord(files, photoId) {
    const path = getInitialRecordPath(photoId);
    return (await files.exists(path)) ? parsePhotoRecord(await files.readText(path)) : undefined;
}

function inspectOriginal(bytes) {
    try {
        return { ...inspectPhoto(bytes), state: 'importing' };
    } catch (error) {
        return { state: 'quarantined', quarantineReason: getUserMessage(error) };
    }
}

/** Rebuilds the record of a directory that has none. A directory whose original was never completed is removed. */
export async function recoverPhoto({ files, records, jobQueue }, photoId) {
    const originalPaths = await listPhotoFiles(files, photoId, 'original');
    if (originalPaths.length === 0) {
        await files.remove(getPhotoDirectory(photoId));
        return;
    }
    const fileUri = originalPaths.find((path) => path === getCroppedOriginalPath(photoId)) ?? originalPaths[0];
    const { state, width, height, ...details } = inspectOriginal(await files.readBytes(fileUri));
    const initialRecord = await readInitialRecord(files, photoId);
    const editPaths = (await listPhotoFiles(files, photoId, 'edit')).reverse().slice(0, KEPT_REVISION_COUNT);
    const photo = createPhotoRecord({
        ...details,
        ...initialRecord,
        id: photoId,
        fileUri,
        state,
        width,
        height,
        editPaths,
    });
    const editSummary = editPaths.length > 0 ? summarizeEditStack(photo, await readEditStack(files, photo)) : {};
    await records.insertPhoto({ ...photo, ...editSummary });
    if (state === 'importing') {
        jobQueue.schedulePhotos([photoId]);
    }
}
