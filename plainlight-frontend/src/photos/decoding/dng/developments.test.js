import range from 'lodash/range';
import sharp from 'sharp';
import { createTestEngine } from '../../../../test/createTestEngine';
import {
    BAYER_PATTERNS,
    createGainMapOpcode,
    createGainTableField,
    createOpcodeField,
    createPolynomialOpcode,
    encodeDng,
    photographScene,
} from '../../../../test/dngFiles';
import { getMaxDifference, getSpread } from '../../../../test/levelMetrics';
import { convertWhiteBalanceToParams } from '../../../edits/kelvinScale';
import { TAGS } from '../../metadata/containers/dngTags';
import {
    createDevelopmentCache,
    developDng,
    encodeDevelopment,
    loadDevelopment,
    parseDevelopment,
} from './developments';
import { unpackBlock } from './unpackBlock';

const ORANGE = [0.4, 0.15, 0.05];
const BALANCED_FIELD = [TAGS.asShotNeutral, 'fraction', [1, 1, 1]];

let context;
let renderEdit;
beforeAll(async () => {
    const { Skia, engine, ...helpers } = await createTestEngine();
    const decodeImage = async ({ bytes }) => Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
    context = { Skia, engine, imageCodec: { decodeImage }, rawUnpacker: { unpackBlock } };
    ({ renderEdit } = helpers);
});

/** `longEdge` limits the development, and `outputLongEdge` the render. */
async function renderDng(bytes, params = {}, { longEdge, outputLongEdge } = {}) {
    const development = await developDng(context, bytes, { longEdge });
    const source = context.engine.createSource(loadDevelopment(context.Skia, development));
    return renderEdit(source, { params }, { longEdge: outputLongEdge });
}

const getGradient = (x, y) => [0.1 + x / 50, 0.2, 0.1 + y / 40];
const listRowColors = ({ width, getColor }, y = 0) => range(width).map((x) => getColor(x, y));

function expectSamePicture(actual, expected, tolerance = 2) {
    expect([actual.width, actual.height]).toEqual([expected.width, expected.height]);
    expect(getMaxDifference(Array.from(actual.pixels), Array.from(expected.pixels))).toBeLessThanOrEqual(tolerance);
}

/** Expects the picture of a linear DNG whose samples are all at `fraction` of the white level. */
async function expectFlatFraction(bytes, fraction) {
    const expectedBytes = encodeDng(() => Math.round(fraction * 0xffff), { pattern: null, fields: [BALANCED_FIELD] });
    expectSamePicture(await renderDng(bytes), await renderDng(expectedBytes));
}

describe('demosaicing', () => {
    test.each(Object.entries(BAYER_PATTERNS))('of %s gives the color of a linear DNG', async (_, pattern) => {
        const expected = await renderDng(photographScene(() => ORANGE, { pattern: null }));
        expectSamePicture(await renderDng(photographScene(() => ORANGE, { pattern })), expected, 3);
    });

    test.each([
        ['vertical', (x) => (x % 3 === 0 ? 0.5 : 0.05)],
        ['horizontal', (x, y) => (y % 3 === 0 ? 0.5 : 0.05)],
    ])('resolves %s gray lines one pixel wide without false color', async (_, getLight) => {
        const expected = await renderDng(photographScene(getLight, { pattern: null }));
        expectSamePicture(await renderDng(photographScene(getLight)), expected, 3);
    });

    test('leaves no seam between tiles or subsets of a photo wider than a texture', async () => {
        const bytes = photographScene((x) => (x % 7 < 3 ? ORANGE : 0.05), { width: 4100, height: 2 });
        const colors = listRowColors(await renderDng(bytes)).slice(8, -8);
        expect(getMaxDifference(colors.slice(14), colors.slice(0, -14))).toBeLessThanOrEqual(1);
    });
});

