import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Menu } from 'react-native-paper';
import BottomSheet from '../BottomSheet';
import IconAction from '../IconAction';
import { useSettings } from '../settings/useSettings';
import CopyEditSheet from '../transfer/CopyEditSheet';
import { useCopiedEdit } from '../transfer/useCopiedEdit';
import { useEditor } from './useEditor';

export default function EditorMenu({ onOpenHistory }) {
    const { photo, edit, commitEdit } = useEditor();
    const copiedEdit = useCopiedEdit();
    const { settings, changeSettings } = useSettings();
    const { showHistogram } = settings;
    const [openSheet, setOpenSheet] = useState(null);
    const closeSheet = () => setOpenSheet(null);

    function pasteEdit() {
        commitEdit(copiedEdit.getChanges(photo), { kind: 'manual', note: 'Paste edits' });
    }

    const items = [
        { title: 'History', leadingIcon: 'history', run: onOpenHistory },
        { title: 'Copy edits', leadingIcon: 'content-copy', run: () => setOpenSheet('copy') },
        { title: 'Paste edits', leadingIcon: 'content-paste', disabled: !copiedEdit, run: pasteEdit },
        {
            title: showHistogram ? 'Hide histogram' : 'Show histogram',
            leadingIcon: 'chart-histogram',
            run: () => changeSettings({ showHistogram: !showHistogram }),
        },
    ];

    function renderItem({ run, ...itemProps }) {
        function handlePress() {
            closeSheet();
            run();
        }
        return <Menu.Item key={itemProps.title} {...itemProps} style={styles.item} onPress={handlePress} />;
    }

    return (
        <>
            <IconAction icon="dots-horizontal" label="More" onPress={() => setOpenSheet('menu')} />
            {openSheet === 'menu' && (
                <BottomSheet title="More" onDismiss={closeSheet}>
                    <View role="menu">{items.map(renderItem)}</View>
                </BottomSheet>
            )}
            {openSheet === 'copy' && <CopyEditSheet photo={photo} edit={edit} onDismiss={closeSheet} />}
        </>
    );
}

const styles = StyleSheet.create({
    item: { maxWidth: '100%', marginLeft: -12 },
});
