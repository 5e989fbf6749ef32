import * as fc from 'fast-check';
import { sanitizeMasks } from './maskRules.js';
import { DEFAULT_PARAMS } from './paramTable.js';
import { listParamPaths } from './partialParams.js';
import { PLAN_PARAM_PATHS, PLAN_REGION_TYPES, sanitizePlanMasks, sanitizePlanParams } from './planRules.js';

const SKY_MASK = { name: 'Sky', region: { type: 'sky', invert: false }, params: { exposure: -1 } };

test('a plan holds only the suggestible params', () => {
    expect(listParamPaths(sanitizePlanParams(DEFAULT_PARAMS))).toEqual(PLAN_PARAM_PATHS);
});

test("a mask's params are clamped, and limited to those that a mask has", () => {
    const [mask] = sanitizePlanMasks([{ ...SKY_MASK, params: { exposure: -9, grain: 20, clouds: 1 } }], []);
    expect(mask.params).toEqual({ exposure: -5 });
});

test("an area's point is clamped to the photo", () => {
    const [mask] = sanitizePlanMasks([{ ...SKY_MASK, region: { type: 'area', points: [{ x: 1.2, y: -3 }] } }], []);
    expect(mask.region.points).toEqual([{ x: 1, y: 0 }]);
});

test('a plan holds at most three masks', () => {
    const masks = ['A', 'B', 'C', 'D'].map((name) => ({ ...SKY_MASK, name }));
    expect(sanitizePlanMasks(masks, [])).toEqual(masks.slice(0, 3));
});

test.each([
    ['a brush', { region: { type: 'brush', strokes: [] } }],
    ['an area without points', { region: { type: 'area', points: [] } }],
    ['a radial without a center', { region: { type: 'radial', radiusX: 0.1, radiusY: 0.1 } }],
    ['an empty luminance range', { region: { type: 'luminance', min: 60, max: 40 } }],
    ['no region and an unknown name', { region: undefined }],
    ['no params', { params: {} }],
])('a mask with %s is dropped, and no other', (name, overrides) => {
    expect(sanitizePlanMasks([{ ...SKY_MASK, name: 'Other', ...overrides }, SKY_MASK], [])).toEqual([SKY_MASK]);
});

test("a mask with a current mask's name changes that mask", () => {
    const mask = { name: 'her FACE', region: { type: 'luminance', min: 0, max: 50 }, params: { tint: 5 } };
    expect(sanitizePlanMasks([mask], [{ name: 'Her face' }])).toEqual([{ name: 'Her face', params: { tint: 5 } }]);
});

test('a second mask of the sky changes the first', () => {
    expect(sanitizePlanMasks([{ ...SKY_MASK, name: 'Darker sky' }], [SKY_MASK])).toEqual([
        { name: 'Sky', params: SKY_MASK.params },
    ]);
});

test('a mask of everything but the sky is new beside a mask of the sky', () => {
    const groundMask = { name: 'Ground', region: { type: 'sky', invert: true }, params: { shadows: 20 } };
    expect(sanitizePlanMasks([groundMask], [SKY_MASK])).toEqual([groundMask]);
});

test('every sanitized plan mask makes a valid ordinary mask', () => {
    const number = fc.double({ min: -200, max: 200 });
    const point = fc.record({ x: number, y: number });
    const region = fc.record({
        type: fc.constantFrom(...PLAN_REGION_TYPES, 'brush', 'constructor'),
        points: fc.array(point),
        center: point,
        from: point,
        to: point,
        radiusX: number,
        radiusY: number,
        min: number,
        max: number,
    });
    const mask = fc.record({ name: fc.string(), region, params: fc.record({ exposure: number }) });
    fc.assert(
        fc.property(fc.array(fc.oneof(mask, fc.jsonValue())), (input) => {
            const planMasks = sanitizePlanMasks(input, []);
            const masks = sanitizeMasks(planMasks.map((planMask) => ({ ...planMask, components: [planMask.region] })));
            expect(masks).toMatchObject(
                planMasks.map((planMask) => ({ params: planMask.params, components: [planMask.region] })),
            );
        }),
    );
});
