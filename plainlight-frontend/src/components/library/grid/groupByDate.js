import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subDays } from 'date-fns/subDays';

function getPeriod(date, now) {
    if (isSameDay(date, now)) {
        return { title: 'Today', start: startOfDay(date) };
    }
    if (isSameDay(date, subDays(now, 1))) {
        return { title: 'Yesterday', start: startOfDay(date) };
    }
    // A camera's clock may be ahead. The month of such a photo would take in today's photos too.
    if (date > now) {
        return { title: format(date, 'd MMMM yyyy'), start: startOfDay(date) };
    }
    return { title: format(date, 'MMMM yyyy'), start: startOfMonth(date) };
}

/** Splits `photos`, sorted newest first, into `{title, photos}` sections. It parses one date for each section. */
export function groupByDate(photos, now = new Date()) {
    const sections = [];
    let sectionStart = null;
    for (const photo of photos) {
        if (sectionStart === null || photo.capturedAt < sectionStart) {
            const { title, start } = getPeriod(new Date(photo.capturedAt), now);
            sectionStart = start.toISOString();
            sections.push({ title, photos: [] });
        }
        sections.at(-1).photos.push(photo);
    }
    return sections;
}
