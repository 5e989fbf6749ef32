import { ApiError } from '../service/ApiError.js';
import { postJson } from './postJson.js';

const MAX_REPLY_TOKEN_COUNT = 1024;
const SAMPLING_TEMPERATURE = 0.2;

/** A client of the chat-completions protocol. MODEL_URL is the API's base URL or the complete endpoint. */
export function createVisionModel({ MODEL_URL, MODEL_NAME, MODEL_KEY }) {
    const endpoint = new URL(MODEL_URL);
    endpoint.pathname = endpoint.pathname.replace(/(\/chat\/completions)?\/?$/, '/chat/completions');

    async function fetchCompletion(body, signal) {
        const response = await postJson(endpoint, body, { bearerToken: MODEL_KEY, signal }).catch((error) => {
            throw new ApiError('model-unavailable', `The request to MODEL_URL failed: ${error.code}`);
        });
        if (!response.ok) {
            // The body is not logged, because it can quote the prompt.
            throw new ApiError('model-unavailable', `MODEL_URL answered HTTP ${response.status}`);
        }
        try {
            return JSON.parse(response.text);
        } catch {
            throw new ApiError('unreadable-plan', 'The response from MODEL_URL is not JSON');
        }
    }

    /** Returns the text of the model's reply. */
    async function completeChat({ messages, replySchema, signal }) {
        const body = {
            model: MODEL_NAME,
            messages,
            stream: false,
            max_tokens: MAX_REPLY_TOKEN_COUNT,
            temperature: SAMPLING_TEMPERATURE,
            response_format: { type: 'json_schema', json_schema: { name: 'plan', schema: replySchema } },
        };
        const completion = await fetchCompletion(body, signal);
        const choice = completion?.choices?.[0];
        if (typeof choice?.message?.content !== 'string' || choice.finish_reason === 'length') {
            throw new ApiError('unreadable-plan', "The model's reply is missing or truncated at max_tokens");
        }
        return choice.message.content;
    }

    return { completeChat };
}
