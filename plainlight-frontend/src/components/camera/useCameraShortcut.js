import { useNavigation } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import { useEffect } from 'react';

const CAMERA_URL_PATTERN = /\/camera\/?(\?|$)/;

/**
 * Returns to Camera when the running app receives plainlight://camera. An open edit survives as the Editor's draft.
 * A cold start needs no handling, because Camera is the first screen.
 */
export function useCameraShortcut() {
    const navigation = useNavigation();
    useEffect(() => {
        const subscription = Linking.addEventListener('url', ({ url }) => {
            if (CAMERA_URL_PATTERN.test(url)) {
                navigation.popTo('Camera');
            }
        });
        return () => subscription.remove();
    }, [navigation]);
}
