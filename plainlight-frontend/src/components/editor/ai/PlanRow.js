import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { palette } from '../../../styles/theme';
import CheckboxRow from '../../CheckboxRow';
import { formatChange } from './planText';

const ROUND_ICONS = { checked: 'check-circle', unchecked: 'circle-outline' };
const PROBLEM_ICONS = { unchecked: 'cancel' };
const PROBLEM_TEXTS = { 'no-sky': 'No sky found', 'mask-limit': 'No room for another mask' };

/** Returns `{text, spokenText}` for each line on the right of a row. A mask's lines name their sliders. */
function listLines({ changes, mask, isNew, problem }) {
    if (problem) {
        return [{ text: PROBLEM_TEXTS[problem], spokenText: PROBLEM_TEXTS[problem] }];
    }
    if (!mask) {
        return changes.map(formatChange);
    }
    return changes.map((change) => {
        const { label } = change.definition;
        const { text, spokenText, afterText } = formatChange(change);
        return { text: `${label} ${isNew ? afterText : text}`, spokenText: `${label} ${spokenText}` };
    });
}

/** Shows one of the rows of `ai/planRows`, which a tap includes or leaves out. */
export default function PlanRow({ row, isIncluded, onToggle }) {
    const label = row.mask ? `${row.mask.name} mask` : row.changes[0].definition.label;
    const lines = listLines(row);
    const lineStyle = isIncluded ? styles.included : [styles.excluded, !row.problem && styles.struck];
    return (
        <CheckboxRow
            label={label}
            aria-label={[label, ...lines.map(({ spokenText }) => spokenText)].join(', ')}
            checked={isIncluded}
            disabled={Boolean(row.problem)}
            icons={row.problem ? PROBLEM_ICONS : ROUND_ICONS}
            onChange={onToggle}
        >
            <View style={styles.lines}>
                {lines.map(({ text }) => (
                    <Text key={text} variant="titleSmall" style={[styles.line, lineStyle]}>
                        {text}
                    </Text>
                ))}
            </View>
        </CheckboxRow>
    );
}

const styles = StyleSheet.create({
    lines: { maxWidth: '60%', paddingVertical: 4 },
    line: { textAlign: 'right' },
    included: { color: palette.mint },
    excluded: { color: palette.mutedOnDark },
    struck: { textDecorationLine: 'line-through' },
});
