import { Switch } from 'react-native-paper';
import SettingRow from './SettingRow';

export default function SwitchSetting({ icon, label, value, onChange }) {
    return (
        <SettingRow icon={icon} label={label}>
            <Switch aria-label={label} value={value} onValueChange={onChange} />
        </SettingRow>
    );
}
