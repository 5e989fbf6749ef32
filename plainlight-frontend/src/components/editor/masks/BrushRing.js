import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { palette } from '../../../styles/theme';

/**
 * Outlines the brush, or with `isCore` its unfeathered part. `brushCursor` is a shared value that holds
 * `{x, y, size, feather}`, or null to hide it.
 */
export default function BrushRing({ brushCursor, isCore = false }) {
    const ringStyle = useAnimatedStyle(() => {
        const { x, y, size, feather } = brushCursor.get() ?? { x: 0, y: 0, size: 0, feather: 0 };
        const diameter = isCore ? size * (1 - feather / 100) : size;
        return {
            opacity: diameter > 0 ? 1 : 0,
            width: diameter,
            height: diameter,
            transform: [{ translateX: x - diameter / 2 }, { translateY: y - diameter / 2 }],
        };
    });
    return <Animated.View style={[styles.ring, ringStyle]} />;
}

const styles = StyleSheet.create({
    ring: {
        position: 'absolute',
        left: 0,
        top: 0,
        borderRadius: 999,
        borderWidth: 1,
        borderColor: palette.white,
        boxShadow: '0 0 2px rgba(0, 0, 0, 0.8)',
    },
});
