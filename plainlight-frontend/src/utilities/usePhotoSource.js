import { useEffect, useState } from 'react';
import { createSourceCache } from './createSourceCache';
import { useServices } from './useServices';

const LOADING = { source: null, error: null };

// The Editor takes over the source of Photo detail, and so neither decodes nor analyzes the photo again.
const acquireSource = createSourceCache();

/**
 * Returns `{source, error}` from `decoder[methodName](photo)`, both null while loading. It releases `source` when
 * that is no longer returned.
 */
export function usePhotoSource(photoId, methodName) {
    const { decoder, engine, library } = useServices();
    const [result, setResult] = useState(LOADING);

    useEffect(() => {
        if (!photoId) {
            return undefined;
        }
        let isCurrent = true;
        const openSource = async () => decoder[methodName](await library.waitUntilReady(photoId));
        const { sourcePromise, releaseSource } = acquireSource(`${methodName} ${photoId}`, openSource);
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
    }, [decoder, engine, library, methodName, photoId]);

    return result.photoId === photoId ? result : LOADING;
}
