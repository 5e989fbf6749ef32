import identity from 'lodash/identity';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Text } from 'react-native-paper';
import { useAnimatedStyle } from 'react-native-reanimated';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useStableCallback } from '../../hooks/useStableCallback';
import { CONTROL_FONT_SCALE_LIMIT, palette } from '../../styles/theme';
import { getAdjustableProps, snapToStep } from './adjustableValue';
import AnimatedValueText from './AnimatedValueText';
import { createTapGesture } from './createTapGesture';
import SliderTrack, { THUMB_SIZE } from './SliderTrack';
import TypedValueRow from './TypedValueRow';
import { useSliderGesture } from './useSliderGesture';

// The number's touch target spans the row's height, as the number alone is too small for a finger.
const NUMBER_TARGET_WIDTH = 56;

/**
 * A labeled slider for dark screens; `adjustableValue.js` lists the props of `control`. A drag may start anywhere on
 * the row, a tap on the track moves the thumb there, a tap on the number opens a text field, and a double tap restores
 * `defaultValue`. `onPreview(value)` fires during a gesture, and `onCommit(value)` once at its end. `trackColors` are
 * gradient stops. `convertTypedNumber` inverts a `formatValue` that shows another scale than the value's.
 * `caption` is a shorter text to show in place of `label`.
 */
export default function Slider({
    caption,
    fillOrigin,
    trackColors,
    disabled = false,
    canType = true,
    convertTypedNumber = identity,
    onPreview,
    onCommit,
    ...control
}) {
    const { label, value, min, max, step, defaultValue, unit, formatValue } = control;
    const [isTyping, setIsTyping] = useState(false);
    const [{ width, height }, handleLayout] = useLayoutSize();
    const travel = Math.max(1, width - THUMB_SIZE);
    const unitsPerPoint = (max - min) / travel;
    const { gesture, animatedValue, renderedValue, isDragging } = useSliderGesture(control, {
        unitsPerPoint,
        onPreview,
        onCommit,
    });
    const { mint, mutedOnDark } = palette;
    const valueColorStyle = useAnimatedStyle(() => ({
        color: animatedValue.get() === defaultValue ? mutedOnDark : mint,
    }));

    const handleTap = useStableCallback(({ x, y }) => {
        const tappedValue = snapToStep(min + (x - THUMB_SIZE / 2) * unitsPerPoint, control);
        const isOnThumb = Math.abs(tappedValue - value) < THUMB_SIZE * unitsPerPoint;
        if (canType && x > width - NUMBER_TARGET_WIDTH) {
            setIsTyping(true);
        } else if (y > height / 2 && !isOnThumb) {
            onCommit(tappedValue);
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

    function finishTyping(number) {
        setIsTyping(false);
        if (number !== null) {
            onCommit(snapToStep(convertTypedNumber(number), control));
        }
    }

    if (isTyping) {
        return <TypedValueRow control={control} onFinish={finishTyping} />;
    }

    const customActions = canType ? [{ name: 'Type a value', run: () => setIsTyping(true) }] : [];
    const accessibilityProps = disabled
        ? { 'aria-hidden': true, 'aria-disabled': true }
        : getAdjustableProps({ ...control, customActions, onCommit });
    return (
        <View {...accessibilityProps} style={[styles.slider, disabled && styles.disabled]} onLayout={handleLayout}>
            <View style={styles.captions}>
                <Text variant="bodyMedium" maxFontSizeMultiplier={CONTROL_FONT_SCALE_LIMIT} style={styles.caption}>
                    {caption ?? label}
                </Text>
                <AnimatedValueText
                    animatedValue={animatedValue}
                    value={renderedValue}
                    min={min}
                    step={step}
                    unit={unit}
                    formatValue={formatValue}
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
                        fillOrigin={fillOrigin ?? defaultValue}
                        travel={travel}
                        colors={trackColors}
                    />
                )}
            </View>
            {!disabled && touchArea}
        </View>
    );
}

const styles = StyleSheet.create({
    slider: { paddingTop: 3 },
    disabled: { opacity: 0.35 },
    // Where a narrow row has no room for both, the number moves under the caption.
    captions: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'flex-end',
        alignItems: 'center',
        paddingHorizontal: THUMB_SIZE / 2,
    },
    caption: { flexGrow: 1, flexShrink: 1 },
    trackArea: { height: 25 },
});
