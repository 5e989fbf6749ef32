import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FAB } from 'react-native-paper';
import { useSelector } from 'react-redux';
import ActionButton from '../components/ActionButton';
import BottomBar from '../components/BottomBar';
import ChipGroup from '../components/ChipGroup';
import IconAction from '../components/IconAction';
import { groupByDate } from '../components/library/grid/groupByDate';
import PhotoGrid from '../components/library/grid/PhotoGrid';
import { useImport } from '../components/library/import/useImport';
import LibraryPlaceholder from '../components/library/LibraryPlaceholder';
import QuarantineBanner from '../components/library/QuarantineBanner';
import SelectionActions from '../components/library/SelectionActions';
import SelectionHeader from '../components/library/SelectionHeader';
import { useSelection } from '../components/library/useSelection';
import ScreenContainer from '../components/ScreenContainer';
import { PHOTO_FILTERS } from '../photos/library/photoFilters';
import {
    selectActivePhotos,
    selectFilteredPhotos,
    selectLastImportIds,
    selectLibraryStatus,
} from '../store/librarySlice';
import { palette, sharedStyles } from '../styles/theme';

const EMPTY_FILTER_STATES = {
    edited: { icon: 'tune-variant', title: 'No edited photos', message: 'Open a photo and tap Edit.' },
    raw: { icon: 'raw', title: 'No RAW photos', message: 'Shoot in RAW, or import a DNG file.' },
    favorites: { icon: 'heart-outline', title: 'No favorites', message: 'Open a photo and tap the heart.' },
    lastImport: { icon: 'delete-outline', title: 'No photos left', message: 'Your last import was deleted.' },
};

export default function LibraryScreen({ navigation, route }) {
    const [filter, setFilter] = useState('all');
    const photos = useSelector((state) => selectFilteredPhotos(state, filter));
    const hasPhotos = useSelector((state) => selectActivePhotos(state).length > 0);
    const status = useSelector(selectLibraryStatus);
    const lastImportIds = useSelector(selectLastImportIds);
    const sections = useMemo(() => groupByDate(photos), [photos]);
    const selection = useSelection(photos);
    const { startImport, importSheets } = useImport({ onImported: () => setFilter('all') });

    const filterOptions = Object.entries(PHOTO_FILTERS)
        .filter(([value]) => value !== 'lastImport' || lastImportIds.size > 0)
        .map(([value, { label }]) => ({ value, label }));

    return (
        <ScreenContainer>
            <SelectionHeader
                title="Library"
                left={
                    <IconAction
                        icon="delete-outline"
                        label="Recycle bin"
                        onPress={() => navigation.navigate('RecycleBin')}
                    />
                }
                selection={selection}
                canSelect={photos.length > 0}
            />
            <QuarantineBanner />
            {hasPhotos && status !== 'failed' ? (
                <View style={sharedStyles.fill}>
                    <ChipGroup
                        label="Filter"
                        options={filterOptions}
                        value={filter}
                        onChange={setFilter}
                        style={styles.filters}
                    />
                    {photos.length > 0 ? (
                        <PhotoGrid
                            sections={sections}
                            selection={selection}
                            newIds={lastImportIds}
                            scrollKey={filter}
                            viewedId={route.params?.viewedPhotoId}
                            onOpenPhoto={(photo) => navigation.navigate('PhotoDetail', { photoId: photo.id, filter })}
                        />
                    ) : (
                        <LibraryPlaceholder {...EMPTY_FILTER_STATES[filter]} />
                    )}
                    {!selection.isSelecting && (
                        <FAB
                            icon="plus"
                            accessibilityLabel="Import photos"
                            color={palette.white}
                            style={styles.importButton}
                            onPress={startImport}
                        />
                    )}
                </View>
            ) : (
                <LibraryPlaceholder
                    icon="image-outline"
                    title="No photos yet"
                    message="Your photos stay on this phone."
                    offersCamera
                >
                    <ActionButton variant="text" label="Import photos" onPress={startImport} />
                </LibraryPlaceholder>
            )}
            {selection.isSelecting ? (
                <SelectionActions photos={selection.selectedPhotos} onEndSelection={selection.endSelection} />
            ) : (
                <BottomBar />
            )}
            {importSheets}
        </ScreenContainer>
    );
}

const styles = StyleSheet.create({
    filters: { marginTop: 6 },
    importButton: { position: 'absolute', right: 20, bottom: 18, borderRadius: 28, backgroundColor: palette.berry },
});
