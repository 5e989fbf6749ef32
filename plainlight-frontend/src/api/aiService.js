import { create as createAxios } from 'axios';
import isPlainObject from 'lodash/isPlainObject';
import pick from 'lodash/pick';
import { sanitizePlanMasks, sanitizePlanParams } from 'plainlight-params';
import { throwIfAborted } from '../utilities/abort';
import { createAiError } from './aiErrors';

const DEFAULT_TIMEOUT_MS = 20_000;
const PLAN_TIMEOUT_MS = 30_000;
// After any other failure, such as a proxy's error page, the backend may have charged an answer that was lost.
const UNCHARGED_BACKEND_CODES = ['quota-exhausted', 'timeout', 'unreadable-plan', 'model-unavailable'];

function pickQuota(response) {
    return pick(response, ['quotaLimit', 'quotaUsed', 'resetAt']);
}

function addBearerHeader(config) {
    if (config.token) {
        config.headers.Authorization = `Bearer ${config.token}`;
    }
    return config;
}

function throwAiError({ config, response }) {
    throwIfAborted(config?.signal);
    if (!response) {
        throw createAiError('offline');
    }
    const code = response.data?.code;
    throw createAiError(code, { quota: pickQuota(response.data), isUncharged: UNCHARGED_BACKEND_CODES.includes(code) });
}

/**
 * The aiService interface, over HTTP. Each method rejects with an error from `createAiError`.
 * `signIn` and `getSession` resolve to a Session; `requestPlan` resolves to `{plan, masks, rationale}` and the quota.
 */
export function createAiService(backendUrl) {
    const client = createAxios({ baseURL: backendUrl, timeout: DEFAULT_TIMEOUT_MS });
    client.interceptors.request.use(addBearerHeader);
    client.interceptors.response.use((response) => response.data, throwAiError);
    return {
        requestCode: (address) => client.post('/auth/code', { address }),
        signIn: (address, code) => client.post('/auth/login', { address, code }),
        getSession: (token) => client.get('/auth/session', { token }),
        signOut: (token) => client.delete('/auth/session', { token }),
        deleteAccount: (token) => client.delete('/auth/account', { token }),
        // `fetchPlan` enforces the timeout, because Android reports axios's timeout as a network error.
        requestPlan: (token, body, { signal }) => client.post('/ai/plan', body, { token, signal, timeout: 0 }),
    };
}

async function requestWithTimeout(aiService, token, body, signal) {
    throwIfAborted(signal);
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timeoutId = setTimeout(abortRequest, PLAN_TIMEOUT_MS);
    signal?.addEventListener('abort', abortRequest);
    try {
        return await aiService.requestPlan(token, body, { signal: controller.signal });
    } catch (error) {
        throwIfAborted(signal);
        throw controller.signal.aborted ? createAiError('timeout') : error;
    } finally {
        clearTimeout(timeoutId);
    }
}

/** Requests a plan and returns `{plan, masks, rationale, quota}`. The plan is clamped and stripped, whatever sent it. */
export async function fetchPlan(aiService, token, body, { signal } = {}) {
    const response = await requestWithTimeout(aiService, token, body, signal);
    if (!isPlainObject(response?.plan) || typeof response.rationale !== 'string') {
        throw createAiError('unreadable-plan');
    }
    return {
        plan: sanitizePlanParams(response.plan),
        masks: sanitizePlanMasks(response.masks, body.masks ?? []),
        rationale: response.rationale,
        quota: pickQuota(response),
    };
}
