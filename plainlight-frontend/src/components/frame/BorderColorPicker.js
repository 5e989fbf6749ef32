import capitalize from 'lodash/capitalize';
import { Pressable, StyleSheet, View } from 'react-native';
import { BORDER_PALETTES } from '../../engine/frames/frameOptions';
import { MIN_TARGET_SIZE, palette, sharedStyles } from '../../styles/theme';

export default function BorderColorPicker({ value, onChange }) {
    return (
        <View role="radiogroup" aria-label="Border color" style={sharedStyles.row}>
            {Object.entries(BORDER_PALETTES).map(([name, { background }]) => (
                <Pressable
                    key={name}
                    role="radio"
                    aria-label={capitalize(name)}
                    aria-checked={name === value}
                    style={({ pressed }) => [sharedStyles.centered, styles.target, pressed && styles.pressed]}
                    onPress={() => onChange(name)}
                >
                    <View style={[styles.ring, name === value && styles.selectedRing]}>
                        <View style={[styles.swatch, { backgroundColor: background }]} />
                    </View>
                </Pressable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    target: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE },
    pressed: { opacity: 0.7 },
    ring: { padding: 2, borderRadius: 17, borderWidth: 2, borderColor: 'transparent' },
    selectedRing: { borderColor: palette.mint },
    swatch: { width: 26, height: 26, borderRadius: 13, borderWidth: 1, borderColor: palette.mutedOnDark },
});
