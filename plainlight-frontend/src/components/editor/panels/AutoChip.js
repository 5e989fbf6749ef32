import { listParamChanges } from 'plainlight-params';
import { useNotice } from '../../../hooks/useNotice';
import { useServices } from '../../../hooks/useServices';
import ChoiceChip from '../../ChoiceChip';
import { useAnalysisTask } from '../useAnalysisTask';
import { useEditor } from '../useEditor';

/** Commits the partial Params that the analysis `suggestParams` returns, as a step with `note`. */
export default function AutoChip({ suggestParams, note, unchangedMessage }) {
    const { engine } = useServices();
    const { source, edit, commitEdit } = useEditor();
    const showNotice = useNotice();
    const { isRunning, runTask } = useAnalysisTask();

    function applyParams(params) {
        if (listParamChanges(edit.params, params).length === 0) {
            showNotice(unchangedMessage);
        } else {
            commitEdit({ params }, { kind: 'manual', note });
        }
    }

    return (
        <ChoiceChip
            label="Auto"
            disabled={isRunning}
            onPress={() => runTask((signal) => suggestParams(engine, source, edit, { signal }), applyParams)}
        />
    );
}
