import { PixelRatio, StyleSheet, View } from 'react-native';
import { getOutputSize } from '../../../edits/geometry';
import { useFullSource } from '../../../hooks/usePhotoSource';
import PhotoCanvas from '../../PhotoCanvas';
import { getZoomViewport } from '../../zoom/getZoomViewport';

/** Redraws the part in view from the original. It is scaled against the zoom, so its pixels are the screen's. */
export default function ZoomDetail({ photo, workingSource, edit, size, zoomState }) {
    const { source } = useFullSource(photo);
    if (!source) {
        return null;
    }
    const { frame, region } = getZoomViewport(
        { ...zoomState, childSize: size },
        getOutputSize(photo, edit),
        PixelRatio.get(),
    );
    const position = {
        left: region.x * size.width,
        top: region.y * size.height,
        transform: [{ scale: 1 / zoomState.scale }],
    };
    return (
        <View testID="zoom-detail" style={[styles.detail, frame, position]}>
            <PhotoCanvas
                source={source}
                analysisSource={workingSource}
                edit={edit}
                region={region}
                width={frame.width}
                height={frame.height}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    detail: { position: 'absolute', transformOrigin: 'left top' },
});
