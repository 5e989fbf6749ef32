import noop from 'lodash/noop';
import { useEffect, useState } from 'react';
import { useServices } from './useServices';

const LOADING = { source: null, error: null };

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

// The Editor takes over the sources of Photo detail, and so neither decodes nor analyzes the photo again.
const workingSources = {
    acquireSource: createSourceCache(),
    openSource: (decoder, photo) => decoder.openWorkingSource(photo),
};
const fullSources = {
    acquireSource: createSourceCache(),
    openSource: (decoder, photo) => decoder.openFullSource(photo),
};

/**
 * Returns `{source, error}` from `openSource(decoder, photo)`, both null while loading. It holds `source` in the cache
 * of `acquireSource` until that is no longer returned.
 */
function usePhotoSource(photoId, { openSource, acquireSource }) {
    const { decoder, engine, library } = useServices();
    const [result, setResult] = useState(LOADING);

    useEffect(() => {
        if (!photoId) {
            return undefined;
        }
        let isCurrent = true;
        const loadSource = async () => openSource(decoder, await library.waitUntilReady(photoId));
        const { sourcePromise, releaseSource } = acquireSource(photoId, loadSource);
        const resultPromise = sourcePromise.then(
            (source) => ({ photoId, source, error: null }),
            (error) => ({ photoId, source: null, error }),
        );
        resultPromise.then(async (loadedResult) => {
            // Decoding can finish in the background, and a source's first frame builds its maps on the GPU.
            await engine.waitUntilAvailable();
            if (isCurrent) {
                setResult(loadedResult);
            }
        });
        return () => {
            isCurrent = false;
            setResult(LOADING);
            releaseSource();
        };
    }, [acquireSource, decoder, engine, library, openSource, photoId]);

    return result.photoId === photoId ? result : LOADING;
}

/** Returns `{source, error}` for the screen-size copy of `photo`. Without a `photo` it loads nothing. */
export function useWorkingSource(photo) {
    return usePhotoSource(photo?.id, workingSources);
}

/** Returns `{source, error}` for `photo` at full size, which is costly. Without a `photo` it loads nothing. */
export function useFullSource(photo) {
    return usePhotoSource(photo?.id, fullSources);
}
