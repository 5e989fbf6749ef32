import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { palette, sharedStyles } from '../../styles/theme';
import { formatCount } from '../../utilities/formatCount';

/** A horizontal bar for each `{label, count}` of `bars`, which is sorted by descending count. */
export default function RankingChart({ bars }) {
    return bars.map(({ label, count }) => (
        <View
            key={label}
            accessible
            role="img"
            aria-label={`${label}: ${formatCount(count, 'shot')}`}
            style={sharedStyles.row}
        >
            <Text variant="bodyLarge" style={styles.label}>
                {label}
            </Text>
            <View style={sharedStyles.fill}>
                <View style={[styles.bar, { width: `${(100 * count) / bars[0].count}%` }]} />
            </View>
            <Text variant="titleSmall" style={styles.count}>
                {count.toLocaleString('en-US')}
            </Text>
        </View>
    ));
}

const styles = StyleSheet.create({
    label: { minWidth: 64 },
    bar: { height: 14, minWidth: 6, borderRadius: 7, backgroundColor: palette.berry },
    count: { minWidth: 48, textAlign: 'right' },
});
