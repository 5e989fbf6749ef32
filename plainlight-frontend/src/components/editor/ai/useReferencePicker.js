import noop from 'lodash/noop';
import { useEffect, useState } from 'react';
import { useNotice } from '../../../hooks/useNotice';
import { useServices } from '../../../hooks/useServices';
import { useSingleFlight } from '../../../hooks/useSingleFlight';
import { getUserMessage } from '../../../utilities/UserError';

/** Returns `pickReference()`. The picked file is kept for a retry until the next pick or the unmount. */
export function useReferencePicker(onPick) {
    const { photoPicker, externalFiles } = useServices();
    const showNotice = useNotice();
    const [referenceUri, setReferenceUri] = useState(null);

    useEffect(() => {
        return () => {
            if (referenceUri) {
                // The picker's copy is in the cache directory, so the system may have deleted it already.
                externalFiles.release(referenceUri).catch(noop);
            }
        };
    }, [externalFiles, referenceUri]);

    return useSingleFlight(async () => {
        try {
            const [pickedFile] = await photoPicker.pickPhotos({ multiple: false });
            if (pickedFile) {
                setReferenceUri(pickedFile.uri);
                onPick(pickedFile);
            }
        } catch (error) {
            showNotice(getUserMessage(error, "Couldn't open your photos. Please try again."));
        }
    });
}
