import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { resolvePermission } from '../../camera/permissions';
import { useNotice } from '../../hooks/useNotice';
import { useServices } from '../../hooks/useServices';
import { getUserMessage, UserError } from '../../utilities/UserError';
import { useSettings } from '../settings/useSettings';

const MAX_FIX_AGE_MS = 120_000;
const UNAVAILABLE_MESSAGE = "Location isn't available, so photos are saved without it.";

const getRemainingMs = (fix) => fix.timestamp + MAX_FIX_AGE_MS - Date.now();

/** Calls `onFix` with each fix until `signal` is aborted. */
async function watchLocation(locationProvider, onFix, signal) {
    const permission = await resolvePermission(locationProvider);
    if (!permission.granted) {
        throw new UserError('Location is off for Plainlight, so photos are saved without it.');
    }
    if (signal.aborted) {
        return;
    }
    const unsubscribe = await locationProvider.subscribe((fix) => !signal.aborted && onFix(fix));
    if (signal.aborted) {
        unsubscribe();
    } else {
        signal.addEventListener('abort', unsubscribe);
    }
}

/**
 * Tracks the location while the setting is on and `isActive`, so that no shot waits for a fix. A refusal turns the
 * setting off. `status` is 'off', 'no-fix' or 'on', and `getLocation()` returns a recent `{lat, lon}` or null.
 */
export function useLocationTagging(isActive) {
    const showNotice = useNotice();
    const { cameras, locationProvider } = useServices();
    const { settings, changeSettings } = useSettings();
    const isLocationOn = settings.location;
    const fixRef = useRef(null);
    const [hasFix, setHasFix] = useState(false);

    const handleFailure = useEffectEvent((error) => {
        changeSettings({ location: false });
        showNotice(getUserMessage(error, UNAVAILABLE_MESSAGE), { label: 'Settings', onPress: cameras.openSettings });
    });

    useEffect(() => {
        if (!isLocationOn || !isActive) {
            return undefined;
        }
        const controller = new AbortController();
        let expiryTimeoutId;

        function dropFix() {
            clearTimeout(expiryTimeoutId);
            fixRef.current = null;
            setHasFix(false);
        }

        function handleFix(fix) {
            if (getRemainingMs(fix) > 0) {
                clearTimeout(expiryTimeoutId);
                expiryTimeoutId = setTimeout(dropFix, getRemainingMs(fix));
                fixRef.current = fix;
                setHasFix(true);
            }
        }

        watchLocation(locationProvider, handleFix, controller.signal).catch((error) => handleFailure(error));
        return () => {
            controller.abort();
            dropFix();
        };
    }, [isLocationOn, isActive, locationProvider]);

    async function toggleLocation() {
        if (!isLocationOn) {
            // Prompts again after an earlier refusal, where the system allows it. The effect handles the answer.
            await locationProvider.requestPermission();
        }
        changeSettings({ location: !isLocationOn });
    }

    const statusWhileOn = hasFix ? 'on' : 'no-fix';
    return {
        status: isLocationOn ? statusWhileOn : 'off',
        getLocation: () => fixRef.current && { lat: fixRef.current.lat, lon: fixRef.current.lon },
        toggleLocation,
    };
}
