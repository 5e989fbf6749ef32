import http from 'node:http';
import https from 'node:https';

const TRANSPORTS = { 'http:': http, 'https:': https };

/**
 * POSTs `body` as JSON, follows no redirect, and resolves to `{ok, status, text}`.
 * It uses node:http because `fetch` takes more CPU time for a body that holds photos.
 */
export async function postJson(url, body, { bearerToken, signal }) {
    const headers = {
        'content-type': 'application/json',
        ...(bearerToken && { authorization: `Bearer ${bearerToken}` }),
    };
    const response = await new Promise((resolve, reject) => {
        const request = TRANSPORTS[url.protocol].request(url, { method: 'POST', headers, signal }, resolve);
        request.on('error', reject).end(Buffer.from(JSON.stringify(body)));
    });
    const text = Buffer.concat(await response.toArray()).toString();
    return { ok: response.statusCode < 300, status: response.statusCode, text };
}
