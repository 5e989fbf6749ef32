import { Pressable, StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';
import SettingRow from './SettingRow';

/** The switch alone is smaller than a thumb, so a press anywhere on the row toggles it. */
export default function SwitchSetting({ icon, label, value, onChange }) {
    return (
        <SettingRow icon={icon} label={label}>
            <Pressable
                accessible={false}
                tabIndex={-1}
                style={StyleSheet.absoluteFill}
                onPress={() => onChange(!value)}
            />
            {/* The native Switch ignores aria-label. */}
            <Switch accessibilityLabel={label} value={value} onValueChange={onChange} />
        </SettingRow>
    );
}
