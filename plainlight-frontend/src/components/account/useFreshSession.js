import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { refreshSession, selectSession } from '../../store/sessionSlice';

/** Returns the session, and refreshes its quota and membership when the component mounts. */
export function useFreshSession() {
    const dispatch = useDispatch();
    useEffect(() => {
        dispatch(refreshSession());
    }, [dispatch]);
    return useSelector(selectSession);
}
