import { createSlice } from '@reduxjs/toolkit';
import noop from 'lodash/noop';
import { createAiError } from '../api/aiErrors';
import { fetchPlan } from '../api/fetchPlan';

const SECRET_KEY = 'session';

const sessionSlice = createSlice({
    name: 'session',
    initialState: null,
    reducers: { setSession: (state, action) => action.payload },
});
const { setSession } = sessionSlice.actions;

/** Returns `{userId, token, isMember, quotaLimit, quotaUsed, resetAt, address}`, or null when signed out. */
export const selectSession = (state) => state.session;

// The whole Session is stored with its token, so that Account can show the quota while offline.
function saveSession(session) {
    return async (dispatch, getState, { secrets }) => {
        dispatch(setSession(session));
        await (session ? secrets.setItem(SECRET_KEY, JSON.stringify(session)) : secrets.removeItem(SECRET_KEY));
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

export function restoreSession() {
    return async (dispatch, getState, { aiService, secrets }) => {
        if (aiService) {
            // The keychain rejects reads while the phone is locked, and then the user starts signed out.
            const storedSession = await secrets.getItem(SECRET_KEY).catch(() => null);
            dispatch(setSession(JSON.parse(storedSession)));
        }
    };
}

export function signIn(address, code) {
    return async (dispatch, getState, { aiService }) => {
        const session = await aiService.signIn(address, code);
        await dispatch(saveSession({ ...session, address }));
    };
}

/** Deletes the token from the phone at once. If the backend cannot be reached to revoke it, it expires there. */
export function signOut() {
    return async (dispatch) => {
        const revocation = dispatch(runAuthorized((aiService, token) => aiService.signOut(token))).catch(noop);
        await Promise.all([dispatch(saveSession(null)), revocation]);
    };
}

export function deleteAccount() {
    return async (dispatch) => {
        await dispatch(runAuthorized((aiService, token) => aiService.deleteAccount(token)));
        await dispatch(saveSession(null));
    };
}

/** Resolves to `{plan, rationale}`, and updates the session's quota. */
export function requestPlan(request, { signal } = {}) {
    return (dispatch) =>
        dispatch(
            runAuthorized(async (aiService, token) => {
                const { plan, rationale, quota } = await fetchPlan(aiService, token, request, { signal });
                await dispatch(updateSession(token, quota));
                return { plan, rationale };
            }),
        );
}

export default sessionSlice.reducer;
