/** Returns the user with `address`, inserting it if there is none. */
export async function upsertUser(database, address) {
    const { rows } = await database.query(
        `INSERT INTO users (address) VALUES ($1)
         ON CONFLICT (address) DO UPDATE SET address = excluded.address
         RETURNING id, address, is_member AS "isMember"`,
        [address],
    );
    return rows[0];
}

export async function findUserBySession(database, sessionId) {
    const { rows } = await database.query(
        `SELECT users.id, address, is_member AS "isMember"
         FROM sessions JOIN users ON users.id = user_id
         WHERE sessions.id = $1 AND expires_at > now()`,
        [sessionId],
    );
    return rows[0];
}

/** Returns whether a user with `address` exists. */
export async function setMembership(database, address, isMember) {
    const { rowCount } = await database.query('UPDATE users SET is_member = $2 WHERE address = $1', [
        address,
        isMember,
    ]);
    return rowCount === 1;
}

export async function deleteUser(database, userId) {
    await database.query('DELETE FROM users WHERE id = $1', [userId]);
}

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
