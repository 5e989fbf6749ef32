import { once } from 'node:events';
import http from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { buildPlanRequest, sendCompletion } from '../../dev/backend/testing/planFixtures.js';
import { ADDRESS, setUpBackend } from './setUpBackend.js';

const VALID_REPLY = '{"plan": {"contrast": 10}, "rationale": "Firmer."}';
const backend = setUpBackend({ MODEL_KEY: 'model-key' });
let token;

beforeEach(async () => {
    ({ token } = await backend.signIn(ADDRESS));
});

test('the response holds the sanitized plan, the rationale and the quota, and nothing else', async () => {
    const reply = { plan: { exposure: 9, sky: 'new' }, rationale: 'Brighter.', image: 'pixels' };
    backend.modelServer.handler = (request, response) => sendCompletion(response, JSON.stringify(reply));
    expect((await backend.postPlan(token)).body).toEqual({
        plan: { exposure: 5 },
        rationale: 'Brighter.',
        quotaLimit: 10,
        quotaUsed: 1,
        resetAt: expect.any(String),
    });
});

test('the model receives a chat-completions request', async () => {
    await backend.postPlan(token);
    expect(backend.modelServer.lastRequest).toMatchObject({
        path: '/v1/chat/completions',
        headers: { authorization: 'Bearer model-key' },
        body: { model: 'canned', stream: false, response_format: { type: 'json_schema' } },
    });
});

test('the model receives the photo and a non-ASCII prompt unchanged', async () => {
    const body = await buildPlanRequest({ prompt: '温かい夕日' });
    await backend.postPlan(token, body);
    expect(backend.modelServer.lastRequest.body.messages[1].content).toMatchObject([
        { image_url: { url: `data:image/jpeg;base64,${body.image}` } },
        { text: expect.stringContaining(body.prompt) },
    ]);
});

test('a request in progress completes while many others wait for authentication', async () => {
    const heldResponse = backend.modelServer.holdRequests();
    const request = backend.postPlan(token);
    const modelResponse = await heldResponse;
    const countSessionRequests = () => backend.getLog().split('/auth/session').length - 1;
    await backend.database.queryRows('BEGIN; LOCK sessions');
    const waitingRequests = Array.from({ length: 20 }, () => backend.getSession(token));
    while (countSessionRequests() < waitingRequests.length) {
        await sleep(10);
    }
    sendCompletion(modelResponse, VALID_REPLY);

    const { status } = await request;
    await backend.database.queryRows('COMMIT');
    const waitingStatuses = (await Promise.all(waitingRequests)).map((response) => response.status);
    expect(new Set([status, ...waitingStatuses])).toEqual(new Set([200]));
});

test('a request without a token does not reach the model', async () => {
    expect((await backend.postPlan()).status).toBe(401);
    expect(backend.modelServer.requestCount).toBe(0);
});

test.each([
    ['an unknown kind', { kind: 'generate' }],
    ['a blank prompt', { prompt: '   ' }],
    ['a prompt of 301 characters', { prompt: 'a'.repeat(301) }],
    ['an imitation without a reference', { kind: 'imitate' }],
    ['a PNG image', { image: 'iVBORw0KGgo=' }],
    ['an image that is not base64', { image: '/9j/ not base64!' }],
    ['an image that contains a quote', { image: '/9j/AA"A' }],
    ['a histogram of the wrong length', { histogram: { r: [1], g: [1], b: [1], luma: [1] } }],
    ['params that are not an object', { params: 'warm' }],
])('%s answers 400', async (name, overrides) => {
    expect(await backend.postPlan(token, overrides)).toMatchObject({ status: 400, body: { code: 'invalid-request' } });
});

test('malformed JSON answers 400', async () => {
    expect((await backend.sendRequest('POST /ai/plan', { token, body: '{"kind":' })).status).toBe(400);
});

test('an oversized Content-Length answers 413 before the body is sent', async () => {
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json', 'content-length': 4e6 };
    const request = http.request(`${backend.url}/ai/plan`, { method: 'POST', headers });
    request.flushHeaders();
    const [response] = await once(request, 'response');
    request.destroy();
    expect(response.statusCode).toBe(413);
});

describe.each([
    ['answers 401', (response) => response.writeHead(401).end(), 'model-unavailable'],
    ['answers 429', (response) => response.writeHead(429).end(), 'model-unavailable'],
    ['closes the connection', (response) => response.destroy(), 'model-unavailable'],
    ['answers HTML', (response) => response.end('<html></html>'), 'unreadable-plan'],
    ['replies in prose', (response) => sendCompletion(response, 'A lovely photo!'), 'unreadable-plan'],
    ['stops at max_tokens', (response) => sendCompletion(response, VALID_REPLY, 'length'), 'unreadable-plan'],
])('when the model %s', (name, sendResponse, expectedCode) => {
    beforeEach(() => {
        backend.modelServer.handler = (request, response) => sendResponse(response);
    });

    test(`the response is 502 ${expectedCode}`, async () => {
        expect(await backend.postPlan(token)).toEqual({ status: 502, body: { code: expectedCode } });
    });

    test('no quota is charged or left reserved', async () => {
        await backend.postPlan(token);
        expect(await backend.database.queryRows('SELECT * FROM quota_entries')).toEqual([]);
    });
});

test('the log holds no photo, prompt, code, token or address', async () => {
    const instance = await backend.startInstance();
    const body = await buildPlanRequest({ prompt: 'a private wish' });
    backend.modelServer.handler = (request, response) => response.writeHead(400).end(JSON.stringify(request.body));
    await instance.sendRequest('POST /auth/code', { body: { address: ADDRESS } });
    const code = backend.readMailedCode(ADDRESS);
    await instance.sendRequest('POST /auth/login', { body: { address: ADDRESS, code } });
    await instance.sendRequest('POST /ai/plan', { token, body });
    await instance.stop('SIGTERM');

    expect(instance.getLog()).toContain('MODEL_URL answered HTTP 400');
    expect([body.image, body.prompt, token, ADDRESS].filter((text) => instance.getLog().includes(text))).toEqual([]);
    expect(instance.getLog()).not.toMatch(new RegExp(`[" ]${code}`));
});
