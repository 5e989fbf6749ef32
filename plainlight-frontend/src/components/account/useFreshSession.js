import { useEffect, useReducer } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { refreshSession, selectSession } from '../../store/sessionSlice';
import { getCurrentQuota } from './accountText';

// A timer can fire slightly early.
const RESET_MARGIN_MS = 500;

/** Returns the session. It refreshes the quota and membership on mount, and renders again at the daily reset. */
export function useFreshSession() {
    const dispatch = useDispatch();
    const session = useSelector(selectSession);
    const [, requestRender] = useReducer((renderCount) => renderCount + 1, 0);
    const resetAt = session && getCurrentQuota(session).resetAt;

    useEffect(() => {
        dispatch(refreshSession());
    }, [dispatch]);

    useEffect(() => {
        if (!resetAt) {
            return undefined;
        }
        const timeoutId = setTimeout(requestRender, Date.parse(resetAt) - Date.now() + RESET_MARGIN_MS);
        return () => clearTimeout(timeoutId);
    }, [resetAt]);

    return session;
}
