import { useEffect, useEffectEvent } from 'react';
import { useSelector, useStore } from 'react-redux';
import { useNotice } from '../../hooks/useNotice';
import { useServices } from '../../hooks/useServices';
import { selectAllPhotos, selectLibraryStatus } from '../../store/librarySlice';
import { useSettings } from '../settings/useSettings';

/** Returns `saveToSystemLibrary(photo)`. Once the library has loaded, it resumes the saves that a closed app left. */
export function useSystemLibrarySave() {
    const store = useStore();
    const showNotice = useNotice();
    const { captureService } = useServices();
    const { changeSettings } = useSettings();
    const isLibraryReady = useSelector(selectLibraryStatus) === 'ready';

    function reportSaveError(error) {
        if (error.code === 'permission-denied') {
            changeSettings({ autoSaveToSystem: false });
            showNotice("Plainlight can't add to your photo library, so new photos stay in the app only.");
        } else {
            showNotice("The photo is in Plainlight, but couldn't be copied to your photo library.");
        }
    }

    const resumeSaves = useEffectEvent(() =>
        captureService.resumeSystemLibrarySaves(selectAllPhotos(store.getState())).catch(reportSaveError),
    );
    useEffect(() => {
        if (isLibraryReady) {
            resumeSaves();
        }
    }, [isLibraryReady]);

    return (photo) => captureService.saveToSystemLibrary(photo).catch(reportSaveError);
}
