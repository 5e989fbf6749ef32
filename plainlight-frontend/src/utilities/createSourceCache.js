import noop from 'lodash/noop';

/**
 * Returns `acquireSource(key, openSource)`, which gives `{sourcePromise, releaseSource}`. Callers with the same `key`
 * share one source, which is disposed after its last release unless it is acquired again in the same tick.
 */
export function createSourceCache() {
    const entriesByKey = new Map();

    return function acquireSource(key, openSource) {
        const entry = entriesByKey.get(key) ?? { sourcePromise: openSource(), referenceCount: 0 };
        entriesByKey.set(key, entry);
        entry.referenceCount++;

        async function releaseSource() {
            const source = await entry.sourcePromise.catch(noop);
            entry.referenceCount--;
            if (entry.referenceCount === 0) {
                entriesByKey.delete(key);
                source?.dispose();
            }
        }

        return { sourcePromise: entry.sourcePromise, releaseSource };
    };
}
