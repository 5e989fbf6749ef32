import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useMenu } from '../../hooks/useMenu';
import { formatCount } from '../../utilities/formatCount';
import { useExport } from '../export/useExport';
import ApplyPresetSheet from '../transfer/ApplyPresetSheet';
import { usePasteEdit } from '../transfer/usePasteEdit';
import ActionBar from './ActionBar';
import { useLibraryActions } from './useLibraryActions';

/** What the Library can do with the selected `photos`. */
export default function SelectionActions({ photos, onEndSelection }) {
    const navigation = useNavigation();
    const showMenu = useMenu();
    const { setFavorite, trashPhotos } = useLibraryActions();
    const { sharePhotos, savePhotos, openExportOptions, exportSheets } = useExport();
    const { canPaste, pasteEdit } = usePasteEdit();
    const [isPresetSheetOpen, setIsPresetSheetOpen] = useState(false);
    const photoIds = photos.map((photo) => photo.id);

    function deleteSelection() {
        onEndSelection();
        trashPhotos(photoIds);
    }

    function pasteOntoSelection() {
        onEndSelection();
        pasteEdit(photoIds);
    }

    function setSelectionFavorite(isFavorite) {
        onEndSelection();
        setFavorite(photoIds, isFavorite);
    }

    function openMenu() {
        const areAllFavorites = photos.every((photo) => photo.favorite);
        showMenu(formatCount(photos.length, 'photo'), [
            { icon: 'file-export-outline', label: 'Export options', onPress: () => openExportOptions(photoIds) },
            { icon: 'image-frame', label: 'Frame', onPress: () => navigation.navigate('Frame', { photoIds }) },
            { icon: 'content-paste', label: 'Paste edits', disabled: !canPaste, onPress: pasteOntoSelection },
            { icon: 'cards', label: 'Apply a preset', onPress: () => setIsPresetSheetOpen(true) },
            {
                icon: areAllFavorites ? 'heart-off-outline' : 'heart-outline',
                label: areAllFavorites ? 'Remove from favorites' : 'Add to favorites',
                onPress: () => setSelectionFavorite(!areAllFavorites),
            },
        ]);
    }

    const actions = [
        { icon: 'share-variant', label: 'Share', onPress: () => sharePhotos(photoIds) },
        { icon: 'download', label: 'Save', onPress: () => savePhotos(photoIds) },
        { icon: 'delete-outline', label: 'Delete', onPress: deleteSelection },
        { icon: 'dots-horizontal', label: 'More', onPress: openMenu },
    ];
    return (
        <>
            <ActionBar actions={actions} disabled={photos.length === 0} />
            {exportSheets}
            {isPresetSheetOpen && (
                <ApplyPresetSheet
                    photoIds={photoIds}
                    onApply={onEndSelection}
                    onDismiss={() => setIsPresetSheetOpen(false)}
                />
            )}
        </>
    );
}
