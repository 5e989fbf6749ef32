import inRange from 'lodash/inRange';
import { useEffect, useRef } from 'react';
import { PixelRatio, View } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { getOutputSize } from '../../../edits/geometry';
import { fitSize } from '../../../utilities/sizes';
import { useEditor } from '../useEditor';
import LivePhotoCanvas from './LivePhotoCanvas';
import { useZoomViewport } from './useZoomViewport';
import ZoomDetail from './ZoomDetail';

// A photo that is already near 100% at fit can still be enlarged this much.
const MIN_ZOOM_RANGE = 2;

/** The photo, fitted to `size`. A pinch or a double tap zooms to 100%. `onTapPoint` gets fractions of the output. */
export default function ZoomablePreview({ size, onPhotoLayout, onTapPoint, ...canvasProps }) {
    const { photo, source, edit } = useEditor();
    const zoomRef = useRef(null);
    const outputSize = getOutputSize(photo, edit);
    const { width, height } = fitSize(outputSize, size);
    const maxScale = Math.max(MIN_ZOOM_RANGE, outputSize.width / (width * PixelRatio.get()));
    const { viewport, hasZoomed, detailOpacity, handleZoomUpdate } = useZoomViewport(outputSize);
    const zoomActionName = viewport ? 'Zoom out' : 'Zoom in';

    useEffect(() => {
        zoomRef.current.reset(false);
    }, [outputSize.width, outputSize.height, size]);

    function handleTap(event) {
        const point = { x: (event.x - size.width / 2) / width + 0.5, y: (event.y - size.height / 2) / height + 0.5 };
        if (inRange(point.x, 1) && inRange(point.y, 1)) {
            onTapPoint?.(point);
        }
    }

    return (
        <>
            <ResumableZoom
                ref={zoomRef}
                extendGestures
                maxScale={maxScale}
                onUpdate={handleZoomUpdate}
                onTap={handleTap}
            >
                <View
                    accessible
                    role="img"
                    aria-label="Preview"
                    accessibilityActions={[{ name: zoomActionName, label: zoomActionName }]}
                    onLayout={onPhotoLayout}
                    onAccessibilityAction={() => zoomRef.current.zoom(viewport ? 1 : maxScale)}
                >
                    <LivePhotoCanvas {...canvasProps} source={source} width={width} height={height} />
                </View>
            </ResumableZoom>
            {hasZoomed && <ZoomDetail {...canvasProps} viewport={viewport} opacity={detailOpacity} />}
        </>
    );
}
