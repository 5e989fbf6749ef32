import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import castArray from 'lodash/castArray';
import isUndefined from 'lodash/isUndefined';
import omitBy from 'lodash/omitBy';
import { assertFileSize, assertPixelCount } from './limits';
import { readHeader } from './readHeader';

const DATE_TIME_PATTERN = /^([12]\d{3})[:-](\d\d)[:-](\d\d)[ T](\d\d:\d\d:\d\d)/;
const UTC_OFFSET_PATTERN = /^[+-](0\d|1[0-4]):[0-5]\d$/;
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

function parseLocalTime(value) {
    const [, year, month, day, time] = DATE_TIME_PATTERN.exec(parseText(value)) ?? [];
    const localTime = `${year}-${month}-${day}T${time}`;
    return isValid(parseISO(localTime)) ? localTime : undefined;
}

function parseExif(tags) {
    const exif = {
        make: parseText(tags.Make),
        model: parseText(tags.Model),
        lens: parseText(tags.LensModel),
        focalMm: parsePositiveNumber(tags.FocalLength),
        focal35Mm: parsePositiveNumber(tags.FocalLengthIn35mmFilm),
        aperture: parsePositiveNumber(tags.FNumber),
        shutterS: parsePositiveNumber(tags.ExposureTime),
        iso: parseIsoSpeed(tags),
        evBias: parseNumber(tags.ExposureBiasValue),
        localTime: parseLocalTime(tags.DateTimeOriginal) ?? parseLocalTime(tags.DateTimeDigitized),
        utcOffset: UTC_OFFSET_PATTERN.exec(parseText(tags.OffsetTimeOriginal))?.[0],
        artist: parseText(tags.Artist),
        copyright: parseText(tags.Copyright),
    };
    return omitBy(exif, isUndefined);
}

/** Without `utcOffset`, the time is taken in the device's zone. The fraction of a second keeps a burst in order. */
function parseCapturedAt({ localTime, utcOffset = '' }, tags) {
    const [fraction] = /^\d{1,3}/.exec(parseText(tags.SubSecTimeOriginal)) ?? ['0'];
    return localTime ? parseISO(`${localTime}.${fraction}${utcOffset}`).toISOString() : null;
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

/** Returns the Photo fields that a file declares. Throws a UserError if it is empty, truncated, oversized or foreign. */
export function inspectPhoto(bytes) {
    assertFileSize(bytes.length);
    const { format, width, height, tags } = readHeader(bytes);
    assertPixelCount({ width, height });
    const exif = parseExif(tags);
    return { format, width, height, capturedAt: parseCapturedAt(exif, tags), ...parseLocation(tags), exif };
}
