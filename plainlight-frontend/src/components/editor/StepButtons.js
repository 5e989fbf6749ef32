import { useSelector } from 'react-redux';
import { getInitialEdit, isSameRendering } from '../../edits/edit';
import { selectStack } from '../../store/editorSlice';
import IconAction from '../IconAction';
import { useEditor } from './useEditor';

/** The toolbar's Undo, Redo and Reset. */
export default function StepButtons() {
    const { photo, edit, commitEdit, setCursor } = useEditor();
    const { cursor, steps } = useSelector(selectStack);
    const initialEdit = getInitialEdit(photo);

    return (
        <>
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
        </>
    );
}
