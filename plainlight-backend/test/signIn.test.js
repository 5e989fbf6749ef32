import countBy from 'lodash/countBy.js';
import times from 'lodash/times.js';
import { ADDRESS, setUpBackend } from './setUpBackend.js';

const PHONE_NUMBER = '+447700900123';
const backend = setUpBackend({ SMS_KEY: 'gateway-key' });

function requestCode(address, { instance = backend, headers } = {}) {
    return instance.sendRequest('POST /auth/code', { body: { address }, headers });
}

function postLogin(code, address = ADDRESS) {
    return backend.sendRequest('POST /auth/login', { body: { address, code } });
}

async function receiveCode() {
    await requestCode(ADDRESS);
    return backend.readMailedCode(ADDRESS);
}

function postWrongCodes(code, attemptCount) {
    return Promise.all(times(attemptCount, () => postLogin(code === '000000' ? '111111' : '000000')));
}

test('a mailed code returns a Session', async () => {
    const { body } = await postLogin(await receiveCode());
    expect(body).toEqual({
        userId: expect.any(String),
        token: expect.any(String),
        isMember: false,
        quotaLimit: 10,
        quotaUsed: 0,
        resetAt: expect.stringMatching(/T00:00:00\.000Z$/),
    });
});

test('a code sent by SMS signs in', async () => {
    await requestCode(PHONE_NUMBER);
    const [code] = backend.smsServer.lastRequest.body.text.match(/\d{6}/);
    expect((await postLogin(code, PHONE_NUMBER)).status).toBe(200);
});

test('the SMS gateway receives the E.164 number and SMS_KEY', async () => {
    await requestCode('+44 (7700) 900-123');
    expect(backend.smsServer.lastRequest).toMatchObject({
        headers: { authorization: 'Bearer gateway-key' },
        body: { to: PHONE_NUMBER },
    });
});

test('a gateway error is reported as a failed delivery', async () => {
    backend.smsServer.handler = (request, response) => response.writeHead(500).end();
    expect(await requestCode(PHONE_NUMBER)).toEqual({ status: 502, body: { code: 'delivery-failed' } });
});

test('a phone number is refused without SMS_URL', async () => {
    const instance = await backend.startInstance({ SMS_URL: '' });
    expect(await requestCode(PHONE_NUMBER, { instance })).toEqual({ status: 400, body: { code: 'sms-unavailable' } });
});

test('a differently written address signs in to the same account', async () => {
    const { userId } = await backend.signIn(ADDRESS);
    const { body } = await postLogin(await receiveCode(), ` ${ADDRESS.toUpperCase()} `);
    expect(body.userId).toBe(userId);
});

test('a list of addresses receives no mail', async () => {
    const { status } = await requestCode(`${ADDRESS}, ben@plainlight.test`);
    expect(status).toBe(400);
    expect(backend.mailServer.messages).toEqual([]);
});

test('neither the code nor its address is stored in plain text', async () => {
    const code = await receiveCode();
    const rows = await backend.database.queryRows('SELECT * FROM sign_in_codes');
    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${code}|${ADDRESS}`));
});

test('a code works once, even for concurrent logins', async () => {
    const code = await receiveCode();
    const responses = await Promise.all(times(4, () => postLogin(code)));
    expect(countBy(responses, 'status')).toEqual({ 200: 1, 401: 3 });
});

test.each([
    { ageMinutes: 9, expectedStatus: 200 },
    { ageMinutes: 10, expectedStatus: 401 },
])('a code aged $ageMinutes minutes answers $expectedStatus', async ({ ageMinutes, expectedStatus }) => {
    const code = await receiveCode();
    await backend.database.queryRows('UPDATE sign_in_codes SET expires_at = expires_at - make_interval(mins => $1)', [
        ageMinutes,
    ]);
    expect((await postLogin(code)).status).toBe(expectedStatus);
});

test.each([
    { wrongCount: 4, expectedStatus: 200 },
    { wrongCount: 5, expectedStatus: 401 },
])('the right code after $wrongCount wrong ones answers $expectedStatus', async ({ wrongCount, expectedStatus }) => {
    const code = await receiveCode();
    await postWrongCodes(code, wrongCount);
    expect((await postLogin(code)).status).toBe(expectedStatus);
});

test('a code does not sign in another address', async () => {
    const code = await receiveCode();
    expect((await postLogin(code, 'ben@plainlight.test')).status).toBe(401);
});

describe('over two instances', () => {
    let instances;
    beforeAll(async () => {
        instances = [backend, await backend.startInstance()];
    });

    test('an address receives 5 codes an hour', async () => {
        const responses = await Promise.all(
            times(8, (index) => requestCode(ADDRESS, { instance: instances[index % 2] })),
        );
        expect(countBy(responses, 'status')).toEqual({ 204: 5, 429: 3 });
    });

    test('an IP address requests 30 codes an hour, whatever its X-Forwarded-For header', async () => {
        const responses = await Promise.all(
            times(34, (index) =>
                requestCode(`user${index}@plainlight.test`, {
                    instance: instances[index % 2],
                    headers: { 'x-forwarded-for': `192.0.2.${index}` },
                }),
            ),
        );
        expect(countBy(responses, 'status')).toEqual({ 204: 30, 429: 4 });
    });
});

test('an IP address attempts 100 logins an hour', async () => {
    const responses = await Promise.all(times(102, () => postLogin('000000')));
    expect(countBy(responses, 'status')).toEqual({ 401: 100, 429: 2 });
});
