import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { DAILY_QUOTAS } from 'plainlight-params';
import { getCurrentQuota } from '../../api/quota';

export const QUOTA_OFFER = `${DAILY_QUOTAS.free} requests a day free, ${DAILY_QUOTAS.member} for members.`;
export const MEMBER_BENEFIT = `Members get ${DAILY_QUOTAS.member} requests a day instead of ${DAILY_QUOTAS.free}.`;
export const AI_UNAVAILABLE = {
    title: 'AI is unavailable',
    message: 'This version of Plainlight comes without AI suggestions. Every other tool works as usual.',
};

export function formatRemainingCount(session) {
    return `${getCurrentQuota(session).remainingCount} left today`;
}

export function formatResetTime(session) {
    const { resetAt } = getCurrentQuota(session);
    return `Resets ${isToday(resetAt) ? 'today' : 'tomorrow'} at ${format(resetAt, 'HH:mm')}.`;
}
