import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { sharedStyles } from '../../styles/theme';
import ActionButton from '../ActionButton';
import BottomSheet from '../BottomSheet';
import FileProblem from '../library/FileProblem';
import PhotoThumbnail from '../library/PhotoThumbnail';
import { getPhotoName } from './exportMessages';

/** Names the files of a batch that failed. Each of `failures` is `{photos, reason}`. */
export default function ExportFailuresSheet({ summary, failures, onRetry, onDismiss }) {
    return (
        <BottomSheet
            title="Not exported"
            onDismiss={onDismiss}
            footer={<ActionButton label="Try again" onPress={onRetry} />}
        >
            <Text variant="bodyLarge">{summary}</Text>
            {failures.map(({ photos, reason }, index) => (
                <View key={index} accessible style={[sharedStyles.row, styles.row]}>
                    <PhotoThumbnail photo={photos[0]} style={styles.thumbnail} />
                    <View style={sharedStyles.fill}>
                        <FileProblem name={photos.map(getPhotoName).join(', ')} reason={reason} />
                    </View>
                </View>
            ))}
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    row: { gap: 12 },
    thumbnail: { width: 48, height: 48, borderRadius: 8 },
});
