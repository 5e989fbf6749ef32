import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { loadPhoto, selectPhotoById } from '../store/librarySlice';

/** Returns the current record of a photo, or undefined while it loads. Without a `photoId` it loads nothing. */
export function usePhoto(photoId) {
    const dispatch = useDispatch();
    useEffect(() => {
        if (photoId) {
            dispatch(loadPhoto(photoId)).catch((error) => console.warn(`Loading photo ${photoId} failed`, error));
        }
    }, [dispatch, photoId]);
    return useSelector((state) => selectPhotoById(state, photoId));
}
