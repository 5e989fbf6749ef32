import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useMenu } from '../../hooks/useMenu';
import { usePhoto } from '../../hooks/usePhoto';
import { useServices } from '../../hooks/useServices';
import { formatCount } from '../../utilities/formatCount';
import { useExport } from '../export/useExport';
import ApplyPresetSheet from '../transfer/ApplyPresetSheet';
import { usePasteEdit } from '../transfer/usePasteEdit';
import ActionBar from './ActionBar';
import AlbumPickerSheet from './albums/AlbumPickerSheet';
import { useBatchAuto } from './useBatchAuto';
import { useLibraryActions } from './useLibraryActions';

/** What the Library can do with the selected `photoIds`. Only Delete ends the selection, so actions can be chained. */
export default function SelectionActions({ photoIds, onEndSelection }) {
    const navigation = useNavigation();
    const showMenu = useMenu();
    const { library } = useServices();
    const { setFavorite, trashPhotos } = useLibraryActions();
    const { sharePhotos, savePhotos, openExportOptions, exportSheets } = useExport();
    const { canPaste, pasteEdit } = usePasteEdit();
    const { applyAuto, autoSheet } = useBatchAuto();
    const [openSheetName, setOpenSheetName] = useState(null);
    const presetPhoto = usePhoto(openSheetName === 'preset' ? photoIds[0] : null);
    const closeSheet = () => setOpenSheetName(null);

    function deleteSelection() {
        onEndSelection();
        trashPhotos(photoIds);
    }

    async function openMenu() {
        const favoriteIds = await library.listPhotoIds({ filter: 'favorites', photoIds }).catch(() => []);
        const areAllFavorites = favoriteIds.length === photoIds.length;
        showMenu(formatCount(photoIds.length, 'photo'), [
            { icon: 'file-export-outline', label: 'Export options', onPress: () => openExportOptions(photoIds) },
            { icon: 'image-frame', label: 'Frame', onPress: () => navigation.navigate('Frame', { photoIds }) },
            { icon: 'content-paste', label: 'Paste edits', disabled: !canPaste, onPress: () => pasteEdit(photoIds) },
            { icon: 'cards', label: 'Apply a preset', onPress: () => setOpenSheetName('preset') },
            { icon: 'auto-fix', label: 'Auto light', onPress: () => applyAuto(photoIds) },
            {
                icon: areAllFavorites ? 'heart-off-outline' : 'heart-outline',
                label: areAllFavorites ? 'Remove from favorites' : 'Add to favorites',
                onPress: () => setFavorite(photoIds, !areAllFavorites),
            },
        ]);
    }

    const actions = [
        { icon: 'share-variant', label: 'Share', onPress: () => sharePhotos(photoIds) },
        { icon: 'download', label: 'Save', onPress: () => savePhotos(photoIds) },
        { icon: 'folder-plus-outline', label: 'Album', onPress: () => setOpenSheetName('album') },
        { icon: 'delete-outline', label: 'Delete', onPress: deleteSelection },
        { icon: 'dots-horizontal', label: 'More', onPress: openMenu },
    ];
    return (
        <>
            <ActionBar actions={actions} disabled={photoIds.length === 0} />
            {exportSheets}
            {autoSheet}
            {presetPhoto && <ApplyPresetSheet photoIds={photoIds} firstPhoto={presetPhoto} onDismiss={closeSheet} />}
            {openSheetName === 'album' && <AlbumPickerSheet photoIds={photoIds} onDismiss={closeSheet} />}
        </>
    );
}
