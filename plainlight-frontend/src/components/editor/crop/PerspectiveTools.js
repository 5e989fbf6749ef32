import isEqual from 'lodash/isEqual';
import { StyleSheet, View } from 'react-native';
import { getPerspectiveValues, makeVerticalsUpright, setPerspective } from '../../../edits/crop/perspective';
import { getGeometry } from '../../../edits/edit';
import { MAX_PERSPECTIVE } from '../../../edits/geometry';
import { detectVerticals } from '../../../engine/analysis/detectVerticals';
import { useNotice } from '../../../hooks/useNotice';
import { useServices } from '../../../hooks/useServices';
import { useStableCallback } from '../../../hooks/useStableCallback';
import Slider from '../../slider/Slider';
import { useAnalysisTask } from '../useAnalysisTask';
import { useEditor } from '../useEditor';
import CropActions from './CropActions';

const SLIDER_LABELS = { vertical: 'Vertical', horizontal: 'Horizontal' };
const SLIDER_RANGE = { min: -MAX_PERSPECTIVE, max: MAX_PERSPECTIVE, step: 1, defaultValue: 0 };
const NEUTRAL_VALUES = { vertical: 0, horizontal: 0 };

export default function PerspectiveTools() {
    const { engine } = useServices();
    const { photo, source, edit, previewEdit, commitEdit } = useEditor();
    const showNotice = useNotice();
    const { isRunning, runTask } = useAnalysisTask();
    const values = getPerspectiveValues(edit);

    const commitGeometry = (geometry, note) => commitEdit(geometry, { kind: 'crop', note });

    const applyDetectedVerticals = useStableCallback((verticals) => {
        if (!verticals) {
            showNotice("Nothing in this photo shows what's upright, so it wasn't changed");
            return;
        }
        const geometry = makeVerticalsUpright(edit, photo, verticals);
        if (isEqual(geometry, getGeometry(edit))) {
            showNotice('This photo is already upright');
        } else {
            commitGeometry(geometry, 'Auto perspective');
        }
    });

    const actions = [
        {
            icon: 'auto-fix',
            label: 'Auto',
            disabled: isRunning,
            onPress: () =>
                runTask((signal) => detectVerticals(engine, source, edit, { signal }), applyDetectedVerticals),
        },
        {
            icon: 'crop-free',
            label: 'Clear',
            'aria-label': 'Clear perspective',
            disabled: isEqual(values, NEUTRAL_VALUES),
            onPress: () => commitGeometry(setPerspective(edit, photo, NEUTRAL_VALUES), 'Clear perspective'),
        },
    ];

    return (
        <>
            <View style={styles.sliders}>
                {Object.entries(SLIDER_LABELS).map(([axis, label]) => (
                    <Slider
                        key={axis}
                        {...SLIDER_RANGE}
                        label={label}
                        value={values[axis]}
                        onPreview={(value) => previewEdit(setPerspective(edit, photo, { [axis]: value }))}
                        onCommit={(value) =>
                            commitGeometry(setPerspective(edit, photo, { [axis]: value }), `${label} perspective`)
                        }
                    />
                ))}
            </View>
            <CropActions actions={actions} />
        </>
    );
}

const styles = StyleSheet.create({
    sliders: { paddingHorizontal: 12, paddingTop: 4 },
});
