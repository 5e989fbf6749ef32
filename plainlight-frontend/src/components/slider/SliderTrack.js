import times from 'lodash/times';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolateColor, useAnimatedStyle } from 'react-native-reanimated';
import { palette, sharedStyles } from '../../styles/theme';

export const THUMB_SIZE = 20;
const DRAGGED_THUMB_SCALE = 1.25;
const GRADIENT_SEGMENT_COUNT = 32;

function listGradientColors(colors) {
    const stops = colors.map((_, index) => (index * (GRADIENT_SEGMENT_COUNT - 1)) / (colors.length - 1));
    return times(GRADIENT_SEGMENT_COUNT, (index) => interpolateColor(index, stops, colors));
}

/** `travel` is the distance in points between the thumb's positions at `min` and `max`. */
function SliderTrack({ animatedValue, isDragging, min, max, fillOrigin, travel, colors }) {
    const pointsPerUnit = travel / (max - min);
    const originOffset = (fillOrigin - min) * pointsPerUnit;

    const thumbStyle = useAnimatedStyle(() => ({
        transform: [
            { translateX: (animatedValue.get() - min) * pointsPerUnit },
            { scale: isDragging.get() ? DRAGGED_THUMB_SCALE : 1 },
        ],
    }));
    const fillStyle = useAnimatedStyle(() => {
        const signedWidth = (animatedValue.get() - fillOrigin) * pointsPerUnit;
        return { left: originOffset + Math.min(0, signedWidth), width: Math.abs(signedWidth) };
    });

    return (
        <View style={styles.container}>
            {colors ? (
                <View style={styles.gradient}>
                    {listGradientColors(colors).map((backgroundColor, index) => (
                        <View key={index} style={[sharedStyles.fill, { backgroundColor }]} />
                    ))}
                </View>
            ) : (
                <View style={styles.track}>
                    <Animated.View style={[styles.fill, fillStyle]} />
                </View>
            )}
            {fillOrigin > min && fillOrigin < max && <View style={[styles.tick, { left: originOffset - 1 }]} />}
            <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
    );
}

export default memo(SliderTrack);

const styles = StyleSheet.create({
    container: { flex: 1, justifyContent: 'center', marginHorizontal: THUMB_SIZE / 2 },
    track: { height: 2, borderRadius: 1, backgroundColor: palette.track },
    fill: { position: 'absolute', height: 2, backgroundColor: palette.mint },
    gradient: { flexDirection: 'row', height: 4, borderRadius: 2, overflow: 'hidden' },
    tick: { position: 'absolute', width: 2, height: 10, borderRadius: 1, backgroundColor: palette.track },
    thumb: {
        position: 'absolute',
        left: -THUMB_SIZE / 2,
        width: THUMB_SIZE,
        height: THUMB_SIZE,
        borderRadius: THUMB_SIZE / 2,
        backgroundColor: palette.white,
    },
});
