import { useEffect, useEffectEvent } from 'react';
import { useNotice } from '../../hooks/useNotice';
import { useServices } from '../../hooks/useServices';
import { getUserMessage } from '../../utilities/UserError';
import { useSettings } from '../settings/useSettings';

const UNAVAILABLE_MESSAGE = "Location isn't available, so photos are saved without it.";

/** Tracks the location while the setting is on and `isActive`, and turns the setting off if tracking is refused. */
export function useLocationTagging(isActive) {
    const showNotice = useNotice();
    const { cameras, captureService, locationProvider } = useServices();
    const { settings, changeSettings } = useSettings();
    const isLocationOn = settings.location;

    const handleFailure = useEffectEvent((error) => {
        changeSettings({ location: false });
        showNotice(getUserMessage(error, UNAVAILABLE_MESSAGE), { label: 'Settings', onPress: cameras.openSettings });
    });

    useEffect(() => {
        if (!isLocationOn || !isActive) {
            return undefined;
        }
        const controller = new AbortController();
        captureService.trackLocation(controller.signal).catch((error) => handleFailure(error));
        return () => controller.abort();
    }, [isLocationOn, isActive, captureService]);

    async function toggleLocation() {
        if (!isLocationOn) {
            // Prompts again after an earlier refusal, where the system allows it. The effect handles the answer.
            await locationProvider.requestPermission();
        }
        changeSettings({ location: !isLocationOn });
    }

    return { isLocationOn, toggleLocation };
}
