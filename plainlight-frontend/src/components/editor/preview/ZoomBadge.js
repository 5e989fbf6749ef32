import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { useFullSource } from '../../../hooks/usePhotoSource';
import { palette } from '../../../styles/theme';
import { useEditor } from '../useEditor';

function describeZoom(magnification, { source, error }) {
    const percentage = `${Math.round(magnification * 100)}%`;
    if (!source && !error) {
        return `${percentage} · loading detail`;
    }
    return source && source.width === source.fullWidth ? percentage : `${percentage} · reduced detail`;
}

/** `magnification` is null at fit. The badge then shows nothing, but keeps the original decoded for the next zoom. */
export default function ZoomBadge({ magnification }) {
    const { photo, edit } = useEditor();
    const fullSource = useFullSource(photo, edit);
    return (
        magnification !== null && (
            <Text role="status" variant="labelSmall" style={styles.badge}>
                {describeZoom(magnification, fullSource)}
            </Text>
        )
    );
}

const styles = StyleSheet.create({
    badge: {
        position: 'absolute',
        right: 8,
        bottom: 8,
        paddingHorizontal: 8,
        paddingVertical: 2,
        borderRadius: 10,
        overflow: 'hidden',
        backgroundColor: palette.scrim,
    },
});
