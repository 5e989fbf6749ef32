import castArray from 'lodash/castArray';
import isUndefined from 'lodash/isUndefined';
import omitBy from 'lodash/omitBy';
import { assertFileSize, assertPixelCount } from './limits';
import { parseCaptureTime } from './parseCaptureTime';
import { readHeader } from './readHeader';

// ISOSpeedRatings is a 16-bit field, and saturates at this value.
const SATURATED_ISO = 0xffff;

function parseText(value) {
    const [text] = castArray(value);
    return (typeof text === 'string' && text.trim()) || undefined;
}

function parseNumber(value) {
    const [number] = castArray(value);
    return Number.isFinite(number) ? number : undefined;
}

/** Cameras write 0 for a value that they do not know, such as a manual lens's aperture. */
function parsePositiveNumber(value) {
    return parseNumber(value) > 0 ? parseNumber(value) : undefined;
}

function parseIsoSpeed(tags) {
    const iso = parsePositiveNumber(tags.ISOSpeedRatings);
    return iso < SATURATED_ISO ? iso : (parsePositiveNumber(tags.RecommendedExposureIndex) ?? iso);
}

/** Some cameras give the aperture and shutter speed only in APEX units, which are logarithmic. */
function parseApexValue(value, base) {
    return parseNumber(value) ? parsePositiveNumber(base ** parseNumber(value)) : undefined;
}

function parseExif(tags, { localTime, utcOffset }) {
    const exif = {
        make: parseText(tags.Make),
        model: parseText(tags.Model),
        lens: parseText(tags.LensModel),
        focalMm: parsePositiveNumber(tags.FocalLength),
        focal35Mm: parsePositiveNumber(tags.FocalLengthIn35mmFilm),
        aperture: parsePositiveNumber(tags.FNumber) ?? parseApexValue(tags.ApertureValue, Math.SQRT2),
        shutterS: parsePositiveNumber(tags.ExposureTime) ?? parseApexValue(tags.ShutterSpeedValue, 0.5),
        iso: parseIsoSpeed(tags),
        evBias: parseNumber(tags.ExposureBiasValue),
        localTime,
        utcOffset,
        artist: parseText(tags.Artist),
        copyright: parseText(tags.Copyright),
    };
    return omitBy(exif, isUndefined);
}

function parseDegrees(value, isNegative) {
    const [degrees, minutes, seconds] = castArray(value);
    return (parseNumber(degrees) + (minutes ?? 0) / 60 + (seconds ?? 0) / 3600) * (isNegative ? -1 : 1);
}

/** Phones without a fix write 0,0 or empty values. Both count as no location. */
export function parseLocation(tags) {
    const lat = parseDegrees(tags.GPSLatitude, tags.GPSLatitudeRef === 'S');
    const lon = parseDegrees(tags.GPSLongitude, tags.GPSLongitudeRef === 'W');
    const isKnown = Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
    return isKnown ? { lat, lon } : { lat: null, lon: null };
}

/**
 * Returns the Photo fields that a file declares. Throws a UserError if it is empty, truncated, oversized or foreign.
 */
export function inspectPhoto(bytes) {
    assertFileSize(bytes.length);
    const { format, width, height, tags } = readHeader(bytes);
    assertPixelCount({ width, height });
    const { capturedAt, ...cameraTime } = parseCaptureTime(tags);
    return { format, width, height, capturedAt, ...parseLocation(tags), exif: parseExif(tags, cameraTime) };
}
