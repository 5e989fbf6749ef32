import { millisecondsInDay } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import compact from 'lodash/compact';

// Writers differ in their separators and padding, and some leave out the seconds or the whole time.
const DATE_PATTERN = /^\s*([12]\d{3})\D+(\d\d?)\D+(\d\d?)(.*)/;
const TIME_PATTERN = /^[^\d+-]+(\d\d?)[:.] ?(\d\d?)(?:[:.] ?(\d\d?)(?:[.,](\d+))?)?\s*(.*)/;
const UTC_OFFSET_PATTERN = /^([+-](?:0\d|1[0-4])):?([0-5]\d)$/;
// Noon lies on the same date in nearly every time zone.
const TIME_OF_DATE_ONLY = '12:00:00';

// As in IMG-20210315-WA0012, IMG_20210315_123456 and "Screenshot 2021-03-15 at 1.34.56 PM".
const NAME_DATE_PATTERN = /(?:^|\D)((?:19|20)\d\d)([-_.]?)(\d\d)\2(\d\d)(\d{6}(?:\D.*)?|\D.*|)$/;
const NAME_TIME_PATTERN = /^(?:[-_ T]| \S{1,6} )?(\d\d|\d(?=[.:]))([-_.:]?)(\d\d)\2(\d\d)(\d{3})?(?!\d)(?:\s?([AP])M)?/;
// Facebook, WeChat and some cameras name a file by its Unix time in milliseconds.
const NAME_UNIX_TIME_PATTERN = /^(?:FB_IMG_|IMG_|mmexport|wx_camera_)(1\d{12})(?!\d)/;
const UTC_NAME_PATTERN = /^PXL_/;

function padFields(...fields) {
    return fields.map((field = '') => field.padStart(2, '0'));
}

function parseUtcOffset(text) {
    const [, hours, minutes] = UTC_OFFSET_PATTERN.exec(text === 'Z' ? '+00:00' : text) ?? [];
    return hours && `${hours}:${minutes}`;
}

/** EXIF keeps the fraction of a second and the UTC offset in tags of their own. Returns null for an invalid date. */
function parseDateTime(text, fractionText, offsetText) {
    const [, year, month, day, timeText] = DATE_PATTERN.exec(text) ?? [];
    const [, hour, minute, second, inlineFraction, inlineOffset] = TIME_PATTERN.exec(timeText) ?? [];
    // Some Android cameras write the hour after midnight as 24.
    const time = hour ? padFields(hour === '24' ? '00' : hour, minute, second).join(':') : TIME_OF_DATE_ONLY;
    const localTime = `${padFields(year, month, day).join('-')}T${time}`;
    const utcOffset = parseUtcOffset(offsetText ?? inlineOffset);
    // The fraction of a second keeps a burst in order.
    const [fraction] = /\d{1,3}/.exec(inlineFraction ?? fractionText) ?? ['0'];
    const date = parseISO(`${localTime}${utcOffset ?? ''}`);
    if (!year || !isValid(date)) {
        return null;
    }
    const capturedAt = new Date(date.getTime() + Number(fraction.padEnd(3, '0'))).toISOString();
    return { localTime, utcOffset, isDateOnly: hour ? undefined : true, capturedAt };
}

/** IPTC writes CCYYMMDD and HHMMSS±HHMM. */
function parseIptcDateTime([date] = [''], [time] = ['']) {
    return parseDateTime(`${date.replace(/^(\d{4})(\d\d)/, '$1-$2-')} ${time.replace(/^(\d\d)(\d\d)/, '$1:$2:')}`);
}

function parseNameDateTime(fileName) {
    const [, unixTime] = NAME_UNIX_TIME_PATTERN.exec(fileName) ?? [];
    if (unixTime) {
        return parseDateTime(new Date(Number(unixTime)).toISOString());
    }
    const [, year, , month, day, rest] = NAME_DATE_PATTERN.exec(fileName) ?? [];
    const [, hour, , minute, second, fraction, meridiem] = NAME_TIME_PATTERN.exec(rest) ?? [];
    const dateText = `${year}-${month}-${day}`;
    const timeText = `${meridiem ? (hour % 12) + (meridiem === 'P' ? 12 : 0) : hour}:${minute}:${second}`;
    const offsetText = UTC_NAME_PATTERN.test(fileName) ? 'Z' : undefined;
    return (hour && parseDateTime(`${dateText} ${timeText}`, fraction, offsetText)) || parseDateTime(dateText);
}

/** A time in UTC tells nothing of the zone where the photo was taken, so it is shown in the device's. */
function parseFileName(fileName) {
    const time = parseNameDateTime(fileName);
    // Digits that give a future date are some other number.
    if (!time || Date.parse(time.capturedAt) > Date.now() + millisecondsInDay) {
        return null;
    }
    return time.utcOffset ? parseDateTime(format(parseISO(time.capturedAt), "yyyy-MM-dd'T'HH:mm:ss.SSSxxx")) : time;
}

/** Returns every time that the file gives, the most trustworthy first. */
function listTimes({ tags, xmp, iptc }, fileName) {
    const isDigitizedTime = tags.DateTimeOriginal === tags.DateTimeDigitized;
    const originalOffset = tags.OffsetTimeOriginal ?? (isDigitizedTime ? tags.OffsetTimeDigitized : undefined);
    return compact([
        parseDateTime(tags.DateTimeOriginal, tags.SubSecTimeOriginal, originalOffset),
        parseDateTime(xmp.exif.DateTimeOriginal),
        parseDateTime(xmp.photoshop.DateCreated),
        parseIptcDateTime(iptc.DateCreated, iptc.TimeCreated),
        parseDateTime(tags.DateTimeDigitized, tags.SubSecTimeDigitized, tags.OffsetTimeDigitized ?? originalOffset),
        parseDateTime(xmp.exif.DateTimeDigitized),
        parseDateTime(xmp.xmp.CreateDate),
        parseIptcDateTime(iptc.DigitalCreationDate, iptc.DigitalCreationTime),
        fileName && parseFileName(fileName),
        parseDateTime(tags.DateTime, tags.SubSecTime, tags.OffsetTime),
        parseDateTime(xmp.xmp.ModifyDate),
        parseDateTime(xmp.tiff.DateTime),
    ]);
}

/**
 * Returns `{localTime, utcOffset, isDateOnly, capturedAt}` from a file's EXIF, XMP and IPTC tags and its name, or null.
 * Without `utcOffset`, the time is taken in the device's zone.
 */
export function parseCaptureTime(sources, fileName) {
    const times = listTimes(sources, fileName);
    const date = times[0]?.localTime.slice(0, 10);
    return times.find(({ isDateOnly, localTime }) => !isDateOnly && localTime.startsWith(date)) ?? times[0] ?? null;
}
