import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { BAR_FONT_SCALE_LIMIT, palette } from '../../../styles/theme';

/** An `icon` or a `text` on a scrim, which keeps it legible on any photo. */
export default function TileBadge({ icon, text, isHighlighted = false }) {
    const color = isHighlighted ? palette.ink : palette.white;
    return (
        <View style={[styles.badge, isHighlighted && styles.highlighted]}>
            {icon ? (
                <Icon source={icon} size={14} color={color} />
            ) : (
                <Text
                    variant="labelSmall"
                    maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
                    style={[styles.text, { color }]}
                >
                    {text}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        maxWidth: '100%',
        minHeight: 20,
        justifyContent: 'center',
        paddingHorizontal: 3,
        borderRadius: 7,
        backgroundColor: palette.scrim,
    },
    highlighted: { backgroundColor: palette.mint },
    text: { paddingHorizontal: 3 },
});
