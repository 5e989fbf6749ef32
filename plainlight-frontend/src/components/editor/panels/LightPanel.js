import { listParamChanges } from 'plainlight-params';
import { suggestAutoTone } from '../../../engine/analysis/suggestAutoTone';
import { useNotice } from '../../../hooks/useNotice';
import { useServices } from '../../../hooks/useServices';
import ChoiceChip from '../../ChoiceChip';
import { useAnalysisTask } from '../useAnalysisTask';
import { useEditor } from '../useEditor';
import GroupPanel from './GroupPanel';
import HdrControls from './HdrControls';

export default function LightPanel({ hdrOverlay }) {
    const { engine } = useServices();
    const { photo, source, edit, commitEdit } = useEditor();
    const showNotice = useNotice();
    const { isRunning, runTask } = useAnalysisTask();

    function applyAutoTone(params) {
        if (listParamChanges(edit.params, params).length === 0) {
            showNotice('The light already looks right');
        } else {
            commitEdit({ params }, { kind: 'manual', note: 'Auto light' });
        }
    }

    return (
        <GroupPanel group="light" footer={photo.isHdr && <HdrControls overlay={hdrOverlay} />}>
            <ChoiceChip
                label="Auto"
                disabled={isRunning}
                onPress={() => runTask(() => suggestAutoTone(engine, source, edit), applyAutoTone)}
            />
        </GroupPanel>
    );
}
