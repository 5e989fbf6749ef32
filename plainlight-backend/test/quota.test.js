import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import countBy from 'lodash/countBy.js';
import times from 'lodash/times.js';
import { sendCompletion } from '../../dev/backend/testing/planFixtures.js';
import { ADDRESS, setUpBackend } from './setUpBackend.js';

const POOL_SIZE = 10;
const backend = setUpBackend();
let token;

beforeEach(async () => {
    ({ token } = await backend.signIn(ADDRESS));
});

async function countStatuses(requestCount, instances = [backend]) {
    const requests = times(requestCount, (index) =>
        backend.postPlan(token, {}, { instance: instances[index % instances.length] }),
    );
    return countBy(await Promise.all(requests), 'status');
}

function listQuotaEntries() {
    return backend.database.queryRows('SELECT * FROM quota_entries');
}

async function waitUntil(isConditionMet) {
    while (!(await isConditionMet())) {
        await sleep(20);
    }
}

test('of 50 concurrent requests over two instances, 10 succeed and 10 reach the model', async () => {
    expect(await countStatuses(50, [backend, await backend.startInstance()])).toEqual({ 200: 10, 429: 40 });
    expect(backend.modelServer.requestCount).toBe(10);
});

test('concurrent responses report each value of quotaUsed once', async () => {
    const responses = await Promise.all(times(10, () => backend.postPlan(token)));
    expect(new Set(responses.map(({ body }) => body.quotaUsed))).toEqual(new Set(times(10, (index) => index + 1)));
});

test('a member has 200 requests', async () => {
    await backend.database.queryRows('UPDATE users SET is_member = true');
    expect(await countStatuses(201)).toEqual({ 200: 200, 429: 1 });
});

test('a request stays charged until resetAt', async () => {
    const { body } = await backend.postPlan(token);
    const [entry] = await listQuotaEntries();
    expect(entry.expires_at.toISOString()).toBe(body.resetAt);
});

test('the count restarts after the reset', async () => {
    await countStatuses(10);
    await backend.database.queryRows("UPDATE quota_entries SET expires_at = expires_at - interval '1 day'");
    expect((await backend.postPlan(token)).body.quotaUsed).toBe(1);
});

test('the addresses of one mailbox share its quota', async () => {
    await countStatuses(10);
    const taggedSession = await backend.signIn('ana+2@plainlight.test');
    expect((await backend.postPlan(taggedSession.token)).status).toBe(429);
});

describe('a request with the requestId of an earlier one', () => {
    const requestId = randomUUID();
    const postAttempt = (overrides) => backend.postPlan(token, { requestId, ...overrides });

    test('costs nothing more for three retries, and is charged after them', async () => {
        const usedCounts = [];
        while (usedCounts.length < 6) {
            usedCounts.push((await postAttempt()).body.quotaUsed);
        }
        expect(usedCounts).toEqual([1, 1, 1, 1, 2, 3]);
    });

    test("is answered even if the earlier one was the day's last", async () => {
        await countStatuses(9);
        await postAttempt();
        expect(await postAttempt()).toMatchObject({ status: 200, body: { quotaUsed: 10 } });
    });

    test.each([
        ['prompt', { prompt: 'cool' }],
        ['image', { image: '/9j/BBBB' }],
        ['reference', { reference: '/9j/BBBB' }],
    ])('is charged if its %s differs', async (name, change) => {
        const imitation = { kind: 'imitate', image: '/9j/AAAA', reference: '/9j/AAAA' };
        await postAttempt(imitation);
        expect((await postAttempt({ ...imitation, ...change })).body.quotaUsed).toBe(2);
    });

    test('gets no more free retries by running concurrently', async () => {
        expect(countBy(await Promise.all(times(20, () => postAttempt())), 'status')).toEqual({ 200: 13, 429: 7 });
    });

    test('is charged if the earlier one is still running and then fails', async () => {
        const heldResponse = backend.modelServer.holdRequests();
        const firstAttempt = postAttempt();
        const modelResponse = await heldResponse;
        backend.modelServer.reset();
        await postAttempt();
        modelResponse.destroy();
        await firstAttempt;
        expect(await backend.getQuotaUsed(token)).toBe(1);
    });
});

describe('with a short MODEL_TIMEOUT_MS', () => {
    let instance;
    beforeAll(async () => {
        instance = await backend.startInstance({ MODEL_TIMEOUT_MS: '500' });
    });

    test.each([
        ['never answers', () => {}],
        ['stalls in its response body', (request, response) => response.write('{"choices": [')],
    ])('a model that %s times out and costs nothing', async (name, handler) => {
        backend.modelServer.handler = handler;
        expect(await backend.postPlan(token, {}, { instance })).toEqual({ status: 504, body: { code: 'timeout' } });
        expect(await listQuotaEntries()).toEqual([]);
    });
});

test('a disconnected client aborts the model call and costs nothing', async () => {
    const controller = new AbortController();
    const heldResponse = backend.modelServer.holdRequests();
    const request = backend.postPlan(token, {}, { signal: controller.signal });
    const modelDisconnection = once(await heldResponse, 'close');
    controller.abort();

    await expect(request).rejects.toMatchObject({ name: 'AbortError' });
    await modelDisconnection;
    await waitUntil(async () => (await listQuotaEntries()).length === 0);
    expect(await backend.getQuotaUsed(token)).toBe(0);
});

test('a killed server costs nothing once its reservation expires', async () => {
    const instance = await backend.startInstance();
    const heldResponse = backend.modelServer.holdRequests();
    const outcome = Promise.allSettled([backend.postPlan(token, {}, { instance })]);
    await heldResponse;
    await instance.stop('SIGKILL');
    await outcome;
    backend.modelServer.reset();

    expect(await backend.getQuotaUsed(token)).toBe(0);
    await backend.database.queryRows("UPDATE quota_entries SET expires_at = expires_at - interval '38 seconds'");
    expect(await countStatuses(10)).toEqual({ 200: 10 });
});

test('no database connection is held during the model call', async () => {
    await backend.database.queryRows('UPDATE users SET is_member = true');
    const heldResponses = [];
    backend.modelServer.handler = (request, response) => heldResponses.push(response);
    const statusCounts = countStatuses(2 * POOL_SIZE);
    await waitUntil(() => heldResponses.length === 2 * POOL_SIZE);

    expect((await backend.sendRequest('GET /health')).status).toBe(200);
    heldResponses.forEach((response) => sendCompletion(response, '{"plan": {"tint": 5}}'));
    await statusCounts;
});
