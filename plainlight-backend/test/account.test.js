import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { ADDRESS, setUpBackend } from './setUpBackend.js';

const backend = setUpBackend();
let token;

beforeEach(async () => {
    ({ token } = await backend.signIn(ADDRESS));
});

function runMembershipCommand(...commandArguments) {
    const scriptPath = require.resolve('../scripts/setMembership.js');
    return promisify(execFile)(process.execPath, [scriptPath, ...commandArguments], {
        env: { DATABASE_URL: backend.database.url },
    });
}

test('a request without a token is unauthorized', async () => {
    expect(await backend.getSession()).toEqual({ status: 401, body: { code: 'unauthorized' } });
});

test('a token with a wrong signature is unauthorized', async () => {
    const alteredToken = token.replace(/[^.]+$/, 'A'.repeat(43));
    expect((await backend.getSession(alteredToken)).status).toBe(401);
});

test('an expired session is unauthorized', async () => {
    await backend.database.queryRows('UPDATE sessions SET expires_at = now()');
    expect((await backend.getSession(token)).status).toBe(401);
});

test("sign-out keeps the account's other sessions", async () => {
    const otherSession = await backend.signIn(ADDRESS);
    await backend.sendRequest('DELETE /auth/session', { token });
    expect((await backend.getSession(otherSession.token)).status).toBe(200);
});

test('account deletion removes the address', async () => {
    await backend.sendRequest('DELETE /auth/account', { token });
    expect(await backend.database.queryRows('SELECT * FROM users')).toEqual([]);
});

test("account deletion revokes the account's other sessions", async () => {
    const otherSession = await backend.signIn(ADDRESS);
    await backend.sendRequest('DELETE /auth/account', { token });
    expect((await backend.getSession(otherSession.token)).status).toBe(401);
});

test('recreating an account does not refill its quota', async () => {
    await backend.postPlan(token);
    await backend.sendRequest('DELETE /auth/account', { token });
    expect((await backend.signIn(ADDRESS)).quotaUsed).toBe(1);
});

test('"membership grant" raises the quota of an existing session', async () => {
    await runMembershipCommand('grant', ADDRESS.toUpperCase());
    expect((await backend.getSession(token)).body).toMatchObject({ isMember: true, quotaLimit: 200 });
});

test('"membership end" restores the free quota', async () => {
    await backend.database.queryRows('UPDATE users SET is_member = true');
    await runMembershipCommand('end', ADDRESS);
    expect((await backend.getSession(token)).body).toMatchObject({ isMember: false, quotaLimit: 10 });
});

test('"membership grant" fails for an address without an account', async () => {
    await expect(runMembershipCommand('grant', 'ben@plainlight.test')).rejects.toThrow('No account has the address');
});
