import { Canvas, Path } from '@shopify/react-native-skia';
import { useDerivedValue } from 'react-native-reanimated';

export const PLOT_SIZE = { width: 128, height: 32 };

/** `channelPaths` is a shared value of SVG paths, `{r, g, b}`. The channels' colors add up to gray. */
export default function HistogramPlot({ channelPaths }) {
    const redPath = useDerivedValue(() => channelPaths.get().r);
    const greenPath = useDerivedValue(() => channelPaths.get().g);
    const bluePath = useDerivedValue(() => channelPaths.get().b);
    return (
        <Canvas colorSpace="srgb" style={PLOT_SIZE}>
            <Path path={redPath} color="#841810" blendMode="plus" />
            <Path path={greenPath} color="#106410" blendMode="plus" />
            <Path path={bluePath} color="#102884" blendMode="plus" />
        </Canvas>
    );
}
