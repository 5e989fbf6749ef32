import { Pressable } from 'react-native';
import { Icon } from 'react-native-paper';
import { palette, sharedStyles } from '../../styles/theme';
import SettingRow from './SettingRow';

/** A SettingRow that opens a menu, a sheet or a picker. `children` show the setting's value. */
export default function SettingButton({ icon, label, accessibilityLabel, onPress, children }) {
    return (
        <Pressable
            role="button"
            aria-label={accessibilityLabel}
            style={({ pressed }) => pressed && sharedStyles.pressed}
            onPress={onPress}
        >
            <SettingRow icon={icon} label={label}>
                {children}
                <Icon source="chevron-right" size={22} color={palette.muted} />
            </SettingRow>
        </Pressable>
    );
}
