import { ScrollView, StyleSheet, View } from 'react-native';
import ChoiceChip from './ChoiceChip';

/** A scrolling row of exclusive choices. Each option is `{value, label, disabled?}`. */
export default function ChipGroup({ label, options, value, onChange, style }) {
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={[styles.scroller, style]}
        >
            <View role="radiogroup" aria-label={label} style={styles.row}>
                {options.map((option) => (
                    <ChoiceChip
                        key={option.value}
                        label={option.label}
                        selected={option.value === value}
                        disabled={option.disabled}
                        onPress={() => onChange(option.value)}
                    />
                ))}
            </View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    scroller: { flexGrow: 0, flexShrink: 0 },
    row: { flexDirection: 'row', gap: 8, paddingHorizontal: 14 },
});
