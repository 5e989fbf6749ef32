import isNull from 'lodash/isNull.js';
import omitBy from 'lodash/omitBy.js';
import { ApiError } from '../dto/apiErrors.js';
import { postJson } from './postJson.js';

const DEFAULT_REQUEST_FIELDS = { max_tokens: 1024, temperature: 0.2 };

/** Returns the first choice of a chat completion, or undefined if `responseText` is anything else. */
function parseFirstChoice(responseText) {
    try {
        return JSON.parse(responseText).choices[0];
    } catch {
        return undefined;
    }
}

/** A client of the chat-completions protocol. MODEL_URL is the API's base URL or the complete endpoint. */
export function createVisionModel({ MODEL_URL, MODEL_NAME, MODEL_KEY, MODEL_REQUEST_FIELDS }) {
    const endpoint = new URL(MODEL_URL);
    endpoint.pathname = endpoint.pathname.replace(/(\/chat\/completions)?\/?$/, '/chat/completions');

    /** Returns the text of the model's reply. */
    async function completeChat({ messages, replySchema, signal }) {
        const fields = {
            model: MODEL_NAME,
            messages,
            stream: false,
            response_format: { type: 'json_schema', json_schema: { name: 'plan', schema: replySchema } },
            ...DEFAULT_REQUEST_FIELDS,
            ...MODEL_REQUEST_FIELDS,
        };
        const body = omitBy(fields, isNull);
        const responseText = await postJson(endpoint, body, { bearerToken: MODEL_KEY, signal }).catch((error) => {
            throw new ApiError('model-unavailable', `The request to MODEL_URL failed: ${error.message || error.code}`);
        });
        const choice = parseFirstChoice(responseText);
        if (choice?.finish_reason === 'length') {
            throw new ApiError('unreadable-plan', 'The model reached its token limit; see MODEL_REQUEST_FIELDS');
        }
        if (typeof choice?.message?.content !== 'string') {
            throw new ApiError('unreadable-plan', 'The response from MODEL_URL is not a chat completion');
        }
        return choice.message.content;
    }

    return { completeChat };
}
