import { load as loadExif } from 'exifreader';
import mapValues from 'lodash/mapValues';
import omitBy from 'lodash/omitBy';
import { hasText } from '../../utilities/bytes';
import { SEGMENT_KINDS } from './containers/jpeg';

// ExifReader's placeholder for a value whose offset lies outside the block.
const FAULTY_VALUE = '<faulty value>';

// Without this list, ExifReader copies every tag into an array, and a DNG's private data can be megabytes long.
const TAG_NAMES = [
    'ApertureValue',
    'Artist',
    'Copyright',
    'DateTime',
    'DateTimeDigitized',
    'DateTimeOriginal',
    'ExposureBiasValue',
    'ExposureTime',
    'FNumber',
    'FocalLength',
    'FocalLengthIn35mmFilm',
    'GPSAltitude',
    'GPSAltitudeRef',
    'GPSLatitude',
    'GPSLatitudeRef',
    'GPSLongitude',
    'GPSLongitudeRef',
    'ISOSpeedRatings',
    'ImageDescription',
    'InteroperabilityIndex',
    'LensModel',
    'Make',
    'Model',
    'OffsetTime',
    'OffsetTimeDigitized',
    'OffsetTimeOriginal',
    'Orientation',
    'Rating',
    'RecommendedExposureIndex',
    'ShutterSpeedValue',
    'SubSecTime',
    'SubSecTimeDigitized',
    'SubSecTimeOriginal',
    'XPAuthor',
    'XPComment',
    'XPKeywords',
    'XPTitle',
];

/** Reads EXIF values by tag name from a TIFF block, or from a whole DNG or HEIF file. */
export function readExifTags(exifBytes, tagNames = TAG_NAMES) {
    // Some PNG and WebP writers keep the prefix of the JPEG segment.
    const { prefix } = SEGMENT_KINDS.exif;
    const bytes = hasText(exifBytes, prefix) ? exifBytes.subarray(prefix.length) : exifBytes;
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
