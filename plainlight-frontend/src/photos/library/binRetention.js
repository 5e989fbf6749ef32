import { millisecondsInDay } from 'date-fns/constants';
import clamp from 'lodash/clamp';
import max from 'lodash/max';

// No release of the app is older, so a clock that shows an earlier time is slow.
const EARLIEST_PLAUSIBLE_TIME = '2026-10-01T00:00:00.000Z';

/** Returns the days, rounded up, until a trashed photo expires. */
export function getDaysLeft({ trashedAt, clockSlowUntil }, binDays, now = Date.now()) {
    const wasClockCorrected = now >= Date.parse(clockSlowUntil);
    const elapsedDays = wasClockCorrected ? 0 : (now - Date.parse(trashedAt)) / millisecondsInDay;
    return clamp(Math.ceil(binDays - elapsedDays), 0, binDays);
}

/** Returns the latest `trashedAt` of a photo that has expired. */
export function getExpiryCutoff(binDays, now = Date.now()) {
    return new Date(now - binDays * millisecondsInDay).toISOString();
}

/**
 * Returns the record fields of a photo that is trashed now. If the clock is over a day behind a time that has
 * certainly passed, `clockSlowUntil` is that time, and the photo's days are counted again once the clock reaches it.
 */
export function getTrashTimes(latestLaunchAt, now = Date.now()) {
    const passedTime = max([EARLIEST_PLAUSIBLE_TIME, latestLaunchAt]);
    const isClockSlow = now < Date.parse(passedTime) - millisecondsInDay;
    return { trashedAt: new Date(now).toISOString(), clockSlowUntil: isClockSlow ? passedTime : undefined };
}
