import { Pressable, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { MANUAL_DIALS } from '../../camera/manualControls';
import { BAR_FONT_SCALE_LIMIT, MIN_TARGET_SIZE, palette, sharedStyles } from '../../styles/theme';

const TEXT_PROPS = { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: BAR_FONT_SCALE_LIMIT };

/** Shows the current `value` of the dial `name`, which is undefined if the lens lacks that dial. */
export default function ManualDialTab({ name, value, isAuto, isSelected, onPress }) {
    const { label, shortLabel, formatValue } = MANUAL_DIALS[name];
    const valueText = value === undefined ? '—' : formatValue(value);
    return (
        <Pressable
            role="tab"
            aria-label={`${label}: ${isAuto ? 'Auto, ' : ''}${valueText}`}
            aria-selected={isSelected}
            onPress={onPress}
            style={({ pressed }) => [
                sharedStyles.centered,
                styles.tab,
                isSelected && styles.selected,
                pressed && sharedStyles.pressed,
            ]}
        >
            <Text {...TEXT_PROPS} variant="bodySmall" style={styles.caption}>
                {isAuto ? `${shortLabel} A` : shortLabel}
            </Text>
            <Text {...TEXT_PROPS} variant="labelMedium" style={{ color: isAuto ? palette.white : palette.mint }}>
                {valueText}
            </Text>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    tab: { flex: 1, minHeight: MIN_TARGET_SIZE, borderRadius: 10 },
    selected: { backgroundColor: palette.control },
    caption: { fontSize: 11, color: palette.mutedOnDark },
});
