// ExifReader reads only the first directory, which in most DNG files describes a thumbnail.
import maxBy from 'lodash/maxBy';
import { createView, hasText } from '../../../utilities/bytes';
import { assertWithinFile, createUnsupportedError } from '../fileErrors';
import { TAGS } from './dngTags';
import { isLittleEndian, openDirectory } from './tiffDirectory';

const MAIN_IMAGE_TYPE = 0;
const MAX_SUBDIRECTORY_COUNT = 32;
const JPEG_COMPRESSION = 7;
const YCBCR_PHOTOMETRIC = 6;
// Android's codec ignores an embedded JPEG up to this size.
const MAX_THUMBNAIL_EDGE = 512;

function hasSignature(bytes) {
    return hasText(bytes, 'II*\0') || hasText(bytes, 'MM\0*');
}

/** Returns the `first` directory, the one that describes the `sensor` data, and `all` of them. */
export function openDirectories(bytes) {
    const first = openDirectory(bytes);
    if (!first.findEntry(TAGS.dngVersion)) {
        throw createUnsupportedError();
    }
    const offsets = first.readNumbers(TAGS.subDirectories).slice(0, MAX_SUBDIRECTORY_COUNT);
    const all = [first, ...offsets.map((offset) => openDirectory(bytes, offset))];
    const sensor = all.find(({ readNumbers }) => (readNumbers(TAGS.subfileType)[0] ?? 0) === MAIN_IMAGE_TYPE);
    return { first, sensor, all };
}

export function listDataRanges({ readNumbers }) {
    const lengths = [...readNumbers(TAGS.stripLengths), ...readNumbers(TAGS.tileLengths)];
    const offsets = [...readNumbers(TAGS.stripOffsets), ...readNumbers(TAGS.tileOffsets)];
    return offsets.map((start, index) => ({ start, end: start + lengths[index] }));
}

/** Returns the rectangle of the stored samples that light reaches. */
export function readActiveArea({ readNumbers }) {
    const [top = 0, left = 0, bottom = readNumbers(TAGS.height)[0], right = readNumbers(TAGS.width)[0]] = readNumbers(
        TAGS.activeArea,
    );
    return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Returns the photo's rectangle within the sensor's active area, before orientation. */
export function readSensorCrop(directory) {
    const area = readActiveArea(directory);
    const [x = 0, y = 0] = directory.readNumbers(TAGS.cropOrigin).map(Math.round);
    const [width = area.width, height = area.height] = directory.readNumbers(TAGS.cropSize).map(Math.round);
    return { x, y, width: Math.min(width, area.width - x), height: Math.min(height, area.height - y) };
}

function isJpegPreview({ readNumbers }) {
    return (
        readNumbers(TAGS.compression)[0] === JPEG_COMPRESSION &&
        readNumbers(TAGS.photometric)[0] === YCBCR_PHOTOMETRIC &&
        readNumbers(TAGS.stripOffsets).length === 1
    );
}

function readLongEdge({ readNumbers }) {
    return Math.max(readNumbers(TAGS.width)[0], readNumbers(TAGS.height)[0]);
}

function parseFile(bytes) {
    const { first, sensor, all } = openDirectories(bytes);
    all.flatMap(listDataRanges).forEach(({ end }) => assertWithinFile(bytes, end));
    const sliceRange = (range) => range && bytes.subarray(range.start, range.end);
    const sensorCrop = readSensorCrop(sensor);
    const preview = maxBy(all.filter(isJpegPreview), readLongEdge);
    return {
        format: 'raw',
        width: sensorCrop.width,
        height: sensorCrop.height,
        sensorCrop,
        previewBytes: preview && sliceRange(listDataRanges(preview)[0]),
        // The first directory cannot be unlinked, so a preview there stays visible to the codec.
        hasLeadingPreview: isJpegPreview(first) && readLongEdge(first) > MAX_THUMBNAIL_EDGE,
        exifBytes: bytes,
        iptcBytes: first.readBytes(TAGS.iptc),
        xmpBytes: first.readBytes(TAGS.xmp),
    };
}

/**
 * Returns a copy whose SubIFDs tag lists no preview. Android's codec returns a preview instead of developing the sensor
 * data whenever it finds one.
 */
export function unlinkPreviews(bytes) {
    const { first, sensor } = openDirectories(bytes);
    const entry = first.findEntry(TAGS.subDirectories);
    const copy = new Uint8Array(bytes);
    const view = createView(copy);
    const littleEndian = isLittleEndian(bytes);
    if (sensor !== first) {
        view.setUint32(entry.entryOffset + 4, 1, littleEndian);
        view.setUint32(entry.entryOffset + 8, sensor.offset, littleEndian);
    } else if (entry) {
        view.setUint16(entry.entryOffset, TAGS.unassigned, littleEndian);
    }
    return copy;
}

export const dng = { hasSignature, parseFile };
