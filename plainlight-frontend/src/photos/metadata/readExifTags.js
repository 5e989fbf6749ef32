import { load as loadExif } from 'exifreader';
import mapValues from 'lodash/mapValues';
import omitBy from 'lodash/omitBy';
import { hasText } from '../../utilities/bytes';
import { EXIF_PREFIX } from './containers/jpeg';

// ExifReader's placeholder for a value whose offset lies outside the block.
const FAULTY_VALUE = '<faulty value>';

// Without this list, ExifReader copies every tag into an array, and a DNG's private data can be megabytes long.
const TAG_NAMES = [
    'ApertureValue',
    'Artist',
    'Copyright',
    'DateTimeDigitized',
    'DateTimeOriginal',
    'ExposureBiasValue',
    'ExposureTime',
    'FNumber',
    'FocalLength',
    'FocalLengthIn35mmFilm',
    'GPSLatitude',
    'GPSLatitudeRef',
    'GPSLongitude',
    'GPSLongitudeRef',
    'ISOSpeedRatings',
    'InteroperabilityIndex',
    'LensModel',
    'Make',
    'Model',
    'OffsetTimeDigitized',
    'OffsetTimeOriginal',
    'Orientation',
    'RecommendedExposureIndex',
    'ShutterSpeedValue',
    'SubSecTimeOriginal',
];

/** Reads EXIF values by tag name from a TIFF block, or from a whole DNG or HEIF file. */
export function readExifTags(exifBytes, tagNames = TAG_NAMES) {
    // Some PNG and WebP writers keep the prefix of the JPEG segment.
    const bytes = hasText(exifBytes, EXIF_PREFIX) ? exifBytes.subarray(EXIF_PREFIX.length) : exifBytes;
    try {
        const { exif } = loadExif(bytes, {
            expanded: true,
            computed: true,
            includeUnknown: true,
            includeTags: { exif: tagNames },
        });
        return omitBy(mapValues(exif, 'computed'), (value) => value === FAULTY_VALUE);
    } catch {
        // ExifReader throws for missing or malformed EXIF, and neither makes the photo unusable.
        return {};
    }
}
