import { useCallback, useEffect } from 'react';
import { computeHistogram } from '../../../engine/analysis/computeHistogram';
import { useLutLoadingCallback } from '../../../hooks/useLutLoadingCallback';
import { useMapBuildingCallback } from '../../../hooks/useMapBuildingCallback';
import { useServices } from '../../../hooks/useServices';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { useEditor } from '../useEditor';

const UPDATE_INTERVAL_MS = 150;
// Leaves the GPU to the preset thumbnails.
const FIRST_UPDATE_DELAY_MS = 400;

/** Calls `onHistogram` as the edit on screen changes. It trails each change, so the photo is always drawn first. */
export function useLiveHistogram(isEnabled, onHistogram) {
    const { engine } = useServices();
    const { source, liveEdit } = useEditor();
    const handleHistogram = useStableCallback(onHistogram);
    const computeAndReport = useCallback(
        (edit) => handleHistogram(computeHistogram(engine, source, edit)),
        [engine, handleHistogram, source],
    );
    const reportHistogram = useLutLoadingCallback(useMapBuildingCallback(source, computeAndReport));

    useEffect(() => {
        if (!isEnabled) {
            return undefined;
        }
        let timeoutId = setTimeout(updateHistogram, FIRST_UPDATE_DELAY_MS);
        function updateHistogram() {
            timeoutId = null;
            reportHistogram(liveEdit.getEdit());
        }
        function scheduleUpdate() {
            timeoutId ??= setTimeout(updateHistogram, UPDATE_INTERVAL_MS);
        }
        const unsubscribe = liveEdit.subscribe(scheduleUpdate);
        return () => {
            unsubscribe();
            clearTimeout(timeoutId);
        };
    }, [isEnabled, liveEdit, reportHistogram]);
}
