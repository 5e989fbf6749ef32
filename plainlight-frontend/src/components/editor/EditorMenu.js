import { useState } from 'react';
import { useMenu } from '../../hooks/useMenu';
import { selectCopiedEdit, selectPreviousEdit } from '../../store/clipboardSlice';
import IconAction from '../IconAction';
import { useSettings } from '../settings/useSettings';
import CopyEditSheet from '../transfer/CopyEditSheet';
import { useEditor } from './useEditor';
import { usePasteAction } from './usePasteAction';

export default function EditorMenu({ onOpenHistory }) {
    const { photo, edit } = useEditor();
    const pasteAction = usePasteAction('Paste edits', selectCopiedEdit);
    const previousEditAction = usePasteAction('Previous edit', selectPreviousEdit);
    const { settings, changeSettings } = useSettings();
    const { showFilmstrip, showHistogram } = settings;
    const showMenu = useMenu();
    const [isCopySheetOpen, setIsCopySheetOpen] = useState(false);

    const items = [
        { icon: 'history', label: 'History', onPress: onOpenHistory },
        { icon: 'content-copy', label: 'Copy edits', onPress: () => setIsCopySheetOpen(true) },
        { icon: 'content-paste', ...pasteAction },
        { icon: 'content-duplicate', ...previousEditAction },
        {
            icon: 'filmstrip',
            label: showFilmstrip ? 'Hide filmstrip' : 'Show filmstrip',
            onPress: () => changeSettings({ showFilmstrip: !showFilmstrip }),
        },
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
