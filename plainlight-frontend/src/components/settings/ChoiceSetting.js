import { Pressable, StyleSheet } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { palette } from '../../styles/theme';
import { useMenu } from '../../utilities/useMenu';
import SettingRow from './SettingRow';

/** Each of `options` is `{value, label}`. */
export default function ChoiceSetting({ icon, label, options, value, onChange }) {
    const showMenu = useMenu();
    const valueLabel = options.find((option) => option.value === value)?.label;
    const menuItems = options.map((option) => ({ label: option.label, onPress: () => onChange(option.value) }));
    return (
        <Pressable
            role="button"
            aria-label={`${label}: ${valueLabel}`}
            style={({ pressed }) => pressed && styles.pressed}
            onPress={() => showMenu(label, menuItems)}
        >
            <SettingRow icon={icon} label={label}>
                <Text variant="bodyLarge" style={styles.value}>
                    {valueLabel}
                </Text>
                <Icon source="chevron-right" size={22} color={palette.muted} />
            </SettingRow>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    pressed: { opacity: 0.6 },
    value: { color: palette.muted },
});
