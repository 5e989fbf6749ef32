import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import PickerTile from './PickerTile';
import { usePresetThumbnail } from './usePresetThumbnail';

export default function PresetTile({ source, edit, preset, selected, onPress, onLongPress }) {
    const uri = usePresetThumbnail(source, edit, preset);
    return (
        <PickerTile
            testID="preset-tile"
            role="radio"
            aria-checked={selected}
            caption={preset.name}
            selected={selected}
            onPress={onPress}
            onLongPress={onLongPress}
        >
            {uri && <Image source={{ uri }} accessibilityLabel="" cachePolicy="none" style={StyleSheet.absoluteFill} />}
        </PickerTile>
    );
}
