import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

const getFirstHalf = (values) => values.slice(0, Math.floor(values.length / 2));

/**
 * Returns the file adapters on the map `contents`, from path to bytes. `interruptedFiles` holds what each operation
 * that is not atomic on a phone leaves behind when it stops halfway.
 */
export function createMemoryFiles(initialContents) {
    const contents = new Map(initialContents);
    const externalContents = new Map();

    const listTree = (path) => [...contents.keys()].filter((key) => key === path || key.startsWith(`${path}/`));
    const writeFile = (path, content) => contents.set(path, Uint8Array.from(Buffer.from(content)));
    const appendToFile = (path, bytes) => writeFile(path, Buffer.concat([contents.get(path) ?? Buffer.of(), bytes]));
    const removeFiles = (paths) => paths.forEach((path) => contents.delete(path));

    function readFile(path) {
        if (!contents.has(path)) {
            throw new Error(`No such file: ${path}`);
        }
        return contents.get(path);
    }

    const readUri = (uri) => externalContents.get(uri) ?? readFile(uri);

    const files = {
        getUri: (path) => path,
        exists: async (path) => listTree(path).length > 0,
        readBytes: async (path) => readFile(path),
        readRange: async (path, offset, length) => readFile(path).slice(offset, offset + length),
        readText: async (path) => Buffer.from(readFile(path)).toString(),
        writeBytes: async (path, bytes) => writeFile(path, bytes),
        appendBytes: async (path, bytes) => appendToFile(path, bytes),
        writeText: async (path, text) => writeFile(path, text),
        copyFrom: async (uri, path) => writeFile(path, readUri(uri)),
        async move(fromPath, toPath) {
            writeFile(toPath, readFile(fromPath));
            contents.delete(fromPath);
        },
        remove: async (path) => removeFiles(listTree(path)),
        list: async (path) => uniq(listTree(path).map((key) => key.slice(path.length + 1).split('/')[0])),
        getSize: async (path) => sumBy(listTree(path), (key) => contents.get(key).length),
        getFreeByteCount: async () => 1e12,
    };

    const interruptedFiles = {
        writeBytes: (path, bytes) => writeFile(path, getFirstHalf(bytes)),
        appendBytes: (path, bytes) => appendToFile(path, getFirstHalf(bytes)),
        writeText: (path, text) => writeFile(path, getFirstHalf(text)),
        copyFrom: (uri, path) => writeFile(path, getFirstHalf(readUri(uri))),
        move: (fromPath, toPath) => contents.delete(toPath),
        remove: (path) => removeFiles(getFirstHalf(listTree(path))),
    };

    const externalFiles = {
        getSize: async (uri) => readUri(uri).length,
        readBytes: async (uri) => readUri(uri),
        readRange: async (uri, offset, length) => externalContents.get(uri).slice(offset, offset + length),
        release: async (uri) => externalContents.delete(uri),
    };

    /** Returns `bytes` as a picker or a camera hands them over. */
    function addExternalFile(bytes, name = 'photo.jpg') {
        const uri = `file:///cache/${externalContents.size}/${name}`;
        externalContents.set(uri, Uint8Array.from(bytes));
        return { uri, name };
    }

    return { contents, files, interruptedFiles, externalFiles, addExternalFile };
}
