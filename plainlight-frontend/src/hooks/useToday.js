import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { formatLocalDate } from '../utilities/localDate';

const getToday = () => formatLocalDate(new Date());

function subscribeToDate(onChange) {
    let timeoutId;

    function checkDate() {
        onChange();
        clearTimeout(timeoutId);
        timeoutId = setTimeout(checkDate, startOfTomorrow() - new Date());
    }

    checkDate();
    // Timers stop in the background, where the time zone can change too.
    const subscription = AppState.addEventListener('change', checkDate);
    return () => {
        clearTimeout(timeoutId);
        subscription.remove();
    };
}

/** Returns the current date as `yyyy-MM-dd`, and renders again when it changes. */
export function useToday() {
    return useSyncExternalStore(subscribeToDate, getToday);
}
