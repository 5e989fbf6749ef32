import { execFile } from 'node:child_process';
import { createHmac } from 'node:crypto';
import path from 'node:path';
import { promisify } from 'node:util';
import { createScratchDatabase } from '../../dev/backend/testing/scratchDatabase.js';
import { ADDRESS, setUpBackend } from './setUpBackend.js';

const BACKEND_DIRECTORY = path.join(__dirname, '..');
const MIGRATOR_PATH = path.join(BACKEND_DIRECTORY, '../node_modules/.bin/node-pg-migrate');
const TOKEN_SECRET = 'the-secret-of-the-earlier-release';
const CODE = '123456';
const backend = setUpBackend({ TOKEN_SECRET });

// Written out, so that a change to the server's hashes cannot go unnoticed.
function computeReleasedHash(...values) {
    return createHmac('sha256', TOKEN_SECRET).update(JSON.stringify(values)).digest('base64url');
}

/** Creates a database at `schemaVersion` with a member, two charged requests and an unused code. */
async function createReleasedDatabase(schemaVersion) {
    const database = await createScratchDatabase();
    const commandArguments = [MIGRATOR_PATH, 'up', schemaVersion, '--migrations-table', 'migrations'];
    await promisify(execFile)(process.execPath, commandArguments, {
        cwd: BACKEND_DIRECTORY,
        env: { DATABASE_URL: database.url },
    });
    const addressHash = computeReleasedHash(ADDRESS);
    await database.queryRows('INSERT INTO users (address, is_member) VALUES ($1, true)', [ADDRESS]);
    await database.queryRows(
        `INSERT INTO quota_entries (address_hash, is_charged, expires_at)
         SELECT $1, true, now() + interval '1 hour' FROM generate_series(1, 2)`,
        [addressHash],
    );
    await database.queryRows(
        "INSERT INTO sign_in_codes (address_hash, code_hash, expires_at) VALUES ($1, $2, now() + interval '5 minutes')",
        [addressHash, computeReleasedHash(ADDRESS, CODE)],
    );
    return database;
}

describe.each([1, 2, 3, 4])('after an upgrade from schema %i', (schemaVersion) => {
    let database;
    let instance;
    let login;

    beforeAll(async () => {
        database = await createReleasedDatabase(schemaVersion);
        instance = await backend.startInstance({ DATABASE_URL: database.url });
        login = await instance.sendRequest('POST /auth/login', { body: { address: ADDRESS, code: CODE } });
    });
    afterAll(async () => {
        await instance?.stop();
        await database?.drop();
    });

    test('a code that was sent before it signs in', () => {
        expect(login.status).toBe(200);
    });

    test("that code counts toward its mailbox's limits", async () => {
        expect(await database.queryRows('SELECT mailbox_hash FROM sign_in_codes')).toEqual([
            { mailbox_hash: computeReleasedHash(ADDRESS) },
        ]);
    });

    test("the membership and the day's count are kept", () => {
        expect(login.body).toMatchObject({ isMember: true, quotaUsed: 2 });
    });

    test('a new request adds to that count', async () => {
        expect((await backend.postPlan(login.body.token, {}, { instance })).body.quotaUsed).toBe(3);
    });
});
