import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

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
