import { Pressable, StyleSheet } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { BAR_FONT_SCALE_LIMIT, MIN_TARGET_SIZE } from '../styles/theme';

/** An icon over a caption, for tab bars and action bars. */
export default function BarButton({
    icon,
    label,
    color,
    bold = false,
    disabled = false,
    style,
    children,
    ...pressableProps
}) {
    return (
        <Pressable
            role="button"
            aria-label={label}
            disabled={disabled}
            style={({ pressed }) => [styles.button, style, (pressed || disabled) && styles.dimmed]}
            {...pressableProps}
        >
            <Icon source={icon} size={24} color={color} />
            <Text
                variant={bold ? 'labelMedium' : 'bodySmall'}
                numberOfLines={1}
                maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
                style={{ color }}
            >
                {label}
            </Text>
            {children}
        </Pressable>
    );
}

const styles = StyleSheet.create({
    button: { minWidth: MIN_TARGET_SIZE, minHeight: 54, alignItems: 'center', justifyContent: 'center', gap: 2 },
    dimmed: { opacity: 0.45 },
});
