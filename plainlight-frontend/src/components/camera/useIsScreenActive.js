import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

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
