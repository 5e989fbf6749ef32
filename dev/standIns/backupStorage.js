// A picked directory lives in memory until the page closes, as iOS's permission does. A backup hands it over as a .zip
// download, and a restore takes one back.
import { unzipSync, zipSync } from 'fflate';
import uniqueId from 'lodash/uniqueId';
import { hashContent } from 'plainlight-frontend/src/photos/storage/hashContent';
import { UserError } from 'plainlight-frontend/src/utilities/UserError';
import { downloadBlob } from './downloadFile';
import { externalFiles } from './files';
import { chooseFiles } from './photoPicker';

const ARCHIVE_NAME = 'Plainlight Backup.zip';
const SOURCE_URI = 'source';

/** The browser's counterpart of device/backupStorage.js. Local copies are written to `cacheFiles`. */
export function createBackupStorage(cacheFiles) {
    // From a URI, which is a path here, to a file's bytes or to null for a directory.
    const contents = new Map();
    let destinationUri = null;

    const listDescendants = (directoryUri) => [...contents].filter(([uri]) => uri.startsWith(`${directoryUri}/`));

    function removeDirectory(directoryUri) {
        listDescendants(directoryUri).forEach(([uri]) => contents.delete(uri));
        contents.delete(directoryUri);
    }

    function createDirectory(directoryUri, name) {
        const uri = `${directoryUri}/${name}`;
        contents.set(uri, null);
        return uri;
    }

    function unpackSource(archiveBytes) {
        try {
            for (const [path, bytes] of Object.entries(unzipSync(archiveBytes))) {
                path.split('/').slice(0, -1).reduce(createDirectory, SOURCE_URI);
                contents.set(`${SOURCE_URI}/${path}`, bytes);
            }
        } catch (cause) {
            throw new UserError(`In a browser, choose the "${ARCHIVE_NAME}" that a backup downloaded.`, { cause });
        }
        contents.set(SOURCE_URI, null);
    }

    function downloadDestination() {
        const files = listDescendants(destinationUri)
            .filter(([, bytes]) => bytes)
            .map(([uri, bytes]) => [uri.slice(destinationUri.length + 1), bytes]);
        downloadBlob(new Blob([zipSync(Object.fromEntries(files), { level: 0 })]), ARCHIVE_NAME);
    }

    return {
        async pickDestination() {
            removeDirectory(destinationUri);
            destinationUri = uniqueId('destination-');
            contents.set(destinationUri, null);
            return { uri: destinationUri, name: 'Downloads' };
        },
        async pickSource() {
            const [archive] = await chooseFiles({ accept: '.zip' });
            if (!archive) {
                return null;
            }
            unpackSource(await externalFiles.readBytes(archive.uri));
            await externalFiles.release(archive.uri);
            return { uri: SOURCE_URI, name: archive.name };
        },
        async runTransfer(transferFiles) {
            if (contents.has(SOURCE_URI)) {
                return transferFiles().finally(() => removeDirectory(SOURCE_URI));
            }
            const summary = await transferFiles();
            downloadDestination();
            return summary;
        },
        async listEntries(directoryUri) {
            if (!contents.has(directoryUri)) {
                throw new Error(`No directory has directoryUri ${directoryUri}`);
            }
            return listDescendants(directoryUri)
                .map(([uri, bytes]) => {
                    const name = uri.slice(directoryUri.length + 1);
                    return { name, uri, isDirectory: !bytes, byteCount: bytes?.length ?? 0 };
                })
                .filter(({ name }) => !name.includes('/'));
        },
        createDirectory: async (directoryUri, name) => createDirectory(directoryUri, name),
        async copyInto(localUri, directoryUri, name) {
            contents.set(`${directoryUri}/${name}`, await externalFiles.readBytes(localUri));
        },
        copyOut: (uri, localUri) =>
            cacheFiles.writeBytes(localUri.slice(cacheFiles.getUri('').length), contents.get(uri)),
        removeFile: async (uri) => contents.delete(uri),
        hashFile: async (localUri) => hashContent(await externalFiles.readBytes(localUri)),
    };
}
