import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { BAR_FONT_SCALE_LIMIT, MIN_TARGET_SIZE, palette } from '../styles/theme';

/** `children`, such as a search field, replace the title. */
export default function HeaderBand({ title, left, right, children }) {
    return (
        <SafeAreaView edges={['top', 'left', 'right']} style={styles.band}>
            <View style={styles.content}>
                <View style={styles.side}>{left}</View>
                {children ? (
                    <View style={styles.field}>{children}</View>
                ) : (
                    <Text
                        role="heading"
                        variant="headlineSmall"
                        numberOfLines={1}
                        maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
                        style={styles.title}
                    >
                        {title}
                    </Text>
                )}
                <View style={styles.side}>{right}</View>
            </View>
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    band: { backgroundColor: palette.berry, borderBottomWidth: 6, borderBottomColor: palette.mint },
    content: { flexDirection: 'row', alignItems: 'center', minHeight: 60, paddingHorizontal: 6 },
    side: { flexDirection: 'row', minWidth: MIN_TARGET_SIZE },
    field: { flex: 1, marginHorizontal: 4 },
    title: { flex: 1, color: palette.white, textAlign: 'center' },
});
