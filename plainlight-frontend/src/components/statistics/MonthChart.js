import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { BAR_FONT_SCALE_LIMIT, palette } from '../../styles/theme';
import { formatCount } from '../../utilities/formatCount';
import MutedText from '../MutedText';

const MAX_BAR_HEIGHT = 88;

/** A column for each of `months`, oldest first, scrolled to the newest. */
export default function MonthChart({ months }) {
    const scrollViewRef = useRef(null);
    const maxCount = Math.max(...months.map((month) => month.count));
    return (
        <ScrollView
            ref={scrollViewRef}
            horizontal
            tabIndex={0}
            contentContainerStyle={styles.chart}
            onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
        >
            {months.map(({ label, year, count }, index) => (
                <View
                    key={`${label} ${year}`}
                    accessible
                    role="img"
                    aria-label={`${label} ${year}: ${formatCount(count, 'shot')}`}
                    style={styles.column}
                >
                    <Text variant="bodySmall" maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}>
                        {count}
                    </Text>
                    <View
                        style={[
                            styles.bar,
                            { height: (MAX_BAR_HEIGHT * count) / maxCount },
                            count === 0 && styles.emptyBar,
                        ]}
                    />
                    <MutedText variant="bodySmall" maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT} style={styles.label}>
                        {`${label}\n${year === months[index - 1]?.year ? ' ' : year}`}
                    </MutedText>
                </View>
            ))}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    chart: { flexGrow: 1, gap: 8 },
    column: { flexGrow: 1, minWidth: 36, alignItems: 'center', justifyContent: 'flex-end', gap: 4 },
    bar: { alignSelf: 'stretch', minHeight: 3, borderRadius: 7, backgroundColor: palette.berry },
    emptyBar: { backgroundColor: palette.hairline },
    label: { textAlign: 'center' },
});
