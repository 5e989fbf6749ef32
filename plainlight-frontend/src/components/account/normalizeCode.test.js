import { normalizeCode } from './normalizeCode';

test.each([' 012345', '012 345', '０１２３４５', '٠١٢٣٤٥', '۰۱۲۳۴۵', 'Your code is 012345. It works for 10 minutes.'])(
    'reads the code in %j',
    (text) => {
        expect(normalizeCode(text)).toBe('012345');
    },
);
