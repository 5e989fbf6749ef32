import { useActionSheet } from '@expo/react-native-action-sheet';
import { useEffect, useRef } from 'react';
import { ActionSheetIOS, Platform, StyleSheet } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sharedStyles } from '../styles/theme';
import { useNotice } from './useNotice';

/**
 * Returns `showMenu(title, items)`, which opens an action sheet in the screen's theme.
 * Each item is `{icon, label, onPress, disabled?}`. iOS draws its own sheet, which has no icons.
 */
export function useMenu() {
    const { showActionSheetWithOptions } = useActionSheet();
    const { colors, dark, fonts } = useTheme();
    const insets = useSafeAreaInsets();
    const showNotice = useNotice();
    const isOpenRef = useRef(false);

    // iOS's sheet is no part of the screen, and would outlast it.
    useEffect(
        () => () => {
            if (isOpenRef.current && Platform.OS === 'ios') {
                ActionSheetIOS.dismissActionSheet();
            }
        },
        [],
    );

    return function showMenu(title, items) {
        const rows = [...items, { icon: 'close', label: 'Cancel' }];
        const options = {
            title,
            options: rows.map((row) => row.label),
            icons: rows.map((row) => (
                <Icon key={row.label} source={row.icon} size={24} color={colors.onSurfaceVariant} />
            )),
            cancelButtonIndex: items.length,
            disabledButtonIndices: items.flatMap((item, index) => (item.disabled ? [index] : [])),
            userInterfaceStyle: dark ? 'dark' : 'light',
            containerStyle: {
                ...sharedStyles.column,
                ...styles.container,
                paddingBottom: insets.bottom,
                backgroundColor: colors.surface,
            },
            titleTextStyle: { ...fonts.titleLarge, color: colors.onSurface },
            textStyle: { ...fonts.bodyLarge, ...styles.label, color: colors.onSurface },
        };
        // An earlier notice would cover the menu.
        showNotice(null);
        isOpenRef.current = true;
        showActionSheetWithOptions(options, (index) => {
            isOpenRef.current = false;
            items[index]?.onPress();
        });
    };
}

const styles = StyleSheet.create({
    container: { paddingHorizontal: 4, borderTopLeftRadius: 20, borderTopRightRadius: 20 },
    // The library leaves 32 pt after an icon, which makes large text wrap in its fixed-height rows.
    label: { marginLeft: -18 },
});
