import { load as loadExif } from 'exifreader';
import * as fc from 'fast-check';
import sharp from 'sharp';
import { getMaxDifference } from '../../../test/levelMetrics';
import { createQuadrants, encodeFile, QUADRANT_COLORS } from '../../../test/photoFiles';
import { inspectPhoto } from './inspectPhoto';
import { listPrivateContents } from './listPrivateContents';
import { stripMetadata, writeMetadata } from './writeMetadata';

const OPTIONS = { photo: { exif: {} }, width: 64, height: 32, colorSpace: 'srgb', keepLocation: false };
const PRIVATE_EXIF = {
    IFD2: { BodySerialNumber: '0123456' },
    IFD3: { GPSLatitude: '1/1 0/1 0/1', GPSLongitude: '2/1 0/1 0/1' },
};

const textArbitrary = fc.stringMatching(/^[\wé©写]([\w é©写./-]{0,40}\w)?$/);
const exifArbitrary = fc.record(
    {
        make: textArbitrary,
        model: textArbitrary,
        lens: textArbitrary,
        artist: textArbitrary,
        copyright: textArbitrary,
        focalMm: fc.integer({ min: 1, max: 120_000 }).map((value) => value / 100),
        focal35Mm: fc.integer({ min: 1, max: 3000 }),
        aperture: fc.integer({ min: 7, max: 640 }).map((value) => value / 10),
        shutterS: fc.integer({ min: 1, max: 80_000 }).chain((value) => fc.constantFrom(1 / value, value / 10)),
        iso: fc.integer({ min: 1, max: 409_600 }),
        evBias: fc.integer({ min: -15, max: 15 }).map((value) => value / 3),
        localTime: fc
            .date({ min: new Date('1990-01-01'), max: new Date('2090-01-01'), noInvalidDate: true })
            .map((date) => date.toISOString().slice(0, 19)),
        utcOffset: fc.constantFrom('+00:00', '+05:45', '-03:30', '+14:00'),
    },
    { requiredKeys: [] },
);

const markupArbitrary = fc
    .array(
        fc.oneof(
            fc.string({ unit: 'grapheme' }),
            fc.constantFrom('</rdf:RDF>', '<![CDATA[', '&amp;lt;', '&#x41;', '$&', '"', '\n'),
        ),
    )
    .map((parts) => parts.join('').trim())
    .filter(Boolean);
const descriptionArbitrary = fc.record({
    copyright: markupArbitrary,
    title: markupArbitrary,
    caption: markupArbitrary,
    keywords: fc.uniqueArray(markupArbitrary, { minLength: 1 }),
    rating: fc.constantFrom(-1, 1, 5),
    place: fc.record({ city: markupArbitrary }),
});

