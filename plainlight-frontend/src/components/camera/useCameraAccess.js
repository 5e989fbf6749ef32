import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { resolvePermission } from '../../camera/permissions';
import { useServices } from '../../hooks/useServices';

/** Returns the camera's `permission` (null until known). It is read again on each return, such as from Settings. */
export function useCameraAccess(isScreenActive) {
    const { cameras } = useServices();
    const { showBoundary } = useErrorBoundary();
    const [permission, setPermission] = useState(null);

    useEffect(() => {
        if (isScreenActive) {
            resolvePermission(cameras).then(setPermission, showBoundary);
        }
    }, [cameras, isScreenActive, showBoundary]);

    function requestPermission() {
        cameras.requestPermission().then(setPermission, showBoundary);
    }

    return { permission, requestPermission };
}
