import { useState } from 'react';
import { getCurrentEdit } from '../../edits/editStack';
import { suggestAutoTone } from '../../engine/analysis/suggestAutoTone';
import { useNotice } from '../../hooks/useNotice';
import { useServices } from '../../hooks/useServices';
import { useTaskSignal } from '../../hooks/useTaskSignal';
import { isAbortError, throwIfAborted } from '../../utilities/abort';
import ProgressSheet from '../ProgressSheet';
import { useBatchEdit } from '../transfer/useBatchEdit';

async function suggestParams({ decoder, engine, library }, photoId, signal) {
    const photo = await library.waitUntilReady(photoId);
    const edit = getCurrentEdit(await library.loadEditStack(photo));

    async function analyzePhoto(gpuSignal) {
        const source = await decoder.openWorkingSource(photo, { edit });
        try {
            const params = await suggestAutoTone(engine, source, edit);
            // The queue repeats an analysis during which the app lost the GPU.
            throwIfAborted(gpuSignal);
            return params;
        } finally {
            source.dispose();
        }
    }
    return engine.enqueue(analyzePhoto, { priority: 'user', signal });
}

/** Light's Auto for many photos, each with values of its own. The screen must render `autoSheet`. */
export function useBatchAuto() {
    const services = useServices();
    const showNotice = useNotice();
    const editPhotos = useBatchEdit();
    const { startTask, abortTask } = useTaskSignal();
    const [progress, setProgress] = useState(null);

    async function applyAuto(photoIds) {
        const signal = startTask();
        const paramsById = new Map();
        try {
            for (const [index, photoId] of photoIds.entries()) {
                setProgress({ index, count: photoIds.length });
                paramsById.set(photoId, await suggestParams(services, photoId, signal));
                throwIfAborted(signal);
            }
            const getChanges = (edit, photo) => ({ params: paramsById.get(photo.id) });
            await editPhotos(photoIds, getChanges, { kind: 'manual', note: 'Auto light' });
        } catch (error) {
            const cause = isAbortError(error)
                ? 'Auto light was canceled'
                : `Couldn't open photo ${paramsById.size + 1} of ${photoIds.length}`;
            showNotice(`${cause}, so nothing was changed.`);
        }
        setProgress(null);
    }

    const autoSheet = progress && (
        <ProgressSheet
            title="Auto light"
            detail={`Photo ${progress.index + 1} of ${progress.count}`}
            progress={progress.index / progress.count}
            onCancel={abortTask}
        />
    );
    return { applyAuto, autoSheet };
}
