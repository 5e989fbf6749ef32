import * as fc from 'fast-check';
import { createDng, createPngWithChunk, createQuadrants, encodeFile, FILE_VARIANTS } from '../../../test/photoFiles';
import { concatBytes, createView, encodeText } from '../../utilities/bytes';
import { jpeg } from './containers/jpeg';
import { encodeTiff } from './encodeTiff';
import { assertFileSize } from './fileErrors';
import { inspectPhoto } from './inspectPhoto';

const VARIANT_NAMES = Object.keys(FILE_VARIANTS);
// A shorter file has no recognizable signature, so it counts as unsupported.
const SIGNATURE_LENGTH = 12;
// A JPEG that lacks only its end marker is whole.
const END_MARKER_LENGTH = 2;
const MAKE_TAG = 0x010f;

async function inspectExif(exif) {
    return inspectPhoto(await encodeFile(createQuadrants().withExif(exif).jpeg()));
}

function captureError(bytes) {
    try {
        inspectPhoto(bytes);
        return undefined;
    } catch (error) {
        return error;
    }
}

describe('format and size', () => {
    test.each(VARIANT_NAMES)('identifies %s from its bytes', async (name) => {
        expect(inspectPhoto(await FILE_VARIANTS[name]())).toMatchObject({
            format: name.split(' ')[0],
            width: 64,
            height: 32,
        });
    });

    test.each(['jpeg', 'png', 'webp', 'avif'])('reports the upright size of a rotated %s', async (format) => {
        const bytes = await encodeFile(createQuadrants().withMetadata({ orientation: 6 }).toFormat(format));
        expect(inspectPhoto(bytes)).toMatchObject({ width: 32, height: 64 });
    });

    test("reports a DNG's default crop, upright", async () => {
        const bytes = await createDng({ cropSize: [60, 30], orientation: 8 });
        expect(inspectPhoto(bytes)).toMatchObject({ width: 30, height: 60 });
    });

    test('accepts a JPEG followed by any trailer', async () => {
        const bytes = await FILE_VARIANTS.jpeg();
        fc.assert(
            fc.property(fc.uint8Array(), (trailer) => {
                expect(inspectPhoto(concatBytes([bytes, trailer]))).toEqual(inspectPhoto(bytes));
            }),
        );
    });

    test.each([
        ['iCCP', 'ICC profile'],
        ['zTXt', 'Raw profile type exif'],
    ])('accepts a PNG whose %s chunk cannot be inflated', async (type, keyword) => {
        const bytes = await createPngWithChunk(type, encodeText(`${keyword}\0\0not zlib`));
        expect(inspectPhoto(bytes)).toMatchObject({ width: 64, height: 32 });
    });

    test.each(VARIANT_NAMES)('reads %s from a view into a larger buffer', async (name) => {
        const bytes = await FILE_VARIANTS[name]();
        const view = concatBytes([[1, 2, 3], bytes, [4]]).subarray(3, -1);
        expect(inspectPhoto(view)).toEqual(inspectPhoto(bytes));
    });
});

describe('refusals', () => {
    test('refuses an empty file', () => {
        expect(captureError(new Uint8Array()).code).toBe('empty');
    });

    test('refuses text', () => {
        expect(captureError(encodeText('not a photo')).code).toBe('unsupported');
    });

    test('refuses a TIFF that is not a DNG', async () => {
        expect(captureError(await encodeFile(createQuadrants().tiff())).code).toBe('unsupported');
    });

    test('refuses more than 250 megapixels from the header', async () => {
        const bytes = await FILE_VARIANTS.png();
        createView(bytes).setUint32(16, 30_000);
        createView(bytes).setUint32(20, 30_000);
        expect(captureError(bytes).message).toMatch(/900 megapixels.*250 megapixels/);
    });

    test('refuses more than 500 MB', () => {
        expect(() => assertFileSize(500e6)).not.toThrow();
        expect(() => assertFileSize(500e6 + 1)).toThrow(/501 MB.*500 MB/);
    });

    test.each(VARIANT_NAMES)('refuses %s truncated at any length', async (name) => {
        const bytes = await FILE_VARIANTS[name]();
        fc.assert(
            fc.property(fc.integer({ min: SIGNATURE_LENGTH, max: bytes.length - END_MARKER_LENGTH - 1 }), (length) => {
                expect(captureError(bytes.slice(0, length))?.code).toBe('truncated');
            }),
        );
    });

    test.each(VARIANT_NAMES)('throws only UserError for corrupted %s', async (name) => {
        const bytes = await FILE_VARIANTS[name]();
        const mutations = fc.array(fc.tuple(fc.nat(bytes.length - 1), fc.nat(255)), { minLength: 1 });
        fc.assert(
            fc.property(mutations, (changes) => {
                const corrupted = bytes.slice();
                changes.forEach(([offset, value]) => corrupted.set([value], offset));
                expect([undefined, 'UserError']).toContain(captureError(corrupted)?.name);
            }),
        );
    });
});

