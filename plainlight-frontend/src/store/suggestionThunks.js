import { toByteArray } from 'base64-js';
import noop from 'lodash/noop';
import { buildPlanBody } from '../ai/buildPlanBody';
import { imitateReference } from '../ai/imitateReference';
import { mapMasksToPhoto } from '../ai/planMasks';
import { getPlanChanges, listPlanRows } from '../ai/planRows';
import { createAiError } from '../api/aiErrors';
import { markAiRequestFailed, saveAiAnswer, startAiRequest } from '../database/aiRequestRecords';
import { mergeEdit } from '../edits/edit';
import { throwIfAborted } from '../utilities/abort';
import { UserError } from '../utilities/UserError';
import { requestPlan, selectSession } from './sessionSlice';

async function buildBody({ engine, decoder }, { referenceFile, ...request }) {
    const reference = referenceFile && (await decoder.openPickedSource(referenceFile));
    try {
        return await buildPlanBody(engine, { ...request, reference });
    } finally {
        reference?.dispose();
    }
}

// The answer has been charged to the quota, so it is returned even if the write fails.
async function storeAnswer(database, aiRequest) {
    await saveAiAnswer(database, aiRequest).catch(noop);
    return aiRequest;
}

/**
 * Asks the model, and resolves to the answered AiRequest. `request` holds `photoId`, `source`, `edit` and `signal`, and
 * either `{kind: 'describe', prompt}` or `{kind: 'imitate', referenceFile}`. An imitation then needs `fitSuggestion`.
 */
export function requestSuggestion(request) {
    return async (dispatch, getState, runtime) => {
        const { database } = runtime;
        const { photoId, kind, prompt, source, edit, signal } = request;
        const { userId, hasConsented } = selectSession(getState()) ?? {};
        if (!userId) {
            throw createAiError('unauthorized');
        }
        if (!hasConsented) {
            throw new UserError('Send this photo to the AI?', { code: 'consent-required' });
        }
        const body = await buildBody(runtime, request);
        const aiRequest = { userId, photoId, kind, prompt };
        const id = await startAiRequest(database, aiRequest);
        const answer = await dispatch(requestPlan({ ...body, requestId: id }, { signal })).catch(async (error) => {
            await markAiRequestFailed(database, id);
            throw error;
        });
        return storeAnswer(database, {
            ...aiRequest,
            ...answer,
            id,
            status: kind === 'imitate' ? 'pending' : 'done',
            masks: mapMasksToPhoto(answer.masks, source, edit),
            referenceImage: body.reference,
        });
    };
}

/**
 * Resolves to the finished AiRequest of an answered imitation. A model estimates amounts poorly, so its plan is only
 * the starting point of a fit through the renderer. That needs no connection and no quota.
 */
export function fitSuggestion(aiRequest, { source, edit, signal, onProgress }) {
    return async (dispatch, getState, { database, decoder, engine }) => {
        const reference = await decoder.openEncodedSource(toByteArray(aiRequest.referenceImage));

        // The model may answer after the user has left the app. The queue repeats a fit that ran without the GPU.
        async function runFit(gpuSignal) {
            const fitOptions = { source, reference, edit, initialPlan: aiRequest.plan, signal, onProgress };
            const imitation = await imitateReference(engine, fitOptions);
            throwIfAborted(gpuSignal);
            return imitation;
        }

        try {
            const imitation = await engine.enqueue(runFit, { priority: 'user', signal });
            return await storeAnswer(database, { ...aiRequest, ...imitation, status: 'done' });
        } finally {
            reference.dispose();
        }
    };
}

/** Selects the regions of an AiRequest's masks, so that its preview does not stall. Resolves to it with `hasSky`. */
export function prepareSuggestedMasks(aiRequest, { source, edit, signal }) {
    return (dispatch, getState, { engine }) => {
        const plannedEdit = mergeEdit(
            edit,
            getPlanChanges(
                edit,
                listPlanRows(edit, aiRequest).filter(({ problem }) => !problem),
            ),
        );
        const needsSky = aiRequest.masks.some(({ region }) => region?.type === 'sky');

        async function selectRegions() {
            await engine.prepareRender(source, plannedEdit, { signal });
            return needsSky ? { ...aiRequest, hasSky: await engine.hasSky(source, { signal }) } : aiRequest;
        }

        return engine.enqueue(selectRegions, { priority: 'user', signal });
    };
}
