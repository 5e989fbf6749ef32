import { createSelector, createSlice, original } from '@reduxjs/toolkit';
import sortedIndexBy from 'lodash/sortedIndexBy';
import { PHOTO_FILTERS } from '../photos/library/photoFilters';
import { selectSettings } from './settingsSlice';

const getSortKey = (photo) => photo.capturedAt + photo.id;
const getId = (photo) => photo.id;

function copyPhotosExcept(state, photoIds) {
    const excludedIds = new Set(photoIds);
    return original(state).photos.filter((photo) => !excludedIds.has(photo.id));
}

// `photos` is sorted oldest first. Reducers build it outside Immer, whose drafts are too slow for 10,000 entries.
const librarySlice = createSlice({
    name: 'library',
    initialState: { status: 'loading', photos: [], lastImportIds: [] },
    reducers: {
        setStatus(state, { payload: status }) {
            state.status = status;
        },
        addPage(state, { payload: page }) {
            if (page.length > 0) {
                const photos = copyPhotosExcept(state, page.map(getId));
                photos.splice(sortedIndexBy(photos, page[0], getSortKey), 0, ...page);
                state.photos = Object.freeze(photos);
            }
        },
        setLastImportIds(state, { payload: photoIds }) {
            state.lastImportIds = photoIds;
        },
        applyChange(state, { payload: { savedPhotos, removedIds } }) {
            const photos = copyPhotosExcept(state, [...removedIds, ...savedPhotos.map(getId)]);
            for (const photo of savedPhotos) {
                photos.splice(sortedIndexBy(photos, photo, getSortKey), 0, photo);
            }
            state.photos = Object.freeze(photos);
        },
    },
});

const { setStatus, addPage, applyChange } = librarySlice.actions;
export const { setLastImportIds } = librarySlice.actions;

/** Loads the records and keeps the store in step with them, then repairs whatever the last run left unfinished. */
export function loadLibrary() {
    return async (dispatch, getState, { library }) => {
        dispatch(setStatus('loading'));
        try {
            library.setChangeListener((change) => dispatch(applyChange(change)));
            await library.listPhotos((page) => dispatch(addPage(page)));
            dispatch(setStatus('ready'));
            library.runLaunchTasks(selectAllPhotos(getState()), selectSettings(getState()));
        } catch (error) {
            console.warn('Loading the library failed', error);
            dispatch(setStatus('failed'));
        }
    };
}

export const selectAllPhotos = (state) => state.library.photos;
export const selectPhotosById = createSelector(
    [selectAllPhotos],
    (photos) => new Map(photos.map((photo) => [photo.id, photo])),
);

function createStateSelector(photoState) {
    return createSelector([selectAllPhotos], (photos) => photos.filter(({ state }) => state === photoState).reverse());
}

// Every list is newest first.
export const selectActivePhotos = createStateSelector('active');
export const selectTrashedPhotos = createStateSelector('trashed');
export const selectQuarantinedPhotos = createStateSelector('quarantined');

export const selectLastImportIds = createSelector([(state) => state.library.lastImportIds], (ids) => new Set(ids));

/** Takes `(state, filter)`, where `filter` is a key of PHOTO_FILTERS. */
export const selectFilteredPhotos = createSelector(
    [selectActivePhotos, selectLastImportIds, (state, filter) => filter],
    (photos, lastImportIds, filter) =>
        photos.filter((photo) => PHOTO_FILTERS[filter].matchesPhoto(photo, lastImportIds)),
);

export const selectLibraryStatus = (state) => state.library.status;
export const selectPhotoById = (state, photoId) => selectPhotosById(state).get(photoId);

export default librarySlice.reducer;
