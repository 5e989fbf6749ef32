import { StyleSheet, View } from 'react-native';
import { palette } from '../../styles/theme';

const SIZE = 72;

/** Positioned from its parent's center, which is the point that a change of aspect ratio keeps. */
export default function FocusReticle({ point: { offsetX, offsetY }, isLocked }) {
    return (
        <View
            testID="focus-reticle"
            style={[
                styles.reticle,
                isLocked && styles.locked,
                { transform: [{ translateX: offsetX }, { translateY: offsetY }] },
            ]}
        />
    );
}

const styles = StyleSheet.create({
    reticle: {
        position: 'absolute',
        width: SIZE,
        height: SIZE,
        borderRadius: 10,
        borderWidth: 1.5,
        borderColor: palette.mint,
    },
    locked: { borderWidth: 3 },
});
