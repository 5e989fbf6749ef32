import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { MIN_TARGET_SIZE, palette, sharedStyles } from '../../../styles/theme';
import { useEditor } from '../useEditor';

const MOVE_DISTANCE = 16;
const MOVE_OFFSETS = {
    'Move left': { x: -MOVE_DISTANCE, y: 0 },
    'Move right': { x: MOVE_DISTANCE, y: 0 },
    'Move up': { x: 0, y: -MOVE_DISTANCE },
    'Move down': { x: 0, y: MOVE_DISTANCE },
};
const MOVE_ACTIONS = Object.keys(MOVE_OFFSETS).map((name) => ({ name, label: name }));

/**
 * The dot at `markerPoints[index]` of the shared value `projection`. With `onMove(offset)` it is a handle, which
 * screen readers move by actions. Touches go to the preview's gesture.
 */
export default function MaskHandle({ label, projection, index, isPrimary, onMove }) {
    const { photoRect } = useEditor();
    const positionStyle = useAnimatedStyle(() => {
        const { left, top, width, height } = photoRect.get();
        const point = projection.get().markerPoints[index];
        const { x, y } = point ?? { x: 0, y: 0 };
        return {
            opacity: point ? 1 : 0,
            transform: [{ translateX: left + x * width }, { translateY: top + y * height }],
        };
    });
    const accessibilityProps = onMove && {
        accessible: true,
        role: 'img',
        'aria-label': `${label} handle`,
        accessibilityActions: MOVE_ACTIONS,
        onAccessibilityAction: ({ nativeEvent }) => onMove(MOVE_OFFSETS[nativeEvent.actionName]),
    };
    return (
        <Animated.View {...accessibilityProps} style={[sharedStyles.centered, styles.target, positionStyle]}>
            <View style={[styles.dot, onMove ? styles.handle : styles.marker, isPrimary && styles.primary]} />
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    target: {
        position: 'absolute',
        left: -MIN_TARGET_SIZE / 2,
        top: -MIN_TARGET_SIZE / 2,
        width: MIN_TARGET_SIZE,
        height: MIN_TARGET_SIZE,
    },
    dot: { borderRadius: 11, borderWidth: 1.5, borderColor: palette.darkroom, backgroundColor: palette.white },
    marker: { width: 10, height: 10 },
    handle: { width: 17, height: 17 },
    primary: { width: 21, height: 21, backgroundColor: palette.mint },
});
