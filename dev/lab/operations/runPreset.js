import { readPresetFile } from 'plainlight-frontend/src/photos/presets/readPresetFile';

export function runPreset({ runtime, input }) {
    return readPresetFile(runtime.externalFiles, input);
}
