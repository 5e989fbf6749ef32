// phoneApp comes first, because it installs the native mocks that the other imports must receive.
import { loadCanvasKit } from '../../test/phone/phoneApp';
import { Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import sharp from 'sharp';
import { getMaxDifference } from '../../test/levelMetrics';
import { unreleasedImages } from '../../test/phone/fakeSystemCodec';
import { createQuadrants, encodeFile, QUADRANT_COLORS, readQuadrantColors } from '../../test/photoFiles';
import { getImageSize, getPixelInfo } from '../engine/gpu/rasterImages';
import { createInput } from '../photos/decoding/codecInput';

const ROUNDING_TOLERANCE = 3;

let imageCodec;
beforeAll(async () => {
    await loadCanvasKit();
    ({ imageCodec } = require('./imageCodec'));
});

// sharp cannot encode HEIC, and AVIF takes the same path.
async function createAvifInput(image = createQuadrants()) {
    return createInput(await encodeFile(image.avif({ lossless: true, effort: 0 })));
}

async function decodeQuadrantColors(input) {
    const image = await imageCodec.decodeImage(input);
    const size = getImageSize(image);
    return readQuadrantColors({ ...size, pixels: image.readPixels(0, 0, getPixelInfo(size)) });
}

function expectNothingLeft() {
    expect({ files: Paths.cache.list(), imageCount: unreleasedImages.size }).toEqual({ files: [], imageCount: 0 });
}

describe('decodeImage, for a format that the system decodes,', () => {
    test('returns upright pixels', async () => {
        const colors = await decodeQuadrantColors(
            await createAvifInput(createQuadrants().withMetadata({ orientation: 3 })),
        );
        expect(getMaxDifference(colors, QUADRANT_COLORS.toReversed())).toBeLessThanOrEqual(ROUNDING_TOLERANCE);
    });

    test('keeps Display P3 values', async () => {
        const input = await createAvifInput(createQuadrants().withIccProfile('p3'));
        const stored = sharp(input.bytes, { ignoreIcc: true }).ensureAlpha().raw();
        const { data: pixels, info } = await stored.toBuffer({ resolveWithObject: true });
        const difference = getMaxDifference(await decodeQuadrantColors(input), readQuadrantColors({ pixels, ...info }));
        expect(difference).toBeLessThanOrEqual(ROUNDING_TOLERANCE);
    });

    test('joins the strips of a large photo', async () => {
        // The system goes by a file's content, and a JPEG is much faster to make.
        const bytes = await encodeFile(createQuadrants().resize(3000, 2000).jpeg({ quality: 100 }));
        const colors = await decodeQuadrantColors({ bytes, format: 'heif' });
        expect(getMaxDifference(colors, QUADRANT_COLORS)).toBeLessThanOrEqual(ROUNDING_TOLERANCE);
    });

    test('frees the native image and its file when it is aborted', async () => {
        const decoding = imageCodec.decodeImage(await createAvifInput(), { signal: AbortSignal.abort() });
        await expect(decoding).rejects.toMatchObject({ name: 'AbortError' });
        expectNothingLeft();
    });
});

describe('transcodeImage', () => {
    test('returns the requested format within longEdge', async () => {
        const options = { format: 'jpeg', quality: 95, longEdge: 32 };
        const bytes = await imageCodec.transcodeImage(await createAvifInput(), options);
        expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', width: 32, height: 16 });
    });

    test('leaves no temporary file or native image', async () => {
        await imageCodec.transcodeImage(await createAvifInput(), { format: 'png', longEdge: 32 });
        expectNothingLeft();
    });

    test('leaves no temporary file after a failure', async () => {
        const transcoding = imageCodec.transcodeImage({ bytes: Uint8Array.of(1), format: 'heif' }, { format: 'png' });
        await expect(transcoding).rejects.toMatchObject({ message: expect.stringContaining('unsupported') });
        expectNothingLeft();
    });

    test('loads a full-size DNG with its extension as the format hint', async () => {
        await imageCodec.transcodeImage({ ...(await createAvifInput()), format: 'raw' }, { format: 'png' });
        expect(Image.loadAsync).toHaveBeenLastCalledWith({ uri: expect.stringMatching(/\.dng$/) }, {});
    });
});
