import { useNavigation } from '@react-navigation/native';
import stubTrue from 'lodash/stubTrue';
import { Pressable, StyleSheet } from 'react-native';
import { Icon } from 'react-native-paper';
import { useLibraryValue } from '../../hooks/useLibraryValue';
import { palette, sharedStyles } from '../../styles/theme';
import PhotoThumbnail from '../library/PhotoThumbnail';

const findNewestPhoto = (library) => library.findNewestPhotoWithThumbnail();

export default function LibraryButton() {
    const navigation = useNavigation();
    const { value: photo } = useLibraryValue(findNewestPhoto, stubTrue);
    return (
        <Pressable
            role="button"
            aria-label="Open Library"
            onPress={() => navigation.navigate('Library')}
            style={({ pressed }) => [sharedStyles.centered, styles.button, pressed && sharedStyles.pressed]}
        >
            <Icon source="image-multiple" size={24} color={palette.white} />
            {/* Without a recycling key, the previous thumbnail stays until the next has loaded. */}
            <PhotoThumbnail
                photo={photo}
                accessibilityLabel="Latest photo"
                recyclingKey={null}
                style={StyleSheet.absoluteFill}
            />
        </Pressable>
    );
}

const styles = StyleSheet.create({
    button: { width: 54, height: 54, borderRadius: 12, overflow: 'hidden', backgroundColor: palette.control },
});
