import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { palette } from '../styles/theme';

export default function SectionCard({ title, style, children }) {
    return (
        <View style={[styles.card, style]}>
            {title ? (
                <Text role="heading" aria-level={2} variant="titleMedium">
                    {title}
                </Text>
            ) : null}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    card: { backgroundColor: palette.white, borderRadius: 14, padding: 16, gap: 8 },
});
