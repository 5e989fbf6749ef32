import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { selectFilteredPhotos, selectPhotosById } from '../../../store/librarySlice';

/** Sets `viewedPhotoId` on the Library's route below, so that going back returns to that photo in the grid. */
export function useViewedPhotoParam(viewedPhotoId) {
    const navigation = useNavigation();
    useEffect(() => {
        const libraryRoute = navigation.getState().routes.find(({ name }) => name === 'Library');
        if (libraryRoute && viewedPhotoId) {
            navigation.dispatch({ ...CommonActions.setParams({ viewedPhotoId }), source: libraryRoute.key });
        }
    }, [navigation, viewedPhotoId]);
}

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
