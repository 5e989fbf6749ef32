import noop from 'lodash/noop';
import { useEffect, useState } from 'react';
import { RENDERING_VERSION } from '../edits/editSchema';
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
    openSource: (decoder, photo, options) => decoder.openWorkingSource(photo, options),
};
const fullSources = {
    acquireSource: createSourceCache(),
    openSource: (decoder, photo, options) => decoder.openFullSource(photo, options),
};

/**
 * Returns `{source, error}` from `openSource`, both null while loading. It holds `source` in the cache of
 * `acquireSource` until that is no longer returned.
 */
function usePhotoSource(photo, edit, { openSource, acquireSource }) {
    const { decoder, engine, library } = useServices();
    const [result, setResult] = useState(LOADING);
    const photoId = photo?.id;
    // Only a RAW photo's source depends on its edit, so no other waits for the edit to load.
    const renderingVersion = photo?.format === 'raw' ? edit?.renderingVersion : RENDERING_VERSION;
    const key = photoId && renderingVersion ? `${photoId} ${renderingVersion}` : null;

    useEffect(() => {
        if (!key) {
            return undefined;
        }
        let isCurrent = true;
        const loadSource = async () =>
            openSource(decoder, await library.waitUntilReady(photoId), { edit: { renderingVersion } });
        const { sourcePromise, releaseSource } = acquireSource(key, loadSource);
        const resultPromise = sourcePromise.then(
            (source) => ({ key, source, error: null }),
            (error) => ({ key, source: null, error }),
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
    }, [acquireSource, decoder, engine, key, library, openSource, photoId, renderingVersion]);

    return result.key === key ? result : LOADING;
}

/**
 * Returns `{source, error}` for the screen-size copy of `photo` that renders `edit`, which may be null while it loads.
 * Without a `photo` it loads nothing.
 */
export function useWorkingSource(photo, edit) {
    return usePhotoSource(photo, edit, workingSources);
}

/** As `useWorkingSource`, but at full size, which is costly. */
export function useFullSource(photo, edit) {
    return usePhotoSource(photo, edit, fullSources);
}
