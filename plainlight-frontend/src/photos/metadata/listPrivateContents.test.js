import { zlibSync } from 'fflate';
import { createPngWithChunk, createQuadrants, encodeFile, FILE_VARIANTS } from '../../../test/photoFiles';
import { concatBytes, encodeText, encodeUint16, encodeUint32 } from '../../utilities/bytes';
import { listPrivateContents } from './listPrivateContents';

const GPS_ATTRIBUTE = 'exif:GPSLatitude="48,51.5N"';

function buildXmp(attribute) {
    return `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF><rdf:Description ${attribute}/></rdf:RDF></x:xmpmeta>`;
}

function createFileWithXmp(attribute, format = 'jpeg') {
    return encodeFile(createQuadrants().withXmp(buildXmp(attribute)).toFormat(format));
}

test.each(Object.keys(FILE_VARIANTS))('finds nothing in a plain %s', async (name) => {
    expect(listPrivateContents(await FILE_VARIANTS[name]())).toEqual([]);
});

test.each([
    ['location', { IFD3: { GPSLatitude: '1/1 0/1 0/1', GPSLongitude: '2/1 0/1 0/1' } }],
    ['serialNumbers', { IFD2: { LensSerialNumber: '42' } }],
])('finds %s in EXIF', async (expected, exif) => {
    expect(listPrivateContents(await encodeFile(createQuadrants().withExif(exif).jpeg()))).toEqual([expected]);
});

test.each([
    ['location', GPS_ATTRIBUTE],
    ['location', 'photoshop:City="Mainz"'],
    ['serialNumbers', 'aux:SerialNumber="42"'],
    ['motionVideo', 'GCamera:MotionPhoto="1"'],
])('finds %s in the XMP attribute %s', async (expected, attribute) => {
    expect(listPrivateContents(await createFileWithXmp(attribute))).toEqual([expected]);
});

test('ignores an empty place name', async () => {
    expect(listPrivateContents(await createFileWithXmp('photoshop:City=""'))).toEqual([]);
});

test.each(['avif', 'png', 'webp'])('reads the XMP of %s', async (format) => {
    expect(listPrivateContents(await createFileWithXmp(GPS_ATTRIBUTE, format))).toEqual(['location']);
});

test("reads the XMP of a JPEG's second image", async () => {
    const bytes = concatBytes([await createFileWithXmp(''), await createFileWithXmp(GPS_ATTRIBUTE)]);
    expect(listPrivateContents(bytes)).toEqual(['location']);
});

test.each([
    ['iTXt', 'XML:com.adobe.xmp\0\x01\0\0\0', buildXmp(GPS_ATTRIBUTE)],
    ['zTXt', 'Raw profile type xmp\0\0', `\nxmp\n0\n${Buffer.from(buildXmp(GPS_ATTRIBUTE)).toString('hex')}`],
])('reads the XMP in a compressed %s chunk', async (type, header, text) => {
    const bytes = await createPngWithChunk(type, encodeText(header), zlibSync(encodeText(text)));
    expect(listPrivateContents(bytes)).toEqual(['location']);
});

test('finds a city in IPTC', async () => {
    const plainBytes = await FILE_VARIANTS.jpeg();
    const payload = encodeText('Photoshop 3.0\x008BIM\x04\x04\0\0\0\0\0\x0a\x1c\x02\x5a\0\x05Mainz');
    const segment = concatBytes([encodeUint16(0xffed, payload.length + 2), payload]);
    const bytes = concatBytes([plainBytes.subarray(0, 2), segment, plainBytes.subarray(2)]);
    expect(listPrivateContents(bytes)).toEqual(['location']);
});

test('finds an appended video that no XMP declares', async () => {
    const bytes = concatBytes([await FILE_VARIANTS.jpeg(), encodeUint32(16), encodeText('ftypmp42'), encodeUint32(0)]);
    expect(listPrivateContents(bytes)).toEqual(['motionVideo']);
});

test("finds the video in Samsung's trailer", async () => {
    const header = concatBytes([encodeText('SEFH'), [106, 0, 0, 0], [1, 0, 0, 0]]);
    const videoEntry = [0, 0, 0x30, 0x0a, ...new Uint8Array(8)];
    const bytes = concatBytes([await FILE_VARIANTS.jpeg(), header, videoEntry, [24, 0, 0, 0], encodeText('SEFT')]);
    expect(listPrivateContents(bytes)).toEqual(['motionVideo']);
});

test('finds the video box in a HEIF container', async () => {
    const bytes = concatBytes([await FILE_VARIANTS.avif(), encodeUint32(8), encodeText('mpvd')]);
    expect(listPrivateContents(bytes)).toEqual(['motionVideo']);
});
