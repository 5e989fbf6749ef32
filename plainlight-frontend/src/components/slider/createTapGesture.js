import { Gesture } from 'react-native-gesture-handler';

const MAX_TAP_DISTANCE = 20;
const MAX_TAP_INTERVAL_MS = 250;

/** Returns a gesture that calls `onTap(event)` on the JavaScript thread after `tapCount` taps. */
export function createTapGesture(tapCount, onTap) {
    return Gesture.Tap()
        .runOnJS(true)
        .numberOfTaps(tapCount)
        .maxDelay(MAX_TAP_INTERVAL_MS)
        .maxDistance(MAX_TAP_DISTANCE)
        .onStart(onTap);
}
