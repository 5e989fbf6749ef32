import * as fc from 'fast-check';
import sharp from 'sharp';
import {
    APPLE_GAIN_MAP_URN,
    createHdrHeic,
    createUltraHdrJpeg,
    replaceMapMetadata,
    TWO_STOP_METADATA,
} from '../../../../test/hdrFiles';
import { encodeFile, FILE_VARIANTS } from '../../../../test/photoFiles';
import { concatBytes, encodeText, encodeUint16, encodeUint32 } from '../../../utilities/bytes';
import { jpeg, SEGMENT_KINDS } from '../containers/jpeg';
import { encodeTiff } from '../encodeTiff';
import { readHeader } from '../readHeader';
import { findGainMap } from './findGainMap';
import { encodeIsoMetadata } from './gainMapMetadata';
import { appendGainMap, listSecondaryImages } from './ultraHdr';

const APPLE_TYPE_ELEMENT = `<apdi:AuxiliaryImageType>${APPLE_GAIN_MAP_URN}</apdi:AuxiliaryImageType>`;
const APPLE_HEADROOM_ELEMENT = '<HDRGainMap:HDRGainMapHeadroom>8</HDRGainMap:HDRGainMapHeadroom>';

function readGainMap(bytes) {
    return findGainMap(bytes, readHeader(bytes));
}

function buildXmp(elements) {
    return `<rdf:RDF><rdf:Description>${elements}</rdf:Description></rdf:RDF>`;
}

async function createJpegWithMapXmp(elements, bytes) {
    return replaceMapMetadata(bytes ?? (await createUltraHdrJpeg()), SEGMENT_KINDS.xmp, encodeText(buildXmp(elements)));
}

function corruptBytes(bytes) {
    const changes = fc.array(fc.tuple(fc.nat(bytes.length - 1), fc.nat(255)), { minLength: 1 });
    return changes.map((entries) => Object.assign(bytes.slice(), Object.fromEntries(entries)));
}

test.each(Object.keys(FILE_VARIANTS))('a plain %s has no gain map', async (name) => {
    expect(readGainMap(await FILE_VARIANTS[name]())).toBeNull();
});

