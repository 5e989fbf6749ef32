import { createView, hasText, readText } from '../../utilities/bytes';
import { parseLocation } from './inspectPhoto';
import { readExifTags } from './readExifTags';
import { readHeader } from './readHeader';

const DNG_SERIAL_NUMBER_TAG = 0xc62f;
// These makers store the serial number of the body or lens inside their proprietary MakerNote.
const MAKERS_WITH_SERIAL_IN_NOTE = /canon|fujifilm|leica|nikon|olympus|om digital|panasonic|pentax|ricoh|sigma|sony/i;
const SAMSUNG_VIDEO_TYPE = 0x0a30;
const SAMSUNG_ENTRY_LENGTH = 12;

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

/** Lists which of 'location', 'serialNumbers' and 'motionVideo' an original file would reveal if shared. */
export function listPrivateContents(bytes) {
    const header = readHeader(bytes);
    const xmp = header.xmpBytes ? readText(header.xmpBytes) : '';
    const contents = {
        location: parseLocation(header.tags).lat !== null || /GPSLatitude/i.test(xmp),
        serialNumbers: hasExifSerialNumbers(header) || /SerialNumber/.test(xmp),
        motionVideo: header.hasVideo || /(MotionPhoto|MicroVideo)(=["']|>)1/.test(xmp) || hasSamsungVideo(bytes),
    };
    return Object.keys(contents).filter((key) => contents[key]);
}
