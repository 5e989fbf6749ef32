import times from 'lodash/times';
import { sanitizeMasks } from 'plainlight-params';
import { DEFAULT_EDIT, mergeEdit } from '../edits/edit';
import { findLargestCurveChange, getPlanChanges, listPlanRows, scalePlanRows } from './planRows';

const SKY_PLAN_MASK = { name: 'Sky', region: { type: 'sky' }, params: { exposure: -1 } };
const BRUSH_MASK = { name: 'Face', components: [{ type: 'brush', strokes: [] }], params: { tint: 10, shadows: 5 } };

function listRows(edit, answer) {
    return listPlanRows(edit, { plan: {}, masks: [], ...answer });
}

function applyAnswer(edit, answer, strength = 100) {
    return mergeEdit(edit, getPlanChanges(edit, scalePlanRows(edit, listRows(edit, answer), strength)));
}

function createCurve(...outputLevels) {
    return outputLevels.map((level, index) => [(255 * index) / (outputLevels.length - 1), level]);
}

test("a change smaller than the slider's step is no row", () => {
    const edit = mergeEdit(DEFAULT_EDIT, { params: { contrast: 10.2 } });
    expect(listRows(edit, { plan: { contrast: 9.8, exposure: 0.004 } })).toEqual([]);
});

test('a curve that only gains points on its line is no row', () => {
    expect(listRows(DEFAULT_EDIT, { plan: { curves: { rgb: createCurve(0, 127.5, 255) } } })).toEqual([]);
});

test('curves with equally many points are told apart by the level that moves most', () => {
    const change = { before: createCurve(0, 128, 255), after: createCurve(22, 130, 248) };
    expect(findLargestCurveChange(change)).toEqual({ inputLevel: 0, before: 0, after: 22 });
});

test("strength 50 moves a slider halfway from its current value, to the slider's step", () => {
    const edit = mergeEdit(DEFAULT_EDIT, { params: { contrast: 10 } });
    expect(applyAnswer(edit, { plan: { contrast: 31 } }, 50).params.contrast).toBe(21);
});

test('a plan mask becomes an ordinary mask, with its params at the strength', () => {
    expect(applyAnswer(DEFAULT_EDIT, { masks: [SKY_PLAN_MASK] }, 50).masks).toEqual(
        sanitizeMasks([{ name: 'Sky', components: [{ type: 'sky' }], params: { exposure: -0.5 } }]),
    );
});

test('new masks get unused ids', () => {
    const edit = { ...DEFAULT_EDIT, masks: sanitizeMasks([{ ...BRUSH_MASK, id: 4 }]) };
    const { masks } = applyAnswer(edit, { masks: [SKY_PLAN_MASK, { ...SKY_PLAN_MASK, name: 'Clouds' }] });
    expect(masks.map(({ id }) => id)).toEqual([4, 5, 6]);
});

test('a change to a current mask keeps its shape and its other params', () => {
    const edit = { ...DEFAULT_EDIT, masks: sanitizeMasks([BRUSH_MASK]) };
    expect(applyAnswer(edit, { masks: [{ name: 'Face', params: { tint: 30 } }] }, 50).masks).toEqual([
        { ...edit.masks[0], params: { tint: 20, shadows: 5 } },
    ]);
});

test('a plan that was applied adds no second mask when it is reopened', () => {
    const answer = { masks: [SKY_PLAN_MASK] };
    expect(listRows(applyAnswer(DEFAULT_EDIT, answer), answer)).toEqual([]);
});

test('a change to a mask that has been deleted is no row', () => {
    expect(listRows(DEFAULT_EDIT, { masks: [{ name: 'Face', params: { tint: 30 } }] })).toEqual([]);
});

test('a ninth mask has a problem, and the eighth does not', () => {
    const edit = { ...DEFAULT_EDIT, masks: sanitizeMasks(times(7, () => BRUSH_MASK)) };
    const rows = listRows(edit, { masks: [SKY_PLAN_MASK, { ...SKY_PLAN_MASK, name: 'Clouds' }] });
    expect(rows.map(({ problem }) => problem)).toEqual([undefined, 'mask-limit']);
});

test('a sky mask has a problem on a photo without a sky', () => {
    expect(listRows(DEFAULT_EDIT, { masks: [SKY_PLAN_MASK], hasSky: false })).toMatchObject([{ problem: 'no-sky' }]);
});
