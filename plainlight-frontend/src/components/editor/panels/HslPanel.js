import capitalize from 'lodash/capitalize';
import { HUE_BANDS } from 'plainlight-params';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { palette, sharedStyles } from '../../../styles/theme';
import ColorSwatch from '../../ColorSwatch';
import { useEditor } from '../useEditor';
import SliderList from './SliderList';
import { formatHslColor } from './trackColors';

export default function HslPanel() {
    const { hsl } = useEditor().edit.params;
    const [selectedBand, setSelectedBand] = useState('red');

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
        <>
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                style={styles.scroller}
                contentContainerStyle={styles.bands}
            >
                <View role="radiogroup" aria-label="Color band" style={sharedStyles.row}>
                    {Object.entries(HUE_BANDS).map(renderSwatch)}
                </View>
            </ScrollView>
            <SliderList paths={Object.keys(hsl[selectedBand]).map((key) => `hsl.${selectedBand}.${key}`)} />
        </>
    );
}

const styles = StyleSheet.create({
    scroller: { flexGrow: 0, flexShrink: 0 },
    bands: { flexGrow: 1, justifyContent: 'center' },
    dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: palette.darkroom },
});
