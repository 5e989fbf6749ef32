import range from 'lodash/range';
import sharp from 'sharp';
import { createTestEngine } from '../../../test/createTestEngine';
import { createUltraHdrJpeg, TWO_STOP_METADATA } from '../../../test/hdrFiles';
import { testTypefaces } from '../../../test/testTypefaces';
import { DEFAULT_EDIT, mergeEdit } from '../../edits/edit';
import { editSchema } from '../../edits/editSchema';
import { getOutputToSourceMatrix } from '../../edits/geometry';
import { DEFAULT_FRAME } from '../../engine/frames/frameOptions';
import { transformPoint } from '../../utilities/matrices';
import { createDecoder } from '../decoding/createDecoder';
import { findGainMap } from '../metadata/gainMap/findGainMap';
import { listSecondaryImages } from '../metadata/gainMap/ultraHdr';
import { inspectPhoto } from '../metadata/inspectPhoto';
import { readHeader } from '../metadata/readHeader';
import { createExporter } from './createExporter';
import { DEFAULT_EXPORT_OPTIONS } from './exportFiles';

const QUARTER_CENTERS = [0.25, 0.75].flatMap((y) => [0.25, 0.75].map((x) => ({ x, y })));
const [TOP_LEFT] = QUARTER_CENTERS;

let testEngine;
beforeAll(async () => {
    testEngine = await createTestEngine();
});

/** Exports the file `bytes`, which is its own working copy. */
async function exportFile({ bytes, changes = {}, frame, options }) {
    const fileBytes = bytes ?? (await createUltraHdrJpeg());
    const { Skia } = testEngine;
    const files = { readBytes: async () => fileBytes };
    const decodeImage = async (input) => Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(input.bytes));
    const decoder = createDecoder({ ...testEngine, files, imageCodec: { memoryByteCount: 4e9, decodeImage } });
    const exporter = createExporter({ ...testEngine, decoder, typefaces: testTypefaces });
    const entry = { photo: inspectPhoto(fileBytes), edit: editSchema.parse(mergeEdit(DEFAULT_EDIT, changes)) };
    return exporter.renderExport({ entries: [entry], frame }, { ...DEFAULT_EXPORT_OPTIONS, ...options });
}

/** Resolves to `getStops({x, y})`, which returns the exported gain of each channel at those fractions of the picture. */
async function exportGain(exportOptions) {
    const { bytes } = await exportFile(exportOptions);
    const { width, height, metadata, getBytes } = findGainMap(bytes, readHeader(bytes));
    const levels = await sharp(getBytes()).raw().toBuffer();
    const [[minStops], [maxStops]] = [metadata.minStops, metadata.maxStops];
    return function getStops({ x, y }) {
        const offset = 3 * (Math.floor(y * height) * width + Math.floor(x * width));
        return Array.from(
            levels.subarray(offset, offset + 3),
            (level) => minStops + ((maxStops - minStops) * level) / 255,
        );
    };
}

function expectStops(getStops, points, expectedStops) {
    expect(points.map((point) => getStops(point)[1])).toEqual(expectedStops.map((stops) => expect.closeTo(stops, 1)));
}

test('libultrahdr decodes the export to the same HDR picture as the original', async () => {
    // It makes a new map from the HDR picture that it decodes.
    async function measureGain(bytes) {
        const remadeBytes = await sharp(bytes).withGainMap().jpeg({ quality: 100 }).toBuffer();
        const levels = await sharp(remadeBytes).grayscale().raw().toBuffer();
        return levels[0] - levels.at(-1);
    }
    const bytes = await createUltraHdrJpeg({ color: [140, 140, 140] });
    const originalGain = await measureGain(bytes);
    const exportedGain = await measureGain((await exportFile({ bytes })).bytes);
    expect(originalGain).toBeGreaterThan(30);
    expect(Math.abs(exportedGain - originalGain)).toBeLessThanOrEqual(2);
});

