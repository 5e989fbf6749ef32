import { useCallback, useState } from 'react';
import { BASE_CAPABILITIES } from '../../camera/cameraControls';
import { useServices } from '../../hooks/useServices';

const INITIAL_STATUS = { capabilities: BASE_CAPABILITIES, isRunning: false };

/**
 * Selects the first preview that has not failed, and holds what it reports. `Preview` is undefined once all have
 * failed. A failure can be temporary or specific to one configuration, so each return to the screen and each
 * change of `position` or `format` tries them again.
 */
export function useCameraSession({ position, format, isScreenActive }) {
    const { cameras } = useServices();
    const configuration = `${position} ${format} ${isScreenActive}`;
    const [attempt, setAttempt] = useState({ configuration, previewIndex: 0 });
    if (attempt.configuration !== configuration) {
        setAttempt({ configuration, previewIndex: isScreenActive ? 0 : attempt.previewIndex });
    }

    const previewKey = `${attempt.previewIndex} ${position}`;
    const [status, setStatus] = useState({ ...INITIAL_STATUS, previewKey });
    if (status.previewKey !== previewKey) {
        setStatus({ ...INITIAL_STATUS, previewKey });
    }

    const onCapabilities = useCallback((capabilities) => {
        setStatus((current) => ({ ...current, capabilities: { ...BASE_CAPABILITIES, ...capabilities } }));
    }, []);
    const onRunningChange = useCallback((isRunning) => setStatus((current) => ({ ...current, isRunning })), []);
    const onError = () => setAttempt({ configuration, previewIndex: attempt.previewIndex + 1 });

    return {
        ...status,
        Preview: cameras.previews[attempt.previewIndex],
        previewCallbacks: { onCapabilities, onRunningChange, onError },
        restart: () => setAttempt({ configuration, previewIndex: 0 }),
    };
}
