import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import noop from 'lodash/noop';
import reject from 'lodash/reject';
import { sanitizeMasks, sanitizeParams } from 'plainlight-params';
import { createUniquePresetName, normalizePresetName } from '../edits/presets/presetName';
import { readPresetFile } from '../photos/presets/readPresetFile';
import { createId } from '../utilities/createId';
import { getUserMessage } from '../utilities/UserError';

const adapter = createEntityAdapter({ sortComparer: (first, second) => first.name.localeCompare(second.name) });

const presetsSlice = createSlice({
    name: 'presets',
    initialState: adapter.getInitialState(),
    reducers: { setPresets: adapter.setAll, setPreset: adapter.setOne, removePreset: adapter.removeOne },
});

const { setPresets, setPreset, removePreset } = presetsSlice.actions;

export const selectUserPresets = adapter.getSelectors((state) => state.presets).selectAll;

function sanitizePreset(preset) {
    return { ...preset, params: sanitizeParams(preset.params), masks: preset.masks && sanitizeMasks(preset.masks) };
}

export function loadPresets() {
    return async (dispatch, getState, { userFiles }) => {
        const presets = await userFiles.presets.readValue();
        dispatch(setPresets(presets.map(sanitizePreset)));
    };
}

/** Adds a preset, or renames the one with this `id`. Resolves to the stored preset. */
export function savePreset({ id = createId(), name, params, masks }) {
    return async (dispatch, getState, { userFiles }) => {
        const takenNames = selectUserPresets(getState())
            .filter((other) => other.id !== id)
            .map((other) => other.name);
        const preset = { id, name: createUniquePresetName(name, takenNames), params, masks };
        await userFiles.presets.updateValue((presets) => [...reject(presets, { id }), preset]);
        dispatch(setPreset(preset));
        return preset;
    };
}

export function deletePreset(id) {
    return async (dispatch, getState, { userFiles }) => {
        await userFiles.presets.updateValue((presets) => reject(presets, { id }));
        dispatch(removePreset(id));
    };
}

/** Resolves to `{name, ignored}`, or to `{name, errorMessage}`. Importing the same preset again adds no copy. */
export function importPreset(pickedFile) {
    return async (dispatch, getState, { externalFiles }) => {
        try {
            const { name, params, ignored } = await readPresetFile(externalFiles, pickedFile);
            // The stored name may end in a number that made it unique.
            const duplicate = selectUserPresets(getState()).find(
                (other) => other.name.startsWith(normalizePresetName(name)) && isEqual(other.params, params),
            );
            const preset = duplicate ?? (await dispatch(savePreset({ name, params })));
            return { name: preset.name, ignored };
        } catch (error) {
            return { name: pickedFile.name, errorMessage: getUserMessage(error, "Couldn't import this file.") };
        } finally {
            // The picker's copy is in the cache directory, where the system removes it if this fails.
            await externalFiles.release(pickedFile.uri).catch(noop);
        }
    };
}

export default presetsSlice.reducer;
