import { StyleSheet, View } from 'react-native';
import { palette, sharedStyles } from '../../styles/theme';
import { useLayoutSize } from '../../utilities/useLayoutSize';

/** Centers the largest portrait box of `aspect` ('4:3') in the free space. `children` is a function of its size. */
export default function AspectFrame({ aspect, children }) {
    const [available, handleLayout] = useLayoutSize();
    const [longSide, shortSide] = aspect.split(':').map(Number);
    const width = Math.min(available.width, (available.height * shortSide) / longSide);
    const size = { width, height: (width * longSide) / shortSide };
    return (
        <View style={[sharedStyles.fill, sharedStyles.centered]} onLayout={handleLayout}>
            <View style={[styles.frame, size]}>{children(size)}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { position: 'absolute', overflow: 'hidden', backgroundColor: palette.panel },
});
