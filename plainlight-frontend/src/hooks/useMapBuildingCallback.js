import { useCallback, useLayoutEffect, useRef } from 'react';
import { getUserMessage } from '../utilities/UserError';
import { useNotice } from './useNotice';
import { useServices } from './useServices';
import { useStableCallback } from './useStableCallback';

/**
 * Wraps `renderEdit(edit)`, a synchronous render of `source` with `previewOptions`, which are both memoized. A call that
 * needs a missing map runs once that is built. Of the calls that arrive meanwhile, only the last follows it, so a drag
 * shows progress. Without a `source`, nothing is rendered.
 */
export function useMapBuildingCallback(source, previewOptions, renderEdit) {
    const { engine } = useServices();
    const showNotice = useStableCallback(useNotice());
    // `{controller, nextEdit}` while maps are being built.
    const preparationRef = useRef(null);
    const failedSourceRef = useRef(null);

    useLayoutEffect(
        () => () => {
            preparationRef.current?.controller.abort();
            preparationRef.current = null;
        },
        [previewOptions, renderEdit, source],
    );

    return useCallback(
        (requestedEdit) => {
            function reportFailure(error) {
                if (failedSourceRef.current !== source) {
                    failedSourceRef.current = source;
                    showNotice(getUserMessage(error, "Couldn't show this edit."));
                }
            }

            async function prepareAndRender(edit) {
                const preparation = { controller: new AbortController(), nextEdit: null };
                const { signal } = preparation.controller;
                preparationRef.current = preparation;
                const [{ status, reason }] = await Promise.allSettled([
                    engine.preparePreview(source, edit, { ...previewOptions, signal }),
                ]);
                if (signal.aborted || source.isDisposed) {
                    return;
                }
                preparationRef.current = null;
                if (status === 'fulfilled') {
                    renderEdit(edit);
                } else {
                    reportFailure(reason);
                }
                if (preparation.nextEdit) {
                    requestRender(preparation.nextEdit);
                }
            }

            function requestRender(edit) {
                if (preparationRef.current) {
                    preparationRef.current.nextEdit = edit;
                } else if (engine.isPreviewPrepared(source, edit, previewOptions)) {
                    renderEdit(edit);
                } else {
                    prepareAndRender(edit);
                }
            }

            if (source && !source.isDisposed) {
                requestRender(requestedEdit);
            }
        },
        [engine, previewOptions, renderEdit, showNotice, source],
    );
}
