// undici's request takes less CPU time than axios or fetch, which matters with an image in each call to the model.
import { Agent, request } from 'undici';

// Ample for a plan with a model's reasoning. A longer response is dropped as it arrives.
const dispatcher = new Agent({ maxResponseSize: 1_000_000 });
const COMMON_HEADERS = { 'content-type': 'application/json', accept: 'application/json', 'user-agent': 'Plainlight' };

/**
 * POSTs `body` to an outside service, and resolves to the response's text. Any status but 2xx, a redirect included,
 * rejects with an error that has `status`. No error's `message` holds anything of either body.
 */
export async function postJson(url, body, { bearerToken, signal }) {
    const headers = { ...COMMON_HEADERS, ...(bearerToken && { authorization: `Bearer ${bearerToken}` }) };
    const response = await request(url, { method: 'POST', headers, body: JSON.stringify(body), signal, dispatcher });
    const text = await response.body.text();
    const status = response.statusCode;
    if (status >= 300) {
        throw Object.assign(new Error(`The response has status code ${status}`), { status });
    }
    return text;
}
