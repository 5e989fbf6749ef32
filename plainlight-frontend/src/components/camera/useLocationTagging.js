import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectSettings, updateSettings } from '../../store/settingsSlice';
import { useNotice } from '../../utilities/useNotice';
import { getUserMessage } from '../../utilities/UserError';
import { useServices } from '../../utilities/useServices';

const UNAVAILABLE_MESSAGE = 'Location isn’t available, so photos are saved without it.';

/** Tracks the location while the setting is on and `isActive`, and turns the setting off if tracking is refused. */
export function useLocationTagging(isActive) {
    const dispatch = useDispatch();
    const showNotice = useNotice();
    const { cameras, captureService, locationProvider } = useServices();
    const isLocationOn = useSelector(selectSettings).location;

    useEffect(() => {
        if (!isLocationOn || !isActive) {
            return undefined;
        }
        const controller = new AbortController();
        captureService.trackLocation(controller.signal).catch((error) => {
            dispatch(updateSettings({ location: false }));
            showNotice(getUserMessage(error, UNAVAILABLE_MESSAGE), {
                label: 'Settings',
                onPress: cameras.openSettings,
            });
        });
        return () => controller.abort();
    }, [isLocationOn, isActive, cameras, captureService, dispatch, showNotice]);

    async function toggleLocation() {
        if (!isLocationOn) {
            // Prompts again after an earlier refusal, where the system allows it. The effect handles the answer.
            await locationProvider.requestPermission();
        }
        dispatch(updateSettings({ location: !isLocationOn }));
    }

    return { isLocationOn, toggleLocation };
}
