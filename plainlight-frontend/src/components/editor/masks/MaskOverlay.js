import { Canvas, Group, Points } from '@shopify/react-native-skia';
import inRange from 'lodash/inRange';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { getSourceToOutputMatrix } from '../../../edits/geometry';
import { listHandles, listOutlines } from '../../../edits/masks/maskShapes';
import { palette } from '../../../styles/theme';
import { transformPoint } from '../../../utilities/matrices';
import { useEditor } from '../useEditor';
import { useLiveSharedValue } from '../useLiveSharedValue';
import BrushRing from './BrushRing';
import MaskHandle from './MaskHandle';

// A dark line under the white one keeps it visible on any photo.
const LINE_LAYERS = [
    { color: 'rgba(0, 0, 0, 0.35)', strokeWidth: 3 },
    { color: palette.white, strokeWidth: 1.25 },
];

// Far outside the photo, a perspective correction maps points to infinity.
function isNearPhoto({ x, y }) {
    return inRange(x, -0.1, 1.1) && inRange(y, -0.1, 1.1);
}

function listMarkers(component, photo) {
    return component.points?.map((point, index) => ({ id: index, point })) ?? listHandles(component, photo);
}

/** Returns, in fractions of the output, the `markerPoints` of `component` and the `segmentPoints` of its outline. */
function projectComponent(component, photo, edit) {
    const matrix = getSourceToOutputMatrix(photo, edit);
    const segments = listOutlines(component, photo).flatMap((points) =>
        points.slice(1).map((point, index) => [points[index], point]),
    );
    const segmentPoints = segments.filter((segment) => segment.some(isNearPhoto)).flat();
    return {
        markerPoints: listMarkers(component, photo).map(({ point }) => transformPoint(matrix, point)),
        segmentPoints: segmentPoints.map((point) => transformPoint(matrix, point)),
    };
}

/** The outline and handles of the selected component, and the brush. They follow drags and zoom on the UI thread. */
export default function MaskOverlay({ maskEditor, brushCursor, onMoveHandle }) {
    const { photo, photoRect } = useEditor();
    const { mask, component, componentIndex, isTinted } = maskEditor;
    const maskId = mask.id;
    const selectProjection = useCallback(
        (edit) => {
            const liveComponent = edit.masks.find(({ id }) => id === maskId)?.components[componentIndex];
            return liveComponent
                ? projectComponent(liveComponent, photo, edit)
                : { markerPoints: [], segmentPoints: [] };
        },
        [componentIndex, maskId, photo],
    );
    const projection = useLiveSharedValue(selectProjection);

    const clipRect = useDerivedValue(() => {
        const { left, top, width, height } = photoRect.get();
        return { x: left, y: top, width, height };
    });
    const segmentPoints = useDerivedValue(() => {
        const { left, top, width, height } = photoRect.get();
        return projection.get().segmentPoints.map(({ x, y }) => ({ x: left + x * width, y: top + y * height }));
    });

    const isGradient = !component.points;
    return (
        <>
            <Canvas colorSpace="srgb" style={styles.canvas}>
                <Group clip={clipRect}>
                    {LINE_LAYERS.map((layer) => (
                        <Points key={layer.color} points={segmentPoints} mode="lines" style="stroke" {...layer} />
                    ))}
                </Group>
            </Canvas>
            <BrushRing brushCursor={brushCursor} />
            <BrushRing brushCursor={brushCursor} isCore />
            {(isGradient || isTinted) &&
                listMarkers(component, photo).map((marker, index) => (
                    <MaskHandle
                        key={marker.id}
                        label={marker.label}
                        projection={projection}
                        index={index}
                        isPrimary={marker.id === 'center'}
                        onMove={isGradient ? (offset) => onMoveHandle(marker, offset) : null}
                    />
                ))}
        </>
    );
}

const styles = StyleSheet.create({
    canvas: { flex: 1 },
});
