import noop from 'lodash/noop';
import { useEffect } from 'react';
import { useNotice } from '../../../hooks/useNotice';
import { usePhotoSequence } from '../../../hooks/usePhotoSequence';
import { useWorkingSource } from '../../../hooks/usePhotoSource';
import { useSavedEdit } from '../../../hooks/useSavedEdit';
import { useServices } from '../../../hooks/useServices';
import { useEditor } from '../useEditor';

// Leaves the GPU to the open photo's first frame and thumbnails.
const ANALYSIS_DELAY_MS = 500;

function usePreloadedPhoto(photo) {
    const { engine } = useServices();
    const { edit } = useSavedEdit(photo);
    const { source } = useWorkingSource(photo, edit);

    useEffect(() => {
        if (!source || !edit) {
            return undefined;
        }
        const controller = new AbortController();
        const { signal } = controller;
        // A failure here repeats, and is reported, when the photo is opened.
        const buildMaps = () =>
            engine
                .enqueue(() => engine.prepareRender(source, edit, { signal }), { priority: 'background', signal })
                .catch(noop);
        const timeoutId = setTimeout(buildMaps, ANALYSIS_DELAY_MS);
        return () => {
            clearTimeout(timeoutId);
            controller.abort();
        };
    }, [edit, engine, source]);
}

/**
 * Returns `goToNeighbor(indexOffset)`, or undefined for a single photo. While `shouldPreload`, it keeps both neighbors
 * decoded and analyzed, so that either shows at once.
 */
export function useNeighborPhotos(shouldPreload) {
    const { goToPhoto } = useEditor();
    const showNotice = useNotice();
    const { photoIds, index, previousPhoto, nextPhoto } = usePhotoSequence();
    usePreloadedPhoto(shouldPreload ? nextPhoto : undefined);
    usePreloadedPhoto(shouldPreload ? previousPhoto : undefined);

    async function goToNeighbor(indexOffset) {
        const photoId = photoIds[index + indexOffset];
        if (photoId) {
            await goToPhoto(photoId);
        } else {
            showNotice(indexOffset > 0 ? 'This is the last photo' : 'This is the first photo');
        }
    }

    return photoIds.length > 1 ? goToNeighbor : undefined;
}
