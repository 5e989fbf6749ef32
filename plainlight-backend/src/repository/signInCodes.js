/** Waits until no other transaction, on any server instance, holds `key`. */
async function lockKey(transaction, key) {
    await transaction.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 1))', [key]);
}

/**
 * Returns the numbers of codes that were sent recently. Until `transaction` ends, no other one can count or insert
 * the codes of this network or address.
 */
export async function countRecentCodes(transaction, { addressHash, networkHash, longCodeIntervalMinutes }) {
    // Every transaction locks in this order, so none can deadlock.
    await lockKey(transaction, networkHash);
    await lockKey(transaction, addressHash);
    const { rows } = await transaction.query(
        `SELECT
            count(*) FILTER (WHERE is_own_network AND age < '1 hour')::integer AS "networkHourCount",
            count(*) FILTER (WHERE is_own_network AND is_own_address AND age < '1 hour')::integer AS "pairHourCount",
            count(*) FILTER (WHERE is_own_address AND NOT is_long AND age < '1 day')::integer AS "shortCodeDayCount",
            count(*) FILTER (WHERE is_own_address AND is_long AND is_live AND age < make_interval(mins => $3))::integer
                AS "recentLongCodeCount"
         FROM (
            SELECT address_hash = $1 AS is_own_address, network_hash = $2 AS is_own_network, is_long,
                expires_at > now() AS is_live, now() - created_at AS age
            FROM sign_in_codes WHERE address_hash = $1 OR network_hash = $2
         ) AS codes`,
        [addressHash, networkHash, longCodeIntervalMinutes],
    );
    return rows[0];
}

/** Inserts the row of a code that is yet to be delivered, and returns its id. */
export async function reserveCode(transaction, { addressHash, networkHash, isLong, lifetimeMinutes }) {
    const { rows } = await transaction.query(
        `INSERT INTO sign_in_codes (address_hash, network_hash, is_long, expires_at)
         VALUES ($1, $2, $3, now() + make_interval(mins => $4)) RETURNING id`,
        [addressHash, networkHash, isLong, lifetimeMinutes],
    );
    return rows[0].id;
}

export async function deleteCode(database, codeId) {
    await database.query('DELETE FROM sign_in_codes WHERE id = $1', [codeId]);
}

/** Makes a delivered code usable, in place of the short codes that its network requested before it. */
export async function activateCode(transaction, { codeId, addressHash, networkHash, codeHash }) {
    await lockKey(transaction, addressHash);
    await transaction.query('UPDATE sign_in_codes SET code_hash = $2 WHERE id = $1', [codeId, codeHash]);
    await transaction.query(
        `UPDATE sign_in_codes SET code_hash = NULL
         WHERE id < $1 AND address_hash = $2 AND network_hash = $3 AND NOT is_long`,
        [codeId, addressHash, networkHash],
    );
}

/**
 * Counts one attempt on each live code of the address. If one of them matches and had an attempt left, it ends them
 * all and returns true. A long code has no limit on attempts.
 */
export async function consumeMatchingCode(transaction, { addressHash, networkHash, codeHash, maxAttemptCount }) {
    await lockKey(transaction, addressHash);
    const { rows } = await transaction.query(
        `UPDATE sign_in_codes SET
            own_network_attempt_count = own_network_attempt_count + (network_hash = $2)::integer,
            other_network_attempt_count = other_network_attempt_count + (network_hash <> $2)::integer
         WHERE address_hash = $1 AND code_hash IS NOT NULL AND expires_at > now()
         RETURNING code_hash = $3 AS "isMatch", is_long AS "isLong",
            CASE WHEN network_hash = $2 THEN own_network_attempt_count ELSE other_network_attempt_count END
                AS "attemptCount"`,
        [addressHash, networkHash, codeHash],
    );
    const isValid = rows.some(
        ({ isMatch, isLong, attemptCount }) => isMatch && (isLong || attemptCount <= maxAttemptCount),
    );
    if (isValid) {
        await transaction.query(
            `UPDATE sign_in_codes SET code_hash = NULL, expires_at = now()
             WHERE address_hash = $1 AND code_hash IS NOT NULL`,
            [addressHash],
        );
    }
    return isValid;
}
