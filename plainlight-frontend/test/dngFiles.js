// Writes DNGs whose samples, or whose scene, a test knows exactly. A field is `[tag, type, values]`.
import chunk from 'lodash/chunk';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';
import times from 'lodash/times';
import uniqBy from 'lodash/uniqBy';
import { TAGS } from '../src/photos/metadata/containers/dngTags';
import { concatBytes, encodeText, encodeUint32, padBytes } from '../src/utilities/bytes';
import { encodeLosslessJpeg, formatBits, parseBitString } from './losslessJpegFiles';

export const BAYER_PATTERNS = { RGGB: [0, 1, 1, 2], GRBG: [1, 0, 2, 1], GBRG: [1, 2, 0, 1], BGGR: [2, 1, 1, 0] };
export const BLACK_LEVEL = 1024;

const XYZ_TO_CAMERA = [0.86, -0.21, -0.1, -0.42, 1.25, 0.18, -0.06, 0.24, 0.52];
const SRGB_TO_XYZ_D65 = [0.4124, 0.3576, 0.1805, 0.2126, 0.7152, 0.0722, 0.0193, 0.1192, 0.9505];
const FRACTION_DENOMINATOR = 10_000;
const FIELD_TYPES = {
    byte: { code: 1, length: 1, method: 'setUint8' },
    short: { code: 3, length: 2, method: 'setUint16' },
    long: { code: 4, length: 4, method: 'setUint32' },
    fraction: { code: 10, length: 4, method: 'setInt32' },
    float: { code: 11, length: 4, method: 'setFloat32' },
    double: { code: 12, length: 8, method: 'setFloat64' },
};

export function encodeValues(type, values, isLittleEndian = false) {
    const { length, method } = FIELD_TYPES[type];
    const numbers =
        type === 'fraction'
            ? values.flatMap((value) => [Math.round(value * FRACTION_DENOMINATOR), FRACTION_DENOMINATOR])
            : values;
    const view = new DataView(new ArrayBuffer(numbers.length * length));
    numbers.forEach((number, index) => view[method](index * length, number, isLittleEndian));
    return new Uint8Array(view.buffer);
}

/** Writes `blocks`, and then one directory. `listFields(offsets)` gets the blocks' offsets. A tag's first field wins. */
function encodeContainer(blocks, listFields, isLittleEndian) {
    const encode = (type, values) => encodeValues(type, values, isLittleEndian);
    const parts = [];
    let length = 8;

    function appendBytes(bytes) {
        parts.push(bytes);
        length += bytes.length;
        return length - bytes.length;
    }

    const fields = sortBy(uniqBy(listFields(blocks.map(appendBytes)), 0), 0);
    const entries = fields.map(([tag, type, values]) => {
        const bytes = encode(type, values);
        const value = bytes.length <= 4 ? padBytes(bytes, 4) : encode('long', [appendBytes(bytes)]);
        return concatBytes([encode('short', [tag, FIELD_TYPES[type].code]), encode('long', [values.length]), value]);
    });
    const offset = appendBytes(concatBytes([encode('short', [entries.length]), ...entries, encodeUint32(0)]));
    return concatBytes([encodeText(isLittleEndian ? 'II*\0' : 'MM\0*'), encode('long', [offset]), ...parts]);
}

function encodeUncompressed(rows, { bitDepth, isLittleEndian }) {
    const packRow = (row) => parseBitString(row.map((sample) => formatBits(sample, bitDepth)).join(''));
    return bitDepth === 16
        ? encodeValues('short', rows.flat(), isLittleEndian)
        : Uint8Array.from(rows.flatMap(packRow));
}

/**
 * Encodes `getSample(x, y, plane)`. A `pattern` of null makes a linear DNG. `lossless` holds the options of
 * `encodeLosslessJpeg`, and `fields` replace the defaults. `blockBytes` replace every strip or tile, and `mapBlock` may
 * change each.
 */
