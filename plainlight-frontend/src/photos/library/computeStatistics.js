import { format } from 'date-fns/format';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subMonths } from 'date-fns/subMonths';
import countBy from 'lodash/countBy';
import orderBy from 'lodash/orderBy';
import { PHOTO_FORMATS } from '../../utilities/photoFormats';
import { formatFocalLength } from '../metadata/formatExif';

const MIN_MONTH_COUNT = 6;
const MAX_FOCAL_LENGTH_COUNT = 5;

const getMonthIndex = (date) => date.getFullYear() * 12 + date.getMonth();

function countByMonth(shots, now) {
    const shotCountsByAge = countBy(shots, (shot) =>
        Math.max(0, getMonthIndex(now) - getMonthIndex(new Date(shot.capturedAt))),
    );
    const monthCount = Math.max(MIN_MONTH_COUNT, ...Object.keys(shotCountsByAge).map((age) => Number(age) + 1));
    return Array.from({ length: monthCount }, (_, age) => {
        const month = subMonths(startOfMonth(now), age);
        return { label: format(month, 'MMM'), year: month.getFullYear(), count: shotCountsByAge[age] ?? 0 };
    }).reverse();
}

function rankByLabel(shots, getLabel) {
    const bars = Object.entries(countBy(shots, getLabel)).map(([label, count]) => ({ label, count }));
    return orderBy(bars, 'count', 'desc');
}

/** Counts the camera's shots among `photos`, active or trashed. Each chart is a list of `{label, count}`. */
export function computeStatistics(photos, now = new Date()) {
    const shots = photos.filter(({ source, state }) => source === 'camera' && ['active', 'trashed'].includes(state));
    // Some cameras record only the physical focal length. The two scales are never mixed in one chart.
    const hasEquivalentFocalLengths = shots.some((shot) => shot.exif.focal35Mm);
    const getFocalLength = ({ exif }) => (hasEquivalentFocalLengths ? exif.focal35Mm : exif.focalMm);
    const focalLengths = rankByLabel(shots.filter(getFocalLength), (shot) => formatFocalLength(getFocalLength(shot)));
    return {
        shotCount: shots.length,
        months: countByMonth(shots, now),
        focalLengths: focalLengths.slice(0, MAX_FOCAL_LENGTH_COUNT),
        hasEquivalentFocalLengths,
        aspects: rankByLabel(shots, (shot) => shot.aspect),
        formats: rankByLabel(shots, (shot) => PHOTO_FORMATS[shot.format].label),
    };
}
