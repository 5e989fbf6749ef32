import { createSlice } from '@reduxjs/toolkit';
import pick from 'lodash/pick';
import { readSettings, writeSettings } from '../database/settingRecords';
import { DEFAULT_EXPORT_OPTIONS } from '../photos/export/exportOptions';

const DEFAULT_SETTINGS = {
    defaultFormat: 'jpeg',
    defaultAspect: '4:3',
    grid: 'thirds',
    location: false,
    autoSaveToSystem: true,
    binDays: 30,
    exportOptions: DEFAULT_EXPORT_OPTIONS,
    credit: { artist: '', copyright: '' },
    frameOptions: {},
    frameSignature: '',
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
    return async (dispatch, getState, { database, settingsDefaults }) => {
        dispatch(mergeSettings({ ...settingsDefaults, ...(await readSettings(database)) }));
    };
}

/** Applies `changes` at once, replacing each top-level key. If they cannot be stored, it reverts them and rejects. */
export function updateSettings(changes) {
    return async (dispatch, getState, { database }) => {
        const previousValues = pick(selectSettings(getState()), Object.keys(changes));
        dispatch(mergeSettings(changes));
        try {
            await writeSettings(database, changes);
        } catch (error) {
            dispatch(mergeSettings(previousValues));
            throw error;
        }
    };
}

export default settingsSlice.reducer;
