// Programs keep the same facts in EXIF, XMP or IPTC. EXIF has priority for what the camera measured, and XMP for what
// people typed, because an editor that cannot encode their text in the other two leaves those out of date.
import castArray from 'lodash/castArray';
import chunk from 'lodash/chunk';
import compact from 'lodash/compact';
import isEmpty from 'lodash/isEmpty';
import isUndefined from 'lodash/isUndefined';
import omitBy from 'lodash/omitBy';
import uniq from 'lodash/uniq';
import { assertFileSize, assertPixelCount } from './fileErrors';
import { findGainMap } from './gainMap/findGainMap';
import { parseCaptureTime } from './parseCaptureTime';
import { readHeader } from './readHeader';
import { readIptcTags } from './readIptcTags';
import { readXmpTags } from './xmpTags';

/** Raise this when `inspectPhoto` reads more, and the library reads its older originals again. */
export const METADATA_VERSION = 2;

// ISOSpeedRatings is a 16-bit field, and saturates at this value.
const SATURATED_ISO = 0xffff;
const RATINGS = [-1, 1, 2, 3, 4, 5];
// What cameras write in place of a caption: their brand, a folder, or the code of a shooting mode.
const PLACEHOLDER_CAPTION =
    /^(<?(\w+ )?(DIGITAL (STILL )?CAMERA|CAMERA PICTURES)>?|SONY DSC|Exif_JPEG_\w+|DCIM[\\/].*|default|cof|dav|hdr|mde|ptr|rhdr|sdr|smart)$/;
// Degrees, minutes and optional seconds before the hemisphere, as in "48,51.5N".
const XMP_COORDINATE = /^(-?[\d.]+)(?:,([\d.]+))?(?:,([\d.]+))?\s*([NSEW]?)$/;

function parseText(value) {
    const [text] = castArray(value);
    return (typeof text === 'string' && text.replace(/\0/g, '').trim()) || undefined;
}

/** Windows stores its fields as UTF-16 in tags of bytes. */
function decodeWindowsText(value) {
    const codeUnits = chunk(castArray(value ?? []), 2).map(([low, high]) => low | (high << 8));
    return codeUnits.map((codeUnit) => String.fromCharCode(codeUnit)).join('');
}

function findText(...values) {
    return values.map(parseText).find(Boolean);
}

function findTextList(...values) {
    return values.map((value) => uniq(compact(castArray(value).map(parseText)))).find((texts) => texts.length > 0);
}

/** XMP holds a number as text, which may be a fraction. */
function parseNumber(value) {
    const [first] = castArray(value);
    const [numerator, denominator = 1] = typeof first === 'string' ? first.split('/').map(Number.parseFloat) : [first];
    return Number.isFinite(numerator) && denominator > 0 ? numerator / denominator : undefined;
}

/** Cameras write 0 for a value that they do not know, such as a manual lens's aperture. */
function parsePositiveNumber(value) {
    const number = parseNumber(value);
    return number > 0 && number < Infinity ? number : undefined;
}

function parseIsoSpeed(tags) {
    const iso = parsePositiveNumber(tags.ISOSpeedRatings ?? tags.PhotographicSensitivity);
    return iso < SATURATED_ISO ? iso : (parsePositiveNumber(tags.RecommendedExposureIndex) ?? iso);
}

/** Some cameras give the aperture and shutter speed only in APEX units, which are logarithmic. */
function parseApexValue(value, base) {
    return parseNumber(value) ? parsePositiveNumber(base ** parseNumber(value)) : undefined;
}

/** A GPSAltitudeRef of 1 means below sea level. */
function parseAltitude({ GPSAltitude, GPSAltitudeRef }) {
    const meters = parsePositiveNumber(GPSAltitude);
    return meters && parseNumber(GPSAltitudeRef) === 1 ? -meters : meters;
}

function parseCameraFields({ tags: exifTags, xmp }) {
    // XMP names its copies of EXIF tags as EXIF does.
    const tags = { ...xmp.tiff, ...xmp.exif, ...xmp.exifEX, ...exifTags };
    return {
        make: parseText(tags.Make),
        model: parseText(tags.Model),
        lens: findText(tags.LensModel, xmp.exifEX.LensModel, xmp.aux.Lens),
        focalMm: parsePositiveNumber(tags.FocalLength),
        focal35Mm: parsePositiveNumber(tags.FocalLengthIn35mmFilm),
        aperture: parsePositiveNumber(tags.FNumber) ?? parseApexValue(tags.ApertureValue, Math.SQRT2),
        shutterS: parsePositiveNumber(tags.ExposureTime) ?? parseApexValue(tags.ShutterSpeedValue, 0.5),
        iso: parseIsoSpeed(tags),
        evBias: parseNumber(tags.ExposureBiasValue),
        altitudeM: parseAltitude(tags),
    };
}

