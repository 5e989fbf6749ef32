import { formatParamValue, MASK_PARAM_PATHS, PARAMS_BY_PATH } from 'plainlight-params';
import { StyleSheet, View } from 'react-native';
import { getParamFields } from '../../../edits/masks/maskChanges';
import Slider from '../../slider/Slider';
import { TRACK_COLORS } from '../panels/trackColors';

/** The sliders of the selected mask. The tint is hidden while one moves, so that its effect can be judged. */
export default function MaskAdjustments({ maskEditor }) {
    const { mask, previewMask, commitMask, forceTint } = maskEditor;

    function renderSlider(path) {
        const definition = PARAMS_BY_PATH[path];
        function previewValue(value) {
            previewMask(getParamFields(mask, path, value));
            forceTint(false);
        }
        function commitValue(value) {
            commitMask(getParamFields(mask, path, value), `${definition.label} ${formatParamValue(definition, value)}`);
            forceTint(null);
        }
        return (
            <Slider
                key={path}
                {...definition}
                value={mask.params[path] ?? 0}
                trackColors={TRACK_COLORS[path]}
                onPreview={previewValue}
                onCommit={commitValue}
            />
        );
    }

    return <View style={styles.list}>{MASK_PARAM_PATHS.map(renderSlider)}</View>;
}

const styles = StyleSheet.create({
    list: { paddingHorizontal: 12, paddingTop: 2 },
});
