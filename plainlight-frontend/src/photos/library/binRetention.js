import { millisecondsInDay } from 'date-fns/constants';
import clamp from 'lodash/clamp';

/** Returns the days, rounded up, until a trashed photo expires. */
export function getDaysLeft(photo, binDays, now = Date.now()) {
    const elapsedDays = (now - Date.parse(photo.trashedAt)) / millisecondsInDay;
    return clamp(Math.ceil(binDays - elapsedDays), 0, binDays);
}

export function listExpiredPhotos(photos, binDays, now = Date.now()) {
    return photos.filter((photo) => photo.state === 'trashed' && getDaysLeft(photo, binDays, now) === 0);
}
