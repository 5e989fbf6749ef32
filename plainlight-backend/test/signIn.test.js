import countBy from 'lodash/countBy.js';
import times from 'lodash/times.js';
import { ADDRESS, setUpBackend } from './setUpBackend.js';

const PHONE_NUMBER = '+447700900123';
// These only appear in X-Forwarded-For headers.
const OWNER_IP = '198.51.100.1';
const getOtherIp = (index) => `192.0.2.${index}`;
// This only appears in TRUST_PROXY.
const OTHER_PROXY_IP = '203.0.113.1';
const backend = setUpBackend({ SMS_KEY: 'gateway-key', SMS_FROM: 'Plainlight' });

function requestCode(address, { instance = backend, ip = OWNER_IP } = {}) {
    return instance.sendRequest('POST /auth/code', { body: { address }, headers: { 'x-forwarded-for': ip } });
}

function postLogin(code, address = ADDRESS, ip = OWNER_IP) {
    return backend.sendRequest('POST /auth/login', { body: { address, code }, headers: { 'x-forwarded-for': ip } });
}

async function receiveCode() {
    await requestCode(ADDRESS);
    return backend.readMailedCode(ADDRESS);
}

function listMailedCodes() {
    return backend.mailServer.messages.map(({ source }) => source.match(/code is (\d+)/)[1]);
}

function readLongCode() {
    return listMailedCodes().findLast((code) => code.length === 12);
}

function readTextedCode() {
    return backend.smsServer.lastRequest.body.text.match(/\d{6}/)[0];
}

function postWrongCodes(code, attemptCount, getIp = () => OWNER_IP) {
    const wrongCode = code.replace(/^\d/, (digit) => (Number(digit) + 1) % 10);
    return Promise.all(times(attemptCount, (index) => postLogin(wrongCode, ADDRESS, getIp(index))));
}

async function countStatuses(requestCount, sendRequest) {
    return countBy(await Promise.all(times(requestCount, sendRequest)), 'status');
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
    expect((await postLogin(readTextedCode(), PHONE_NUMBER)).status).toBe(200);
});

test('the SMS gateway receives the E.164 number, SMS_FROM and SMS_KEY', async () => {
    await requestCode('+44 (7700) 900-123');
    expect(backend.smsServer.lastRequest).toMatchObject({
        headers: { authorization: 'Bearer gateway-key' },
        body: { from: 'Plainlight', to: PHONE_NUMBER },
    });
});

