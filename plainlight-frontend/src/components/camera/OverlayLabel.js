import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { BAR_FONT_SCALE_LIMIT, palette } from '../../styles/theme';

/** A readout that stays legible over any scene. */
export default function OverlayLabel({ text, color, style, ...viewProps }) {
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
