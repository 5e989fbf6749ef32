import { useCallback, useLayoutEffect, useRef } from 'react';
import { getUserMessage } from '../utilities/UserError';
import { useNotice } from './useNotice';
import { useServices } from './useServices';
import { useStableCallback } from './useStableCallback';

/**
 * Wraps `renderEdit(edit)`, a memoized synchronous render. A call whose LUT is not in memory runs once it has loaded,
 * unless a later call replaces it. If the LUT cannot be read, the user is told once, and the render goes without it.
 */
export function useLutLoadingCallback(renderEdit) {
    const { engine } = useServices();
    const showNotice = useStableCallback(useNotice());
    const pendingCallRef = useRef(null);
    const failedLutIdRef = useRef(null);

    // The previous `renderEdit` may read a source that has since been disposed.
    useLayoutEffect(
        () => () => {
            pendingCallRef.current = null;
        },
        [renderEdit],
    );

    return useCallback(
        (edit) => {
            function reportFailure(error) {
                if (failedLutIdRef.current !== edit.lut.id) {
                    failedLutIdRef.current = edit.lut.id;
                    showNotice(getUserMessage(error, "Couldn't read this photo's LUT."));
                }
            }

            function runPendingCall() {
                if (pendingCallRef.current === runPendingCall) {
                    renderEdit(edit);
                }
            }

            pendingCallRef.current = runPendingCall;
            if (engine.isLutLoaded(edit)) {
                runPendingCall();
            } else {
                engine.loadLut(edit).catch(reportFailure).then(runPendingCall);
            }
        },
        [engine, renderEdit, showNotice],
    );
}
