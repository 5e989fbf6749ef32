import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { resolvePermission } from '../../photos/capture/resolvePermission';
import { useServices } from '../../utilities/useServices';

/** Returns the camera's `permission` (null until known). It is read again on each return, such as from Settings. */
export function useCameraAccess(isInFront) {
    const { cameras } = useServices();
    const { showBoundary } = useErrorBoundary();
    const [permission, setPermission] = useState(null);

    useEffect(() => {
        if (isInFront) {
            resolvePermission(cameras).then(setPermission, showBoundary);
        }
    }, [cameras, isInFront, showBoundary]);

    function requestPermission() {
        cameras.requestPermission().then(setPermission, showBoundary);
    }

    return { permission, requestPermission };
}
