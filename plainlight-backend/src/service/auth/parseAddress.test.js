import { parseAddress } from './parseAddress.js';

test('an email address is lowercased and loses its spaces', () => {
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
    '07700 900123',
    '+44 12',
    'ana@plainlight.test,ben@plainlight.test',
    'Ana <ana@plainlight.test>',
    'ana@plainlight.test\r\nBcc: ben@plainlight.test',
    'ana\0@plainlight.test',
])('%j is invalid', (text) => {
    expect(parseAddress(text)).toBeNull();
});
