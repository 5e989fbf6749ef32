import { useEffect, useState } from 'react';
import { useNotice } from '../../../hooks/useNotice';
import { useServices } from '../../../hooks/useServices';
import { useEditor } from '../useEditor';

const FAILURE_MESSAGE = "Couldn't read this photo's HDR. It will be exported without it.";

/** The switch that shows where HDR acts. `gainMap` is null while it is off or the map loads. */
export function useHdrOverlay() {
    const { decoder } = useServices();
    const { fileUri } = useEditor().photo;
    const showNotice = useNotice();
    // Holding the file's path turns the switch off when the Editor moves to another photo.
    const [requestedFileUri, setRequestedFileUri] = useState(null);
    const [gainMap, setGainMap] = useState(null);
    const isOn = requestedFileUri === fileUri;

    useEffect(() => {
        if (!isOn) {
            return undefined;
        }
        let isCurrent = true;
        const gainMapPromise = decoder.openGainMap({ fileUri }).catch(() => null);
        gainMapPromise.then((openedMap) => {
            if (isCurrent && openedMap) {
                setGainMap(openedMap);
            } else if (isCurrent) {
                setRequestedFileUri(null);
                showNotice(FAILURE_MESSAGE);
            }
        });
        return () => {
            isCurrent = false;
            setGainMap(null);
            gainMapPromise.then((openedMap) => openedMap?.source.dispose());
        };
    }, [decoder, fileUri, isOn, showNotice]);

    return {
        isOn,
        gainMap: isOn ? gainMap : null,
        setIsOn: (isRequested) => setRequestedFileUri(isRequested ? fileUri : null),
    };
}
