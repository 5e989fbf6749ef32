import { PARAM_GROUPS } from 'plainlight-params';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { COPY_GROUPS } from '../../edits/pasteChanges';
import { useNotice } from '../../hooks/useNotice';
import { setCopiedEdit } from '../../store/clipboardSlice';
import ActionButton from '../ActionButton';
import BottomSheet from '../BottomSheet';
import GroupChecklist from './GroupChecklist';

export default function CopyEditSheet({ photo, edit, onDismiss }) {
    const dispatch = useDispatch();
    const showNotice = useNotice();
    const [groups, setGroups] = useState(Object.keys(PARAM_GROUPS));

    function copyEdit() {
        dispatch(setCopiedEdit({ edit, groups, photoSize: { width: photo.width, height: photo.height } }));
        showNotice('Edits copied');
        onDismiss();
    }

    return (
        <BottomSheet
            title="Copy edits"
            onDismiss={onDismiss}
            footer={<ActionButton label="Copy" disabled={groups.length === 0} onPress={copyEdit} />}
        >
            <GroupChecklist labels={COPY_GROUPS} value={groups} onChange={setGroups} />
        </BottomSheet>
    );
}
