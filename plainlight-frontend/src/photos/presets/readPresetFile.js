import { parseXmpPreset } from '../../edits/xmp/parseXmpPreset';
import { UserError } from '../../utilities/UserError';

const MAX_PRESET_MEGABYTES = 5;

function decodeText(bytes) {
    try {
        return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    } catch (cause) {
        throw new UserError(
            "This isn't UTF-8 text, as an .xmp preset must be. If it's a preset pack, unzip it first.",
            { cause },
        );
    }
}

/** Reads a picked .xmp file as `{name, params, ignored}`. A preset without a name takes the file's. */
export async function readPresetFile(externalFiles, pickedFile) {
    if ((await externalFiles.getSize(pickedFile.uri)) > MAX_PRESET_MEGABYTES * 1e6) {
        throw new UserError(`This file is over the ${MAX_PRESET_MEGABYTES} MB limit for a preset.`);
    }
    const preset = parseXmpPreset(decodeText(await externalFiles.readBytes(pickedFile.uri)));
    return { ...preset, name: preset.name ?? pickedFile.name.replace(/\.xmp$/i, '') };
}
