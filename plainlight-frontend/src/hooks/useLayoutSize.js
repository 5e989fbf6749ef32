import { useCallback, useState } from 'react';

/** Returns `[size, onLayout]`. `size` is 0 by 0 until the view that is given `onLayout` has been measured. */
export function useLayoutSize() {
    const [size, setSize] = useState({ width: 0, height: 0 });
    const handleLayout = useCallback(({ nativeEvent }) => {
        const { width, height } = nativeEvent.layout;
        setSize((previous) => (previous.width === width && previous.height === height ? previous : { width, height }));
    }, []);
    return [size, handleLayout];
}
