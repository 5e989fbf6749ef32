import { useState } from 'react';
import { useMenu } from '../../hooks/useMenu';
import IconAction from '../IconAction';
import { useSettings } from '../settings/useSettings';
import CopyEditSheet from '../transfer/CopyEditSheet';
import { useCopiedEdit } from '../transfer/usePasteEdit';
import { useEditor } from './useEditor';

export default function EditorMenu({ onOpenHistory }) {
    const { photo, edit, commitEdit } = useEditor();
    const copiedEdit = useCopiedEdit();
    const { settings, changeSettings } = useSettings();
    const { showHistogram } = settings;
    const showMenu = useMenu();
    const [isCopySheetOpen, setIsCopySheetOpen] = useState(false);

    function pasteEdit() {
        commitEdit(copiedEdit.getChanges(edit, photo), { kind: 'manual', note: 'Paste edits' });
    }

    const items = [
        { icon: 'history', label: 'History', onPress: onOpenHistory },
        { icon: 'content-copy', label: 'Copy edits', onPress: () => setIsCopySheetOpen(true) },
        { icon: 'content-paste', label: 'Paste edits', disabled: !copiedEdit, onPress: pasteEdit },
        {
            icon: 'chart-histogram',
            label: showHistogram ? 'Hide histogram' : 'Show histogram',
            onPress: () => changeSettings({ showHistogram: !showHistogram }),
        },
    ];

    return (
        <>
            <IconAction icon="dots-horizontal" label="More" onPress={() => showMenu('More', items)} />
            {isCopySheetOpen && <CopyEditSheet photo={photo} edit={edit} onDismiss={() => setIsCopySheetOpen(false)} />}
        </>
    );
}
