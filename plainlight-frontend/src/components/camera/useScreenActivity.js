import { useIsFocused } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import noop from 'lodash/noop';
import { useCallback, useEffect, useRef, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const KEEP_AWAKE_TAG = 'camera';
// Camera is the start screen, so a phone that is put down on it must still sleep in the end.
const IDLE_TIMEOUT_MS = 5 * 60_000;

function subscribeToAppState(onChange) {
    const subscription = AppState.addEventListener('change', onChange);
    return () => subscription.remove();
}

/** Whether the screen is focused and the app is visible. iOS's `inactive` state, as under a prompt, is visible. */
export function useIsScreenActive() {
    const isFocused = useIsFocused();
    const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
    return isFocused && appState !== 'background';
}

/** Keeps the display on while `isActive`, for IDLE_TIMEOUT_MS after each call of the returned `reportTouch`. */
export function useKeepScreenAwake(isActive) {
    const timeoutIdRef = useRef(null);

    // Android rejects both calls while the app has no activity, and then there is no display to keep on.
    const allowSleep = useCallback(() => {
        clearTimeout(timeoutIdRef.current);
        deactivateKeepAwake(KEEP_AWAKE_TAG).catch(noop);
    }, []);

    const reportTouch = useCallback(() => {
        if (isActive) {
            activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(noop);
            clearTimeout(timeoutIdRef.current);
            timeoutIdRef.current = setTimeout(allowSleep, IDLE_TIMEOUT_MS);
        }
    }, [isActive, allowSleep]);

    useEffect(() => {
        reportTouch();
        return allowSleep;
    }, [reportTouch, allowSleep]);

    return reportTouch;
}
