import isEmpty from 'lodash/isEmpty.js';
import truncate from 'lodash/truncate.js';
import { CONTENT_CHANGE_NOTE, sanitizeParams } from 'plainlight-params';
import { z } from 'zod';
import { ApiError } from '../ApiError.js';
import { isContentChange } from './isContentChange.js';

const MAX_RATIONALE_LENGTH = 300;

const replySchema = z.object({
    contentChangeRequested: z.boolean().catch(false),
    rationale: z.string().trim().catch(''),
    plan: z.record(z.string(), z.unknown()),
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

/** Turns the model's reply to a plan request into `{plan, rationale}`. */
export function parseReply(text, { kind, prompt = '' }) {
    const reply = extractReply(text);
    const plan = sanitizeParams(reply.plan);
    const rationale = truncate(reply.rationale, { length: MAX_RATIONALE_LENGTH, separator: ' ', omission: '…' });
    if (reply.contentChangeRequested || isContentChange(prompt)) {
        return { plan, rationale: `${CONTENT_CHANGE_NOTE}. ${rationale}`.trim() };
    }
    // An imitation can start from an empty plan, because the app then fits the params itself.
    if (isEmpty(plan) && kind === 'describe') {
        throw new ApiError('unreadable-plan', "The model's plan names no known param");
    }
    return { plan, rationale };
}
