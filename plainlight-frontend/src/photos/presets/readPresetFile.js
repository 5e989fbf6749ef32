import times from 'lodash/times';
import { parseXmpPreset } from '../../edits/xmp/parseXmpPreset';
import { createView, readText } from '../../utilities/bytes';
import { UserError } from '../../utilities/UserError';

const MAX_PRESET_MEGABYTES = 5;
const UTF16_BYTE_ORDER_MARKS = { bigEndian: 0xfeff, littleEndian: 0xfffe };

/** Decodes UTF-16 after its byte order mark, and UTF-8 otherwise. A phone's TextDecoder supports only UTF-8. */
function decodeText(bytes) {
    const mark = (bytes[0] << 8) | bytes[1];
    if (!Object.values(UTF16_BYTE_ORDER_MARKS).includes(mark)) {
        return readText(bytes);
    }
    const view = createView(bytes);
    const isLittleEndian = mark === UTF16_BYTE_ORDER_MARKS.littleEndian;
    const readCodeUnit = (index) => String.fromCharCode(view.getUint16(index * 2, isLittleEndian));
    return times(Math.floor(bytes.length / 2), readCodeUnit).join('');
}

/** Reads a picked .xmp file as `{name, params, ignored}`. A preset without a name takes the file's. */
export async function readPresetFile(externalFiles, pickedFile) {
    if ((await externalFiles.getSize(pickedFile.uri)) > MAX_PRESET_MEGABYTES * 1e6) {
        throw new UserError(`This file is over the ${MAX_PRESET_MEGABYTES} MB limit for a preset.`);
    }
    const preset = parseXmpPreset(decodeText(await externalFiles.readBytes(pickedFile.uri)));
    return { ...preset, name: preset.name ?? pickedFile.name.replace(/\.xmp$/i, '') };
}
