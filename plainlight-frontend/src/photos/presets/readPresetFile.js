import { parseXmpPreset } from '../../edits/xmp/parseXmpPreset';
import { packLut } from '../../engine/color/packedLut';
import { ORIENTATIONS } from '../../engine/orientation';
import { readText } from '../../utilities/bytes';
import { UserError } from '../../utilities/UserError';
import { dng } from '../metadata/containers/dng';
import { TAGS } from '../metadata/containers/dngTags';
import { openDirectory } from '../metadata/containers/tiffDirectory';
import { UPRIGHT_ORIENTATION } from '../metadata/encodeExif';
import { assertWithinFile } from '../metadata/fileErrors';
import { orientMasks } from './orientMasks';
import { parseCubeLut } from './parseCubeLut';

const HEAD_BYTE_COUNT = 4096;
const TIFF_HEADER_BYTE_COUNT = 8;
// Browsers and mail apps append an extension that they know.
const FILE_EXTENSION = /\.(xmp|dng|cube)(\.(txt|xml|tiff?))?$/i;

// A mobile preset is a whole photo, and a LUT of 65 points takes 17 MB when written with every digit.
const FORMATS = {
    xmp: { maxMegabytes: 5, description: 'a preset', parseFile: parseXmpFile },
    dng: { maxMegabytes: 200, description: 'a .dng preset', parseFile: parseDngFile },
    cube: { maxMegabytes: 25, description: 'a LUT', parseFile: parseCubeFile },
};

function assertWithinLimit(byteCount, { maxMegabytes, description }) {
    if (byteCount > maxMegabytes * 1e6) {
        throw new UserError(`This file is over the ${maxMegabytes} MB limit for ${description}.`);
    }
}

function decodeXmpText(bytes) {
    try {
        return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    } catch (cause) {
        throw new UserError(
            "This isn't a .dng preset, a .cube LUT or an .xmp preset in UTF-8. If it's a preset pack, unzip it first.",
            { cause },
        );
    }
}

function parseXmpFile(bytes) {
    return parseXmpPreset(decodeXmpText(bytes));
}

function parseDngFile(bytes) {
    assertWithinFile(bytes, TIFF_HEADER_BYTE_COUNT);
    const directory = openDirectory(bytes);
    const xmpBytes = directory.readBytes(TAGS.xmp);
    if (!xmpBytes) {
        throw new UserError("This photo holds no Lightroom settings, so it isn't a preset.");
    }
    assertWithinLimit(xmpBytes.length, FORMATS.xmp);
    const preset = parseXmpFile(xmpBytes);
    const [orientation] = directory.readNumbers(TAGS.orientation);
    const needsOrienting = preset.masks && ORIENTATIONS.includes(orientation) && orientation !== UPRIGHT_ORIENTATION;
    return needsOrienting ? { ...preset, masks: orientMasks(preset.masks, orientation) } : preset;
}

// A LUT's TITLE mostly names the program that wrote it, so it is not used.
async function parseCubeFile(bytes) {
    const cube = await parseCubeLut(bytes);
    return { params: {}, packedLut: await packLut(cube), ignored: cube.ignoredKeywords, approximated: [] };
}

function detectFormat(headBytes, fileName) {
    if (dng.hasSignature(headBytes)) {
        return FORMATS.dng;
    }
    return /\.cube$/i.test(fileName) || /^LUT_[13]D_SIZE\s/m.test(readText(headBytes)) ? FORMATS.cube : FORMATS.xmp;
}

/**
 * Reads a picked .xmp, .dng or .cube file as `{name, params, masks?, whiteBalance?, hasScaledExposure?,
 * packedLut?, ignored, approximated}`. A preset without a name takes the file's.
 */
export async function readPresetFile(externalFiles, { uri, name }) {
    const format = detectFormat(await externalFiles.readRange(uri, 0, HEAD_BYTE_COUNT), name);
    assertWithinLimit(await externalFiles.getSize(uri), format);
    const preset = await format.parseFile(await externalFiles.readBytes(uri));
    return { ...preset, name: preset.name ?? name.replace(FILE_EXTENSION, '') };
}
