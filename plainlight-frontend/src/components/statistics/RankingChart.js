import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { palette, sharedStyles } from '../../styles/theme';
import { formatCount } from '../../utilities/formatCount';

/** A horizontal bar for each `{label, count}` of `bars`. */
export default function RankingChart({ bars }) {
    const maxCount = Math.max(...bars.map((bar) => bar.count));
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
                <View style={[styles.bar, { width: `${(100 * count) / maxCount}%` }]} />
            </View>
            <Text variant="titleSmall" style={styles.count}>
                {count.toLocaleString('en-US')}
            </Text>
        </View>
    ));
}

const styles = StyleSheet.create({
    label: { minWidth: 80 },
    bar: { height: 14, minWidth: 6, borderRadius: 7, backgroundColor: palette.berry },
    count: { minWidth: 48, textAlign: 'right' },
});
