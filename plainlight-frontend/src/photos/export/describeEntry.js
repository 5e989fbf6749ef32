import compact from 'lodash/compact';
import { getOutputSize } from '../../engine/geometry';
import {
    formatAperture,
    formatCameraName,
    formatCaptureTime,
    formatFocalLength,
    formatIso,
    formatLensName,
    formatShutter,
} from '../metadata/formatExif';

const MAX_SYSTEM_CAMERA_CROP_FACTOR = 2.2;

/** A system camera is described by the focal length on its lens, and a phone by the 35 mm equivalent. */
function getQuotedFocalLength({ focalMm, focal35Mm }) {
    return !focalMm || focal35Mm / focalMm > MAX_SYSTEM_CAMERA_CROP_FACTOR ? focal35Mm : focalMm;
}

/** Returns an entry as `planFrame` takes it. */
export function describeEntry({ photo, edit }) {
    const { exif } = photo;
    const exposure = compact([
        formatFocalLength(getQuotedFocalLength(exif)),
        formatAperture(exif.aperture),
        formatShutter(exif.shutterS),
        formatIso(exif.iso),
    ]).join('   ');
    // An import without a time in its EXIF has only the time of the import.
    const date = exif.localTime || photo.source === 'camera' ? formatCaptureTime(photo, 'd MMMM yyyy') : null;
    const details = { camera: formatCameraName(exif), lens: formatLensName(exif), exposure, date };
    return { ...getOutputSize(photo, edit), details };
}
