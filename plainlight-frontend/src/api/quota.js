import pick from 'lodash/pick';
import { getQuotaResetTime } from 'plainlight-params';

export function pickQuota(response) {
    return pick(response, ['quotaLimit', 'quotaUsed', 'resetAt']);
}

/** Returns `{usedCount, remainingCount, resetAt}` as of now, since a stored session can predate the daily reset. */
export function getCurrentQuota({ quotaLimit, quotaUsed, resetAt }) {
    if (Date.parse(resetAt) <= Date.now()) {
        return { usedCount: 0, remainingCount: quotaLimit, resetAt: getQuotaResetTime() };
    }
    return { usedCount: quotaUsed, remainingCount: Math.max(0, quotaLimit - quotaUsed), resetAt };
}
