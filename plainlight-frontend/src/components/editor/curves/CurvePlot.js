import { Canvas, Group, Line, Path, Points } from '@shopify/react-native-skia';
import range from 'lodash/range';
import { CURVE_LIMITS } from 'plainlight-params';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { palette } from '../../../styles/theme';
import { buildHistogramPath, getPeakCount } from '../histogram/histogramPath';
import { getPlotPosition, PLOT_INSET } from './plotCoordinates';

const GRID_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];
const SAMPLED_INPUTS = range(0, CURVE_LIMITS.maxLevel + 1, 3);

/** The grid, the histogram `counts` and the curve `getOutput(input)`, in a plot of `plotSize` inside PLOT_INSET. */
export default function CurvePlot({ getOutput, counts, color, plotSize }) {
    const { width, height } = plotSize;
    const background = useMemo(
        () => (
            <Group transform={[{ translateX: PLOT_INSET }, { translateY: PLOT_INSET }]}>
                <Path
                    path={buildHistogramPath(counts, getPeakCount(counts), { width, height })}
                    color={color}
                    opacity={0.14}
                />
                <Group color={palette.track} opacity={0.6} style="stroke" strokeWidth={1}>
                    {GRID_FRACTIONS.map((fraction) => (
                        <Group key={fraction}>
                            <Line p1={{ x: fraction * width, y: 0 }} p2={{ x: fraction * width, y: height }} />
                            <Line p1={{ x: 0, y: fraction * height }} p2={{ x: width, y: fraction * height }} />
                        </Group>
                    ))}
                    <Line p1={{ x: 0, y: height }} p2={{ x: width, y: 0 }} />
                </Group>
            </Group>
        ),
        [color, counts, height, width],
    );
    const vertices = SAMPLED_INPUTS.map((input) => getPlotPosition([input, getOutput(input)], plotSize));

    return (
        <Canvas colorSpace="srgb" style={styles.canvas}>
            {background}
            <Points points={vertices} mode="polygon" color={color} style="stroke" strokeWidth={2} strokeCap="round" />
        </Canvas>
    );
}

const styles = StyleSheet.create({
    canvas: { flex: 1 },
});
