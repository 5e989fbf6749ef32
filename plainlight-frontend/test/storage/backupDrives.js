import sumBy from 'lodash/sumBy';
import { createHash } from 'node:crypto';
import path from 'node:path';
import { createTestDevice, listStoredPhotos } from './createTestDevice';
// These follow createTestDevice, which mocks expo-crypto.
import { createBackup } from '../../src/photos/backup/createBackup';
import { createFaultInjector } from './createFaultInjector';

export const DRIVE_DIRECTORY = { uri: 'drive', name: 'Drive' };

const hashBytes = (bytes) => createHash('sha256').update(bytes).digest('hex');

/** `contents` maps a path to a file's bytes, or to null for a directory. `capacity` is in bytes. */
export function createDrive(initialContents = [[DRIVE_DIRECTORY.uri, null]]) {
    const contents = new Map(initialContents);
    const listFiles = (pattern = /./) => [...contents.keys()].filter((key) => contents.get(key) && pattern.test(key));

    /** Replaces each file whose path matches `pattern` by `transformBytes(buffer)`, or deletes it if that is null. */
    function changeFiles(pattern, transformBytes) {
        for (const key of listFiles(pattern)) {
            const content = transformBytes(Buffer.from(contents.get(key)));
            contents.delete(key);
            if (content) {
                contents.set(key, Uint8Array.from(Buffer.from(content)));
            }
        }
    }

    const getUsedByteCount = () => sumBy(listFiles(), (key) => contents.get(key).length);
    return { capacity: Infinity, changeFiles, contents, getUsedByteCount, listFiles };
}

/** Returns the `backupStorage` adapter between `device` and `drive`. An interrupted copy leaves half a file. */
function createBackupStorage(device, drive, faultInjector) {
    const { contents } = drive;

    function createEntry(directoryUri, name, bytes) {
        const uri = `${directoryUri}/${name}`;
        if (contents.has(uri) || !contents.has(directoryUri) || /[\\/:*?"<>|]/.test(name)) {
            throw new Error(`Cannot create ${uri}`);
        }
        contents.set(uri, bytes);
        return uri;
    }

    function copyInto(localUri, directoryUri, name, fraction = 1) {
        const bytes = device.contents.get(localUri);
        const freeByteCount = drive.capacity - drive.getUsedByteCount();
        createEntry(directoryUri, name, bytes.slice(0, Math.min(bytes.length * fraction, freeByteCount)));
        if (bytes.length > freeByteCount) {
            throw new Error('ENOSPC: no space left on device');
        }
    }

    function listEntries(directoryUri) {
        if (!contents.has(directoryUri)) {
            throw new Error(`No such directory: ${directoryUri}`);
        }
        return [...contents]
            .filter(([uri]) => path.dirname(uri) === directoryUri)
            .map(([uri, bytes]) => ({ uri, name: path.basename(uri), isDirectory: !bytes, byteCount: bytes?.length }));
    }

    const operations = {
        copyInto,
        listEntries,
        createDirectory: (directoryUri, name) => createEntry(directoryUri, name, null),
        copyOut: (uri, localUri) => device.contents.set(localUri, contents.get(uri)),
        removeFile: (uri) => contents.delete(uri),
        hashFile: (localUri) => hashBytes(device.contents.get(localUri)),
    };
    const interruptedOperations = {
        copyInto: (localUri, directoryUri, name) => copyInto(localUri, directoryUri, name, 0.5),
        copyOut: (uri, localUri) => device.interruptedFiles.writeBytes(localUri, contents.get(uri)),
    };
    return {
        ...faultInjector.wrapAdapter(operations, interruptedOperations),
        pickDestination: jest.fn(async () => DRIVE_DIRECTORY),
        pickSource: jest.fn(async () => DRIVE_DIRECTORY),
        runTransfer: (transferFiles) => transferFiles(),
    };
}

/** Launches the app on `device`, or on a new one, with `drive` connected. `backUp` and `restore` use that drive. */
export async function launchWithDrive(
    drive,
    { device, faultInjector = createFaultInjector(), ...runtimeOptions } = {},
) {
    device ??= await createTestDevice();
    const runtime = await device.launchApp({ faultInjector, ...runtimeOptions });
    const backupStorage = createBackupStorage(device, drive, faultInjector);
    const backup = createBackup({ ...runtime, backupStorage, cacheFiles: runtime.files });
    return {
        ...runtime,
        backup,
        backupStorage,
        device,
        importImage: (color) => device.importImage(runtime.library, { color }),
        backUp: (options) => backup.backUpTo(DRIVE_DIRECTORY, options),
        restore: (options) => backup.restoreFrom(DRIVE_DIRECTORY, options).finally(runtime.library.waitUntilIdle),
    };
}

/** Returns everything that the user has made in the library of `phone`, a result of `launchWithDrive`. */
export async function describeUserData(phone) {
    const { device, library, userFiles } = phone;
    const photos = [];
    for (const photo of await listStoredPhotos(phone)) {
        const { id, name, state, source, favorite, albumIds, isEdited, capturedAt, lat, exif } = photo;
        photos.push({
            record: { id, name, state, source, favorite, albumIds, isEdited, capturedAt, lat, exif },
            originalHash: hashBytes(device.contents.get(photo.fileUri)),
            hasThumbnail: device.contents.has(photo.thumbnailPath),
            stack: photo.editPaths.length > 0 ? await library.loadEditStack(photo) : null,
            draft: await library.loadDraft(id),
        });
    }
    const lutPaths = [...device.contents.keys()].filter((key) => key.startsWith('luts/'));
    return {
        photos,
        lutHashes: lutPaths.map((lutPath) => hashBytes(device.contents.get(lutPath))),
        albums: await userFiles.albums.readValue(),
        presets: await userFiles.presets.readValue(),
        settings: await userFiles.settings.readValue(),
    };
}

/** Restores `drive` on a new phone. Resolves to the restore's summary, with that phone's `userData`. */
export async function restoreOnNewPhone(drive) {
    const phone = await launchWithDrive(drive);
    return { ...(await phone.restore()), userData: await describeUserData(phone) };
}
