import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { useServices } from '../../../hooks/useServices';
import { findRowIndex } from './gridRows';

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

    const scrollToPhoto = useEffectEvent((photoIndex) => {
        const rowIndex = findRowIndex(rows, photoIndex);
        const visibleRows = listRef.current?.computeVisibleIndices();
        if (visibleRows && rowIndex >= 0 && (rowIndex < visibleRows.startIndex || rowIndex > visibleRows.endIndex)) {
            listRef.current.scrollToIndex({ index: rowIndex, viewPosition: 0.5, animated: false });
        }
    });

    useEffect(() => {
        async function revealPhoto() {
            const [photo] = await library.listPhotos({ ...query, photoIds: revealedIds }, { limit: 1 });
            if (photo) {
                scrollToPhoto(await library.findPhotoIndex(query, photo));
            }
        }
        if (revealedIds && isCounted && isLaidOut) {
            onRevealed();
            revealPhoto().catch((error) => console.warn('Finding a photo in the grid failed', error));
        }
    }, [isCounted, isLaidOut, library, onRevealed, query, revealedIds]);

    function loadVisiblePhotos() {
        list.showIndex(rows[listRef.current?.getFirstVisibleIndex()]?.offset ?? 0);
    }

    return { onLoad: () => setIsLaidOut(true), onScroll: loadVisiblePhotos };
}
