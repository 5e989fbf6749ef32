import { createAiError } from 'plainlight-frontend/src/api/aiErrors';
import { throwIfAborted } from 'plainlight-frontend/src/utilities/abort';
import { createId } from 'plainlight-frontend/src/utilities/createId';
import { CONTENT_CHANGE_NOTE, getQuotaLimit, getQuotaResetTime, SIGN_IN_CODE } from 'plainlight-params';
import { getCannedSuggestion } from './cannedPlans';
import { TEST_LOGINS } from './testLogins';

const STORAGE_KEY = 'cannedAiService';
const ADDRESS_PATTERN = /^(\S+@\S+\.\w+|\+\d{7,15})$/;
const SLOW_RESPONSE_MS = 60_000;

function normalizeAddress(text) {
    const address = text.includes('@')
        ? text.trim().toLowerCase().replace(/ ?@ ?/, '@')
        : text.replace(/[\s().-]/g, '');
    if (!ADDRESS_PATTERN.test(address)) {
        throw createAiError('invalid-address');
    }
    return address;
}

async function waitUnlessAborted(durationMs, signal) {
    let timeoutId;
    await new Promise((resolve) => {
        timeoutId = setTimeout(resolve, durationMs);
        signal.addEventListener('abort', resolve);
    });
    clearTimeout(timeoutId);
    throwIfAborted(signal);
}

function getAddress(state, token) {
    if (!state.addressesByToken[token]) {
        throw createAiError('unauthorized');
    }
    return state.addressesByToken[token];
}

function getMailbox(address) {
    return address.replace(/\+.*@/, '@');
}

function getQuota(state, address) {
    const resetAt = getQuotaResetTime();
    const usage = state.usageByAddress[getMailbox(address)];
    const quotaLimit = getQuotaLimit({ isMember: address === TEST_LOGINS.member });
    return { quotaLimit, quotaUsed: usage?.resetAt === resetAt ? usage.quotaUsed : 0, resetAt };
}

function buildSession(state, token) {
    const address = getAddress(state, token);
    return { userId: address, token, isMember: address === TEST_LOGINS.member, ...getQuota(state, address) };
}

function chargeSuggestion(state, token, { prompt = '', requestId, ...request }) {
    if (prompt.includes('#signed-out')) {
        delete state.addressesByToken[token];
    }
    const address = getAddress(state, token);
    const quota = getQuota(state, address);
    const isRetry = requestId !== undefined && requestId === state.lastRequestId;
    if ((quota.quotaUsed >= quota.quotaLimit && !isRetry) || prompt.includes('#quota')) {
        throw createAiError('quota-exhausted', { quota: { ...quota, quotaUsed: quota.quotaLimit }, isUncharged: true });
    }
    const { contentChangeRequested, plan, masks, rationale } = getCannedSuggestion({ ...request, prompt });
    if (typeof plan !== 'object') {
        throw createAiError('unreadable-plan', { isUncharged: true });
    }
    state.lastRequestId = requestId;
    state.usageByAddress[getMailbox(address)] = { ...quota, quotaUsed: quota.quotaUsed + (isRetry ? 0 : 1) };
    const note = contentChangeRequested ? `${CONTENT_CHANGE_NOTE}. ` : '';
    return { isRetry, response: { plan, masks, rationale: note + rationale, ...getQuota(state, address) } };
}

/**
 * An aiService without a server. `storage` keeps its state across launches, and `deliverCode(address, code)` shows a
 * sign-in code. A prompt that holds #offline, #signed-out, #quota, #slow, #unavailable or #unreadable fails that way.
 * One that holds #lost is charged, and its answer arrives only for the retry.
 */
export function createCannedAiService({ storage, deliverCode, isOnline = () => true, latencyMs = 700 }) {
    const codesByAddress = new Map();

    async function runTransaction(operation) {
        if (!isOnline()) {
            throw createAiError('offline');
        }
        const state = JSON.parse(await storage.getItem(STORAGE_KEY)) ?? { addressesByToken: {}, usageByAddress: {} };
        const result = operation(state);
        await storage.setItem(STORAGE_KEY, JSON.stringify(state));
        return result;
    }

    function sendCode(address) {
        const code = Array.from({ length: SIGN_IN_CODE.digitCount }, () => Math.floor(Math.random() * 10)).join('');
        codesByAddress.set(address, code);
        deliverCode(address, code);
    }

    function redeemCode(state, address, code) {
        if (codesByAddress.get(address) !== code) {
            throw createAiError('invalid-code');
        }
        codesByAddress.delete(address);
        const token = createId();
        state.addressesByToken[token] = address;
        return buildSession(state, token);
    }

    async function revokeToken(token) {
        await runTransaction((state) => delete state.addressesByToken[token]);
    }

    async function requestPlan(token, request, { signal }) {
        const failureCode = ['offline', 'unavailable'].find((code) => request.prompt?.includes(`#${code}`));
        await waitUnlessAborted(request.prompt?.includes('#slow') ? SLOW_RESPONSE_MS : latencyMs, signal);
        if (failureCode) {
            throw createAiError(failureCode, { isUncharged: failureCode === 'unavailable' });
        }
        const { isRetry, response } = await runTransaction((state) => chargeSuggestion(state, token, request));
        if (request.prompt?.includes('#lost') && !isRetry) {
            throw createAiError('offline');
        }
        return response;
    }

    return {
        requestCode: (address) => runTransaction(() => sendCode(normalizeAddress(address))),
        signIn: (address, code) => runTransaction((state) => redeemCode(state, normalizeAddress(address), code)),
        getSession: (token) => runTransaction((state) => buildSession(state, token)),
        signOut: revokeToken,
        deleteAccount: revokeToken,
        requestPlan,
    };
}
