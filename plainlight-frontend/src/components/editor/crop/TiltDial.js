import range from 'lodash/range';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { MAX_TILT_DEG } from '../../../edits/crop/cropGeometry';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { MIN_TARGET_SIZE, palette } from '../../../styles/theme';
import { getAdjustableProps, snapToStep } from '../../slider/adjustableValue';
import AnimatedValueText from '../../slider/AnimatedValueText';
import { createTapGesture } from '../../slider/createTapGesture';
import TypedValueRow from '../../slider/TypedValueRow';
import { useSliderGesture } from '../../slider/useSliderGesture';

const TILT_RANGE = { min: -MAX_TILT_DEG, max: MAX_TILT_DEG, step: 0.1, defaultValue: 0, unit: '°' };
const POINTS_PER_DEGREE = 8;
const TICK_WIDTH = 1;

/** A ruler that slides under a fixed needle. A tap on its number opens a text field, as on a Slider. */
export default function TiltDial({ value, onPreview, onCommit }) {
    const control = { ...TILT_RANGE, label: 'Straighten', value };
    const [isTyping, setIsTyping] = useState(false);
    const [{ width }, handleLayout] = useLayoutSize();
    const { gesture, animatedValue, renderedValue } = useSliderGesture(control, {
        unitsPerPoint: -1 / POINTS_PER_DEGREE,
        onPreview,
        onCommit,
    });
    const rulerStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: -animatedValue.get() * POINTS_PER_DEGREE }],
    }));

    const numberTap = createTapGesture(1, ({ x }) => setIsTyping(Math.abs(x - width / 2) < MIN_TARGET_SIZE));

    function finishTyping(number) {
        setIsTyping(false);
        if (number !== null) {
            onCommit(snapToStep(number, control));
        }
    }

    if (isTyping) {
        return <TypedValueRow control={control} onFinish={finishTyping} />;
    }

    const customActions = [{ name: 'Type a value', run: () => setIsTyping(true) }];
    return (
        <GestureDetector gesture={Gesture.Exclusive(gesture, numberTap)} touchAction="pan-y">
            <View
                {...getAdjustableProps({ ...control, customActions, onCommit })}
                style={styles.dial}
                onLayout={handleLayout}
            >
                <AnimatedValueText
                    {...TILT_RANGE}
                    animatedValue={animatedValue}
                    value={renderedValue}
                    textAlign="center"
                    style={styles.valueText}
                />
                <Animated.View style={[styles.ruler, rulerStyle]}>{TICKS}</Animated.View>
                <View style={styles.needle} />
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    dial: { alignItems: 'center', marginHorizontal: 16, paddingTop: 4, overflow: 'hidden' },
    valueText: { color: palette.mint },
    ruler: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: POINTS_PER_DEGREE - TICK_WIDTH,
        width: 2 * MAX_TILT_DEG * POINTS_PER_DEGREE + TICK_WIDTH,
        height: 36,
    },
    tick: { width: TICK_WIDTH, height: 10, backgroundColor: palette.track },
    majorTick: { height: 16, backgroundColor: palette.mutedOnDark },
    zeroTick: { height: 24, backgroundColor: palette.white },
    needle: { position: 'absolute', bottom: 4, width: 3, height: 28, borderRadius: 2, backgroundColor: palette.mint },
});

// Constant elements, so React skips them on each render.
const TICKS = range(-MAX_TILT_DEG, MAX_TILT_DEG + 1).map((degrees) => (
    <View
        key={degrees}
        style={[styles.tick, degrees % 5 === 0 && styles.majorTick, degrees === 0 && styles.zeroTick]}
    />
));
