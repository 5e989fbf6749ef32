import noop from 'lodash/noop';
import { getUserMessage } from '../../utilities/UserError';
import { inspectPhoto } from '../metadata/inspectPhoto';
import { listRevisionPaths, readEditStack, summarizeEditStack } from '../storage/editStackFiles';
import {
    getCroppedOriginalPath,
    getIngestionMarkerPath,
    getInitialRecordPath,
    getPhotoDirectory,
    getRecordPath,
    listPhotoFiles,
    writeAtomically,
} from '../storage/photoFiles';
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

/** Stores a shot whose copy was interrupted, if the system has not yet removed the camera's temporary file. */
export async function resumeShotCopy({ externalFiles, files }, photoId) {
    const uri = await files.readText(getIngestionMarkerPath(photoId));
    const photo = uri && (await readRecordFile(files, getRecordPath(photoId)));
    if (!photo || (await listPhotoFiles(files, photoId, 'original')).length > 0) {
        return;
    }
    if ((await externalFiles.getSize(uri).catch(noop)) > 0) {
        await writeAtomically(files, photo.fileUri, (path) => files.copyFrom(uri, path));
        await externalFiles.release(uri).catch(noop);
    }
}

/** Reindexes a directory that has no row in the database. One whose original was never completed is removed. */
export async function recoverPhoto({ files, records }, photoId) {
    const photo = (await readStoredRecord(files, photoId)) ?? (await rebuildRecord(files, photoId));
    await (photo ? records.insertPhoto(photo) : files.remove(getPhotoDirectory(photoId)));
}
