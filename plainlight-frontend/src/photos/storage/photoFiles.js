import { createId } from '../../utilities/createId';
import { PHOTO_FORMATS } from '../../utilities/photoFormats';
import { UserError } from '../../utilities/UserError';

export const PHOTOS_DIRECTORY = 'photos';
export const INGESTION_DIRECTORY = 'incoming';
export const DRAFT_MARKERS_DIRECTORY = 'drafts';

// The files of which the record names the current one. Any other file stays, because an edit may refer to it.
const REPLACEABLE_FILE_PATTERN = /\/(original|edit-|working-|thumbnail-|partial\.tmp)[^/]*$/;

export const getPhotoDirectory = (photoId) => `${PHOTOS_DIRECTORY}/${photoId}`;
export const getOriginalPath = (photoId, format) =>
    `${getPhotoDirectory(photoId)}/original.${PHOTO_FORMATS[format].extension}`;
export const getCroppedOriginalPath = (photoId) => `${getPhotoDirectory(photoId)}/original-cut.jpg`;
export const getRecordPath = (photoId) => `${getPhotoDirectory(photoId)}/record.json`;
export const getEditPath = (photoId, revisionId) => `${getPhotoDirectory(photoId)}/edit-${revisionId}.json`;
export const getDraftPath = (photoId) => `${getPhotoDirectory(photoId)}/draft.json`;
export const getDraftJournalPath = (photoId) => `${getPhotoDirectory(photoId)}/draft-journal.jsonl`;

/** An empty file that exists until a new photo is in the database, so that a launch need not list every directory. */
export const getIngestionMarkerPath = (photoId) => `${INGESTION_DIRECTORY}/${photoId}`;

/** An empty file that exists while a photo may have a draft, so that a backup need not look in every directory. */
export const getDraftMarkerPath = (photoId) => `${DRAFT_MARKERS_DIRECTORY}/${photoId}`;

/** Release 1.0 kept only a photo's first record as a file. */
export const getInitialRecordPath = (photoId) => `${getPhotoDirectory(photoId)}/initial-record.json`;

/** Returns an unused path. No file is overwritten, because a write is not atomic. */
export function createRevisionPath(photoId, kind, extension) {
    return `${getPhotoDirectory(photoId)}/${kind}-${createId()}.${extension}`;
}

/** Stores the text of a damaged edit or draft under a name that stays until the photo is purged. */
export function keepDamagedText(files, photoId, text) {
    return files.writeText(createRevisionPath(photoId, 'damaged', 'json'), text);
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
