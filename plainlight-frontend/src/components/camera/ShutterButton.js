import { Pressable, StyleSheet, View } from 'react-native';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { palette, sharedStyles } from '../../styles/theme';

export default function ShutterButton({ shutter: { isEnabled, isCapturing, secondsLeft, pressShutter } }) {
    const isCountingDown = secondsLeft > 0;
    useDoubleTapGuard(isCountingDown);
    return (
        <Pressable
            role="button"
            aria-label={isCountingDown ? 'Cancel timer' : 'Take photo'}
            aria-busy={isCapturing}
            disabled={!isEnabled}
            onPress={pressShutter}
            style={[sharedStyles.centered, styles.ring, !isEnabled && styles.disabled]}
        >
            {({ pressed }) => (
                <View
                    style={[styles.disc, (pressed || isCapturing) && styles.pressed, isCountingDown && styles.stop]}
                />
            )}
        </Pressable>
    );
}

const styles = StyleSheet.create({
    ring: { width: 78, height: 78, borderRadius: 39, borderWidth: 4, borderColor: palette.white },
    disc: { width: 62, height: 62, borderRadius: 31, backgroundColor: palette.berry },
    pressed: { transform: [{ scale: 0.86 }] },
    stop: { width: 32, height: 32, borderRadius: 6 },
    disabled: { opacity: 0.4 },
});
