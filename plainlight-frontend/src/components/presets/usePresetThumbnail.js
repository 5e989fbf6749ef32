import { fromByteArray } from 'base64-js';
import { useEffect, useState } from 'react';
import { isSameRendering, mergeEdit } from '../../edits/edit';
import { getPresetChanges } from '../../edits/presets/presetChanges';
import { isAbortError } from '../../utilities/abort';
import { useServices } from '../../utilities/useServices';

const THUMBNAIL_OPTIONS = { longEdge: 220, format: 'jpeg', quality: 88 };

/** Returns a data URI of the photo as it would look with `preset`, or null until that is rendered. */
export function usePresetThumbnail(source, edit, preset) {
    const { engine } = useServices();
    const [uri, setUri] = useState(null);

    // Choosing another preset changes `edit` but not this thumbnail, so keep the previous object while it is equal.
    const latestEdit = mergeEdit(edit, getPresetChanges(edit, preset));
    const [thumbnailEdit, setThumbnailEdit] = useState(latestEdit);
    if (!isSameRendering(thumbnailEdit, latestEdit)) {
        setThumbnailEdit(latestEdit);
    }

    useEffect(() => {
        if (!source) {
            return undefined;
        }
        const controller = new AbortController();
        const { signal } = controller;
        engine
            .enqueue(() => engine.renderEncoded(source, thumbnailEdit, { ...THUMBNAIL_OPTIONS, signal }), {
                priority: 'user',
                signal,
            })
            .then(({ bytes }) => setUri(`data:image/jpeg;base64,${fromByteArray(bytes)}`))
            .catch((error) => {
                if (!isAbortError(error)) {
                    setUri(null);
                }
            });
        return () => controller.abort();
    }, [engine, source, thumbnailEdit]);

    return uri;
}
