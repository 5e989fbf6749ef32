import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import isUndefined from 'lodash/isUndefined';
import noop from 'lodash/noop';
import omitBy from 'lodash/omitBy';
import reject from 'lodash/reject';
import { sanitizeMasks, sanitizeParams } from 'plainlight-params';
import { z } from 'zod';
import { lutSchema } from '../edits/editSchema';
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

const whiteBalanceSchema = z.object({ kelvin: z.number().positive(), tint: z.number() });

/** Returns what a preset does to a photo, without any part that is invalid. */
function getPresetContent({ params, masks, whiteBalance, hasScaledExposure, lut }) {
    const content = {
        params: sanitizeParams(params),
        masks: masks && sanitizeMasks(masks),
        whiteBalance: whiteBalanceSchema.safeParse(whiteBalance).data,
        hasScaledExposure: z.literal(true).safeParse(hasScaledExposure).data,
        lut: lutSchema.safeParse(lut).data,
    };
    return omitBy(content, isUndefined);
}

function sanitizePreset({ id, name, ...content }) {
    return { id, name, ...getPresetContent(content) };
}

export function loadPresets() {
    return async (dispatch, getState, { userFiles }) => {
        const presets = await userFiles.presets.readValue();
        dispatch(setPresets(presets.map(sanitizePreset)));
    };
}

/** Adds a preset, or renames the one with this `id`. Resolves to the stored preset. */
export function savePreset({ id = createId(), name, ...content }) {
    return async (dispatch, getState, { userFiles }) => {
        const takenNames = selectUserPresets(getState())
            .filter((other) => other.id !== id)
            .map((other) => other.name);
        const preset = sanitizePreset({ id, name: createUniquePresetName(name, takenNames), ...content });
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

/** Resolves to `{name, ignored, approximated}`, or to `{name, errorMessage}`. A repeated import adds no copy. */
export function importPreset(pickedFile) {
    return async (dispatch, getState, { externalFiles, lutFiles }) => {
        try {
            const { name, ignored, approximated, packedLut, ...settings } = await readPresetFile(
                externalFiles,
                pickedFile,
            );
            const content = getPresetContent({ ...settings, lut: packedLut && (await lutFiles.storeLut(packedLut)) });
            // The stored name may end in a number that made it unique.
            const duplicate = selectUserPresets(getState()).find(
                (other) =>
                    other.name.startsWith(normalizePresetName(name)) && isEqual(getPresetContent(other), content),
            );
            const preset = duplicate ?? (await dispatch(savePreset({ name, ...content })));
            return { name: preset.name, ignored, approximated };
        } catch (error) {
            return { name: pickedFile.name, errorMessage: getUserMessage(error, "Couldn't import this file.") };
        } finally {
            // The picker's copy is in the cache directory, where the system removes it if this fails.
            await externalFiles.release(pickedFile.uri).catch(noop);
        }
    };
}

export default presetsSlice.reducer;
