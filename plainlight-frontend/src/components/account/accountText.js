import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { DAILY_QUOTAS, getQuotaResetTime } from 'plainlight-params';
import { getPrivacySettings } from '../../api/buildSettings';
import { getUserMessage } from '../../utilities/UserError';

export const QUOTA_OFFER = `${DAILY_QUOTAS.free} requests a day free, ${DAILY_QUOTAS.member} for members.`;
export const AI_UNAVAILABLE = {
    title: 'AI is unavailable',
    message: 'This version of Plainlight comes without AI suggestions. Every other tool works as usual.',
};

const MEMBER_BENEFIT = `Members get ${DAILY_QUOTAS.member} requests a day instead of ${DAILY_QUOTAS.free}.`;
const MESSAGES_BY_CODE = {
    offline: "Couldn't connect. Check your connection and try again.",
    unavailable: "That isn't working right now. Please try again later.",
    unauthorized: 'You were signed out. Sign in and try again.',
};

/** Returns the text for a failed account request. The default texts of these codes are written for the AI tab. */
export function getAccountMessage(error) {
    return MESSAGES_BY_CODE[error.code] ?? getUserMessage(error);
}

/** Names who receives the photos of an AI request. */
export function formatAiRecipients() {
    const { aiProviderName } = getPrivacySettings();
    return aiProviderName ? `Plainlight and its AI provider, ${aiProviderName}` : "Plainlight's AI";
}

/** Completes a sentence that starts with "you agree". */
export function formatConsentTerms() {
    return `that whenever you ask the AI, your words and small copies of the photos are sent to ${formatAiRecipients()}.`;
}

/** Returns `{usedCount, remainingCount, resetAt}` as of now, since a stored session can predate the daily reset. */
export function getCurrentQuota({ quotaLimit, quotaUsed, resetAt }) {
    if (Date.parse(resetAt) <= Date.now()) {
        return { usedCount: 0, remainingCount: quotaLimit, resetAt: getQuotaResetTime() };
    }
    return { usedCount: quotaUsed, remainingCount: Math.max(0, quotaLimit - quotaUsed), resetAt };
}

export function formatRemainingCount(session) {
    return `${getCurrentQuota(session).remainingCount} left today`;
}

/** Tells when the quota resets and, to a free account, what members get. */
export function formatQuotaOutlook(session) {
    const { resetAt } = getCurrentQuota(session);
    const resetText = `Resets ${isToday(resetAt) ? 'today' : 'tomorrow'} at ${format(resetAt, 'HH:mm')}.`;
    return session.isMember ? resetText : `${resetText} ${MEMBER_BENEFIT}`;
}
