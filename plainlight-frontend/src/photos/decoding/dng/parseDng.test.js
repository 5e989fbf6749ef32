import * as fc from 'fast-check';
import {
    BAYER_PATTERNS,
    createGainMapOpcode,
    createGainTableField,
    createOpcodeField,
    createPolynomialOpcode,
    encodeDng,
    encodeValues,
} from '../../../../test/dngFiles';
import { concatBytes, encodeUint32 } from '../../../utilities/bytes';
import { TAGS } from '../../metadata/containers/dngTags';
import { createSampleReader } from './createSampleReader';
import { parseDng } from './parseDng';
import { unpackBlock } from './unpackBlock';

function createWarpOpcode(cornerDistortion) {
    const values = encodeValues('double', [1, cornerDistortion, 0, 0, 0, 0, 0.5, 0.5]);
    return { id: 1, parameters: concatBytes([encodeUint32(1), values]) };
}

const encodeFile = (options) => encodeDng((x, y) => 100 * y + x, options);
const parseFields = (...fields) => parseDng(encodeFile({ fields }));

function truncateParameters(opcode) {
    return { ...opcode, parameters: opcode.parameters.subarray(0, -4) };
}

describe('a valid file', () => {
    test.each([
        ['RGGB', { x: 0, y: 0 }],
        ['GRBG', { x: 1, y: 0 }],
        ['GBRG', { x: 0, y: 1 }],
        ['BGGR', { x: 1, y: 1 }],
    ])('in the %s pattern has red at %j', (name, expected) => {
        expect(parseDng(encodeFile({ pattern: BAYER_PATTERNS[name] })).redPosition).toEqual(expected);
    });

    test('has its black levels reordered from positions to channels', () => {
        const fields = [
            [TAGS.blackLevelRepeat, 'short', [2, 2]],
            [TAGS.blackLevel, 'fraction', [10, 20, 30, 40.5]],
        ];
        expect(parseDng(encodeFile({ pattern: BAYER_PATTERNS.GBRG, fields })).blackLevels).toEqual([30, 40.5, 10, 20]);
    });

    test('without a white level clips at the limit of its bit depth', () => {
        expect(parseDng(encodeFile({ bitDepth: 12 })).levelRanges).toEqual([4095, 4095, 4095, 4095]);
    });

    test('applies a gain map only to the Bayer position that it names', () => {
        const opcode = createGainMapOpcode([[2, 3]], { top: 1, left: 0, pitch: 2 });
        const { gains } = parseFields(createOpcodeField([opcode])).shadingMap;
        expect([gains.slice(0, 4), gains.slice(-4)]).toEqual([
            [1, 1, 2, 1],
            [1, 1, 3, 1],
        ]);
    });

    test('applies a gain map of the third list to the color that it names', () => {
        const field = createOpcodeField([createGainMapOpcode([[2]], { plane: 1 })], TAGS.opcodeList3);
        expect(parseFields(field).shadingMap.gains.slice(0, 4)).toEqual([1, 2, 2, 1]);
    });

    test('has the sum of a radial vignette’s coefficients as extra gain in its corners', () => {
        const parameters = encodeValues('double', [0.5, 0.25, 0, 0, 0, 0.5, 0.5]);
        expect(parseFields(createOpcodeField([{ id: 3, parameters }])).shadingMap.gains[0]).toBeCloseTo(1.75);
    });

    test('has no shading map if all of its gains are 1', () => {
        expect(parseFields(createOpcodeField([createGainMapOpcode([[1]])])).shadingMap).toBeNull();
    });

    test('may have an optional opcode that the app does not implement', () => {
        expect(parseFields(createOpcodeField([{ ...createWarpOpcode(-0.1), isOptional: true }]))).not.toBeNull();
    });

    test('may require a lens correction that is slight', () => {
        expect(parseFields(createOpcodeField([createWarpOpcode(-0.02)], TAGS.opcodeList3))).not.toBeNull();
    });

    test('may give its white balance as a chromaticity', () => {
        const { cameraProfile } = parseFields([TAGS.asShotWhitePoint, 'fraction', [0.4476, 0.4074]]);
        expect(cameraProfile.asShotWhiteBalance.kelvin).toBeCloseTo(2856, -1.5);
    });
});

