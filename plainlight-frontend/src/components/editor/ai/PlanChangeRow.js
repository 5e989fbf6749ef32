import isEqual from 'lodash/isEqual';
import { formatParamValue } from 'plainlight-params';
import { Pressable, StyleSheet } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { MIN_TARGET_SIZE, palette, sharedStyles } from '../../../styles/theme';

function formatValue(definition, value) {
    if (definition.type === 'curve') {
        return isEqual(value, definition.defaultValue) ? 'Linear' : `${value.length} points`;
    }
    return formatParamValue(definition, value);
}

export default function PlanChangeRow({ change: { definition, before, after }, isEnabled, onToggle }) {
    const [beforeText, afterText] = [before, after].map((value) => formatValue(definition, value));
    const color = isEnabled ? palette.mint : palette.mutedOnDark;
    return (
        <Pressable
            role="checkbox"
            aria-checked={isEnabled}
            aria-label={`${definition.label}, from ${beforeText} to ${afterText}`}
            style={({ pressed }) => [sharedStyles.row, styles.row, pressed && styles.pressed]}
            onPress={onToggle}
        >
            <Icon source={isEnabled ? 'check-circle' : 'circle-outline'} size={22} color={color} />
            <Text variant="bodyLarge" style={sharedStyles.fill}>
                {definition.label}
            </Text>
            <Text variant="titleSmall" style={[{ color }, !isEnabled && styles.disabledValue]}>
                {`${beforeText} → ${afterText}`}
            </Text>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: MIN_TARGET_SIZE, gap: 10 },
    pressed: { opacity: 0.6 },
    disabledValue: { textDecorationLine: 'line-through' },
});
