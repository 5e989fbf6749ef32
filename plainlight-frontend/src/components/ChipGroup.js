import { ScrollView, StyleSheet } from 'react-native';
import RadioChips from './RadioChips';

/** RadioChips in a scrolling row. */
export default function ChipGroup({ style, ...radioProps }) {
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={[styles.scroller, style]}
        >
            <RadioChips {...radioProps} style={styles.row} />
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    scroller: { flexGrow: 0, flexShrink: 0 },
    row: { flexDirection: 'row', gap: 8, paddingHorizontal: 14 },
});
