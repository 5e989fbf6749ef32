import { useMenu } from '../../hooks/useMenu';
import MutedText from '../MutedText';
import SettingButton from './SettingButton';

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
        <SettingButton
            icon={icon}
            label={label}
            accessibilityLabel={`${label}: ${valueLabel}`}
            onPress={() => showMenu(label, menuItems)}
        >
            <MutedText variant="bodyLarge">{valueLabel}</MutedText>
        </SettingButton>
    );
}
