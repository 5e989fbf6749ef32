import { View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import SectionCard from '../SectionCard';
import RetentionSetting from './RetentionSetting';
import StorageUsage from './StorageUsage';
import SwitchSetting from './SwitchSetting';
import { useSettings } from './useSettings';

export default function LibrarySettingsCard() {
    const { systemLibrary } = useServices();
    const { settings, changePermittedSwitch } = useSettings();
    const libraryPermission = {
        requestPermission: () => systemLibrary.requestPermission(),
        deniedMessage: "Plainlight isn't allowed to add to your photo library.",
    };
    return (
        <SectionCard title="Library">
            <View>
                <SwitchSetting
                    icon="download"
                    label="Save shots to system library"
                    value={settings.autoSaveToSystem}
                    onChange={(isOn) => changePermittedSwitch('autoSaveToSystem', isOn, libraryPermission)}
                />
                <RetentionSetting />
                <StorageUsage />
            </View>
        </SectionCard>
    );
}
