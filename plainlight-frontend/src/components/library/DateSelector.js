import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { StyleSheet, View } from 'react-native';
import { sharedStyles } from '../../styles/theme';
import ChoiceChip from '../ChoiceChip';
import { useIsRangeSelected } from './useSelection';

/** Selects or deselects every photo of `date`, which are `range` of the list. */
export default function DateSelector({ date, range, selection }) {
    const isSelected = useIsRangeSelected(selection, range);
    return (
        <View style={[sharedStyles.row, styles.row]}>
            <ChoiceChip
                label={`${isSelected ? 'Deselect' : 'Select'} all of ${format(parseISO(date), 'd MMM yyyy')}`}
                onPress={() => selection.toggleRange(range)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { paddingHorizontal: 14 },
});
