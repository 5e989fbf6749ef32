import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { parseIccProfile } from '../../../engine/color/parseIccProfile';
import { concatBytes, createView, encodeText, encodeUint16, hasText } from '../../../utilities/bytes';
import { assertWithinFile, createTruncatedError } from '../fileErrors';
import { assertCompleteScans } from './jpegScans';

const MARKER_PREFIX = 0xff;
const MARKERS = { soi: 0xd8, eoi: 0xd9, sos: 0xda, app0: 0xe0, app14: 0xee };
const FRAME_MARKERS = [0xc0, 0xc1, 0xc2, 0xc3, 0xc9, 0xca, 0xcb];
const CMYK_COMPONENT_COUNT = 4;
const MAX_SEGMENT_LENGTH = 0xffff;

/** An application segment is identified by its marker and by the text that its payload starts with. */
export const SEGMENT_KINDS = {
    exif: { marker: 0xe1, prefix: 'Exif\0\0' },
    xmp: { marker: 0xe1, prefix: 'http://ns.adobe.com/xap/1.0/\0' },
    icc: { marker: 0xe2, prefix: 'ICC_PROFILE\0' },
    isoGainMap: { marker: 0xe2, prefix: 'urn:iso:std:iso:ts:21496:-1\0' },
    multiPicture: { marker: 0xe2, prefix: 'MPF\0' },
    contentCredentials: { marker: 0xeb, prefix: 'JP' },
    iptc: { marker: 0xed, prefix: 'Photoshop 3.0\0' },
};

function hasSignature(bytes) {
    return bytes[0] === MARKER_PREFIX && bytes[1] === MARKERS.soi && bytes[2] === MARKER_PREFIX;
}

/** Skips the fill bytes and stray bytes that decoders accept between segments. */
function findMarker(bytes, startOffset) {
    let offset = bytes.indexOf(MARKER_PREFIX, startOffset);
    while (offset >= 0 && (bytes[offset + 1] === MARKER_PREFIX || bytes[offset + 1] === 0)) {
        offset = bytes.indexOf(MARKER_PREFIX, offset + 1);
    }
    if (offset < 0) {
        throw createTruncatedError();
    }
    return offset;
}

/** Returns the first segment at or after `startOffset`. */
function readSegment(bytes, startOffset) {
    const offset = findMarker(bytes, startOffset);
    assertWithinFile(bytes, offset + 4);
    const end = offset + 2 + createView(bytes).getUint16(offset + 2);
    assertWithinFile(bytes, end);
    return {
        marker: bytes[offset + 1],
        bytes: bytes.subarray(offset, end),
        payload: bytes.subarray(offset + 4, end),
        end,
    };
}

/** Splits a file into the two kinds of segments before the first scan, and `scanBytes`, which is all the rest. */
export function splitSegments(bytes) {
    const segments = [];
    let segment = readSegment(bytes, 2);
    while (segment.marker !== MARKERS.sos) {
        segments.push(segment);
        segment = readSegment(bytes, segment.end);
    }
    // APP14 tells a decoder whether the components are YCbCr or RGB.
    const [imageSegments, metadataSegments] = partition(
        segments,
        ({ marker }) => marker < MARKERS.app0 || marker === MARKERS.app14,
    );
    return { imageSegments, metadataSegments, scanBytes: bytes.subarray(segment.end - segment.bytes.length) };
}

// Entropy-coded data cannot contain FF D9, so any occurrence proves that the image ended. Searching backwards stops
// at once in a plain file, and within about 64 kB of a motion photo's video.
function hasEndMarker(scanBytes) {
    let index = scanBytes.lastIndexOf(MARKERS.eoi);
    while (index > 0 && scanBytes[index - 1] !== MARKER_PREFIX) {
        index = scanBytes.lastIndexOf(MARKERS.eoi, index - 1);
    }
    return index > 0;
}

export function hasKind(segment, { marker, prefix }) {
    return segment.marker === marker && hasText(segment.payload, prefix);
}

export function getPayload(segment, kind) {
    return segment.payload.subarray(kind.prefix.length);
}

export function findPayloads(segments, kind) {
    return segments.filter((segment) => hasKind(segment, kind)).map((segment) => getPayload(segment, kind));
}

function readProfile(segments) {
    // Each part starts with its sequence number and the part count.
    const parts = sortBy(findPayloads(segments, SEGMENT_KINDS.icc), (part) => part[0]);
    return parts.length > 0 ? parseIccProfile(concatBytes(parts.map((part) => part.subarray(2)))) : undefined;
}

function parseFile(bytes) {
    const { imageSegments, metadataSegments, scanBytes } = splitSegments(bytes);
    if (!hasEndMarker(scanBytes)) {
        assertCompleteScans(bytes, (offset) => readSegment(bytes, offset));
    }
    const frame = createView(imageSegments.find(({ marker }) => FRAME_MARKERS.includes(marker)).payload);
    return {
        format: 'jpeg',
        width: frame.getUint16(3),
        height: frame.getUint16(1),
        profile: frame.getUint8(5) === CMYK_COMPONENT_COUNT ? null : readProfile(metadataSegments),
        exifBytes: findPayloads(metadataSegments, SEGMENT_KINDS.exif)[0],
        iptcBytes: concatBytes(findPayloads(metadataSegments, SEGMENT_KINDS.iptc)),
        xmpBytes: concatBytes(findPayloads(metadataSegments, SEGMENT_KINDS.xmp)),
    };
}

export function encodeSegment({ marker, prefix }, ...parts) {
    const payload = concatBytes([encodeText(prefix), ...parts]);
    const length = payload.length + 2;
    if (length > MAX_SEGMENT_LENGTH) {
        throw new RangeError(`A JPEG segment cannot hold ${length} bytes`);
    }
    return concatBytes([[MARKER_PREFIX, marker], encodeUint16(length), payload]);
}

export function encodeIccSegment(iccBytes) {
    // Part 1 of 1.
    return encodeSegment(SEGMENT_KINDS.icc, [1, 1], iccBytes);
}

/** Returns a file of the image from `splitSegments`, which has `encodedSegments` as its only metadata. */
export function joinSegments({ imageSegments, scanBytes }, encodedSegments, trailerBytes = []) {
    return concatBytes([
        [MARKER_PREFIX, MARKERS.soi],
        ...encodedSegments,
        ...imageSegments.map((segment) => segment.bytes),
        scanBytes,
        // Some codecs refuse a file that lacks only its end marker.
        hasEndMarker(scanBytes) ? [] : [MARKER_PREFIX, MARKERS.eoi],
        trailerBytes,
    ]);
}

function replaceMetadata(bytes, { exifBytes, xmpBytes, iccBytes }) {
    return joinSegments(splitSegments(bytes), [
        exifBytes ? encodeSegment(SEGMENT_KINDS.exif, exifBytes) : [],
        xmpBytes ? encodeSegment(SEGMENT_KINDS.xmp, xmpBytes) : [],
        iccBytes ? encodeIccSegment(iccBytes) : [],
    ]);
}

export const jpeg = { hasSignature, parseFile, replaceMetadata };
