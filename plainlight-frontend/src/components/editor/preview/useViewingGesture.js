import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStableCallback } from '../../../hooks/useStableCallback';

const HOLD_DURATION_MS = 300;
const SWIPE_ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 72;
// A flick counts as the distance that it would cover in this time.
const VELOCITY_PROJECTION_S = 0.1;

/**
 * The gestures on the photo while no tool is active. A hold compares. A horizontal swipe moves the view that has
 * `swipeStyle`, and calls the async `onSwipe(indexOffset)`: 1 for the next photo, and -1 for the previous one.
 */
export function useViewingGesture({ canSwipe, onSwipe, onComparingChange }) {
    const translation = useSharedValue(0);
    const setComparing = useStableCallback(onComparingChange);
    const finishSwipe = useStableCallback(async (distance) => {
        if (Math.abs(distance) >= MIN_SWIPE_DISTANCE) {
            await onSwipe(-Math.sign(distance));
        }
        translation.set(withTiming(0));
    });

    const gesture = useMemo(() => {
        const hold = Gesture.LongPress()
            .runOnJS(true)
            .minDuration(HOLD_DURATION_MS)
            .onStart(() => setComparing(true))
            .onEnd(() => setComparing(false));
        const swipe = Gesture.Pan()
            .enabled(canSwipe)
            .maxPointers(1)
            .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
            .onUpdate((event) => {
                'worklet';
                translation.set(event.translationX);
            })
            .onEnd((event, isCompleted) => {
                'worklet';
                const distance = event.translationX + event.velocityX * VELOCITY_PROJECTION_S;
                scheduleOnRN(finishSwipe, isCompleted ? distance : 0);
            });
        return Gesture.Race(hold, swipe);
    }, [canSwipe, finishSwipe, setComparing, translation]);
    const swipeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translation.get() }] }));

    return { gesture, swipeStyle };
}
