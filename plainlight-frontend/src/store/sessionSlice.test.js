import { createMemoryDatabase } from '../../test/storage/createMemoryDatabase';
import { createMemorySecrets } from '../../test/storage/createMemorySecrets';
import { createAiError } from '../api/aiErrors';
import { createDatabase } from '../database/createDatabase';
import { createStore } from './createStore';
import {
    deleteAccount,
    giveConsent,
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
let database;
let store;

function createSessionStore() {
    return createStore({ aiService, database, secrets: createMemorySecrets(secretItems) });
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
    database = createDatabase(await createMemoryDatabase());
    store = createSessionStore();
    await store.dispatch(signIn('ana', '123456'));
});

test('a relaunch restores the session without a connection', async () => {
    store = createSessionStore();
    await store.dispatch(restoreSession());
    expect(getSession()).toEqual({ token: 'token-of-ana', address: 'ana', hasConsented: true, ...QUOTA });
});

test('consent that is given after the sign-in survives a relaunch', async () => {
    secretItems.set('session', JSON.stringify({ token: 'token-of-ana' }));
    await store.dispatch(restoreSession());
    await store.dispatch(giveConsent());
    store = createSessionStore();
    await store.dispatch(restoreSession());
    expect(getSession()).toEqual({ token: 'token-of-ana', hasConsented: true });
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
    aiService.signOut = jest.fn().mockResolvedValue();
    await store.dispatch(signOut());
    expect(aiService.signOut).toHaveBeenCalledWith('token-of-ana');
});

describe('after an offline sign-out', () => {
    beforeEach(async () => {
        jest.useFakeTimers();
        aiService.signOut = createRejection('offline');
        await store.dispatch(signOut());
    });
    afterEach(() => jest.useRealTimers());

    test('a relaunch starts signed out', async () => {
        await store.dispatch(restoreSession());
        expect(getSession()).toBeNull();
    });

    test('the token is revoked once there is a connection', async () => {
        await jest.advanceTimersByTimeAsync(60_000);
        aiService.signOut = jest.fn().mockResolvedValue();
        await jest.advanceTimersByTimeAsync(60_000);
        expect(aiService.signOut.mock.calls).toEqual([['token-of-ana']]);
    });

    test('the next launch revokes the token', async () => {
        aiService.signOut = jest.fn().mockResolvedValue();
        await createSessionStore().dispatch(restoreSession());
        expect(aiService.signOut).toHaveBeenCalledWith('token-of-ana');
    });

    test('a token that has expired meanwhile is deleted from the phone', async () => {
        aiService.signOut = createRejection('unauthorized');
        await jest.advanceTimersByTimeAsync(60_000);
        expect(secretItems.size).toBe(0);
    });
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
