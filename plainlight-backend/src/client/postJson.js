// Built on node:http, because axios and fetch both take more CPU time for each request to the model.
import http from 'node:http';
import https from 'node:https';

const TRANSPORTS = { 'http:': http, 'https:': https };
const COMMON_HEADERS = { 'content-type': 'application/json', accept: 'application/json', 'user-agent': 'Plainlight' };
// Ample for a plan with a model's reasoning.
const MAX_RESPONSE_BYTE_COUNT = 1_000_000;

async function readText(response) {
    const chunks = [];
    let byteCount = 0;
    for await (const chunk of response) {
        byteCount += chunk.length;
        if (byteCount > MAX_RESPONSE_BYTE_COUNT) {
            throw new Error(`The response exceeds ${MAX_RESPONSE_BYTE_COUNT} bytes`);
        }
        chunks.push(chunk);
    }
    return Buffer.concat(chunks).toString();
}

/**
 * POSTs `body` to the URL object `url`, and resolves to the response's text. Any status but 2xx, a redirect included,
 * rejects with an error that has `status`. No error's `message` holds anything of either body.
 */
export async function postJson(url, body, { bearerToken, signal }) {
    const headers = { ...COMMON_HEADERS, ...(bearerToken && { authorization: `Bearer ${bearerToken}` }) };
    const response = await new Promise((resolve, reject) => {
        const request = TRANSPORTS[url.protocol].request(url, { method: 'POST', headers, signal }, resolve);
        request.on('error', reject).end(Buffer.from(JSON.stringify(body)));
    });
    const text = await readText(response);
    const status = response.statusCode;
    if (status >= 300) {
        throw Object.assign(new Error(`The response has status code ${status}`), { status });
    }
    return text;
}
