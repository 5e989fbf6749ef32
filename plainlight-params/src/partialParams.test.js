import * as fc from 'fast-check';
import { DEFAULT_PARAMS, diffParams, mergeParams } from '../index.js';
import { paramsArbitrary } from '../test/arbitraries.js';

test('merging keeps the siblings of a nested value', () => {
    const base = mergeParams(DEFAULT_PARAMS, { hsl: { blue: { h: 5 } } });
    expect(mergeParams(base, { hsl: { blue: { s: -30 } } }).hsl.blue).toEqual({ h: 5, s: -30, l: 0 });
});

test('a diff converts either Params into the other', () => {
    fc.assert(
        fc.property(paramsArbitrary, paramsArbitrary, (first, second) => {
            const { before, after } = diffParams(first, second);
            expect(mergeParams(first, after)).toEqual(second);
            expect(mergeParams(second, before)).toEqual(first);
        }),
    );
});

test('merging ignores unknown keys', () => {
    expect(mergeParams(DEFAULT_PARAMS, { sky: 1, hsl: { teal: { h: 5 } } })).toEqual(DEFAULT_PARAMS);
});

test('merging shares the groups that it does not change', () => {
    expect(mergeParams(DEFAULT_PARAMS, { exposure: 1 }).hsl).toBe(DEFAULT_PARAMS.hsl);
});
