import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { palette } from '../../../styles/theme';

// A few clipped pixels, such as lamps and reflections, are normal.
const MIN_CLIPPED_FRACTION = 0.005;

/** A dot that takes `color` while the shared value `clippedFraction` is significant. */
export default function ClippingIndicator({ clippedFraction, color }) {
    const idleColor = palette.track;
    const style = useAnimatedStyle(() => ({
        backgroundColor: clippedFraction.get() >= MIN_CLIPPED_FRACTION ? color : idleColor,
    }));
    return <Animated.View style={[styles.dot, style]} />;
}

const styles = StyleSheet.create({
    dot: { width: 6, height: 6, borderRadius: 3 },
});
