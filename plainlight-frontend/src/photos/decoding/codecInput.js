// An input is `{bytes, format, orientation, profile}`: a file for the image codec, the EXIF orientation still to apply
// to the decoded pixels, and the profile that their values are in.
import { isSameProfile, SRGB, WORKING_PROFILES } from '../../engine/color/colorProfiles';
import { unlinkPreviews } from '../metadata/containers/dng';
import { readHeader } from '../metadata/readHeader';
import { stripMetadata } from '../metadata/writeMetadata';

// Codecs disagree about profiles and orientation. These formats reach the codec without either, so it returns the
// stored pixels on every platform and at every size.
const STRIPPED_FORMATS = ['jpeg', 'png', 'webp'];

/** Skia has no codec for these. The system's codecs return them upright, and in sRGB or Display P3. */
export const SYSTEM_DECODED_FORMATS = ['heif', 'avif'];

export function hasSkiaCodec(format) {
    return STRIPPED_FORMATS.includes(format);
}

/** Whether `imageCodec.decodeImage` returns the values of this input in its profile. Any other is transcoded first. */
export function canDecodeDirectly({ format, profile }) {
    if (SYSTEM_DECODED_FORMATS.includes(format)) {
        return Object.values(WORKING_PROFILES).some((workingProfile) => isSameProfile(profile, workingProfile));
    }
    return hasSkiaCodec(format);
}

export function createInput(bytes, { format, orientation, profile } = readHeader(bytes)) {
    const input = { bytes, format, orientation: 1, profile: profile ?? SRGB };
    if (STRIPPED_FORMATS.includes(format)) {
        return { ...input, bytes: stripMetadata(bytes), orientation };
    }
    return format === 'raw' ? { ...input, bytes: unlinkPreviews(bytes) } : input;
}

/** Returns the input for the JPEG preview in a DNG, which is stored in the sensor's orientation. */
export function createPreviewInput({ previewBytes, orientation }) {
    return createInput(previewBytes, { ...readHeader(previewBytes), orientation });
}

/** Returns the input for `transcodedBytes`, which the system's codecs made from `input`. */
export function createTranscodedInput(transcodedBytes, input) {
    const transcoded = createInput(transcodedBytes);
    const { orientation, profile } = STRIPPED_FORMATS.includes(input.format) ? input : transcoded;
    return { ...transcoded, orientation, profile };
}

/** CMYK and lookup-table profiles are converted by Skia's own codecs, which return sRGB for them. */
export function needsSkiaConversion({ format, profile }) {
    return profile === null && STRIPPED_FORMATS.includes(format);
}
