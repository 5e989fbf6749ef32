import { useMemo, useRef } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useStableCallback } from '../../hooks/useStableCallback';
import { createTapGesture } from '../slider/createTapGesture';
import { useEditor } from './useEditor';

// Below the distance at which an enclosing scroll view takes the touch, and above the jitter of a tap.
const DRAG_ACTIVATION_DISTANCE = 4;

/**
 * A two-dimensional drag that previews its changes and commits them as one step.
 * `startDrag(point)` returns null to ignore the touch, or `{getChanges(translation), tapChanges?, step?}`;
 * `tapChanges` are committed if the touch ends without moving. `onDoubleTap(point)` is optional.
 */
export function useEditGesture({ startDrag, onDoubleTap }) {
    const { previewEdit, commitEdit } = useEditor();
    const dragRef = useRef(null);

    const handleBegin = useStableCallback(({ x, y }) => {
        const drag = startDrag({ x, y });
        dragRef.current = drag && { ...drag, origin: { x, y }, changes: drag.tapChanges };
        if (drag?.tapChanges) {
            previewEdit(drag.tapChanges);
        }
    });
    const handleUpdate = useStableCallback(({ x, y }) => {
        const drag = dragRef.current;
        if (drag) {
            drag.changes = drag.getChanges({ x: x - drag.origin.x, y: y - drag.origin.y });
            previewEdit(drag.changes);
        }
    });
    const handleFinalize = useStableCallback(() => {
        const drag = dragRef.current;
        dragRef.current = null;
        if (drag?.changes) {
            commitEdit(drag.changes, drag.step);
        }
    });
    const handleDoubleTap = useStableCallback(({ x, y }) => {
        dragRef.current = null;
        previewEdit(null);
        onDoubleTap?.({ x, y });
    });

    // The editing rules and the engine run on the JavaScript thread, so the callbacks do too.
    return useMemo(
        () =>
            Gesture.Race(
                Gesture.Pan()
                    .runOnJS(true)
                    .maxPointers(1)
                    .minDistance(DRAG_ACTIVATION_DISTANCE)
                    .onBegin(handleBegin)
                    .onUpdate(handleUpdate)
                    .onFinalize(handleFinalize),
                createTapGesture(2, handleDoubleTap),
            ),
        [handleBegin, handleDoubleTap, handleFinalize, handleUpdate],
    );
}
