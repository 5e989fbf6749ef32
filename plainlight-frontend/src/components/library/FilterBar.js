import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { BAR_FONT_SCALE_LIMIT, MIN_TARGET_SIZE } from '../../styles/theme';
import ChipGroup from '../ChipGroup';
import MutedText from '../MutedText';
import DateSelector from './DateSelector';
import { findDateRange } from './grid/gridRows';

const FILTER_OPTIONS = [
    { value: 'all', label: 'All' },
    { value: 'edited', label: 'Edited' },
    { value: 'raw', label: 'RAW' },
    { value: 'favorites', label: 'Favorites' },
];
const LAST_IMPORT_OPTION = { value: 'lastImport', label: 'New' };

/** The row above the Library's grid: the filters or, during a selection, a hint or the date selector. */
export default function FilterBar({ filter, hasLastImport, dates, selection, onFilterChange }) {
    const { isSelecting, lastDate } = selection;
    const dateRange = useMemo(() => findDateRange(dates, lastDate), [dates, lastDate]);

    function renderContent() {
        if (!isSelecting) {
            const options = hasLastImport ? [...FILTER_OPTIONS, LAST_IMPORT_OPTION] : FILTER_OPTIONS;
            return <ChipGroup label="Filter" options={options} value={filter} onChange={onFilterChange} />;
        }
        if (dateRange?.limit > 1) {
            return <DateSelector date={lastDate} range={dateRange} selection={selection} />;
        }
        return (
            <MutedText numberOfLines={1} maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT} style={styles.hint}>
                Tap photos, or drag across them
            </MutedText>
        );
    }

    return <View style={styles.bar}>{renderContent()}</View>;
}

const styles = StyleSheet.create({
    // One height for every content, so that the grid does not move under a finger that starts a selection.
    bar: { height: MIN_TARGET_SIZE, marginTop: 6, justifyContent: 'center' },
    hint: { paddingHorizontal: 15 },
});
