import { createBackendClient } from './backendClient';

/**
 * The aiService interface, over HTTP. Each method rejects with an error from `createAiError`.
 * `signIn` and `getSession` resolve to a Session; `requestPlan` resolves to `{plan, rationale}` and the quota.
 */
export function createAiService(backendUrl) {
    const client = createBackendClient(backendUrl);
    return {
        requestCode: (address) => client.post('/auth/code', { address }),
        signIn: (address, code) => client.post('/auth/login', { address, code }),
        getSession: (token) => client.get('/auth/session', { token }),
        signOut: (token) => client.delete('/auth/session', { token }),
        deleteAccount: (token) => client.delete('/auth/account', { token }),
        // `fetchPlan` enforces the timeout, because Android reports axios's timeout as a network error.
        requestPlan: (token, request, { signal }) => client.post('/ai/plan', request, { token, signal, timeout: 0 }),
    };
}
