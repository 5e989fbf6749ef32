import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { findNearest } from '../../camera/cameraControls';
import { getDialRange, listStops, MANUAL_DIALS } from '../../camera/manualControls';
import { sharedStyles } from '../../styles/theme';
import ChoiceChip from '../ChoiceChip';
import Slider from '../slider/Slider';

// The slider's default value, so that a double tap returns the dial to Auto.
const AUTO_INDEX = -1;

function createIndexFormatter(texts) {
    return (index) => {
        'worklet';
        return texts[index];
    };
}

/** A slider over the stops of the dial `name`, and its Auto switch. `onChange` gets a value, or null for Auto. */
export default function ManualDial({ name, range, value, isAuto, onChange }) {
    const { label, formatValue } = MANUAL_DIALS[name];
    const { min, max } = range ?? getDialRange(name);
    const stops = useMemo(() => listStops(name, { min, max }), [name, min, max]);
    const formatIndex = useMemo(() => createIndexFormatter(stops.map(formatValue)), [stops, formatValue]);
    const nearestStop = findNearest(stops, value ?? min);
    const selectStop = (index) => onChange(index === AUTO_INDEX ? null : stops[index]);

    return (
        <View style={[sharedStyles.row, styles.dial]}>
            <View style={[sharedStyles.fill, styles.slider]}>
                <Slider
                    label={label}
                    value={stops.indexOf(nearestStop)}
                    min={0}
                    max={stops.length - 1}
                    step={1}
                    defaultValue={AUTO_INDEX}
                    fillOrigin={0}
                    formatValue={formatIndex}
                    canType={false}
                    disabled={!range}
                    onPreview={selectStop}
                    onCommit={selectStop}
                />
            </View>
            <ChoiceChip
                role="switch"
                label="Auto"
                accessibilityLabel={`Auto ${label}`}
                selected={isAuto}
                disabled={!range}
                onPress={() => onChange(isAuto ? nearestStop : null)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    dial: { minHeight: 56 },
    slider: { paddingHorizontal: 8 },
});
