import capitalize from 'lodash/capitalize';
import { HUE_BANDS } from 'plainlight-params';
import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, palette, sharedStyles } from '../../../styles/theme';
import { useEditor } from '../useEditor';
import SliderList from './SliderList';
import { formatHslColor } from './trackColors';

export default function HslPanel() {
    const { hsl } = useEditor().edit.params;
    const [selectedBand, setSelectedBand] = useState('red');

    function renderSwatch([band, hue]) {
        const isChanged = Object.values(hsl[band]).some((value) => value !== 0);
        return (
            <Pressable
                key={band}
                role="radio"
                aria-label={isChanged ? `${capitalize(band)}, changed` : capitalize(band)}
                aria-checked={band === selectedBand}
                style={({ pressed }) => [sharedStyles.centered, styles.target, pressed && styles.pressed]}
                onPress={() => setSelectedBand(band)}
            >
                <View style={[styles.ring, band === selectedBand && styles.selectedRing]}>
                    <View style={[sharedStyles.centered, styles.swatch, { backgroundColor: formatHslColor(hue) }]}>
                        {isChanged && <View style={styles.dot} />}
                    </View>
                </View>
            </Pressable>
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
    target: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE },
    pressed: { opacity: 0.7 },
    ring: { padding: 3, borderRadius: 20, borderWidth: 2, borderColor: 'transparent' },
    selectedRing: { borderColor: palette.white },
    swatch: { width: 28, height: 28, borderRadius: 14 },
    dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: palette.darkroom },
});
