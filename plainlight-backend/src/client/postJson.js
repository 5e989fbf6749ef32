import http from 'node:http';
import https from 'node:https';
import sumBy from 'lodash/sumBy.js';
import { encodeJson } from './encodeJson.js';

const TRANSPORTS = { 'http:': http, 'https:': https };

function sendJsonBody(request, chunks) {
    request.setHeader('content-type', 'application/json').setHeader('content-length', sumBy(chunks, 'length'));
    chunks.forEach((chunk) => request.write(chunk));
    request.end();
}

/**
 * POSTs `body` as JSON, follows no redirect, and resolves to `{ok, status, text}`.
 * It uses node:http because `fetch` takes more CPU time for a body that holds photos.
 */
export async function postJson(url, body, { bearerToken, signal }) {
    const headers = bearerToken ? { authorization: `Bearer ${bearerToken}` } : {};
    const response = await new Promise((resolve, reject) => {
        // Declared here, so that they are not retained until the response arrives.
        const chunks = encodeJson(body);
        const request = TRANSPORTS[url.protocol].request(url, { method: 'POST', headers, signal }, resolve);
        sendJsonBody(request.on('error', reject), chunks);
    });
    const text = Buffer.concat(await response.toArray()).toString();
    return { ok: response.statusCode < 300, status: response.statusCode, text };
}
