/** Waits until no other transaction, on any server instance, holds `key`. */
async function lockKey(transaction, key) {
    await transaction.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 1))', [key]);
}

/**
 * Returns the numbers of codes that were sent recently. Until `transaction` ends, no other one can count or insert
 * the codes of this network or mailbox.
 */
export async function countRecentCodes(
    transaction,
    { addressHash, mailboxHash, networkHash, longCodeIntervalMinutes },
) {
    // Every transaction locks in this order, so none can deadlock.
    await lockKey(transaction, networkHash);
    await lockKey(transaction, mailboxHash);
    const { rows } = await transaction.query(
        `SELECT
            count(*) FILTER (WHERE is_own_network AND age < '1 hour')::integer AS "networkHourCount",
            count(*) FILTER (WHERE is_own_network AND is_own_mailbox AND age < '1 hour')::integer AS "pairHourCount",
            count(*) FILTER (WHERE is_own_mailbox AND NOT is_long AND age < '1 day')::integer AS "shortCodeDayCount",
            count(*) FILTER (WHERE is_recent_long AND is_own_address)::integer AS "addressLongCodeCount",
            count(*) FILTER (WHERE is_recent_long AND is_own_network AND is_own_mailbox AND is_alias)::integer
                AS "pairAliasLongCodeCount"
         FROM (
            SELECT address_hash = $1 AS is_own_address, mailbox_hash = $2 AS is_own_mailbox,
                network_hash = $3 AS is_own_network, address_hash <> mailbox_hash AS is_alias,
                is_long, now() - created_at AS age,
                is_long AND expires_at > now() AND created_at > now() - make_interval(mins => $4) AS is_recent_long
            FROM sign_in_codes WHERE mailbox_hash = $2 OR network_hash = $3
         ) AS codes`,
        [addressHash, mailboxHash, networkHash, longCodeIntervalMinutes],
    );
    return rows[0];
}

/** Inserts the row of a code that is yet to be delivered, and returns its id. */
export async function reserveCode(transaction, { addressHash, mailboxHash, networkHash, isLong, lifetimeMinutes }) {
    const { rows } = await transaction.query(
        `INSERT INTO sign_in_codes (address_hash, mailbox_hash, network_hash, is_long, expires_at)
         VALUES ($1, $2, $3, $4, now() + make_interval(mins => $5)) RETURNING id`,
        [addressHash, mailboxHash, networkHash, isLong, lifetimeMinutes],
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

/** Counts one attempt on each live short code of the address. Returns whether one matches and had an attempt left. */
async function attemptShortCodes(transaction, { addressHash, networkHash, codeHash, maxAttemptCount }) {
    const { rows } = await transaction.query(
        `UPDATE sign_in_codes SET
            own_network_attempt_count = own_network_attempt_count + (network_hash = $2)::integer,
            other_network_attempt_count = other_network_attempt_count + (network_hash <> $2)::integer
         WHERE address_hash = $1 AND NOT is_long AND code_hash IS NOT NULL AND expires_at > now()
         RETURNING code_hash = $3 AS "isMatch",
            CASE WHEN network_hash = $2 THEN own_network_attempt_count ELSE other_network_attempt_count END
                AS "attemptCount"`,
        [addressHash, networkHash, codeHash],
    );
    return rows.some(({ isMatch, attemptCount }) => isMatch && attemptCount <= maxAttemptCount);
}

/** Returns whether a live long code of the address matches. Attempts are not counted. */
async function attemptLongCodes(transaction, { addressHash, codeHash }) {
    const { rowCount } = await transaction.query(
        'SELECT FROM sign_in_codes WHERE address_hash = $1 AND is_long AND code_hash = $2 AND expires_at > now()',
        [addressHash, codeHash],
    );
    return rowCount > 0;
}

/** Returns whether `attempt` is valid. If it is, every code of its address expires. */
export async function consumeMatchingCode(transaction, attempt) {
    await lockKey(transaction, attempt.addressHash);
    const attemptCodes = attempt.isLong ? attemptLongCodes : attemptShortCodes;
    const isValid = await attemptCodes(transaction, attempt);
    if (isValid) {
        await transaction.query(
            `UPDATE sign_in_codes SET code_hash = NULL, expires_at = now()
             WHERE address_hash = $1 AND code_hash IS NOT NULL`,
            [attempt.addressHash],
        );
    }
    return isValid;
}
