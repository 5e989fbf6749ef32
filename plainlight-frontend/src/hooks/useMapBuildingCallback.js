import { useCallback, useLayoutEffect, useRef } from 'react';
import { getUserMessage } from '../utilities/UserError';
import { useNotice } from './useNotice';
import { useServices } from './useServices';
import { useStableCallback } from './useStableCallback';

/**
 * Wraps `renderEdit(edit)`, a memoized synchronous render. A call that needs a map or a matte which `source` lacks runs
 * once that is built. Of the calls that arrive meanwhile, only the last follows it, so a drag shows progress.
 */
export function useMapBuildingCallback(source, renderEdit) {
    const { engine } = useServices();
    const showNotice = useStableCallback(useNotice());
    // `{controller, nextEdit}` while maps are being built.
    const preparationRef = useRef(null);

    useLayoutEffect(
        () => () => {
            preparationRef.current?.controller.abort();
            preparationRef.current = null;
        },
        [renderEdit, source],
    );

    return useCallback(
        (requestedEdit) => {
            async function prepareAndRender(edit) {
                const preparation = { controller: new AbortController(), nextEdit: null };
                const { signal } = preparation.controller;
                preparationRef.current = preparation;
                try {
                    await engine.prepareRender(source, edit, { signal });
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
                        showNotice(getUserMessage(error, "Couldn't show this edit."));
                    }
                }
            }

            function requestRender(edit) {
                if (preparationRef.current) {
                    preparationRef.current.nextEdit = edit;
                } else if (!source || source.isDisposed || engine.isRenderPrepared(source, edit)) {
                    renderEdit(edit);
                } else {
                    prepareAndRender(edit);
                }
            }

            requestRender(requestedEdit);
        },
        [engine, renderEdit, showNotice, source],
    );
}
