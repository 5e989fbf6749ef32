import { createSlice } from '@reduxjs/toolkit';
import noop from 'lodash/noop';
import without from 'lodash/without';
import { createAiError } from '../api/aiErrors';
import { fetchPlan } from '../api/aiService';
import { assignUnownedAiRequests, deleteAiRequests } from '../database/aiRequestRecords';

const SESSION_KEY = 'session';
const UNREVOKED_TOKENS_KEY = 'unrevokedTokens';
const REVOCATION_RETRY_DELAY_MS = 10_000;

const sessionSlice = createSlice({
    name: 'session',
    initialState: null,
    reducers: { setSession: (state, action) => action.payload },
});
const { setSession } = sessionSlice.actions;

/** Returns `{userId, token, isMember, quotaLimit, quotaUsed, resetAt, address, hasConsented}`, or null when signed out. */
export const selectSession = (state) => state.session;

// The whole Session is stored with its token, so that Account can show the quota while offline.
function saveSession(session) {
    return async (dispatch, getState, { secrets }) => {
        dispatch(setSession(session));
        await (session ? secrets.setItem(SESSION_KEY, JSON.stringify(session)) : secrets.removeItem(SESSION_KEY));
    };
}

/** Merges `changes` into the session, or ends it if `changes` is null, unless `token` has been replaced meanwhile. */
function updateSession(token, changes) {
    return async (dispatch, getState) => {
        const session = selectSession(getState());
        if (session?.token === token) {
            await dispatch(saveSession(changes && { ...session, ...changes }));
        }
    };
}

/** Runs `sendRequest(aiService, token)`, and updates the session from a rejected token or an exhausted quota. */
function runAuthorized(sendRequest) {
    return async (dispatch, getState, { aiService }) => {
        const token = selectSession(getState())?.token;
        if (!token) {
            throw createAiError('unauthorized');
        }
        try {
            return await sendRequest(aiService, token);
        } catch (error) {
            if (error.code === 'unauthorized') {
                await dispatch(updateSession(token, null));
            } else if (error.code === 'quota-exhausted') {
                await dispatch(updateSession(token, error.quota));
            }
            throw error;
        }
    };
}

/** Fetches the current quota and membership. On failure, the stored values stay on screen. */
export function refreshSession() {
    return (dispatch) =>
        dispatch(
            runAuthorized(async (aiService, token) =>
                dispatch(updateSession(token, await aiService.getSession(token))),
            ),
        ).catch(noop);
}

async function readUnrevokedTokens(secrets) {
    return JSON.parse(await secrets.getItem(UNREVOKED_TOKENS_KEY)) ?? [];
}

async function updateUnrevokedTokens(secrets, updateTokens) {
    const tokens = updateTokens(await readUnrevokedTokens(secrets));
    await (tokens.length > 0
        ? secrets.setItem(UNREVOKED_TOKENS_KEY, JSON.stringify(tokens))
        : secrets.removeItem(UNREVOKED_TOKENS_KEY));
}

function ignoreRevokedToken(error) {
    if (error.code !== 'unauthorized') {
        throw error;
    }
}

/** Revokes the tokens of earlier sign-outs, and keeps trying for as long as the backend cannot be reached. */
async function revokeSignedOutTokens({ aiService, secrets }) {
    try {
        for (const token of await readUnrevokedTokens(secrets)) {
            await aiService.signOut(token).catch(ignoreRevokedToken);
            await updateUnrevokedTokens(secrets, (tokens) => without(tokens, token));
        }
    } catch {
        setTimeout(() => revokeSignedOutTokens({ aiService, secrets }), REVOCATION_RETRY_DELAY_MS);
    }
}

export function restoreSession() {
    return async (dispatch, getState, { aiService, database, secrets }) => {
        if (!aiService) {
            return;
        }
        try {
            const session = JSON.parse(await secrets.getItem(SESSION_KEY));
            dispatch(setSession(session));
            await assignUnownedAiRequests(database, session?.userId ?? null);
        } catch {
            // The keychain rejects reads while the phone is locked, and then the user starts signed out.
        }
        await revokeSignedOutTokens({ aiService, secrets });
    };
}

/** The sign-in form asks for consent to uploads. */
export function signIn(address, code) {
    return async (dispatch, getState, { aiService }) => {
        const session = await aiService.signIn(address, code);
        await dispatch(saveSession({ ...session, address, hasConsented: true }));
    };
}

/** For a session from a release whose sign-in recorded no consent. If it cannot be stored, the next launch asks again. */
export function giveConsent() {
    return (dispatch, getState) =>
        dispatch(saveSession({ ...selectSession(getState()), hasConsented: true })).catch(noop);
}

/** Ends the session at once. Its token is kept only until the backend has revoked it. */
export function signOut() {
    return async (dispatch, getState, { aiService, secrets }) => {
        const token = selectSession(getState())?.token;
        if (!token) {
            return;
        }
        await Promise.all([
            dispatch(saveSession(null)),
            updateUnrevokedTokens(secrets, (tokens) => [...tokens, token]),
        ]);
        await revokeSignedOutTokens({ aiService, secrets });
    };
}

export function deleteAccount() {
    return async (dispatch, getState, { database }) => {
        const userId = selectSession(getState())?.userId;
        await dispatch(runAuthorized((aiService, token) => aiService.deleteAccount(token)));
        await Promise.all([dispatch(saveSession(null)), deleteAiRequests(database, { userId })]);
    };
}

/** Resolves to `{plan, masks, rationale}`, and updates the session's quota. */
export function requestPlan(body, { signal } = {}) {
    return async (dispatch) => {
        async function sendRequest(aiService, token) {
            const { quota, ...answer } = await fetchPlan(aiService, token, body, { signal });
            // The keychain rejects writes while the phone is locked, which must not lose the answer.
            await dispatch(updateSession(token, quota)).catch(noop);
            return answer;
        }

        try {
            return await dispatch(runAuthorized(sendRequest));
        } catch (error) {
            // The backend may have charged an answer that did not arrive.
            if (!error.isUncharged) {
                dispatch(refreshSession());
            }
            throw error;
        }
    };
}

export default sessionSlice.reducer;
