import groupBy from 'lodash/groupBy';
import { UserError } from '../../utilities/UserError';
import { readNewestRevision } from '../storage/editStackFiles';
import { encodeSidecar, parseSidecar } from './backupDocuments';
import { computeChecksum, getHashPrefix, getNextSequence, getOriginalBackupPath, getSidecarPath } from './backupPaths';
import { ensureVerifiedCopy } from './verifiedCopies';

/** The sizes are part of it, so a truncated file makes its photo count as changed. */
function computeFingerprint({ userFields, draft }, original, sidecarByteCount) {
    return computeChecksum([userFields, draft?.updatedAt, original.path, original.byteCount, sidecarByteCount]);
}

async function readEdit(files, photo) {
    const { stack, revision } = await readNewestRevision(files, photo);
    return revision ? { revision, stack } : null;
}

/** Writes photos to an open backup `directory`, each at most once. An entry is `{photo, userFields, draft}`. */
export function createPhotoWriter(context, directory) {
    const { backupStorage, files } = context;
    const originalsByHashPrefix = groupBy(directory.originals, 'hashPrefix');
    const sidecarsByPhotoId = groupBy(directory.sidecars, 'photoId');

    function isPhotoCurrent(entry) {
        const [sidecar, ...otherSidecars] = sidecarsByPhotoId[entry.photo.id] ?? [];
        const matchesSidecar = (original) =>
            computeFingerprint(entry, original, sidecar.byteCount) === sidecar.fingerprint;
        return otherSidecars.length === 0 && (originalsByHashPrefix[sidecar?.hashPrefix] ?? []).some(matchesSidecar);
    }

    async function writeOriginal(photo) {
        // A shot that was never prepared has no hash yet.
        const contentHash = photo.contentHash ?? (await backupStorage.hashFile(files.getUri(photo.fileUri)));
        const existingCopies = (originalsByHashPrefix[getHashPrefix(contentHash)] ??= []);
        const path = getOriginalBackupPath(photo, contentHash);
        const source = { localPath: photo.fileUri, contentHash };
        const copy = await ensureVerifiedCopy(context, directory, source, { path, existingCopies });
        if (!copy) {
            throw new UserError('Its original is damaged on this phone. Import it again, or restore it from a backup.');
        }
        existingCopies.push(copy);
        return { ...copy, contentHash };
    }

    /** The earlier sidecar goes only once the new one is complete. */
    async function writePhoto(entry) {
        const { photo, draft } = entry;
        const previousFiles = sidecarsByPhotoId[photo.id] ?? [];
        const previousEdit = (await directory.readNewestVersion(previousFiles, parseSidecar)).content?.edit;
        const localEdit = await readEdit(files, photo);
        // The backup's edit is newer if another phone wrote it, or if this phone's copy of it is damaged.
        const edit = previousEdit?.revision > (localEdit?.revision ?? '') ? previousEdit : localEdit;

        const original = await writeOriginal(photo);
        const { path, contentHash } = original;
        const bytes = encodeSidecar({ original: { path, contentHash }, record: photo, edit, draft });
        const sidecarPath = getSidecarPath({
            photoId: photo.id,
            hashPrefix: getHashPrefix(contentHash),
            sequence: getNextSequence(previousFiles),
            fingerprint: computeFingerprint(entry, original, bytes.length),
        });
        await directory.writeBytes(sidecarPath, bytes);
        await directory.removeFiles(previousFiles);
    }

    /** The sidecars go last, so that a later run finds what an interrupted one left. */
    function removePhoto(sidecars) {
        return directory.removeFiles([...(originalsByHashPrefix[sidecars[0].hashPrefix] ?? []), ...sidecars]);
    }

    return { isPhotoCurrent, writePhoto, removePhoto };
}
