import { useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { getTilt, moveCrop } from '../../../edits/crop/cropGeometry';
import { resizeCrop } from '../../../edits/crop/resizeCrop';
import { DEFAULT_GEOMETRY, getComparisonEdit, mergeEdit } from '../../../edits/edit';
import { getFrameSize } from '../../../edits/geometry';
import { sharedStyles } from '../../../styles/theme';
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

/** The whole photo under the crop frame. The tilt is a view transform, so the dial never redraws the photo. */
export default function CropPreview({ size, isAspectLocked, isComparing }) {
    const { photo, source, edit } = useEditor();
    const frameSize = fitSize(getFrameSize(photo, edit.rotationDeg), {
        width: size.width - 2 * MARGIN.horizontal,
        height: size.height - 2 * MARGIN.vertical,
    });
    const edgePositions = getEdgePositions(edit.cropRect, frameSize);

    const uncroppedEdit = useMemo(
        () =>
            mergeEdit(isComparing ? getComparisonEdit(edit, photo) : edit, {
                cropRect: DEFAULT_GEOMETRY.cropRect,
                rotationDeg: Math.round(edit.rotationDeg - getTilt(edit)),
                // The vignette follows the crop, so it would be misplaced on the whole photo.
                params: { vignette: 0 },
            }),
        [edit, isComparing, photo],
    );
    const tiltDeg = useLiveSharedValue(getTilt);
    const tiltStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${tiltDeg.get().toFixed(3)}deg` }] }));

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
                <View style={frameSize}>
                    <Animated.View style={tiltStyle}>
                        <PhotoCanvas source={source} edit={uncroppedEdit} {...frameSize} />
                    </Animated.View>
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
