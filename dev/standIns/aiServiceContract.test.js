import { createAiService, fetchPlan } from 'plainlight-frontend/src/api/aiService';
import { createId } from 'plainlight-frontend/src/utilities/createId';
import { createMemorySecrets } from 'plainlight-frontend/test/storage/createMemorySecrets';
import { startJsonServer } from '../backend/testing/jsonServer';
import { buildPlanRequest } from '../backend/testing/planFixtures';
import { startTestBackend } from '../backend/testing/testBackend';
import { createCannedAiService } from './cannedAiService';
import { TEST_LOGINS } from './testLogins';

async function startRealFixture() {
    const backend = await startTestBackend();
    const disconnectingServer = await startJsonServer((request, response) => response.destroy());
    return {
        aiService: createAiService(backend.url),
        offlineAiService: createAiService(disconnectingServer.url),
        readCode: backend.readMailedCode,
        async reset() {
            await backend.reset();
            await backend.database.queryRows('INSERT INTO users (address, is_member) VALUES ($1, true)', [
                TEST_LOGINS.member,
            ]);
            const sendCannedReply = backend.modelServer.handler;
            backend.modelServer.handler = (request, response) => {
                const { text } = request.body.messages.at(-1).content.at(-1);
                if (text.includes('#unavailable')) {
                    response.writeHead(503).end();
                } else if (!text.includes('#slow')) {
                    sendCannedReply(request, response);
                }
            };
        },
        stop: () => Promise.all([backend.stop(), disconnectingServer.close()]),
    };
}

async function startCannedFixture() {
    const items = new Map();
    const codes = new Map();
    const options = {
        storage: createMemorySecrets(items),
        deliverCode: (address, code) => codes.set(address, code),
        latencyMs: 0,
    };
    return {
        aiService: createCannedAiService(options),
        offlineAiService: createCannedAiService({ ...options, isOnline: () => false }),
        readCode: (address) => codes.get(address),
        reset: () => items.clear(),
        stop: () => {},
    };
}

