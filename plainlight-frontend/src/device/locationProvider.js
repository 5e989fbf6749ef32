import * as Location from 'expo-location';
import { requestUnlessGranted } from '../camera/permissions';

const WATCH_OPTIONS = {
    accuracy: Location.Accuracy.High,
    // Old fixes are dropped, so a phone that stands still must keep getting new ones.
    distanceInterval: 0,
    timeInterval: 5000,
    // Android's accuracy dialog would open again each time the camera returns to the foreground.
    mayShowUserSettingsDialog: false,
};

export const locationProvider = {
    getPermission: Location.getForegroundPermissionsAsync,
    requestPermission: () =>
        requestUnlessGranted(Location.getForegroundPermissionsAsync, Location.requestForegroundPermissionsAsync),

    /** Calls `onFix({lat, lon, timestamp})` with the cached fix and each new one. Resolves with `unsubscribe`. */
    async subscribe(onFix) {
        const reportFix = ({ coords, timestamp }) => onFix({ lat: coords.latitude, lon: coords.longitude, timestamp });
        const cachedFix = await Location.getLastKnownPositionAsync();
        if (cachedFix) {
            reportFix(cachedFix);
        }
        const subscription = await Location.watchPositionAsync(WATCH_OPTIONS, reportFix);
        return () => subscription.remove();
    },
};
