import isEmpty from 'lodash/isEmpty.js';
import truncate from 'lodash/truncate.js';
import { CONTENT_CHANGE_NOTE, sanitizePlanMask, sanitizePlanMasks, sanitizePlanParams } from 'plainlight-params';
import { z } from 'zod';
import { ApiError } from '../../dto/apiErrors.js';

const MAX_RATIONALE_LENGTH = 300;

const replySchema = z.object({
    contentChangeRequested: z.union([z.boolean(), z.stringbool()]).catch(false),
    rationale: z.string().trim().catch(''),
    plan: z.record(z.string(), z.unknown()),
    masks: z.array(z.unknown()).catch([]),
});

// Models surround the object with <think> blocks, code fences or prose, even when given a schema.
function extractReply(text) {
    const answer = text.split('</think>').at(-1);
    try {
        return replySchema.parse(JSON.parse(answer.slice(answer.indexOf('{'), answer.lastIndexOf('}') + 1)));
    } catch {
        throw new ApiError('unreadable-plan', "The model's reply holds no JSON object with a plan");
    }
}

/** Tells whether `reply` explains why it changes nothing, as opposed to naming only unusable changes. */
function isDeliberatelyEmpty({ contentChangeRequested, rationale, plan, masks }) {
    return contentChangeRequested || (isEmpty(plan) && isEmpty(masks) && rationale !== '');
}

/** Turns the model's reply into `{plan, masks, rationale}`. `masks` is undefined unless `request` has that field. */
export function parseReply(text, request) {
    const reply = extractReply(text);
    const plan = sanitizePlanParams(reply.plan);
    const masks = request.masks && sanitizePlanMasks(reply.masks, request.masks.map(sanitizePlanMask));
    // An imitation can start from any empty plan, because the app then fits the params itself.
    if (request.kind === 'describe' && isEmpty(plan) && isEmpty(masks) && !isDeliberatelyEmpty(reply)) {
        throw new ApiError('unreadable-plan', "The model's reply names no known param and no usable mask");
    }
    const rationale = truncate(reply.rationale, { length: MAX_RATIONALE_LENGTH, separator: ' ', omission: '…' });
    const note = reply.contentChangeRequested ? `${CONTENT_CHANGE_NOTE}. ` : '';
    return { plan, masks, rationale: (note + rationale).trim() };
}
