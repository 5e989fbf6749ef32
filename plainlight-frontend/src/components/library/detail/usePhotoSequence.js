import { useMemo, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { selectFilteredPhotos, selectPhotosById } from '../../../store/librarySlice';

const isActive = (photo) => photo?.state === 'active';

/**
 * The photos to swipe through. They are fixed on opening, so a photo stays even if it stops matching `filter`.
 * A deleted photo gives way to its neighbor, and comes back if the deletion is undone.
 */
export function usePhotoSequence(initialPhotoId, filter) {
    const store = useStore();
    const [initialIds] = useState(() => selectFilteredPhotos(store.getState(), filter).map((photo) => photo.id));
    const [requestedId, setRequestedId] = useState(initialPhotoId);
    const photosById = useSelector(selectPhotosById);
    const photoIds = useMemo(() => initialIds.filter((id) => isActive(photosById.get(id))), [initialIds, photosById]);

    const candidateIds = initialIds.slice(initialIds.indexOf(requestedId));
    const currentId = candidateIds.find((id) => isActive(photosById.get(id))) ?? photoIds.at(-1);
    return { photoIds, photo: photosById.get(currentId), showPhoto: setRequestedId };
}
