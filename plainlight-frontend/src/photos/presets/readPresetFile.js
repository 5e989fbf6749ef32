import { parseXmpPreset } from '../../edits/xmp/parseXmpPreset';
import { UserError } from '../../utilities/UserError';
import { dng, openDirectories } from '../metadata/containers/dng';
import { TAGS } from '../metadata/containers/dngTags';

const HEAD_BYTE_COUNT = 4096;
// A mobile preset is a whole photo, often of 10 to 40 MB. The settings in it have the limit of an .xmp file.
const SIZE_LIMITS = {
    xmp: { megabytes: 5, description: 'a preset' },
    dng: { megabytes: 200, description: 'a .dng preset' },
};

function assertWithinLimit(byteCount, { megabytes, description }) {
    if (byteCount > megabytes * 1e6) {
        throw new UserError(`This file is over the ${megabytes} MB limit for ${description}.`);
    }
}

function decodeXmpText(bytes) {
    try {
        return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    } catch (cause) {
        throw new UserError(
            "This isn't UTF-8 text, as an .xmp preset must be. If it's a preset pack, unzip it first.",
            { cause },
        );
    }
}

function parseXmpFile(bytes) {
    return parseXmpPreset(decodeXmpText(bytes));
}

function parseDngFile(bytes) {
    const xmpBytes = openDirectories(bytes).first.readBytes(TAGS.xmp);
    if (!xmpBytes) {
        throw new UserError("This photo holds no Lightroom settings, so it isn't a preset.");
    }
    assertWithinLimit(xmpBytes.length, SIZE_LIMITS.xmp);
    return parseXmpFile(xmpBytes);
}

const PARSERS = { xmp: parseXmpFile, dng: parseDngFile };

/** Reads a picked .xmp or .dng file as `{name, params, ignored}`. A preset without a name takes the file's. */
export async function readPresetFile(externalFiles, { uri, name }) {
    const format = dng.hasSignature(await externalFiles.readRange(uri, 0, HEAD_BYTE_COUNT)) ? 'dng' : 'xmp';
    assertWithinLimit(await externalFiles.getSize(uri), SIZE_LIMITS[format]);
    const preset = PARSERS[format](await externalFiles.readBytes(uri));
    return { ...preset, name: preset.name ?? name.replace(/\.(xmp|dng)$/i, '') };
}
