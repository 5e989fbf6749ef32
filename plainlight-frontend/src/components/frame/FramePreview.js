import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { sharedStyles } from '../../styles/theme';
import FrameCanvas from './FrameCanvas';

/** `canvasProps` are those of FrameCanvas. */
export default function FramePreview({ content, ...canvasProps }) {
    const [size, handleLayout] = useLayoutSize();
    return (
        <View style={[sharedStyles.centered, styles.preview]} onLayout={handleLayout}>
            {content && size.width > 0 ? (
                <FrameCanvas {...canvasProps} content={content} size={size} />
            ) : (
                <ActivityIndicator aria-label="Loading the preview" />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    preview: { flex: 1, minHeight: 110, marginHorizontal: 16, marginVertical: 8 },
});
