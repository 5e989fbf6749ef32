import { GRADING_ZONES } from 'plainlight-params';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ChipGroup from '../../ChipGroup';
import SliderList from '../panels/SliderList';
import GradingWheel from './GradingWheel';

const ZONE_OPTIONS = Object.entries(GRADING_ZONES).map(([value, label]) => ({ value, label }));
const MAX_WHEEL_RADIUS = 64;

/** The wheel stands beside the scrolling sliders, so no scroll can start on it. */
export default function GradingPanel() {
    const [zone, setZone] = useState(ZONE_OPTIONS[0].value);
    const radius = Math.min(MAX_WHEEL_RADIUS, Math.floor(useWindowDimensions().width / 6));
    const captionsByPath = {
        [`grading.${zone}.hue`]: 'Hue',
        [`grading.${zone}.sat`]: 'Saturation',
        [`grading.${zone}.lum`]: 'Luminance',
    };

    return (
        <>
            <ChipGroup label="Tonal range" options={ZONE_OPTIONS} value={zone} onChange={setZone} />
            <View style={styles.controls}>
                <View style={styles.wheel}>
                    <GradingWheel zone={zone} radius={radius} />
                </View>
                <SliderList
                    paths={[`grading.${zone}.hue`, `grading.${zone}.sat`, 'grading.balance']}
                    advancedPaths={[`grading.${zone}.lum`, 'grading.blending', 'lightroomStyle.grading']}
                    captionsByPath={captionsByPath}
                />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    controls: { flexDirection: 'row', flexShrink: 1 },
    wheel: { justifyContent: 'center', paddingLeft: 16 },
});
