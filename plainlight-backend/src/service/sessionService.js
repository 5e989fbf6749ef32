import { jwtVerify, SignJWT } from 'jose';
import { ApiError } from '../dto/apiErrors.js';
import { deleteSession, deleteUser, findUserBySession, insertSession } from '../repository/accounts.js';

const TOKEN_ALGORITHM = 'HS256';
const SESSION_LIFETIME_MS = 90 * 24 * 3600_000;

// Given raw bytes instead, jose would import the key again for every request.
function importSigningKey(secret) {
    const algorithm = { name: 'HMAC', hash: 'SHA-256' };
    return crypto.subtle.importKey('raw', new TextEncoder().encode(secret), algorithm, false, ['sign', 'verify']);
}

/** A session is `{id, token, user}`. The token is a JWT whose `jti` names a row, so deleting the row revokes it. */
export async function createSessionService({ settings, database }) {
    const signingKey = await importSigningKey(settings.TOKEN_SECRET);

    async function createSession(user) {
        const expiresAt = new Date(Date.now() + SESSION_LIFETIME_MS);
        const id = await insertSession(database, user.id, expiresAt);
        const token = await new SignJWT({ sub: user.id, jti: id })
            .setProtectedHeader({ alg: TOKEN_ALGORITHM })
            .setExpirationTime(expiresAt)
            .sign(signingKey);
        return { id, token, user };
    }

    async function verifyToken(token) {
        const { payload } = await jwtVerify(token, signingKey, { algorithms: [TOKEN_ALGORITHM] }).catch((error) => {
            throw new ApiError('unauthorized', `Bearer token rejected: ${error.code}`);
        });
        const user = await findUserBySession(database, payload.jti);
        if (!user) {
            throw new ApiError('unauthorized', "The bearer token's session is revoked or expired");
        }
        return { id: payload.jti, token, user };
    }

    return {
        createSession,
        verifyToken,
        revokeSession: (session) => deleteSession(database, session.id),
        deleteAccount: (session) => deleteUser(database, session.user.id),
    };
}
