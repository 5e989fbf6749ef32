import DraggableSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useEffect, useLayoutEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
// This ScrollView takes a vertical drag from the sheet whenever it has content to scroll.
import { ScrollView } from 'react-native-gesture-handler';
import { Portal, Text, ThemeProvider, useTheme } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../hooks/useBackButton';
import { useDoubleTapGuard } from '../hooks/useDoubleTapGuard';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { useNotice } from '../hooks/useNotice';
import { useSheetRegistration } from '../hooks/useSheetRegistration';
import { CONTROL_FONT_SCALE_LIMIT, palette, sharedStyles } from '../styles/theme';
import IconAction from './IconAction';

const SLIDE_ANIMATION = { duration: 220 };
const DRAG_ACTIVATION_RANGE = [-16, 16];

/**
 * A modal panel, shown while mounted. It is not a native modal, so a share sheet or picker can open as it closes.
 * Unless it `closesOnGesture`, neither a drag nor a tap on the backdrop dismisses it.
 */
export default function BottomSheet({ title, onDismiss, closesOnGesture = true, footer, children }) {
    const theme = useTheme();
    // Chips and secondary buttons are white on a light screen, which is also the sheet's own color.
    const colors = { ...theme.colors, secondaryContainer: theme.colors.surfaceVariant };
    const insets = useSafeAreaInsets();
    const showNotice = useNotice();
    const [{ height: maxHeight }, handleLayout] = useLayoutSize();
    // Runs from -1, closed, to 0, open.
    const animatedIndex = useSharedValue(-1);
    const backdropStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));
    useBackButton(onDismiss);
    useSheetRegistration();
    useDoubleTapGuard();
    // KeyboardAvoidingView ignores a keyboard that is open before it mounts. This precedes an autoFocus in the Portal.
    useLayoutEffect(() => Keyboard.dismiss(), []);
    // An earlier notice would cover the sheet's buttons.
    useEffect(() => showNotice(null), [showNotice]);

    const dialog = (
        <View
            role="dialog"
            aria-label={title}
            style={[
                sharedStyles.column,
                styles.sheet,
                {
                    maxHeight: maxHeight || undefined,
                    backgroundColor: colors.surface,
                    paddingBottom: insets.bottom + 12,
                },
            ]}
        >
            {closesOnGesture && <View style={[styles.grabber, { backgroundColor: colors.onSurfaceVariant }]} />}
            <View style={styles.titleRow}>
                <Text
                    role="heading"
                    aria-level={2}
                    variant="titleLarge"
                    maxFontSizeMultiplier={CONTROL_FONT_SCALE_LIMIT}
                    style={sharedStyles.fill}
                >
                    {title}
                </Text>
                <IconAction icon="close" label="Close" color={colors.onSurface} onPress={onDismiss} />
            </View>
            <ScrollView
                tabIndex={0}
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.section}
            >
                {children}
            </ScrollView>
            {footer ? <View style={styles.section}>{footer}</View> : null}
        </View>
    );

    return (
        <ThemeProvider theme={{ ...theme, colors }}>
            <Portal>
                <KeyboardAvoidingView
                    behavior="padding"
                    accessibilityViewIsModal
                    onAccessibilityEscape={onDismiss}
                    style={[sharedStyles.fill, { paddingTop: insets.top + 24 }]}
                >
                    <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]} />
                    <View style={sharedStyles.fill} onLayout={handleLayout}>
                        <Pressable
                            accessible={false}
                            tabIndex={-1}
                            disabled={!closesOnGesture}
                            style={StyleSheet.absoluteFill}
                            onPress={onDismiss}
                        />
                        <DraggableSheet
                            accessible={false}
                            accessibilityRole={null}
                            accessibilityLabel={null}
                            animatedIndex={animatedIndex}
                            animationConfigs={SLIDE_ANIMATION}
                            activeOffsetY={DRAG_ACTIVATION_RANGE}
                            failOffsetX={DRAG_ACTIVATION_RANGE}
                            enableOverDrag={false}
                            enablePanDownToClose={closesOnGesture}
                            backgroundComponent={null}
                            handleComponent={null}
                            onClose={onDismiss}
                        >
                            <BottomSheetView>{dialog}</BottomSheetView>
                        </DraggableSheet>
                    </View>
                </KeyboardAvoidingView>
            </Portal>
        </ThemeProvider>
    );
}

const styles = StyleSheet.create({
    backdrop: { backgroundColor: palette.scrim },
    sheet: { borderTopLeftRadius: 20, borderTopRightRadius: 20 },
    grabber: { position: 'absolute', top: 6, alignSelf: 'center', width: 36, height: 4, borderRadius: 2, opacity: 0.4 },
    titleRow: { flexDirection: 'row', alignItems: 'center', paddingLeft: 20, paddingRight: 8, paddingTop: 10 },
    section: { gap: 8, paddingHorizontal: 20, paddingVertical: 8 },
});
