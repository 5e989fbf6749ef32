import { createContext, useContext, useEffect } from 'react';

/** Holds SheetHost's setter for its count of open sheets. */
export const SheetCountContext = createContext(null);

/** Counts the calling component as an open sheet while it is mounted. */
export function useSheetRegistration() {
    const setSheetCount = useContext(SheetCountContext);
    useEffect(() => {
        setSheetCount((count) => count + 1);
        return () => setSheetCount((count) => count - 1);
    }, [setSheetCount]);
}
