import { AppState, Platform } from 'react-native';

// iOS discards the Metal commands of an app in the background. The app is 'inactive' first, which leaves time to stop.
const SUSPENDED_STATES = Platform.OS === 'ios' ? ['inactive', 'background'] : [];

export const gpuAccess = {
    isAvailable: () => !SUSPENDED_STATES.includes(AppState.currentState),
    /** Calls `listener` whenever `isAvailable()` may have changed. */
    addListener: (listener) => AppState.addEventListener('change', listener),
};

export const appLifecycle = {
    /** Calls `listener` when the app leaves the foreground, as it does before a user can close it. */
    addLeaveListener: (listener) => AppState.addEventListener('change', (state) => state !== 'active' && listener()),
};
