import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { palette } from '../../styles/theme';

/** Darkens the preview and fades out, once for each mount. */
export default function ShutterBlink() {
    const opacity = useSharedValue(0.8);
    const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

    useEffect(() => {
        opacity.set(withTiming(0, { duration: 220 }));
    }, [opacity]);

    return <Animated.View testID="shutter-blink" style={[StyleSheet.absoluteFill, styles.cover, animatedStyle]} />;
}

const styles = StyleSheet.create({
    cover: { backgroundColor: palette.darkroom },
});
