import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useDoubleTapGuard } from '../hooks/useDoubleTapGuard';
import { darkTheme, palette } from '../styles/theme';

/** A screen's background and theme. On a light screen, HeaderBand and BottomBar pad for the safe area themselves. */
export default function ScreenContainer({ dark = false, edges, children }) {
    useDoubleTapGuard();
    if (!dark) {
        return <View style={styles.light}>{children}</View>;
    }
    return (
        <ThemeProvider theme={darkTheme}>
            <SafeAreaView style={styles.dark} edges={edges}>
                {children}
            </SafeAreaView>
        </ThemeProvider>
    );
}

const styles = StyleSheet.create({
    light: { flex: 1, backgroundColor: palette.paper },
    dark: { flex: 1, backgroundColor: palette.darkroom },
});
