import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useCenteredScroll } from '../hooks/useCenteredScroll';
import RadioChips from './RadioChips';

/** RadioChips in a scrolling row, which keeps the selected chip in view. */
export default function ChipGroup({ options, value, style, ...radioProps }) {
    const [centersByValue, setCentersByValue] = useState({});
    const scrollProps = useCenteredScroll(centersByValue[value]);

    const measuredOptions = options.map((option) => ({
        ...option,
        onLayout: ({ nativeEvent: { layout } }) =>
            setCentersByValue((centers) => ({ ...centers, [option.value]: layout.x + layout.width / 2 })),
    }));

    return (
        <ScrollView
            {...scrollProps}
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={[styles.scroller, style]}
        >
            <RadioChips {...radioProps} options={measuredOptions} value={value} style={styles.row} />
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    scroller: { flexGrow: 0, flexShrink: 0 },
    row: { flexDirection: 'row', gap: 8, paddingHorizontal: 14 },
});
