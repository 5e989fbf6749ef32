import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { Pressable, StyleSheet } from 'react-native';
import { Icon } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { useServices } from '../../hooks/useServices';
import { selectActivePhotos } from '../../store/librarySlice';
import { palette, sharedStyles } from '../../styles/theme';

// A new photo has no thumbnail at first, and the previous one stays until it does.
const selectNewestThumbnailPath = (state) =>
    selectActivePhotos(state).find((photo) => photo.thumbnailPath)?.thumbnailPath;

export default function LibraryButton() {
    const navigation = useNavigation();
    const { files } = useServices();
    const thumbnailPath = useSelector(selectNewestThumbnailPath);
    return (
        <Pressable
            role="button"
            aria-label="Open Library"
            onPress={() => navigation.navigate('Library')}
            style={({ pressed }) => [sharedStyles.centered, styles.button, pressed && sharedStyles.pressed]}
        >
            <Icon source="image-multiple" size={24} color={palette.white} />
            {thumbnailPath ? (
                <Image
                    accessibilityLabel="Latest photo"
                    source={{ uri: files.getUri(thumbnailPath) }}
                    cachePolicy="memory"
                    style={StyleSheet.absoluteFill}
                />
            ) : null}
        </Pressable>
    );
}

const styles = StyleSheet.create({
    button: { width: 54, height: 54, borderRadius: 12, overflow: 'hidden', backgroundColor: palette.control },
});
