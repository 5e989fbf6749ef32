import mapValues from 'lodash/mapValues';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { useSharedValue } from 'react-native-reanimated';
import { BAR_FONT_SCALE_LIMIT, MIN_TARGET_SIZE, palette, sharedStyles } from '../../../styles/theme';
import ClippingIndicator from './ClippingIndicator';
import { buildHistogramPath, CHANNEL_COLORS, getPeakCount } from './histogramPath';
import HistogramPlot, { PLOT_SIZE } from './HistogramPlot';
import { useLiveHistogram } from './useLiveHistogram';

// On a phone, `set` takes effect later, on the UI thread, so the plot can mount with the initial value.
const EMPTY_CHANNEL_PATHS = { r: 'M0 0', g: 'M0 0', b: 'M0 0' };

/** The live histogram above the photo, and the switch that marks clipped pixels in the preview. */
export default function HistogramStrip({ isEnabled, showClipping, onShowClippingChange }) {
    const [hasHistogram, setHasHistogram] = useState(false);
    const channelPaths = useSharedValue(EMPTY_CHANNEL_PATHS);
    const clippedShadows = useSharedValue(0);
    const clippedHighlights = useSharedValue(0);
    const switchColor = showClipping ? palette.mint : palette.mutedOnDark;

    useLiveHistogram(isEnabled, ({ r, g, b, clipping }) => {
        const peakCount = getPeakCount(r, g, b);
        channelPaths.set(mapValues({ r, g, b }, (counts) => buildHistogramPath(counts, peakCount, PLOT_SIZE)));
        clippedShadows.set(clipping.shadows);
        clippedHighlights.set(clipping.highlights);
        if (!hasHistogram) {
            setHasHistogram(true);
        }
    });

    return (
        <View style={styles.strip}>
            <View accessible role="img" aria-label="Histogram" style={styles.histogram}>
                <ClippingIndicator clippedFraction={clippedShadows} color={CHANNEL_COLORS.b} />
                <View style={PLOT_SIZE}>{hasHistogram && <HistogramPlot channelPaths={channelPaths} />}</View>
                <ClippingIndicator clippedFraction={clippedHighlights} color={CHANNEL_COLORS.r} />
            </View>
            <Pressable
                role="switch"
                aria-label="Clipping warnings"
                aria-checked={showClipping}
                style={({ pressed }) => [styles.clippingSwitch, pressed && sharedStyles.pressed]}
                onPress={() => onShowClippingChange(!showClipping)}
            >
                <Icon source={showClipping ? 'alert' : 'alert-outline'} size={16} color={switchColor} />
                <Text variant="labelMedium" maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT} style={{ color: switchColor }}>
                    Clipping
                </Text>
            </Pressable>
        </View>
    );
}

const styles = StyleSheet.create({
    strip: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', paddingHorizontal: 12 },
    histogram: {
        flexDirection: 'row',
        paddingHorizontal: 4,
        paddingTop: 4,
        borderRadius: 6,
        backgroundColor: palette.panel,
    },
    clippingSwitch: { flexDirection: 'row', alignItems: 'center', gap: 4, height: MIN_TARGET_SIZE },
});
