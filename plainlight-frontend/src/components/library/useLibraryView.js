import noop from 'lodash/noop';
import { useCallback, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../../hooks/useServices';
import { selectAlbumById } from '../../store/albumsSlice';
import { selectLastImportIds } from '../../store/librarySlice';

// `searchText` is null while the search field is closed.
const ALL_PHOTOS = { filter: 'all', albumId: null, searchText: null };

/** Which photos the Library shows: a filter over the whole library, an album or a search. `query` selects them. */
export function useLibraryView() {
    const { library } = useServices();
    const [{ filter, albumId, searchText }, setView] = useState(ALL_PHOTOS);
    const album = useSelector((state) => selectAlbumById(state, albumId));
    const lastImportIds = useSelector(selectLastImportIds);
    const photoIds = filter === 'lastImport' ? lastImportIds : undefined;
    const trimmedText = searchText?.trim() ?? '';
    const changeView = (changes) => setView((view) => ({ ...view, ...changes }));

    function startSearch() {
        changeView({ searchText: '' });
        // The search itself reports a failure.
        library.preloadSearchText().catch(noop);
    }

    return {
        filter,
        album,
        searchText,
        isSearching: searchText !== null,
        query: useMemo(
            () => ({ filter, albumId, photoIds, searchText: trimmedText }),
            [albumId, filter, photoIds, trimmedText],
        ),
        setFilter: (nextFilter) => changeView({ filter: nextFilter }),
        setSearchText: (text) => changeView({ searchText: text }),
        startSearch,
        showAlbum: ({ id }) => setView({ ...ALL_PHOTOS, albumId: id }),
        showAllPhotos: useCallback(() => setView(ALL_PHOTOS), []),
    };
}