describe('geometry', () => {
    test.each([
        ['no edit', {}, [2, 0, 0, 0]],
        ['a flip', { flipH: true }, [0, 2, 0, 0]],
        ['a flip and a quarter turn', { flipH: true, rotationDeg: 90 }, [0, 0, 0, 2]],
        ['a crop', { cropRect: { x: 0, y: 0, w: 0.5, h: 1 } }, [2, 2, 0, 0]],
    ])('the gain follows %s', async (name, changes, expectedStops) => {
        expectStops(await exportGain({ changes }), QUARTER_CENTERS, expectedStops);
    });

    test('the gain follows the EXIF orientation', async () => {
        expectStops(
            await exportGain({ bytes: await createUltraHdrJpeg({ orientation: 6 }) }),
            QUARTER_CENTERS,
            [0, 2, 0, 0],
        );
    });

    test('the gain follows perspective', async () => {
        const changes = {
            perspective: { vertical: 80, horizontal: 0, focal35Mm: 28 },
            cropRect: { x: 0.25, y: 0.25, w: 0.5, h: 0.5 },
        };
        const size = { width: 96, height: 96 };
        const matrix = getOutputToSourceMatrix(size, { ...DEFAULT_EDIT, ...changes });
        const getDistanceInside = (point) => 0.6 - Math.max(...Object.values(transformPoint(matrix, point)));
        const gridPoints = range(0.05, 1, 0.1).flatMap((y) => range(0.05, 1, 0.1).map((x) => ({ x, y })));
        const points = gridPoints.filter((point) => Math.abs(getDistanceInside(point)) > 0.015);
        const getStops = await exportGain({ bytes: await createUltraHdrJpeg({ size, extent: 0.6 }), changes });
        expect(points.map((point) => getStops(point)[1] > 1)).toEqual(
            points.map((point) => getDistanceInside(point) > 0),
        );
    });

    test('a reduced export has the same gain', async () => {
        expectStops(await exportGain({ options: { longEdge: 12 } }), QUARTER_CENTERS, [2, 0, 0, 0]);
    });
});

describe('edits', () => {
    test('the HDR amount scales the gain', async () => {
        expectStops(await exportGain({ changes: { hdrAmount: 50 } }), QUARTER_CENTERS, [1, 0, 0, 0]);
    });

    test('a brightened area keeps its gain', async () => {
        expectStops(await exportGain({ changes: { params: { exposure: 1 } } }), [TOP_LEFT], [2]);
    });

    test('a darkened area loses most of its gain', async () => {
        const getStops = await exportGain({ changes: { params: { exposure: -2 } } });
        expect(getStops(TOP_LEFT)[1]).toBeLessThan(0.5);
    });

    test('a mask takes the gain only from the area that it darkens', async () => {
        const components = [{ type: 'linear', from: { x: 0.2, y: 0.5 }, to: { x: 0.3, y: 0.5 } }];
        const getStops = await exportGain({ changes: { masks: [{ params: { exposure: -5 }, components }] } });
        expectStops(
            getStops,
            [0.1, 0.4].map((x) => ({ x, y: 0.25 })),
            [0, 2],
        );
    });

    test.each([
        ['an unedited photo keeps the tint of a three-channel map', {}, 1],
        ['black and white stays neutral under a three-channel map', { params: { saturation: -100 } }, 0],
    ])('%s', async (name, changes, expectedDifference) => {
        const bytes = await createUltraHdrJpeg({ color: [255, 255, 255], mapColor: [255, 191, 128] });
        const [red, , blue] = (await exportGain({ bytes, changes }))(TOP_LEFT);
        expect(red - blue).toBeCloseTo(expectedDifference, 1);
    });
});

test("a frame's border and caption have no gain, even where the map can darken", async () => {
    const bytes = await createUltraHdrJpeg({
        size: { width: 64, height: 48 },
        metadata: { ...TWO_STOP_METADATA, minStops: [-0.7] },
    });
    const getStops = await exportGain({ bytes, frame: { ...DEFAULT_FRAME, paddingPct: 20, title: 'Lake Bled' } });
    // The photo starts at pixel 10 of 84.
    const points = [
        { x: 9.5 / 84, y: 0.3 },
        { x: 0.5, y: 0.9 },
        { x: 0.3, y: 0.3 },
    ];
    expectStops(getStops, points, [0, 0, 2]);
});

test.each([
    ['HDR is switched off', { options: { keepHdr: false } }],
    ['the HDR amount is 0', { changes: { hdrAmount: 0 } }],
    ['the format is PNG', { options: { format: 'png' } }],
])('the export has no gain map when %s', async (name, exportOptions) => {
    const { bytes, isHdrLost } = await exportFile(exportOptions);
    expect([inspectPhoto(bytes).isHdr, isHdrLost]).toEqual([false, false]);
});

test('a map that does not decode is left out and reported', async () => {
    const bytes = await createUltraHdrJpeg();
    const [mapBytes] = listSecondaryImages(bytes);
    // The marker of the quantization tables becomes that of a comment.
    mapBytes[Buffer.from(mapBytes).indexOf(Buffer.from([0xff, 0xdb])) + 1] = 0xfe;
    const result = await exportFile({ bytes });
    expect([inspectPhoto(result.bytes).isHdr, result.isHdrLost]).toEqual([false, true]);
});
