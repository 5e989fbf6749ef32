const { randomBytes } = require('node:crypto');
const { buildCannedReply } = require('../cannedModel');
const { startBackendProcess } = require('./backendProcess');
const { startJsonServer } = require('./jsonServer');
const { startMailServer } = require('./mailServer');
const { sendCompletion } = require('./planFixtures');
const { createScratchDatabase } = require('./scratchDatabase');

/** Returns `sendRequest('POST /path', {token, body, headers, signal})`, which resolves to `{status, body}`. */
function createRequestSender(baseUrl) {
    return async (route, { token, body, headers, signal } = {}) => {
        const [method, path] = route.split(' ');
        const response = await fetch(baseUrl + path, {
            method,
            headers: {
                ...(token && { authorization: `Bearer ${token}` }),
                ...(body && { 'content-type': 'application/json' }),
                ...headers,
            },
            body: typeof body === 'string' ? body : JSON.stringify(body),
            signal,
        });
        return { status: response.status, body: response.status === 204 ? null : await response.json() };
    };
}

/** Starts the real backend on a scratch database, with loopback servers for SMTP, the SMS gateway and the model. */
async function startTestBackend(sharedOverrides) {
    const database = await createScratchDatabase();
    const mailServer = await startMailServer();
    const smsServer = await startJsonServer((request, response) => response.end());
    const modelServer = await startJsonServer(({ body }, response) =>
        sendCompletion(response, buildCannedReply(body.messages)),
    );
    const environment = {
        DATABASE_URL: database.url,
        HOST: '127.0.0.1',
        PORT: '0',
        TRUST_PROXY: 'loopback',
        TOKEN_SECRET: randomBytes(32).toString('hex'),
        SMTP_URL: mailServer.url,
        MAIL_FROM: 'Plainlight <codes@plainlight.test>',
        SMS_URL: smsServer.url,
        MODEL_URL: `${modelServer.url}/v1`,
        MODEL_NAME: 'canned',
        ...sharedOverrides,
    };
    const instances = [];

    async function startInstance(overrides) {
        const instance = await startBackendProcess({ ...environment, ...overrides });
        instances.push(instance);
        return { ...instance, sendRequest: createRequestSender(instance.url) };
    }

    async function stop() {
        await Promise.all(instances.map((instance) => instance.stop()));
        await Promise.all([mailServer.close(), smsServer.close(), modelServer.close(), database.drop()]);
    }

    const { url, getLog, sendRequest } = await startInstance().catch(async (error) => {
        await stop();
        throw error;
    });

    function readMailedCode(address) {
        const message = mailServer.messages.findLast(({ recipients }) => recipients.includes(address));
        return message.source.match(/code is (\d+)/)[1];
    }

    async function signIn(address, headers) {
        await sendRequest('POST /auth/code', { headers, body: { address } });
        const response = await sendRequest('POST /auth/login', {
            headers,
            body: { address, code: readMailedCode(address) },
        });
        return response.body;
    }

    async function reset() {
        await database.queryRows('TRUNCATE users, sessions, sign_in_codes, rate_limits, quota_entries');
        mailServer.messages.length = 0;
        smsServer.reset();
        modelServer.reset();
    }

    const servers = { database, mailServer, smsServer, modelServer };
    return { ...servers, url, getLog, sendRequest, readMailedCode, signIn, startInstance, reset, stop };
}

module.exports = { startTestBackend };
