import { useEffect, useLayoutEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Portal, Text, ThemeProvider, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../hooks/useBackButton';
import { useDoubleTapGuard } from '../hooks/useDoubleTapGuard';
import { useNotice } from '../hooks/useNotice';
import { useSheetRegistration } from '../hooks/useSheetRegistration';
import { palette, sharedStyles } from '../styles/theme';
import IconAction from './IconAction';

/** A modal panel, shown while mounted. It is not a native modal, so a share sheet or picker can open as it closes. */
export default function BottomSheet({ title, onDismiss, closesOnBackdrop = true, footer, children }) {
    const theme = useTheme();
    // Chips and secondary buttons are white on a light screen, which is also the sheet's own color.
    const colors = { ...theme.colors, secondaryContainer: theme.colors.surfaceVariant };
    const insets = useSafeAreaInsets();
    const showNotice = useNotice();
    useBackButton(onDismiss);
    useSheetRegistration();
    useDoubleTapGuard();
    // KeyboardAvoidingView ignores a keyboard that is open before it mounts. This precedes an autoFocus in the Portal.
    useLayoutEffect(() => Keyboard.dismiss(), []);
    // An earlier notice would cover the sheet's buttons.
    useEffect(() => showNotice(null), [showNotice]);
    return (
        <ThemeProvider theme={{ ...theme, colors }}>
            <Portal>
                <KeyboardAvoidingView
                    behavior="padding"
                    accessibilityViewIsModal
                    onAccessibilityEscape={onDismiss}
                    style={[styles.overlay, { paddingTop: insets.top + 24 }]}
                >
                    <Pressable
                        accessible={false}
                        tabIndex={-1}
                        disabled={!closesOnBackdrop}
                        style={StyleSheet.absoluteFill}
                        onPress={onDismiss}
                    />
                    <View
                        role="dialog"
                        aria-label={title}
                        style={[
                            sharedStyles.column,
                            styles.sheet,
                            { backgroundColor: colors.surface, paddingBottom: insets.bottom + 12 },
                        ]}
                    >
                        <View style={styles.titleRow}>
                            <Text role="heading" aria-level={2} variant="titleLarge" style={sharedStyles.fill}>
                                {title}
                            </Text>
                            <IconAction icon="close" label="Close" color={colors.onSurface} onPress={onDismiss} />
                        </View>
                        <ScrollView
                            tabIndex={0}
                            keyboardShouldPersistTaps="handled"
                            contentContainerStyle={styles.section}
                        >
                            {children}
                        </ScrollView>
                        {footer ? <View style={styles.section}>{footer}</View> : null}
                    </View>
                </KeyboardAvoidingView>
            </Portal>
        </ThemeProvider>
    );
}

const styles = StyleSheet.create({
    overlay: { flex: 1, justifyContent: 'flex-end', backgroundColor: palette.scrim },
    sheet: { flexShrink: 1, borderTopLeftRadius: 20, borderTopRightRadius: 20 },
    titleRow: { flexDirection: 'row', alignItems: 'center', paddingLeft: 20, paddingRight: 8, paddingTop: 10 },
    section: { gap: 8, paddingHorizontal: 20, paddingVertical: 8 },
});
