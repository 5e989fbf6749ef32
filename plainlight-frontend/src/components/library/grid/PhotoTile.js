import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { palette, sharedStyles } from '../../../styles/theme';
import { describePhoto } from '../photoText';
import PhotoThumbnail from '../PhotoThumbnail';
import TileBadge from './TileBadge';
import { LONG_PRESS_DELAY_MS } from './useDragSelection';

function describeTile(photo, caption) {
    const traits = [photo.format === 'raw' && 'RAW', photo.isEdited && 'edited', photo.favorite && 'favorite', caption];
    return [describePhoto(photo), ...traits.filter(Boolean)].join(', ');
}

/** `photo` is undefined while it loads, and `isSelected` outside selection mode. Handlers receive `(photo, index)`. */
function PhotoTile({ photo, index, size, caption, isNew, isSelected, onPress, onLongPress }) {
    if (!photo) {
        return <View style={[styles.tile, { width: size, height: size }]} />;
    }
    const isSelectable = isSelected !== undefined;
    return (
        <Pressable
            testID="photo-tile"
            role={isSelectable ? 'checkbox' : 'button'}
            aria-label={describeTile(photo, caption)}
            aria-checked={isSelected}
            onPress={() => onPress(photo, index)}
            delayLongPress={LONG_PRESS_DELAY_MS}
            onLongPress={() => onLongPress(photo, index)}
            style={({ pressed }) => [
                sharedStyles.centered,
                styles.tile,
                { width: size, height: size },
                pressed && sharedStyles.pressed,
            ]}
        >
            {photo.thumbnailPath ? (
                <PhotoThumbnail photo={photo} style={StyleSheet.absoluteFill} />
            ) : (
                <Icon source="image-outline" size={28} color={palette.muted} />
            )}
            <View style={[StyleSheet.absoluteFill, styles.overlay, isSelected && styles.selectedOverlay]}>
                <View style={styles.badges}>
                    {isNew && <TileBadge text="New" isHighlighted />}
                    {photo.format === 'raw' && <TileBadge text="RAW" />}
                </View>
                <View style={styles.badges}>
                    {caption ? <TileBadge text={caption} /> : null}
                    {photo.isEdited && <TileBadge icon="tune-variant" />}
                    {photo.favorite && <TileBadge icon="heart" />}
                </View>
            </View>
            {isSelectable && (
                <View style={[sharedStyles.centered, styles.checkmark, isSelected && styles.selectedCheckmark]}>
                    {isSelected && <Icon source="check-bold" size={14} color={palette.white} />}
                </View>
            )}
        </Pressable>
    );
}

export default memo(PhotoTile);

const CORNER_RADIUS = 12;

const styles = StyleSheet.create({
    tile: { borderRadius: CORNER_RADIUS, overflow: 'hidden', backgroundColor: palette.hairline },
    overlay: {
        justifyContent: 'space-between',
        padding: 3,
        borderRadius: CORNER_RADIUS,
        borderWidth: 3,
        borderColor: 'transparent',
    },
    selectedOverlay: { borderColor: palette.berry },
    badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
    checkmark: {
        position: 'absolute',
        top: 6,
        right: 6,
        width: 24,
        height: 24,
        borderRadius: 12,
        borderWidth: 2,
        borderColor: palette.white,
        backgroundColor: palette.scrim,
    },
    selectedCheckmark: { backgroundColor: palette.berry },
});
