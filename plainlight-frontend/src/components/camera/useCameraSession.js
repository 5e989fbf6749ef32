import { useMemo, useState } from 'react';
import { BASE_CAPABILITIES } from '../../camera/cameraControls';
import { useServices } from '../../hooks/useServices';

const INITIAL_STATUS = {
    capabilitiesByPosition: {},
    isRunning: false,
    interruption: null,
    manualStatus: { values: {}, ranges: {} },
};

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

    const { previewIndex } = attempt;
    const [status, setStatus] = useState({ ...INITIAL_STATUS, previewIndex });
    if (status.previewIndex !== previewIndex) {
        setStatus({ ...INITIAL_STATUS, previewIndex });
    }

    const statusCallbacks = useMemo(() => {
        const createSetter = (key) => (value) => setStatus((current) => ({ ...current, [key]: value }));
        return {
            onCapabilities: createSetter('capabilitiesByPosition'),
            onRunningChange: createSetter('isRunning'),
            onInterruptionChange: createSetter('interruption'),
            onManualStatus: createSetter('manualStatus'),
        };
    }, []);
    const onError = () => setAttempt((current) => ({ ...current, previewIndex: previewIndex + 1 }));

    const { capabilitiesByPosition } = status;
    return {
        ...status,
        capabilities: { ...BASE_CAPABILITIES, ...capabilitiesByPosition[position] },
        canSwitchPosition: 'front' in capabilitiesByPosition,
        Preview: cameras.previews[previewIndex],
        previewCallbacks: { ...statusCallbacks, onError },
        restart: () => setAttempt({ configuration, previewIndex: 0 }),
    };
}
