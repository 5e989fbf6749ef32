/** Returns the id of a new reservation, or null if the quota is exhausted. */
export async function reserveEntry(database, { addressHash, quotaLimit, lifetimeMs }) {
    const { rows } = await database.query("SELECT reserve_quota($1, $2, $3 * interval '1 ms') AS id", [
        addressHash,
        quotaLimit,
        lifetimeMs,
    ]);
    return rows[0].id;
}

export async function chargeEntry(database, entryId, expiresAt) {
    await database.query('UPDATE quota_entries SET is_charged = true, expires_at = $2 WHERE id = $1', [
        entryId,
        expiresAt,
    ]);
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
