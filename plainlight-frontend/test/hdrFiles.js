// Small photo files with gain maps.
import sharp from 'sharp';
import { encodeSegment, joinSegments, splitSegments } from '../src/photos/metadata/containers/jpeg';
import { appendGainMap, listSecondaryImages } from '../src/photos/metadata/gainMap/ultraHdr';
import { concatBytes, encodeText, encodeUint16, encodeUint32 } from '../src/utilities/bytes';
import { encodeFile } from './photoFiles';

export const APPLE_GAIN_MAP_URN = 'urn:com:apple:photo:2020:aux:hdrgainmap';

/** A map level of 255 is a gain of two stops. */
export const TWO_STOP_METADATA = {
    minStops: [0, 0, 0],
    maxStops: [2, 2, 2],
    gamma: [1, 1, 1],
    sdrOffset: [0, 0, 0],
    hdrOffset: [0, 0, 0],
    minHeadroom: 0,
    maxHeadroom: 2,
};

/** Returns a sharp pipeline for a JPEG. `getColor(x, y)` takes fractions of the size and returns `[r, g, b]`. */
export function drawJpeg({ width, height }, getColor) {
    const pixels = Array.from({ length: width * height }, (_, index) =>
        getColor(((index % width) + 0.5) / width, (Math.floor(index / width) + 0.5) / height),
    );
    const image = sharp(Uint8Array.from(pixels.flat()), { raw: { width, height, channels: 3 } });
    return image.jpeg({ quality: 100, chromaSubsampling: '4:4:4' });
}

/** Returns an Ultra HDR JPEG of one `color`. Its map is black, with `mapColor` within `extent` of the top left. */
export async function createUltraHdrJpeg({
    color = [230, 230, 230],
    mapColor = [255, 255, 255],
    extent = 0.5,
    ...options
} = {}) {
    const {
        size = { width: 32, height: 16 },
        mapSize = size,
        metadata = TWO_STOP_METADATA,
        exif = {},
        orientation,
    } = options;
    const photo = drawJpeg(size, () => color)
        .withExif(exif)
        .withMetadata({ orientation });
    const map = drawJpeg(mapSize, (x, y) => (x < extent && y < extent ? mapColor : [0, 0, 0]));
    return appendGainMap(await encodeFile(photo), { bytes: await encodeFile(map), metadata });
}

/** Returns an HDR JPEG whose map has one shorter segment in place of its own metadata. */
export function replaceMapMetadata(bytes, segmentKind, payload) {
    const copy = bytes.slice();
    const [mapBytes] = listSecondaryImages(copy);
    mapBytes.set(joinSegments(splitSegments(mapBytes), [encodeSegment(segmentKind, payload)]));
    return copy;
}

function encodeBox(type, ...parts) {
    const payload = concatBytes(parts);
    return concatBytes([encodeUint32(payload.length + 8), encodeText(type), payload]);
}

function encodeFullBox(type, version, ...parts) {
    return encodeBox(type, [version, 0, 0, 0], ...parts);
}

/**
 * Returns the boxes of a HEIC as an iPhone arranges them, without pixels: a 64x32 photo (item 1), its hidden 32x16
 * gain map (2), the map's XMP (3) and, with `isoBytes`, a tone map item (4).
 */
export function createHdrHeic({ xmpText, isoBytes }) {
    const xmpBytes = encodeText(xmpText);
    const toneMapBytes = concatBytes([[0], isoBytes ?? []]);
    const itemTypes = ['hvc1', 'hvc1', 'mime', ...(isoBytes ? ['tmap'] : [])];
    const items = itemTypes.map((type, index) =>
        encodeBox('infe', [2, 0, 0, index === 0 ? 0 : 1], encodeUint16(index + 1, 0), encodeText(`${type}\0`)),
    );
    const encodeReference = (type, fromId, ...toIds) => encodeBox(type, encodeUint16(fromId, toIds.length, ...toIds));
    const encodeExtent = (id, start, length) => concatBytes([encodeUint16(id, 1, 0, 1), encodeUint32(start, length)]);
    const properties = [
        encodeFullBox('ispe', 0, encodeUint32(64, 32)),
        encodeFullBox('ispe', 0, encodeUint32(32, 16)),
        encodeFullBox('auxC', 0, encodeText(`${APPLE_GAIN_MAP_URN}\0`)),
    ];
    const associations = encodeFullBox('ipma', 0, encodeUint32(2), [0, 1, 1, 1], [0, 2, 2, 2, 0x83]);
    const extents = [encodeExtent(3, 0, xmpBytes.length), encodeExtent(4, xmpBytes.length, toneMapBytes.length)];
    const metaBoxes = [
        encodeFullBox('pitm', 0, encodeUint16(1)),
        encodeFullBox('iinf', 0, encodeUint16(items.length), ...items),
        encodeFullBox(
            'iref',
            0,
            encodeReference('auxl', 2, 1),
            encodeReference('cdsc', 3, 2),
            encodeReference('dimg', 4, 1, 2),
        ),
        encodeBox('iprp', encodeBox('ipco', ...properties), associations),
        encodeFullBox('iloc', 1, [0x44, 0], encodeUint16(extents.length), ...extents),
        encodeBox('idat', xmpBytes, toneMapBytes),
    ];
    return concatBytes([
        encodeBox('ftyp', encodeText('heic')),
        encodeFullBox('meta', 0, ...metaBoxes),
        encodeBox('mdat'),
    ]);
}
