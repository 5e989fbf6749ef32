import { useCallback } from 'react';
import { getCurrentEdit } from '../edits/editStack';
import { useAsyncValue } from './useAsyncValue';
import { useServices } from './useServices';

/** Returns `{edit, error}` for the saved edit of `photo`; both are null until it is first loaded. */
export function useSavedEdit(photo) {
    const { library } = useServices();
    const loadEdit = useCallback(
        async () => photo && { photoId: photo.id, edit: getCurrentEdit(await library.loadEditStack(photo)) },
        [library, photo],
    );
    const { value, error } = useAsyncValue(loadEdit);
    // Another photo's edit could select the wrong source for a RAW photo.
    return { edit: value && value.photoId === photo?.id ? value.edit : null, error };
}
