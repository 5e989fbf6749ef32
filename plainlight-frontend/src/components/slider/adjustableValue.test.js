import * as fc from 'fast-check';
import { formatControlValue, parseTypedNumber } from './adjustableValue';

test.each([
    ['20', 20],
    [' +0.45 ', 0.45],
    ['-0,5', -0.5],
    ['−48', -48],
    ['– 48', -48],
    ['.5', 0.5],
    ['210°', 210],
    ['0.333', 0.333],
    ['1.333', 1.333],
    ['-1,250', -1.25],
    ['5 500', 5500],
    ['２０', 20],
])('parseTypedNumber reads "%s" as %d', (text, expectedNumber) => {
    expect(parseTypedNumber(text)).toBe(expectedNumber);
});

test.each(['5,500 K', '5.500', '5500'])('parseTypedNumber reads "%s" as 5500 where thousands are shown', (text) => {
    expect(parseTypedNumber(text, { showsThousands: true })).toBe(5500);
});

test.each(['', '-', 'warm', '1.2.3', '1-2', '1e3'])('parseTypedNumber rejects "%s"', (text) => {
    expect(parseTypedNumber(text)).toBeNull();
});

test('parseTypedNumber inverts formatControlValue', () => {
    const control = { min: -5, step: 0.01, unit: ' EV' };
    fc.assert(
        fc.property(fc.integer({ min: -500, max: 500 }), (stepCount) => {
            expect(parseTypedNumber(formatControlValue(control, stepCount / 100))).toBe(stepCount / 100);
        }),
    );
});
