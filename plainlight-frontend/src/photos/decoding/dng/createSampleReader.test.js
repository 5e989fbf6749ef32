import * as fc from 'fast-check';
import range from 'lodash/range';
import times from 'lodash/times';
import { BAYER_PATTERNS, encodeDng } from '../../../../test/dngFiles';
import { encodeLosslessJpeg } from '../../../../test/losslessJpegFiles';
import { TAGS } from '../../metadata/containers/dngTags';
import { createSampleReader } from './createSampleReader';
import { parseDng } from './parseDng';
import { unpackBlock } from './unpackBlock';

const getPositionCode = (x, y) => 100 * y + x;

function openReader(bytes, unpack = unpackBlock, maxEagerSampleCount) {
    const negative = parseDng(bytes);
    const reader = createSampleReader(
        { rawUnpacker: { unpackBlock: async (request) => unpack(request) } },
        negative,
        maxEagerSampleCount,
    );
    return async (rect = { ...negative.activeArea, x: 0, y: 0 }) => Array.from(await reader.readSamples(rect));
}

const edgeArbitrary = fc.integer({ min: 2, max: 12 });
const layoutArbitraries = {
    width: edgeArbitrary,
    height: edgeArbitrary,
    pattern: fc.constantFrom(BAYER_PATTERNS.RGGB, null),
    bitDepth: fc.integer({ min: 8, max: 16 }),
    isLittleEndian: fc.boolean(),
    rowsPerStrip: fc.integer({ min: 1, max: 12 }),
    tileSize: fc.option(fc.record({ width: edgeArbitrary, height: edgeArbitrary }), { nil: undefined }),
};
const losslessArbitrary = fc.record({
    predictor: fc.integer({ min: 1, max: 7 }),
    intervalRowCount: fc.option(fc.integer({ min: 1, max: 4 }), { nil: undefined }),
});

test.each([
    ['uncompressed', fc.constant(undefined)],
    ['lossless JPEG', losslessArbitrary],
])('%s samples of any depth, byte order and tiling are read back exactly', async (_, lossless) => {
    const valuesArbitrary = fc.array(fc.nat(0xffff), { minLength: 7, maxLength: 31 });
    await fc.assert(
        fc.asyncProperty(fc.record({ ...layoutArbitraries, lossless }), valuesArbitrary, async (options, values) => {
            const getSample = (x, y, plane) => values[(5 * y + 3 * x + plane) % values.length] % 2 ** options.bitDepth;
            const expected = range(options.height).flatMap((y) =>
                range(options.width).flatMap((x) => times(options.pattern ? 1 : 3, (plane) => getSample(x, y, plane))),
            );
            expect(await openReader(encodeDng(getSample, options))()).toEqual(expected);
        }),
    );
});

test('a lossless difference of 32768 has no bits after its code', async () => {
    const readSamples = openReader(encodeDng((x) => (x % 2) * 0x8000, { width: 4, height: 2, lossless: {} }));
    expect(await readSamples()).toEqual([0, 0x8000, 0, 0x8000, 0, 0x8000, 0, 0x8000]);
});

test('a lossless JPEG may have another shape and component count than its tile', async () => {
    const blockBytes = encodeLosslessJpeg([range(8), range(8, 16)], { componentCount: 2, predictor: 6 });
    const readSamples = openReader(encodeDng(getPositionCode, { width: 4, height: 4, lossless: {}, blockBytes }));
    expect(await readSamples()).toEqual(range(16));
});

test('a rectangle is relative to the active area, and mirrored beyond its edges', async () => {
    const readSamples = openReader(encodeDng(getPositionCode, { fields: [[TAGS.activeArea, 'long', [2, 3, 9, 6]]] }));
    expect(await readSamples({ x: -1, y: -1, width: 6, height: 3 })).toEqual([
        ...[304, 303, 304, 305, 304, 303],
        ...[204, 203, 204, 205, 204, 203],
        ...[304, 303, 304, 305, 304, 303],
    ]);
});

test('overlapping reads from the top down unpack each tile once', async () => {
    const unpack = jest.fn(unpackBlock);
    const readSamples = openReader(encodeDng(getPositionCode, { tileSize: { width: 8, height: 2 } }), unpack);
    for (const y of [0, 3, 6, 9]) {
        await readSamples({ x: 0, y, width: 10, height: 4 });
        await readSamples({ x: 6, y, width: 10, height: 4 });
    }
    expect(unpack).toHaveBeenCalledTimes(12);
});

test('the first read of a small sensor finds a damaged last strip', async () => {
    const mapBlock = (block, index) => (index === 5 ? block.subarray(0, -8) : block);
    const readSamples = openReader(encodeDng(getPositionCode, { lossless: {}, rowsPerStrip: 2, mapBlock }));
    await expect(readSamples({ x: 0, y: 0, width: 2, height: 2 })).rejects.toThrow('damaged');
});

test('a read of a large sensor does not unpack tiles far below it', async () => {
    const unpack = jest.fn(unpackBlock);
    const readSamples = openReader(encodeDng(getPositionCode, { tileSize: { width: 8, height: 2 } }), unpack, 0);
    await readSamples({ x: 0, y: 0, width: 16, height: 2 });
    expect(unpack).toHaveBeenCalledTimes(4);
});

test('a lossless tile whose data ends early is reported as damaged', async () => {
    const bytes = encodeDng(getPositionCode, { lossless: {}, mapBlock: (block) => block.subarray(0, -12) });
    await expect(openReader(bytes)()).rejects.toThrow("This RAW file's sensor data is damaged");
});
