import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { sharedStyles } from '../../styles/theme';
import ActionButton from '../ActionButton';
import BottomSheet from '../BottomSheet';

const CONTENT_ROWS = {
    location: { icon: 'map-marker', label: 'Location' },
    serialNumbers: { icon: 'barcode', label: 'Serial numbers of your camera or lens' },
    motionVideo: { icon: 'motion-play-outline', label: 'Motion video' },
    croppedParts: { icon: 'crop', label: 'The parts that are cropped away' },
};

/** Asks before untouched originals are shared. `contents` comes from `exporter.listOriginalContents`. */
export default function ShareOriginalSheet({ fileCount, contents, onConfirm, onCancel }) {
    const { colors } = useTheme();
    const isSingle = fileCount === 1;
    const buttons = (
        <>
            <ActionButton label={isSingle ? 'Share original' : 'Share originals'} onPress={onConfirm} />
            <ActionButton variant="text" label="Cancel" onPress={onCancel} />
        </>
    );
    return (
        <BottomSheet
            title={isSingle ? 'Share the original file?' : `Share ${fileCount} original files?`}
            onDismiss={onCancel}
            footer={buttons}
        >
            <Text variant="bodyLarge">
                {contents.length > 0
                    ? 'An original goes without your edits and with nothing removed. Whoever gets it also gets:'
                    : 'An original goes without your edits and with nothing removed. Plainlight found no location, serial number or motion video, but cameras can store other details.'}
            </Text>
            {contents.map((content) => (
                <View key={content} style={styles.contentRow}>
                    <Icon source={CONTENT_ROWS[content].icon} size={22} color={colors.primary} />
                    <Text variant="titleMedium" style={sharedStyles.fill}>
                        {CONTENT_ROWS[content].label}
                    </Text>
                </View>
            ))}
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    contentRow: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 2 },
});
