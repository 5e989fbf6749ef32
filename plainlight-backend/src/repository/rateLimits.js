import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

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

    return {
        name,
        /** Counts one event, and returns whether `key` is still within the limit. */
        async recordEvent(key) {
            try {
                await limiter.consume(key);
                return true;
            } catch (rejection) {
                if (rejection instanceof RateLimiterRes) {
                    return false;
                }
                throw rejection;
            }
        },
    };
}
