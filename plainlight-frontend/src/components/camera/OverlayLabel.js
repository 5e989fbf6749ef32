import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { BAR_FONT_SCALE_LIMIT, palette } from '../../styles/theme';

/** Keeps a white overlay line visible against a bright sky. */
export const OVERLAY_SHADOW = '0 0 2px rgba(0, 0, 0, 0.7)';

/** A readout that stays legible over any scene. */
export default function OverlayLabel({ text, color = palette.white, style, ...viewProps }) {
    return (
        <View style={[styles.pill, style]} {...viewProps}>
            <Text variant="labelMedium" maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT} style={[styles.text, { color }]}>
                {text}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    pill: { borderRadius: 12, paddingHorizontal: 8, paddingVertical: 3, backgroundColor: palette.scrim },
    text: { fontVariant: ['tabular-nums'] },
});
