import { RateLimiterPostgres } from 'rate-limiter-flexible';

/** Returns a limit of `maxCountPerHour` events for each key, shared by all server instances. */
export function createRateLimit(database, name, maxCountPerHour) {
    const limiter = new RateLimiterPostgres({
        storeClient: database,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: name,
        points: maxCountPerHour,
        duration: 3600,
    });

    async function refundEvent(key) {
        await limiter.reward(key);
    }

    /** Counts one event and returns true, or counts nothing and returns false if `key` has reached the limit. */
    async function recordEvent(key) {
        const { consumedPoints } = await limiter.penalty(key);
        const isWithinLimit = consumedPoints <= maxCountPerHour;
        if (!isWithinLimit) {
            await refundEvent(key);
        }
        return isWithinLimit;
    }

    async function isReached(key) {
        const usage = await limiter.get(key);
        return usage !== null && usage.consumedPoints >= maxCountPerHour;
    }

    return { recordEvent, refundEvent, isReached };
}
