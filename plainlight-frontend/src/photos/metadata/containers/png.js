import { unzlibSync, zlibSync } from 'fflate';
import { getCicpProfile } from '../../../engine/color/cicpProfile';
import { parseIccProfile } from '../../../engine/color/parseIccProfile';
import { concatBytes, createView, encodeText, encodeUint32, hasText, readText } from '../../../utilities/bytes';
import { assertWithinFile } from '../fileErrors';

const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const IMAGE_CHUNK_TYPES = ['IHDR', 'PLTE', 'tRNS', 'IDAT', 'IEND'];
const XMP_KEYWORD = 'XML:com.adobe.xmp\0';
const LEGACY_EXIF_KEYWORD = /^Raw profile type (exif|APP1)\0/;
const ALPHA_FLAG = 4;
const CRC_POLYNOMIAL = 0xedb88320;
// Caps the memory that a compressed metadata chunk can expand into.
const MAX_INFLATED_LENGTH = 2 ** 21;

function hasSignature(bytes) {
    return SIGNATURE.every((byte, index) => bytes[index] === byte);
}

function splitChunks(bytes) {
    const view = createView(bytes);
    const chunks = [];
    let offset = SIGNATURE.length;
    while (chunks.at(-1)?.type !== 'IEND') {
        assertWithinFile(bytes, offset + 12);
        const end = offset + 12 + view.getUint32(offset);
        chunks.push({
            type: readText(bytes, offset + 4, 4),
            bytes: bytes.subarray(offset, end),
            payload: bytes.subarray(offset + 8, end - 4),
        });
        offset = end;
    }
    return chunks;
}

/** Inflates an iCCP or zTXt payload: a keyword, a null, a method byte and a zlib stream. */
function inflatePayload(payload) {
    return unzlibSync(payload.subarray(payload.indexOf(0) + 2), { out: new Uint8Array(MAX_INFLATED_LENGTH) });
}

/** ImageMagick, GIMP and darktable store EXIF as text: a name line, a length line, then lines of hexadecimal. */
function readLegacyExif(chunks) {
    const chunk = chunks.find(
        ({ type, payload }) => ['tEXt', 'zTXt'].includes(type) && LEGACY_EXIF_KEYWORD.test(readText(payload, 0, 32)),
    );
    if (!chunk) {
        return undefined;
    }
    const lines = readText(chunk.type === 'zTXt' ? inflatePayload(chunk.payload) : chunk.payload).split('\n');
    return Uint8Array.from(lines.slice(3).join('').match(/../g) ?? [], (digits) => parseInt(digits, 16));
}

function readProfile(cicpPayload, iccPayload) {
    if (cicpPayload) {
        return getCicpProfile(cicpPayload[0], cicpPayload[1]);
    }
    return iccPayload && parseIccProfile(inflatePayload(iccPayload));
}

function parseFile(bytes) {
    const chunks = splitChunks(bytes);
    const findPayload = (type) => chunks.find((chunk) => chunk.type === type)?.payload;
    const header = createView(findPayload('IHDR'));
    return {
        format: 'png',
        width: header.getUint32(0),
        height: header.getUint32(4),
        hasAlpha: Boolean(header.getUint8(9) & ALPHA_FLAG || findPayload('tRNS')),
        profile: readProfile(findPayload('cICP'), findPayload('iCCP')),
        exifBytes: findPayload('eXIf') ?? readLegacyExif(chunks),
        xmpBytes: chunks.find(({ type, payload }) => type === 'iTXt' && hasText(payload, XMP_KEYWORD))?.payload,
    };
}

function computeCrc(bytes) {
    let crc = ~0;
    for (const byte of bytes) {
        crc ^= byte;
        for (let bit = 0; bit < 8; bit++) {
            crc = crc & 1 ? (crc >>> 1) ^ CRC_POLYNOMIAL : crc >>> 1;
        }
    }
    return ~crc;
}

function encodeChunk(type, ...parts) {
    const body = concatBytes([encodeText(type), ...parts]);
    return concatBytes([encodeUint32(body.length - type.length), body, encodeUint32(computeCrc(body))]);
}

function replaceMetadata(bytes, { exifBytes, iccBytes }) {
    const [header, ...imageChunks] = splitChunks(bytes).filter(({ type }) => IMAGE_CHUNK_TYPES.includes(type));
    return concatBytes([
        SIGNATURE,
        header.bytes,
        iccBytes ? encodeChunk('iCCP', encodeText('ICC profile\0\0'), zlibSync(iccBytes)) : [],
        exifBytes ? encodeChunk('eXIf', exifBytes) : [],
        ...imageChunks.map((chunk) => chunk.bytes),
    ]);
}

export const png = { hasSignature, parseFile, replaceMetadata };
