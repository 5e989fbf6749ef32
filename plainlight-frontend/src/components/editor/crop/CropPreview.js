import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { moveCrop } from '../../../edits/crop/cropGeometry';
import { resizeCrop } from '../../../edits/crop/resizeCrop';
import { DEFAULT_GEOMETRY, getComparisonEdit, mergeEdit } from '../../../edits/edit';
import { getCorrectionMatrix, getFrameSize, getOrientation } from '../../../edits/geometry';
import { sharedStyles } from '../../../styles/theme';
import { chainMatrices, createScaleMatrix, createTranslationMatrix } from '../../../utilities/matrices';
import { fitSize } from '../../../utilities/sizes';
import PhotoCanvas from '../../PhotoCanvas';
import { useEditGesture } from '../useEditGesture';
import { useEditor } from '../useEditor';
import { useLiveSharedValue } from '../useLiveSharedValue';
import CropEdgeHandle from './CropEdgeHandle';
import CropFrame from './CropFrame';
import { findTouchedEdges, getEdgePositions } from './cropHandles';

// The horizontal margin keeps the handles clear of Android's back gesture.
const MARGIN = { horizontal: 30, vertical: 16 };

/** Returns the matrix that takes the photo, drawn at `frameSize`, to its position on a stage of `stageSize`. */
function getStageMatrix(edit, photo, frameSize, stageSize) {
    const pixelsPerPoint = getFrameSize(photo, edit.rotationDeg).width / frameSize.width;
    return chainMatrices(
        createTranslationMatrix(-frameSize.width / 2, -frameSize.height / 2),
        createScaleMatrix(pixelsPerPoint, pixelsPerPoint),
        getCorrectionMatrix(photo, edit),
        createScaleMatrix(1 / pixelsPerPoint, 1 / pixelsPerPoint),
        createTranslationMatrix(stageSize.width / 2, stageSize.height / 2),
    );
}

/** The whole photo under the crop frame. Tilt and perspective only transform its picture, so a drag records none. */
export default function CropPreview({ size, isAspectLocked, isComparing }) {
    const { photo, source, edit } = useEditor();
    const frameSize = useMemo(
        () =>
            fitSize(getFrameSize(photo, edit.rotationDeg), {
                width: size.width - 2 * MARGIN.horizontal,
                height: size.height - 2 * MARGIN.vertical,
            }),
        [edit.rotationDeg, photo, size],
    );
    const edgePositions = getEdgePositions(edit.cropRect, frameSize);

    const uncroppedEdit = useMemo(
        () =>
            mergeEdit(isComparing ? getComparisonEdit(edit, photo) : edit, {
                ...DEFAULT_GEOMETRY,
                ...getOrientation(edit),
                // The vignette follows the crop, so it would be misplaced on the whole photo.
                params: { vignette: 0 },
            }),
        [edit, isComparing, photo],
    );
    const selectStageMatrix = useCallback(
        (liveEdit) => getStageMatrix(liveEdit, photo, frameSize, size),
        [frameSize, photo, size],
    );
    const stageMatrix = useLiveSharedValue(selectStageMatrix);

    function getResizedGeometry(edges, translation) {
        return resizeCrop(edit, photo, { edges, translation, isAspectLocked });
    }

    function startDrag({ x, y }) {
        const pointInFrame = { x: x - (size.width - frameSize.width) / 2, y: y - (size.height - frameSize.height) / 2 };
        const edges = findTouchedEdges(pointInFrame, edgePositions);
        function getChanges(translation) {
            const fractions = { x: translation.x / frameSize.width, y: translation.y / frameSize.height };
            return edges.length === 0 ? moveCrop(edit, photo, fractions) : getResizedGeometry(edges, fractions);
        }
        return edges && { getChanges, step: { kind: 'crop' } };
    }

    const gesture = useEditGesture({ startDrag });

    return (
        <GestureDetector gesture={gesture}>
            <View style={[sharedStyles.fill, sharedStyles.centered]}>
                <View style={StyleSheet.absoluteFill}>
                    <PhotoCanvas
                        source={source}
                        edit={uncroppedEdit}
                        {...frameSize}
                        canvasSize={size}
                        matrix={stageMatrix}
                    />
                </View>
                <View style={frameSize}>
                    <CropFrame {...frameSize}>
                        {Object.keys(edgePositions).map((edge) => (
                            <CropEdgeHandle key={edge} edge={edge} getResizedGeometry={getResizedGeometry} />
                        ))}
                    </CropFrame>
                </View>
            </View>
        </GestureDetector>
    );
}
