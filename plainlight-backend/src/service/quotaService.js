import { createHmac } from 'node:crypto';
import { getQuotaLimit, getQuotaResetTime } from 'plainlight-params';
import { ApiError } from '../dto/apiErrors.js';
import { chargeEntry, countChargedRequests, deleteEntry, reserveEntry } from '../repository/quotaEntries.js';
import { computeKeyedHash, getMailbox } from './addresses.js';

// A reservation must outlast the model call, or a concurrent request could take its share of the quota.
const RESERVATION_MARGIN_MS = 10_000;
// Plans are not stored, so each retry calls the model again.
const MAX_FREE_RETRY_COUNT = 3;

// The images bypass JSON.stringify, which takes several times as long as hashing them.
function hashRequest(secret, { image, reference = '', ...otherFields }) {
    return createHmac('sha256', secret)
        .update(JSON.stringify([otherFields, image.length]))
        .update(image)
        .update(reference)
        .digest('base64url');
}

export function createQuotaService({ settings, database }) {
    const hashMailbox = (user) => computeKeyedHash(settings.TOKEN_SECRET, getMailbox(user.address));

    async function getQuota(user) {
        const quotaUsed = await countChargedRequests(database, hashMailbox(user));
        return { quotaLimit: getQuotaLimit(user), quotaUsed, resetAt: getQuotaResetTime() };
    }

    /**
     * Reserves `request` in the user's quota, runs `task`, and charges the request only if `task` resolves. A retry,
     * which has the same `requestId` and content, shares that charge. Returns `{result, quota}`.
     */
    async function chargeOnSuccess(user, request, task) {
        const mailboxHash = hashMailbox(user);
        const quotaLimit = getQuotaLimit(user);
        const entryId = await reserveEntry(database, {
            mailboxHash,
            requestHash: request.requestId ? hashRequest(settings.TOKEN_SECRET, request) : null,
            quotaLimit,
            maxAttemptCount: 1 + MAX_FREE_RETRY_COUNT,
            lifetimeMs: settings.MODEL_TIMEOUT_MS + RESERVATION_MARGIN_MS,
        });
        if (entryId === null) {
            throw new ApiError('quota-exhausted', 'The daily quota is charged or reserved', await getQuota(user));
        }
        try {
            const result = await task();
            const resetAt = getQuotaResetTime();
            const quotaUsed = await chargeEntry(database, { mailboxHash, entryId, resetAt });
            return { result, quota: { quotaLimit, quotaUsed, resetAt } };
        } catch (error) {
            await deleteEntry(database, entryId);
            throw error;
        }
    }

    return { getQuota, chargeOnSuccess };
}
