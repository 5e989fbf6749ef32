import { buildPlanBody } from '../ai/buildPlanBody';
import { createAiError } from '../api/aiErrors';
import { insertAiRequest, markAiRequestDone, markAiRequestFailed } from '../database/aiRequestRecords';
import { fitImitation } from '../engine/analysis/fitImitation';
import { throwIfAborted } from '../utilities/abort';
import { requestPlan, selectSession } from './sessionSlice';

function requestModelPlan(request) {
    return async (dispatch, getState, { engine }) =>
        dispatch(requestPlan(await buildPlanBody(engine, request), { signal: request.signal }));
}

// The model may answer after the user has left the app. The queue repeats a fit that ran without the GPU.
function enqueueFit(engine, fitOptions) {
    async function runFit(gpuSignal) {
        const plan = await fitImitation(engine, fitOptions);
        throwIfAborted(gpuSignal);
        return plan;
    }
    return engine.enqueue(runFit, { priority: 'user', signal: fitOptions.signal });
}

// A model estimates amounts poorly, so its plan is only the starting point of a fit through the renderer.
function imitateReference(request) {
    return async (dispatch, getState, { engine, decoder }) => {
        const { source, edit, signal, onProgress } = request;
        const reference = await decoder.openPickedSource(request.referenceFile);
        try {
            const { plan: initialPlan, rationale } = await dispatch(requestModelPlan({ ...request, reference }));
            onProgress(0);
            const plan = await enqueueFit(engine, { source, reference, edit, initialPlan, signal, onProgress });
            return { plan, rationale };
        } finally {
            reference.dispose();
        }
    };
}

/**
 * Resolves to `{plan, rationale}` and records the AiRequest. `request` holds `photoId`, `source`, `edit` and `signal`,
 * and either `{kind: 'describe', prompt}` or `{kind: 'imitate', referenceFile, onProgress}`.
 */
export function suggestPlan(request) {
    return async (dispatch, getState, { database }) => {
        if (!selectSession(getState())) {
            throw createAiError('unauthorized');
        }
        const requestId = await insertAiRequest(database, request);
        try {
            const suggestion = await dispatch(
                request.kind === 'imitate' ? imitateReference(request) : requestModelPlan(request),
            );
            await markAiRequestDone(database, requestId, suggestion);
            return suggestion;
        } catch (error) {
            await markAiRequestFailed(database, requestId);
            throw error;
        }
    };
}
