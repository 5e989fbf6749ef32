import noop from 'lodash/noop';
import { useEffect, useState } from 'react';
import { RENDERING_VERSION } from '../edits/editSchema';
import { useServices } from './useServices';

const LOADING = { source: null, error: null };

/**
 * Returns `acquireSource(key, openSource)`, which gives `{sourcePromise, releaseSource}`. Callers with the same `key`
 * share one source, which is disposed after its last release unless it is acquired again in the same tick.
 * That release also aborts the signal that `openSource` was given.
 */
export function createSourceCache() {
    const entriesByKey = new Map();

    function createEntry(openSource) {
        const controller = new AbortController();
        return { controller, sourcePromise: openSource(controller.signal), referenceCount: 0 };
    }

    return function acquireSource(key, openSource) {
        const entry = entriesByKey.get(key) ?? createEntry(openSource);
        entriesByKey.set(key, entry);
        entry.referenceCount++;

        async function releaseSource() {
            await Promise.resolve();
            entry.referenceCount--;
            if (entry.referenceCount === 0) {
                entriesByKey.delete(key);
                entry.controller.abort();
                const source = await entry.sourcePromise.catch(noop);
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

// Only a RAW photo's source depends on its edit.
function getRenderingVersion(photo, edit) {
    return photo?.format === 'raw' && edit ? edit.renderingVersion : RENDERING_VERSION;
}

function getSourceKey(photoId, renderingVersion) {
    return photoId ? `${photoId} ${renderingVersion}` : null;
}

function acquirePhotoSource({ decoder, library }, { openSource, acquireSource }, photoId, renderingVersion) {
    return acquireSource(getSourceKey(photoId, renderingVersion), async (signal) =>
        openSource(decoder, await library.waitUntilReady(photoId), { edit: { renderingVersion }, signal }),
    );
}

/** Returns `{sourcePromise, releaseSource}` for the source that `useWorkingSource` gives for the same arguments. */
export function acquireWorkingSource(services, photo, edit) {
    return acquirePhotoSource(services, workingSources, photo.id, getRenderingVersion(photo, edit));
}

/** Returns `{source, error}`, both null while loading. It holds `source` in `sources` until it no longer returns it. */
function usePhotoSource(photo, edit, sources) {
    const services = useServices();
    const [result, setResult] = useState(LOADING);
    const photoId = photo?.id;
    const renderingVersion = getRenderingVersion(photo, edit);
    const key = getSourceKey(photoId, renderingVersion);
    // Until a RAW photo's edit has loaded, its likely source is held, which keeps it across screens, but not returned.
    const awaitsEdit = photo?.format === 'raw' && !edit;

    useEffect(() => {
        if (!key) {
            return undefined;
        }
        let isCurrent = true;
        const { sourcePromise, releaseSource } = acquirePhotoSource(services, sources, photoId, renderingVersion);
        const resultPromise = sourcePromise.then(
            (source) => ({ key, source, error: null }),
            (error) => ({ key, source: null, error }),
        );
        resultPromise.then(async (loadedResult) => {
            // Decoding can finish in the background, and a source's first frame builds its maps on the GPU.
            await services.engine.waitUntilAvailable();
            if (isCurrent) {
                setResult(loadedResult);
            }
        });
        return () => {
            isCurrent = false;
            setResult(LOADING);
            releaseSource();
        };
    }, [key, photoId, renderingVersion, services, sources]);

    return result.key === key && !awaitsEdit ? result : LOADING;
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
