import { useEffect, useState } from 'react';

/**
 * Calls `loadValue` whenever its identity changes. Returns the last `{value, error}`; both are null until the first.
 */
export function useAsyncValue(loadValue) {
    const [result, setResult] = useState({ value: null, error: null });

    useEffect(() => {
        let isCurrent = true;
        loadValue().then(
            (value) => isCurrent && setResult({ value, error: null }),
            (error) => isCurrent && setResult({ value: null, error }),
        );
        return () => {
            isCurrent = false;
        };
    }, [loadValue]);

    return result;
}
