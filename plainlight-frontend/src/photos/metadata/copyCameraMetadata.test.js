import { load as loadTags } from 'exifreader';
import sharp from 'sharp';
import { createUltraHdrJpeg } from '../../../test/hdrFiles';
import { createQuadrants, encodeFile, FILE_VARIANTS } from '../../../test/photoFiles';
import { concatBytes, createView, encodeText, encodeUint16, encodeUint32, readText } from '../../utilities/bytes';
import { jpeg } from './containers/jpeg';
import { copyCameraMetadata } from './copyCameraMetadata';
import { TAGS } from './encodeExif';
import { encodeTiff } from './encodeTiff';

const MAKER_NOTE = { tag: 0x927c, bytes: [1, 2, 3, 4, 5, 6] };
const OLD_THUMBNAIL_TEXT = 'the uncropped thumbnail';

let croppedImage;
let copiedBytes;

/** Returns the EXIF of a shot that is stored on its side, with a second directory for its thumbnail. */
function createCameraExif() {
    const exifFields = [
        [MAKER_NOTE.tag, 'opaque', MAKER_NOTE.bytes],
        [TAGS.pixelWidth, 'short', 64],
        [TAGS.pixelHeight, 'long', 32],
    ];
    const bytes = encodeTiff([
        [TAGS.orientation, 'short', 6],
        [TAGS.exifDirectory, 'directory', exifFields],
    ]);
    // The link follows the header, the entry count and two entries.
    createView(bytes).setUint32(8 + 2 + 2 * 12, bytes.length);
    const encodeEntry = (tag, value) => concatBytes([encodeUint16(tag, 4), encodeUint32(1, value)]);
    const entries = [
        encodeEntry(TAGS.thumbnailOffset, bytes.length + 30),
        encodeEntry(TAGS.thumbnailLength, OLD_THUMBNAIL_TEXT.length),
    ];
    return concatBytes([bytes, encodeUint16(2), ...entries, encodeUint32(0), encodeText(OLD_THUMBNAIL_TEXT)]);
}

beforeAll(async () => {
    const encodeSquare = (length) => encodeFile(createQuadrants({ width: length, height: length }).jpeg());
    croppedImage = {
        bytes: await encodeSquare(30),
        thumbnailBytes: await encodeSquare(8),
        width: 30,
        height: 30,
        colorSpace: 'srgb',
    };
    const cameraBytes = jpeg.replaceMetadata(await FILE_VARIANTS.jpeg(), { exifBytes: createCameraExif() });
    copiedBytes = copyCameraMetadata(cameraBytes, croppedImage);
});

test('keeps a tag that the app does not read', () => {
    expect(loadTags(copiedBytes).MakerNote.value).toEqual(MAKER_NOTE.bytes);
});

test('describes the upright, cropped pixels', () => {
    const { Orientation, PixelXDimension, PixelYDimension } = loadTags(copiedBytes);
    expect([Orientation, PixelXDimension, PixelYDimension].map(({ value }) => value)).toEqual([1, 30, 30]);
});

test('holds the new thumbnail', async () => {
    expect(await sharp(loadTags(copiedBytes).Thumbnail.image).metadata()).toMatchObject({ width: 8, height: 8 });
});

test('leaves nothing of the old thumbnail', () => {
    expect(readText(copiedBytes)).not.toContain(OLD_THUMBNAIL_TEXT);
});

test('no longer declares the gain map of the uncropped shot', async () => {
    const bytes = copyCameraMetadata(await createUltraHdrJpeg(), croppedImage);
    expect(readText(bytes)).not.toMatch(/hdrgm:Version|Container:Directory|MPF|21496/);
});
