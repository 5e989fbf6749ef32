import without from 'lodash/without';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { getLensId } from '../../camera/cameraControls';
import { useNotice } from '../../hooks/useNotice';
import { useServices } from '../../hooks/useServices';
import { formatCount } from '../../utilities/formatCount';
import { getUserMessage } from '../../utilities/UserError';
import { useSettings } from '../settings/useSettings';
import { useSystemLibrarySave } from './useSystemLibrarySave';

const isInBackground = () => AppState.currentState === 'background';

/** The self-timer. `secondsLeft` is 0 while it is idle. A change of `durationS` cancels it. */
function useCountdown(durationS, onFinish) {
    const [countdown, setCountdown] = useState({ durationS, secondsLeft: 0 });
    const { secondsLeft } = countdown;
    const setSecondsLeft = (seconds) => setCountdown({ durationS, secondsLeft: seconds });
    if (countdown.durationS !== durationS) {
        setSecondsLeft(0);
    }

    const handleTick = useEffectEvent(() => {
        setSecondsLeft(secondsLeft - 1);
        if (secondsLeft === 1) {
            onFinish();
        }
    });

    useEffect(() => {
        if (secondsLeft === 0) {
            return undefined;
        }
        const timeoutId = setTimeout(() => handleTick(), 1000);
        return () => clearTimeout(timeoutId);
    }, [secondsLeft]);

    return { secondsLeft, toggleCountdown: () => setSecondsLeft(secondsLeft > 0 ? 0 : durationS) };
}

/** Takes `pendingShots` one at a time, in order. A shot is the controls and the location at its press. */
function useShotQueue({ cameraRef, rawGuard }) {
    const showNotice = useNotice();
    const { captureService } = useServices();
    const { settings } = useSettings();
    const saveToSystemLibrary = useSystemLibrarySave();
    const [pendingShots, setPendingShots] = useState([]);
    const [exposureCount, setExposureCount] = useState(0);
    const hasExplainedFullFrameRef = useRef(false);

    function captureFile(shot) {
        const request = { location: shot.location, onExposure: () => setExposureCount((count) => count + 1) };
        const capturePhoto = () => cameraRef.current.capturePhoto(request);
        return shot.format === 'raw' ? rawGuard.guardCapture(shot, capturePhoto) : capturePhoto();
    }

    function copyToSystemLibrary(photo) {
        if (photo.initialCropRect && !hasExplainedFullFrameRef.current) {
            hasExplainedFullFrameRef.current = true;
            showNotice(
                `Your photo library gets this shot uncropped. For a ${photo.aspect} copy, open it and tap Save.`,
            );
        }
        saveToSystemLibrary(photo);
    }

    function retakeWithoutRaw(failedShot) {
        const format = rawGuard.fallBackFromRaw(failedShot);
        const wouldFail = (shot) => shot.format === 'raw' && getLensId(shot) === getLensId(failedShot);
        setPendingShots((shots) => shots.map((shot) => (wouldFail(shot) ? { ...shot, format } : shot)));
    }

    function handleFailure(shot, error) {
        if (shot.format === 'raw' && error.code === 'capture-failed' && !isInBackground()) {
            retakeWithoutRaw(shot);
        } else {
            setPendingShots((shots) => without(shots, shot));
            showNotice(getUserMessage(error, "Couldn't save the photo. Please try again."));
        }
    }

    async function takeShot(shot) {
        const photo = await captureService.takePhoto(() => captureFile(shot), shot.aspect, {
            location: shot.location,
            shouldSaveToSystem: settings.autoSaveToSystem,
            onStored: () => setPendingShots((shots) => without(shots, shot)),
        });
        if (photo.isSystemSavePending) {
            copyToSystemLibrary(photo);
        }
    }

    const startShot = useEffectEvent((shot) => takeShot(shot).catch((error) => handleFailure(shot, error)));
    const [currentShot] = pendingShots;
    useEffect(() => {
        if (currentShot) {
            startShot(currentShot);
        }
    }, [currentShot]);

    // The system stops the camera in the background, and on return it would point at something else.
    const handleAppStateChange = useEffectEvent(() => {
        if (isInBackground() && pendingShots.length > 1) {
            setPendingShots((shots) => shots.slice(0, 1));
            showNotice(`The camera closed with ${formatCount(pendingShots.length - 1, 'shot')} not taken.`);
        }
    });
    useEffect(() => {
        const subscription = AppState.addEventListener('change', () => handleAppStateChange());
        return () => subscription.remove();
    }, []);

    return { pendingShots, exposureCount, addShot: (shot) => setPendingShots((shots) => [...shots, shot]) };
}

/**
 * A press takes a photo, or starts or cancels the self-timer. A press during a capture is queued. The preview must be
 * given `previewControls`, which hold any change until the shots that were pressed before it are taken.
 */
export function useShutter({ cameraRef, controls, getLocation, rawGuard, isEnabled }) {
    const { pendingShots, exposureCount, addShot } = useShotQueue({ cameraRef, rawGuard });
    const queueShot = () => addShot({ ...controls, location: getLocation() });
    const { secondsLeft, toggleCountdown } = useCountdown(isEnabled ? controls.timerSeconds : 0, queueShot);

    return {
        pressShutter: controls.timerSeconds > 0 ? toggleCountdown : queueShot,
        isEnabled,
        secondsLeft,
        exposureCount,
        isCapturing: pendingShots.length > 0,
        waitingCount: Math.max(0, pendingShots.length - 1),
        previewControls: pendingShots[0] ?? controls,
    };
}
