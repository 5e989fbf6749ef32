import { useSyncExternalStore } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { computeParametricLevels } from '../../../edits/parametricCurve';
import { palette } from '../../../styles/theme';
import ChoiceChip from '../../ChoiceChip';
import SliderList from '../panels/SliderList';
import { useEditor } from '../useEditor';
import CurvePlot from './CurvePlot';
import { PLOT_INSET } from './plotCoordinates';

const CAPTIONS_BY_PATH = {
    'parametricCurve.highlights': 'Highlights',
    'parametricCurve.lights': 'Lights',
    'parametricCurve.darks': 'Darks',
    'parametricCurve.shadows': 'Shadows',
};
const ADVANCED_PATHS = [
    'parametricCurve.highlightSplit',
    'parametricCurve.midtoneSplit',
    'parametricCurve.shadowSplit',
    'lightroomStyle.curves',
];
const MAX_GRAPH_EDGE = 144;

// A component of its own, so that a drag does not render the sliders on every frame.
function ParametricGraph({ counts }) {
    const { liveEdit } = useEditor();
    const parametricCurve = useSyncExternalStore(liveEdit.subscribe, () => liveEdit.getEdit().params.parametricCurve);
    const levels = computeParametricLevels(parametricCurve);
    const edge = Math.min(MAX_GRAPH_EDGE, Math.floor(useWindowDimensions().width * 0.37));
    const plotEdge = edge - 2 * PLOT_INSET;
    return (
        <View style={{ width: edge, height: edge }}>
            <CurvePlot
                getOutput={(input) => levels[input]}
                counts={counts}
                color={palette.white}
                plotSize={{ width: plotEdge, height: plotEdge }}
            />
        </View>
    );
}

/** The sliders of the parametric curve, beside its graph over the histogram `counts`. */
export default function ParametricCurvePanel({ counts, onClose }) {
    return (
        <View style={styles.panel}>
            <View style={styles.graphColumn}>
                <ParametricGraph counts={counts} />
                <ChoiceChip label="Point curves" onPress={onClose} />
            </View>
            <SliderList
                paths={Object.keys(CAPTIONS_BY_PATH)}
                advancedPaths={ADVANCED_PATHS}
                captionsByPath={CAPTIONS_BY_PATH}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    panel: { flex: 1, flexDirection: 'row' },
    graphColumn: { alignItems: 'center', justifyContent: 'center', paddingLeft: 8 },
});
