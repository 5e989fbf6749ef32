import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useNotice } from '../../hooks/useNotice';
import { discardChanges, rememberEdit, saveChanges, selectHasUnsavedChanges } from '../../store/editorSlice';
import { getUserMessage } from '../../utilities/UserError';
import { useEditor } from './useEditor';

/** The ways out of the Editor. `isConfirming` turns true when the user goes back with unsaved changes. */
export function useEditorExit() {
    const navigation = useNavigation();
    const dispatch = useDispatch();
    const showNotice = useNotice();
    const { commitPreview } = useEditor();
    const hasUnsavedChanges = useSelector(selectHasUnsavedChanges);
    const [isConfirming, setIsConfirming] = useState(false);
    const [isExiting, setIsExiting] = useState(false);

    useEffect(
        () =>
            navigation.addListener('beforeRemove', (event) => {
                // Other actions pass, so the camera shortcut is never delayed. The draft keeps the changes.
                if (hasUnsavedChanges && event.data.action.type === 'GO_BACK') {
                    event.preventDefault();
                    setIsConfirming(true);
                }
            }),
        [hasUnsavedChanges, navigation],
    );

    async function dispatchAndExit(thunk, failureMessage) {
        setIsConfirming(false);
        setIsExiting(true);
        try {
            await dispatch(thunk);
            if (navigation.isFocused()) {
                navigation.pop();
            }
        } catch (error) {
            setIsExiting(false);
            showNotice(getUserMessage(error, failureMessage));
        }
    }

    function saveAndExit() {
        // Save keeps the photo as it looks, which includes a suggestion under review.
        commitPreview();
        dispatch(rememberEdit());
        dispatchAndExit(saveChanges(), "Couldn't save. Your changes are still here; try again.");
    }

    return {
        isConfirming,
        isExiting,
        requestExit: () => navigation.goBack(),
        cancelExit: () => setIsConfirming(false),
        saveAndExit,
        discardAndExit: () => dispatchAndExit(discardChanges()),
    };
}
