import { Canvas, Circle, RadialGradient, SweepGradient } from '@shopify/react-native-skia';
import { memo } from 'react';
import { HUE_CIRCLE_COLORS } from '../panels/trackColors';

// Skia sweeps clockwise.
const SWEEP_COLORS = [...HUE_CIRCLE_COLORS].reverse();
const DESATURATION_COLORS = ['#808080FF', '#80808000'];

function WheelDisc({ radius }) {
    const center = { x: radius, y: radius };
    return (
        <Canvas colorSpace="srgb" style={{ position: 'absolute', width: 2 * radius, height: 2 * radius }}>
            <Circle c={center} r={radius}>
                <SweepGradient c={center} colors={SWEEP_COLORS} />
            </Circle>
            <Circle c={center} r={radius}>
                <RadialGradient c={center} r={radius} colors={DESATURATION_COLORS} />
            </Circle>
        </Canvas>
    );
}

export default memo(WheelDisc);
