import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { usePhoto } from '../../../hooks/usePhoto';
import { palette, sharedStyles } from '../../../styles/theme';
import { describePhoto } from '../../library/photoText';
import PhotoThumbnail from '../../library/PhotoThumbnail';

export const TILE_SIZE = 52;

function FilmstripTile({ photoId, isSelected, onPress }) {
    const photo = usePhoto(photoId);
    if (!photo) {
        return <View style={styles.tile} />;
    }
    return (
        <Pressable
            role="radio"
            aria-label={photo.isEdited ? `${describePhoto(photo)}, edited` : describePhoto(photo)}
            aria-checked={isSelected}
            style={({ pressed }) => [styles.tile, isSelected && styles.selectedTile, pressed && sharedStyles.pressed]}
            onPress={() => onPress(photoId)}
        >
            <PhotoThumbnail photo={photo} style={styles.thumbnail} />
            {photo.isEdited && <View style={styles.editedDot} />}
        </Pressable>
    );
}

export default memo(FilmstripTile);

const styles = StyleSheet.create({
    tile: { width: TILE_SIZE, height: TILE_SIZE, borderWidth: 2, borderRadius: 10, borderColor: 'transparent' },
    selectedTile: { borderColor: palette.mint },
    thumbnail: { flex: 1, borderRadius: 8, backgroundColor: palette.control },
    editedDot: {
        position: 'absolute',
        left: 3,
        bottom: 3,
        width: 9,
        height: 9,
        borderWidth: 1.5,
        borderRadius: 5,
        borderColor: palette.darkroom,
        backgroundColor: palette.mint,
    },
});
