import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onBack` instead of navigating when Android's back button is pressed while `isEnabled`. */
export function useBackButton(onBack, isEnabled = true) {
    useEffect(() => {
        if (Platform.OS !== 'android' || !isEnabled) {
            return undefined;
        }
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            onBack();
            return true;
        });
        return () => subscription.remove();
    }, [onBack, isEnabled]);
}
