import { useCallback, useEffect, useRef, useState } from 'react';
import { useServices } from '../../../hooks/useServices';
import { watchPhotoList } from '../../../photos/library/watchPhotoList';

const LOADING_LIST = { query: null, dates: [], count: 0, pages: new Map(), isCounted: false, isLoading: true };

/**
 * Returns the list of `watchPhotoList` with its `query`, `isLoading`, `error`, `retry` and `showIndex`. After `query`
 * changes, the previous list stays until the new one has loaded.
 */
export function usePhotoList(query) {
    const { library } = useServices();
    const watcherRef = useRef(null);
    const [list, setList] = useState(LOADING_LIST);
    const [attemptCount, setAttemptCount] = useState(1);

    useEffect(() => {
        watcherRef.current = watchPhotoList(library, query, {
            onList: (loadedList) => setList({ ...loadedList, query }),
            onError: (error) => setList({ ...LOADING_LIST, isLoading: false, error }),
        });
        return watcherRef.current.stopWatching;
    }, [attemptCount, library, query]);

    return {
        ...list,
        showIndex: useCallback((index) => watcherRef.current.showIndex(index), []),
        retry: () => setAttemptCount(attemptCount + 1),
    };
}
