import isEqual from 'lodash/isEqual';
import { formatParamValue } from 'plainlight-params';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { palette } from '../../../styles/theme';
import CheckboxRow from '../../CheckboxRow';

const ROUND_ICONS = { checked: 'check-circle', unchecked: 'circle-outline' };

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
        <CheckboxRow
            label={definition.label}
            aria-label={`${definition.label}, from ${beforeText} to ${afterText}`}
            checked={isEnabled}
            icons={ROUND_ICONS}
            onChange={onToggle}
        >
            <Text variant="titleSmall" style={[{ color }, !isEnabled && styles.disabledValue]}>
                {`${beforeText} → ${afterText}`}
            </Text>
        </CheckboxRow>
    );
}

const styles = StyleSheet.create({
    disabledValue: { textDecorationLine: 'line-through' },
});
