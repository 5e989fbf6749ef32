import omit from 'lodash/omit';
import { mergeEdit } from 'plainlight-frontend/src/edits/edit';
import { BUILT_IN_PRESET_GROUPS } from 'plainlight-frontend/src/edits/presets/builtInPresets';
import { getPresetChanges } from 'plainlight-frontend/src/edits/presets/presetChanges';
import { readPresetFile } from 'plainlight-frontend/src/photos/presets/readPresetFile';

export async function runPreset({ runtime, input }) {
    return omit(await readPresetFile(runtime.externalFiles, input), 'packedLut');
}

export function runBuiltInPresets() {
    const presets = Object.values(BUILT_IN_PRESET_GROUPS).flat();
    return { presets: presets.map(({ name, params }) => ({ name, params })) };
}

/** Resolves to `edit` with the job's `reference`, a preset or LUT file, imported and applied at strength 100. */
export async function applyReferencePreset({ runtime, reference, photo }, edit) {
    if (!reference) {
        return edit;
    }
    const { packedLut, ...preset } = await readPresetFile(runtime.externalFiles, reference);
    const lut = packedLut && (await runtime.lutFiles.storeLut(packedLut));
    return mergeEdit(edit, getPresetChanges(edit, { ...preset, id: 'reference', lut }, photo));
}
