import throttle from 'lodash/throttle';
import { useEffect } from 'react';
import { computeHistogram } from '../../../engine/analysis/computeHistogram';
import { useServices } from '../../../utilities/useServices';
import { useStableCallback } from '../../../utilities/useStableCallback';
import { useEditor } from '../useEditor';

const UPDATE_INTERVAL_MS = 150;

/** Calls `onHistogram` as the edit on screen changes. It trails each change, so the photo is always drawn first. */
export function useLiveHistogram(onHistogram) {
    const { engine } = useServices();
    const { source, liveEdit } = useEditor();
    const handleHistogram = useStableCallback(onHistogram);

    useEffect(() => {
        const updateHistogram = throttle(
            (edit) => handleHistogram(computeHistogram(engine, source, edit)),
            UPDATE_INTERVAL_MS,
            { leading: false },
        );
        updateHistogram(liveEdit.getEdit());
        const unsubscribe = liveEdit.subscribe(updateHistogram);
        return () => {
            unsubscribe();
            updateHistogram.cancel();
        };
    }, [engine, handleHistogram, liveEdit, source]);
}
