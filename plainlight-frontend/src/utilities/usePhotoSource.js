import { useEffect, useState } from 'react';
import { useServices } from './useServices';

const LOADING = { source: null, error: null };

/**
 * Returns `{source, error}`, both null while loading, and disposes `source` when it is no longer returned.
 * `openSource(decoder, photo)` must keep its identity between renders.
 */
export function usePhotoSource(photoId, openSource) {
    const { decoder, engine, library } = useServices();
    const [result, setResult] = useState(LOADING);

    useEffect(() => {
        if (!photoId) {
            return undefined;
        }
        let isCurrent = true;
        const resultPromise = library
            .waitUntilReady(photoId)
            .then((photo) => openSource(decoder, photo))
            .then(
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
            resultPromise.then(({ source }) => source?.dispose());
        };
    }, [decoder, engine, library, openSource, photoId]);

    return result.photoId === photoId ? result : LOADING;
}