function parsePlace({ xmp, iptc }) {
    const names = {
        sublocation: findText(xmp.Iptc4xmpCore.Location, iptc.Sublocation),
        city: findText(xmp.photoshop.City, iptc.City),
        state: findText(xmp.photoshop.State, iptc.ProvinceState),
        country: findText(xmp.photoshop.Country, iptc.CountryName),
    };
    const place = omitBy(names, isUndefined);
    return isEmpty(place) ? undefined : place;
}

function isPlaceholderCaption(text, { Make, Model }) {
    return (
        PLACEHOLDER_CAPTION.test(text) ||
        [Make, Model].some((name) => parseText(name)?.toLowerCase() === text.toLowerCase())
    );
}

function parseDescriptiveFields({ tags, xmp, iptc }) {
    const captions = [xmp.dc.description, iptc.Caption, tags.ImageDescription, decodeWindowsText(tags.XPComment)];
    const ratings = [xmp.xmp.Rating, tags.Rating].map((value) => Math.round(parseNumber(value)));
    return {
        artist: findTextList(xmp.dc.creator, tags.Artist, iptc.Byline, decodeWindowsText(tags.XPAuthor))?.join('; '),
        copyright: findText(xmp.dc.rights, tags.Copyright, iptc.CopyrightNotice),
        title: findText(
            xmp.dc.title,
            iptc.ObjectName,
            decodeWindowsText(tags.XPTitle),
            xmp.photoshop.Headline,
            iptc.Headline,
        ),
        caption: captions.map(parseText).find((text) => text && !isPlaceholderCaption(text, tags)),
        keywords: findTextList(xmp.dc.subject, iptc.Keywords, decodeWindowsText(tags.XPKeywords).split(';')),
        rating: ratings.find((rating) => RATINGS.includes(rating)),
        place: parsePlace({ xmp, iptc }),
    };
}

function parseDegrees(value, hemisphere) {
    const [degrees, minutes = 0, seconds = 0] = castArray(value).map(parseNumber);
    return (degrees + minutes / 60 + seconds / 3600) * (['S', 'W'].includes(hemisphere) ? -1 : 1);
}

function parseXmpDegrees(value) {
    const [, degrees, minutes, seconds, hemisphere] = XMP_COORDINATE.exec(parseText(value)) ?? [];
    return parseDegrees([degrees, minutes, seconds], hemisphere);
}

/** Phones without a fix write 0,0 or empty values. Both count as no location. */
function parseLocation({ tags, xmp }) {
    const locations = [
        {
            lat: parseDegrees(tags.GPSLatitude, tags.GPSLatitudeRef),
            lon: parseDegrees(tags.GPSLongitude, tags.GPSLongitudeRef),
        },
        { lat: parseXmpDegrees(xmp.exif.GPSLatitude), lon: parseXmpDegrees(xmp.exif.GPSLongitude) },
    ];
    const isKnown = ({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
    return locations.find(isKnown) ?? { lat: null, lon: null };
}

/**
 * Returns the Photo fields that a file declares. `fileName` may date a file that does not. Throws a UserError if the
 * file is empty, truncated, oversized or unsupported.
 */
export function inspectPhoto(bytes, fileName) {
    assertFileSize(bytes.length);
    const header = readHeader(bytes);
    const { format, width, height, tags, xmpBytes, iptcBytes } = header;
    assertPixelCount({ width, height });
    const sources = { tags, xmp: readXmpTags(xmpBytes), iptc: iptcBytes ? readIptcTags(iptcBytes) : {} };
    const { capturedAt = null, ...cameraTime } = parseCaptureTime(sources, fileName) ?? {};
    return {
        format,
        width,
        height,
        capturedAt,
        ...parseLocation(sources),
        exif: omitBy({ ...parseCameraFields(sources), ...cameraTime, ...parseDescriptiveFields(sources) }, isUndefined),
        isHdr: findGainMap(bytes, header) !== null,
        metadataVersion: METADATA_VERSION,
    };
}
