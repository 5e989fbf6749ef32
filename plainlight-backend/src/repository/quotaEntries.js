/** Returns the id of a new reservation, or null if the quota is exhausted. */
export async function reserveEntry(database, { addressHash, quotaLimit, lifetimeMs }) {
    // The commit does not wait for the disk. A reservation that a database crash loses is never charged.
    const { rows } = await database.query(
        "SELECT reserve_quota($1, $2, $3 * interval '1 ms') AS id, set_config('synchronous_commit', 'off', true)",
        [addressHash, quotaLimit, lifetimeMs],
    );
    return rows[0].id;
}

/** Returns the number of charged entries, this one included. */
export async function chargeEntry(database, { addressHash, entryId, resetAt }) {
    const { rows } = await database.query('SELECT charge_quota($1, $2, $3) AS count', [addressHash, entryId, resetAt]);
    return rows[0].count;
}

export async function deleteEntry(database, entryId) {
    await database.query('DELETE FROM quota_entries WHERE id = $1', [entryId]);
}

export async function countChargedEntries(database, addressHash) {
    const { rows } = await database.query(
        'SELECT count(*)::integer FROM quota_entries WHERE address_hash = $1 AND is_charged AND expires_at > now()',
        [addressHash],
    );
    return rows[0].count;
}
