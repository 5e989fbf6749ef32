import { Pressable } from 'react-native';
import { Icon } from 'react-native-paper';
import { useMenu } from '../../hooks/useMenu';
import { palette, sharedStyles } from '../../styles/theme';
import MutedText from '../MutedText';
import SettingRow from './SettingRow';

/** Each of `options` is `{value, label}`. */
export default function ChoiceSetting({ icon, label, options, value, onChange }) {
    const showMenu = useMenu();
    const valueLabel = options.find((option) => option.value === value)?.label;
    const menuItems = options.map((option) => ({
        icon: option.value === value ? 'radiobox-marked' : 'radiobox-blank',
        label: option.label,
        onPress: () => onChange(option.value),
    }));
    return (
        <Pressable
            role="button"
            aria-label={`${label}: ${valueLabel}`}
            style={({ pressed }) => pressed && sharedStyles.pressed}
            onPress={() => showMenu(label, menuItems)}
        >
            <SettingRow icon={icon} label={label}>
                <MutedText variant="bodyLarge">{valueLabel}</MutedText>
                <Icon source="chevron-right" size={22} color={palette.muted} />
            </SettingRow>
        </Pressable>
    );
}
