import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { getInitialEdit, isSameRendering } from '../../edits/edit';
import { selectStack } from '../../store/editorSlice';
import { BAR_FONT_SCALE_LIMIT, sharedStyles } from '../../styles/theme';
import ActionButton from '../ActionButton';
import ConfirmSheet from '../ConfirmSheet';
import IconAction from '../IconAction';
import CompareButton from './CompareButton';
import { useEditor } from './useEditor';
import { useEditorExit } from './useEditorExit';

/** `menu` is the element placed before Save. */
export default function EditorToolbar({ isComparing, onComparingChange, menu }) {
    const { photo, edit, commitEdit, setCursor } = useEditor();
    const { cursor, steps } = useSelector(selectStack);
    const exit = useEditorExit();
    const initialEdit = getInitialEdit(photo);

    return (
        <View style={styles.toolbar}>
            <IconAction icon="close" label="Close editor" onPress={exit.requestExit} />
            <View style={sharedStyles.row}>
                <IconAction icon="undo" label="Undo" disabled={cursor === 0} onPress={() => setCursor(cursor - 1)} />
                <IconAction
                    icon="redo"
                    label="Redo"
                    disabled={cursor === steps.length}
                    onPress={() => setCursor(cursor + 1)}
                />
                <IconAction
                    icon="restore"
                    label="Reset"
                    disabled={isSameRendering(edit, initialEdit)}
                    onPress={() => commitEdit(initialEdit, { kind: 'reset' })}
                />
                <CompareButton isComparing={isComparing} onComparingChange={onComparingChange} />
                {menu}
            </View>
            <ActionButton
                label="Save"
                disabled={exit.isExiting}
                maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
                style={styles.saveButton}
                labelStyle={styles.saveLabel}
                onPress={exit.saveAndExit}
            />
            {exit.isConfirming && (
                <ConfirmSheet
                    title="Save your changes?"
                    message="Your original stays as it is either way."
                    confirmLabel="Save changes"
                    cancelLabel="Keep editing"
                    onConfirm={exit.saveAndExit}
                    onCancel={exit.cancelExit}
                >
                    <ActionButton variant="secondary" label="Discard changes" onPress={exit.discardAndExit} />
                </ConfirmSheet>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    toolbar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', paddingVertical: 4 },
    // Save shrinks so that the six icons keep their full touch targets on a 320 pt screen.
    saveButton: { flexBasis: 72, flexShrink: 1, minWidth: 48, marginRight: '2%' },
    saveLabel: { fontSize: 15, marginHorizontal: 0 },
});
