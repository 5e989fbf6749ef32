import clamp from 'lodash/clamp';
import range from 'lodash/range';
import { useEffect, useMemo, useRef } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { getListedPhoto } from '../../../photos/library/watchPhotoList';

export const LONG_PRESS_DELAY_MS = 400;
// A drag that goes this far sideways first selects, and one that goes this far up or down first scrolls.
const DIRECTION_THRESHOLD = 10;
const AUTO_SCROLL_ZONE_HEIGHT = 56;
const MAX_SCROLL_STEP = 18;

/** Returns the points to scroll by in one frame, for a finger at `y` of a list that is `height` tall. */
function getScrollStep(y, height) {
    const depth = Math.max(0, y - (height - AUTO_SCROLL_ZONE_HEIGHT)) - Math.max(0, AUTO_SCROLL_ZONE_HEIGHT - y);
    return MAX_SCROLL_STEP * clamp(depth / AUTO_SCROLL_ZONE_HEIGHT, -1, 1);
}

/**
 * Selects the photos from the tile where a drag starts to the one under the finger, and scrolls near an edge. A drag
 * starts after a long press, or sideways during a selection, where it deselects if its first tile was selected.
 * Returns `{gesture, isDragging()}`.
 */
export function useDragSelection(listRef, { list, rows, selection, height, getColumnIndex }) {
    const dragRef = useRef(null);
    useEffect(() => () => cancelAnimationFrame(dragRef.current?.frameId), []);

    function findRow(y) {
        const contentY = listRef.current.getAbsoluteLastScrollOffset() + y;
        const { startIndex, endIndex } = listRef.current.computeVisibleIndices();
        const rowIndex = range(startIndex, endIndex + 1).findLast(
            (index) => listRef.current.getLayout(index)?.y <= contentY,
        );
        return rows[rowIndex ?? startIndex];
    }

    const updateRange = useStableCallback(() => {
        const drag = dragRef.current;
        const row = findRow(drag.point.y);
        const index = row?.type === 'tiles' && row.offset + clamp(getColumnIndex(drag.point.x), 0, row.limit - 1);
        if (index !== false && index !== drag.index) {
            drag.index = index;
            drag.extendTo(index);
        }
    });

    function scrollNearEdge() {
        const drag = dragRef.current;
        const scrollStep = getScrollStep(drag.point.y, height);
        if (scrollStep !== 0) {
            const offset = Math.max(0, listRef.current.getAbsoluteLastScrollOffset() + scrollStep);
            listRef.current.scrollToOffset({ offset, animated: false });
            updateRange();
        }
        drag.frameId = requestAnimationFrame(scrollNearEdge);
    }

    const startDrag = useStableCallback(({ x, y, translationX, translationY }, { canDeselect }) => {
        const row = findRow(y - translationY);
        const columnIndex = getColumnIndex(x - translationX);
        const index = row?.offset + columnIndex;
        const photo = row?.type === 'tiles' && columnIndex < row.limit && getListedPhoto(list, index);
        if (photo) {
            const isSelected = !(canDeselect && selection.selectedIds?.has(photo.id));
            dragRef.current = { index, point: { x, y }, extendTo: selection.startRange(photo, index, isSelected) };
        }
    });

    const moveDrag = useStableCallback(({ x, y, translationY }) => {
        const drag = dragRef.current;
        if (drag) {
            drag.point = { x, y };
            updateRange();
            // A drag along the first or last row must not scroll.
            if (!drag.frameId && Math.abs(translationY) > DIRECTION_THRESHOLD) {
                scrollNearEdge();
            }
        }
    });

    const endDrag = useStableCallback(() => {
        cancelAnimationFrame(dragRef.current?.frameId);
        // The tile's own press can follow the release, and is part of the drag.
        setTimeout(() => {
            dragRef.current = null;
        }, 0);
    });

    const { isSelecting } = selection;
    const gesture = useMemo(() => {
        const createPan = (options) =>
            Gesture.Pan()
                .runOnJS(true)
                .maxPointers(1)
                .onStart((event) => startDrag(event, options))
                .onUpdate(moveDrag)
                .onEnd(endDrag);
        const thresholds = [-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD];
        return Gesture.Race(
            createPan({ canDeselect: false }).activateAfterLongPress(LONG_PRESS_DELAY_MS),
            createPan({ canDeselect: true }).enabled(isSelecting).activeOffsetX(thresholds).failOffsetY(thresholds),
        );
    }, [endDrag, isSelecting, moveDrag, startDrag]);

    return { gesture, isDragging: () => dragRef.current !== null };
}
