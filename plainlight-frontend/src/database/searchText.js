// The stored text and the typed text are normalized alike, and each typed term must occur somewhere in the stored one.
import { subDays } from 'date-fns/subDays';
import compact from 'lodash/compact';
import deburr from 'lodash/deburr';
import uniq from 'lodash/uniq';
import { formatLocalDate } from '../utilities/localDate';

const MONTH_NAMES = 'january february march april may june july august september october november december'.split(' ');
const MIN_MONTH_NAME_LENGTH = 3;
// The orders in which people type the fields of a date.
const FIELD_ORDERS = [
    ['year', 'month', 'day'],
    ['day', 'month', 'year'],
    ['month', 'day', 'year'],
    ['year', 'month'],
    ['month', 'year'],
    ['day', 'month'],
    ['month', 'day'],
    ['year'],
    ['month'],
];
const MAX_DATE_WORD_COUNT = 3;

/** Splits `text` into words without case, accents or quotation marks. */
function splitWords(text) {
    const foldedText = deburr(text.normalize('NFKD').toLowerCase()).replaceAll('ς', 'σ');
    return compact(foldedText.split(/[\s,;"“”]+/));
}

/** Lets "xt3" find "X-T3", and "img 42" find "IMG_42". */
function removeJoiners(word) {
    return word.replace(/[-_'’]/g, '');
}

/** Returns the text by which a search finds `photo`, its date aside. */
export function buildSearchText({ name, exif }) {
    const { make, model, lens, title, caption, keywords = [], place = {} } = exif;
    const values = [name, make, model, lens, title, caption, ...keywords, ...Object.values(place)];
    return uniq(splitWords(compact(values).join(' ')).map(removeJoiners)).join(' ');
}

function findMonthNumber(word) {
    return word.length >= MIN_MONTH_NAME_LENGTH ? MONTH_NAMES.findIndex((name) => name.startsWith(word)) + 1 : 0;
}

function formatField(number, maxNumber) {
    return number >= 1 && number <= maxNumber ? String(number).padStart(2, '0') : null;
}

const FIELD_PARSERS = {
    year: (word) => (/^(19|20)\d\d$/.test(word) ? word : null),
    month: (word) => formatField(/^\d\d?$/.test(word) ? Number(word) : findMonthNumber(word), 12),
    day: (word) => formatField(Number(/^(\d\d?)(st|nd|rd|th)?$/.exec(word)?.[1]), 31),
};

/** Returns a GLOB pattern over `yyyy-MM-dd` for each way in which `words` read as a date. */
function listDatePatterns(words, now) {
    const daysAgo = ['today', 'yesterday'].indexOf(words.join(' '));
    if (daysAgo >= 0) {
        return [formatLocalDate(subDays(now, daysAgo))];
    }
    const fields = compact(words.flatMap((word) => word.split(/[-/.]/)));
    // Bare numbers such as "5" or "5 12" are more likely parts of a name.
    const hasMonthName = fields.some(findMonthNumber);
    if (!hasMonthName && (words.length > 1 || /^\d\d?$/.test(words[0]))) {
        return [];
    }
    return FIELD_ORDERS.filter((order) => order.length === fields.length).flatMap((order) => {
        const date = Object.fromEntries(order.map((name, index) => [name, FIELD_PARSERS[name](fields[index])]));
        const { year = '????', month = '??', day = '??' } = date;
        return year && month && day ? [`${year}-${month}-${day}`] : [];
    });
}

/**
 * Returns the terms of a typed search, each `{words, datePatterns}`. A photo matches a term if its text holds all of
 * `words` or its date fits one of `datePatterns`, because "May" and "2024" can be either.
 */
export function parseSearchTerms(text, now = new Date()) {
    const remainingWords = splitWords(text);
    const terms = [];
    while (remainingWords.length > 0) {
        let wordCount = Math.min(MAX_DATE_WORD_COUNT, remainingWords.length);
        while (wordCount > 1 && listDatePatterns(remainingWords.slice(0, wordCount), now).length === 0) {
            wordCount--;
        }
        const words = remainingWords.splice(0, wordCount);
        terms.push({ words: words.map(removeJoiners), datePatterns: listDatePatterns(words, now) });
    }
    return terms;
}
