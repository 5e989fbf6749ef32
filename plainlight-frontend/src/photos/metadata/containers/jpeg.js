import sortBy from 'lodash/sortBy';
import { parseIccProfile } from '../../../engine/color/parseIccProfile';
import { concatBytes, createView, encodeText, encodeUint16, hasText } from '../../../utilities/bytes';
import { assertWithinFile, createTruncatedError } from '../fileErrors';
import { assertCompleteScans } from './jpegScans';

const MARKER_PREFIX = 0xff;
const MARKERS = { soi: 0xd8, eoi: 0xd9, sos: 0xda, app0: 0xe0, app1: 0xe1, app2: 0xe2, app13: 0xed, app14: 0xee };
const FRAME_MARKERS = [0xc0, 0xc1, 0xc2, 0xc3, 0xc9, 0xca, 0xcb];
export const EXIF_PREFIX = 'Exif\0\0';
const ICC_PREFIX = 'ICC_PROFILE\0';
const IPTC_PREFIX = 'Photoshop 3.0\0';
const CMYK_COMPONENT_COUNT = 4;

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

/** Splits a file into the segments before the first scan, and `scanBytes`, which is all the rest. */
function splitSegments(bytes) {
    const segments = [];
    let segment = readSegment(bytes, 2);
    while (segment.marker !== MARKERS.sos) {
        segments.push(segment);
        segment = readSegment(bytes, segment.end);
    }
    return { segments, scanBytes: bytes.subarray(segment.end - segment.bytes.length) };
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

function findPayloads(segments, marker, prefix) {
    return segments
        .filter((segment) => segment.marker === marker && hasText(segment.payload, prefix))
        .map(({ payload }) => payload.subarray(prefix.length));
}

function readProfile(segments) {
    // Each part starts with its sequence number and the part count.
    const parts = sortBy(findPayloads(segments, MARKERS.app2, ICC_PREFIX), (part) => part[0]);
    return parts.length > 0 ? parseIccProfile(concatBytes(parts.map((part) => part.subarray(2)))) : undefined;
}

function parseFile(bytes) {
    const { segments, scanBytes } = splitSegments(bytes);
    if (!hasEndMarker(scanBytes)) {
        assertCompleteScans(bytes, (offset) => readSegment(bytes, offset));
    }
    const frame = createView(segments.find(({ marker }) => FRAME_MARKERS.includes(marker)).payload);
    return {
        format: 'jpeg',
        width: frame.getUint16(3),
        height: frame.getUint16(1),
        profile: frame.getUint8(5) === CMYK_COMPONENT_COUNT ? null : readProfile(segments),
        exifBytes: findPayloads(segments, MARKERS.app1, EXIF_PREFIX)[0],
        iptcBytes: findPayloads(segments, MARKERS.app13, IPTC_PREFIX)[0],
        // Extended XMP and each appended image have packets of their own.
        xmpBytes: bytes,
    };
}

function encodeSegment(marker, ...parts) {
    const payload = concatBytes(parts);
    return concatBytes([[MARKER_PREFIX, marker], encodeUint16(payload.length + 2), payload]);
}

function replaceMetadata(bytes, { exifBytes, iccBytes }) {
    const { segments, scanBytes } = splitSegments(bytes);
    // APP14 tells a decoder whether the components are YCbCr or RGB.
    const imageSegments = segments.filter(({ marker }) => marker < MARKERS.app0 || marker === MARKERS.app14);
    return concatBytes([
        [MARKER_PREFIX, MARKERS.soi],
        exifBytes ? encodeSegment(MARKERS.app1, encodeText(EXIF_PREFIX), exifBytes) : [],
        iccBytes ? encodeSegment(MARKERS.app2, encodeText(ICC_PREFIX), [1, 1], iccBytes) : [],
        ...imageSegments.map((segment) => segment.bytes),
        scanBytes,
        // Some codecs refuse a file that lacks only its end marker.
        hasEndMarker(scanBytes) ? [] : [MARKER_PREFIX, MARKERS.eoi],
    ]);
}

export const jpeg = { hasSignature, parseFile, replaceMetadata };
