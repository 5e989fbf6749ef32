import { Pressable, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { BAR_FONT_SCALE_LIMIT, MIN_TARGET_SIZE, sharedStyles } from '../styles/theme';

/** A pill inside a full-size touch target. It is a radio button if `selected` is given, and a button otherwise. */
export default function ChoiceChip({ label, accessibilityLabel = label, selected, disabled = false, onPress }) {
    const { colors } = useTheme();
    return (
        <Pressable
            role={selected === undefined ? 'button' : 'radio'}
            aria-label={accessibilityLabel}
            aria-checked={selected}
            disabled={disabled}
            onPress={onPress}
            style={({ pressed }) => [styles.target, pressed && sharedStyles.pressed, disabled && styles.disabled]}
        >
            <View style={[styles.pill, { backgroundColor: selected ? colors.primary : colors.secondaryContainer }]}>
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
    pill: { alignItems: 'center', borderRadius: 20, paddingHorizontal: 13, paddingVertical: 6 },
    disabled: { opacity: 0.35 },
});
