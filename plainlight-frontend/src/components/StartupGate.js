import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useDispatch } from 'react-redux';
import { loadLibrary } from '../store/librarySlice';
import { restoreSession } from '../store/sessionSlice';
import { loadSettings } from '../store/settingsSlice';

/** Keeps the splash screen up until the settings are read. Camera needs nothing else, so the rest loads behind it. */
export default function StartupGate({ children }) {
    const dispatch = useDispatch();
    const { showBoundary } = useErrorBoundary();
    const [isReady, setIsReady] = useState(false);

    useEffect(() => {
        async function loadInitialState() {
            await dispatch(loadSettings());
            setIsReady(true);
            dispatch(loadLibrary());
            dispatch(restoreSession());
        }
        loadInitialState().catch(showBoundary).finally(SplashScreen.hide);
    }, [dispatch, showBoundary]);

    return isReady ? children : null;
}
