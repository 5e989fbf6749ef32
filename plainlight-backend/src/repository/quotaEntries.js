/** Returns the id of a new reservation, or null if the quota is exhausted. */
export async function reserveEntry(database, { mailboxHash, requestHash, quotaLimit, maxAttemptCount, lifetimeMs }) {
    // The commit does not wait for the disk. A reservation that a database crash loses is never charged.
    const { rows } = await database.query(
        "SELECT reserve_quota($1, $2, $3, $4, $5 * interval '1 ms') AS id, set_config('synchronous_commit', 'off', true)",
        [mailboxHash, requestHash, quotaLimit, maxAttemptCount, lifetimeMs],
    );
    return rows[0].id;
}

/** Returns the number of charged requests, this one included. */
export async function chargeEntry(database, { mailboxHash, entryId, resetAt }) {
    const { rows } = await database.query('SELECT charge_quota($1, $2, $3) AS count', [mailboxHash, entryId, resetAt]);
    return rows[0].count;
}

export async function deleteEntry(database, entryId) {
    await database.query('DELETE FROM quota_entries WHERE id = $1', [entryId]);
}

export async function countChargedRequests(database, mailboxHash) {
    const { rows } = await database.query('SELECT count_charged_requests($1) AS count', [mailboxHash]);
    return rows[0].count;
}
