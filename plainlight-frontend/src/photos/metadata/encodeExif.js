// An export's EXIF is built from the Photo record and never copied from the original, so no unlisted tag can leak.
import { encodeText } from '../../utilities/bytes';
import { encodeTiff } from './encodeTiff';

export const TAGS = {
    gpsVersion: 0x0000,
    gpsLatitudeRef: 0x0001,
    gpsLatitude: 0x0002,
    gpsLongitudeRef: 0x0003,
    gpsLongitude: 0x0004,
    gpsAltitudeRef: 0x0005,
    gpsAltitude: 0x0006,
    imageWidth: 0x0100,
    imageHeight: 0x0101,
    imageDescription: 0x010e,
    make: 0x010f,
    model: 0x0110,
    orientation: 0x0112,
    xResolution: 0x011a,
    yResolution: 0x011b,
    resolutionUnit: 0x0128,
    software: 0x0131,
    artist: 0x013b,
    thumbnailOffset: 0x0201,
    thumbnailLength: 0x0202,
    yCbCrPositioning: 0x0213,
    copyright: 0x8298,
    exposureTime: 0x829a,
    fNumber: 0x829d,
    exifDirectory: 0x8769,
    gpsDirectory: 0x8825,
    iso: 0x8827,
    recommendedExposureIndex: 0x8832,
    exifVersion: 0x9000,
    dateTimeOriginal: 0x9003,
    offsetTimeOriginal: 0x9011,
    componentsConfiguration: 0x9101,
    exposureBias: 0x9204,
    focalLength: 0x920a,
    subSecTimeOriginal: 0x9291,
    flashpixVersion: 0xa000,
    colorSpace: 0xa001,
    pixelWidth: 0xa002,
    pixelHeight: 0xa003,
    focalLength35Mm: 0xa405,
    lensModel: 0xa434,
};
export const UPRIGHT_ORIENTATION = 1;
const PIXELS_PER_INCH = 72;
const INCH_UNIT = 2;
const CENTERED_CHROMA = 1;
const YCBCR_COMPONENTS = [1, 2, 3, 0];
// 0xffff is "uncalibrated", which refers a reader to the ICC profile.
const COLOR_SPACE_CODES = { srgb: 1, 'display-p3': 0xffff };

/** Returns the digits of the fraction of a second, which order a burst, unless it is zero. */
function formatSubseconds({ capturedAt, exif }) {
    const milliseconds = exif.localTime && new Date(capturedAt).getUTCMilliseconds();
    return milliseconds ? `${milliseconds}`.padStart(3, '0') : null;
}

function listExifFields({ photo, width, height, colorSpace }) {
    const { exif } = photo;
    return [
        [TAGS.exifVersion, 'opaque', encodeText('0232')],
        [TAGS.flashpixVersion, 'opaque', encodeText('0100')],
        [TAGS.componentsConfiguration, 'opaque', YCBCR_COMPONENTS],
        [TAGS.colorSpace, 'short', COLOR_SPACE_CODES[colorSpace]],
        [TAGS.pixelWidth, 'long', width],
        [TAGS.pixelHeight, 'long', height],
        [TAGS.exposureTime, 'rational', exif.shutterS],
        [TAGS.fNumber, 'rational', exif.aperture],
        [TAGS.iso, 'short', exif.iso],
        [TAGS.recommendedExposureIndex, 'long', exif.iso > 0xffff ? exif.iso : null],
        [TAGS.exposureBias, 'signedRational', exif.evBias],
        [TAGS.focalLength, 'rational', exif.focalMm],
        [TAGS.focalLength35Mm, 'short', exif.focal35Mm],
        [TAGS.lensModel, 'text', exif.lens],
        // Not `capturedAt`, which for an undated file is the time of its import.
        [TAGS.dateTimeOriginal, 'text', exif.localTime?.replace(/-/g, ':').replace('T', ' ')],
        [TAGS.offsetTimeOriginal, 'text', exif.utcOffset],
        [TAGS.subSecTimeOriginal, 'text', formatSubseconds(photo)],
    ];
}

/** Returns `[degrees, minutes, seconds]`, to a thousandth of a second. */
function splitDegrees(coordinate) {
    const thousandths = Math.round(Math.abs(coordinate) * 3_600_000);
    return [Math.floor(thousandths / 3_600_000), Math.floor(thousandths / 60_000) % 60, (thousandths % 60_000) / 1000];
}

function listGpsFields({ lat, lon, exif: { altitudeM } }) {
    const hasAltitude = altitudeM != null;
    return [
        [TAGS.gpsVersion, 'byte', [2, 3, 0, 0]],
        [TAGS.gpsLatitudeRef, 'text', lat < 0 ? 'S' : 'N'],
        [TAGS.gpsLatitude, 'rational', splitDegrees(lat)],
        [TAGS.gpsLongitudeRef, 'text', lon < 0 ? 'W' : 'E'],
        [TAGS.gpsLongitude, 'rational', splitDegrees(lon)],
        [TAGS.gpsAltitudeRef, 'byte', hasAltitude ? [altitudeM < 0 ? 1 : 0] : null],
        [TAGS.gpsAltitude, 'rational', hasAltitude ? Math.abs(altitudeM) : null],
    ];
}

export function encodeExif({ photo, width, height, colorSpace }) {
    const hasLocation = photo.lat != null && photo.lon != null;
    return encodeTiff([
        [TAGS.imageDescription, 'text', photo.exif.caption],
        [TAGS.make, 'text', photo.exif.make],
        [TAGS.model, 'text', photo.exif.model],
        [TAGS.artist, 'text', photo.exif.artist],
        [TAGS.copyright, 'text', photo.exif.copyright],
        [TAGS.software, 'text', 'Plainlight'],
        [TAGS.orientation, 'short', UPRIGHT_ORIENTATION],
        [TAGS.xResolution, 'rational', PIXELS_PER_INCH],
        [TAGS.yResolution, 'rational', PIXELS_PER_INCH],
        [TAGS.resolutionUnit, 'short', INCH_UNIT],
        [TAGS.yCbCrPositioning, 'short', CENTERED_CHROMA],
        [TAGS.exifDirectory, 'directory', listExifFields({ photo, width, height, colorSpace })],
        [TAGS.gpsDirectory, 'directory', hasLocation ? listGpsFields(photo) : null],
    ]);
}

export function encodeOrientationExif(orientation) {
    return encodeTiff([[TAGS.orientation, 'short', orientation]]);
}
