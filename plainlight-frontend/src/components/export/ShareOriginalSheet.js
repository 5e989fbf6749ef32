import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { sharedStyles } from '../../styles/theme';
import ConfirmSheet from '../ConfirmSheet';

const WARNING = 'An original goes without your edits and with nothing removed.';
const CONTENTS_INTRODUCTION = 'Whoever gets it also gets:';
const NO_CONTENTS_MESSAGE =
    'Plainlight found no location, serial number or motion video, but cameras can store other details.';
const CONTENT_ROWS = {
    location: { icon: 'map-marker', label: 'Location' },
    description: { icon: 'text', label: 'Title, caption or keywords' },
    serialNumbers: { icon: 'barcode', label: 'Serial numbers of your camera or lens' },
    motionVideo: { icon: 'motion-play-outline', label: 'Motion video' },
    croppedParts: { icon: 'crop', label: 'The parts that are cropped away' },
};

/** Asks before untouched originals are shared. `contents` comes from `exporter.listOriginalContents`. */
export default function ShareOriginalSheet({ fileCount, contents, onConfirm, onCancel }) {
    const { colors } = useTheme();
    const isSingle = fileCount === 1;
    const contentRows = contents.map((content) => (
        <View key={content} style={styles.contentRow}>
            <Icon source={CONTENT_ROWS[content].icon} size={22} color={colors.primary} />
            <Text variant="titleMedium" style={sharedStyles.fill}>
                {CONTENT_ROWS[content].label}
            </Text>
        </View>
    ));

    return (
        <ConfirmSheet
            title={isSingle ? 'Share the original file?' : `Share ${fileCount} original files?`}
            message={`${WARNING} ${contents.length > 0 ? CONTENTS_INTRODUCTION : NO_CONTENTS_MESSAGE}`}
            details={contentRows}
            confirmLabel={isSingle ? 'Share original' : 'Share originals'}
            onConfirm={onConfirm}
            onCancel={onCancel}
        />
    );
}

const styles = StyleSheet.create({
    contentRow: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 2 },
});
