import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { computeLevel, smoothGravity } from '../../camera/level';
import { useServices } from '../../hooks/useServices';
import { palette, sharedStyles } from '../../styles/theme';
import OverlayLabel, { OVERLAY_SHADOW } from './OverlayLabel';

const LEVEL_COLOR = '#3DE07A';
const LINE_LENGTH = 120;

/** Reads the motion sensor for as long as it is mounted. */
export default function LevelIndicator() {
    const { motionSensor } = useServices();
    const [gravity, setGravity] = useState(null);

    useEffect(
        () => motionSensor.subscribe((sample) => setGravity((previous) => smoothGravity(previous, sample))),
        [motionSensor],
    );

    const level = gravity && computeLevel(gravity);
    if (!level) {
        return null;
    }
    const color = level.isLevel ? LEVEL_COLOR : palette.white;
    const angleText = `${Math.abs(level.tiltDeg).toFixed(1)}°`;
    return (
        <View
            accessible
            role="img"
            aria-label={`${level.isLevel ? 'Level' : 'Tilted'}: ${angleText}`}
            style={[sharedStyles.row, styles.indicator, { transform: [{ rotate: `${-level.orientationDeg}deg` }] }]}
        >
            <View style={[styles.referenceMark, { backgroundColor: color }]} />
            <View
                testID="level-line"
                style={[styles.line, { backgroundColor: color, transform: [{ rotate: `${-level.tiltDeg}deg` }] }]}
            />
            <View style={[styles.referenceMark, { backgroundColor: color }]} />
            <View style={styles.angle}>
                <OverlayLabel text={angleText} color={color} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    indicator: { position: 'absolute', height: 76, gap: 6 },
    referenceMark: { width: 14, height: 2, borderRadius: 1, boxShadow: OVERLAY_SHADOW },
    line: { width: LINE_LENGTH, height: 2, borderRadius: 1, boxShadow: OVERLAY_SHADOW },
    angle: { position: 'absolute', bottom: 0, width: '100%', alignItems: 'center' },
});
