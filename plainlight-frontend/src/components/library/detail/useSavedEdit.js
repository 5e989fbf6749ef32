import { useCallback } from 'react';
import { getCurrentEdit } from '../../../edits/editStack';
import { useAsyncValue } from '../../../utilities/useAsyncValue';
import { useServices } from '../../../utilities/useServices';

/** Returns `{edit, error}` for the saved edit of `photo`; both are null until it is first loaded. */
export function useSavedEdit(photo) {
    const { library } = useServices();
    const loadEdit = useCallback(() => library.loadEditStack(photo).then(getCurrentEdit), [library, photo]);
    const { value: edit, error } = useAsyncValue(loadEdit);
    return { edit, error };
}
