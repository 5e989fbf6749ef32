import { useEffect } from 'react';
import { useEditor } from '../useEditor';
import { useHistogramCallback } from './useHistogramCallback';

const UPDATE_INTERVAL_MS = 150;
// Leaves the GPU to the preset thumbnails.
const FIRST_UPDATE_DELAY_MS = 400;

/** Calls `onHistogram` as the edit on screen changes. It trails each change, so the photo is always drawn first. */
export function useLiveHistogram(isEnabled, onHistogram) {
    const { liveEdit } = useEditor();
    const reportHistogram = useHistogramCallback(onHistogram);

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