export function encodeDng(getSample, options = {}) {
    const { width = 16, height = 12, pattern = BAYER_PATTERNS.RGGB, bitDepth = 16, isLittleEndian = true } = options;
    const { tileSize, rowsPerStrip = height, lossless, mapBlock = (bytes) => bytes, fields = [] } = options;
    const planeCount = pattern ? 1 : 3;
    const blockSize = tileSize ?? { width, height: rowsPerStrip };

    function encodeBlock(left, top) {
        const bottom = tileSize ? top + tileSize.height : Math.min(top + rowsPerStrip, height);
        const rows = range(top, bottom).map((y) =>
            range(left, left + blockSize.width).flatMap((x) =>
                times(planeCount, (plane) => (x < width && y < height ? getSample(x, y, plane) : 0)),
            ),
        );
        return lossless
            ? encodeLosslessJpeg(rows, { componentCount: planeCount, precision: bitDepth, ...lossless })
            : encodeUncompressed(rows, { bitDepth, isLittleEndian });
    }

    const blocks = range(0, height, blockSize.height)
        .flatMap((top) => range(0, width, blockSize.width).map((left) => options.blockBytes ?? encodeBlock(left, top)))
        .map(mapBlock);
    const tileFields = [
        [TAGS.tileWidth, 'long', [blockSize.width]],
        [TAGS.tileHeight, 'long', [blockSize.height]],
    ];
    const listFields = (offsets) => [
        ...fields,
        ...(tileSize ? tileFields : [[TAGS.rowsPerStrip, 'long', [rowsPerStrip]]]),
        ...(pattern ? [[TAGS.cfaPattern, 'byte', pattern]] : []),
        [tileSize ? TAGS.tileOffsets : TAGS.stripOffsets, 'long', offsets],
        [tileSize ? TAGS.tileLengths : TAGS.stripLengths, 'long', blocks.map((block) => block.length)],
        [TAGS.width, 'long', [width]],
        [TAGS.height, 'long', [height]],
        [TAGS.bitsPerSample, 'short', times(planeCount, () => bitDepth)],
        [TAGS.compression, 'short', [lossless ? 7 : 1]],
        [TAGS.photometric, 'short', [pattern ? 32803 : 34892]],
        [TAGS.samplesPerPixel, 'short', [planeCount]],
        [TAGS.dngVersion, 'byte', [1, 4, 0, 0]],
        [TAGS.colorMatrix[0], 'fraction', XYZ_TO_CAMERA],
    ];
    return encodeContainer(blocks, listFields, isLittleEndian);
}

function convertToCamera(rgb) {
    const transform = (matrix, vector) => chunk(matrix, 3).map((row) => sum(row.map((x, index) => x * vector[index])));
    const convert = (vector) => transform(XYZ_TO_CAMERA, transform(SRGB_TO_XYZ_D65, vector));
    return convert(rgb).map((value) => value / convert([1, 1, 1])[1]);
}

/**
 * Photographs `getLight(x, y)` in daylight. That is a gray or `[r, g, b]` in linear sRGB, where 1 fills a green
 * sample. It takes the options of `encodeDng`.
 */
export function photographScene(getLight, options = {}) {
    const { pattern = BAYER_PATTERNS.RGGB, fields = [] } = options;

    function getSample(x, y, plane) {
        const light = getLight(x, y);
        const camera = convertToCamera(Array.isArray(light) ? light : [light, light, light]);
        const value = camera[pattern ? pattern[2 * (y % 2) + (x % 2)] : plane];
        return Math.round(BLACK_LEVEL + Math.min(value, 1) * (0xffff - BLACK_LEVEL));
    }

    const sceneFields = [
        [TAGS.blackLevel, 'short', [BLACK_LEVEL]],
        [TAGS.asShotNeutral, 'fraction', convertToCamera([1, 1, 1])],
    ];
    return encodeDng(getSample, { ...options, fields: [...fields, ...sceneFields] });
}

/** Each opcode is `{id, parameters, isOptional?}`. */
export function createOpcodeField(opcodes, tag = TAGS.opcodeList2) {
    const parts = opcodes.flatMap(({ id, parameters, isOptional = false }) => [
        encodeUint32(id, 0x01030000, Number(isOptional), parameters.length),
        parameters,
    ]);
    return [tag, 'byte', concatBytes([encodeUint32(opcodes.length), ...parts])];
}

function encodeArea({ top = 0, left = 0, width = 16, height = 12, plane = 0, planeCount = 1, pitch = 1 }) {
    return encodeUint32(top, left, height, width, plane, planeCount, pitch, pitch);
}

/** `gainRows` span the image from edge to edge. */
export function createGainMapOpcode(gainRows, area = {}) {
    const counts = [gainRows.length, gainRows[0].length];
    const parameters = concatBytes([
        encodeArea(area),
        encodeUint32(...counts),
        encodeValues('double', [...counts.map((count) => 1 / Math.max(1, count - 1)), 0, 0]),
        encodeUint32(1),
        encodeValues('float', gainRows.flat()),
    ]);
    return { id: 9, parameters };
}

export function createPolynomialOpcode(coefficients, area = {}) {
    const parts = [encodeArea(area), encodeUint32(coefficients.length - 1), encodeValues('double', coefficients)];
    return { id: 8, parameters: concatBytes(parts) };
}

/** Returns a little-endian ProfileGainTableMap of one row, in which each of `columns` lists gains by brightness. */
export function createGainTableField(columns) {
    const parts = [
        ['long', [1, columns.length]],
        ['double', [1, 1 / Math.max(1, columns.length - 1), 0, 0]],
        ['long', [columns[0].length]],
        ['float', [1 / 3, 1 / 3, 1 / 3, 0, 0, ...columns.flat()]],
    ];
    return [
        TAGS.profileGainTableMap,
        'byte',
        concatBytes(parts.map(([type, values]) => encodeValues(type, values, true))),
    ];
}
