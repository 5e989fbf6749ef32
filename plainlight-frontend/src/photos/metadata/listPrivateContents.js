import { createView, findTextOffsets, hasText, readText } from '../../utilities/bytes';
import { inspectPhoto } from './inspectPhoto';
import { readExifTags } from './readExifTags';
import { readHeader } from './readHeader';

const DNG_SERIAL_NUMBER_TAG = 0xc62f;
// These makers store the serial number of the body or lens inside their proprietary MakerNote.
const MAKERS_WITH_SERIAL_IN_NOTE = /canon|fujifilm|leica|nikon|olympus|om digital|panasonic|pentax|ricoh|sigma|sony/i;
const SAMSUNG_VIDEO_TYPE = 0x0a30;
const SAMSUNG_ENTRY_LENGTH = 12;
const VIDEO_BRAND = /^(mp4|iso|qt )/;
// Each appended or auxiliary image of these formats has an XMP packet of its own.
const MULTI_IMAGE_FORMATS = ['jpeg', 'heif', 'avif'];
// Each matches a property with a value, written as an attribute or as an element.
const XMP_LOCATION = /:(GPSLatitude|City|Location|Sublocation)(=["'][^"']|>\s*[^<\s])/i;
const XMP_MOTION_VIDEO = /(MotionPhoto|MicroVideo)(=["']|>)1/;

/** Returns the text of every XMP packet in `bytes`. */
function readXmpPackets(bytes) {
    const endOffsets = findTextOffsets(bytes, '</rdf:RDF');
    const packets = findTextOffsets(bytes, '<rdf:RDF').map((start) => {
        const end = endOffsets.find((offset) => offset > start) ?? start;
        return readText(bytes.subarray(start, end));
    });
    return packets.join('');
}

/** Some phones append an MP4 file to a JPEG without declaring it. */
function hasAppendedVideo(bytes, { format }) {
    const isVideoHeader = (offset) => VIDEO_BRAND.test(readText(bytes, offset + 4, 4));
    return format === 'jpeg' && findTextOffsets(bytes, 'ftyp').some(isVideoHeader);
}

/** Samsung's trailer ends with a header, a list of entries, the length of both, and "SEFT". */
function hasSamsungVideo(bytes) {
    const view = createView(bytes);
    const end = bytes.length - 8;
    const start = end - view.getUint32(end, true);
    if (!hasText(bytes, 'SEFT', end + 4) || start < 0) {
        return false;
    }
    for (let offset = end - SAMSUNG_ENTRY_LENGTH; offset > start; offset -= SAMSUNG_ENTRY_LENGTH) {
        if (view.getUint16(offset + 2, true) === SAMSUNG_VIDEO_TYPE) {
            return true;
        }
    }
    return false;
}

function hasExifSerialNumbers({ exifBytes, tags }) {
    const tagNames = ['BodySerialNumber', 'LensSerialNumber', DNG_SERIAL_NUMBER_TAG];
    if (MAKERS_WITH_SERIAL_IN_NOTE.test(tags.Make)) {
        tagNames.push('MakerNote');
    }
    return Boolean(exifBytes) && Object.values(readExifTags(exifBytes, tagNames)).some((value) => value?.length > 0);
}

/** Lists which of 'location', 'description', 'serialNumbers' and 'motionVideo' a file would reveal if shared. */
export function listPrivateContents(bytes) {
    const header = readHeader(bytes);
    const { lat, exif } = inspectPhoto(bytes);
    const xmpBytes = MULTI_IMAGE_FORMATS.includes(header.format) ? bytes : header.xmpBytes;
    const xmp = xmpBytes ? readXmpPackets(xmpBytes) : '';
    const contents = {
        location: lat !== null || exif.place || XMP_LOCATION.test(xmp),
        description: exif.title || exif.caption || exif.keywords,
        serialNumbers: hasExifSerialNumbers(header) || /SerialNumber/.test(xmp),
        motionVideo:
            header.hasVideo || XMP_MOTION_VIDEO.test(xmp) || hasSamsungVideo(bytes) || hasAppendedVideo(bytes, header),
    };
    return Object.keys(contents).filter((key) => contents[key]);
}
