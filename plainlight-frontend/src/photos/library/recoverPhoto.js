import { getUserMessage } from '../../utilities/UserError';
import { inspectPhoto } from '../metadata/inspectPhoto';
import { listRevisionPaths, readEditStack, summarizeEditStack } from '../storage/editStackFiles';
import { getCroppedOriginalPath, getInitialRecordPath, getPhotoDirectory, listPhotoFiles } from '../storage/photoFiles';
import { createPhotoRecord } from './createPhotoRecord';
import { readRecordFile, readStoredRecord } from './createPhotoRecords';

function inspectOriginal(bytes) {
    try {
        return { ...inspectPhoto(bytes), state: 'importing' };
    } catch (error) {
        return { state: 'quarantined', quarantineReason: getUserMessage(error) };
    }
}

/** Resolves to undefined if the photo has no original. */
async function rebuildRecord(files, photoId) {
    const originalPaths = await listPhotoFiles(files, photoId, 'original');
    if (originalPaths.length === 0) {
        return undefined;
    }
    const fileUri = originalPaths.find((path) => path === getCroppedOriginalPath(photoId)) ?? originalPaths[0];
    const { state, width, height, ...details } = inspectOriginal(await files.readBytes(fileUri));
    const initialRecord = await readRecordFile(files, getInitialRecordPath(photoId));
    const editPaths = await listRevisionPaths(files, photoId);
    const photo = createPhotoRecord({
        ...details,
        // Release 1.0 read less metadata, so a launch task must refresh its record.
        ...(initialRecord && { ...initialRecord, metadataVersion: undefined }),
        id: photoId,
        fileUri,
        state,
        width,
        height,
        editPaths,
    });
    return editPaths.length > 0 ? { ...photo, ...summarizeEditStack(photo, await readEditStack(files, photo)) } : photo;
}

/** Reindexes a directory that has no row in the database. One whose original was never completed is removed. */
export async function recoverPhoto({ files, records }, photoId) {
    const photo = (await readStoredRecord(files, photoId)) ?? (await rebuildRecord(files, photoId));
    await (photo ? records.insertPhoto(photo) : files.remove(getPhotoDirectory(photoId)));
}