describe('EXIF', () => {
    test('reads the camera, lens and exposure', async () => {
        const { exif } = await inspectExif({
            IFD0: { Make: 'Canon  ', Model: 'Canon EOS R6' },
            IFD2: {
                LensModel: 'RF35mm F1.8',
                FocalLength: '35/1',
                FocalLengthIn35mmFilm: '35',
                FNumber: '18/10',
                ExposureTime: '1/250',
                ISOSpeedRatings: '400',
                ExposureBiasValue: '-1/2',
            },
        });
        expect(exif).toEqual({
            make: 'Canon',
            model: 'Canon EOS R6',
            lens: 'RF35mm F1.8',
            focalMm: 35,
            focal35Mm: 35,
            aperture: 1.8,
            shutterS: 0.004,
            iso: 400,
            evBias: -0.5,
        });
    });

    test('omits a zero aperture and a 0/0 focal length', async () => {
        expect((await inspectExif({ IFD2: { FNumber: '0/1', FocalLength: '0/0' } })).exif).toEqual({});
    });

    test('applies the UTC offset and the fraction of a second', async () => {
        const { capturedAt } = await inspectExif({
            IFD2: { DateTimeOriginal: '2024:04:13 17:35:30', OffsetTimeOriginal: '-03:00', SubSecTimeOriginal: '25' },
        });
        expect(capturedAt).toBe('2024-04-13T20:35:30.250Z');
    });

    test.each([
        ['2024/04/13 17:35:30', '2024-04-13T17:35:30'],
        ['2024.04.13 17.35.30', '2024-04-13T17:35:30'],
        ['2024:04:13:17:35:30', '2024-04-13T17:35:30'],
        ['2024: 4:13  7:35:30', '2024-04-13T07:35:30'],
        ['2024:04:13 17:35', '2024-04-13T17:35:00'],
        ['2024:04:13 24:35:30', '2024-04-13T00:35:30'],
        ['2024:04:13 24:00:00', '2024-04-13T00:00:00'],
    ])('reads the nonstandard date "%s"', async (date, expectedTime) => {
        const { exif } = await inspectExif({ IFD2: { DateTimeOriginal: date, SubSecTimeOriginal: '25' } });
        expect(exif.localTime).toBe(expectedTime);
    });

    test.each([
        ['+0545', '+05:45'],
        ['Z', '+00:00'],
        ['+25:00', undefined],
    ])('reads the UTC offset "%s" as %s', async (offset, expectedOffset) => {
        const IFD2 = { DateTimeOriginal: '2024:04:13 17:35:30', OffsetTimeOriginal: offset };
        expect((await inspectExif({ IFD2 })).exif.utcOffset).toBe(expectedOffset);
    });

    test('applies its own UTC offset to a digitized time', async () => {
        const IFD2 = { DateTimeDigitized: '2024:04:13 17:35:30', OffsetTimeDigitized: '+09:00' };
        expect((await inspectExif({ IFD2 })).capturedAt).toBe('2024-04-13T08:35:30.000Z');
    });

    test('reads an aperture and a shutter speed that are given only in APEX units', async () => {
        const { exif } = await inspectExif({ IFD2: { ApertureValue: '4/1', ShutterSpeedValue: '8/1' } });
        expect(exif).toEqual({ aperture: expect.closeTo(4), shutterS: 1 / 256 });
    });

    test('omits a text whose offset points outside the EXIF block', async () => {
        const exifBytes = encodeTiff([[MAKE_TAG, 'text', 'Canon']]).subarray(0, -'Canon\0'.length);
        expect(inspectPhoto(jpeg.replaceMetadata(await FILE_VARIANTS.jpeg(), { exifBytes })).exif).toEqual({});
    });

    test.each(['0000:00:00 00:00:00', '2024:02:31 10:00:00', 'unknown'])('ignores the date "%s"', async (date) => {
        expect((await inspectExif({ IFD2: { DateTimeOriginal: date } })).capturedAt).toBeNull();
    });

    test('reads southern and western coordinates as negative', async () => {
        const IFD3 = {
            GPSLatitudeRef: 'S',
            GPSLatitude: '34/1 30/1 0/0',
            GPSLongitudeRef: 'W',
            GPSLongitude: '56/1 15/1 0/1',
        };
        expect(await inspectExif({ IFD3 })).toMatchObject({ lat: -34.5, lon: -56.25 });
    });

    test.each(['0/1 0/1 0/1', '0/0 0/0 0/0'])('treats the coordinates "%s" as missing', async (value) => {
        const photo = await inspectExif({ IFD3: { GPSLatitude: value, GPSLongitude: value } });
        expect(photo).toMatchObject({ lat: null, lon: null });
    });
});
