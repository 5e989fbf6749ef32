import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Text } from 'react-native-paper';
import { useAnimatedStyle } from 'react-native-reanimated';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useStableCallback } from '../../hooks/useStableCallback';
import { palette, sharedStyles } from '../../styles/theme';
import AnimatedValueText from './AnimatedValueText';
import { createTapGesture } from './createTapGesture';
import SliderTrack, { THUMB_SIZE } from './SliderTrack';
import { snapToStep } from './snapToStep';
import { useAdjustableValue } from './useAdjustableValue';
import { useSliderGesture } from './useSliderGesture';

/**
 * A labeled slider for dark screens. A drag may start anywhere on the row, a tap on the track moves the thumb there,
 * and a double tap restores `defaultValue`. `onPreview(value)` fires during a gesture, and `onCommit(value)` once at
 * its end. `trackColors` are gradient stops.
 */
export default function Slider({
    label,
    value,
    min,
    max,
    step,
    defaultValue,
    fillOrigin = defaultValue,
    unit,
    trackColors,
    onPreview,
    onCommit,
}) {
    const [{ width, height }, handleLayout] = useLayoutSize();
    const travel = Math.max(1, width - THUMB_SIZE);
    const unitsPerPoint = (max - min) / travel;
    const range = { min, max, step, defaultValue };
    const adjustableValue = useAdjustableValue({ ...range, label, value, unit, onPreview, onCommit });
    const { gesture, animatedValue, renderedValue, isDragging } = useSliderGesture(adjustableValue, {
        ...range,
        unitsPerPoint,
        onPreview,
    });
    const { mint, mutedOnDark } = palette;
    const valueColorStyle = useAnimatedStyle(() => ({
        color: animatedValue.get() === defaultValue ? mutedOnDark : mint,
    }));

    const handleTap = useStableCallback(({ x, y }) => {
        const tappedValue = snapToStep(min + (x - THUMB_SIZE / 2) * unitsPerPoint, range);
        const isOnThumb = Math.abs(tappedValue - value) < THUMB_SIZE * unitsPerPoint;
        if (y > height / 2 && !isOnThumb) {
            adjustableValue.commitValue(tappedValue);
        }
    });
    // GestureDetector reconfigures its native handlers whenever it renders, and every commit renders every slider.
    const touchArea = useMemo(
        () => (
            <GestureDetector gesture={Gesture.Exclusive(gesture, createTapGesture(1, handleTap))} touchAction="pan-y">
                <View style={StyleSheet.absoluteFill} />
            </GestureDetector>
        ),
        [gesture, handleTap],
    );

    return (
        <View {...adjustableValue.accessibilityProps} style={styles.slider} onLayout={handleLayout}>
            <View style={styles.captions}>
                <Text variant="bodyMedium" style={sharedStyles.fill}>
                    {label}
                </Text>
                <AnimatedValueText
                    animatedValue={animatedValue}
                    value={renderedValue}
                    min={min}
                    step={step}
                    unit={unit}
                    textAlign="right"
                    style={valueColorStyle}
                />
            </View>
            <View style={styles.trackArea}>
                {width > 0 && (
                    <SliderTrack
                        animatedValue={animatedValue}
                        isDragging={isDragging}
                        min={min}
                        max={max}
                        fillOrigin={fillOrigin}
                        travel={travel}
                        colors={trackColors}
                    />
                )}
            </View>
            {touchArea}
        </View>
    );
}

const styles = StyleSheet.create({
    slider: { paddingVertical: 5 },
    captions: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: THUMB_SIZE / 2 },
    trackArea: { height: 26 },
});
