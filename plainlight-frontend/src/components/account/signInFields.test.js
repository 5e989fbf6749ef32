import { CODE_FIELD } from './signInFields';

test.each([
    ' 012345',
    '012 345',
    '012-345',
    '０１２３４５',
    '٠١٢٣٤٥',
    '۰۱۲۳۴۵',
    'Your code is 012345. It works for 10 minutes.',
])('reads the code in %j', (text) => {
    expect(CODE_FIELD.normalizeText(text)).toBe('012345');
});

test('reads a long code', () => {
    expect(CODE_FIELD.normalizeText('Your code is 0123 4567 8901. It works for 10 minutes.')).toBe('012345678901');
});
