import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';
import { CONTROL_FONT_SCALE_LIMIT, palette, sharedStyles } from '../../styles/theme';
import { formatCount } from '../../utilities/formatCount';

// In points at the default font scale. Every row needs the same widths, or the bars have different scales.
const LABEL_WIDTH = 80;
const COUNT_WIDTH = 48;

/** A horizontal bar for each `{label, count}` of `bars`. */
export default function RankingChart({ bars }) {
    const fontScale = Math.min(useWindowDimensions().fontScale, CONTROL_FONT_SCALE_LIMIT);
    const maxCount = Math.max(...bars.map((bar) => bar.count));
    return bars.map(({ label, count }) => (
        <View
            key={label}
            accessible
            role="img"
            aria-label={`${label}: ${formatCount(count, 'shot')}`}
            style={sharedStyles.row}
        >
            <Text
                variant="bodyLarge"
                maxFontSizeMultiplier={CONTROL_FONT_SCALE_LIMIT}
                style={{ minWidth: LABEL_WIDTH * fontScale }}
            >
                {label}
            </Text>
            <View style={sharedStyles.fill}>
                <View style={[styles.bar, { width: `${(100 * count) / maxCount}%` }]} />
            </View>
            <Text
                variant="titleSmall"
                maxFontSizeMultiplier={CONTROL_FONT_SCALE_LIMIT}
                style={[styles.count, { minWidth: COUNT_WIDTH * fontScale }]}
            >
                {count.toLocaleString('en-US')}
            </Text>
        </View>
    ));
}

const styles = StyleSheet.create({
    bar: { height: 14, minWidth: 6, borderRadius: 7, backgroundColor: palette.berry },
    count: { textAlign: 'right' },
});