describe('a failed delivery', () => {
    function failDelivery() {
        backend.smsServer.handler = (request, response) => response.writeHead(500).end();
        return requestCode(PHONE_NUMBER);
    }

    test('answers 502', async () => {
        expect(await failDelivery()).toEqual({ status: 502, body: { code: 'delivery-failed' } });
    });

    test('does not count toward the limits', async () => {
        await countStatuses(5, failDelivery);
        backend.smsServer.reset();
        await requestCode(PHONE_NUMBER);
        expect(backend.smsServer.lastRequest.body.text).toMatch(/code is \d{6}\./);
    });

    test('keeps the code already received', async () => {
        await requestCode(PHONE_NUMBER);
        const code = readTextedCode();
        await failDelivery();
        expect((await postLogin(code, PHONE_NUMBER)).status).toBe(200);
    });

    test('leaves no code that signs in', async () => {
        await failDelivery();
        expect((await postLogin(readTextedCode(), PHONE_NUMBER)).status).toBe(401);
    });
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

test.each([`${ADDRESS}, ben@plainlight.test`, 'ana smith@plainlight.test'])('%j receives no mail', async (text) => {
    const { status } = await requestCode(text);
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

test('a resent code replaces the earlier one', async () => {
    const earlierCode = await receiveCode();
    await receiveCode();
    expect((await postLogin(earlierCode)).status).toBe(401);
});

test('a code still works after the phone has moved to another network', async () => {
    expect((await postLogin(await receiveCode(), ADDRESS, getOtherIp(0))).status).toBe(200);
});

test('other networks together have five attempts at a code', async () => {
    const code = await receiveCode();
    await postWrongCodes(code, 5, getOtherIp);
    expect((await postLogin(code, ADDRESS, getOtherIp(5))).status).toBe(401);
});

describe("an address's owner", () => {
    const requestCodesElsewhere = () => countStatuses(6, () => requestCode(ADDRESS, { ip: getOtherIp(0) }));

    test('gets a short code after another network has used up its own', async () => {
        await requestCodesElsewhere();
        expect(await receiveCode()).toHaveLength(6);
    });

    test('signs in after their own network has used up its short codes and their attempts', async () => {
        await countStatuses(5, () => requestCode(ADDRESS));
        await postWrongCodes(backend.readMailedCode(ADDRESS), 5);
        expect((await postLogin(await receiveCode())).status).toBe(200);
    });

    test('keeps a short code after wrong long ones', async () => {
        const code = await receiveCode();
        await postWrongCodes('0'.repeat(12), 5);
        expect((await postLogin(code)).status).toBe(200);
    });

    test('keeps a code while another network requests more', async () => {
        const code = await receiveCode();
        await requestCodesElsewhere();
        expect((await postLogin(code)).status).toBe(200);
    });

    test('keeps a code after wrong ones from other networks', async () => {
        const code = await receiveCode();
        await postWrongCodes(code, 20, getOtherIp);
        expect((await postLogin(code)).status).toBe(200);
    });
});

describe('an address that 30 networks request codes for', () => {
    beforeEach(() => countStatuses(30, (index) => requestCode(ADDRESS, { ip: getOtherIp(index) })));

    test('receives 20 short codes and one long one', () => {
        expect(countBy(listMailedCodes(), 'length')).toEqual({ 6: 20, 12: 1 });
    });

    test('signs in with the long code after many wrong ones', async () => {
        await postWrongCodes(readLongCode(), 30, getOtherIp);
        expect((await postLogin(readLongCode())).status).toBe(200);
    });

    test('does not sign in with a wrong long code', async () => {
        const [response] = await postWrongCodes(readLongCode(), 1);
        expect(response.status).toBe(401);
    });

    test('does not sign in with an expired long code', async () => {
        await backend.database.queryRows('UPDATE sign_in_codes SET expires_at = now()');
        expect((await postLogin(readLongCode())).status).toBe(401);
    });

    test('signs in once with the long code, even for concurrent logins', async () => {
        expect(await countStatuses(4, () => postLogin(readLongCode()))).toEqual({ 200: 1, 401: 3 });
    });

    test('receives a new long code once that one is used', async () => {
        await postLogin(readLongCode());
        expect((await postLogin(await receiveCode())).status).toBe(200);
    });

    test('receives a new long code after five minutes', async () => {
        const earlierCode = readLongCode();
        await backend.database.queryRows("UPDATE sign_in_codes SET created_at = created_at - interval '5 minutes'");
        await requestCode(ADDRESS);
        expect(readLongCode()).not.toBe(earlierCode);
    });
});

describe('the aliases of a mailbox', () => {
    const getAlias = (index) => `ana+${index}@plainlight.test`;
    const requestAliasCodes = () => countStatuses(10, (index) => requestCode(getAlias(index)));

    test('together receive 5 short codes and one long one from a network', async () => {
        expect(await requestAliasCodes()).toEqual({ 204: 6, 429: 4 });
        expect(countBy(listMailedCodes(), 'length')).toEqual({ 6: 5, 12: 1 });
    });

    test('together receive 20 short codes a day', async () => {
        await countStatuses(22, (index) => requestCode(getAlias(index), { ip: getOtherIp(index) }));
        expect(countBy(listMailedCodes(), 'length')).toEqual({ 6: 20, 12: 2 });
    });

    test("do not block the mailbox's own address", async () => {
        await requestAliasCodes();
        expect((await postLogin(await receiveCode())).status).toBe(200);
    });

    test('do not block an alias on another network', async () => {
        await requestAliasCodes();
        const session = await backend.signIn(getAlias('news'), { 'x-forwarded-for': getOtherIp(0) });
        expect(session).toHaveProperty('token');
    });

    test('do not share a code, since a mail server may deliver them to different people', async () => {
        await requestCode(getAlias(0));
        expect((await postLogin(backend.readMailedCode(getAlias(0)), ADDRESS)).status).toBe(401);
    });
});

describe('one IP address', () => {
    let instanceWithoutProxy;
    beforeAll(async () => {
        instanceWithoutProxy = await backend.startInstance({ TRUST_PROXY: OTHER_PROXY_IP });
    });

    test('signs in 40 users', async () => {
        const sessions = await Promise.all(times(40, (index) => backend.signIn(`user${index}@plainlight.test`)));
        expect(sessions.filter(({ token }) => token)).toHaveLength(40);
    });

    test('is sent 5 short codes and one long one for an address, over two instances', async () => {
        const instances = [backend, instanceWithoutProxy];
        const sendRequest = (index) => requestCode(ADDRESS, { instance: instances[index % 2], ip: '127.0.0.1' });
        expect(await countStatuses(8, sendRequest)).toEqual({ 204: 8 });
        expect(countBy(listMailedCodes(), 'length')).toEqual({ 6: 5, 12: 1 });
    });

    describe('that has been sent 195 codes in the hour', () => {
        const requestCodeDirectly = (address, index) =>
            requestCode(address, { instance: instanceWithoutProxy, ip: getOtherIp(index) });
        const requestForNewUser = (index) => requestCodeDirectly(`user${index}@plainlight.test`, index);

        beforeEach(async () => {
            await requestCodeDirectly(ADDRESS, 0);
            await backend.database.queryRows(
                `INSERT INTO sign_in_codes (address_hash, mailbox_hash, network_hash, expires_at)
                 SELECT address_hash, mailbox_hash, network_hash, expires_at
                 FROM sign_in_codes, generate_series(2, 195)`,
            );
        });

        test('gets 5 more, whatever its X-Forwarded-For header', async () => {
            expect(await countStatuses(8, requestForNewUser)).toEqual({ 204: 5, 429: 3 });
        });

        test('loses none of them to requests that send nothing', async () => {
            await countStatuses(8, (index) => requestCodeDirectly(ADDRESS, index));
            expect(countBy(listMailedCodes(), 'length')).toEqual({ 6: 1, 12: 1 });
            expect(await countStatuses(5, requestForNewUser)).toEqual({ 204: 4, 429: 1 });
        });
    });

    const postWrongCodesForOthers = (attemptCount) =>
        countStatuses(attemptCount, () => postLogin('000000', 'ben@plainlight.test'));

    test.each([
        { wrongCount: 99, expectedStatus: 200 },
        { wrongCount: 100, expectedStatus: 401 },
    ])(
        'gets $expectedStatus for a right short code after $wrongCount wrong ones',
        async ({ wrongCount, expectedStatus }) => {
            await postLogin(await receiveCode());
            const code = await receiveCode();
            await postWrongCodesForOthers(wrongCount);
            expect((await postLogin(code)).status).toBe(expectedStatus);
        },
    );

    test('signs in with a new code after 100 wrong ones', async () => {
        await postWrongCodesForOthers(100);
        expect((await postLogin(await receiveCode())).status).toBe(200);
    });
});
