import { useEffect, useState } from 'react';
import { useServices } from './useServices';

const LOADING = { source: null, error: null };

/**
 * Returns `{source, error}` from `openSource(decoder, photo)`, both null while loading. It holds `source` in the cache
 * of `acquireSource` until that is no longer returned. Both functions must be stable.
 */
export function usePhotoSource(photoId, { openSource, acquireSource }) {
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
