// The grid is laid out from counts alone. A range of the list, `{offset, limit}`, stands for its photos.
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import { formatLocalDate } from '../../../utilities/localDate';

/** Returns `{period, titlePattern}`, where `period` is the date or the month that `date` is listed under. */
function getPeriod(date, today, yesterday) {
    if (date === today || date === yesterday) {
        return { period: date, titlePattern: date === today ? "'Today'" : "'Yesterday'" };
    }
    // A camera's clock may be ahead. The month of such a photo would take in today's photos too.
    return date > today
        ? { period: date, titlePattern: 'd MMMM yyyy' }
        : { period: date.slice(0, 7), titlePattern: 'MMMM yyyy' };
}

/** Merges `dates`, each `{date, count}` and newest first, into sections: a period and a range. */
export function groupByDate(dates, today) {
    const yesterday = formatLocalDate(subDays(parseISO(today), 1));
    const sections = [];
    let offset = 0;
    for (const { date, count } of dates) {
        const { period, titlePattern } = getPeriod(date, today, yesterday);
        if (sections.at(-1)?.period !== period) {
            sections.push({ period, titlePattern, offset, limit: 0 });
        }
        sections.at(-1).limit += count;
        offset += count;
    }
    return sections;
}

export function formatSectionTitle({ period, titlePattern }) {
    return format(parseISO(period), titlePattern);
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

/** Flattens sections into list rows, each a range. A section without a period gets no heading row. */
export function buildGridRows(sections, columnCount) {
    const rows = [];
    for (const section of sections) {
        const { period, offset, limit } = section;
        if (period) {
            rows.push({ type: 'heading', ...section });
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
