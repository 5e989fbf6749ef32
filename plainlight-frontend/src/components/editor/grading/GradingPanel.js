import { GRADING_ZONES } from 'plainlight-params';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import ChoiceChip from '../../ChoiceChip';
import SliderList from '../panels/SliderList';
import GradingWheel from './GradingWheel';
import WheelDiscs from './WheelDiscs';

const ZONES = Object.keys(GRADING_ZONES);
const WHEEL_MARGIN = 8;
const CHIP_WIDTH = 96;

export default function GradingPanel() {
    const [selectedZone, setSelectedZone] = useState(ZONES[0]);
    const [{ width }, handleLayout] = useLayoutSize();
    const columnWidth = width / ZONES.length;
    const radius = Math.floor(columnWidth / 2) - WHEEL_MARGIN;

    return (
        <SliderList paths={[`grading.${selectedZone}.hue`, `grading.${selectedZone}.sat`, 'grading.balance']}>
            <View role="radiogroup" aria-label="Tonal range" style={styles.wheels} onLayout={handleLayout}>
                {radius > 0 && (
                    <>
                        <View style={StyleSheet.absoluteFill}>
                            <WheelDiscs columnCount={ZONES.length} columnWidth={columnWidth} radius={radius} />
                        </View>
                        {ZONES.map((zone) => (
                            <View key={zone} style={styles.column}>
                                <GradingWheel zone={zone} radius={radius} onTouch={() => setSelectedZone(zone)} />
                                <ChoiceChip
                                    label={GRADING_ZONES[zone]}
                                    width={CHIP_WIDTH}
                                    selected={zone === selectedZone}
                                    onPress={() => setSelectedZone(zone)}
                                />
                            </View>
                        ))}
                    </>
                )}
            </View>
        </SliderList>
    );
}

const styles = StyleSheet.create({
    wheels: { flexDirection: 'row', marginTop: 10 },
    column: { flex: 1, alignItems: 'center', gap: 2 },
});
