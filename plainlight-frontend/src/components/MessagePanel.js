import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { palette, sharedStyles } from '../styles/theme';
import MutedText from './MutedText';

/** An empty, denied or failed state that fills its parent. `children` are the buttons that lead out of it. */
export default function MessagePanel({ icon, title, message, children }) {
    return (
        <ScrollView contentContainerStyle={[sharedStyles.column, sharedStyles.centered, styles.panel]}>
            <View aria-hidden style={[sharedStyles.centered, styles.badge]}>
                <Icon source={icon} size={48} color={palette.ink} />
            </View>
            <Text role="heading" aria-level={2} variant="titleLarge" style={styles.text}>
                {title}
            </Text>
            <MutedText variant="bodyLarge" style={styles.text}>
                {message}
            </MutedText>
            <View style={styles.actions}>{children}</View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    panel: { flexGrow: 1, gap: 8, paddingHorizontal: 36, paddingVertical: 20 },
    badge: { width: 108, height: 108, borderRadius: 54, marginBottom: 12, backgroundColor: palette.mint },
    text: { textAlign: 'center' },
    actions: { alignSelf: 'stretch', gap: 8, marginTop: 12 },
});
