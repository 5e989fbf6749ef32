import { StyleSheet } from 'react-native';
import { Button } from 'react-native-paper';
import { CONTROL_FONT_SCALE_LIMIT, MIN_TARGET_SIZE, palette } from '../styles/theme';

const VARIANT_PROPS = {
    primary: { mode: 'contained', buttonColor: palette.berry, textColor: palette.white },
    secondary: { mode: 'contained-tonal' },
    text: { mode: 'text' },
};

export default function ActionButton({ label, variant = 'primary', ...buttonProps }) {
    return (
        <Button
            contentStyle={styles.content}
            labelStyle={styles.label}
            maxFontSizeMultiplier={CONTROL_FONT_SCALE_LIMIT}
            {...VARIANT_PROPS[variant]}
            {...buttonProps}
        >
            {label}
        </Button>
    );
}

const styles = StyleSheet.create({
    // Paper offsets an icon or spinner for its own, wider label margin; the gap restores their spacing.
    content: { minHeight: MIN_TARGET_SIZE, gap: 8 },
    label: { fontSize: 15, marginHorizontal: 16 },
});
