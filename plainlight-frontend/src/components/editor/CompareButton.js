import { Pressable, StyleSheet } from 'react-native';
import { Icon } from 'react-native-paper';
import { MIN_TARGET_SIZE, palette, sharedStyles } from '../../styles/theme';

/** Shows the original while held. A screen reader cannot hold a button, so its activation toggles instead. */
export default function CompareButton({ isComparing, onComparingChange }) {
    const toggleComparing = () => onComparingChange(!isComparing);
    return (
        <Pressable
            role="button"
            aria-label="Compare with original"
            accessibilityState={{ selected: isComparing }}
            accessibilityActions={[{ name: 'activate', label: isComparing ? 'Show edit' : 'Show original' }]}
            onAccessibilityAction={toggleComparing}
            onAccessibilityTap={toggleComparing}
            onPressIn={() => onComparingChange(true)}
            onPressOut={() => onComparingChange(false)}
            style={[sharedStyles.centered, styles.button]}
        >
            <Icon source="compare" size={24} color={isComparing ? palette.mint : palette.white} />
        </Pressable>
    );
}

const styles = StyleSheet.create({
    button: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE },
});
