import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import noop from 'lodash/noop';
import without from 'lodash/without';
import { getBackupRow, listBackupRows, markBackedUp } from '../../database/backupQueries';
import { throwIfAborted } from '../../utilities/abort';
import { getUserMessage } from '../../utilities/UserError';
import { formatCaptureTime } from '../metadata/formatExif';
import { getLutPath, LUTS_DIRECTORY } from '../storage/lutFiles';
import { encodeManifest, parseManifest } from './backupDocuments';
import { getHashPrefix, getLutBackupPath, getManifestPath, getNextSequence } from './backupPaths';
import { createPhotoWriter } from './createPhotoWriter';
import { collectUserFiles } from './mergeUserFiles';
import { openBackupDirectory } from './openBackupDirectory';
import { ensureVerifiedCopy } from './verifiedCopies';

const PAGE_SIZE = 500;

/** Resolves to `{lutCount, problems}`. */
async function writeLuts(context, directory, signal) {
    const lutIds = new Set(directory.luts.map((file) => file.lutId));
    const problems = [];
    for (const name of await context.files.list(LUTS_DIRECTORY)) {
        throwIfAborted(signal);
        const [lutId] = name.split('.');
        const source = { localPath: getLutPath(lutId), contentHash: lutId };
        const existingCopies = directory.luts.filter((file) => file.lutId === lutId);
        if (await ensureVerifiedCopy(context, directory, source, { path: getLutBackupPath(lutId), existingCopies })) {
            lutIds.add(lutId);
        } else {
            problems.push({ name: 'A LUT', reason: 'It is damaged on this phone. Import it again.' });
        }
    }
    return { lutCount: lutIds.size, problems };
}

/** Compares every record with the backup's listing. It reads no photo's files but those of drafts. */
async function scanLibrary({ database, library }, photoWriter, signal) {
    const draftIds = new Set(await library.listDraftIds());
    const scan = { photoIds: new Set(), hashPrefixes: new Set(), changedIds: [], userFieldsById: {} };
    let rows = [];
    do {
        throwIfAborted(signal);
        rows = await listBackupRows(database, { afterId: rows.at(-1)?.photo.id ?? '', limit: PAGE_SIZE });
        for (const { photo, userFields, isBackedUp } of rows) {
            const draft = draftIds.has(photo.id) ? await library.loadDraft(photo.id) : null;
            scan.photoIds.add(photo.id);
            scan.hashPrefixes.add(photo.contentHash && getHashPrefix(photo.contentHash));
            if (!photoWriter.isPhotoCurrent({ photo, userFields, draft })) {
                scan.changedIds.push(photo.id);
            } else if (!isBackedUp) {
                scan.userFieldsById[photo.id] = userFields;
            }
        }
    } while (rows.length === PAGE_SIZE);
    return scan;
}

/** Resolves to the `userFieldsById` of the written photos, and the `problems` of the others. */
async function writePhotos({ database, library }, photoWriter, photoIds, { signal, onProgress }) {
    const userFieldsById = {};
    const problems = [];
    for (const [photoIndex, photoId] of photoIds.entries()) {
        throwIfAborted(signal);
        onProgress({ photoIndex, photoCount: photoIds.length });
        // A photo that cannot be prepared is backed up as it is.
        await library.waitForFinalRecord(photoId).catch(noop);
        const row = await getBackupRow(database, photoId);
        if (!row) {
            continue;
        }
        try {
            await photoWriter.writePhoto({ ...row, draft: await library.loadDraft(photoId) });
            userFieldsById[photoId] = row.userFields;
        } catch (error) {
            if (error.code === 'backup-unwritable') {
                throw error;
            }
            const name = row.photo.name ?? `Photo from ${formatCaptureTime(row.photo)}`;
            problems.push({ name, reason: getUserMessage(error, "This photo couldn't be read.") });
        }
    }
    return { userFieldsById, problems };
}

/** Returns the sidecars of each photo that the backup has and the library lacks. */
function listAbsentPhotos({ sidecars }, { photoIds, hashPrefixes }) {
    const isInLibrary = ({ photoId, hashPrefix }) => photoIds.has(photoId) || hashPrefixes.has(hashPrefix);
    return Object.values(groupBy(sidecars, 'hashPrefix')).filter((photoSidecars) => !photoSidecars.some(isInLibrary));
}

/** Resolves to `updateManifest(counts)`, which writes one if its content has changed. The last run's stays as a fallback. */
async function createManifestWriter({ userFiles }, directory) {
    const previous = await directory.readNewestVersion(directory.manifests, parseManifest);
    const userValues = await collectUserFiles(userFiles, previous.content);
    let supersededFiles = without(directory.manifests, previous.file);
    let sequence = getNextSequence(directory.manifests);
    let storedContent = previous.error ? null : previous.content;

    return async function updateManifest(counts) {
        const content = { ...counts, ...userValues };
        if (!isEqual(content, storedContent)) {
            await directory.writeBytes(getManifestPath(sequence++), encodeManifest(content));
            await directory.removeFiles(supersededFiles);
            storedContent = content;
            supersededFiles = [];
        }
    };
}

/**
 * Brings the backup in `pickedUri` up to date. Resolves to `{copiedCount, absentCount, removedCount, problems}`, where
 * the absent photos are those that only the backup has, and a problem is `{name, reason}`.
 */
export async function backUpLibrary(context, pickedUri, { removesAbsentPhotos = false, signal, onProgress }) {
    const directory = await openBackupDirectory(context, pickedUri, { createsRoot: true, signal });
    const updateManifest = await createManifestWriter(context, directory);
    const { lutCount, problems: lutProblems } = await writeLuts(context, directory, signal);
    const storedIds = new Set(directory.sidecars.map((file) => file.photoId));
    // Written before the photos too, so that an interrupted first backup has the albums and presets that they name.
    await updateManifest({ photoCount: storedIds.size, lutCount });

    const photoWriter = createPhotoWriter(context, directory);
    const scan = await scanLibrary(context, photoWriter, signal);
    const written = await writePhotos(context, photoWriter, scan.changedIds, { signal, onProgress });
    const writtenIds = Object.keys(written.userFieldsById);
    const absentPhotos = listAbsentPhotos(directory, scan);
    const removedPhotos = removesAbsentPhotos ? absentPhotos : [];

    writtenIds.forEach((photoId) => storedIds.add(photoId));
    removedPhotos.flat().forEach(({ photoId }) => storedIds.delete(photoId));
    await updateManifest({ photoCount: storedIds.size, lutCount });
    for (const [photoIndex, sidecars] of removedPhotos.entries()) {
        throwIfAborted(signal);
        onProgress({ photoIndex, photoCount: removedPhotos.length });
        await photoWriter.removePhoto(sidecars);
    }
    await markBackedUp(context.database, { ...scan.userFieldsById, ...written.userFieldsById });
    return {
        copiedCount: writtenIds.length,
        absentCount: absentPhotos.length - removedPhotos.length,
        removedCount: removedPhotos.length,
        problems: [...lutProblems, ...written.problems],
    };
}
