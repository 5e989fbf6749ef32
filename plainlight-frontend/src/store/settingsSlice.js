import { createSlice } from '@reduxjs/toolkit';
import pick from 'lodash/pick';
import { DEFAULT_EXPORT_OPTIONS } from '../photos/export/exportFiles';

const DEFAULT_SETTINGS = {
    defaultFormat: 'jpeg',
    defaultAspect: '4:3',
    isFullResolution: false,
    failedRawLensIds: [],
    pendingRawLensId: null,
    grid: 'thirds',
    location: false,
    autoSaveToSystem: true,
    binDays: 30,
    exportOptions: DEFAULT_EXPORT_OPTIONS,
    credit: { artist: '', copyright: '' },
    frameOptions: {},
    frameSignature: '',
    showFilmstrip: false,
    showHistogram: true,
};

const settingsSlice = createSlice({
    name: 'settings',
    initialState: DEFAULT_SETTINGS,
    reducers: {
        mergeSettings: (state, { payload }) => ({ ...state, ...payload }),
    },
});

const { mergeSettings } = settingsSlice.actions;

export const selectSettings = (state) => state.settings;

export function loadSettings() {
    return async (dispatch, getState, { settingsDefaults, userFiles }) => {
        dispatch(mergeSettings({ ...settingsDefaults, ...(await userFiles.settings.readValue()) }));
    };
}

/** Applies `changes` at once, replacing each top-level key. If they cannot be stored, it reverts them and rejects. */
export function updateSettings(changes) {
    return async (dispatch, getState, { userFiles }) => {
        const previousValues = pick(selectSettings(getState()), Object.keys(changes));
        dispatch(mergeSettings(changes));
        try {
            await userFiles.settings.updateValue((settings) => ({ ...settings, ...changes }));
        } catch (error) {
            dispatch(mergeSettings(previousValues));
            throw error;
        }
    };
}

export default settingsSlice.reducer;
