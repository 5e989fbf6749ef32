import partition from 'lodash/partition';
import { PARAMS_BY_PATH } from 'plainlight-params';
import { StyleSheet, View } from 'react-native';
import { listGroupPaths } from '../../../edits/paramGroups';
import SliderList from './SliderList';

const ADVANCED_LABELS = { color: 'Calibration', detail: 'Radius and masking', effects: 'Vignette and grain options' };

/** The sliders of one of PARAM_GROUPS. `children` form a row of actions above them. */
export default function GroupPanel({ group, footer, children }) {
    const [advancedPaths, paths] = partition(listGroupPaths([group]), (path) => PARAMS_BY_PATH[path].isAdvanced);
    return (
        <SliderList paths={paths} advancedPaths={advancedPaths} advancedLabel={ADVANCED_LABELS[group]} footer={footer}>
            {children && <View style={styles.actions}>{children}</View>}
        </SliderList>
    );
}

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, paddingHorizontal: 8 },
});
