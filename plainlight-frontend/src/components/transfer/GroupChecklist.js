import xor from 'lodash/xor';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import CheckboxRow from '../CheckboxRow';

const MAX_TWO_COLUMN_FONT_SCALE = 1.5;

/** `labels` maps each group's key to its name, and `value` lists the checked keys. */
export default function GroupChecklist({ labels, value, onChange }) {
    const cellWidth = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE ? '100%' : '50%';

    return (
        <View style={styles.grid}>
            {Object.entries(labels).map(([group, label]) => (
                <CheckboxRow
                    key={group}
                    label={label}
                    checked={value.includes(group)}
                    onChange={() => onChange(xor(value, [group]))}
                    style={{ width: cellWidth }}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
