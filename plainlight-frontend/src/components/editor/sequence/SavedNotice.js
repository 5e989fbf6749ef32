import { useEffect } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useDoubleTapGuard } from '../../../hooks/useDoubleTapGuard';
import { ACTION_NOTICE_DURATION_MS } from '../../../hooks/useNotice';
import { BAR_FONT_SCALE_LIMIT, MIN_TARGET_SIZE, palette, sharedStyles } from '../../../styles/theme';
import { useEditor } from '../useEditor';

/**
 * Says that the previous photo was saved. It takes the place of the toolbar's Undo, Redo and Reset, so that it covers
 * nothing, until a timeout or the first change to the open photo. `onDismiss` must keep its identity.
 */
export default function SavedNotice({ onUndo, onDismiss }) {
    const { liveEdit } = useEditor();
    useAnnouncement('Saved');
    useDoubleTapGuard();

    useEffect(() => {
        const timeoutId = setTimeout(onDismiss, ACTION_NOTICE_DURATION_MS);
        return () => clearTimeout(timeoutId);
    }, [onDismiss]);
    useEffect(() => liveEdit.subscribe(onDismiss), [liveEdit, onDismiss]);

    return (
        <View style={[sharedStyles.row, styles.notice]}>
            <View style={styles.background} />
            <Text
                role="status"
                aria-live="polite"
                variant="bodyMedium"
                maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
                style={styles.message}
            >
                Saved
            </Text>
            <Pressable
                role="button"
                aria-label="Undo save"
                style={({ pressed }) => [sharedStyles.centered, styles.undoButton, pressed && sharedStyles.pressed]}
                onPress={onUndo}
            >
                <Text variant="labelLarge" maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT} style={styles.undoLabel}>
                    Undo
                </Text>
            </Pressable>
        </View>
    );
}

const styles = StyleSheet.create({
    notice: { width: 3 * MIN_TARGET_SIZE },
    background: {
        position: 'absolute',
        inset: 0,
        marginVertical: 5,
        borderRadius: 10,
        backgroundColor: palette.control,
    },
    message: { flex: 1, textAlign: 'center' },
    undoButton: { flex: 1, height: MIN_TARGET_SIZE },
    undoLabel: { color: palette.mint },
});
