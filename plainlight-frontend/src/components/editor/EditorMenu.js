import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Menu } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { selectSettings, updateSettings } from '../../store/settingsSlice';
import { useNotice } from '../../utilities/useNotice';
import { getUserMessage } from '../../utilities/UserError';
import BottomSheet from '../BottomSheet';
import IconAction from '../IconAction';
import CopyEditSheet from '../transfer/CopyEditSheet';
import { useCopiedEdit } from '../transfer/useCopiedEdit';
import { useEditor } from './useEditor';

export default function EditorMenu({ onOpenHistory }) {
    const { photo, edit, commitEdit } = useEditor();
    const copiedEdit = useCopiedEdit();
    const dispatch = useDispatch();
    const showNotice = useNotice();
    const { showHistogram } = useSelector(selectSettings);
    const [openSheet, setOpenSheet] = useState(null);
    const closeSheet = () => setOpenSheet(null);

    function toggleHistogram() {
        dispatch(updateSettings({ showHistogram: !showHistogram })).catch((error) => showNotice(getUserMessage(error)));
    }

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
            run: toggleHistogram,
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
