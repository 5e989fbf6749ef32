import { View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { PHOTO_FORMATS } from '../../utilities/photoFormats';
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
                    icon="map-marker-outline"
                    label="Record location"
                    value={settings.location}
                    onChange={(isOn) => changePermittedSwitch('location', isOn, locationPermission)}
                />
            </View>
            {settings.defaultFormat !== 'jpeg' && (
                <MutedText>{`A camera without ${PHOTO_FORMATS[settings.defaultFormat].label} uses the best format it has.`}</MutedText>
            )}
        </SectionCard>
    );
}
