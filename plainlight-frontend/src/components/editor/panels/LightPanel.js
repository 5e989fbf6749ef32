import { suggestAutoTone } from '../../../engine/analysis/suggestAutoTone';
import { useEditor } from '../useEditor';
import AutoChip from './AutoChip';
import GroupPanel from './GroupPanel';
import HdrControls from './HdrControls';

export default function LightPanel({ hdrOverlay }) {
    const { photo } = useEditor();
    return (
        <GroupPanel group="light" footer={photo.isHdr && <HdrControls overlay={hdrOverlay} />}>
            <AutoChip
                suggestParams={suggestAutoTone}
                note="Auto light"
                unchangedMessage="The light already looks right"
            />
        </GroupPanel>
    );
}
