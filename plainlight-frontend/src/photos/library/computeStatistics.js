import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subMonths } from 'date-fns/subMonths';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';
import { PHOTO_FORMATS } from '../../utilities/photoFormats';
import { formatFocalLength } from '../metadata/formatExif';

const MIN_MONTH_COUNT = 6;
const MAX_FOCAL_LENGTH_COUNT = 5;

const getMonthIndex = (date) => date.getFullYear() * 12 + date.getMonth();
const sumCounts = (groups) => sumBy(groups, 'count');
const sumCountsBy = (groups, getKey) => mapValues(groupBy(groups, getKey), sumCounts);

function countByMonth(groups, now) {
    const shotCountsByAge = sumCountsBy(groups, ({ month }) =>
        Math.max(0, getMonthIndex(now) - getMonthIndex(parseISO(month))),
    );
    const monthCount = Math.max(MIN_MONTH_COUNT, ...Object.keys(shotCountsByAge).map((age) => Number(age) + 1));
    return Array.from({ length: monthCount }, (_, age) => {
        const month = subMonths(startOfMonth(now), age);
        return { label: format(month, 'MMM'), year: month.getFullYear(), count: shotCountsByAge[age] ?? 0 };
    }).reverse();
}

function rankByLabel(groups, getLabel) {
    const bars = Object.entries(sumCountsBy(groups, getLabel)).map(([label, count]) => ({ label, count }));
    return orderBy(bars, 'count', 'desc');
}

/** Returns no bars if no shot has a focal length. Otherwise the bars count every shot. */
function rankFocalLengths(groups, fieldName) {
    const [knownGroups, unknownGroups] = partition(groups, fieldName);
    const bars = rankByLabel(knownGroups, (group) => formatFocalLength(group[fieldName]));
    const remainderBars = [
        { label: 'Other', count: sumCounts(bars.slice(MAX_FOCAL_LENGTH_COUNT)) },
        { label: 'Unknown', count: sumCounts(unknownGroups) },
    ].filter(({ count }) => count > 0);
    return bars.length > 0 ? [...bars.slice(0, MAX_FOCAL_LENGTH_COUNT), ...remainderBars] : [];
}

/** Turns the groups of `library.countShots` into charts, each a list of `{label, count}`. */
export function computeStatistics(groups, now = new Date()) {
    // Some cameras record only the physical focal length. The two scales are never mixed in one chart.
    const hasEquivalentFocalLengths = groups.some((group) => group.focal35Mm);
    return {
        shotCount: sumCounts(groups),
        months: countByMonth(groups, now),
        focalLengths: rankFocalLengths(groups, hasEquivalentFocalLengths ? 'focal35Mm' : 'focalMm'),
        hasEquivalentFocalLengths,
        aspects: rankByLabel(groups, (group) => group.aspect),
        formats: rankByLabel(groups, (group) => PHOTO_FORMATS[group.format].label),
    };
}