describe('calibration', () => {
    test('applies the linearization table before the black and white levels', async () => {
        const fields = [
            BALANCED_FIELD,
            [TAGS.linearizationTable, 'short', range(256).map((code) => code * code)],
            [TAGS.blackLevel, 'short', [5000]],
            [TAGS.whiteLevel, 'short', [55_000]],
        ];
        await expectFlatFraction(
            encodeDng(() => 100, { bitDepth: 8, fields }),
            0.1,
        );
    });

    test('subtracts the black level of each row and column', async () => {
        const fields = [
            BALANCED_FIELD,
            [TAGS.columnBlackDeltas, 'fraction', range(16).map((x) => -50 * x)],
            [TAGS.rowBlackDeltas, 'fraction', range(12).map((y) => 30 * y)],
        ];
        await expectFlatFraction(
            encodeDng((x, y) => 1304 - 50 * x + 30 * y, { fields }),
            0.02,
        );
    });

    test('undoes lens shading', async () => {
        const getLight = (x, y) => 0.18 / (1 + (2 * (x + 0.5)) / 16 + (y + 0.5) / 12);
        const gainRows = [
            [1, 3],
            [2, 4],
        ];
        const fields = [createOpcodeField([createGainMapOpcode(gainRows, { planeCount: 3 })])];
        const actual = await renderDng(photographScene(getLight, { pattern: null, fields }));
        expectSamePicture(actual, await renderDng(photographScene(() => 0.18)));
    });

    test('maps a lossy JPEG through its polynomial', async () => {
        const image = sharp({ create: { width: 16, height: 12, channels: 3, background: '#666666' } });
        const jpegBytes = await image.jpeg({ quality: 100 }).toBuffer();
        const fields = [
            BALANCED_FIELD,
            [TAGS.compression, 'short', [34892]],
            createOpcodeField([createPolynomialOpcode([0.01, 0, 0.5], { planeCount: 3 })]),
        ];
        await expectFlatFraction(
            encodeDng(() => 0, { pattern: null, bitDepth: 8, blockBytes: jpegBytes, fields }),
            0.09,
        );
    });

    test('interpolates the gain table by brightness', async () => {
        const fields = [BALANCED_FIELD, createGainTableField([[4, 2, 1, 1]])];
        await expectFlatFraction(
            encodeDng(() => 0x2000, { fields }),
            3 / 8,
        );
    });

    test('interpolates the gain table by position', async () => {
        const actual = await renderDng(photographScene(() => 0.1, { fields: [createGainTableField([[1], [3]])] }));
        const getLight = (x) => 0.1 * (1 + (2 * (x + 0.5)) / 16);
        expectSamePicture(actual, await renderDng(photographScene(getLight, { pattern: null })));
    });

    test('crops within the active area, and then turns the photo upright', async () => {
        const fields = [
            [TAGS.activeArea, 'long', [1, 2, 12, 16]],
            [TAGS.cropOrigin, 'long', [3, 2]],
            [TAGS.cropSize, 'long', [8, 6]],
            [TAGS.orientation, 'short', [6]],
        ];
        const actual = await renderDng(photographScene(getGradient, { pattern: null, fields }));
        const getUprightLight = (x, y) => getGradient(5 + y, 8 - x);
        expectSamePicture(
            actual,
            await renderDng(photographScene(getUprightLight, { pattern: null, width: 6, height: 8 })),
        );
    });

    test("follows the file's own tone curve", async () => {
        const fields = [[TAGS.profileToneCurve, 'float', [0, 0, 1 / 16, 0.03, 1 / 4, 0.2, 1, 1]]];
        const { getColor } = await renderDng(photographScene((x) => (x < 8 ? 1 / 16 : 1 / 4), { fields }));
        expect(getMaxDifference([getColor(0, 0)[1], getColor(15, 0)[1]], [48, 124])).toBeLessThanOrEqual(1);
    });

    test('gives a rendered DNG no tone curve', async () => {
        const { getColor } = await renderDng(
            photographScene(() => ORANGE, { fields: [[TAGS.colorimetricReference, 'short', [1]]] }),
        );
        expect(getMaxDifference(getColor(4, 4), [170, 108, 63])).toBeLessThanOrEqual(1);
    });
});

describe.each([
    ['at full size', {}],
    ['in a reduced development', { longEdge: 6 }],
    ['in a thumbnail', { outputLongEdge: 4 }],
])("the sensor's range %s", (_, sizes) => {
    test('lets Exposure raise a shot that is five stops under', async () => {
        const darkBytes = photographScene((x, y) => getGradient(x, y).map((light) => light / 32));
        const expected = await renderDng(photographScene(getGradient), {}, sizes);
        expectSamePicture(await renderDng(darkBytes, { exposure: 5 }, sizes), expected, 7);
    });

    test('keeps the detail that only the unclipped channels hold', async () => {
        const expected = await renderDng(
            photographScene(() => 1.5 / 8),
            {},
            sizes,
        );
        expectSamePicture(
            await renderDng(
                photographScene(() => 1.5),
                { exposure: -3 },
                sizes,
            ),
            expected,
            3,
        );
    });
});

