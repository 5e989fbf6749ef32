// Originals and LUTs are known by their SHA-256, which is checked on the way into a backup and on the way out.
import { UserError } from '../../utilities/UserError';
import { assertFreeSpace } from '../storage/photoFiles';

export async function isLocalFileIntact({ backupStorage, files }, { localPath, contentHash }) {
    return (await files.exists(localPath)) && (await backupStorage.hashFile(files.getUri(localPath))) === contentHash;
}

/**
 * Copies `source`, which is `{localPath, contentHash}`, to `path` unless one of `existingCopies` has its size. Resolves to
 * the copy's `{path, byteCount}`, or to null if the source is damaged, so that it never replaces a good copy.
 */
export async function ensureVerifiedCopy(context, directory, source, { path, existingCopies }) {
    const { files } = context;
    const byteCount = await files.getSize(source.localPath);
    const completeCopy = existingCopies.find((file) => byteCount > 0 && file.byteCount === byteCount);
    if (completeCopy) {
        return completeCopy;
    }
    if (!(await isLocalFileIntact(context, source))) {
        return null;
    }
    await directory.removeFiles(existingCopies.filter((file) => file.path === path));
    await directory.copyInto(files.getUri(source.localPath), path);
    return { path, byteCount };
}

/** Resolves to the `{uri, byteCount}` of a local copy of `file`, whose SHA-256 must start with `hashPrefix`. */
export async function fetchVerifiedCopy({ backupStorage, cacheFiles }, directory, file, hashPrefix) {
    await assertFreeSpace(cacheFiles, file.byteCount);
    const uri = await directory.copyOut(file);
    if (!(await backupStorage.hashFile(uri)).startsWith(hashPrefix)) {
        throw new UserError('This file is damaged in the backup.');
    }
    return { uri, byteCount: file.byteCount };
}
