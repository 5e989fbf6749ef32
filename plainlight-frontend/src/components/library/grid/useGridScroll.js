import { useEffect, useRef } from 'react';
import { useStableCallback } from '../../../hooks/useStableCallback';

function findRowIndex(rows, matchesId) {
    return rows.findIndex((row) => row.type === 'tiles' && row.photos.some(({ id }) => matchesId(id)));
}

/**
 * Scrolls the list of `rows` that is given `listRef`. When `scrollKey` or the set `newIds` changes, it goes to the
 * first new photo, or else to the top. When `viewedId` changes, that photo is brought into view.
 */
export function useGridScroll(rows, { scrollKey, newIds, viewedId }) {
    const listRef = useRef(null);

    const scrollToStart = useStableCallback(() => {
        const rowIndex = findRowIndex(rows, (id) => newIds?.has(id));
        if (rowIndex > 1) {
            listRef.current?.scrollToIndex({ index: rowIndex - 1, animated: false });
        } else {
            listRef.current?.scrollToOffset({ offset: 0, animated: false });
        }
    });
    useEffect(scrollToStart, [scrollToStart, scrollKey, newIds]);

    const revealViewedPhoto = useStableCallback(() => {
        if (!viewedId || !listRef.current) {
            return;
        }
        const rowIndex = findRowIndex(rows, (id) => id === viewedId);
        const { startIndex, endIndex } = listRef.current.computeVisibleIndices();
        if (rowIndex !== -1 && (rowIndex < startIndex || rowIndex > endIndex)) {
            listRef.current.scrollToIndex({ index: rowIndex, viewPosition: 0.5, animated: false });
        }
    });
    useEffect(revealViewedPhoto, [revealViewedPhoto, viewedId]);

    return { listRef, revealViewedPhoto };
}
