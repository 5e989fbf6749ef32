import { useEffect, useState } from 'react';
import { getCurrentEdit } from '../../../edits/editStack';
import { useServices } from '../../../utilities/useServices';

/** Returns `{edit, error}` for the saved edit of `photo`; both are null until it is first loaded. */
export function useSavedEdit(photo) {
    const { library } = useServices();
    const [result, setResult] = useState({ edit: null, error: null });

    useEffect(() => {
        let isCurrent = true;
        library.loadEditStack(photo).then(
            (stack) => isCurrent && setResult({ edit: getCurrentEdit(stack), error: null }),
            (error) => isCurrent && setResult({ edit: null, error }),
        );
        return () => {
            isCurrent = false;
        };
    }, [library, photo]);

    return result;
}
