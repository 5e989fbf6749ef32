import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useDispatch } from 'react-redux';
import { useServices } from '../hooks/useServices';
import { loadAlbums } from '../store/albumsSlice';
import { startLibrary } from '../store/librarySlice';
import { loadPresets } from '../store/presetsSlice';
import { restoreSession } from '../store/sessionSlice';
import { loadSettings } from '../store/settingsSlice';

/** Keeps the splash screen up until the user's files are read. The library and the session load behind Camera. */
export default function StartupGate({ children }) {
    const dispatch = useDispatch();
    const { exporter } = useServices();
    const { showBoundary } = useErrorBoundary();
    const [isReady, setIsReady] = useState(false);

    useEffect(() => {
        async function loadInitialState() {
            await Promise.all([dispatch(loadSettings()), dispatch(loadPresets()), dispatch(loadAlbums())]);
            setIsReady(true);
            dispatch(startLibrary());
            dispatch(restoreSession());
            exporter.removeExpiredFiles();
        }
        loadInitialState().catch(showBoundary).finally(SplashScreen.hide);
    }, [dispatch, exporter, showBoundary]);

    return isReady ? children : null;
}
