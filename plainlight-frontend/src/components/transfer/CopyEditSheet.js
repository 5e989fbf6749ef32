import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { EDIT_GROUPS } from '../../edits/editSchema';
import { createCopiedEdit } from '../../edits/pasteChanges';
import { useNotice } from '../../hooks/useNotice';
import { setCopiedEdit } from '../../store/clipboardSlice';
import ActionButton from '../ActionButton';
import BottomSheet from '../BottomSheet';
import GroupChecklist from './GroupChecklist';

export default function CopyEditSheet({ photo, edit, onDismiss }) {
    const dispatch = useDispatch();
    const showNotice = useNotice();
    const copiedEdit = createCopiedEdit(photo, edit);
    const [groups, setGroups] = useState(copiedEdit.groups);

    function copyEdit() {
        dispatch(setCopiedEdit({ ...copiedEdit, groups }));
        showNotice('Edits copied');
        onDismiss();
    }

    return (
        <BottomSheet
            title="Copy edits"
            onDismiss={onDismiss}
            footer={<ActionButton label="Copy" disabled={groups.length === 0} onPress={copyEdit} />}
        >
            <GroupChecklist labels={EDIT_GROUPS} value={groups} onChange={setGroups} />
        </BottomSheet>
    );
}