describe('JPEG', () => {
    test('round-trips any metadata', async () => {
        const bytes = await FILE_VARIANTS.jpeg();
        const createNumber = (min, max) =>
            fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
        const createChannels = (min, max) => createNumber(min, max).map((value) => [value, value, value]);
        const metadataArbitrary = fc.record({
            minStops: createChannels(-4, 0),
            maxStops: createChannels(0.1, 8),
            gamma: createChannels(0.2, 4),
            sdrOffset: createChannels(0, 0.1),
            hdrOffset: createChannels(0, 0.1),
            minHeadroom: createNumber(0, 0.5),
            maxHeadroom: createNumber(1, 8),
        });
        fc.assert(
            fc.property(metadataArbitrary, (metadata) => {
                expect(readGainMap(appendGainMap(bytes, { bytes, metadata })).metadata).toEqual(metadata);
            }),
        );
    });

    test('reads a file that libultrahdr wrote', async () => {
        const bytes = await encodeFile(
            sharp(await createUltraHdrJpeg())
                .keepGainMap()
                .resize(16),
        );
        expect(readGainMap(bytes).metadata).toMatchObject({ maxStops: [2, 2, 2], maxHeadroom: 2 });
    });

    test('reads ISO metadata for three channels over a common denominator', async () => {
        const channels = [10, 20, 30].map((maxStops) => encodeUint32(-5, maxStops, 10, 0, 0));
        const isoBytes = concatBytes([encodeUint16(0, 0), [0xc8], encodeUint32(10, 0, 30), ...channels]);
        const bytes = replaceMapMetadata(await createUltraHdrJpeg(), SEGMENT_KINDS.isoGainMap, isoBytes);
        expect(readGainMap(bytes).metadata).toMatchObject({ minStops: [-0.5, -0.5, -0.5], maxStops: [1, 2, 3] });
    });

    test("reads XMP for three channels, with the format's defaults", async () => {
        const items = [1, 2, 3].map((stops) => `<rdf:li>${stops}</rdf:li>`).join('');
        const bytes = await createJpegWithMapXmp(`<hdrgm:GainMapMax><rdf:Seq>${items}</rdf:Seq></hdrgm:GainMapMax>`);
        expect(readGainMap(bytes).metadata).toMatchObject({ maxStops: [1, 2, 3], sdrOffset: Array(3).fill(1 / 64) });
    });

    test("reads Apple's headroom from the map's XMP", async () => {
        const bytes = await createJpegWithMapXmp(APPLE_TYPE_ELEMENT + APPLE_HEADROOM_ELEMENT);
        expect(readGainMap(bytes).metadata).toMatchObject({ maxHeadroom: 3, hasLinearGain: true });
    });

    test("derives Apple's headroom from the maker note of an older iPhone", async () => {
        const headroomEntry = concatBytes([encodeUint16(33, 10), encodeUint32(1, 32)]);
        const makerNote = concatBytes([
            encodeText('Apple iOS\0\0\x01MM'),
            encodeUint16(1),
            headroomEntry,
            encodeUint32(0, 9, 10),
        ]);
        const exifBytes = encodeTiff([[0x8769, 'directory', [[0x927c, 'opaque', makerNote]]]]);
        const plainBytes = await FILE_VARIANTS.jpeg();
        const hdrBytes = appendGainMap(jpeg.replaceMetadata(plainBytes, { exifBytes }), {
            bytes: plainBytes,
            metadata: TWO_STOP_METADATA,
        });
        expect(readGainMap(await createJpegWithMapXmp(APPLE_TYPE_ELEMENT, hdrBytes)).metadata.maxHeadroom).toBe(1.8);
    });

    test.each([
        ['is not a gain map', '<apdi:AuxiliaryImageType>depth</apdi:AuxiliaryImageType>'],
        ['has no valid range', '<hdrgm:GainMapMax>many</hdrgm:GainMapMax>'],
        [
            'leads from HDR to SDR',
            '<hdrgm:GainMapMax>2</hdrgm:GainMapMax><hdrgm:BaseRenditionIsHDR>True</hdrgm:BaseRenditionIsHDR>',
        ],
    ])('ignores a second image that %s', async (name, elements) => {
        expect(readGainMap(await createJpegWithMapXmp(elements))).toBeNull();
    });

    test('ignores a map that was not cropped with its photo', async () => {
        expect(readGainMap(await createUltraHdrJpeg({ mapSize: { width: 16, height: 16 } }))).toBeNull();
    });

    test('a map has the orientation of its photo', async () => {
        const gainMap = readGainMap(await createUltraHdrJpeg({ orientation: 6 }));
        expect(gainMap).toMatchObject({ width: 16, height: 32, orientation: 6 });
    });

    test('a file that is truncated within its map has none', async () => {
        const bytes = await createUltraHdrJpeg();
        const [mapBytes] = listSecondaryImages(bytes);
        fc.assert(
            fc.property(fc.integer({ min: 8, max: mapBytes.length }), (missingLength) => {
                expect(readGainMap(bytes.slice(0, -missingLength))).toBeNull();
            }),
        );
    });
});

describe('HEIC', () => {
    const xmpText = buildXmp(APPLE_HEADROOM_ELEMENT);

    test("reads Apple's auxiliary image", () => {
        expect(readGainMap(createHdrHeic({ xmpText })).metadata).toMatchObject({ maxHeadroom: 3, hasLinearGain: true });
    });

    test('prefers the ISO metadata of a tone map item', () => {
        const bytes = createHdrHeic({ xmpText, isoBytes: encodeIsoMetadata(TWO_STOP_METADATA) });
        expect(readGainMap(bytes).metadata).toEqual(TWO_STOP_METADATA);
    });

    test('getBytes returns a copy whose primary image is the map', () => {
        const bytes = createHdrHeic({ xmpText });
        expect([readGainMap(bytes).getBytes(), bytes].map((file) => readHeader(file).width)).toEqual([32, 64]);
    });
});

test.each([
    ['JPEG', () => createUltraHdrJpeg()],
    [
        'HEIC',
        () =>
            createHdrHeic({
                xmpText: buildXmp(APPLE_HEADROOM_ELEMENT),
                isoBytes: encodeIsoMetadata(TWO_STOP_METADATA),
            }),
    ],
])('a corrupted %s has finite metadata or no map', async (name, createFile) => {
    const bytes = await createFile();
    const header = readHeader(bytes);
    fc.assert(
        fc.property(corruptBytes(bytes), (corrupted) => {
            const { hasLinearGain, ...numbers } = findGainMap(corrupted, header)?.metadata ?? {};
            expect(Object.values(numbers).flat().every(Number.isFinite)).toBe(true);
        }),
    );
});
