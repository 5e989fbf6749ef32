import { useRef } from 'react';

/** Returns a function that runs the async `task`, and does nothing while an earlier run is pending. */
export function useSingleFlight(task) {
    const isPendingRef = useRef(false);

    return async function runTask() {
        if (isPendingRef.current) {
            return;
        }
        isPendingRef.current = true;
        try {
            await task();
        } finally {
            isPendingRef.current = false;
        }
    };
}
