/** Returns undefined for damaged JSON, so that one bad file or row does not stop the others from loading. */
export function parseStoredJson(text) {
    try {
        return JSON.parse(text);
    } catch {
        return undefined;
    }
}
