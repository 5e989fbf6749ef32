import { useEffect, useState } from 'react';
import { useServices } from './useServices';

const LOADING = { source: null, error: null };

/** Returns `{source, error}` for the screen-size copy of `photo`; both are null while it loads. It owns `source`. */
export function useWorkingSource(photo) {
    const { decoder, library } = useServices();
    const [result, setResult] = useState(LOADING);
    const photoId = photo?.id;

    useEffect(() => {
        if (!photoId) {
            return undefined;
        }
        let isCurrent = true;
        const resultPromise = library
            .waitUntilReady(photoId)
            .then((readyPhoto) => decoder.openWorkingSource(readyPhoto))
            .then(
                (source) => ({ photoId, source, error: null }),
                (error) => ({ photoId, source: null, error }),
            );
        resultPromise.then((loadedResult) => isCurrent && setResult(loadedResult));
        return () => {
            isCurrent = false;
            setResult(LOADING);
            resultPromise.then(({ source }) => source?.dispose());
        };
    }, [decoder, library, photoId]);

    return result.photoId === photoId ? result : LOADING;
}
