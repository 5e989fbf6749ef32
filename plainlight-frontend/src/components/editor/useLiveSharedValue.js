import { useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useEditor } from './useEditor';

/** Returns a shared value that follows `selectValue(liveEdit)` without a React render. `selectValue` must be stable. */
export function useLiveSharedValue(selectValue) {
    const { liveEdit } = useEditor();
    const sharedValue = useSharedValue(selectValue(liveEdit.getEdit()));
    useEffect(() => {
        const updateValue = (edit) => sharedValue.set(selectValue(edit));
        updateValue(liveEdit.getEdit());
        return liveEdit.subscribe(updateValue);
    }, [liveEdit, selectValue, sharedValue]);
    return sharedValue;
}
