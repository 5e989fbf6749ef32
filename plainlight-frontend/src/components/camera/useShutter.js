import { useState } from 'react';
import { useNotice } from '../../hooks/useNotice';
import { useServices } from '../../hooks/useServices';
import { getUserMessage } from '../../utilities/UserError';
import { useSettings } from '../settings/useSettings';
import { useCountdown } from './useCountdown';
import { useSystemLibrarySave } from './useSystemLibrarySave';

/** A press takes a photo, or starts or cancels the self-timer. A press during a capture is queued, not dropped. */
export function useShutter({ cameraRef, aspect, timerSeconds, isEnabled }) {
    const showNotice = useNotice();
    const { captureService } = useServices();
    const { settings } = useSettings();
    const saveToSystemLibrary = useSystemLibrarySave();
    const [startedCount, setStartedCount] = useState(0);
    const [finishedCount, setFinishedCount] = useState(0);

    async function takePhoto() {
        setStartedCount((count) => count + 1);
        try {
            const shouldSaveToSystem = settings.autoSaveToSystem;
            const captureFile = (request) => cameraRef.current.capturePhoto(request);
            const onShutterReady = () => setFinishedCount((count) => count + 1);
            const photo = await captureService.takePhoto(captureFile, aspect, { shouldSaveToSystem, onShutterReady });
            if (shouldSaveToSystem) {
                saveToSystemLibrary(photo);
            }
        } catch (error) {
            showNotice(getUserMessage(error, "Couldn't take the photo. Please try again."));
        }
    }

    const { secondsLeft, startCountdown, cancelCountdown } = useCountdown(takePhoto, isEnabled);

    function pressShutter() {
        if (secondsLeft > 0) {
            cancelCountdown();
        } else if (timerSeconds > 0) {
            startCountdown(timerSeconds);
        } else {
            takePhoto();
        }
    }

    return { pressShutter, isEnabled, secondsLeft, shotCount: startedCount, isCapturing: startedCount > finishedCount };
}