describe.each(['jpeg', 'png'])('writeMetadata on %s', (format) => {
    let bytes;
    const writeFixture = (options) => writeMetadata(bytes, { ...OPTIONS, ...options });

    beforeAll(async () => {
        bytes = await encodeFile(createQuadrants().withExif(PRIVATE_EXIF).toFormat(format));
    });

    test('round-trips any EXIF', () => {
        fc.assert(
            fc.property(exifArbitrary, (exif) => {
                fc.pre(Boolean(exif.localTime) || !exif.utcOffset);
                expect(inspectPhoto(writeFixture({ photo: { exif } })).exif).toEqual(exif);
            }),
        );
    });

    test('round-trips any location when keepLocation is set', () => {
        const createCoordinate = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
        fc.assert(
            fc.property(createCoordinate(90), createCoordinate(180), (lat, lon) => {
                fc.pre(Math.hypot(lat, lon) > 1e-6);
                const written = inspectPhoto(writeFixture({ photo: { exif: {}, lat, lon }, keepLocation: true }));
                expect(written).toMatchObject({ lat: expect.closeTo(lat, 6), lon: expect.closeTo(lon, 6) });
            }),
        );
    });

    test.each([2864.5, -430])('round-trips an altitude of %d m when keepLocation is set', (altitudeM) => {
        const file = writeFixture({ photo: { exif: { altitudeM }, lat: 1, lon: 2 }, keepLocation: true });
        expect(inspectPhoto(file).exif).toEqual({ altitudeM });
    });

    test('writes no altitude by default', () => {
        const file = writeFixture({ photo: { exif: { altitudeM: 120 }, lat: 1, lon: 2 } });
        expect(loadExif(file).GPSAltitude).toBeUndefined();
    });

    test('writes no location or serial number by default', () => {
        expect(listPrivateContents(writeFixture({ photo: { exif: {}, lat: 1, lon: 2 } }))).toEqual([]);
    });

    test('leaves the pixels unchanged', async () => {
        const decodePixels = (file) => sharp(file, { ignoreIcc: true }).raw().toBuffer();
        expect(await decodePixels(writeFixture({}))).toEqual(await decodePixels(bytes));
    });

    test('is idempotent', () => {
        expect(writeMetadata(writeFixture({}), OPTIONS)).toEqual(writeFixture({}));
    });

    test.each([
        ['srgb', 'srgb'],
        ['display-p3', 'p3'],
    ])('embeds a profile that Little CMS reads as %s', async (colorSpace, sharpProfile) => {
        const converted = createQuadrants().withIccProfile(sharpProfile);
        const encoded = await encodeFile(format === 'jpeg' ? converted.jpeg({ quality: 100 }) : converted.png());
        const tagged = writeMetadata(encoded, { ...OPTIONS, colorSpace });
        const srgbPixels = await sharp(tagged).raw().toBuffer();
        expect(getMaxDifference([...srgbPixels.subarray(0, 3)], QUADRANT_COLORS[0])).toBeLessThanOrEqual(2);
    });

    test('writes the shutter speed as a fraction in lowest terms', () => {
        expect(loadExif(writeFixture({ photo: { exif: { shutterS: 0.004 } } })).ExposureTime.value).toEqual([1, 250]);
    });

    test('leaves an undated import undated', () => {
        const photo = { exif: {}, source: 'import', capturedAt: '2025-06-01T10:20:30.000Z' };
        expect(inspectPhoto(writeFixture({ photo })).capturedAt).toBeNull();
    });

    test('keeps the fraction of a second that orders a burst', () => {
        const photo = {
            capturedAt: '2023-02-11T09:20:30.062Z',
            exif: { localTime: '2023-02-11T10:20:30', utcOffset: '+01:00' },
        };
        expect(inspectPhoto(writeFixture({ photo })).capturedAt).toBe(photo.capturedAt);
    });

    test('round-trips any description as text when keepLocation is set', () => {
        fc.assert(
            fc.property(descriptionArbitrary, (exif) => {
                expect(inspectPhoto(writeFixture({ photo: { exif }, keepLocation: true })).exif).toEqual(exif);
            }),
        );
    });

    test('writes only the credit of any description by default', () => {
        fc.assert(
            fc.property(descriptionArbitrary, (exif) => {
                expect(inspectPhoto(writeFixture({ photo: { exif } })).exif).toEqual({ copyright: exif.copyright });
            }),
        );
    });

    test('shortens a description that a JPEG segment cannot hold', () => {
        const exif = {
            title: 'Harbor',
            caption: '&'.repeat(100_000),
            keywords: Array.from({ length: 9000 }, (_, index) => `${index}`),
        };
        const written = inspectPhoto(writeFixture({ photo: { exif }, keepLocation: true })).exif;
        expect(written).toMatchObject({ title: 'Harbor', caption: expect.stringMatching(/^&{500,}$/) });
    });
});

test.each(['jpeg', 'png', 'webp'])('stripMetadata removes EXIF, XMP and the profile from %s', async (format) => {
    const tagged = createQuadrants().withExif(PRIVATE_EXIF).withXmp('<x:xmpmeta/>').withIccProfile('p3');
    const { width, exif, xmp, icc } = await sharp(stripMetadata(await encodeFile(tagged.toFormat(format)))).metadata();
    expect({ width, exif, xmp, icc }).toEqual({ width: 64 });
});
