import inRange from 'lodash/inRange';
import { useEffect, useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { getOutputSize } from '../../../edits/geometry';
import { sharedStyles } from '../../../styles/theme';
import { fitSize } from '../../../utilities/sizes';
import ZoomDetail from '../../zoom/ZoomDetail';
import { useEditor } from '../useEditor';
import LivePhotoCanvas from './LivePhotoCanvas';
import { useViewingGesture } from './useViewingGesture';
import { useZoomState } from './useZoomState';
import ZoomBadge from './ZoomBadge';

// A photo that is already near 100% at fit can still be enlarged this much.
const MIN_ZOOM_RANGE = 2;
// ResumableZoom's long press cannot be disabled, and its activation would cancel a tool's gesture.
const UNREACHABLE_DURATION_MS = 3_600_000;

/**
 * The photo, fitted to `size`. A pinch or a double tap zooms to 100%. A `tool` takes the other gestures over:
 * - `onTapPoint(point)` gets fractions of the output.
 * - `gesture` gets every one-finger touch, in points of the unscaled view, which `photoRect` maps to the photo.
 * - `overlay` is drawn over that view.
 */
export default function ZoomablePreview({
    size,
    tool,
    onPhotoLayout,
    onTap,
    onSwipe,
    onComparingChange,
    ...canvasProps
}) {
    const { photo, source, edit } = useEditor();
    const zoomRef = useRef(null);
    const { zoomState, hasZoomed, handleZoomUpdate } = useZoomState();
    const viewing = useViewingGesture({ canSwipe: Boolean(onSwipe) && !zoomState, onSwipe, onComparingChange });
    // A zoomed photo keeps its magnification when a panel of another height resizes this view.
    const [fitArea, setFitArea] = useState(size);
    if (!zoomState && fitArea !== size) {
        setFitArea(size);
    }
    const outputSize = getOutputSize(photo, edit);
    const { width, height } = fitSize(outputSize, fitArea);
    const actualSizeScale = outputSize.width / (width * PixelRatio.get());
    const maxScale = Math.max(MIN_ZOOM_RANGE, actualSizeScale);

    useEffect(() => {
        zoomRef.current.reset(false);
    }, [outputSize.width, outputSize.height]);

    function handleTap(event) {
        // ResumableZoom reports the tap in a view that is at least as large as both the container and the photo.
        const x = (event.x - Math.max(size.width, width) / 2) / width + 0.5;
        const y = (event.y - Math.max(size.height, height) / 2) / height + 0.5;
        if (!tool?.onTapPoint) {
            onTap();
        } else if (inRange(x, 1) && inRange(y, 1)) {
            tool.onTapPoint({ x, y });
        }
    }

    const actionsByName = {
        [zoomState ? 'Zoom out' : 'Zoom in']: () => zoomRef.current.zoom(zoomState ? 1 : maxScale),
        ...(onSwipe && { 'Next photo': () => onSwipe(1), 'Previous photo': () => onSwipe(-1) }),
    };

    return (
        <GestureDetector gesture={tool?.gesture ?? viewing.gesture}>
            <View collapsable={false} style={sharedStyles.fill}>
                <Animated.View style={[sharedStyles.fill, viewing.swipeStyle]}>
                    <ResumableZoom
                        ref={zoomRef}
                        extendGestures
                        maxScale={maxScale}
                        panEnabled={Boolean(zoomState) && !tool?.gesture}
                        tapsEnabled={!tool?.gesture}
                        longPressDuration={UNREACHABLE_DURATION_MS}
                        onUpdate={handleZoomUpdate}
                        onTap={handleTap}
                    >
                        <View
                            accessible
                            role="img"
                            aria-label="Preview"
                            accessibilityActions={Object.keys(actionsByName).map((name) => ({ name, label: name }))}
                            onLayout={onPhotoLayout}
                            onAccessibilityAction={({ nativeEvent }) => actionsByName[nativeEvent.actionName]()}
                        >
                            <LivePhotoCanvas {...canvasProps} source={source} width={width} height={height} />
                            {zoomState && (
                                <ZoomDetail
                                    photo={photo}
                                    edit={edit}
                                    workingSource={source}
                                    outputSize={outputSize}
                                    zoomState={zoomState}
                                    renderCanvas={(props) => <LivePhotoCanvas {...canvasProps} {...props} />}
                                />
                            )}
                        </View>
                    </ResumableZoom>
                </Animated.View>
                <View style={[StyleSheet.absoluteFill, styles.overlay]}>
                    {tool?.overlay}
                    {hasZoomed && <ZoomBadge magnification={zoomState && zoomState.scale / actualSizeScale} />}
                </View>
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    overlay: { pointerEvents: 'none' },
});
