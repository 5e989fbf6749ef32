import { Canvas, Circle, Group, RadialGradient, SweepGradient } from '@shopify/react-native-skia';
import times from 'lodash/times';
import { memo } from 'react';
import { HUE_CIRCLE_COLORS } from '../panels/trackColors';

// Skia sweeps clockwise.
const SWEEP_COLORS = [...HUE_CIRCLE_COLORS].reverse();
const DESATURATION_COLORS = ['#808080FF', '#80808000'];

/** A row of color discs, each centered in its column. They share one canvas, because each canvas is a GPU surface. */
function WheelDiscs({ columnCount, columnWidth, radius }) {
    return (
        <Canvas colorSpace="srgb" style={{ width: columnCount * columnWidth, height: 2 * radius }}>
            {times(columnCount, (index) => {
                const center = { x: (index + 0.5) * columnWidth, y: radius };
                return (
                    <Group key={index}>
                        <Circle c={center} r={radius}>
                            <SweepGradient c={center} colors={SWEEP_COLORS} />
                        </Circle>
                        <Circle c={center} r={radius}>
                            <RadialGradient c={center} r={radius} colors={DESATURATION_COLORS} />
                        </Circle>
                    </Group>
                );
            })}
        </Canvas>
    );
}

export default memo(WheelDiscs);
