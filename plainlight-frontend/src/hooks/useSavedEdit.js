import { useCallback } from 'react';
import { getCurrentEdit } from '../edits/editStack';
import { useAsyncValue } from './useAsyncValue';
import { useServices } from './useServices';

/** Returns `{edit, error}` for the saved edit of `photo`; both are null until it is first loaded. */
export function useSavedEdit(photo) {
    const { library } = useServices();
    const loadEdit = useCallback(
        async () => (photo ? getCurrentEdit(await library.loadEditStack(photo)) : null),
        [library, photo],
    );
    const { value: edit, error } = useAsyncValue(loadEdit);
    return { edit, error };
}
