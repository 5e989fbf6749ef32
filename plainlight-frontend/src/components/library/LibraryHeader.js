import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useBackButton } from '../../hooks/useBackButton';
import IconAction from '../IconAction';
import InputRow from '../InputRow';
import AlbumListSheet from './albums/AlbumListSheet';
import AlbumMenuButton from './albums/AlbumMenuButton';
import SelectionHeader from './SelectionHeader';

const MAX_SEARCH_LENGTH = 200;

/** The header of the whole Library, of an album or of a search. `view` comes from `useLibraryView`. */
export default function LibraryHeader({ view, isLibraryEmpty, ...selectionProps }) {
    const navigation = useNavigation();
    const [isAlbumListOpen, setIsAlbumListOpen] = useState(false);
    const hasBackButton = Boolean(view.album || view.isSearching) && !selectionProps.selection.isSelecting;
    useBackButton(view.showAllPhotos, useIsFocused() && hasBackButton);
    const backButton = <IconAction icon="arrow-left" label="Back to Library" onPress={view.showAllPhotos} />;

    if (view.album) {
        return (
            <SelectionHeader
                {...selectionProps}
                title={view.album.name}
                left={backButton}
                right={<AlbumMenuButton album={view.album} onDeleted={view.showAllPhotos} />}
            />
        );
    }

    if (view.isSearching) {
        return (
            <SelectionHeader {...selectionProps} left={backButton}>
                <InputRow
                    label="Search photos"
                    placeholder="Date, camera, keyword…"
                    value={view.searchText}
                    // The field mounts again after a selection, when the keyboard would cover the results.
                    autoFocus={view.searchText === ''}
                    autoCapitalize="none"
                    autoCorrect={false}
                    clearButtonMode="while-editing"
                    enterKeyHint="search"
                    maxLength={MAX_SEARCH_LENGTH}
                    onChangeText={view.setSearchText}
                />
            </SelectionHeader>
        );
    }

    const leftButtons = (
        <>
            <IconAction icon="delete-outline" label="Recycle bin" onPress={() => navigation.navigate('RecycleBin')} />
            {!isLibraryEmpty && (
                <IconAction icon="folder-multiple-outline" label="Albums" onPress={() => setIsAlbumListOpen(true)} />
            )}
        </>
    );
    return (
        <>
            <SelectionHeader
                {...selectionProps}
                title="Library"
                left={leftButtons}
                right={!isLibraryEmpty && <IconAction icon="magnify" label="Search" onPress={view.startSearch} />}
            />
            {isAlbumListOpen && (
                <AlbumListSheet
                    title="Albums"
                    onPressAlbum={view.showAlbum}
                    onDismiss={() => setIsAlbumListOpen(false)}
                />
            )}
        </>
    );
}
