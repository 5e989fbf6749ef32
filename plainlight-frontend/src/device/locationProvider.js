import * as Location from 'expo-location';
import { requestUnlessGranted } from '../camera/permissions';

const MAX_CACHED_FIX_AGE_MS = 120_000;
const WATCH_OPTIONS = {
    accuracy: Location.Accuracy.High,
    distanceInterval: 10,
    // Android's accuracy dialog would open again each time the camera returns to the foreground.
    mayShowUserSettingsDialog: false,
};

export const locationProvider = {
    getPermission: Location.getForegroundPermissionsAsync,
    requestPermission: () =>
        requestUnlessGranted(Location.getForegroundPermissionsAsync, Location.requestForegroundPermissionsAsync),

    /** Calls `onLocation({lat, lon})` with a recent cached fix and each new one. Resolves with `unsubscribe`. */
    async subscribe(onLocation) {
        const reportFix = ({ coords }) => onLocation({ lat: coords.latitude, lon: coords.longitude });
        const cachedFix = await Location.getLastKnownPositionAsync({ maxAge: MAX_CACHED_FIX_AGE_MS });
        if (cachedFix) {
            reportFix(cachedFix);
        }
        const subscription = await Location.watchPositionAsync(WATCH_OPTIONS, reportFix);
        return () => subscription.remove();
    },
};
