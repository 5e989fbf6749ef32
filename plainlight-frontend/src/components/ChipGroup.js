import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useLayoutSize } from '../utilities/useLayoutSize';
import RadioChips from './RadioChips';

/** RadioChips in a scrolling row, which keeps the selected chip in view. */
export default function ChipGroup({ options, value, style, ...radioProps }) {
    const scrollViewRef = useRef(null);
    const [{ width }, handleLayout] = useLayoutSize();
    const [centersByValue, setCentersByValue] = useState({});
    const selectedCenter = centersByValue[value];

    useEffect(() => {
        if (selectedCenter !== undefined && width > 0) {
            scrollViewRef.current.scrollTo({ x: Math.max(0, selectedCenter - width / 2) });
        }
    }, [selectedCenter, width]);

    const measuredOptions = options.map((option) => ({
        ...option,
        onLayout: ({ nativeEvent: { layout } }) =>
            setCentersByValue((centers) => ({ ...centers, [option.value]: layout.x + layout.width / 2 })),
    }));

    return (
        <ScrollView
            ref={scrollViewRef}
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={[styles.scroller, style]}
            onLayout={handleLayout}
        >
            <RadioChips {...radioProps} options={measuredOptions} value={value} style={styles.row} />
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    scroller: { flexGrow: 0, flexShrink: 0 },
    row: { flexDirection: 'row', gap: 8, paddingHorizontal: 14 },
});
