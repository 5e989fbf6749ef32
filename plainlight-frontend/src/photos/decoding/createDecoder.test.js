import { converter } from 'culori';
import * as fc from 'fast-check';
import sharp from 'sharp';
import { createTestEngine } from '../../../test/createTestEngine';
import { getMaxDifference } from '../../../test/levelMetrics';
import { createDng, createQuadrants, encodeFile, QUADRANT_COLORS, readQuadrantColors } from '../../../test/photoFiles';
import { DEFAULT_EDIT } from '../../edits/edit';
import { ADOBE_RGB } from '../../engine/color/colorProfiles';
import { inspectPhoto } from '../metadata/inspectPhoto';
import { readHeader } from '../metadata/readHeader';
import { stripMetadata } from '../metadata/writeMetadata';
import { createDecoder } from './createDecoder';

const LARGE_SIZE = { width: 2560, height: 40 };
const ORIENTATIONS = [1, 2, 3, 4, 5, 6, 7, 8];
// A fixture and its working copy pass through up to three lossy encodes. A wrong profile is off by far more.
const LOSSY_TOLERANCE = 5;

const createJpegXlDng = (options) => createDng({ ...options, compression: 52546 });

let Skia;
let engine;
beforeAll(async () => {
    ({ Skia, engine } = await createTestEngine());
});

/** Behaves as a phone's codec does, with sharp in place of the system's codecs. */
const IMAGE_CODEC = {
    memoryByteCount: 4e9,
    prefersRawPreview: false,
    async decodeImage({ bytes, format }) {
        const skiaBytes = format === 'avif' ? await encodeFile(sharp(bytes, { ignoreIcc: true }).png()) : bytes;
        return Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(skiaBytes));
    },
    transcodeImage: ({ bytes }, { longEdge, format }) =>
        encodeFile(
            sharp(bytes)
                .autoOrient()
                .resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true })
                .keepIccProfile()
                .toFormat(format, format === 'jpeg' ? { quality: 100 } : {}),
        ),
};

function createTestDecoder({ codec, storedFiles } = {}) {
    return createDecoder({
        Skia,
        engine,
        imageCodec: { ...IMAGE_CODEC, ...codec },
        files: { readBytes: async (path) => storedFiles[path] },
        externalFiles: { getSize: async (uri) => storedFiles[uri].length, readBytes: async (uri) => storedFiles[uri] },
    });
}

/** Adds the upright `pixels` of `source`. Rendering it as sRGB leaves its values unconverted. */
function readSource(source) {
    const { pixels } = engine.renderPixels({ ...source, colorSpace: 'srgb' }, DEFAULT_EDIT);
    return { ...source, pixels };
}

async function decodeFull(bytes, codec, options) {
    const decoder = createTestDecoder({ codec, storedFiles: { original: bytes } });
    const { isRawPreview } = await decoder.createWorkingCopy({ bytes });
    const photo = { ...inspectPhoto(bytes), fileUri: 'original', isRawPreview };
    return readSource(await decoder.openFullSource(photo, options));
}

async function decodeWorkingCopy(bytes, codec) {
    const photo = { ...inspectPhoto(bytes), workingCopyPath: 'copy' };
    const copy = await createTestDecoder({ codec }).createWorkingCopy({ bytes });
    const source = await createTestDecoder({ storedFiles: { copy: copy.bytes } }).openWorkingSource(photo);
    return { ...readSource(source), isRawPreview: copy.isRawPreview };
}

/** Returns the quadrant colors as libvips and Little CMS show them, upright and in sRGB. */
async function decodeReference(bytes) {
    const { data, info } = await sharp(bytes).autoOrient().ensureAlpha().raw().toBuffer({ resolveWithObject: true });
    return readQuadrantColors({ pixels: data, ...info });
}

function expectColors(source, expectedColors, tolerance = LOSSY_TOLERANCE) {
    expect(getMaxDifference(readQuadrantColors(source), expectedColors)).toBeLessThanOrEqual(tolerance);
}

function convertFromAdobeRgb([r, g, b]) {
    const color = converter('rgb')({ mode: 'a98', r: r / 255, g: g / 255, b: b / 255 });
    return [color.r, color.g, color.b].map((value) => Math.max(0, value) * 255);
}

