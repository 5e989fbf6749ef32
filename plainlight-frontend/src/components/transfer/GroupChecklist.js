import xor from 'lodash/xor';
import { StyleSheet, View } from 'react-native';
import CheckboxRow from '../CheckboxRow';

/** `labels` maps each group's key to its name, and `value` lists the checked keys. */
export default function GroupChecklist({ labels, value, onChange }) {
    return (
        <View style={styles.grid}>
            {Object.entries(labels).map(([group, label]) => (
                <CheckboxRow
                    key={group}
                    label={label}
                    checked={value.includes(group)}
                    onChange={() => onChange(xor(value, [group]))}
                    style={styles.cell}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap' },
    cell: { width: '50%' },
});
