import { buildPlanRequest } from '../../dev/backend/testing/planFixtures.js';
import { startTestBackend } from '../../dev/backend/testing/testBackend.js';

export const ADDRESS = 'ana@plainlight.test';

/** Runs one backend for the test file and resets it before each test. The returned object is filled in `beforeAll`. */
export function setUpBackend(environmentOverrides) {
    const backend = {
        async postPlan(token, overrides, { instance = backend, signal } = {}) {
            return instance.sendRequest('POST /ai/plan', { token, body: await buildPlanRequest(overrides), signal });
        },
        getSession: (token) => backend.sendRequest('GET /auth/session', { token }),
        getQuotaUsed: async (token) => (await backend.getSession(token)).body.quotaUsed,
    };
    beforeAll(async () => {
        Object.assign(backend, await startTestBackend(environmentOverrides));
    });
    // Both methods are undefined if `beforeAll` failed, and its error is the one to report.
    beforeEach(() => backend.reset?.());
    afterAll(() => backend.stop?.());
    return backend;
}
