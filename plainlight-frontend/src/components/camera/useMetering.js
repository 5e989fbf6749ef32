import { useEffect, useState } from 'react';
import { useNotice } from '../../hooks/useNotice';

/** How long a tapped point is metered before the camera meters the whole frame again. */
const TAP_DURATION_MS = 6000;

/**
 * Holds the focus and metering `target`, which is `{point, shouldLock}` or null. `isLocked` turns true only after the
 * camera confirms the lock. A camera drops its lock when it is reconfigured, so a new `sessionKey` clears the target.
 * A tapped point does not expire while `isShotPending`.
 */
export function useMetering(cameraRef, { sessionKey, isShotPending }) {
    const showNotice = useNotice();
    const [target, setTarget] = useState(null);
    const [settledTarget, setSettledTarget] = useState(null);
    if (target && target.sessionKey !== sessionKey) {
        setTarget(null);
    }

    useEffect(() => {
        if (!target) {
            return undefined;
        }
        const { point, shouldLock } = target;
        const camera = cameraRef.current;
        let isCurrent = true;

        function handleFailure() {
            // The camera also rejects a request that a newer one replaced.
            if (isCurrent) {
                setTarget(null);
                showNotice(shouldLock ? "Couldn't lock focus and exposure there." : "Couldn't focus there.");
            }
        }

        camera.startMetering(point, { shouldLock }).then(() => isCurrent && setSettledTarget(target), handleFailure);
        return () => {
            isCurrent = false;
            camera.resetMetering();
        };
    }, [target, cameraRef, showNotice]);

    useEffect(() => {
        if (!target || target.shouldLock || isShotPending) {
            return undefined;
        }
        const timeoutId = setTimeout(() => setTarget(null), TAP_DURATION_MS);
        return () => clearTimeout(timeoutId);
    }, [target, isShotPending]);

    return {
        target,
        isLocked: Boolean(target?.shouldLock) && target === settledTarget,
        meterAtPoint: (point) => setTarget({ point, shouldLock: false, sessionKey }),
        lockAtPoint: (point) => setTarget({ point, shouldLock: true, sessionKey }),
    };
}
