import * as fc from 'fast-check';
import { blendParams, DEFAULT_PARAMS, mergeParams, sanitizeParams } from '../index.js';
import { paramsArbitrary, partialParamsArbitrary } from '../test/arbitraries.js';

test('strength 50 is halfway between the base and the preset', () => {
    const base = mergeParams(DEFAULT_PARAMS, { contrast: 10, tint: 7 });
    expect(blendParams(base, { contrast: 40, exposure: -1 }, 50)).toMatchObject({
        contrast: 25,
        exposure: -0.5,
        tint: 7,
    });
});

test('a grading hue follows the shorter arc', () => {
    const base = mergeParams(DEFAULT_PARAMS, { grading: { mids: { hue: 350, sat: 20 } } });
    expect(blendParams(base, { grading: { mids: { hue: 30 } } }, 50).grading.mids.hue).toBe(10);
});

test('a grading hue is the preset hue where the base has no saturation', () => {
    const preset = { grading: { highs: { hue: 200, sat: 40 } } };
    expect(blendParams(DEFAULT_PARAMS, preset, 25).grading.highs).toMatchObject({ hue: 200, sat: 10 });
});

test('a grading hue stays where the preset has no saturation', () => {
    const base = mergeParams(DEFAULT_PARAMS, { grading: { highs: { hue: 200, sat: 40 } } });
    expect(blendParams(base, { grading: { highs: { hue: 0, sat: 0 } } }, 50).grading.highs).toMatchObject({
        hue: 200,
        sat: 20,
    });
});

test('curves blend point by point', () => {
    const preset = {
        curves: {
            rgb: [
                [0, 20],
                [51, 91],
                [255, 235],
            ],
        },
    };
    expect(blendParams(DEFAULT_PARAMS, preset, 50).curves.rgb).toEqual([
        [0, 10],
        [51, expect.closeTo(71)],
        [255, 245],
    ]);
});

test('every blend is valid Params', () => {
    fc.assert(
        fc.property(
            paramsArbitrary,
            partialParamsArbitrary,
            fc.integer({ min: 0, max: 100 }),
            (base, preset, strength) => {
                const blended = blendParams(base, preset, strength);
                expect(sanitizeParams(blended)).toEqual(blended);
            },
        ),
    );
});

test("a switch has the preset's value at any strength above 0", () => {
    expect(blendParams(DEFAULT_PARAMS, { lightroomStyle: { hsl: 1 } }, 10).lightroomStyle.hsl).toBe(1);
});
