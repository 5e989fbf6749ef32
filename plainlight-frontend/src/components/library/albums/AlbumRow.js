import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { usePhoto } from '../../../hooks/usePhoto';
import { palette, sharedStyles } from '../../../styles/theme';
import { formatCount } from '../../../utilities/formatCount';
import MutedText from '../../MutedText';
import PhotoThumbnail from '../PhotoThumbnail';

/** It is a checkbox if `isChecked` is given, and a button otherwise. An empty album has no `summary`. */
export default function AlbumRow({ album, summary, isChecked, onPress }) {
    const coverPhoto = usePhoto(summary?.coverPhotoId);
    const countText = formatCount(summary?.count ?? 0, 'photo');
    const isCheckbox = isChecked !== undefined;
    const checkboxIcon = isChecked ? 'check-circle' : 'circle-outline';
    return (
        <Pressable
            role={isCheckbox ? 'checkbox' : 'button'}
            aria-label={`${album.name}, ${countText}`}
            aria-checked={isChecked}
            onPress={onPress}
            style={({ pressed }) => [sharedStyles.row, styles.row, pressed && sharedStyles.pressed]}
        >
            <View style={[sharedStyles.centered, styles.cover]}>
                <Icon source="image-outline" size={24} color={palette.muted} />
                <PhotoThumbnail photo={coverPhoto} style={StyleSheet.absoluteFill} />
            </View>
            <View style={sharedStyles.fill}>
                <Text variant="titleMedium" numberOfLines={2}>
                    {album.name}
                </Text>
                <MutedText>{countText}</MutedText>
            </View>
            <Icon
                source={isCheckbox ? checkboxIcon : 'chevron-right'}
                size={24}
                color={isChecked ? palette.berry : palette.muted}
            />
        </Pressable>
    );
}

const styles = StyleSheet.create({
    row: { gap: 12 },
    cover: { width: 56, height: 56, borderRadius: 12, overflow: 'hidden', backgroundColor: palette.hairline },
});
