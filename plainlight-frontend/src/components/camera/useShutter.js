import { useState } from 'react';
import { useNotice } from '../../utilities/useNotice';
import { getUserMessage } from '../../utilities/UserError';
import { useServices } from '../../utilities/useServices';
import { useSettings } from '../settings/useSettings';
import { useCountdown } from './useCountdown';

/** A press takes a photo, or starts or cancels the self-timer. A press during a capture is queued, not dropped. */
export function useShutter({ cameraRef, aspect, timerSeconds, isEnabled }) {
    const showNotice = useNotice();
    const { captureService } = useServices();
    const { settings, changeSettings } = useSettings();
    const [startedCount, setStartedCount] = useState(0);
    const [finishedCount, setFinishedCount] = useState(0);

    function reportSystemSaveError(error) {
        if (error.code === 'permission-denied') {
            changeSettings({ autoSaveToSystem: false });
            showNotice('Plainlight can’t add to your photo library, so new photos stay in the app only.');
        } else {
            showNotice('The photo is in Plainlight, but couldn’t be copied to your photo library.');
        }
    }

    async function takePhoto() {
        setStartedCount((count) => count + 1);
        try {
            const photo = await captureService.takePhoto((request) => cameraRef.current.capture(request), aspect);
            if (settings.autoSaveToSystem) {
                captureService.saveToSystemLibrary(photo).catch(reportSystemSaveError);
            }
        } catch (error) {
            showNotice(getUserMessage(error, 'Couldn’t take the photo. Please try again.'));
        } finally {
            setFinishedCount((count) => count + 1);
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
