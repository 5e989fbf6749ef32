import capitalize from 'lodash/capitalize';
import { HUE_BANDS } from 'plainlight-params';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MIN_TARGET_SIZE, palette } from '../../../styles/theme';
import ColorSwatch from '../../ColorSwatch';
import { useEditor } from '../useEditor';
import SliderList from './SliderList';
import { formatHslColor } from './trackColors';

const BAND_ROW_WIDTH = Object.keys(HUE_BANDS).length * MIN_TARGET_SIZE;

/** The bands form a row above the sliders, or two columns beside them where a row of full touch targets is too wide. */
export default function HslPanel() {
    const { hsl } = useEditor().edit.params;
    const [selectedBand, setSelectedBand] = useState('red');
    const isNarrow = useWindowDimensions().width < BAND_ROW_WIDTH;
    const captionsByPath = {
        [`hsl.${selectedBand}.h`]: 'Hue',
        [`hsl.${selectedBand}.s`]: 'Saturation',
        [`hsl.${selectedBand}.l`]: 'Luminance',
    };

    function renderSwatch([band, hue]) {
        const isChanged = Object.values(hsl[band]).some((value) => value !== 0);
        return (
            <ColorSwatch
                key={band}
                label={isChanged ? `${capitalize(band)}, changed` : capitalize(band)}
                color={formatHslColor(hue)}
                ringColor={palette.white}
                selected={band === selectedBand}
                onPress={() => setSelectedBand(band)}
            >
                {isChanged && <View style={styles.dot} />}
            </ColorSwatch>
        );
    }

    return (
        <View style={[styles.panel, isNarrow && styles.sideBySide]}>
            <View role="radiogroup" aria-label="Color band" style={isNarrow ? styles.bandGrid : styles.bandRow}>
                {Object.entries(HUE_BANDS).map(renderSwatch)}
            </View>
            <SliderList
                paths={Object.keys(captionsByPath)}
                captionsByPath={isNarrow ? captionsByPath : undefined}
                advancedPaths={['lightroomStyle.hsl']}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    panel: { flexShrink: 1 },
    sideBySide: { flexDirection: 'row' },
    bandRow: { flexDirection: 'row', justifyContent: 'space-evenly' },
    bandGrid: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignContent: 'flex-start',
        width: 2 * MIN_TARGET_SIZE,
        marginLeft: 10,
    },
    dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: palette.darkroom },
});
