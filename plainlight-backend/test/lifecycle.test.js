import { sendCompletion } from '../../dev/backend/testing/planFixtures.js';
import { createScratchDatabase } from '../../dev/backend/testing/scratchDatabase.js';
import { deleteExpiredRows } from '../src/repository/maintenance.js';
import { ADDRESS, setUpBackend } from './setUpBackend.js';

const backend = setUpBackend();

test('the server refuses to start without a required setting, and names it', async () => {
    await expect(backend.startInstance({ MODEL_URL: '' })).rejects.toThrow('MODEL_URL is not set');
});

test('instances that start together on an empty database all become healthy', async () => {
    const database = await createScratchDatabase();
    const startInstance = () => backend.startInstance({ DATABASE_URL: database.url });
    const instances = await Promise.all([startInstance(), startInstance()]);
    const responses = await Promise.all(instances.map((instance) => instance.sendRequest('GET /health')));
    await Promise.all(instances.map((instance) => instance.stop()));
    await database.drop();
    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
});

describe('while the database is down', () => {
    let token;
    beforeEach(async () => {
        ({ token } = await backend.signIn(ADDRESS));
        await backend.database.refuseConnections();
    });
    afterEach(() => backend.database.acceptConnections());

    test.each([
        ['POST /auth/code', { address: ADDRESS }],
        ['POST /auth/login', { address: ADDRESS, code: '123456' }],
        ['GET /auth/session', undefined],
        ['DELETE /auth/session', undefined],
        ['DELETE /auth/account', undefined],
        ['POST /ai/plan', {}],
        ['GET /health', undefined],
    ])('%s answers 503', async (route, body) => {
        expect(await backend.sendRequest(route, { token, body })).toEqual({
            status: 503,
            body: { code: 'database-unavailable' },
        });
    });

    test('the server keeps running, and recovers with the database', async () => {
        await backend.getSession(token);
        await backend.database.acceptConnections();
        expect((await backend.getSession(token)).status).toBe(200);
    });
});

test('SIGTERM lets a request in progress complete', async () => {
    const { token } = await backend.signIn(ADDRESS);
    const instance = await backend.startInstance();
    const heldResponse = backend.modelServer.holdRequests();
    const request = backend.postPlan(token, {}, { instance });
    const modelResponse = await heldResponse;
    const exit = instance.stop('SIGTERM');
    sendCompletion(modelResponse, '{"plan": {"tint": 5}}');

    expect((await request).status).toBe(200);
    await exit;
});

test('the cleanup deletes expired rows only', async () => {
    await backend.signIn(ADDRESS);
    await backend.database.queryRows('UPDATE sessions SET expires_at = now()');
    await backend.signIn(ADDRESS);
    await deleteExpiredRows({ query: backend.database.queryRows });
    expect(await backend.database.queryRows('SELECT expires_at > now() AS is_live FROM sessions')).toEqual([
        { is_live: true },
    ]);
});

test('an unknown route answers 404 with a code', async () => {
    expect(await backend.sendRequest('GET /ai')).toEqual({ status: 404, body: { code: 'not-found' } });
});

test('the OpenAPI document describes the plan route', async () => {
    const { body } = await backend.sendRequest('GET /openapi.json');
    expect(body.paths['/ai/plan'].post).toHaveProperty('requestBody');
});
