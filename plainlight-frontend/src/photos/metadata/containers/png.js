import crc32 from 'crc-32';
import { unzlibSync, zlibSync } from 'fflate';
import { getCicpProfile } from '../../../engine/color/cicpProfile';
import { parseIccProfile } from '../../../engine/color/parseIccProfile';
import { yieldToEventLoop } from '../../../utilities/abort';
import { concatBytes, createView, encodeText, encodeUint32, readText } from '../../../utilities/bytes';
import { assertWithinFile, createUndecodableError } from '../fileErrors';

const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const IMAGE_CHUNK_TYPES = ['IHDR', 'PLTE', 'tRNS', 'IDAT', 'IEND'];
const CRITICAL_CHUNK_TYPES = ['IHDR', 'PLTE', 'IDAT'];
const TEXT_CHUNK_TYPES = ['tEXt', 'zTXt', 'iTXt'];
const XMP_KEYWORD = /^XML:com\.adobe\.xmp\0/;
const LEGACY_XMP_KEYWORD = /^Raw profile type xmp\0/;
const LEGACY_EXIF_KEYWORD = /^Raw profile type (exif|APP1)\0/;
const LEGACY_IPTC_KEYWORD = /^Raw profile type (iptc|8bim)\0/;
const ALPHA_FLAG = 4;
// The bytes that are checksummed between two turns of the event loop.
const CRC_SLICE_LENGTH = 2 ** 20;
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

/** Returns no bytes for a damaged stream, because the pixels beside it are still usable. */
function inflateMetadata(stream) {
    try {
        return unzlibSync(stream, { out: new Uint8Array(MAX_INFLATED_LENGTH) });
    } catch {
        return new Uint8Array();
    }
}

function skipString(bytes) {
    return bytes.subarray(bytes.indexOf(0) + 1);
}

/** Returns the content of a tEXt, zTXt, iTXt or iCCP chunk, which follows a null-terminated keyword. */
function readChunkContent({ type, payload }) {
    const body = skipString(payload);
    if (type === 'iTXt') {
        // A compression flag and method, a language tag and a translated keyword come first.
        const content = skipString(skipString(body.subarray(2)));
        return body[0] ? inflateMetadata(content) : content;
    }
    return type === 'tEXt' ? body : inflateMetadata(body.subarray(1));
}

function findTextContent(chunks, keywordPattern) {
    const chunk = chunks.find(
        ({ type, payload }) => TEXT_CHUNK_TYPES.includes(type) && keywordPattern.test(readText(payload, 0, 32)),
    );
    return chunk && readChunkContent(chunk);
}

/** ImageMagick, GIMP and darktable store metadata as text: a name line, a length line, then lines of hexadecimal. */
function readLegacyMetadata(chunks, keywordPattern) {
    const content = findTextContent(chunks, keywordPattern);
    const digitPairs = content && readText(content).split('\n').slice(3).join('').match(/../g);
    return digitPairs && Uint8Array.from(digitPairs, (digits) => parseInt(digits, 16));
}

function readProfile(cicpPayload, iccChunk) {
    if (cicpPayload) {
        return getCicpProfile(cicpPayload[0], cicpPayload[1]);
    }
    return iccChunk && parseIccProfile(readChunkContent(iccChunk));
}

function parseFile(bytes) {
    const chunks = splitChunks(bytes);
    const findChunk = (type) => chunks.find((chunk) => chunk.type === type);
    const findPayload = (type) => findChunk(type)?.payload;
    const header = createView(findPayload('IHDR'));
    return {
        format: 'png',
        width: header.getUint32(0),
        height: header.getUint32(4),
        hasAlpha: Boolean(header.getUint8(9) & ALPHA_FLAG || findPayload('tRNS')),
        profile: readProfile(findPayload('cICP'), findChunk('iCCP')),
        exifBytes: findPayload('eXIf') ?? readLegacyMetadata(chunks, LEGACY_EXIF_KEYWORD),
        iptcBytes: readLegacyMetadata(chunks, LEGACY_IPTC_KEYWORD),
        xmpBytes: findTextContent(chunks, XMP_KEYWORD) ?? readLegacyMetadata(chunks, LEGACY_XMP_KEYWORD),
    };
}

/** Rejects if the pixels are damaged. Like viewers, it accepts a wrong CRC on any other chunk. */
async function verifyChecksums(bytes) {
    let byteCountSinceYield = 0;
    for (const chunk of splitChunks(bytes).filter(({ type }) => CRITICAL_CHUNK_TYPES.includes(type))) {
        const body = chunk.bytes.subarray(4, -4);
        let crc = 0;
        for (let offset = 0; offset < body.length; offset += CRC_SLICE_LENGTH) {
            const slice = body.subarray(offset, offset + CRC_SLICE_LENGTH);
            crc = crc32.buf(slice, crc);
            byteCountSinceYield += slice.length;
            if (byteCountSinceYield >= CRC_SLICE_LENGTH) {
                byteCountSinceYield = 0;
                await yieldToEventLoop();
            }
        }
        if (crc !== createView(chunk.bytes).getInt32(chunk.bytes.length - 4)) {
            throw createUndecodableError(new Error(`CRC mismatch in the ${chunk.type} chunk`));
        }
    }
}

function encodeChunk(type, ...parts) {
    const body = concatBytes([encodeText(type), ...parts]);
    return concatBytes([encodeUint32(body.length - type.length), body, encodeUint32(crc32.buf(body))]);
}

function replaceMetadata(bytes, { exifBytes, xmpBytes, iccBytes }) {
    const [header, ...imageChunks] = splitChunks(bytes).filter(({ type }) => IMAGE_CHUNK_TYPES.includes(type));
    return concatBytes([
        SIGNATURE,
        header.bytes,
        iccBytes ? encodeChunk('iCCP', encodeText('ICC profile\0\0'), zlibSync(iccBytes)) : [],
        exifBytes ? encodeChunk('eXIf', exifBytes) : [],
        xmpBytes ? encodeChunk('iTXt', encodeText('XML:com.adobe.xmp\0\0\0\0\0'), xmpBytes) : [],
        ...imageChunks.map((chunk) => chunk.bytes),
    ]);
}

export const png = { hasSignature, parseFile, replaceMetadata, verifyChecksums };
