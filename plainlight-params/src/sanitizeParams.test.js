import * as fc from 'fast-check';
import { partialParamsArbitrary } from '../test/arbitraries.js';
import { sanitizeParams } from './sanitizeParams.js';

test('clamps values to their range', () => {
    const plan = { exposure: 9, sharpen: -1, hsl: { blue: { s: -300 } } };
    expect(sanitizeParams(plan)).toEqual({ exposure: 5, sharpen: 0, hsl: { blue: { s: -100 } } });
});

test('drops unknown keys and values of the wrong type', () => {
    const plan = {
        sky: 'replace',
        contrast: 'high',
        tint: NaN,
        hsl: { teal: { s: 1 } },
        curves: { r: [[1, 2]] },
        grain: 5,
    };
    expect(sanitizeParams(plan)).toEqual({ grain: 5 });
});

test('sorts a curve and removes points with a duplicate x', () => {
    const plan = { curves: { rgb: [[300, 250], [0, -4], [255, 9], 'point'] } };
    expect(sanitizeParams(plan).curves.rgb).toEqual([
        [0, 0],
        [255, 250],
    ]);
});

test('reduces a long curve to 16 points, keeping both end points', () => {
    const points = Array.from({ length: 256 }, (_, level) => [level, level]);
    const { rgb } = sanitizeParams({ curves: { rgb: points } }).curves;
    expect([rgb.length, rgb[0], rgb[15]]).toEqual([16, [0, 0], [255, 255]]);
});

test('leaves a valid plan unchanged', () => {
    fc.assert(
        fc.property(partialParamsArbitrary, (plan) => {
            expect(sanitizeParams(plan)).toEqual(plan);
        }),
    );
});

test('is idempotent on arbitrary JSON', () => {
    const planArbitrary = fc.dictionary(
        fc.constantFrom('exposure', 'curves', 'hsl', 'grading', 'other'),
        fc.jsonValue(),
    );
    fc.assert(
        fc.property(fc.oneof(planArbitrary, fc.jsonValue()), (input) => {
            expect(sanitizeParams(sanitizeParams(input))).toEqual(sanitizeParams(input));
        }),
    );
});
