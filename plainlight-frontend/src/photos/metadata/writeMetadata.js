import omit from 'lodash/omit';
import { WORKING_PROFILES } from '../../engine/color/colorProfiles';
import { encodeIccProfile } from '../../engine/color/encodeIccProfile';
import { findContainer } from './containers/findContainer';
import { encodeExif, encodeOrientationExif } from './encodeExif';
import { encodeXmpTags } from './xmpTags';

const PRIVATE_EXIF_FIELDS = ['title', 'caption', 'keywords', 'rating', 'place'];

function replaceMetadata(bytes, metadata) {
    return findContainer(bytes).replaceMetadata(bytes, metadata);
}

/** Any text that a person wrote about a photo may name its place, so only the credit stays. */
function omitPrivateFields({ capturedAt, exif }) {
    return { capturedAt, exif: omit(exif, PRIVATE_EXIF_FIELDS) };
}

/**
 * Replaces the metadata of a JPEG or PNG with the EXIF and XMP of `photo` and the ICC profile of `colorSpace`. Only
 * with `keepLocation` does it write the coordinates and PRIVATE_EXIF_FIELDS.
 */
export function writeMetadata(bytes, { photo, width, height, colorSpace, keepLocation }) {
    const writtenPhoto = keepLocation ? photo : omitPrivateFields(photo);
    return replaceMetadata(bytes, {
        exifBytes: encodeExif({ photo: writtenPhoto, width, height, colorSpace }),
        xmpBytes: encodeXmpTags(writtenPhoto.exif),
        iccBytes: encodeIccProfile(WORKING_PROFILES[colorSpace]),
    });
}

/** Removes all metadata from a JPEG, PNG or WebP. A JPEG or PNG then gets the `orientation` and `profile`, if given. */
export function stripMetadata(bytes, { orientation, profile } = {}) {
    return replaceMetadata(bytes, {
        exifBytes: orientation && encodeOrientationExif(orientation),
        iccBytes: profile && encodeIccProfile(profile),
    });
}
