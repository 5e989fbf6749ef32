import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { BAR_FONT_SCALE_LIMIT, palette, sharedStyles } from '../../styles/theme';
import ActionButton from '../ActionButton';
import ConfirmSheet from '../ConfirmSheet';
import IconAction from '../IconAction';
import CompareButton from './CompareButton';
import { TOOLBAR_HEIGHT } from './editorTabs';
import SavedNotice from './sequence/SavedNotice';
import StepButtons from './StepButtons';
import { useEditorExit } from './useEditorExit';

/** `menu` is the element placed before Save. `savedNotice` is SavedNotice's props, or null. */
export default function EditorToolbar({ isComparing, onComparingChange, menu, savedNotice }) {
    const exit = useEditorExit();

    return (
        <View style={styles.toolbar}>
            <IconAction icon="close" label="Close editor" onPress={exit.requestExit} />
            <View style={sharedStyles.row}>
                {savedNotice ? <SavedNotice {...savedNotice} /> : <StepButtons />}
                <CompareButton isComparing={isComparing} onComparingChange={onComparingChange} />
                {menu}
            </View>
            <Pressable
                role="button"
                disabled={exit.isExiting}
                style={({ pressed }) => [styles.saveTarget, (pressed || exit.isExiting) && sharedStyles.pressed]}
                onPress={exit.saveAndExit}
            >
                <View style={[sharedStyles.centered, styles.saveButton]}>
                    <Text variant="labelLarge" maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}>
                        Save
                    </Text>
                </View>
            </Pressable>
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
    toolbar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', minHeight: TOOLBAR_HEIGHT },
    // Save shrinks so that the six icons keep their full touch targets on a 320 pt screen.
    saveTarget: { flexBasis: 68, flexShrink: 1, minWidth: 48, height: TOOLBAR_HEIGHT, marginRight: '2%' },
    saveButton: { flex: 1, marginVertical: 5, borderRadius: 10, backgroundColor: palette.berry },
});
