import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { CONTROL_FONT_SCALE_LIMIT, palette, sharedStyles } from '../styles/theme';
import MutedText from './MutedText';

// Larger text needs the badge's height for the explanation.
const MAX_BADGE_FONT_SCALE = 1.3;

/** An empty, denied or failed state that fills its parent. `children` are the buttons that lead out of it. */
export default function MessagePanel({ icon, title, message, children }) {
    const hasBadge = useWindowDimensions().fontScale <= MAX_BADGE_FONT_SCALE;

    return (
        <View style={[sharedStyles.column, styles.panel]}>
            {/* Only the explanation scrolls, so large text cannot push the buttons out of view. */}
            <ScrollView alwaysBounceVertical={false} style={styles.scroller} contentContainerStyle={styles.explanation}>
                {hasBadge && (
                    <View aria-hidden style={[sharedStyles.centered, styles.badge]}>
                        <Icon source={icon} size={48} color={palette.ink} />
                    </View>
                )}
                <Text
                    role="heading"
                    aria-level={2}
                    variant="titleLarge"
                    maxFontSizeMultiplier={CONTROL_FONT_SCALE_LIMIT}
                    style={styles.text}
                >
                    {title}
                </Text>
                <MutedText variant="bodyLarge" style={styles.text}>
                    {message}
                </MutedText>
            </ScrollView>
            <View style={styles.actions}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    panel: { flex: 1, justifyContent: 'center', paddingHorizontal: 32, paddingVertical: 12 },
    scroller: { flexGrow: 0 },
    explanation: { alignItems: 'center', gap: 8 },
    badge: { width: 108, height: 108, borderRadius: 54, marginBottom: 12, backgroundColor: palette.mint },
    text: { textAlign: 'center' },
    actions: { gap: 8, marginTop: 20 },
});
