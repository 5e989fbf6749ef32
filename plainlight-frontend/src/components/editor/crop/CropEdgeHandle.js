import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, palette, sharedStyles } from '../../../styles/theme';
import { getAdjustableProps } from '../../slider/adjustableValue';
import { useEditor } from '../useEditor';
import { getEdgePositions } from './cropHandles';

/** The handle in the middle of `edge`, which is a slider to screen readers. */
export default function CropEdgeHandle({ edge, getResizedGeometry }) {
    const { edit, commitEdit } = useEditor();
    const positionPct = getEdgePositions(edit.cropRect, { width: 100, height: 100 })[edge];
    const isVertical = edge === 'left' || edge === 'right';

    function moveEdge(nextPositionPct) {
        const distance = (nextPositionPct - positionPct) / 100;
        return getResizedGeometry([edge], isVertical ? { x: distance, y: 0 } : { x: 0, y: distance });
    }

    const accessibilityProps = getAdjustableProps({
        label: `Crop ${edge} edge`,
        value: positionPct,
        min: 0,
        max: 100,
        step: 1,
        unit: '%',
        defaultValue: edge === 'left' || edge === 'top' ? 0 : 100,
        onCommit: (value) => commitEdit(moveEdge(value), { kind: 'crop' }),
    });

    return (
        <View {...accessibilityProps} style={[sharedStyles.centered, styles.target, styles[edge]]}>
            <View style={isVertical ? styles.verticalBar : styles.horizontalBar} />
        </View>
    );
}

const styles = StyleSheet.create({
    target: { position: 'absolute', width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, margin: -MIN_TARGET_SIZE / 2 },
    left: { left: 0, top: '50%' },
    right: { left: '100%', top: '50%' },
    top: { left: '50%', top: 0 },
    bottom: { left: '50%', top: '100%' },
    verticalBar: { width: 4, height: 22, borderRadius: 2, backgroundColor: palette.white },
    horizontalBar: { width: 22, height: 4, borderRadius: 2, backgroundColor: palette.white },
});
