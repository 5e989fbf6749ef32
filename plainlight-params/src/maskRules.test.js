import * as fc from 'fast-check';
import times from 'lodash/times.js';
import { masksArbitrary } from '../test/maskArbitraries.js';
import { findExceededMaskLimit, MASK_COMPONENT_TYPES, sanitizeMasks, scaleMaskParams } from './maskRules.js';

const SKY_MASK = { params: { exposure: -1 }, components: [{ type: 'sky' }] };
const STROKE = { points: [{ x: 0.5, y: 0.5 }], radius: 0.1 };

test('fills in the id, the name and the defaults of a minimal mask', () => {
    expect(sanitizeMasks([SKY_MASK])).toEqual([
        {
            id: 1,
            name: 'Sky',
            hidden: false,
            invert: false,
            params: { exposure: -1 },
            components: [{ type: 'sky', mode: 'add', invert: false }],
        },
    ]);
});

test('clamps params, and drops those that a mask cannot have', () => {
    const [mask] = sanitizeMasks([{ ...SKY_MASK, params: { exposure: 9, grain: 20, tint: 'green' } }]);
    expect(mask.params).toEqual({ exposure: 5 });
});

test('clamps the point of an area into the photo', () => {
    const [mask] = sanitizeMasks([{ components: [{ type: 'area', points: [{ x: 1.4, y: -3 }] }] }]);
    expect(mask.components[0].points).toEqual([{ x: 1, y: 0 }]);
});

test.each([
    ['an unknown type', { type: 'constructor' }],
    ['a missing field', { type: 'linear', from: { x: 0, y: 0 } }],
    ['a field of the wrong type', { type: 'brush', strokes: 'many' }],
    ['no content', null],
])('drops only the mask whose component has %s', (_, component) => {
    const masks = sanitizeMasks([{ name: 'Damaged', components: [{ type: 'sky' }, component] }, SKY_MASK]);
    expect(masks.map(({ name }) => name)).toEqual(['Sky']);
});

test('replaces a duplicate id', () => {
    const masks = sanitizeMasks(times(2, () => ({ ...SKY_MASK, id: 4 })));
    expect(masks.map(({ id }) => id)).toEqual([4, 5]);
});

test('keeps the first eight masks', () => {
    expect(sanitizeMasks(times(11, () => SKY_MASK))).toHaveLength(8);
});

test('counts the strokes of all masks against one limit', () => {
    const brushMask = { components: [{ type: 'brush', strokes: times(251, () => STROKE) }] };
    expect(findExceededMaskLimit([brushMask])).toBeUndefined();
    expect(findExceededMaskLimit([brushMask, brushMask])).toBe('strokeCount');
});

test('scales every param by the strength', () => {
    const mask = { params: { exposure: -1, tint: 30 } };
    expect(scaleMaskParams(mask, 50).params).toEqual({ exposure: -0.5, tint: 15 });
});

test('leaves valid masks unchanged', () => {
    fc.assert(
        fc.property(masksArbitrary, (masks) => {
            expect(sanitizeMasks(masks)).toEqual(masks);
        }),
    );
});

test('is idempotent on arbitrary JSON', () => {
    const componentArbitrary = fc.record({
        type: fc.constantFrom(...Object.keys(MASK_COMPONENT_TYPES)),
        mode: fc.jsonValue(),
        points: fc.jsonValue(),
        strokes: fc.jsonValue(),
    });
    const maskArbitrary = fc.record({
        id: fc.jsonValue(),
        name: fc.jsonValue(),
        params: fc.jsonValue(),
        components: fc.array(componentArbitrary, { maxLength: 2 }),
    });
    fc.assert(
        fc.property(fc.oneof(fc.array(maskArbitrary), fc.jsonValue()), (input) => {
            expect(sanitizeMasks(sanitizeMasks(input))).toEqual(sanitizeMasks(input));
        }),
    );
});
