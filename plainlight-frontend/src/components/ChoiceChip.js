import { Pressable, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { BAR_FONT_SCALE_LIMIT, MIN_TARGET_SIZE, sharedStyles } from '../styles/theme';

/**
 * A pill inside a full-size touch target. It is a radio button if `selected` is given, and a button otherwise.
 * `width` fixes the pill's width in a row that has no room for large text to widen it.
 */
export default function ChoiceChip({
    label,
    accessibilityLabel = label,
    selected,
    disabled = false,
    width,
    ...pressableProps
}) {
    const { colors } = useTheme();
    return (
        <Pressable
            role={selected === undefined ? 'button' : 'radio'}
            aria-label={accessibilityLabel}
            aria-checked={selected}
            disabled={disabled}
            style={({ pressed }) => [styles.target, pressed && sharedStyles.pressed, disabled && styles.disabled]}
            {...pressableProps}
        >
            <View
                style={[
                    styles.pill,
                    width ? { width } : styles.padded,
                    { backgroundColor: selected ? colors.primary : colors.secondaryContainer },
                ]}
            >
                <Text
                    variant="labelLarge"
                    maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
                    style={{ color: selected ? colors.onPrimary : colors.onSecondaryContainer }}
                >
                    {label}
                </Text>
            </View>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, justifyContent: 'center' },
    pill: { alignItems: 'center', borderRadius: 20, paddingVertical: 6 },
    padded: { paddingHorizontal: 13 },
    disabled: { opacity: 0.35 },
});
