import { useNavigation } from '@react-navigation/native';
import { useExport } from '../export/useExport';
import ActionBar from './ActionBar';
import { formatCount } from './formatCount';
import { useLibraryActions } from './useLibraryActions';
import { useMenu } from './useMenu';

/** What the Library can do with the selected `photos`. */
export default function SelectionActions({ photos, onEndSelection }) {
    const navigation = useNavigation();
    const showMenu = useMenu();
    const { setFavorite, trashPhotos } = useLibraryActions();
    const { sharePhotos, savePhotos, openExportOptions, exportSheets } = useExport();
    const photoIds = photos.map((photo) => photo.id);

    function deleteSelection() {
        onEndSelection();
        trashPhotos(photoIds);
    }

    function openMenu() {
        const areAllFavorites = photos.every((photo) => photo.favorite);
        showMenu(formatCount(photos.length, 'photo'), [
            { label: 'Export options', onPress: () => openExportOptions(photos) },
            { label: 'Frame', onPress: () => navigation.navigate('Frame', { photoIds }) },
            {
                label: areAllFavorites ? 'Remove from favorites' : 'Add to favorites',
                onPress: () => setFavorite(photoIds, !areAllFavorites),
            },
        ]);
    }

    const actions = [
        { icon: 'share-variant', label: 'Share', onPress: () => sharePhotos(photos) },
        { icon: 'download', label: 'Save', onPress: () => savePhotos(photos) },
        { icon: 'delete-outline', label: 'Delete', onPress: deleteSelection },
        { icon: 'dots-horizontal', label: 'More', onPress: openMenu },
    ];
    return (
        <>
            <ActionBar actions={actions} disabled={photos.length === 0} />
            {exportSheets}
        </>
    );
}
