import { useDispatch } from 'react-redux';
import { MAX_ALBUM_NAME_LENGTH, saveAlbum } from '../../../store/albumsSlice';
import NameSheet from '../../NameSheet';

/** Renames `album`, or creates one without it. `onSaved` receives the stored album. */
export default function AlbumFormSheet({ album, onSaved, onDismiss }) {
    const dispatch = useDispatch();
    return (
        <NameSheet
            title={album ? 'Rename album' : 'New album'}
            label="Album name"
            submitLabel={album ? 'Rename' : 'Create'}
            defaultName={album?.name}
            maxLength={MAX_ALBUM_NAME_LENGTH}
            failureMessage="Couldn't save the album. Please try again."
            onSubmit={async (name) => onSaved(await dispatch(saveAlbum({ ...album, name })))}
            onDismiss={onDismiss}
        />
    );
}
