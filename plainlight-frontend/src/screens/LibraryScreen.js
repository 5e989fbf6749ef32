import { useCallback, useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { FAB } from 'react-native-paper';
import { useSelector, useStore } from 'react-redux';
import ActionButton from '../components/ActionButton';
import BackupSheets from '../components/backup/BackupSheets';
import BottomBar from '../components/BottomBar';
import FilterBar from '../components/library/FilterBar';
import { groupByDate } from '../components/library/grid/gridRows';
import PhotoGrid from '../components/library/grid/PhotoGrid';
import { usePhotoList } from '../components/library/grid/usePhotoList';
import { useImport } from '../components/library/import/useImport';
import LibraryHeader from '../components/library/LibraryHeader';
import LibraryPlaceholder from '../components/library/LibraryPlaceholder';
import RecoveryBanners from '../components/library/recovery/RecoveryBanners';
import SelectionActions from '../components/library/SelectionActions';
import { useLibraryView } from '../components/library/useLibraryView';
import { useSelection } from '../components/library/useSelection';
import ScreenContainer from '../components/ScreenContainer';
import { useNotice } from '../hooks/useNotice';
import { useToday } from '../hooks/useToday';
import { startRestore } from '../store/backupSlice';
import { openSequence, selectCurrentPhotoId, selectLastImportIds } from '../store/librarySlice';
import { palette, sharedStyles } from '../styles/theme';

const EMPTY_FILTER_STATES = {
    edited: { icon: 'tune-variant', title: 'No edited photos', message: 'Open a photo and tap Edit.' },
    raw: { icon: 'raw', title: 'No RAW photos', message: 'Shoot in RAW, or import a DNG file.' },
    favorites: { icon: 'heart-outline', title: 'No favorites', message: 'Open a photo and tap the heart.' },
    lastImport: { icon: 'delete-outline', title: 'No photos left', message: 'Your last import was deleted.' },
};
const EMPTY_SEARCH_STATE = {
    icon: 'magnify',
    title: 'No matches',
    message: 'Try a date, a camera, a lens, a caption, a keyword or a file name.',
};
const EMPTY_ALBUM_STATE = {
    icon: 'folder-outline',
    title: 'This album is empty',
    message: 'Select photos in your Library and tap Album, or import some here.',
};

/** Returns undefined for the query of the whole Library. */
function getEmptyState({ filter, albumId, searchText }) {
    if (searchText) {
        return EMPTY_SEARCH_STATE;
    }
    return EMPTY_FILTER_STATES[filter] ?? (albumId ? EMPTY_ALBUM_STATE : undefined);
}

export default function LibraryScreen({ navigation }) {
    const store = useStore();
    const showNotice = useNotice();
    const today = useToday();
    const view = useLibraryView();
    const list = usePhotoList(view.query);
    const selection = useSelection(list);
    const lastImportIds = useSelector(selectLastImportIds);
    const sections = useMemo(() => groupByDate(list.dates, today), [list.dates, today]);

    const [revealedIds, setRevealedIds] = useState(null);
    const clearRevealedIds = useCallback(() => setRevealedIds(null), []);

    function showImportedPhotos(photoIds) {
        setRevealedIds(photoIds);
        if (view.album) {
            view.setFilter('all');
        } else {
            view.showAllPhotos();
        }
    }
    const { startImport, importSheets } = useImport({ albumId: view.album?.id, onImported: showImportedPhotos });

    async function openPhoto(photo, index) {
        Keyboard.dismiss();
        try {
            await store.dispatch(openSequence({ query: list.query, photoId: photo.id, index, totalCount: list.count }));
        } catch {
            showNotice("Couldn't open this photo. Please try again.");
            return;
        }
        // Going back shows the photo that the user has moved on to.
        const removeListener = navigation.addListener('focus', () => {
            removeListener();
            setRevealedIds([selectCurrentPhotoId(store.getState())]);
        });
        navigation.navigate('PhotoDetail');
    }

    const emptyState = list.query && getEmptyState(list.query);
    const isLibraryEmpty = list.count === 0 && !emptyState;

    return (
        <ScreenContainer>
            <LibraryHeader
                view={view}
                isLibraryEmpty={isLibraryEmpty && !list.isLoading}
                selection={selection}
                canSelect={list.count > 0}
            />
            <RecoveryBanners />
            {isLibraryEmpty ? (
                <LibraryPlaceholder
                    status={list}
                    icon="image-outline"
                    title="No photos yet"
                    message="Your photos stay on this phone."
                    offersCamera
                >
                    <ActionButton variant="text" label="Import photos" onPress={startImport} />
                    <ActionButton
                        variant="text"
                        label="Restore a backup"
                        onPress={() => store.dispatch(startRestore())}
                    />
                </LibraryPlaceholder>
            ) : (
                <View style={sharedStyles.fill}>
                    <FilterBar
                        filter={view.filter}
                        hasLastImport={lastImportIds.length > 0 && !view.album}
                        dates={list.dates}
                        selection={selection}
                        onFilterChange={view.setFilter}
                    />
                    {list.count > 0 ? (
                        <PhotoGrid
                            list={list}
                            sections={sections}
                            selection={selection}
                            newIds={lastImportIds}
                            revealedIds={list.query === view.query && revealedIds}
                            onRevealed={clearRevealedIds}
                            onOpenPhoto={openPhoto}
                        />
                    ) : (
                        <LibraryPlaceholder status={list} {...emptyState} />
                    )}
                    {!selection.isSelecting && !view.isSearching && (
                        <FAB
                            icon="plus"
                            accessibilityLabel="Import photos"
                            color={palette.white}
                            style={styles.importButton}
                            onPress={startImport}
                        />
                    )}
                </View>
            )}
            {selection.isSelecting ? (
                <SelectionActions photoIds={selection.photoIds} onEndSelection={selection.endSelection} />
            ) : (
                <BottomBar />
            )}
            {importSheets}
            <BackupSheets />
        </ScreenContainer>
    );
}

const styles = StyleSheet.create({
    importButton: { position: 'absolute', right: 20, bottom: 18, borderRadius: 28, backgroundColor: palette.berry },
});
