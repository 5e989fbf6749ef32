import { createIdAfter } from '../../utilities/createId';
import { PHOTO_FORMATS } from '../../utilities/photoFormats';
import { UserError } from '../../utilities/UserError';

export const PHOTOS_DIRECTORY = 'photos';
export const INGESTION_DIRECTORY = 'incoming';

// The files of which the record names the current one. Any other file stays, because an edit may refer to it.
const REPLACEABLE_FILE_PATTERN = /\/(original|edit-|working-|thumbnail-|partial\.tmp)[^/]*$/;

export const getPhotoDirectory = (photoId) => `${PHOTOS_DIRECTORY}/${photoId}`;
export const getOriginalPath = (photoId, format) =>
    `${getPhotoDirectory(photoId)}/original.${PHOTO_FORMATS[format].extension}`;
export const getCroppedOriginalPath = (photoId) => `${getPhotoDirectory(photoId)}/original-cut.jpg`;
export const getRecordPath = (photoId) => `${getPhotoDirectory(photoId)}/record.json`;
export const getDraftPath = (photoId) => `${getPhotoDirectory(photoId)}/draft.json`;
export const getDraftJournalPath = (photoId) => `${getPhotoDirectory(photoId)}/draft-journal.jsonl`;

/** An empty file that exists until a new photo is in the database, so that a launch need not list every directory. */
export const getIngestionMarkerPath = (photoId) => `${INGESTION_DIRECTORY}/${photoId}`;

/** Release 1.0 kept only a photo's first record as a file. */
export const getInitialRecordPath = (photoId) => `${getPhotoDirectory(photoId)}/initial-record.json`;

/**
 * Returns an unused path. No file is overwritten, because a write is not atomic. Paths of one `kind` sort by age, and
 * after `previousPath` even if the clock was set back.
 */
export function createRevisionPath(photoId, kind, extension, previousPath) {
    const prefix = `${getPhotoDirectory(photoId)}/${kind}-`;
    const previousId = previousPath?.startsWith(prefix) ? previousPath.slice(prefix.length) : undefined;
    return `${prefix}${createIdAfter(previousId)}.${extension}`;
}

/** Lets `writeFile(temporaryPath)` produce the file and then renames it, so a file at `path` is always complete. */
export async function writeAtomically(files, path, writeFile) {
    const temporaryPath = path.replace(/[^/]+$/, 'partial.tmp');
    await writeFile(temporaryPath);
    await files.move(temporaryPath, path);
}

/** Returns the sorted paths of a photo's files whose names start with `prefix`. */
export async function listPhotoFiles(files, photoId, prefix = '') {
    const directory = getPhotoDirectory(photoId);
    const names = await files.list(directory);
    return names
        .filter((name) => name.startsWith(prefix))
        .map((name) => `${directory}/${name}`)
        .sort();
}

/** Removes superseded revisions and the leftovers of interrupted writes. `photo` must be the committed record. */
export async function removeUnreferencedFiles(files, photo) {
    const referencedPaths = [
        photo.fileUri,
        photo.workingCopyPath,
        photo.systemCopy?.path,
        photo.thumbnailPath,
        ...photo.editPaths,
    ];
    const paths = await listPhotoFiles(files, photo.id);
    // A record that names a missing original is outdated or damaged, and would have the real one removed.
    if (!paths.includes(photo.fileUri)) {
        return;
    }
    for (const path of paths) {
        if (REPLACEABLE_FILE_PATTERN.test(path) && !referencedPaths.includes(path)) {
            await files.remove(path);
        }
    }
}

export async function assertFreeSpace(files, byteCount) {
    if ((await files.getFreeByteCount()) < byteCount) {
        throw new UserError('Not enough space; photo not saved', { code: 'storage-full' });
    }
}
