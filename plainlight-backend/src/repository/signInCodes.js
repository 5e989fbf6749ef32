/** Stores the address's code, replacing any earlier one. */
export async function upsertCode(database, { addressHash, codeHash, lifetimeMinutes }) {
    await database.query(
        `INSERT INTO sign_in_codes (address_hash, code_hash, expires_at)
         VALUES ($1, $2, now() + make_interval(mins => $3))
         ON CONFLICT (address_hash)
         DO UPDATE SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`,
        [addressHash, codeHash, lifetimeMinutes],
    );
}

/** Counts one attempt. Returns false if the address has no unexpired code with an attempt left. */
export async function recordAttempt(database, addressHash, maxAttemptCount) {
    const { rowCount } = await database.query(
        `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
         WHERE address_hash = $1 AND attempt_count < $2 AND expires_at > now()`,
        [addressHash, maxAttemptCount],
    );
    return rowCount === 1;
}

/** Returns whether the code matched. Of concurrent calls, only one can delete the row. */
export async function deleteMatchingCode(database, addressHash, codeHash) {
    const { rowCount } = await database.query('DELETE FROM sign_in_codes WHERE address_hash = $1 AND code_hash = $2', [
        addressHash,
        codeHash,
    ]);
    return rowCount === 1;
}
