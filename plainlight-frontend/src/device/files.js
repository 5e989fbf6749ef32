import { File, Paths } from 'expo-file-system';
// The File and Directory classes list, measure and delete synchronously, which would block with 10,000 photos.
import { deleteAsync, getInfoAsync, readDirectoryAsync } from 'expo-file-system/legacy';

/** Returns file primitives on paths relative to `rootDirectory`, whose URI changes when iOS updates the app. */
function createFileStore(rootDirectory) {
    const getUri = (path) => Paths.join(rootDirectory, path);
    const getFile = (path) => new File(rootDirectory, path);
    const exists = async (path) => Paths.info(getUri(path)).exists;

    function prepareDestination(path) {
        const file = getFile(path);
        file.parentDirectory.create({ intermediates: true, idempotent: true });
        return file;
    }

    return {
        getUri,
        exists,
        readBytes: async (path) => getFile(path).bytes(),
        readText: async (path) => getFile(path).text(),
        writeBytes: async (path, bytes) => prepareDestination(path).write(bytes),
        writeText: async (path, text) => prepareDestination(path).write(text),
        copyFrom: async (uri, path) => new File(uri).copy(prepareDestination(path), { overwrite: true }),
        move: async (fromPath, toPath) => getFile(fromPath).move(prepareDestination(toPath), { overwrite: true }),
        remove: (path) => deleteAsync(getUri(path), { idempotent: true }),
        /** Returns the names in a directory, and none if it does not exist. */
        list: async (path) => ((await exists(path)) ? readDirectoryAsync(getUri(path)) : []),
        /** Returns the byte count of a file or a directory tree, and 0 if it does not exist. */
        getSize: async (path) => (await getInfoAsync(getUri(path))).size ?? 0,
        getFreeByteCount: async () => Paths.availableDiskSpace,
    };
}

export const files = createFileStore(Paths.document);
export const cacheFiles = createFileStore(Paths.cache);

/** The temporary copies that pickers and cameras hand over. */
export const externalFiles = {
    getSize: async (uri) => new File(uri).size,
    readBytes: async (uri) => new File(uri).bytes(),
    release: async (uri) => new File(uri).delete(),
};
