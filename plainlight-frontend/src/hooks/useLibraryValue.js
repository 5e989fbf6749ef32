import { useEffect, useState } from 'react';
import { useServices } from './useServices';

const changesLists = (change) => change.changesLists;

/**
 * Returns `{value, error, retry}` for `loadValue(library)`, which runs again after each change of the library that
 * `isAffectedBy`. `value` and `error` are null until the first result. Both functions must keep their identity.
 */
export function useLibraryValue(loadValue, isAffectedBy = changesLists) {
    const { library } = useServices();
    const [result, setResult] = useState({ value: null, error: null });
    const [attemptCount, setAttemptCount] = useState(1);

    useEffect(() => {
        let isCurrent = true;
        function updateResult() {
            loadValue(library).then(
                (value) => isCurrent && setResult({ value, error: null }),
                (error) => isCurrent && setResult({ value: null, error }),
            );
        }
        updateResult();
        const unsubscribe = library.subscribe((change) => isAffectedBy(change) && updateResult());
        return () => {
            isCurrent = false;
            unsubscribe();
        };
    }, [attemptCount, isAffectedBy, library, loadValue]);

    return { ...result, retry: () => setAttemptCount(attemptCount + 1) };
}
