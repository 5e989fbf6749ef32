// A JSON file that is replaced whole. Its previous version stays beside it, because a move is not atomic and a power
// loss can truncate a file that was not yet flushed. Callers run the operations on one path one at a time.
import { parseStoredJson } from '../../utilities/parseStoredJson';

const getPreviousPath = (path) => `${path}.previous`;

/** Resolves to `parseText(text)` of the newest version for which that is defined, or to undefined. */
export async function readJsonFile(files, path, parseText = parseStoredJson) {
    for (const versionPath of [path, getPreviousPath(path)]) {
        const value = (await files.exists(versionPath)) ? parseText(await files.readText(versionPath)) : undefined;
        if (value !== undefined) {
            return value;
        }
    }
    return undefined;
}

async function isValidJsonFile(files, path) {
    return (await files.exists(path)) && parseStoredJson(await files.readText(path)) !== undefined;
}

/** A damaged file does not become the previous version, which is then the only good one. */
export async function writeJsonFile(files, path, value) {
    const temporaryPath = `${path}.tmp`;
    await files.writeText(temporaryPath, JSON.stringify(value));
    if (await isValidJsonFile(files, path)) {
        await files.move(path, getPreviousPath(path));
    }
    await files.move(temporaryPath, path);
}

export async function removeJsonFile(files, path) {
    await files.remove(getPreviousPath(path));
    await files.remove(path);
}
