import { createSlice } from '@reduxjs/toolkit';
import { createId } from '../utilities/createId';
import { UserError } from '../utilities/UserError';

export const MAX_ALBUM_NAME_LENGTH = 60;

const compareNames = (first, second) => first.name.localeCompare(second.name);

/** An album is `{id, name}`. Its photos name it in their `albumIds`. */
const albumsSlice = createSlice({
    name: 'albums',
    initialState: [],
    reducers: { setAlbums: (state, { payload: albums }) => [...albums].sort(compareNames) },
});

const { setAlbums } = albumsSlice.actions;

export const selectAlbums = (state) => state.albums;
export const selectAlbumById = (state, albumId) => state.albums.find((album) => album.id === albumId);

export function loadAlbums() {
    return async (dispatch, getState, { userFiles }) => {
        dispatch(setAlbums(await userFiles.albums.readValue()));
    };
}

/** Adds an album, or renames the one with this `id`. Resolves to the stored album. */
export function saveAlbum({ id = createId(), name: typedName }) {
    return async (dispatch, getState, { userFiles }) => {
        const album = { id, name: typedName.normalize().trim().replace(/\s+/g, ' ') };
        if (album.name === '') {
            throw new UserError('Give the album a name.');
        }
        const albums = await userFiles.albums.updateValue((storedAlbums) => {
            const otherAlbums = storedAlbums.filter((other) => other.id !== id);
            if (otherAlbums.some((other) => other.name.toLowerCase() === album.name.toLowerCase())) {
                throw new UserError('You already have an album with this name.');
            }
            return [...otherAlbums, album];
        });
        dispatch(setAlbums(albums));
        return album;
    };
}

/** No record changes, so saving the same album again brings its photos back. */
export function deleteAlbum(id) {
    return async (dispatch, getState, { userFiles }) => {
        dispatch(setAlbums(await userFiles.albums.updateValue((albums) => albums.filter((album) => album.id !== id))));
    };
}

export default albumsSlice.reducer;
