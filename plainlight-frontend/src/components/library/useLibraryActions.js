import { useNotice } from '../../hooks/useNotice';
import { useServices } from '../../hooks/useServices';
import { formatCount } from '../../utilities/formatCount';
import { getUserMessage } from '../../utilities/UserError';

/** The library's changes as the user sees them: each takes photo ids and reports its outcome in a notice. */
export function useLibraryActions() {
    const { library } = useServices();
    const showNotice = useNotice();

    const createFailureHandler = (fallbackMessage) => (error) => showNotice(getUserMessage(error, fallbackMessage));

    function restorePhotos(photoIds) {
        return library
            .restorePhotos(photoIds)
            .then((photos) => showNotice(`Restored ${formatCount(photos.length, 'photo')}`))
            .catch(createFailureHandler("Couldn't restore. Please try again."));
    }

    function trashPhotos(photoIds) {
        const undoAction = { label: 'Undo', onPress: () => restorePhotos(photoIds) };
        return library
            .trashPhotos(photoIds)
            .then(() => showNotice(`Moved ${formatCount(photoIds.length, 'photo')} to the recycle bin`, undoAction))
            .catch(createFailureHandler("Couldn't delete. Please try again."));
    }

    function purgePhotos(photoIds) {
        return library
            .purgePhotos(photoIds)
            .then(() => showNotice(`Permanently deleted ${formatCount(photoIds.length, 'photo')}`))
            .catch(createFailureHandler("Couldn't finish deleting. Please try again."));
    }

    function setFavorite(photoIds, isFavorite) {
        return library.setFavorite(photoIds, isFavorite).catch(createFailureHandler("Couldn't update your favorites."));
    }

    function addToAlbum(photoIds, album) {
        return library
            .addToAlbum(photoIds, album.id)
            .then(() => showNotice(`Added ${formatCount(photoIds.length, 'photo')} to ${album.name}`))
            .catch(createFailureHandler("Couldn't add to the album. Please try again."));
    }

    function removeFromAlbum(photoIds, album) {
        const undoAction = { label: 'Undo', onPress: () => addToAlbum(photoIds, album) };
        return library
            .removeFromAlbum(photoIds, album.id)
            .then(() => showNotice(`Removed ${formatCount(photoIds.length, 'photo')} from ${album.name}`, undoAction))
            .catch(createFailureHandler("Couldn't remove from the album. Please try again."));
    }

    function acknowledgeDamagedEdits(photoIds) {
        return library.acknowledgeDamagedEdits(photoIds).catch(createFailureHandler());
    }

    return {
        trashPhotos,
        restorePhotos,
        purgePhotos,
        setFavorite,
        addToAlbum,
        removeFromAlbum,
        acknowledgeDamagedEdits,
    };
}
