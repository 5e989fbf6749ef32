import { ApiError } from '../../dto/apiErrors.js';
import { buildChat } from './buildChat.js';
import { parseReply } from './parseReply.js';

export function createPlanService({ settings, quotaService, visionModel }) {
    async function callModel(request, disconnectSignal) {
        const timeoutSignal = AbortSignal.timeout(settings.MODEL_TIMEOUT_MS);
        const signal = AbortSignal.any([disconnectSignal, timeoutSignal]);
        try {
            return await visionModel.completeChat({ ...buildChat(request), signal });
        } catch (error) {
            if (disconnectSignal.aborted) {
                throw new ApiError('client-disconnected', 'The client closed the connection');
            }
            if (timeoutSignal.aborted) {
                throw new ApiError('timeout', `The model exceeded MODEL_TIMEOUT_MS (${settings.MODEL_TIMEOUT_MS})`);
            }
            throw error;
        }
    }

    /** Returns `{plan, masks, rationale}` with the updated quota. */
    async function createPlan(user, request, disconnectSignal) {
        const { result, quota } = await quotaService.chargeOnSuccess(user, request, async () =>
            parseReply(await callModel(request, disconnectSignal), request),
        );
        return { ...result, ...quota };
    }

    return { createPlan };
}
