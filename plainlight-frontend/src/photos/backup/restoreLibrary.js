import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import { throwIfAborted } from '../../utilities/abort';
import { formatCount } from '../../utilities/formatCount';
import { getUserMessage, UserError } from '../../utilities/UserError';
import { getLutPath } from '../storage/lutFiles';
import { parseManifest, parseSidecar } from './backupDocuments';
import { restoreUserFiles } from './mergeUserFiles';
import { openBackupDirectory } from './openBackupDirectory';
import { fetchVerifiedCopy, isLocalFileIntact } from './verifiedCopies';

const MANIFEST_NAME = 'Albums, presets and settings';
const MISSING_REASON = 'Missing from the backup.';

/** Returns a problem, so that the restore goes on. A full phone would fail every later file, so that is thrown. */
function describeFailure(name, error) {
    if (error.code === 'storage-full') {
        throw new UserError('This phone is full. Free some space, then restore again to continue.', { cause: error });
    }
    return { name, reason: getUserMessage(error, "This file couldn't be read.") };
}

async function restoreLut(context, directory, file) {
    const localPath = getLutPath(file.lutId);
    if (!(await isLocalFileIntact(context, { localPath, contentHash: file.lutId }))) {
        const { uri } = await fetchVerifiedCopy(context, directory, file, file.lutId);
        await context.files.copyFrom(uri, localPath);
    }
}

/** Returns `{sidecars, original}` for each photo, newest first. Either can be missing. */
function listBackupPhotos({ originals, sidecars }) {
    const originalsByHashPrefix = keyBy(originals, 'hashPrefix');
    const sidecarsByHashPrefix = groupBy(sidecars, 'hashPrefix');
    const sidecarsByPhotoId = groupBy(sidecars, 'photoId');
    const describedPhotos = Object.keys(sidecarsByPhotoId)
        .sort()
        .reverse()
        .map((photoId) => sidecarsByPhotoId[photoId])
        .map((versions) => ({ sidecars: versions, original: originalsByHashPrefix[versions[0].hashPrefix] }));
    const bareOriginals = Object.values(originalsByHashPrefix).filter((file) => !sidecarsByHashPrefix[file.hashPrefix]);
    return [...describedPhotos, ...bareOriginals.map((original) => ({ sidecars: [], original }))];
}

/** Finds the files that are gone without a trace, as in a cloud folder that has not finished uploading. */
function listMissingFiles(manifest, { luts }, photos) {
    const missingCounts = {
        photo: manifest.photoCount - photos.length,
        LUT: manifest.lutCount - luts.length,
    };
    return Object.entries(missingCounts)
        .filter(([, count]) => count > 0)
        .map(([noun, count]) => ({ name: formatCount(count, noun), reason: MISSING_REASON }));
}

/** Returns `restorePhoto(backupPhoto)`, which resolves to `{outcome, reason}`. `reason` tells of edits that were lost. */
function createPhotoRestorer(context, directory, localAlbumIds) {
    const { library } = context;
    const originalsByPath = keyBy(directory.originals, 'path');

    function fetchOriginal({ path, contentHash }) {
        if (!originalsByPath[path]) {
            throw new UserError(`Its original, ${path}, is missing from the backup.`);
        }
        return fetchVerifiedCopy(context, directory, originalsByPath[path], contentHash);
    }

    async function restoreFromSidecar({ original, record, edit, draft }) {
        const { contentHash } = original;
        const albumIds = record.albumIds.map((albumId) => localAlbumIds.get(albumId) ?? albumId);
        const backedUpPhoto = { record: { ...record, albumIds }, edit, draft };
        const localPhoto = await library.findRestoredPhoto(record.id, contentHash);
        if (!localPhoto) {
            await library.addRestoredPhoto(backedUpPhoto, await fetchOriginal(original));
            return 'added';
        }
        const wasMerged = await library.mergeRestoredPhoto(localPhoto, backedUpPhoto);
        const needsRepair =
            localPhoto.contentHash === contentHash &&
            !(await isLocalFileIntact(context, { localPath: localPhoto.fileUri, contentHash }));
        if (needsRepair) {
            await library.repairOriginal(localPhoto, await fetchOriginal(original));
        }
        return wasMerged || needsRepair ? 'updated' : 'unchanged';
    }

    async function importOriginal(original) {
        const { uri } = await fetchVerifiedCopy(context, directory, original, original.hashPrefix);
        const { outcome } = await library.importFile({
            uri,
            name: original.name.replace(`_${original.hashPrefix}`, ''),
        });
        return { imported: 'added', duplicate: 'unchanged' }[outcome] ?? 'updated';
    }

    return async function restorePhoto({ sidecars, original }) {
        const { content, error } = await directory.readNewestVersion(sidecars, parseSidecar);
        if (content) {
            return { outcome: await restoreFromSidecar(content), reason: error?.message };
        }
        if (!original) {
            throw error;
        }
        const reason = error?.message ?? 'The backup has only its original, without any edits.';
        return { outcome: await importOriginal(original), reason };
    };
}

/**
 * Merges the backup in `pickedUri` into the library, and changes nothing in the backup. Resolves to
 * `{countsByOutcome: {added, updated, unchanged}, problems}`, where a problem is `{name, reason}`.
 */
export async function restoreLibrary(context, pickedUri, { signal, onProgress }) {
    const directory = await openBackupDirectory(context, pickedUri, { signal });
    if (directory.manifests.length + directory.sidecars.length === 0) {
        throw new UserError('There is no backup in this folder. Choose the folder named "Plainlight Backup".');
    }
    const manifest = await directory.readNewestVersion(directory.manifests, parseManifest);
    const photos = listBackupPhotos(directory);
    const problems = manifest.content ? listMissingFiles(manifest.content, directory, photos) : [];
    if (manifest.error || !manifest.content) {
        problems.push({ name: MANIFEST_NAME, reason: manifest.error?.message ?? MISSING_REASON });
    }

    // LUTs come first, because presets and thumbnails need them.
    for (const file of directory.luts) {
        throwIfAborted(signal);
        await restoreLut(context, directory, file).catch((error) => problems.push(describeFailure('A LUT', error)));
    }
    const restorePhoto = createPhotoRestorer(context, directory, await restoreUserFiles(context, manifest.content));

    const countsByOutcome = { added: 0, updated: 0, unchanged: 0 };
    for (const [photoIndex, photo] of photos.entries()) {
        throwIfAborted(signal);
        onProgress({ photoIndex, photoCount: photos.length });
        const name = photo.original?.name ?? 'A photo';
        try {
            const { outcome, reason } = await restorePhoto(photo);
            countsByOutcome[outcome] += 1;
            if (reason) {
                problems.push({ name, reason });
            }
        } catch (error) {
            problems.push(describeFailure(name, error));
        }
    }
    return { countsByOutcome, problems };
}
