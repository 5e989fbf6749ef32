import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useNotice } from '../../hooks/useNotice';
import { loadStack } from '../../store/editorSlice';

/** Loads the edit stack of `photo` into the store once, on mount. Returns `{isLoaded, error}`. */
export function useStackLoader(photo) {
    const dispatch = useDispatch();
    const showNotice = useNotice();
    const [result, setResult] = useState({ isLoaded: false, error: null });

    const loadPhotoStack = useEffectEvent(async () => {
        const { isDraftRestored } = await dispatch(loadStack(photo));
        if (isDraftRestored) {
            showNotice('Your unsaved changes were restored');
        }
    });

    useEffect(() => {
        loadPhotoStack().then(
            () => setResult({ isLoaded: true, error: null }),
            (error) => setResult({ isLoaded: false, error }),
        );
    }, []);

    return result;
}
