import { StyleSheet, View } from 'react-native';
import { listGroupPaths } from '../../../edits/paramGroups';
import SliderList from './SliderList';

/** The sliders of one of PARAM_GROUPS. `children` form a row of actions above them. */
export default function GroupPanel({ group, footer, children }) {
    const paths = listGroupPaths([group]);
    return (
        <SliderList paths={paths} footer={footer}>
            {children && <View style={styles.actions}>{children}</View>}
        </SliderList>
    );
}

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, paddingHorizontal: 8 },
});
