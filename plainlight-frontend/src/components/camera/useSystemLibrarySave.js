import { useEffect, useEffectEvent } from 'react';
import { useNotice } from '../../hooks/useNotice';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../settings/useSettings';

/** Returns `saveToSystemLibrary(photo)`. On mount, it resumes the saves that a closed app left. */
export function useSystemLibrarySave() {
    const showNotice = useNotice();
    const { captureService } = useServices();
    const { changeSettings } = useSettings();

    function reportSaveError(error) {
        if (error.code === 'permission-denied') {
            changeSettings({ autoSaveToSystem: false });
            showNotice("Plainlight can't add to your photo library, so new photos stay in the app only.");
        } else {
            showNotice("The photo is in Plainlight, but couldn't be copied to your photo library.");
        }
    }

    const resumeSaves = useEffectEvent(() => captureService.resumeSystemLibrarySaves().catch(reportSaveError));
    useEffect(() => {
        resumeSaves();
    }, []);

    return (photo) => captureService.saveToSystemLibrary(photo).catch(reportSaveError);
}
