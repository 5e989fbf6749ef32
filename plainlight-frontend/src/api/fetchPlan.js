import isPlainObject from 'lodash/isPlainObject';
import { sanitizeParams } from 'plainlight-params';
import { throwIfAborted } from '../utilities/abort';
import { createAiError } from './aiErrors';
import { pickQuota } from './quota';

const PLAN_TIMEOUT_MS = 30_000;

async function requestWithTimeout(aiService, token, request, signal) {
    throwIfAborted(signal);
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timeoutId = setTimeout(abortRequest, PLAN_TIMEOUT_MS);
    signal?.addEventListener('abort', abortRequest);
    try {
        return await aiService.requestPlan(token, request, { signal: controller.signal });
    } catch (error) {
        throwIfAborted(signal);
        throw controller.signal.aborted ? createAiError('timeout') : error;
    } finally {
        clearTimeout(timeoutId);
    }
}

/** Requests a plan and returns `{plan, rationale, quota}`. The plan is clamped and stripped, whatever sent it. */
export async function fetchPlan(aiService, token, request, { signal } = {}) {
    const response = await requestWithTimeout(aiService, token, request, signal);
    if (!isPlainObject(response?.plan) || typeof response.rationale !== 'string') {
        throw createAiError('unreadable-plan');
    }
    return { plan: sanitizeParams(response.plan), rationale: response.rationale, quota: pickQuota(response) };
}
