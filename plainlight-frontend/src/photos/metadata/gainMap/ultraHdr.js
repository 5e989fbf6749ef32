// An HDR JPEG is two JPEGs in one file: the SDR image, whose Multi-Picture Format (MPF) index locates the second one,
// and the gain map. Android's "Ultra HDR Image Format" and ISO 21496-1 each define metadata for both.
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';
import { createView, encodeText, encodeUint32, readText } from '../../../utilities/bytes';
import { formatXmp, formatXmpPacket } from '../../../utilities/xmp';
import { encodeSegment, findPayloads, hasKind, joinSegments, SEGMENT_KINDS, splitSegments } from '../containers/jpeg';
import { isLittleEndian, openDirectory } from '../containers/tiffDirectory';
import { encodeTiff } from '../encodeTiff';
import {
    encodeIsoMetadata,
    formatContainerDescription,
    formatGainMapDescription,
    ISO_VERSION_BYTES,
} from './gainMapMetadata';

const MPF_TAGS = { version: 0xb000, imageCount: 0xb001, entries: 0xb002 };
const MPF_ENTRY_LENGTH = 16;
const PRIMARY_IMAGE_TYPE = 0x030000;
const SOI_LENGTH = 2;

/** Returns the bytes of each image that follows the primary one. */
export function listSecondaryImages(bytes) {
    const [index] = findPayloads(splitSegments(bytes).metadataSegments, SEGMENT_KINDS.multiPicture);
    const entries = index && openDirectory(index).findEntry(MPF_TAGS.entries);
    if (!entries) {
        return [];
    }
    const readUint32 = (offset) => createView(index).getUint32(offset, isLittleEndian(index));
    return times((entries.end - entries.start) / MPF_ENTRY_LENGTH - 1, (position) => {
        const entryOffset = entries.start + (position + 1) * MPF_ENTRY_LENGTH;
        // Offsets count from the start of the index.
        const start = index.byteOffset - bytes.byteOffset + readUint32(entryOffset + 8);
        return bytes.subarray(start, start + readUint32(entryOffset + 4));
    });
}

function encodeMpfIndex({ primaryLength = 0, mapLength = 0, mapOffset = 0 }) {
    return encodeTiff([
        [MPF_TAGS.version, 'opaque', encodeText('0100')],
        [MPF_TAGS.imageCount, 'long', 2],
        [MPF_TAGS.entries, 'opaque', encodeUint32(PRIMARY_IMAGE_TYPE, primaryLength, 0, 0, 0, mapLength, mapOffset, 0)],
    ]);
}

function encodeGainMapImage({ bytes, metadata }) {
    return joinSegments(splitSegments(bytes), [
        encodeSegment(SEGMENT_KINDS.xmp, encodeText(formatXmp(formatGainMapDescription(metadata)))),
        encodeSegment(SEGMENT_KINDS.isoGainMap, encodeIsoMetadata(metadata)),
    ]);
}

/** Returns the JPEG `bytes` as an Ultra HDR file. `gainMap` is `{bytes, metadata}`, whose `bytes` are a JPEG too. */
export function appendGainMap(bytes, gainMap) {
    const mapBytes = encodeGainMapImage(gainMap);
    const { metadataSegments, ...image } = splitSegments(bytes);
    const [xmpBytes] = findPayloads(metadataSegments, SEGMENT_KINDS.xmp);
    const xmpText = (xmpBytes ? readText(xmpBytes) : formatXmpPacket('')).replace(
        '</rdf:RDF>',
        `${formatContainerDescription(mapBytes.length)}</rdf:RDF>`,
    );
    const leadingSegments = [
        ...metadataSegments.filter((segment) => !hasKind(segment, SEGMENT_KINDS.xmp)).map((segment) => segment.bytes),
        encodeSegment(SEGMENT_KINDS.xmp, encodeText(xmpText)),
        encodeSegment(SEGMENT_KINDS.isoGainMap, ISO_VERSION_BYTES),
        encodeSegment(SEGMENT_KINDS.multiPicture, encodeMpfIndex({})),
    ];
    const file = joinSegments(image, leadingSegments, mapBytes);

    // The index holds the length of the image that holds it, so it is filled in last.
    const primaryLength = file.length - mapBytes.length;
    const indexOffset = SOI_LENGTH + sumBy(leadingSegments, 'length') - encodeMpfIndex({}).length;
    file.set(
        encodeMpfIndex({ primaryLength, mapLength: mapBytes.length, mapOffset: primaryLength - indexOffset }),
        indexOffset,
    );
    return file;
}
