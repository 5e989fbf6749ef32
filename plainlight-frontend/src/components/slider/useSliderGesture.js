import { selectionAsync } from 'expo-haptics';
import debounce from 'lodash/debounce';
import { useLayoutEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStableCallback } from '../../hooks/useStableCallback';
import { snapToStep } from './adjustableValue';
import { createTapGesture } from './createTapGesture';

// A touch that travels vertically first belongs to the enclosing list.
const HORIZONTAL_ACTIVATION_DISTANCE = 5;
const VERTICAL_FAILURE_DISTANCE = 8;
// Reanimated drops an animated `text` after 2 s without a change, so React must have a paused value by then.
const DRAG_PAUSE_MS = 300;

function playHapticTick() {
    // A device without a haptic engine rejects, and the drag works without the tick.
    selectionAsync().catch(() => {});
}

/**
 * A relative horizontal drag, and a double tap that resets. `unitsPerPoint` is the value change per point of travel.
 * `animatedValue` follows the finger on the UI thread, however busy the JavaScript thread is. Each move calls
 * `onPreview(value)`, but React gets a new `renderedValue` only when a drag starts, pauses or ends.
 */
export function useSliderGesture({ value, min, max, step, defaultValue }, { unitsPerPoint, onPreview, onCommit }) {
    const animatedValue = useSharedValue(value);
    const dragOrigin = useSharedValue({ x: 0, value: 0 });
    const isDragging = useSharedValue(false);

    const [draggedValue, setDraggedValue] = useState(null);
    const renderDraggedValue = useMemo(() => debounce(setDraggedValue, DRAG_PAUSE_MS, { leading: true }), []);
    const previewDrag = useStableCallback((nextValue) => {
        renderDraggedValue(nextValue);
        onPreview?.(nextValue);
    });
    const commitValue = useStableCallback((nextValue) => {
        renderDraggedValue.cancel();
        onCommit(nextValue);
        setDraggedValue(null);
    });
    // The JavaScript thread lags behind the finger, so the values that it previews must not be written back.
    useLayoutEffect(() => {
        if (draggedValue === null) {
            animatedValue.set(value);
        }
    }, [animatedValue, value, draggedValue]);

    const gesture = useMemo(() => {
        const drag = Gesture.Pan()
            .maxPointers(1)
            .activeOffsetX([-HORIZONTAL_ACTIVATION_DISTANCE, HORIZONTAL_ACTIVATION_DISTANCE])
            .failOffsetY([-VERTICAL_FAILURE_DISTANCE, VERTICAL_FAILURE_DISTANCE])
            .onBegin((event) => {
                'worklet';
                dragOrigin.set({ x: event.absoluteX, value: animatedValue.get() });
            })
            .onStart(() => {
                'worklet';
                isDragging.set(true);
            })
            .onUpdate((event) => {
                'worklet';
                const origin = dragOrigin.get();
                const previousValue = animatedValue.get();
                const nextValue = snapToStep(origin.value + (event.absoluteX - origin.x) * unitsPerPoint, {
                    min,
                    max,
                    step,
                });
                if (nextValue === previousValue) {
                    return;
                }
                animatedValue.set(nextValue);
                scheduleOnRN(previewDrag, nextValue);
                const previousSide = Math.sign(previousValue - defaultValue);
                if (previousSide !== 0 && previousSide !== Math.sign(nextValue - defaultValue)) {
                    scheduleOnRN(playHapticTick);
                }
            })
            .onEnd(() => {
                'worklet';
                isDragging.set(false);
                scheduleOnRN(commitValue, animatedValue.get());
            });
        const doubleTap = createTapGesture(2, () => commitValue(defaultValue));
        return Gesture.Race(drag, doubleTap);
    }, [animatedValue, commitValue, defaultValue, dragOrigin, isDragging, max, min, previewDrag, step, unitsPerPoint]);

    return { gesture, animatedValue, renderedValue: draggedValue ?? value, isDragging };
}
