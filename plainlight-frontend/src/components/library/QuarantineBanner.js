import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { selectQuarantinedPhotos } from '../../store/librarySlice';
import { palette, sharedStyles } from '../../styles/theme';
import { formatCount } from '../../utilities/formatCount';
import ActionButton from '../ActionButton';
import BottomSheet from '../BottomSheet';
import QuarantinedFile from './QuarantinedFile';

/** Names the files that the library has stopped trying to open. */
export default function QuarantineBanner() {
    const photos = useSelector(selectQuarantinedPhotos);
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    if (photos.length === 0) {
        return null;
    }
    return (
        <View style={[sharedStyles.row, styles.banner]}>
            <Icon source="alert-circle-outline" size={22} color={palette.berry} />
            <Text style={sharedStyles.fill}>{formatCount(photos.length, 'file')} set aside</Text>
            <ActionButton variant="text" label="Review" onPress={() => setIsSheetOpen(true)} />
            {isSheetOpen && (
                <BottomSheet title="Set aside" onDismiss={() => setIsSheetOpen(false)}>
                    {photos.map((photo) => (
                        <QuarantinedFile key={photo.id} photo={photo} />
                    ))}
                </BottomSheet>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        gap: 10,
        marginHorizontal: 12,
        marginTop: 12,
        paddingLeft: 14,
        borderRadius: 14,
        backgroundColor: palette.white,
    },
});
