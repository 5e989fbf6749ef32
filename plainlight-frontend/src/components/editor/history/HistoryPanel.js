import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { isEdited } from '../../../edits/edit';
import { moveCursor } from '../../../edits/editStack';
import { getAsShotKelvin } from '../../../edits/kelvinScale';
import { useBackButton } from '../../../hooks/useBackButton';
import { selectStack } from '../../../store/editorSlice';
import { MIN_TARGET_SIZE, palette, sharedStyles } from '../../../styles/theme';
import IconAction from '../../IconAction';
import { useEditor } from '../useEditor';
import { describeStep } from './describeStep';

/** The steps, newest first. It takes the panel's area, so the photo stays in view while the user steps through. */
export default function HistoryPanel({ onClose }) {
    const { photo, edit, setCursor } = useEditor();
    const stack = useSelector(selectStack);
    useBackButton(onClose);

    // A full stack drops its oldest steps, after which undo no longer reaches the original.
    const startsAtOriginal = !isEdited(moveCursor(stack, 0), photo);
    const entries = [
        { title: startsAtOriginal ? 'Original' : 'Earlier edits', detail: '' },
        ...stack.steps.map((step) => describeStep(step, { asShotKelvin: getAsShotKelvin(photo, edit) })),
    ];

    function renderEntry({ title, detail }, cursor) {
        const isCurrent = cursor === stack.cursor;
        const textStyle = [isCurrent && styles.currentText, cursor > stack.cursor && styles.undoneText];
        return (
            <Pressable
                key={cursor}
                role="radio"
                aria-label={`${title} ${detail}`.trim()}
                aria-checked={isCurrent}
                style={({ pressed }) => [styles.entry, (pressed || isCurrent) && styles.highlightedEntry]}
                onPress={() => setCursor(cursor)}
            >
                <Text variant="labelLarge" style={[styles.title, textStyle]}>
                    {title}
                </Text>
                <Text variant="bodyMedium" numberOfLines={1} style={[styles.detail, textStyle]}>
                    {detail}
                </Text>
            </Pressable>
        );
    }

    return (
        <>
            <View style={styles.header}>
                <Text role="heading" aria-level={2} variant="titleMedium" style={sharedStyles.fill}>
                    History
                </Text>
                <IconAction icon="close" label="Close history" onPress={onClose} />
            </View>
            <ScrollView indicatorStyle="white">
                <View role="radiogroup" aria-label="History" style={styles.list}>
                    {entries.map(renderEntry).reverse()}
                </View>
            </ScrollView>
        </>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', paddingLeft: 22, paddingRight: 8 },
    list: { paddingHorizontal: 10, paddingBottom: 8 },
    entry: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        minHeight: MIN_TARGET_SIZE,
        paddingHorizontal: 12,
        borderRadius: 12,
    },
    highlightedEntry: { backgroundColor: palette.control },
    title: { flexShrink: 1 },
    detail: { flex: 1, textAlign: 'right' },
    currentText: { color: palette.mint },
    undoneText: { color: palette.mutedOnDark },
});
