import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useLibraryValue } from '../../../hooks/useLibraryValue';
import { selectAlbums } from '../../../store/albumsSlice';
import ActionButton from '../../ActionButton';
import BottomSheet from '../../BottomSheet';
import MutedText from '../../MutedText';
import AlbumFormSheet from './AlbumFormSheet';
import AlbumRow from './AlbumRow';

const summarizeAlbums = (library) => library.summarizeAlbums();

/**
 * Lists the albums and offers a new one. Either choice closes the sheet and calls `onPressAlbum(album)`. With
 * `checkedIds`, the rows are checkboxes. `hint` is a line above them.
 */
export default function AlbumListSheet({ title, hint, checkedIds, onPressAlbum, onDismiss }) {
    const albums = useSelector(selectAlbums);
    const { value: summaries, error } = useLibraryValue(summarizeAlbums);
    const [isCreating, setIsCreating] = useState(false);

    function chooseAlbum(album) {
        onDismiss();
        onPressAlbum(album);
    }

    if (isCreating) {
        return <AlbumFormSheet onSaved={chooseAlbum} onDismiss={() => setIsCreating(false)} />;
    }
    if (!summaries && !error) {
        return null;
    }
    return (
        <BottomSheet
            title={title}
            onDismiss={onDismiss}
            footer={<ActionButton icon="plus" label="New album" onPress={() => setIsCreating(true)} />}
        >
            {albums.length === 0 && (
                <MutedText variant="bodyLarge">No albums yet. An album keeps a shoot or a theme together.</MutedText>
            )}
            {error && <MutedText>{"Couldn't count the photos in your albums."}</MutedText>}
            {hint ? <MutedText>{hint}</MutedText> : null}
            {albums.map((album) => (
                <AlbumRow
                    key={album.id}
                    album={album}
                    summary={summaries?.find(({ albumId }) => albumId === album.id)}
                    isChecked={checkedIds?.includes(album.id)}
                    onPress={() => chooseAlbum(album)}
                />
            ))}
        </BottomSheet>
    );
}