describe.each([
    ['the full source', decodeFull],
    ['the working copy', decodeWorkingCopy],
])('%s', (_, decodePhoto) => {
    describe.each(['jpeg', 'png', 'webp', 'avif'])('of %s', (format) => {
        test.each(ORIENTATIONS)('is upright for orientation %i', async (orientation) => {
            const bytes = await encodeFile(createQuadrants().withMetadata({ orientation }).toFormat(format));
            expectColors(await decodePhoto(bytes), await decodeReference(bytes));
        });

        test('keeps Display P3 values and reports their color space', async () => {
            const bytes = await encodeFile(createQuadrants().withIccProfile('p3').toFormat(format));
            const pixels = await sharp(bytes, { ignoreIcc: true }).ensureAlpha().raw().toBuffer();
            const source = await decodePhoto(bytes);
            expect(source.colorSpace).toBe('display-p3');
            expectColors(source, readQuadrantColors({ ...source, pixels }));
        });
    });

    test('equals any sRGB PNG exactly', async () => {
        await fc.assert(
            fc.asyncProperty(fc.uint8Array({ minLength: 48, maxLength: 48 }), async (values) => {
                const image = sharp(values, { raw: { width: 4, height: 4, channels: 3 } });
                const { pixels } = await decodePhoto(await encodeFile(image.png()));
                expect([...pixels.filter((value, index) => index % 4 < 3)]).toEqual([...values]);
            }),
            { numRuns: 20 },
        );
    });

    test('converts an embedded Adobe RGB profile to sRGB', async () => {
        const bytes = stripMetadata(await encodeFile(createQuadrants(LARGE_SIZE).png()), { profile: ADOBE_RGB });
        expectColors(await decodePhoto(bytes), QUADRANT_COLORS.map(convertFromAdobeRgb));
    });

    test('converts a JPEG that declares Adobe RGB only by its interoperability index', async () => {
        const image = createQuadrants().withExif({ IFD4: { InteroperabilityIndex: 'R03' } });
        const source = await decodePhoto(await encodeFile(image.jpeg({ quality: 100 })));
        expectColors(source, QUADRANT_COLORS.map(convertFromAdobeRgb));
    });

    test('converts CMYK through its profile', async () => {
        const bytes = await encodeFile(createQuadrants().withIccProfile('cmyk').jpeg({ quality: 100 }));
        // Little CMS and Skia map the CMYK gamut slightly differently.
        expectColors(await decodePhoto(bytes), await decodeReference(bytes), 16);
    });

    test("uses a DNG's preview, upright, when the codec cannot develop it", async () => {
        const transcodeImage = (input, options) =>
            input.format === 'raw'
                ? Promise.reject(new Error('Unsupported'))
                : IMAGE_CODEC.transcodeImage(input, options);
        const source = await decodePhoto(await createJpegXlDng({ orientation: 3 }), { transcodeImage });
        expectColors(source, QUADRANT_COLORS.toReversed());
    });

    test('fails with a UserError when the codec rejects the file', async () => {
        const codec = { transcodeImage: () => Promise.reject(new Error('Loading bitmap failed')) };
        const decoding = decodePhoto(await encodeFile(createQuadrants().avif()), codec);
        await expect(decoding).rejects.toMatchObject({ name: 'UserError', code: 'undecodable' });
    });
});

describe('the working copy of a large photo', () => {
    test('is 2048 pixels long and reports the full size', async () => {
        const source = await decodeWorkingCopy(await encodeFile(createQuadrants(LARGE_SIZE).jpeg()));
        expect(source).toMatchObject({ width: 2048, height: 32, fullWidth: 2560, fullHeight: 40 });
    });

    test.each(['jpeg', 'png', 'webp'])('is rotated exactly once for %s', async (format) => {
        const bytes = await encodeFile(createQuadrants(LARGE_SIZE).withMetadata({ orientation: 6 }).toFormat(format));
        expectColors(await decodeWorkingCopy(bytes), await decodeReference(bytes));
    });

    test('renders transparency as white', async () => {
        const { pixels } = await decodeWorkingCopy(await encodeFile(createQuadrants(LARGE_SIZE).ensureAlpha(0).png()));
        expect([...pixels.subarray(0, 3)]).toEqual([255, 255, 255]);
    });
});

