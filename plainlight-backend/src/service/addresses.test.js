import { getMailbox, getNetwork, parseAddress } from './addresses.js';

test('an email address is lowercased and loses the spaces around it and its @', () => {
    expect(parseAddress(' Ana @Plainlight.TEST ')).toEqual({ channel: 'mail', address: 'ana@plainlight.test' });
});

test.each(['+447700900123', '+44 7700 900123', '(+44) 7700-900.123', '+44 (0)7700 900123'])(
    '%s is normalized to E.164',
    (text) => {
        expect(parseAddress(text)).toEqual({ channel: 'sms', address: '+447700900123' });
    },
);

test.each([
    ['\u202d+44\u00a07700\u2011900123\u202c', '+447700900123'],
    ['\u200eana@plainlight.test\u200b', 'ana@plainlight.test'],
])('the invisible characters of the pasted text %j are dropped', (text, expectedAddress) => {
    expect(parseAddress(text)?.address).toBe(expectedAddress);
});

test.each([
    '',
    'ana',
    'ana smith@plainlight.test',
    'ana\u00a0smith@plainlight.test',
    'ana@plain light.test',
    '07700 900123',
    '+44 12',
    'ana@plainlight.test,ben@plainlight.test',
    'Ana <ana@plainlight.test>',
    'ana@plainlight.test\r\nBcc: ben@plainlight.test',
    'ana\0@plainlight.test',
])('%j is invalid', (text) => {
    expect(parseAddress(text)).toBeNull();
});

test.each([
    ['ana+1@plainlight.test', 'ana@plainlight.test'],
    ['ana.smith@plainlight.test', 'ana.smith@plainlight.test'],
    ['a.na+x+y@googlemail.com', 'ana@gmail.com'],
    ['+447700900123', '+447700900123'],
])('%s delivers to the mailbox %s', (address, expectedMailbox) => {
    expect(getMailbox(address)).toBe(expectedMailbox);
});

test.each([
    ['192.0.2.1', '::ffff:192.0.2.1', true],
    ['192.0.2.1', '192.0.2.2', false],
    ['2001:db8:0:1::1', '2001:DB8:0:1:ffff::2', true],
    ['2001:db8:0:1::1', '2001:db8:0:2::1', false],
    ['unknown', '192.0.2.1', false],
])('%s and %s are one network: %s', (firstIp, secondIp, isSameNetwork) => {
    expect(getNetwork(firstIp) === getNetwork(secondIp)).toBe(isSameNetwork);
});
