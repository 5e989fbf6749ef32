import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useMenu } from '../../../hooks/useMenu';
import { useNotice } from '../../../hooks/useNotice';
import { deleteAlbum, saveAlbum } from '../../../store/albumsSlice';
import { getUserMessage } from '../../../utilities/UserError';
import IconAction from '../../IconAction';
import AlbumFormSheet from './AlbumFormSheet';

/** Renames or deletes `album`. */
export default function AlbumMenuButton({ album, onDeleted }) {
    const dispatch = useDispatch();
    const showMenu = useMenu();
    const showNotice = useNotice();
    const [isRenaming, setIsRenaming] = useState(false);
    const closeForm = () => setIsRenaming(false);
    const showError = (error) => showNotice(getUserMessage(error, "Couldn't change the album. Please try again."));

    function reportDeletion() {
        onDeleted();
        const undoAction = { label: 'Undo', onPress: () => dispatch(saveAlbum(album)).catch(showError) };
        showNotice('Album deleted. Its photos are still in your Library.', undoAction);
    }

    function openMenu() {
        showMenu(album.name, [
            { icon: 'pencil-outline', label: 'Rename album', onPress: () => setIsRenaming(true) },
            {
                icon: 'folder-remove-outline',
                label: 'Delete album',
                onPress: () => dispatch(deleteAlbum(album.id)).then(reportDeletion, showError),
            },
        ]);
    }

    return (
        <>
            <IconAction icon="dots-horizontal" label="Album options" onPress={openMenu} />
            {isRenaming && <AlbumFormSheet album={album} onSaved={closeForm} onDismiss={closeForm} />}
        </>
    );
}
