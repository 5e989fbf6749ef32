export async function pingDatabase(database) {
    await database.query('SELECT 1');
}

/** Frees space only: every query already ignores expired rows. */
export async function deleteExpiredRows(database) {
    await database.query(`
        DELETE FROM sessions WHERE expires_at < now();
        DELETE FROM sign_in_codes WHERE created_at < now() - interval '1 day';
        DELETE FROM quota_entries WHERE expires_at < now();
    `);
}
