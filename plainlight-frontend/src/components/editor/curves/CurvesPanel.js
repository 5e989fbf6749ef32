import isEqual from 'lodash/isEqual';
import { CURVE_CHANNELS, DEFAULT_PARAMS } from 'plainlight-params';
import { useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { mergeEdit } from '../../../edits/edit';
import { pickGroups } from '../../../edits/paramGroups';
import { hasParametricCurve } from '../../../edits/parametricCurve';
import { palette } from '../../../styles/theme';
import IconAction from '../../IconAction';
import { useHistogramCallback } from '../histogram/useHistogramCallback';
import RadioChips from '../../RadioChips';
import { useEditor } from '../useEditor';
import CurveGraph from './CurveGraph';
import { isRemovablePoint, removeCurvePoint, splitWidestSegment } from './curvePoints';
import ParametricCurvePanel from './ParametricCurvePanel';

const CHANNEL_OPTIONS = Object.entries(CURVE_CHANNELS).map(([value, name]) => ({
    value,
    label: value.toUpperCase(),
    accessibilityLabel: name,
}));
const EMPTY_HISTOGRAM = { r: [], g: [], b: [], luma: [] };

export default function CurvesPanel() {
    const { edit, commitEdit } = useEditor();
    const [channel, setChannel] = useState('rgb');
    const [selectedIndex, setSelectedIndex] = useState(null);
    const [isParametricOpen, setIsParametricOpen] = useState(false);
    const [histogram, setHistogram] = useState(EMPTY_HISTOGRAM);
    const points = edit.params.curves[channel];
    const defaultPoints = DEFAULT_PARAMS.curves[channel];
    const splitCurve = splitWidestSegment(points);
    const isParametricChanged = hasParametricCurve(edit.params.parametricCurve);

    const updateHistogram = useHistogramCallback(setHistogram);
    // The horizontal axis is the curves' input, so the histogram is taken without them.
    useLayoutEffect(() => {
        updateHistogram(mergeEdit(edit, { params: pickGroups(DEFAULT_PARAMS, ['curves']) }));
    }, [edit, updateHistogram]);

    function buildChanges(nextPoints) {
        return { params: { curves: { [channel]: nextPoints } } };
    }

    function commitPoints(nextPoints, nextSelectedIndex = null) {
        commitEdit(buildChanges(nextPoints));
        setSelectedIndex(nextSelectedIndex);
    }

    function selectChannel(nextChannel) {
        setChannel(nextChannel);
        setSelectedIndex(null);
    }

    const removePoint = (index) => commitPoints(removeCurvePoint(points, index));

    if (isParametricOpen) {
        return <ParametricCurvePanel counts={histogram.luma} onClose={() => setIsParametricOpen(false)} />;
    }

    return (
        <View style={styles.panel}>
            <RadioChips
                label="Channel"
                options={CHANNEL_OPTIONS}
                value={channel}
                onChange={selectChannel}
                style={styles.sideColumn}
            />
            <CurveGraph
                channel={channel}
                counts={channel === 'rgb' ? histogram.luma : histogram[channel]}
                selectedIndex={selectedIndex}
                buildChanges={buildChanges}
                onSelect={setSelectedIndex}
                onRemove={removePoint}
            />
            <View style={styles.sideColumn}>
                <IconAction
                    icon="plus-circle-outline"
                    label="Add point"
                    disabled={!splitCurve}
                    onPress={() => commitPoints(splitCurve.points, splitCurve.index)}
                />
                <IconAction
                    icon="minus-circle-outline"
                    label="Remove point"
                    disabled={!isRemovablePoint(points, selectedIndex)}
                    onPress={() => removePoint(selectedIndex)}
                />
                <IconAction
                    icon="vector-line"
                    label="Reset curve"
                    disabled={isEqual(points, defaultPoints)}
                    onPress={() => commitPoints(defaultPoints)}
                />
                <IconAction
                    icon="tune-variant"
                    label={isParametricChanged ? 'Parametric curve, changed' : 'Parametric curve'}
                    color={isParametricChanged ? palette.mint : palette.white}
                    onPress={() => setIsParametricOpen(true)}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    panel: { flex: 1, flexDirection: 'row', paddingLeft: 12, paddingRight: 2, paddingBottom: 4 },
    sideColumn: { justifyContent: 'center' },
});
