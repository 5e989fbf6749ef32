import { useEffect, useLayoutEffect, useState } from 'react';
import { useServices } from '../../../hooks/useServices';
import { findRowIndex } from './gridRows';

function scrollIntoView(flashList, index) {
    const { startIndex, endIndex } = flashList.computeVisibleIndices();
    if (index < startIndex || index > endIndex) {
        flashList.scrollToIndex({ index, viewPosition: 0.5, animated: false });
    }
}

/**
 * Returns the scrolling props of the FlashList of `rows`. The list loads the photos that come into view, and returns
 * to the top for a new query. The newest of `revealedIds` is brought into view, and `onRevealed` must then clear them.
 */
export function useGridScroll(listRef, { list, rows, revealedIds, onRevealed }) {
    const { library } = useServices();
    const [isLaidOut, setIsLaidOut] = useState(false);
    const { query, isCounted } = list;

    useLayoutEffect(() => {
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }, [listRef, query]);

    // New rows start the search again, because a new photo can reach the database before it reaches the list.
    useEffect(() => {
        let isCurrent = true;
        async function revealPhoto() {
            const [photo] = await library.listPhotos({ ...query, photoIds: revealedIds }, { limit: 1 });
            const rowIndex = photo ? findRowIndex(rows, await library.findPhotoIndex(query, photo)) : null;
            if (!isCurrent || rowIndex === -1) {
                return;
            }
            onRevealed();
            if (photo) {
                scrollIntoView(listRef.current, rowIndex);
            }
        }
        if (revealedIds && isCounted && isLaidOut) {
            revealPhoto().catch((error) => console.warn('Finding a photo in the grid failed', error));
        }
        return () => {
            isCurrent = false;
        };
    }, [isCounted, isLaidOut, library, listRef, onRevealed, query, revealedIds, rows]);

    function loadVisiblePhotos() {
        list.showIndex(rows[listRef.current?.getFirstVisibleIndex()]?.offset ?? 0);
    }

    function handleLoad() {
        setIsLaidOut(true);
        loadVisiblePhotos();
    }

    return { onLoad: handleLoad, onScroll: loadVisiblePhotos };
}
