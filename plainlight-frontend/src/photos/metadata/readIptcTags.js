// IPTC's Information Interchange Model: a list of datasets, which a JPEG wraps in Photoshop's image resources.
import { createView, hasText, readText } from '../../utilities/bytes';

const RESOURCE_SIGNATURE = '8BIM';
const IPTC_RESOURCE_ID = 0x0404;
const DATASET_MARKER = 0x1c;
const DATASET_HEADER_LENGTH = 5;
const APPLICATION_RECORD = 2;
const TAG_NAMES = {
    5: 'ObjectName',
    25: 'Keywords',
    55: 'DateCreated',
    60: 'TimeCreated',
    62: 'DigitalCreationDate',
    63: 'DigitalCreationTime',
    80: 'Byline',
    90: 'City',
    92: 'Sublocation',
    95: 'ProvinceState',
    101: 'CountryName',
    105: 'Headline',
    116: 'CopyrightNotice',
    120: 'Caption',
};

function roundUpToEven(length) {
    return length + (length % 2);
}

/** A resource is its signature, id, name and length, then its data. The name and the data are padded to even lengths. */
function findDatasets(bytes) {
    const view = createView(bytes);
    let offset = 0;
    while (hasText(bytes, RESOURCE_SIGNATURE, offset)) {
        const start = offset + 10 + roundUpToEven((bytes[offset + 6] ?? 0) + 1);
        const length = start <= bytes.length ? view.getUint32(start - 4) : 0;
        if (length > 0 && view.getUint16(offset + 4) === IPTC_RESOURCE_ID) {
            return bytes.subarray(start, start + length);
        }
        offset = start + roundUpToEven(length);
    }
    return bytes.subarray(offset);
}

/** Many writers use UTF-8 without declaring it, so the declaration is ignored, and any other text is Latin-1. */
function decodeValue(bytes) {
    const text = readText(bytes);
    return text.includes('\uFFFD') ? Array.from(bytes, (byte) => String.fromCharCode(byte)).join('') : text;
}

/** Returns an array of texts for each tag name. It stops at the first damaged dataset. */
export function readIptcTags(iptcBytes) {
    const bytes = findDatasets(iptcBytes);
    const tags = {};
    let offset = 0;
    while (bytes[offset] === DATASET_MARKER && offset + DATASET_HEADER_LENGTH <= bytes.length) {
        const start = offset + DATASET_HEADER_LENGTH;
        const end = start + createView(bytes).getUint16(offset + 3);
        const name = bytes[offset + 1] === APPLICATION_RECORD && TAG_NAMES[bytes[offset + 2]];
        if (name && end <= bytes.length) {
            tags[name] ??= [];
            tags[name].push(decodeValue(bytes.subarray(start, end)));
        }
        offset = end;
    }
    return tags;
}
