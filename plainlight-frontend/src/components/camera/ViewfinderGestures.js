import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const LONG_PRESS_DURATION_MS = 500;
const DRAG_THRESHOLD = 10;
const DRAG_POINTS_PER_EV = 72;
const METERING_ACTIONS = [
    { name: 'activate', label: 'Focus on the center' },
    { name: 'longpress', label: 'Lock focus and exposure' },
];

/** The touch layer around the preview. Every callback sets React state, so all gestures run on the JavaScript thread. */
export default function ViewfinderGestures({
    size,
    canMeter,
    onTouch,
    onTap,
    onLongPress,
    onExposureDrag,
    onPinch,
    children,
}) {
    const createPoint = ({ x, y }) => ({ x, y, offsetX: x - size.width / 2, offsetY: y - size.height / 2 });

    const tap = Gesture.Tap()
        .runOnJS(true)
        .enabled(canMeter)
        .maxDuration(LONG_PRESS_DURATION_MS)
        .maxDistance(DRAG_THRESHOLD)
        .onStart((event) => onTap(createPoint(event)));
    const longPress = Gesture.LongPress()
        .runOnJS(true)
        .enabled(canMeter)
        .minDuration(LONG_PRESS_DURATION_MS)
        .maxDistance(DRAG_THRESHOLD)
        .onStart((event) => onLongPress(createPoint(event)));
    const verticalDrag = Gesture.Pan()
        .runOnJS(true)
        .maxPointers(1)
        .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .failOffsetX([-2 * DRAG_THRESHOLD, 2 * DRAG_THRESHOLD])
        // Every touch begins this gesture, whichever one it turns out to be.
        .onBegin(onTouch)
        .onChange(({ changeY }) => onExposureDrag(-changeY / DRAG_POINTS_PER_EV));
    const pinch = Gesture.Pinch()
        .runOnJS(true)
        .onChange(({ scaleChange }) => onPinch(scaleChange));

    function handleAccessibilityAction({ nativeEvent }) {
        onTouch();
        const meterAtPoint = nativeEvent.actionName === 'longpress' ? onLongPress : onTap;
        meterAtPoint(createPoint({ x: size.width / 2, y: size.height / 2 }));
    }

    return (
        <GestureDetector gesture={Gesture.Race(pinch, verticalDrag, longPress, tap)}>
            <View
                accessible
                role="img"
                aria-label="Viewfinder"
                accessibilityActions={canMeter ? METERING_ACTIONS : []}
                onAccessibilityAction={handleAccessibilityAction}
                collapsable={false}
                style={StyleSheet.absoluteFill}
            >
                {children}
            </View>
        </GestureDetector>
    );
}
