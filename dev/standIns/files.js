import sum from 'lodash/sum';

export async function fetchBlob(uri) {
    const response = await fetch(uri);
    if (!response.ok) {
        throw new Error(`Reading ${uri} failed with status ${response.status}`);
    }
    return response.blob();
}

async function readBlobBytes(blob) {
    return new Uint8Array(await blob.arrayBuffer());
}

function ignoreNotFound(error) {
    if (error.name !== 'NotFoundError') {
        throw error;
    }
}

async function measureEntry(handle) {
    if (handle.kind === 'file') {
        return (await handle.getFile().catch(ignoreNotFound))?.size ?? 0;
    }
    return sum(await Array.fromAsync(handle.values(), measureEntry));
}

/** The browser's counterpart of device/files.js, on the directory `rootName` of the origin private file system. */
export function createFileStore(rootName) {
    async function resolveParent(path, options) {
        const segments = [rootName, ...path.split('/')];
        const name = segments.pop();
        let directory = await navigator.storage.getDirectory();
        for (const segment of segments) {
            directory = await directory.getDirectoryHandle(segment, options);
        }
        return { directory, name };
    }

    async function getFileHandle(path, options) {
        const { directory, name } = await resolveParent(path, options);
        return directory.getFileHandle(name, options);
    }

    function findEntry(path) {
        return resolveParent(path)
            .then(({ directory, name }) =>
                directory.getFileHandle(name).catch(() => directory.getDirectoryHandle(name)),
            )
            .catch(ignoreNotFound);
    }

    async function readFile(path) {
        return (await getFileHandle(path)).getFile();
    }

    async function writeFile(path, content) {
        const stream = await (await getFileHandle(path, { create: true })).createWritable();
        await stream.write(content);
        await stream.close();
    }

    async function appendBytes(path, bytes) {
        const handle = await getFileHandle(path, { create: true });
        const { size } = await handle.getFile();
        const stream = await handle.createWritable({ keepExistingData: true });
        await stream.write({ type: 'write', position: size, data: bytes });
        await stream.close();
    }

    return {
        getUri: (path) => `${location.origin}/opfs/${rootName}/${path.split('/').map(encodeURIComponent).join('/')}`,
        exists: async (path) => Boolean(await findEntry(path)),
        readBytes: async (path) => readBlobBytes(await readFile(path)),
        readRange: async (path, offset, length) => readBlobBytes((await readFile(path)).slice(offset, offset + length)),
        readText: async (path) => (await readFile(path)).text(),
        writeBytes: writeFile,
        appendBytes,
        writeText: writeFile,
        copyFrom: async (uri, path) => writeFile(path, await fetchBlob(uri)),
        async move(fromPath, toPath) {
            const { directory, name } = await resolveParent(toPath, { create: true });
            await (await getFileHandle(fromPath)).move(directory, name);
        },
        remove: (path) =>
            resolveParent(path)
                .then(({ directory, name }) => directory.removeEntry(name, { recursive: true }))
                .catch(ignoreNotFound),
        async list(path) {
            const directory = await findEntry(path);
            return directory ? Array.fromAsync(directory.keys()) : [];
        },
        async getSize(path) {
            const entry = await findEntry(path);
            return entry ? measureEntry(entry) : 0;
        },
        async getFreeByteCount() {
            const { quota, usage } = await navigator.storage.estimate();
            return quota - usage;
        },
    };
}

export const externalFiles = {
    getSize: async (uri) => (await fetchBlob(uri)).size,
    readBytes: async (uri) => readBlobBytes(await fetchBlob(uri)),
    readRange: async (uri, offset, length) => readBlobBytes((await fetchBlob(uri)).slice(offset, offset + length)),
    release: async (uri) => URL.revokeObjectURL(uri),
};
