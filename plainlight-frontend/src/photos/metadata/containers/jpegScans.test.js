import sharp from 'sharp';
import { concatBytes } from '../../../utilities/bytes';
import { jpeg } from './jpeg';

const SIZE = { width: 37, height: 21 };
const END_MARKER = [0xff, 0xd9];
const ENCODINGS = {
    baseline: { optimizeCoding: false },
    'baseline 4:4:4': { chromaSubsampling: '4:4:4', quality: 100 },
    progressive: { progressive: true },
    'progressive with optimized scans': { mozjpeg: true, quality: 40 },
};

async function encodeWithoutEndMarker(options) {
    const pixels = Uint8Array.from({ length: SIZE.width * SIZE.height * 3 }, (_, index) => index ** 2 / 97);
    const image = sharp(pixels, { raw: { ...SIZE, channels: 3 } });
    return new Uint8Array(await image.jpeg(options).toBuffer()).slice(0, -END_MARKER.length);
}

describe.each(Object.entries(ENCODINGS))('a %s JPEG without an end marker', (name, options) => {
    test('is accepted if it is whole', async () => {
        expect(jpeg.parseFile(await encodeWithoutEndMarker(options))).toMatchObject(SIZE);
    });

    test('is refused at every shorter length', async () => {
        const bytes = await encodeWithoutEndMarker(options);
        for (let length = 3; length < bytes.length; length++) {
            expect(() => jpeg.parseFile(bytes.subarray(0, length))).toThrow('cut off');
        }
    });
});

test('a truncated JPEG that is padded with zeros is refused', async () => {
    const bytes = await encodeWithoutEndMarker(ENCODINGS.baseline);
    expect(() => jpeg.parseFile(concatBytes([bytes.subarray(0, -100), new Uint8Array(5000)]))).toThrow('cut off');
});

test('replacing the metadata adds a missing end marker, for the codecs', async () => {
    const bytes = jpeg.replaceMetadata(await encodeWithoutEndMarker(ENCODINGS.baseline), {});
    expect([...bytes.subarray(-2)]).toEqual(END_MARKER);
});
