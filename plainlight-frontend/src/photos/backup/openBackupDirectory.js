import orderBy from 'lodash/orderBy';
import { throwIfAborted } from '../../utilities/abort';
import { UserError } from '../../utilities/UserError';
import { BACKUP_DIRECTORY_NAME, classifyFiles, getSequence, isManifestName, SUBDIRECTORY_PATTERN } from './backupPaths';

/** The file in the cache directory that everything but an outgoing original or LUT passes through. */
export const TRANSFER_PATH = 'backup-transfer.tmp';

function throwWriteError(cause) {
    throw new UserError("Couldn't write to the backup folder. Check that it is connected and has free space.", {
        code: 'backup-unwritable',
        cause,
    });
}

async function listVisibleEntries(backupStorage, directoryUri) {
    const entries = await backupStorage.listEntries(directoryUri).catch((cause) => {
        throw new UserError("Couldn't open the backup folder. Check that it is connected.", { cause });
    });
    // Apple's systems write a hidden "._<name>" beside each file on a FAT or exFAT drive.
    return entries.filter(({ name }) => !name.startsWith('.'));
}

/** The user may pick the backup itself, or the directory that holds it. */
async function findRootUri(backupStorage, pickedUri, createsRoot) {
    const entries = await listVisibleEntries(backupStorage, pickedUri);
    if (entries.some(({ name }) => isManifestName(name))) {
        return pickedUri;
    }
    const root = entries.find(({ name, isDirectory }) => isDirectory && name === BACKUP_DIRECTORY_NAME);
    if (!root && createsRoot) {
        return backupStorage.createDirectory(pickedUri, BACKUP_DIRECTORY_NAME).catch(throwWriteError);
    }
    return root?.uri ?? pickedUri;
}

function splitPath(path) {
    const segments = path.split('/');
    return { name: segments.pop(), parentPath: segments.join('/') };
}

/**
 * Lists the backup in `pickedUri`. Resolves to the groups of `classifyFiles`, which later writes do not update, and to
 * operations that the caller runs one at a time. Only a listed file can be read, so no path leads outside the backup.
 */
export async function openBackupDirectory({ backupStorage, cacheFiles }, pickedUri, { createsRoot = false, signal }) {
    const directoryUris = new Map([['', await findRootUri(backupStorage, pickedUri, createsRoot)]]);
    const listedFiles = [];

    async function listDirectory(uri, pathPrefix) {
        throwIfAborted(signal);
        for (const entry of await listVisibleEntries(backupStorage, uri)) {
            // Apple's systems return names in decomposed form.
            const path = pathPrefix + entry.name.normalize();
            if (!entry.isDirectory) {
                listedFiles.push({ ...entry, path });
            } else if (SUBDIRECTORY_PATTERN.test(path)) {
                directoryUris.set(path, entry.uri);
                await listDirectory(entry.uri, `${path}/`);
            }
        }
    }

    async function ensureDirectory(path) {
        if (!directoryUris.has(path)) {
            const { parentPath, name } = splitPath(path);
            const parentUri = await ensureDirectory(parentPath);
            directoryUris.set(path, await backupStorage.createDirectory(parentUri, name).catch(throwWriteError));
        }
        return directoryUris.get(path);
    }

    async function copyInto(localUri, path) {
        const { parentPath, name } = splitPath(path);
        await backupStorage.copyInto(localUri, await ensureDirectory(parentPath), name).catch(throwWriteError);
    }

    async function writeBytes(path, bytes) {
        await cacheFiles.writeBytes(TRANSFER_PATH, bytes).catch((cause) => {
            throw new UserError('A backup needs a little free space on this phone. Free some, and try again.', {
                code: 'backup-unwritable',
                cause,
            });
        });
        await copyInto(cacheFiles.getUri(TRANSFER_PATH), path);
    }

    /** Resolves to the URI of a local copy of `file`, which lasts until the next operation. */
    async function copyOut(file) {
        const localUri = cacheFiles.getUri(TRANSFER_PATH);
        await cacheFiles.remove(TRANSFER_PATH);
        await backupStorage.copyOut(file.uri, localUri);
        return localUri;
    }

    /**
     * Resolves to `{file, content, error}`: the newest of `versions` that `parseText` accepts, if any, and the reason
     * why it rejected a newer one. A file that cannot be read says nothing about its content, so that rejects.
     */
    async function readNewestVersion(versions, parseText) {
        let firstError;
        for (const file of orderBy(versions, getSequence, 'desc')) {
            await copyOut(file);
            try {
                return { file, content: parseText(await cacheFiles.readText(TRANSFER_PATH)), error: firstError };
            } catch (error) {
                if (error.code !== 'invalid-backup-file') {
                    throw error;
                }
                firstError ??= error;
            }
        }
        return { error: firstError };
    }

    async function removeFiles(files) {
        for (const file of files) {
            await backupStorage.removeFile(file.uri).catch(throwWriteError);
        }
    }

    await listDirectory(directoryUris.get(''), '');
    return { ...classifyFiles(listedFiles), copyInto, copyOut, readNewestVersion, removeFiles, writeBytes };
}