describe('a DNG that is left to the system', () => {
    const createDeveloper = (size) => jest.fn(() => encodeFile(createQuadrants(size).jpeg()));

    test('reaches the codec without its preview', async () => {
        const transcodeImage = createDeveloper();
        await decodeWorkingCopy(await createJpegXlDng({ isPreviewFirst: false }), { transcodeImage });
        expect(readHeader(transcodeImage.mock.calls[0][0].bytes)).toMatchObject({ width: 64, previewBytes: undefined });
    });

    test('that was developed at import never falls back to its preview at export', async () => {
        const storedFiles = { original: await createJpegXlDng() };
        const decoder = createTestDecoder({
            codec: { transcodeImage: () => Promise.reject(new Error('OOM')) },
            storedFiles,
        });
        const opening = decoder.openFullSource({ fileUri: 'original', isRawPreview: false });
        await expect(opening).rejects.toMatchObject({ code: 'undecodable' });
    });

    test('opens as its preview for an edit that another phone made on the preview', async () => {
        const codec = { transcodeImage: createDeveloper() };
        const decoder = createTestDecoder({ codec, storedFiles: { original: await createJpegXlDng() } });
        const photo = { fileUri: 'original', format: 'raw', isDeveloped: true, systemCopy: { isRawPreview: true } };
        const source = await decoder.openWorkingSource(photo, { edit: { renderingVersion: 1 } });
        expect(source).toMatchObject({ width: 32, height: 16 });
    });

    test('is not marked as a preview once developed', async () => {
        const source = await decodeWorkingCopy(await createJpegXlDng(), { transcodeImage: createDeveloper() });
        expect(source.isRawPreview).toBe(false);
    });

    test('is marked as a preview when the codec returns a smaller image', async () => {
        const transcodeImage = createDeveloper({ width: 32, height: 16 });
        expect((await decodeWorkingCopy(await createJpegXlDng(), { transcodeImage })).isRawPreview).toBe(true);
    });

    test('takes the upright size of its preview when only that opens', async () => {
        const decoder = createTestDecoder({
            codec: { transcodeImage: () => Promise.reject(new Error('Unsupported')) },
        });
        const copy = await decoder.createWorkingCopy({ bytes: await createJpegXlDng({ orientation: 6 }) });
        expect(copy).toMatchObject({
            isDeveloped: false,
            width: 16,
            height: 32,
            sensorSize: { width: 32, height: 64 },
        });
    });

    test('is marked as a preview when the codec prefers a large one in the first directory', async () => {
        const codec = { transcodeImage: createDeveloper(), prefersRawPreview: true };
        expect((await decodeWorkingCopy(await createJpegXlDng({ previewWidth: 640 }), codec)).isRawPreview).toBe(true);
    });
});

describe('memory', () => {
    test('a 4 GB device exports 108 megapixels at full size', () => {
        expect(createTestDecoder().getMaxLongEdge({ width: 12_000, height: 9000, format: 'jpeg' })).toBe(12_000);
    });

    test('the full source shrinks to getMaxLongEdge when the photo does not fit', async () => {
        const codec = { memoryByteCount: 12_800 };
        const { width } = await decodeFull(await encodeFile(createQuadrants().jpeg()), codec);
        expect(width).toBe(32);
        expect(createTestDecoder({ codec }).getMaxLongEdge({ width: 64, height: 32 })).toBe(32);
    });
});

test('createWorkingCopy refuses a small file whose header is valid but whose pixels do not decode', async () => {
    const bytes = await encodeFile(createQuadrants().png());
    const bitDepthOffset = 24;
    bytes[bitDepthOffset] = 3;
    await expect(createTestDecoder().createWorkingCopy({ bytes })).rejects.toMatchObject({ code: 'undecodable' });
});

test('openFullSource decodes a Display P3 AVIF without transcoding it', async () => {
    const storedFiles = { original: await encodeFile(createQuadrants().withIccProfile('p3').avif()) };
    const decoder = createTestDecoder({ codec: { transcodeImage: undefined }, storedFiles });
    expect(await decoder.openFullSource({ fileUri: 'original' })).toMatchObject({
        width: 64,
        colorSpace: 'display-p3',
    });
});

test('openFullSource rejects with AbortError once its signal is aborted', async () => {
    const decoding = decodeFull(await encodeFile(createQuadrants().jpeg()), {}, { signal: AbortSignal.abort() });
    await expect(decoding).rejects.toMatchObject({ name: 'AbortError' });
});

test('openPickedSource opens a picked file at screen size', async () => {
    const storedFiles = { picked: await encodeFile(createQuadrants(LARGE_SIZE).jpeg()) };
    const source = await createTestDecoder({ storedFiles }).openPickedSource({ uri: 'picked' });
    expect(readSource(source)).toMatchObject({ width: 2048, fullWidth: 2560 });
});

test.each([
    ['p3', 'display-p3'],
    ['srgb', 'srgb'],
])('readColorSpace reads the profile %s as %s', async (profileName, expectedColorSpace) => {
    const storedFiles = { workingCopy: await encodeFile(createQuadrants().withIccProfile(profileName).jpeg()) };
    const colorSpace = await createTestDecoder({ storedFiles }).readColorSpace({ workingCopyPath: 'workingCopy' });
    expect(colorSpace).toBe(expectedColorSpace);
});
