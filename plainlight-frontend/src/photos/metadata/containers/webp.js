import sum from 'lodash/sum';
import { parseIccProfile } from '../../../engine/color/parseIccProfile';
import { concatBytes, createView, hasText, readText } from '../../../utilities/bytes';
import { assertWithinFile } from '../fileErrors';

const FILE_HEADER_LENGTH = 12;
const CHUNK_HEADER_LENGTH = 8;
const METADATA_FLAGS = { ICCP: 0x20, EXIF: 0x08, 'XMP ': 0x04 };
const ALPHA_FLAG = 0x10;
const LOSSLESS_ALPHA_FLAG = 1 << 28;
const MASK_14_BITS = 0x3fff;

function hasSignature(bytes) {
    return hasText(bytes, 'RIFF') && hasText(bytes, 'WEBP', 8);
}

function splitChunks(bytes) {
    const view = createView(bytes);
    const fileEnd = CHUNK_HEADER_LENGTH + view.getUint32(4, true);
    assertWithinFile(bytes, fileEnd);
    const chunks = [];
    let offset = FILE_HEADER_LENGTH;
    while (offset + CHUNK_HEADER_LENGTH <= fileEnd) {
        const start = offset + CHUNK_HEADER_LENGTH;
        const length = view.getUint32(offset + 4, true);
        const paddedEnd = start + length + (length % 2);
        chunks.push({
            type: readText(bytes, offset, 4),
            bytes: bytes.subarray(offset, paddedEnd),
            payload: bytes.subarray(start, start + length),
        });
        offset = paddedEnd;
    }
    return chunks;
}

/** The first chunk is VP8X (extended), VP8L (lossless) or VP8 (lossy), and each packs the size differently. */
function readImageHeader({ type, payload }) {
    const view = createView(payload);
    if (type === 'VP8X') {
        const readUint24 = (offset) => view.getUint16(offset, true) + (view.getUint8(offset + 2) << 16);
        return { width: readUint24(4) + 1, height: readUint24(7) + 1, hasAlpha: Boolean(payload[0] & ALPHA_FLAG) };
    }
    if (type === 'VP8L') {
        const bits = view.getUint32(1, true);
        return {
            width: (bits & MASK_14_BITS) + 1,
            height: ((bits >>> 14) & MASK_14_BITS) + 1,
            hasAlpha: Boolean(bits & LOSSLESS_ALPHA_FLAG),
        };
    }
    return { width: view.getUint16(6, true) & MASK_14_BITS, height: view.getUint16(8, true) & MASK_14_BITS };
}

function parseFile(bytes) {
    const chunks = splitChunks(bytes);
    const findPayload = (type) => chunks.find((chunk) => chunk.type === type)?.payload;
    const iccBytes = findPayload('ICCP');
    return {
        format: 'webp',
        ...readImageHeader(chunks[0]),
        profile: iccBytes && parseIccProfile(iccBytes),
        exifBytes: findPayload('EXIF'),
        xmpBytes: findPayload('XMP '),
    };
}

/** Only removes metadata, because the app writes no WebP. */
function replaceMetadata(bytes) {
    const chunks = splitChunks(bytes).filter(({ type }) => !(type in METADATA_FLAGS));
    const result = concatBytes([bytes.subarray(0, FILE_HEADER_LENGTH), ...chunks.map((chunk) => chunk.bytes)]);
    createView(result).setUint32(4, result.length - CHUNK_HEADER_LENGTH, true);
    if (chunks[0].type === 'VP8X') {
        result[FILE_HEADER_LENGTH + CHUNK_HEADER_LENGTH] &= ~sum(Object.values(METADATA_FLAGS));
    }
    return result;
}

export const webp = { hasSignature, parseFile, replaceMetadata };
