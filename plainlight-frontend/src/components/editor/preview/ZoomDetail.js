import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Animated, { useAnimatedStyle, withDelay, withTiming } from 'react-native-reanimated';
import { useFullSource } from '../../../hooks/usePhotoSource';
import { palette } from '../../../styles/theme';
import { useEditor } from '../useEditor';
import LivePhotoCanvas from './LivePhotoCanvas';

// The canvas shows its previous region until the UI thread has drawn the new one.
const REVEAL_DELAY_MS = 60;
const REVEAL_DURATION_MS = 100;

function describeZoom(magnification, { source, error }) {
    const percentage = `${Math.round(magnification * 100)}%`;
    if (!source && !error) {
        return `${percentage} · loading detail`;
    }
    return source && source.width === source.fullWidth ? percentage : `${percentage} · reduced detail`;
}

/**
 * Draws `viewport` from the original, over the enlarged working copy, and raises the shared value `opacity` to show
 * it. `viewport` is null at fit; the original stays decoded for the next zoom.
 */
export default function ZoomDetail({ viewport, opacity, ...canvasProps }) {
    const { photo, source: workingSource } = useEditor();
    const fullSource = useFullSource(photo);
    const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

    useEffect(() => {
        opacity.set(withDelay(REVEAL_DELAY_MS, withTiming(1, { duration: REVEAL_DURATION_MS })));
    }, [opacity, viewport]);

    if (!viewport) {
        return null;
    }
    const { frame, region, magnification } = viewport;
    return (
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
            {fullSource.source && (
                <Animated.View style={[styles.detail, frame, opacityStyle]}>
                    <LivePhotoCanvas
                        {...canvasProps}
                        source={fullSource.source}
                        analysisSource={workingSource}
                        region={region}
                        width={frame.width}
                        height={frame.height}
                    />
                </Animated.View>
            )}
            <Text role="status" variant="labelSmall" style={styles.badge}>
                {describeZoom(magnification, fullSource)}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    overlay: { pointerEvents: 'none' },
    detail: { position: 'absolute' },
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
