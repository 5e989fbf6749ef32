import { getQuotaLimit, getQuotaResetTime } from 'plainlight-params';
import { chargeEntry, countChargedEntries, deleteEntry, reserveEntry } from '../repository/quotaEntries.js';
import { ApiError } from './ApiError.js';
import { computeKeyedHash } from './computeKeyedHash.js';

// A reservation must outlast the model call, or a concurrent request could take its share of the quota.
const RESERVATION_MARGIN_MS = 10_000;

export function createQuotaService({ settings, database }) {
    const hashAddress = (user) => computeKeyedHash(settings.TOKEN_SECRET, user.address);

    async function getQuota(user) {
        const quotaUsed = await countChargedEntries(database, hashAddress(user));
        return { quotaLimit: getQuotaLimit(user), quotaUsed, resetAt: getQuotaResetTime() };
    }

    /**
     * Reserves one request of the user's quota, runs `task`, and charges the request only if `task` resolves.
     * Returns `{result, quota}`.
     */
    async function chargeOnSuccess(user, task) {
        const addressHash = hashAddress(user);
        const quotaLimit = getQuotaLimit(user);
        const lifetimeMs = settings.MODEL_TIMEOUT_MS + RESERVATION_MARGIN_MS;
        const entryId = await reserveEntry(database, { addressHash, quotaLimit, lifetimeMs });
        if (entryId === null) {
            throw new ApiError('quota-exhausted', 'The daily quota is charged or reserved', await getQuota(user));
        }
        try {
            const result = await task();
            const resetAt = getQuotaResetTime();
            const quotaUsed = await chargeEntry(database, { addressHash, entryId, resetAt });
            return { result, quota: { quotaLimit, quotaUsed, resetAt } };
        } catch (error) {
            await deleteEntry(database, entryId);
            throw error;
        }
    }

    return { getQuota, chargeOnSuccess };
}
