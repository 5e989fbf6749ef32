import { PixelRatio, StyleSheet, View } from 'react-native';
import { useFullSource } from '../../hooks/usePhotoSource';
import { getPhotoRect, getZoomViewport } from './getZoomViewport';

/**
 * Redraws the part of a zoomed photo that is in view from the original, through `renderCanvas(photoCanvasProps)`.
 * It is a child of the zoomed view and is scaled against the zoom, so its pixels are the screen's.
 */
export default function ZoomDetail({ photo, edit, workingSource, outputSize, zoomState, renderCanvas }) {
    const { source } = useFullSource(photo, edit);
    if (!source) {
        return null;
    }
    const { frame, region } = getZoomViewport(zoomState, outputSize, PixelRatio.get());
    const photoRect = getPhotoRect(zoomState);
    const size = { width: frame.width, height: frame.height };
    const position = {
        transform: [
            { scale: 1 / zoomState.scale },
            { translateX: frame.left - photoRect.left },
            { translateY: frame.top - photoRect.top },
        ],
    };
    // A reused canvas would show its previous region until the UI thread has drawn the new one.
    return (
        <View key={JSON.stringify(region)} testID="zoom-detail" style={[styles.detail, size, position]}>
            {renderCanvas({ source, analysisSource: workingSource, region, ...size })}
        </View>
    );
}

const styles = StyleSheet.create({
    detail: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top' },
});
