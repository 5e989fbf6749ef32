import { useMemo, useRef } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useStableCallback } from '../../../hooks/useStableCallback';

/**
 * Returns a gesture that follows one finger. `startDrag(point)` returns `{move(point), finish(), cancel()}`.
 * The gesture only observes touches and never activates, so a second finger can start a pinch at any time.
 * That cancels the drag.
 */
export function useOneFingerDrag(startDrag) {
    const dragRef = useRef(null);

    const endDrag = useStableCallback((methodName) => {
        const drag = dragRef.current;
        dragRef.current = null;
        drag?.[methodName]();
    });
    const handleTouchesDown = useStableCallback(({ allTouches }) => {
        endDrag('cancel');
        if (allTouches.length === 1) {
            dragRef.current = startDrag(allTouches[0]);
        }
    });
    const handleTouchesMove = useStableCallback(({ changedTouches }) => dragRef.current?.move(changedTouches[0]));

    // The editing rules and the engine run on the JavaScript thread, so the callbacks do too.
    return useMemo(
        () =>
            Gesture.Pan()
                .withTestId('mask-drag')
                .runOnJS(true)
                .manualActivation(true)
                .onTouchesDown(handleTouchesDown)
                .onTouchesMove(handleTouchesMove)
                .onTouchesUp(() => endDrag('finish'))
                .onTouchesCancelled(() => endDrag('cancel')),
        [endDrag, handleTouchesDown, handleTouchesMove],
    );
}
