import { memo } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { CONTROL_FONT_SCALE_LIMIT, fontFamilies } from '../../styles/theme';
import { formatControlValue } from './adjustableValue';

// In points at the default font scale. A TextInput does not resize reliably for text that the UI thread sets.
const TEXT_SIZE = { width: 52, height: 20 };
const CUSTOM_TEXT_WIDTH = 72;

// The content of a Text is its children, which only React can change.
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

/** Shows `value`, and between React's renders follows `animatedValue` on the UI thread. */
function AnimatedValueText({ animatedValue, value, min, step, unit, formatValue, textAlign, style }) {
    const fontScale = Math.min(useWindowDimensions().fontScale, CONTROL_FONT_SCALE_LIMIT);
    const width = formatValue ? CUSTOM_TEXT_WIDTH : TEXT_SIZE.width;
    const layoutStyle = { width: width * fontScale, minHeight: TEXT_SIZE.height * fontScale, textAlign };
    const format = { min, step, unit, formatValue };
    const animatedProps = useAnimatedProps(() => ({ text: formatControlValue(format, animatedValue.get()) }));

    return (
        <View aria-hidden style={styles.container}>
            <AnimatedTextInput
                testID="slider-value"
                readOnly
                aria-disabled
                // A controlled input would write each rendered `value` over the UI thread's newer text.
                defaultValue={formatControlValue(format, value)}
                animatedProps={animatedProps}
                maxFontSizeMultiplier={CONTROL_FONT_SCALE_LIMIT}
                style={[styles.text, layoutStyle, style]}
            />
        </View>
    );
}

// Every commit renders every slider.
export default memo(AnimatedValueText);

const styles = StyleSheet.create({
    container: { pointerEvents: 'none' },
    text: { padding: 0, fontFamily: fontFamilies.bold, fontSize: 14, fontVariant: ['tabular-nums'] },
});
