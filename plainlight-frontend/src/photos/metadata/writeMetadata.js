import { WORKING_PROFILES } from '../../engine/color/colorProfiles';
import { encodeIccProfile } from '../../engine/color/encodeIccProfile';
import { findContainer } from './containers/findContainer';
import { encodeExif, encodeOrientationExif } from './encodeExif';

function replaceMetadata(bytes, metadata) {
    return findContainer(bytes).replaceMetadata(bytes, metadata);
}

/**
 * Replaces the metadata of a JPEG or PNG with the EXIF of `photo` and the ICC profile of `colorSpace`.
 * `photo` is null for a layout of several photos.
 */
export function writeMetadata(bytes, { photo, width, height, colorSpace, keepLocation }) {
    return replaceMetadata(bytes, {
        exifBytes: encodeExif({ photo: photo ?? { exif: {} }, width, height, colorSpace, keepLocation }),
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
