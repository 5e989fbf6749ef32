import isEqual from 'lodash/isEqual';
import { StyleSheet } from 'react-native';
import {
    flipGeometry,
    getCropAspect,
    getTilt,
    setCropAspect,
    setTilt,
    straightenGeometry,
    turnGeometry,
} from '../../../edits/crop/cropGeometry';
import { listCropRatios } from '../../../edits/crop/cropRatios';
import { getGeometry, getInitialEdit } from '../../../edits/edit';
import { detectTilt } from '../../../engine/analysis/detectTilt';
import { useNotice } from '../../../hooks/useNotice';
import { useServices } from '../../../hooks/useServices';
import { useStableCallback } from '../../../hooks/useStableCallback';
import ChipGroup from '../../ChipGroup';
import { useAnalysisTask } from '../useAnalysisTask';
import { useEditor } from '../useEditor';
import CropActions from './CropActions';
import TiltDial from './TiltDial';

export default function CropTools({ ratioId, onRatioChange }) {
    const { engine } = useServices();
    const { photo, source, edit, previewEdit, commitEdit } = useEditor();
    const showNotice = useNotice();
    const { isRunning, runTask } = useAnalysisTask();
    const ratios = listCropRatios(edit, photo);
    const initialGeometry = getGeometry(getInitialEdit(photo));

    const commitGeometry = (geometry, note) => commitEdit(geometry, { kind: 'crop', note });

    function selectRatio(id) {
        const { label, aspect, matchesCrop } = ratios.find((ratio) => ratio.id === id);
        onRatioChange(id);
        if (!matchesCrop) {
            commitGeometry(setCropAspect(edit, photo, aspect), label);
        }
    }

    const applyDetectedTilt = useStableCallback((levelingDeg) => {
        if (levelingDeg === null) {
            showNotice("Nothing in this photo shows what's level, so it wasn't turned");
            return;
        }
        const geometry = straightenGeometry(edit, photo, levelingDeg);
        if (geometry.rotationDeg === edit.rotationDeg) {
            showNotice('This photo is already level');
        } else {
            commitGeometry(geometry, 'Auto');
        }
    });

    const actions = [
        {
            icon: 'auto-fix',
            label: 'Auto',
            disabled: isRunning,
            onPress: () => runTask((signal) => detectTilt(engine, source, { signal }), applyDetectedTilt),
        },
        { icon: 'rotate-right', label: 'Rotate', onPress: () => commitGeometry(turnGeometry(edit), 'Rotate 90°') },
        { icon: 'flip-horizontal', label: 'Flip', onPress: () => commitGeometry(flipGeometry(edit), 'Flip') },
        {
            icon: 'phone-rotate-landscape',
            label: 'Swap',
            'aria-label': 'Swap width and height',
            onPress: () =>
                commitGeometry(setCropAspect(edit, photo, 1 / getCropAspect(edit, photo)), 'Swap width and height'),
        },
        {
            icon: 'crop-free',
            label: 'Clear',
            'aria-label': 'Clear crop',
            disabled: isEqual(getGeometry(edit), initialGeometry),
            onPress: () => commitGeometry(initialGeometry, 'Clear'),
        },
    ];

    return (
        <>
            <TiltDial
                value={getTilt(edit)}
                onPreview={(tiltDeg) => previewEdit(setTilt(edit, photo, tiltDeg))}
                onCommit={(tiltDeg) => commitGeometry(setTilt(edit, photo, tiltDeg), 'Straighten')}
            />
            <ChipGroup
                label="Aspect ratio"
                options={ratios.map(({ id, label }) => ({ value: id, label }))}
                value={ratioId}
                style={styles.ratios}
                onChange={selectRatio}
            />
            <CropActions actions={actions} />
        </>
    );
}

const styles = StyleSheet.create({
    ratios: { alignSelf: 'center', maxWidth: '100%' },
});