describe.each([
    ['the HTTP aiService', startRealFixture],
    ['the canned aiService', startCannedFixture],
])('%s', (name, startFixture) => {
    let fixture;
    let session;

    async function signIn(address) {
        await fixture.aiService.requestCode(address);
        return fixture.aiService.signIn(address, fixture.readCode(address));
    }

    async function requestPlan(overrides, { aiService = fixture.aiService, signal } = {}) {
        return fetchPlan(aiService, session.token, await buildPlanRequest(overrides), { signal });
    }

    async function getQuotaUsed() {
        return (await fixture.aiService.getSession(session.token)).quotaUsed;
    }

    beforeAll(async () => {
        fixture = await startFixture();
    });
    beforeEach(async () => {
        await fixture.reset();
        session = await signIn(TEST_LOGINS.free);
    });
    afterAll(() => fixture?.stop());

    test('signs in a free account', () => {
        expect(session).toEqual({
            userId: expect.any(String),
            token: expect.any(String),
            isMember: false,
            quotaLimit: 10,
            quotaUsed: 0,
            resetAt: expect.any(String),
        });
    });

    test('signs in a member', async () => {
        expect(await signIn(TEST_LOGINS.member)).toMatchObject({ isMember: true, quotaLimit: 200 });
    });

    test.each(['ana', 'ana smith@plainlight.test'])('rejects the address %j', async (address) => {
        await expect(fixture.aiService.requestCode(address)).rejects.toMatchObject({ code: 'invalid-address' });
    });

    test('rejects a used code', async () => {
        const secondSignIn = fixture.aiService.signIn(TEST_LOGINS.free, fixture.readCode(TEST_LOGINS.free));
        await expect(secondSignIn).rejects.toMatchObject({ code: 'invalid-code' });
    });

    test('returns the session of a token', async () => {
        expect(await fixture.aiService.getSession(session.token)).toEqual(session);
    });

    test.each(['signOut', 'deleteAccount'])('rejects the token after %s', async (methodName) => {
        await fixture.aiService[methodName](session.token);
        await expect(requestPlan()).rejects.toMatchObject({ code: 'unauthorized' });
    });

    test('returns a plan and counts it', async () => {
        expect(await requestPlan({ prompt: 'warm sunset tones' })).toMatchObject({
            plan: { temperature: 30 },
            rationale: expect.stringContaining('Warmer'),
            quota: { quotaLimit: 10, quotaUsed: 1 },
        });
    });

    test('counts a request and its retry once', async () => {
        const requestId = createId();
        await requestPlan({ requestId });
        expect((await requestPlan({ requestId })).quota.quotaUsed).toBe(1);
    });

    test("counts a request for the address's mailbox", async () => {
        await requestPlan();
        expect((await signIn(TEST_LOGINS.free.replace('@', '+2@'))).quotaUsed).toBe(1);
    });

    test('returns a mask for a prompt about the sky', async () => {
        const { masks } = await requestPlan({ prompt: 'darken the sky', masks: [] });
        expect(masks).toMatchObject([{ name: 'Sky', region: { type: 'sky' }, params: { exposure: -0.7 } }]);
    });

    test('builds a follow-up on the current masks', async () => {
        const { masks } = await requestPlan({
            prompt: 'a little less',
            masks: [{ name: 'Brush', params: { tint: 30 } }],
        });
        expect(masks).toEqual([{ name: 'Brush', params: { tint: 20 } }]);
    });

    test('does not claim that a request without a response was uncharged', async () => {
        await expect(requestPlan({}, { aiService: fixture.offlineAiService })).rejects.toMatchObject({
            isUncharged: false,
        });
    });

    test('counts an imitation', async () => {
        const { image } = await buildPlanRequest();
        const { quota } = await requestPlan({ kind: 'imitate', prompt: undefined, reference: image });
        expect(quota.quotaUsed).toBe(1);
    });

    test('builds a follow-up on the current Params', async () => {
        const { plan } = await requestPlan({ prompt: 'a little less', params: { temperature: 30 } });
        expect(plan).toEqual({ temperature: 20 });
    });

    test('yields a clamped plan without unknown keys', async () => {
        expect((await requestPlan({ prompt: '#out-of-range' })).plan).toEqual({ exposure: 5 });
    });

    test('notes a requested content change', async () => {
        const { rationale } = await requestPlan({ prompt: 'replace the sky with a sunset' });
        expect(rationale).toContain("Content changes aren't supported");
    });

    test('rejects the eleventh request with the quota', async () => {
        for (let requestIndex = 0; requestIndex < 10; requestIndex += 1) {
            await requestPlan();
        }
        await expect(requestPlan()).rejects.toMatchObject({
            code: 'quota-exhausted',
            quota: { quotaLimit: 10, quotaUsed: 10, resetAt: expect.any(String) },
        });
    });

    test.each([
        ['#unreadable', "Couldn't read suggestion; try again"],
        ['#unavailable', "AI isn't answering; try again later"],
    ])('charges nothing for the failure %s', async (prompt, expectedMessage) => {
        await expect(requestPlan({ prompt })).rejects.toMatchObject({ message: expectedMessage, isUncharged: true });
        expect(await getQuotaUsed()).toBe(0);
    });

    test('charges nothing while offline', async () => {
        await expect(requestPlan({}, { aiService: fixture.offlineAiService })).rejects.toThrow('AI needs a connection');
        expect(await getQuotaUsed()).toBe(0);
    });

    test('charges nothing for a slow request that is aborted', async () => {
        const request = requestPlan({ prompt: '#slow' }, { signal: AbortSignal.timeout(300) });
        await expect(request).rejects.toMatchObject({ name: 'AbortError' });
        expect(await getQuotaUsed()).toBe(0);
    });
});
