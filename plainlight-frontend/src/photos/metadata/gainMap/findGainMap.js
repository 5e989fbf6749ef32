import attempt from 'lodash/attempt';
import isError from 'lodash/isError';
import { getUprightSize } from '../../../engine/orientation';
import { readText } from '../../../utilities/bytes';
import { parseXmpPackets } from '../../../utilities/xmp';
import { readUprightSize } from '../containers/heif';
import { openItems, promoteItem } from '../containers/heifItems';
import { findPayloads, jpeg, SEGMENT_KINDS, splitSegments } from '../containers/jpeg';
import { readExifTags } from '../readExifTags';
import { parseAppleMetadata, parseIsoMetadata, parseXmpMetadata } from './gainMapMetadata';
import { listSecondaryImages } from './ultraHdr';

const APPLE_GAIN_MAP_URN = 'urn:com:apple:photo:2020:aux:hdrgainmap';
const MAX_SHAPE_ERROR = 0.03;

/** Returns the first result of `readers`. One that meets damaged data has none: the photo is usable without a map. */
function readFirst(readers) {
    for (const readValue of readers) {
        const value = attempt(readValue);
        if (value && !isError(value)) {
            return value;
        }
    }
    return null;
}

function readAppleMetadata(xmpText, { exifBytes }) {
    const readMakerNote = () => Uint8Array.from(readExifTags(exifBytes, ['MakerNote']).MakerNote ?? []);
    return parseAppleMetadata(parseXmpPackets(xmpText), readMakerNote);
}

function readJpegGainMap(mapBytes, header) {
    const { xmpBytes, ...storedSize } = jpeg.parseFile(mapBytes);
    const xmpText = readText(xmpBytes);
    const [isoBytes] = findPayloads(splitSegments(mapBytes).metadataSegments, SEGMENT_KINDS.isoGainMap);
    const metadata = readFirst([
        () => isoBytes && parseIsoMetadata(isoBytes),
        () => parseXmpMetadata(parseXmpPackets(xmpText)),
        () => xmpText.includes(APPLE_GAIN_MAP_URN) && readAppleMetadata(xmpText, header),
    ]);
    // The map is stored as the photo is, whatever its own EXIF says.
    const { orientation } = header;
    return metadata && { ...getUprightSize(storedSize, orientation), orientation, metadata, getBytes: () => mapBytes };
}

function readHeifGainMap(bytes, header) {
    const { primaryId, references, listProperties, listReferringItems, readItemBytes, readXmpBytes } = openItems(bytes);

    function describeItem(itemId, metadata) {
        const size = readUprightSize(listProperties(itemId));
        return metadata && { ...size, orientation: 1, metadata, getBytes: () => promoteItem(bytes, itemId) };
    }

    /** A `tmap` item is derived from the photo and its gain map. It holds a version byte and the ISO metadata. */
    function readToneMapItem() {
        const item = listReferringItems(primaryId, 'dimg').find(({ type }) => type === 'tmap');
        const inputs = references.find(({ type, fromId }) => type === 'dimg' && fromId === item?.id);
        return item && describeItem(inputs.toIds[1], parseIsoMetadata(readItemBytes(item.id).subarray(1)));
    }

    function readAuxiliaryItem() {
        const isGainMapType = ({ type, payload }) => type === 'auxC' && readText(payload).includes(APPLE_GAIN_MAP_URN);
        const item = listReferringItems(primaryId, 'auxl').find(({ id }) => listProperties(id).some(isGainMapType));
        const xmpBytes = item && readXmpBytes(item.id);
        return item && describeItem(item.id, readAppleMetadata(xmpBytes ? readText(xmpBytes) : '', header));
    }

    return readFirst([readToneMapItem, readAuxiliaryItem]);
}

const READERS_BY_FORMAT = {
    jpeg: (bytes, header) =>
        readFirst(listSecondaryImages(bytes).map((mapBytes) => () => readJpegGainMap(mapBytes, header))),
    heif: readHeifGainMap,
    avif: readHeifGainMap,
};

/** An editor that knows nothing of gain maps may crop or turn the photo and leave its map as it was. */
function hasSameShape(gainMap, photo) {
    const expectedHeight = (gainMap.width * photo.height) / photo.width;
    return Math.abs(gainMap.height - expectedHeight) <= 1 + MAX_SHAPE_ERROR * expectedHeight;
}

/**
 * Returns a file's gain map as `{width, height, orientation, metadata, getBytes}`, or null if it has none that is
 * usable. `getBytes()` returns the map as a file of the photo's own format. `header` is the result of `readHeader`.
 */
export function findGainMap(bytes, header) {
    const gainMap = readFirst([() => READERS_BY_FORMAT[header.format]?.(bytes, header)]);
    return gainMap && hasSameShape(gainMap, header) ? gainMap : null;
}
