import { buildGridRows, findDateRange, findRowIndex, formatSectionTitle, groupByDate } from './gridRows';

const TODAY = '2027-01-15';
const SECTIONS = [
    { period: TODAY, offset: 0, limit: 4 },
    { offset: 4, limit: 1 },
];

const withTwoPhotosEach = (dates) => dates.map((date) => ({ date, count: 2 }));

function summarizeSections(...dates) {
    return groupByDate(withTwoPhotosEach(dates), TODAY).map((section) => [
        formatSectionTitle(section),
        section.offset,
        section.limit,
    ]);
}

test('groups by today, yesterday and then month', () => {
    expect(summarizeSections('2027-01-15', '2027-01-14', '2027-01-13', '2027-01-01', '2026-01-31')).toEqual([
        ['Today', 0, 2],
        ['Yesterday', 2, 2],
        ['January 2027', 4, 4],
        ['January 2026', 8, 2],
    ]);
});

test("keeps today's photos out of the section of a photo dated in the future", () => {
    expect(summarizeSections('2027-01-20', '2027-01-15')).toEqual([
        ['20 January 2027', 0, 2],
        ['Today', 2, 2],
    ]);
});

test('finds the photos of one date inside a month', () => {
    const dates = withTwoPhotosEach(['2026-05-03', '2026-05-02', '2026-05-01']);
    expect(findDateRange(dates, '2026-05-02')).toEqual({ offset: 2, limit: 2 });
});

test('starts a new row for each section', () => {
    const rows = buildGridRows(SECTIONS, 3);
    expect(rows.map((row) => row.period ?? [row.offset, row.limit])).toEqual([TODAY, [0, 3], [3, 1], [4, 1]]);
});

test('finds the row of each photo', () => {
    const rows = buildGridRows(SECTIONS, 3);
    expect([0, 2, 3, 4].map((photoIndex) => findRowIndex(rows, photoIndex))).toEqual([1, 1, 2, 3]);
});
