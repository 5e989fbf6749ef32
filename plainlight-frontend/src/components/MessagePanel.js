import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { palette, sharedStyles } from '../styles/theme';
import MutedText from './MutedText';

/** An empty, denied or failed state that fills its parent. `children` are the buttons that lead out of it. */
export default function MessagePanel({ icon, title, message, children }) {
    return (
        <View style={[sharedStyles.column, styles.panel]}>
            {/* Only the explanation scrolls, so large text cannot push the buttons out of view. */}
            <ScrollView alwaysBounceVertical={false} style={styles.scroller} contentContainerStyle={styles.explanation}>
                <View aria-hidden style={[sharedStyles.centered, styles.badge]}>
                    <Icon source={icon} size={48} color={palette.ink} />
                </View>
                <Text role="heading" aria-level={2} variant="titleLarge" style={styles.text}>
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
