import { createSelector, createSlice } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { selectSettings } from './settingsSlice';

// A sequence holds the ids of this many photos on each side of the one that was opened.
const SEQUENCE_RADIUS = 2000;
// It is loaded again around a photo that is this close to an end at which it was truncated.
const SEQUENCE_MARGIN = 20;

/**
 * The records stay in the database. `photosById` holds only those that a screen has asked for by id.
 * `sequence` is the list that Photo detail and the Editor move through: `photoIds`, which start at `startIndex` of the
 * `totalCount` photos of `query`. `requestedId` is the photo that the user last went to.
 */
const librarySlice = createSlice({
    name: 'library',
    initialState: {
        isStarted: false,
        rebuildProgress: null,
        photosById: {},
        sequence: { query: {}, photoIds: [], startIndex: 0, totalCount: 0 },
        requestedId: null,
        lastImportIds: [],
        importSummary: null,
    },
    reducers: {
        mergeState: (state, { payload }) => ({ ...state, ...payload }),
        cachePhotos(state, { payload: photos }) {
            for (const photo of photos) {
                state.photosById[photo.id] = photo;
            }
        },
    },
});

const { mergeState, cachePhotos } = librarySlice.actions;

export const setLastImportIds = (lastImportIds) => mergeState({ lastImportIds });
export const setImportSummary = (importSummary) => mergeState({ importSummary });
export const dismissRebuildNotice = () => mergeState({ rebuildProgress: null });

export const selectPhotoById = (state, photoId) => state.library.photosById[photoId];
export const selectLastImportIds = (state) => state.library.lastImportIds;
export const selectImportSummary = (state) => state.library.importSummary;
/** Returns 0..1 from the start of a rebuild until the user dismisses its notice, and null otherwise. */
export const selectRebuildProgress = (state) => state.library.rebuildProgress;
export const selectSequence = (state) => state.library.sequence;

/** The sequence without the photos that were deleted since it was opened. */
export const selectSequenceIds = createSelector(
    [selectSequence, (state) => state.library.photosById],
    ({ photoIds }, photosById) => photoIds.filter((id) => !photosById[id] || photosById[id].state === 'active'),
    { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** Falls back to a neighbor while the requested photo is deleted. */
export const selectCurrentPhotoId = createSelector(
    [selectSequence, selectSequenceIds, (state) => state.library.requestedId],
    ({ photoIds }, activeIds, requestedId) =>
        photoIds.slice(photoIds.indexOf(requestedId)).find((id) => activeIds.includes(id)) ?? activeIds.at(-1),
);

/** Keeps the cached records in sync with the library, and starts its launch tasks. */
export function startLibrary() {
    return (dispatch, getState, { library }) => {
        if (getState().library.isStarted) {
            return;
        }
        dispatch(mergeState({ isStarted: true }));
        library.setRebuildListener((rebuildProgress) => dispatch(mergeState({ rebuildProgress })));
        library.subscribe(({ savedPhotos }) => {
            const cachedPhotos = savedPhotos.filter((photo) => selectPhotoById(getState(), photo.id));
            if (cachedPhotos.length > 0) {
                dispatch(cachePhotos(cachedPhotos));
            }
        });
        library.runLaunchTasks(() => selectSettings(getState()));
    };
}

export function loadPhoto(photoId) {
    return async (dispatch, getState, { library }) => {
        const photo = !selectPhotoById(getState(), photoId) && (await library.getPhoto(photoId));
        if (photo) {
            dispatch(cachePhotos([photo]));
        }
    };
}

/** The sequence is fixed from here on, so a photo stays in it even if it stops matching `query`. */
async function loadSequence(library, { query, photoId, index, totalCount }) {
    const startIndex = Math.max(0, index - SEQUENCE_RADIUS);
    const photoIds = await library.listPhotoIds(query, { offset: startIndex, limit: 2 * SEQUENCE_RADIUS + 1 });
    return photoIds.includes(photoId)
        ? { query, photoIds, startIndex, totalCount: Math.max(totalCount, startIndex + photoIds.length) }
        : { query, photoIds: [photoId], startIndex: 0, totalCount: 1 };
}

/** Takes `{query, photoId, index, totalCount}`, where `index` is the photo's position among those of `query`. */
export function openSequence(position) {
    return async (dispatch, getState, { library }) => {
        const [sequence] = await Promise.all([loadSequence(library, position), dispatch(loadPhoto(position.photoId))]);
        dispatch(mergeState({ sequence, requestedId: position.photoId }));
    };
}

export function showPhoto(photoId) {
    return async (dispatch, getState, { library }) => {
        dispatch(mergeState({ requestedId: photoId }));
        const { query, photoIds, startIndex, totalCount } = selectSequence(getState());
        const index = startIndex + photoIds.indexOf(photoId);
        const endIndex = startIndex + photoIds.length;
        const isNearTruncatedEnd =
            (startIndex > 0 && index < startIndex + SEQUENCE_MARGIN) ||
            (endIndex < totalCount && index > endIndex - SEQUENCE_MARGIN);
        if (isNearTruncatedEnd) {
            dispatch(mergeState({ sequence: await loadSequence(library, { query, photoId, index, totalCount }) }));
        }
    };
}

export default librarySlice.reducer;
