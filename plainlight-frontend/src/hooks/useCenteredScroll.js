import { useEffect, useRef } from 'react';
import { useLayoutSize } from './useLayoutSize';

/** Returns the props that center a horizontal ScrollView on `centerX` of its content, if that is defined. */
export function useCenteredScroll(centerX) {
    const scrollViewRef = useRef(null);
    const [{ width }, handleLayout] = useLayoutSize();

    useEffect(() => {
        if (centerX !== undefined && width > 0) {
            scrollViewRef.current.scrollTo({ x: Math.max(0, centerX - width / 2) });
        }
    }, [centerX, width]);

    return { ref: scrollViewRef, onLayout: handleLayout };
}
