import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

// Writers differ in their separators and padding, and some leave out the seconds.
const DATE_TIME_PATTERN = /^\s*([12]\d{3})\D+(\d\d?)\D+(\d\d?)\D+(\d\d?)[:.] ?(\d\d?)(?:[:.] ?(\d\d?))?/;
const UTC_OFFSET_PATTERN = /^([+-](?:0\d|1[0-4])):?([0-5]\d)$/;

function parseLocalTime(text) {
    const [, ...fields] = DATE_TIME_PATTERN.exec(text) ?? [];
    const [year, month, day, hour, minute, second] = fields.map((field = '') => field.padStart(2, '0'));
    // Some Android cameras write the hour after midnight as 24.
    const localTime = `${year}-${month}-${day}T${hour === '24' ? '00' : hour}:${minute}:${second}`;
    return isValid(parseISO(localTime)) ? localTime : undefined;
}

function parseUtcOffset(text) {
    const [, hours, minutes] = UTC_OFFSET_PATTERN.exec(text === 'Z' ? '+00:00' : text) ?? [];
    return hours && `${hours}:${minutes}`;
}

/** Returns `{localTime, utcOffset, capturedAt}`. Without `utcOffset`, the time is taken in the device's zone. */
export function parseCaptureTime(tags) {
    const localTime = parseLocalTime(tags.DateTimeOriginal) ?? parseLocalTime(tags.DateTimeDigitized);
    const isDigitizedTime = localTime === parseLocalTime(tags.DateTimeDigitized);
    const utcOffset = parseUtcOffset(tags.OffsetTimeOriginal ?? (isDigitizedTime ? tags.OffsetTimeDigitized : ''));
    // The fraction of a second keeps a burst in order.
    const [fraction] = /\d{1,3}/.exec(tags.SubSecTimeOriginal) ?? ['0'];
    const capturedAt = localTime ? parseISO(`${localTime}.${fraction}${utcOffset ?? ''}`).toISOString() : null;
    return { localTime, utcOffset, capturedAt };
}
