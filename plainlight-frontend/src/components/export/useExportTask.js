import { useEffect, useRef, useState } from 'react';
import { Linking } from 'react-native';
import { isAbortError } from '../../utilities/abort';
import { useNotice } from '../../utilities/useNotice';
import ProgressSheet from '../ProgressSheet';
import { describeFailure, getProgressTitle } from './exportMessages';

const OPEN_SETTINGS_ACTION = { label: 'Open Settings', onPress: () => Linking.openSettings() };
// Cancel appears where Share and Save were, so the second tap of a double tap would land on it.
const CANCEL_DELAY_MS = 400;

function describeProgress({ progress, jobCount }) {
    return jobCount > 1 ? `Photo ${Math.min(jobCount, Math.floor(progress * jobCount) + 1)} of ${jobCount}` : null;
}

/** Runs one task at a time behind `progressSheet`, reports its failure, and cancels it when the screen closes. */
export function useExportTask() {
    const showNotice = useNotice();
    const controllerRef = useRef(null);
    const [status, setStatus] = useState(null);

    useEffect(() => () => controllerRef.current?.abort(), []);

    /** `task` takes `{signal, onProgress, onReady}`, where `onReady` hides the progress early. */
    async function runTask(destination, jobCount, task) {
        if (controllerRef.current) {
            return;
        }
        const controller = new AbortController();
        controllerRef.current = controller;
        const startTime = Date.now();
        const onProgress = (progress) => setStatus({ destination, jobCount, progress, startTime });
        function finishTask() {
            if (controllerRef.current === controller) {
                controllerRef.current = null;
                setStatus(null);
            }
        }

        onProgress(0);
        try {
            await task({ signal: controller.signal, onProgress, onReady: finishTask });
        } catch (error) {
            if (!isAbortError(error)) {
                const action = error.code === 'permission-denied' ? OPEN_SETTINGS_ACTION : undefined;
                showNotice(describeFailure(destination, error), action);
            }
        } finally {
            finishTask();
        }
    }

    function cancelTask() {
        if (Date.now() - status.startTime > CANCEL_DELAY_MS) {
            controllerRef.current?.abort();
        }
    }

    const progressSheet = status && (
        <ProgressSheet
            title={getProgressTitle(status.destination)}
            detail={describeProgress(status)}
            progress={status.progress}
            onCancel={cancelTask}
        />
    );
    return { runTask, progressSheet };
}
