import { once } from 'node:events';
import http from 'node:http';
import { pipeline, Readable } from 'node:stream';
import noop from 'lodash/noop.js';
import { buildPlanRequest, sendCompletion } from '../../dev/backend/testing/planFixtures.js';
import { ADDRESS, setUpBackend } from './setUpBackend.js';

const VALID_REPLY = '{"plan": {"contrast": 10}, "rationale": "Firmer."}';
const backend = setUpBackend({ MODEL_KEY: 'model-key' });
let token;

beforeEach(async () => {
    ({ token } = await backend.signIn(ADDRESS));
});

function setModelReply(reply) {
    backend.modelServer.handler = (request, response) => sendCompletion(response, JSON.stringify(reply));
}

function* generateEndlessText() {
    while (true) {
        yield ' '.repeat(65_536);
    }
}

test('the response holds the sanitized plan, the rationale and the quota, and nothing else', async () => {
    setModelReply({ plan: { exposure: 9, sky: 'new' }, rationale: 'Brighter.', image: 'pixels' });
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
        headers: { authorization: 'Bearer model-key', 'content-type': 'application/json' },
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

test('MODEL_REQUEST_FIELDS sets fields of the request, and removes those that are null', async () => {
    const instance = await backend.startInstance({
        MODEL_REQUEST_FIELDS: '{"max_tokens": null, "temperature": null, "max_completion_tokens": 4096}',
    });
    await backend.postPlan(token, {}, { instance });
    expect(backend.modelServer.lastRequest.body).toEqual({
        model: 'canned',
        messages: expect.any(Array),
        stream: false,
        response_format: expect.any(Object),
        max_completion_tokens: 4096,
    });
});

test.each([
    ['change the sky to a deeper blue', false, 'Bluer.'],
    ['I wish a balloon were floating there', true, "Content changes aren't supported. Bluer."],
])("for %j, the model's flag %s decides the note", async (prompt, contentChangeRequested, expectedRationale) => {
    setModelReply({ contentChangeRequested, plan: { temperature: -10 }, rationale: 'Bluer.' });
    expect((await backend.postPlan(token, { prompt })).body.rationale).toBe(expectedRationale);
});

test('a reply that explains why nothing needs to change is a success', async () => {
    setModelReply({ plan: {}, rationale: 'It is already warm.' });
    expect(await backend.postPlan(token)).toMatchObject({ status: 200, body: { rationale: 'It is already warm.' } });
});

describe('masks', () => {
    const SKY_MASK = { name: 'Sky', region: { type: 'sky', invert: false }, params: { exposure: -1 } };

    test('are clamped, and lose their unknown keys', async () => {
        const mask = { name: 'Sky', region: { type: 'sky', image: 'pixels' }, params: { exposure: -9, clouds: 1 } };
        setModelReply({ plan: {}, masks: [mask], rationale: 'Darker.' });
        const { body } = await backend.postPlan(token, { masks: [] });
        expect(body.masks).toEqual([{ ...SKY_MASK, params: { exposure: -5 } }]);
    });

    test('change a current mask instead of repeating it', async () => {
        setModelReply({ plan: {}, masks: [{ ...SKY_MASK, params: { exposure: -2 } }], rationale: 'Darker.' });
        const { body } = await backend.postPlan(token, { masks: [SKY_MASK] });
        expect(body.masks).toEqual([{ name: 'Sky', params: { exposure: -2 } }]);
    });

    test('are left out for a request that does not list the current ones', async () => {
        setModelReply({ plan: { tint: 5 }, masks: [SKY_MASK], rationale: 'Darker.' });
        expect((await backend.postPlan(token)).body).not.toHaveProperty('masks');
    });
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
    ['redirects', (response) => response.writeHead(307, { location: '/v2' }).end(), 'model-unavailable'],
    ['closes the connection', (response) => response.destroy(), 'model-unavailable'],
    [
        'never ends its reply',
        (response) => pipeline(Readable.from(generateEndlessText()), response, noop),
        'model-unavailable',
    ],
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

    expect(instance.getLog()).toContain('status code 400');
    expect([body.image, body.prompt, token, ADDRESS].filter((text) => instance.getLog().includes(text))).toEqual([]);
    expect(instance.getLog()).not.toMatch(new RegExp(`[" ]${code}`));
});
