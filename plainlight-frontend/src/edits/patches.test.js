import * as fc from 'fast-check';
import range from 'lodash/range';
import { applyPatches, createPatches, revertPatches } from './patches';

// Few keys and leaves, so that two values often share parts.
const { value: valueArbitrary } = fc.letrec((tie) => ({
    value: fc.oneof(
        { maxDepth: 4 },
        fc.constantFrom(null, 1, 2, 'text'),
        fc.array(tie('value'), { maxLength: 4 }),
        fc.dictionary(fc.constantFrom('a', 'b', 'c'), tie('value'), { noNullPrototype: true }),
    ),
}));

test('stored patches lead from any value to any other, and back', () => {
    fc.assert(
        fc.property(valueArbitrary, valueArbitrary, (before, after) => {
            const patches = JSON.parse(JSON.stringify(createPatches(before, after)));
            expect(applyPatches(before, patches)).toEqual(after);
            expect(revertPatches(after, patches)).toEqual(before);
        }),
        { numRuns: 500 },
    );
});

test('an item appended to a nested array is stored alone', () => {
    expect(createPatches([{ strokes: range(199) }], [{ strokes: range(200) }])).toEqual([
        { path: [0, 'strokes'], index: 199, before: [], after: [199] },
    ]);
});

test('an item removed from the middle of an array is stored alone', () => {
    expect(createPatches([1, 2, 3], [1, 3])).toEqual([{ path: [], index: 1, before: [2], after: [] }]);
});

test('a patched value shares the parts that did not change', () => {
    const value = { changed: 1, unchanged: [1, 2] };
    expect(applyPatches(value, [{ path: ['changed'], before: 1, after: 2 }]).unchanged).toBe(value.unchanged);
});
