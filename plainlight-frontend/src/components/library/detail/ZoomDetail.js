import { StyleSheet, View } from 'react-native';
import { useFullSource } from '../../../utilities/useFullSource';
import PhotoCanvas from '../../PhotoCanvas';

/** Redraws the part in view from the original. It is scaled against the zoom, so its pixels are the screen's. */
export default function ZoomDetail({ photo, edit, size, zoom: { region, scale } }) {
    const { source } = useFullSource(photo);
    if (!source) {
        return null;
    }
    const width = region.w * size.width * scale;
    const height = region.h * size.height * scale;
    const frame = { left: region.x * size.width, top: region.y * size.height, width, height };
    return (
        <View testID="zoom-detail" style={[styles.detail, frame, { transform: [{ scale: 1 / scale }] }]}>
            <PhotoCanvas source={source} edit={edit} region={region} width={width} height={height} />
        </View>
    );
}

const styles = StyleSheet.create({
    detail: { position: 'absolute', transformOrigin: 'left top' },
});
