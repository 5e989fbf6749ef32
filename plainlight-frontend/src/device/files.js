import { File, FileMode, Paths } from 'expo-file-system';
// The File and Directory classes list, measure and delete synchronously, which would block with 10,000 photos.
import { deleteAsync, getInfoAsync, readDirectoryAsync } from 'expo-file-system/legacy';
import { yieldToEventLoop } from '../utilities/abort';
import { readText } from '../utilities/bytes';

// On Android `bytes()` takes twice the file's size on the Java heap, which can be as small as 192 MB.
const MAX_WHOLE_READ_BYTE_COUNT = 32e6;
// A file handle reads on the JavaScript thread, so a chunk must be short enough not to drop frames.
const CHUNK_BYTE_COUNT = 4e6;

function readFileRange(file, offset, length) {
    const handle = file.open(FileMode.ReadOnly);
    try {
        handle.offset = offset;
        return handle.readBytes(length);
    } finally {
        handle.close();
    }
}

async function readFile(file) {
    const { size } = file;
    if (size <= MAX_WHOLE_READ_BYTE_COUNT) {
        return file.bytes();
    }
    const bytes = new Uint8Array(size);
    for (let offset = 0; offset < size; offset += CHUNK_BYTE_COUNT) {
        bytes.set(readFileRange(file, offset, CHUNK_BYTE_COUNT), offset);
        await yieldToEventLoop();
    }
    return bytes;
}

/** On iOS `text()` rejects invalid UTF-8, and callers must get a damaged file's text to tell that it is damaged. */
function readFileText(file) {
    return file.text().catch(async () => readText(await readFile(file)));
}

/** On Android `write()` ignores how many bytes the system took, so a disk that fills up truncates without an error. */
function writeFile(file, bytes) {
    file.write(bytes);
    if (file.size !== bytes.length) {
        throw new Error(`Wrote ${file.size} of ${bytes.length} bytes to ${file.uri}`);
    }
}

/** On a full disk, iOS's `write()` with `append` raises an Objective-C exception, whereas a handle throws an error. */
function appendToFile(file, bytes) {
    if (!file.exists) {
        file.create();
    }
    const handle = file.open(FileMode.Append);
    try {
        handle.writeBytes(bytes);
    } finally {
        handle.close();
    }
}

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
        readBytes: async (path) => readFile(getFile(path)),
        /** Returns `length` bytes from `offset`, or fewer at the end of the file. */
        readRange: async (path, offset, length) => readFileRange(getFile(path), offset, length),
        readText: async (path) => readFileText(getFile(path)),
        writeBytes: async (path, bytes) => writeFile(prepareDestination(path), bytes),
        appendBytes: async (path, bytes) => appendToFile(prepareDestination(path), bytes),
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
    readBytes: async (uri) => readFile(new File(uri)),
    readRange: async (uri, offset, length) => readFileRange(new File(uri), offset, length),
    release: async (uri) => new File(uri).delete(),
};
