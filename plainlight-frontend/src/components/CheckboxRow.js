import { Pressable, StyleSheet } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { MIN_TARGET_SIZE, sharedStyles } from '../styles/theme';

const SQUARE_ICONS = { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' };

/** `children` follow the label. */
export default function CheckboxRow({
    label,
    checked,
    icons = SQUARE_ICONS,
    onChange,
    style,
    children,
    ...pressableProps
}) {
    const { colors } = useTheme();
    return (
        <Pressable
            role="checkbox"
            aria-label={label}
            aria-checked={checked}
            onPress={() => onChange(!checked)}
            style={({ pressed }) => [styles.row, style, pressed && sharedStyles.pressed]}
            {...pressableProps}
        >
            <Icon
                source={checked ? icons.checked : icons.unchecked}
                size={24}
                color={checked ? colors.primary : colors.onSurfaceVariant}
            />
            <Text variant="bodyLarge" style={sharedStyles.fill}>
                {label}
            </Text>
            {children}
        </Pressable>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: MIN_TARGET_SIZE },
});
