import { createMemorySecrets } from '../../test/storage/createMemorySecrets';
import { createAiError } from '../api/aiErrors';
import { createStore } from './createStore';
import {
    deleteAccount,
    refreshSession,
    requestPlan,
    restoreSession,
    selectSession,
    signIn,
    signOut,
} from './sessionSlice';

const QUOTA = { quotaLimit: 10, quotaUsed: 0, resetAt: '2027-01-09T00:00:00.000Z' };

let secretItems;
let aiService;
let store;

function createSessionStore() {
    return createStore({ aiService, secrets: createMemorySecrets(secretItems) });
}

function createRejection(code) {
    return () => Promise.reject(createAiError(code));
}

function getSession() {
    return selectSession(store.getState());
}

beforeEach(async () => {
    secretItems = new Map();
    aiService = { signIn: async (address) => ({ token: `token-of-${address}`, ...QUOTA }) };
    store = createSessionStore();
    await store.dispatch(signIn('ana', '123456'));
});

test('a relaunch restores the session without a connection', async () => {
    store = createSessionStore();
    await store.dispatch(restoreSession());
    expect(getSession()).toEqual({ token: 'token-of-ana', address: 'ana', ...QUOTA });
});

test('a refresh adopts a new membership', async () => {
    aiService.getSession = async () => ({ isMember: true, quotaLimit: 200 });
    await store.dispatch(refreshSession());
    expect(getSession()).toMatchObject({ isMember: true, quotaLimit: 200 });
});

test('an offline refresh keeps the session', async () => {
    aiService.getSession = createRejection('offline');
    await store.dispatch(refreshSession());
    expect(getSession()).not.toBeNull();
});

test('a rejected token ends the session', async () => {
    aiService.getSession = createRejection('unauthorized');
    await store.dispatch(refreshSession());
    expect(getSession()).toBeNull();
});

test('sign-out revokes the token', async () => {
    aiService.signOut = jest.fn();
    await store.dispatch(signOut());
    expect(aiService.signOut).toHaveBeenCalledWith('token-of-ana');
});

test('an offline sign-out still deletes the stored token', async () => {
    aiService.signOut = createRejection('offline');
    await store.dispatch(signOut());
    expect(secretItems.size).toBe(0);
});

test('a failed account deletion keeps the session', async () => {
    aiService.deleteAccount = createRejection('offline');
    await expect(store.dispatch(deleteAccount())).rejects.toMatchObject({ code: 'offline' });
    expect(getSession()).not.toBeNull();
});

test("a late response does not change the next account's quota", async () => {
    aiService.requestPlan = async () => {
        await store.dispatch(signIn('ben', '123456'));
        return { plan: {}, rationale: '', ...QUOTA, quotaUsed: 7 };
    };
    await store.dispatch(requestPlan({}));
    expect(getSession()).toMatchObject({ address: 'ben', quotaUsed: 0 });
});
