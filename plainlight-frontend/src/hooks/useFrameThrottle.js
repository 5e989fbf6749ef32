import { useMemo, useRef } from 'react';

/** Returns `{schedule, cancel}`. `callback` runs in the next frame with the last value passed to `schedule`. */
export function useFrameThrottle(callback) {
    const pendingCallRef = useRef(null);

    return useMemo(() => {
        function runPendingCall() {
            const { value } = pendingCallRef.current;
            pendingCallRef.current = null;
            callback(value);
        }

        return {
            schedule(value) {
                const requestId = pendingCallRef.current?.requestId ?? requestAnimationFrame(runPendingCall);
                pendingCallRef.current = { requestId, value };
            },
            cancel() {
                if (pendingCallRef.current) {
                    cancelAnimationFrame(pendingCallRef.current.requestId);
                    pendingCallRef.current = null;
                }
            },
        };
    }, [callback]);
}
