import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import ChoiceChip from '../ChoiceChip';

/** A labelled set of exclusive choices that wraps, so that none is hidden in a narrow sheet. */
export default function OptionChips({ label, options, value, onChange }) {
    const { colors } = useTheme();
    return (
        <View>
            <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
                {label}
            </Text>
            <View role="radiogroup" aria-label={label} style={styles.chips}>
                {options.map((option) => (
                    <ChoiceChip
                        key={option.label}
                        label={option.label}
                        selected={option.value === value}
                        onPress={() => onChange(option.value)}
                    />
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
