import { useActionSheet } from '@expo/react-native-action-sheet';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fontFamilies, palette } from '../styles/theme';

/** Returns `showMenu(title, items)`, which opens an action sheet. Each item is `{label, onPress, disabled?}`. */
export function useMenu() {
    const { showActionSheetWithOptions } = useActionSheet();
    const insets = useSafeAreaInsets();

    return function showMenu(title, items) {
        const options = {
            title,
            options: [...items.map((item) => item.label), 'Cancel'],
            cancelButtonIndex: items.length,
            disabledButtonIndices: items.flatMap((item, index) => (item.disabled ? [index] : [])),
            containerStyle: { ...styles.container, paddingBottom: insets.bottom },
            titleTextStyle: styles.title,
            textStyle: styles.item,
        };
        showActionSheetWithOptions(options, (index) => items[index]?.onPress());
    };
}

const styles = StyleSheet.create({
    container: { borderTopLeftRadius: 20, borderTopRightRadius: 20 },
    title: { fontFamily: fontFamilies.bold, color: palette.muted },
    item: { fontFamily: fontFamilies.regular, color: palette.ink },
});
