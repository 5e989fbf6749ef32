// The grid is laid out from counts alone. A range of the list, `{offset, limit}`, stands for its photos.
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import { formatLocalDate } from '../../../utilities/localDate';

/** Returns `{key, title}` or `{key, pattern}`. Dates with the same `key` share a section. */
function getPeriod(date, today, yesterday) {
    if (date === today || date === yesterday) {
        return { key: date, title: date === today ? 'Today' : 'Yesterday' };
    }
    // A camera's clock may be ahead. The month of such a photo would take in today's photos too.
    return date > today ? { key: date, pattern: 'd MMMM yyyy' } : { key: date.slice(0, 7), pattern: 'MMMM yyyy' };
}

/** Merges `dates`, each `{date, count}` and newest first, into sections of `{title, offset, limit}`. */
export function groupByDate(dates, today) {
    const yesterday = formatLocalDate(subDays(parseISO(today), 1));
    const sections = [];
    let offset = 0;
    for (const { date, count } of dates) {
        const { key, title, pattern } = getPeriod(date, today, yesterday);
        if (sections.at(-1)?.key !== key) {
            sections.push({ key, title: title ?? format(parseISO(date), pattern), offset, limit: 0 });
        }
        sections.at(-1).limit += count;
        offset += count;
    }
    return sections;
}

/** Returns the range of the photos of `date`, or undefined if there are none. */
export function findDateRange(dates, date) {
    let offset = 0;
    for (const entry of dates) {
        if (entry.date === date) {
            return { offset, limit: entry.count };
        }
        offset += entry.count;
    }
    return undefined;
}

/** Flattens sections into list rows, each a range. A section without a title gets no heading row. */
export function buildGridRows(sections, columnCount) {
    const rows = [];
    for (const { title, offset, limit } of sections) {
        if (title) {
            rows.push({ type: 'heading', title, offset, limit });
        }
        for (let index = 0; index < limit; index += columnCount) {
            rows.push({ type: 'tiles', offset: offset + index, limit: Math.min(columnCount, limit - index) });
        }
    }
    return rows;
}

export function findRowIndex(rows, photoIndex) {
    return rows.findIndex(({ type, offset, limit }) => type === 'tiles' && photoIndex < offset + limit);
}
