import minBy from 'lodash/minBy';
import { createCurveFunction, createNaturalCurveFunction } from 'plainlight-params';
import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { MIN_TARGET_SIZE, palette, sharedStyles } from '../../../styles/theme';
import MutedText from '../../MutedText';
import { CHANNEL_COLORS } from '../histogram/histogramPath';
import { useEditGesture } from '../useEditGesture';
import { useEditor } from '../useEditor';
import CurvePlot from './CurvePlot';
import CurvePoint from './CurvePoint';
import { insertCurvePoint, isRemovablePoint, moveCurvePoint } from './curvePoints';
import { getPlotLevels, getPlotPosition, PLOT_INSET } from './plotCoordinates';

/** A touch on a point drags it, a touch elsewhere adds one, and a double tap removes one. */
export default function CurveGraph({ channel, counts, selectedIndex, buildChanges, onSelect, onRemove }) {
    const { edit, liveEdit, commitEdit } = useEditor();
    const livePoints = useSyncExternalStore(liveEdit.subscribe, () => liveEdit.getEdit().params.curves[channel]);
    const [size, handleLayout] = useLayoutSize();
    const plotSize = { width: size.width - 2 * PLOT_INSET, height: size.height - 2 * PLOT_INSET };
    const points = edit.params.curves[channel];
    const createStyledCurveFunction = edit.params.lightroomStyle.curves
        ? createNaturalCurveFunction
        : createCurveFunction;

    function findTouchedIndex(touch) {
        const distances = points.map((point) => {
            const { x, y } = getPlotPosition(point, plotSize);
            return Math.hypot(x - touch.x, y - touch.y);
        });
        const index = minBy([...distances.keys()], (candidateIndex) => distances[candidateIndex]);
        return distances[index] <= MIN_TARGET_SIZE / 2 ? index : null;
    }

    function startDrag(touch) {
        const touchedIndex = findTouchedIndex(touch);
        const target =
            touchedIndex === null
                ? insertCurvePoint(points, getPlotLevels(touch, plotSize))
                : { points, index: touchedIndex };
        if (!target) {
            return null;
        }
        onSelect(target.index);
        const origin = getPlotPosition(target.points[target.index], plotSize);
        return {
            tapChanges: buildChanges(target.points),
            getChanges({ x, y }) {
                const levels = getPlotLevels({ x: origin.x + x, y: origin.y + y }, plotSize);
                return buildChanges(moveCurvePoint(target.points, target.index, levels));
            },
        };
    }

    const gesture = useEditGesture({ startDrag, onDoubleTap: (touch) => onRemove(findTouchedIndex(touch)) });

    function renderPoint(point, index) {
        return (
            <CurvePoint
                key={index}
                index={index}
                point={point}
                position={getPlotPosition(point, plotSize)}
                isSelected={index === selectedIndex}
                onCommit={(levels) => commitEdit(buildChanges(moveCurvePoint(points, index, levels)))}
                onRemove={isRemovablePoint(points, index) ? () => onRemove(index) : null}
            />
        );
    }

    return (
        <GestureDetector gesture={gesture}>
            <View testID="curve-graph" style={sharedStyles.fill} onLayout={handleLayout}>
                {plotSize.width > 0 && (
                    <>
                        <CurvePlot
                            getOutput={createStyledCurveFunction(livePoints)}
                            counts={counts}
                            color={CHANNEL_COLORS[channel] ?? palette.white}
                            plotSize={plotSize}
                        />
                        <MutedText aria-hidden variant="bodySmall" style={styles.readout}>
                            {livePoints[selectedIndex]?.map(Math.round).join(' → ')}
                        </MutedText>
                        {livePoints.map(renderPoint)}
                    </>
                )}
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    readout: { position: 'absolute', top: PLOT_INSET + 4, left: PLOT_INSET + 6 },
});
