import { configureStore } from '@reduxjs/toolkit';
import albumsReducer from './albumsSlice';
import backupReducer from './backupSlice';
import clipboardReducer from './clipboardSlice';
import editorReducer from './editorSlice';
import libraryReducer from './librarySlice';
import presetsReducer from './presetsSlice';
import sessionReducer from './sessionSlice';
import settingsReducer from './settingsSlice';

/** Thunks receive `runtime` as their third argument. */
export function createStore(runtime) {
    return configureStore({
        reducer: {
            albums: albumsReducer,
            backup: backupReducer,
            clipboard: clipboardReducer,
            editor: editorReducer,
            library: libraryReducer,
            presets: presetsReducer,
            session: sessionReducer,
            settings: settingsReducer,
        },
        // Both checks traverse the whole state on every action, which is too slow for an edit stack with masks.
        middleware: (getDefaultMiddleware) =>
            getDefaultMiddleware({
                thunk: { extraArgument: runtime },
                immutableCheck: false,
                serializableCheck: false,
            }),
    });
}
