/** Returns the new session's id. */
export async function insertSession(database, userId, expiresAt) {
    const { rows } = await database.query('INSERT INTO sessions (user_id, expires_at) VALUES ($1, $2) RETURNING id', [
        userId,
        expiresAt,
    ]);
    return rows[0].id;
}

export async function deleteSession(database, sessionId) {
    await database.query('DELETE FROM sessions WHERE id = $1', [sessionId]);
}
