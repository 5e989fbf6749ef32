import { createQuadrants, encodeFile, FILE_VARIANTS } from '../../../test/photoFiles';
import { concatBytes, encodeText, encodeUint32 } from '../../utilities/bytes';
import { listPrivateContents } from './listPrivateContents';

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
    ['location', 'exif:GPSLatitude="48,51.5N"'],
    ['serialNumbers', 'aux:SerialNumber="42"'],
    ['motionVideo', 'GCamera:MotionPhoto="1"'],
])('finds %s in XMP', async (expected, attribute) => {
    const bytes = await encodeFile(createQuadrants().withXmp(`<rdf:Description ${attribute}/>`).jpeg());
    expect(listPrivateContents(bytes)).toEqual([expected]);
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
