import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useServices } from '../../hooks/useServices';
import { formatCaptureTime } from '../../photos/metadata/formatExif';
import { sharedStyles } from '../../styles/theme';
import ActionButton from '../ActionButton';
import BottomSheet from '../BottomSheet';
import MutedText from '../MutedText';

function describePhoto(photo) {
    return photo ? (photo.name ?? `Photo from ${formatCaptureTime(photo)}`) : 'A deleted photo';
}

/** Names the files of a batch that failed. Each of `failures` is `{photos, reason}`. */
export default function ExportFailuresSheet({ summary, failures, onRetry, onDismiss }) {
    const { files } = useServices();
    return (
        <BottomSheet
            title="Not exported"
            onDismiss={onDismiss}
            footer={<ActionButton label="Try again" onPress={onRetry} />}
        >
            <Text variant="bodyLarge">{summary}</Text>
            {failures.map(({ photos, reason }, index) => (
                <View key={index} accessible style={[sharedStyles.row, styles.row]}>
                    {photos[0]?.thumbnailPath ? (
                        <Image
                            accessibilityLabel=""
                            source={files.getUri(photos[0].thumbnailPath)}
                            cachePolicy="memory"
                            style={styles.thumbnail}
                        />
                    ) : null}
                    <View style={sharedStyles.fill}>
                        <Text variant="titleSmall">{photos.map(describePhoto).join(', ')}</Text>
                        <MutedText>{reason}</MutedText>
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