test.each([
    ['JPEG XL', [TAGS.compression, 'short', [52546]]],
    ['floating-point samples', [TAGS.sampleFormat, 'short', [3]]],
    ['a color filter array other than Bayer', [TAGS.cfaPattern, 'byte', [0, 1, 2, 1]]],
    [
        'a required opcode that the app does not implement',
        createOpcodeField([createWarpOpcode(-0.1)], TAGS.opcodeList3),
    ],
    ['a gain map for a part of the image', createOpcodeField([createGainMapOpcode([[2]], { width: 8 })])],
])('a file with %s is left to the system', (_, field) => {
    expect(parseFields(field)).toBeNull();
});

describe('a damaged file', () => {
    const [gainTableTag, , gainTableBytes] = createGainTableField([[1, 1]]);

    test.each([
        ['more pixels than its strips hold', [TAGS.width, 'long', [20_000]]],
        ['too few strips', [TAGS.rowsPerStrip, 'long', [1]]],
        ['a tile width of 0', [TAGS.tileWidth, 'long', [0]]],
        ['a lossless tile that is no JPEG', [TAGS.compression, 'short', [7]]],
        ['an active area outside the image', [TAGS.activeArea, 'long', [0, 0, 13, 16]]],
        ['a crop outside the active area', [TAGS.cropOrigin, 'long', [16, 0]]],
        ['a black level at the white level', [TAGS.blackLevel, 'long', [0xffff]]],
        ['too few black levels', [TAGS.blackLevel, 'short', [1, 2, 3]]],
        ['too few black level deltas', [TAGS.rowBlackDeltas, 'fraction', [1, 2]]],
        ['a singular color matrix', [TAGS.colorMatrix[0], 'fraction', [1, 1, 1, 1, 1, 1, 1, 1, 1]]],
        ['more opcodes than its list holds', [TAGS.opcodeList2, 'byte', encodeUint32(2 ** 31, 0)]],
        ['a truncated gain map', createOpcodeField([truncateParameters(createGainMapOpcode([[1, 2]]))])],
        ['a gain that is not a number', createOpcodeField([createGainMapOpcode([[1, NaN]])])],
        ['a truncated polynomial', createOpcodeField([truncateParameters(createPolynomialOpcode([0, 1]))])],
        ['a tone curve that ends early', [TAGS.profileToneCurve, 'float', [0, 0, 0.1, 0.2]]],
        ['a truncated gain table', [gainTableTag, 'byte', gainTableBytes.subarray(0, -4)]],
    ])('with %s is refused', (_, field) => {
        expect(() => parseFields(field)).toThrow("This RAW file's sensor data is damaged");
    });

    test('with any bytes changed is unpacked, left to the system or refused with a UserError', async () => {
        const fields = [
            createOpcodeField([createPolynomialOpcode([0, 1]), createGainMapOpcode([[1, 2]])]),
            createGainTableField([[2, 1]]),
        ];
        const original = encodeFile({ tileSize: { width: 8, height: 12 }, lossless: { componentCount: 2 }, fields });

        async function unpackFile(bytes) {
            const negative = parseDng(bytes);
            const rawUnpacker = { unpackBlock };
            await (negative && createSampleReader({ rawUnpacker }, negative).readSamples(negative.crop));
            return 'no error';
        }

        const changesArbitrary = fc.array(fc.tuple(fc.nat(original.length - 1), fc.nat(255)), { minLength: 1 });
        await fc.assert(
            fc.asyncProperty(changesArbitrary, async (changes) => {
                const bytes = Object.assign(original.slice(), Object.fromEntries(changes));
                expect(['no error', 'UserError']).toContain(await unpackFile(bytes).catch((error) => error.name));
            }),
        );
    });
});
