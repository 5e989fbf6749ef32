import { useState } from 'react';
import { pickWhiteBalance } from '../../../engine/analysis/pickWhiteBalance';
import { useBackButton } from '../../../hooks/useBackButton';
import { useServices } from '../../../hooks/useServices';
import { useAnalysisTask } from '../useAnalysisTask';
import { useEditor } from '../useEditor';

/** The picker's state, shared by the Color tab and the preview. `pickPoint` takes fractions of the output. */
export function useWhiteBalancePicker() {
    const { engine } = useServices();
    const { source, edit, commitEdit } = useEditor();
    const { runTask } = useAnalysisTask();
    const [isActive, setIsActive] = useState(false);
    useBackButton(() => setIsActive(false), isActive);

    function applyWhiteBalance(params) {
        commitEdit({ params }, { kind: 'manual', note: 'White balance' });
        setIsActive(false);
    }

    return {
        isActive,
        setIsActive,
        pickPoint: (point) => runTask(() => pickWhiteBalance(engine, source, edit, point), applyWhiteBalance),
    };
}
