import { lightFormat } from 'date-fns/lightFormat';

/** Returns `date` as `yyyy-MM-dd` in the device's time zone. */
export function formatLocalDate(date) {
    return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns the date on the camera's clock as `yyyy-MM-dd`, or the date of the import for a file without one. */
export function getLocalDate({ capturedAt, exif }) {
    return exif.localTime?.slice(0, 10) ?? formatLocalDate(new Date(capturedAt));
}
