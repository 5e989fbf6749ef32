import { Switch } from 'react-native-paper';
import SettingRow from './SettingRow';

export default function SwitchSetting({ icon, label, value, onChange }) {
    return (
        <SettingRow icon={icon} label={label}>
            {/* The native Switch ignores aria-label. */}
            <Switch accessibilityLabel={label} value={value} onValueChange={onChange} />
        </SettingRow>
    );
}
