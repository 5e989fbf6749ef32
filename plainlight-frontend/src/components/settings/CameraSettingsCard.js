import { View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { PHOTO_FORMATS } from '../../utilities/photoFormats';
import ActionButton from '../ActionButton';
import MutedText from '../MutedText';
import SectionCard from '../SectionCard';
import { CAMERA_MENUS } from './cameraMenus';
import ChoiceSetting from './ChoiceSetting';
import SwitchSetting from './SwitchSetting';
import { useSettings } from './useSettings';

export default function CameraSettingsCard() {
    const { locationProvider } = useServices();
    const { settings, changeSettings, changePermittedSwitch } = useSettings();
    const locationPermission = {
        requestPermission: async () => (await locationProvider.requestPermission()).granted,
        deniedMessage: "Plainlight isn't allowed to use your location.",
    };
    return (
        <SectionCard title="Camera">
            <View>
                <ChoiceSetting
                    icon="file-image-outline"
                    label="Format"
                    options={CAMERA_MENUS.format.choices}
                    value={settings.defaultFormat}
                    onChange={(defaultFormat) => changeSettings({ defaultFormat })}
                />
                <ChoiceSetting
                    icon="aspect-ratio"
                    label="Aspect ratio"
                    options={CAMERA_MENUS.aspect.choices}
                    value={settings.defaultAspect}
                    onChange={(defaultAspect) => changeSettings({ defaultAspect })}
                />
                <ChoiceSetting
                    icon="grid"
                    label="Grid"
                    options={CAMERA_MENUS.grid.choices}
                    value={settings.grid}
                    onChange={(grid) => changeSettings({ grid })}
                />
                <SwitchSetting
                    icon="image-size-select-large"
                    label="Full sensor resolution"
                    value={settings.isFullResolution}
                    onChange={(isFullResolution) => changeSettings({ isFullResolution })}
                />
                <SwitchSetting
                    icon="map-marker-outline"
                    label="Record location"
                    value={settings.location}
                    onChange={(isOn) => changePermittedSwitch('location', isOn, locationPermission)}
                />
            </View>
            {settings.defaultFormat !== 'jpeg' && (
                <MutedText>{`A camera without ${PHOTO_FORMATS[settings.defaultFormat].label} uses the best format it has.`}</MutedText>
            )}
            {settings.isFullResolution && (
                <MutedText>Full-resolution shots take longer and use more space. RAW keeps its usual size.</MutedText>
            )}
            {settings.failedRawLensIds.length > 0 && (
                <>
                    <MutedText>RAW is off for each lens on which a RAW shot failed.</MutedText>
                    <ActionButton
                        variant="text"
                        label="Try RAW again"
                        onPress={() => changeSettings({ failedRawLensIds: [] })}
                    />
                </>
            )}
        </SectionCard>
    );
}
