import { useCallback } from 'react';
import { computeHistogram, HISTOGRAM_PREVIEW_OPTIONS } from '../../../engine/analysis/computeHistogram';
import { useLutLoadingCallback } from '../../../hooks/useLutLoadingCallback';
import { useMapBuildingCallback } from '../../../hooks/useMapBuildingCallback';
import { useServices } from '../../../hooks/useServices';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { useEditor } from '../useEditor';

/** Returns `measureEdit(edit)`, which calls `onHistogram` with that edit's histogram once its LUT and maps are ready. */
export function useHistogramCallback(onHistogram) {
    const { engine } = useServices();
    const { source } = useEditor();
    const handleHistogram = useStableCallback(onHistogram);
    const measureEdit = useCallback(
        (edit) => handleHistogram(computeHistogram(engine, source, edit)),
        [engine, handleHistogram, source],
    );
    return useLutLoadingCallback(useMapBuildingCallback(source, HISTOGRAM_PREVIEW_OPTIONS, measureEdit));
}
