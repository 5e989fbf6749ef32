import { ADOBE_RGB, SRGB } from '../../engine/color/colorProfiles';
import { getUprightSize, ORIENTATIONS } from '../../engine/orientation';
import { UserError } from '../../utilities/UserError';
import { findContainer } from './containers/findContainer';
import { createUndecodableError } from './fileErrors';
import { readExifTags } from './readExifTags';

// Cameras set to Adobe RGB embed no profile. They write this DCF interoperability index instead.
const ADOBE_RGB_INDEX = 'R03';

function parseContainer(bytes) {
    try {
        const parsed = findContainer(bytes).parseFile(bytes);
        if (![parsed.width, parsed.height].every((length) => Number.isInteger(length) && length > 0)) {
            throw new RangeError(`Invalid image size ${parsed.width}x${parsed.height}`);
        }
        return parsed;
    } catch (error) {
        throw error instanceof UserError ? error : createUndecodableError(error);
    }
}

/**
 * Reads what a file declares without decoding its pixels, or throws a UserError. The result has:
 * - `format`, and the upright `width` and `height`
 * - `orientation`: the EXIF orientation that makes the decoded pixels upright
 * - `profile`: null where a matrix and curves cannot describe the colors, as for CMYK
 * - `tags`: EXIF values by name
 * - where the format has them, `hasAlpha`, `hasVideo`, and the main image's `exifBytes`, `iptcBytes` and `xmpBytes`
 * - for a DNG, `sensorCrop`, `previewBytes` and `hasLeadingPreview`
 */
export function readHeader(bytes) {
    const parsed = parseContainer(bytes);
    const tags = parsed.exifBytes ? readExifTags(parsed.exifBytes) : {};
    const isAdobeRgb = parsed.format === 'jpeg' && tags.InteroperabilityIndex === ADOBE_RGB_INDEX;
    const {
        orientation = ORIENTATIONS.includes(tags.Orientation) ? tags.Orientation : 1,
        profile = isAdobeRgb ? ADOBE_RGB : SRGB,
    } = parsed;
    return { ...parsed, ...getUprightSize(parsed, orientation), orientation, profile, tags };
}
