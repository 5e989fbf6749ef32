import { configureStore } from '@reduxjs/toolkit';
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
            clipboard: clipboardReducer,
            editor: editorReducer,
            library: libraryReducer,
            presets: presetsReducer,
            session: sessionReducer,
            settings: settingsReducer,
        },
        // Both checks traverse the whole state on every action, which is too slow with 10,000 photos.
        middleware: (getDefaultMiddleware) =>
            getDefaultMiddleware({
                thunk: { extraArgument: runtime },
                immutableCheck: false,
                serializableCheck: false,
            }),
    });
}
