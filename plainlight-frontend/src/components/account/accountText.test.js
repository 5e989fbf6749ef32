import { formatQuotaOutlook, getCurrentQuota } from './accountText';

jest.mock('expo-constants', () => ({}));

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-08T12:00:00Z') }));
afterEach(() => jest.useRealTimers());

test('a quota stored before the reset counts as unused', () => {
    expect(getCurrentQuota({ quotaLimit: 10, quotaUsed: 10, resetAt: '2027-01-08T00:00:00.000Z' })).toEqual({
        usedCount: 0,
        remainingCount: 10,
        resetAt: '2027-01-09T00:00:00.000Z',
    });
});

test('a former member above the free limit has 0 requests remaining', () => {
    expect(getCurrentQuota({ quotaLimit: 10, quotaUsed: 50, resetAt: '2027-01-09T00:00:00.000Z' }).remainingCount).toBe(
        0,
    );
});

test('a member is not told what members get', () => {
    const session = { isMember: true, quotaLimit: 200, quotaUsed: 200, resetAt: '2027-01-09T00:00:00.000Z' };
    expect(formatQuotaOutlook(session)).toMatch(/^Resets \w+ at \d\d:\d\d\.$/);
});
