import { useCallback, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectCurrentPhotoId, selectSequence, selectSequenceIds, showPhoto } from '../store/librarySlice';
import { usePhoto } from './usePhoto';

/**
 * The photos of the filter, album or search that the current one was opened from, shared by every screen.
 * `index` is that of `photo` in `photoIds`, which in a long list hold only the photos around it; `number` and `count`
 * describe the whole list. `photo` is undefined once every photo is deleted.
 */
export function usePhotoSequence() {
    const dispatch = useDispatch();
    const sequence = useSelector(selectSequence);
    const photoIds = useSelector(selectSequenceIds);
    const currentId = useSelector(selectCurrentPhotoId);

    // The previous photo stays until the record of the next one has loaded.
    const loadedPhoto = usePhoto(currentId);
    const [shownPhoto, setShownPhoto] = useState(loadedPhoto);
    if (loadedPhoto && loadedPhoto !== shownPhoto) {
        setShownPhoto(loadedPhoto);
    }
    const photo = currentId && (loadedPhoto ?? shownPhoto);
    const index = photoIds.indexOf(photo?.id);
    const deletedCount = sequence.photoIds.length - photoIds.length;

    return {
        photoIds,
        photo,
        index,
        number: sequence.startIndex + index + 1,
        count: sequence.totalCount - deletedCount,
        previousPhoto: usePhoto(photoIds[index - 1]),
        nextPhoto: usePhoto(photoIds[index + 1]),
        showPhoto: useCallback((photoId) => dispatch(showPhoto(photoId)), [dispatch]),
    };
}
