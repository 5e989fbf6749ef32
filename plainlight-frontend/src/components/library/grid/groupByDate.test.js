import { groupByDate } from './groupByDate';

const NOW = new Date(2027, 0, 15, 12);

function summarizeSections(...localTimes) {
    const photos = localTimes.map((localTime) => ({ capturedAt: new Date(localTime).toISOString() }));
    return groupByDate(photos, NOW).map((section) => [section.title, section.photos.length]);
}

test('groups by today, yesterday and then month', () => {
    expect(
        summarizeSections(
            '2027-01-15T09:00',
            '2027-01-15T00:00',
            '2027-01-14T23:59',
            '2027-01-13T10:00',
            '2027-01-01T00:00',
            '2026-01-31T10:00',
        ),
    ).toEqual([
        ['Today', 2],
        ['Yesterday', 1],
        ['January 2027', 2],
        ['January 2026', 1],
    ]);
});

test("keeps today's photos out of the section of a photo dated in the future", () => {
    expect(summarizeSections('2027-01-20T09:00', '2027-01-15T09:00')).toEqual([
        ['20 January 2027', 1],
        ['Today', 1],
    ]);
});
