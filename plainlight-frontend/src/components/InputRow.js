import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';
import { fontFamilies, MIN_TARGET_SIZE, sharedStyles } from '../styles/theme';

/** A filled text field. `label` names it for screen readers, and `children` follow the text. */
export default function InputRow({ label, icon, style, children, ...inputProps }) {
    const { colors, dark } = useTheme();
    const [isFocused, setIsFocused] = useState(false);
    const borderColor = isFocused ? colors.primary : colors.outlineVariant;
    return (
        <View style={[sharedStyles.row, styles.field, { backgroundColor: colors.surfaceVariant, borderColor }]}>
            {icon ? <Icon source={icon} size={22} color={colors.onSurfaceVariant} /> : null}
            <TextInput
                aria-label={label}
                placeholder={label}
                placeholderTextColor={colors.onSurfaceVariant}
                keyboardAppearance={dark ? 'dark' : 'light'}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                style={[styles.input, { color: colors.onSurface }, style]}
                {...inputProps}
            />
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: 10, paddingLeft: 12, borderWidth: 1, borderRadius: 10 },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: MIN_TARGET_SIZE,
        fontFamily: fontFamilies.regular,
        fontSize: 16,
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
});
