import { Pressable, StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, sharedStyles } from '../styles/theme';

/** A radio button that shows `color` on a disc. `style` and `children` apply to the disc. */
export default function ColorSwatch({ label, color, ringColor, selected, onPress, style, children }) {
    return (
        <Pressable
            role="radio"
            aria-label={label}
            aria-checked={selected}
            style={({ pressed }) => [sharedStyles.centered, styles.target, pressed && sharedStyles.pressed]}
            onPress={onPress}
        >
            <View style={[styles.ring, selected && { borderColor: ringColor }]}>
                <View style={[sharedStyles.centered, styles.disc, { backgroundColor: color }, style]}>{children}</View>
            </View>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    target: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE },
    ring: { padding: 3, borderRadius: 20, borderWidth: 2, borderColor: 'transparent' },
    disc: { width: 28, height: 28, borderRadius: 14 },
});
