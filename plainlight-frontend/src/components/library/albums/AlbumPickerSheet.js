import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { useLibraryValue } from '../../../hooks/useLibraryValue';
import { selectAlbums } from '../../../store/albumsSlice';
import { useLibraryActions } from '../useLibraryActions';
import AlbumListSheet from './AlbumListSheet';

/** Adds `photoIds` to an album, or removes them from one that holds them all. */
export default function AlbumPickerSheet({ photoIds, onDismiss }) {
    const albums = useSelector(selectAlbums);
    const { addToAlbum, removeFromAlbum } = useLibraryActions();
    const { value: summaries, error } = useLibraryValue(
        useCallback((library) => library.summarizeAlbums({ photoIds }), [photoIds]),
    );
    if (!summaries && !error) {
        return null;
    }

    const holdsEveryPhoto = ({ id }) =>
        summaries?.some(({ albumId, count }) => albumId === id && count === photoIds.length);
    const checkedIds = albums.filter(holdsEveryPhoto).map((album) => album.id);
    return (
        <AlbumListSheet
            title="Add to album"
            hint={checkedIds.length > 0 && 'Tap a checked album to take the selection out of it.'}
            checkedIds={checkedIds}
            onPressAlbum={(album) => (holdsEveryPhoto(album) ? removeFromAlbum : addToAlbum)(photoIds, album)}
            onDismiss={onDismiss}
        />
    );
}
