import { StyleSheet, View } from 'react-native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { ASPECT_RATIOS } from '../../photos/library/aspectRatio';
import { palette, sharedStyles } from '../../styles/theme';

/** Centers the largest portrait box of `aspect` ('4:3') in the free space. `children` is a function of its size. */
export default function AspectFrame({ aspect, children }) {
    const [availableSize, handleLayout] = useLayoutSize();
    const width = Math.min(availableSize.width, availableSize.height / ASPECT_RATIOS[aspect]);
    const size = { width, height: width * ASPECT_RATIOS[aspect] };
    return (
        <View style={[sharedStyles.fill, sharedStyles.centered]} onLayout={handleLayout}>
            <View style={[styles.frame, size]}>{children(size)}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { position: 'absolute', overflow: 'hidden', backgroundColor: palette.panel },
});
