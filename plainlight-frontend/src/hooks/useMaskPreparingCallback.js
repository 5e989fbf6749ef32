import { useCallback, useLayoutEffect, useRef } from 'react';
import { getUserMessage } from '../utilities/UserError';
import { useNotice } from './useNotice';
import { useServices } from './useServices';
import { useStableCallback } from './useStableCallback';

/**
 * Wraps `renderEdit(edit)`, a memoized synchronous render. A call whose masks still need an analysis of `source` runs
 * once that has finished. Of the calls that arrive meanwhile, only the last follows it, so a drag shows progress.
 */
export function useMaskPreparingCallback(source, renderEdit) {
    const { engine } = useServices();
    const showNotice = useStableCallback(useNotice());
    // `{controller, nextEdit}` while masks are being prepared.
    const preparationRef = useRef(null);

    const cancelPreparation = useCallback(() => {
        preparationRef.current?.controller.abort();
        preparationRef.current = null;
    }, []);
    useLayoutEffect(() => cancelPreparation, [cancelPreparation, renderEdit, source]);

    return useCallback(
        (requestedEdit) => {
            async function prepareAndRender(edit) {
                const preparation = { controller: new AbortController(), nextEdit: null };
                const { signal } = preparation.controller;
                preparationRef.current = preparation;
                try {
                    await engine.prepareMasks(source, edit, { signal });
                    if (!signal.aborted) {
                        preparationRef.current = null;
                        renderEdit(edit);
                        if (preparation.nextEdit) {
                            requestRender(preparation.nextEdit);
                        }
                    }
                } catch (error) {
                    if (!signal.aborted && !source.isDisposed) {
                        preparationRef.current = null;
                        showNotice(getUserMessage(error, "Couldn't show this photo's masks."));
                    }
                }
            }

            function requestRender(edit) {
                if (!source || engine.areMasksPrepared(source, edit)) {
                    cancelPreparation();
                    renderEdit(edit);
                } else if (preparationRef.current) {
                    preparationRef.current.nextEdit = edit;
                } else {
                    prepareAndRender(edit);
                }
            }

            requestRender(requestedEdit);
        },
        [cancelPreparation, engine, renderEdit, showNotice, source],
    );
}