test('a reduced development averages the area of each pixel', async () => {
    const bytes = photographScene((x) => (x < 6 ? ORANGE : 0.05), { pattern: null });
    const expected = await renderDng(
        photographScene((x) => (x < 3 ? ORANGE : 0.05), { pattern: null, width: 8, height: 6 }),
    );
    expectSamePicture(await renderDng(bytes, {}, { longEdge: 8 }), expected, 3);
});

describe("white light that rises past the sensor's limit", () => {
    const bytes = photographScene((x) => 0.5 * 2 ** (x / 100), { width: 300, height: 4 });

    test.each([{}, { exposure: -3 }, { highlights: -100 }])('stays neutral under %j', async (params) => {
        const spreads = listRowColors(await renderDng(bytes, params)).map(getSpread);
        expect(Math.max(...spreads)).toBeLessThanOrEqual(6);
    });

    test('brightens without a step', async () => {
        const greens = listRowColors(await renderDng(bytes, { exposure: -3 })).map((color) => color[1]);
        expect(getMaxDifference(greens.slice(1), greens.slice(0, -1))).toBeLessThanOrEqual(4);
    });
});

test('the kelvins of daylight correct a daylight shot that was balanced for tungsten', async () => {
    const bytes = photographScene(() => ORANGE, { fields: [[TAGS.asShotNeutral, 'fraction', [0.7, 1, 0.5]]] });
    const { cameraProfile } = await developDng(context, bytes, {});
    const params = convertWhiteBalanceToParams(cameraProfile.asShotWhiteBalance, { kelvin: 6504, tint: 10 });
    expectSamePicture(await renderDng(bytes, params), await renderDng(photographScene(() => ORANGE)), 3);
});

describe('a development file', () => {
    test('holds the whole development', async () => {
        const development = await developDng(context, photographScene(getGradient), {});
        expect(parseDevelopment(encodeDevelopment(development))).toEqual(development);
    });

    test('is refused when it is truncated', async () => {
        const bytes = encodeDevelopment(await developDng(context, photographScene(getGradient), {}));
        expect(() => parseDevelopment(bytes.subarray(0, -1))).toThrow('767 bytes of pixels');
    });
});

describe('the development cache', () => {
    beforeEach(() => {
        jest.useFakeTimers();
    });
    afterEach(() => {
        jest.useRealTimers();
    });

    /** Returns how often a photo is developed if `closedCount` of its two sources close between two requests. */
    async function countDevelopments({ closedCount, elapsedMs }) {
        const cache = createDevelopmentCache();
        const sources = [{ dispose: jest.fn() }, { dispose: jest.fn() }];
        const createDevelopment = jest.fn(async () => ({}));
        sources.forEach((source) => cache.retainUntilDisposed('photo', source));
        await cache.getOrCreate('photo', createDevelopment);
        sources.slice(0, closedCount).forEach((source) => source.dispose());
        jest.advanceTimersByTime(elapsedMs);
        await cache.getOrCreate('photo', createDevelopment);
        return createDevelopment.mock.calls.length;
    }

    test('keeps a development while its photo has an open source', async () => {
        expect(await countDevelopments({ closedCount: 1, elapsedMs: 60_000 })).toBe(1);
    });

    test('keeps it while the photo moves to another screen', async () => {
        expect(await countDevelopments({ closedCount: 2, elapsedMs: 1000 })).toBe(1);
    });

    test('shares an unfinished development', async () => {
        const cache = createDevelopmentCache();
        const createDevelopment = jest.fn(async () => ({}));
        await Promise.all([1, 2].map(() => cache.getOrCreate('photo', createDevelopment)));
        expect(createDevelopment).toHaveBeenCalledTimes(1);
    });

    test('develops again if the shared development fails', async () => {
        const cache = createDevelopmentCache();
        const [, { value }] = await Promise.allSettled([
            cache.getOrCreate('photo', () => Promise.reject(new Error('Aborted'))),
            cache.getOrCreate('photo', async () => 'development'),
        ]);
        expect(value).toBe('development');
    });

    test('frees it after the last source has closed', async () => {
        expect(await countDevelopments({ closedCount: 2, elapsedMs: 60_000 })).toBe(2);
    });
});
