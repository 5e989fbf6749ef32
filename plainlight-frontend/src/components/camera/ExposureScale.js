import range from 'lodash/range';
import { StyleSheet, View } from 'react-native';
import { getExposureLimits, MAX_EXPOSURE_EV, STEPS_PER_EV } from '../../camera/cameraControls';
import { palette } from '../../styles/theme';
import { formatControlValue, getAdjustableProps } from '../slider/adjustableValue';
import OverlayLabel, { OVERLAY_SHADOW } from './OverlayLabel';

const MAX_STEP = MAX_EXPOSURE_EV * STEPS_PER_EV;
const TICK_VALUES_EV = range(MAX_STEP, -MAX_STEP - 1).map((step) => step / STEPS_PER_EV);

/** Shows the exposure compensation. Touches pass through to the viewfinder, whose vertical drag changes the value. */
export default function ExposureScale({ ev, exposureRange, onChange }) {
    const { min, max } = getExposureLimits(exposureRange);
    const control = {
        label: 'Exposure compensation',
        value: ev,
        min,
        max,
        step: 1 / STEPS_PER_EV,
        defaultValue: 0,
        unit: ' EV',
    };
    const valueText = formatControlValue(control, ev);

    return (
        <View
            {...getAdjustableProps({ ...control, onCommit: onChange })}
            aria-disabled={!exposureRange}
            style={[styles.scale, !exposureRange && styles.unavailable]}
        >
            {TICK_VALUES_EV.map((tickEv) => (
                <View key={tickEv} style={styles.tickRow}>
                    {tickEv === ev && <OverlayLabel text={valueText} color={ev === 0 ? palette.white : palette.mint} />}
                    <View
                        style={[
                            styles.tick,
                            Number.isInteger(tickEv) && styles.wholeStopTick,
                            tickEv === ev && styles.selectedTick,
                            (tickEv < min || tickEv > max) && styles.unavailable,
                        ]}
                    />
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    scale: { position: 'absolute', right: 8 },
    tickRow: { height: 10, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 4 },
    tick: { width: 7, height: 1.5, backgroundColor: palette.white, boxShadow: OVERLAY_SHADOW },
    wholeStopTick: { width: 13 },
    selectedTick: { width: 16, height: 3, borderRadius: 1.5, backgroundColor: palette.mint },
    unavailable: { opacity: 0.35 },
});
