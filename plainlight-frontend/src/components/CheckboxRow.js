import { Pressable, StyleSheet } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { MIN_TARGET_SIZE, sharedStyles } from '../styles/theme';

export default function CheckboxRow({ label, checked, onChange, style }) {
    const { colors } = useTheme();
    return (
        <Pressable
            role="checkbox"
            aria-label={label}
            aria-checked={checked}
            onPress={() => onChange(!checked)}
            style={({ pressed }) => [styles.row, style, pressed && styles.pressed]}
        >
            <Icon
                source={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
                size={24}
                color={checked ? colors.primary : colors.onSurfaceVariant}
            />
            <Text variant="bodyLarge" style={sharedStyles.fill}>
                {label}
            </Text>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: MIN_TARGET_SIZE },
    pressed: { opacity: 0.6 },
});
