import throttle from 'lodash/throttle';
import { useEffect, useRef, useState } from 'react';
import { useNotice } from '../../hooks/useNotice';
import { useServices } from '../../hooks/useServices';
import { isAbortError } from '../../utilities/abort';
import ProgressSheet from '../ProgressSheet';
import { describeFailure, getProgressTitle } from './exportMessages';

// Each update renders the screen, on the thread that also submits the export's tiles.
const PROGRESS_INTERVAL_MS = 200;

function describeProgress({ progress, jobCount }) {
    return jobCount > 1 ? `Photo ${Math.min(jobCount, Math.floor(progress * jobCount) + 1)} of ${jobCount}` : null;
}

/**
 * Runs one task at a time behind `progressSheet`, and reports its failure. When the screen unmounts, for example
 * through the camera shortcut, a share is canceled and a save continues.
 */
export function useExportTask() {
    const { cameras } = useServices();
    const showNotice = useNotice();
    const controllerRef = useRef(null);
    const destinationRef = useRef(null);
    const isMountedRef = useRef(false);
    const [status, setStatus] = useState(null);

    useEffect(() => {
        isMountedRef.current = true;
        return () => {
            isMountedRef.current = false;
            if (destinationRef.current === 'share') {
                controllerRef.current?.abort();
            }
        };
    }, []);

    /** `task` takes `{signal, onProgress, onReady}`, where `onReady` hides the progress early. */
    async function runTask(destination, jobCount, task) {
        if (controllerRef.current) {
            return;
        }
        const controller = new AbortController();
        controllerRef.current = controller;
        destinationRef.current = destination;
        // A canceled codec keeps running, and reporting progress, after its task has finished.
        const isRunning = () => controllerRef.current === controller;
        function showProgress(progress) {
            if (isRunning()) {
                setStatus({ destination, jobCount, progress });
            }
        }
        function finishTask() {
            if (isRunning()) {
                controllerRef.current = null;
                setStatus(null);
            }
        }

        const onProgress = throttle(showProgress, PROGRESS_INTERVAL_MS);
        onProgress(0);
        try {
            await task({ signal: controller.signal, onProgress, onReady: finishTask });
        } catch (error) {
            if (!isAbortError(error)) {
                const settingsAction = { label: 'Settings', onPress: () => cameras.openSettings() };
                const action = error.code === 'permission-denied' ? settingsAction : undefined;
                showNotice(describeFailure(destination, error), action);
            }
        } finally {
            finishTask();
        }
    }

    const progressSheet = status && (
        <ProgressSheet
            title={getProgressTitle(status.destination)}
            detail={describeProgress(status)}
            progress={status.progress}
            onCancel={() => controllerRef.current?.abort()}
        />
    );
    return { runTask, progressSheet, isScreenOpen: () => isMountedRef.current };
}
