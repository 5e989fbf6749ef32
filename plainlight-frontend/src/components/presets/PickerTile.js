import { Pressable, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { BAR_FONT_SCALE_LIMIT, sharedStyles } from '../../styles/theme';

export const SQUARE_EDGE = 68;
export const TILE_WIDTH = 76;

/** A rounded square that holds `children`, over a caption. */
export default function PickerTile({ caption, selected = false, children, ...pressableProps }) {
    const { colors } = useTheme();
    return (
        <Pressable
            role="button"
            aria-label={caption}
            style={({ pressed }) => [styles.tile, pressed && sharedStyles.pressed]}
            {...pressableProps}
        >
            <View style={[styles.outline, selected && { borderColor: colors.primary }]}>
                <View style={[sharedStyles.centered, styles.square, { backgroundColor: colors.surfaceVariant }]}>
                    {children}
                </View>
            </View>
            <Text
                variant="bodySmall"
                numberOfLines={1}
                maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
                style={[styles.caption, selected && { color: colors.primary }]}
            >
                {caption}
            </Text>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    tile: { width: TILE_WIDTH, gap: 2 },
    outline: { padding: 2, borderWidth: 2, borderRadius: 16, borderColor: 'transparent' },
    square: { width: SQUARE_EDGE, height: SQUARE_EDGE, borderRadius: 12, overflow: 'hidden' },
    caption: { textAlign: 'center' },
});
