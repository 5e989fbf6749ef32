import { getDaysLeft, getTrashTimes } from './binRetention';

const PHOTO = { trashedAt: '2026-03-10T12:00:00.000Z' };

test.each([
    ['at deletion', '2026-03-10T12:00:00Z', 30],
    ['in the last hour', '2026-04-09T11:30:00Z', 1],
    ['after expiry', '2026-06-01T00:00:00Z', 0],
    ['with the clock set back', '2020-01-01T00:00:00Z', 30],
])('getDaysLeft stays within 0..binDays %s', (name, now, expectedDayCount) => {
    expect(getDaysLeft(PHOTO, 30, Date.parse(now))).toBe(expectedDayCount);
});

test('a photo that a fresh install trashed under a slow clock has all its days after the correction', () => {
    const photo = getTrashTimes(null, Date.parse('2026-01-10T12:00:00Z'));
    expect(getDaysLeft(photo, 30, Date.parse('2027-01-10T12:00:00Z'))).toBe(30);
});
