import * as fc from 'fast-check';
import { DEFAULT_PARAMS, mergeParams, sanitizeMasks } from 'plainlight-params';
import RELEASED_FORMAT_2_STACK from '../../test/storage/release-1.1/editStack.json';
import { DEFAULT_EDIT, getInitialEdit } from './edit';
import { EDIT_KEYS, editSchema, RENDERING_VERSION } from './editSchema';
import { createEditStack, FORMAT_VERSION, getCurrentEdit, moveCursor, pushStep } from './editStack';
import { inspectEditStack, parseEditStack } from './parseEditStack';
import { getPresetChanges } from './presets/presetChanges';

const MASKS = sanitizeMasks([
    { params: { exposure: -1 }, components: [{ type: 'sky' }] },
    { params: { shadows: 30 }, components: [{ type: 'luminance', min: 0, max: 40 }] },
]);
const STACK = [
    { params: { exposure: 1 } },
    { masks: MASKS },
    { masks: [MASKS[0], { ...MASKS[1], hidden: true }] },
    { flipH: true },
].reduce((stack, changes) => pushStep(stack, changes, { kind: 'manual' }), createEditStack({ id: 'photo' }));

const reloadStack = (stack) => parseEditStack(JSON.stringify(stack));

test.each([
    ['truncated JSON', '{"steps": ['],
    ['JSON that is no stack', '[]'],
    ['a cursor past the steps', JSON.stringify({ ...STACK, cursor: 9 })],
])('%s reads as damaged', (_, text) => {
    expect(parseEditStack(text)).toBeUndefined();
});

test.each([
    ['format', { ...STACK, formatVersion: FORMAT_VERSION + 1 }],
    ['rendering', { ...STACK, renderingVersion: RENDERING_VERSION + 1 }],
    [
        'rendering that only redo reaches',
        moveCursor(pushStep(STACK, { renderingVersion: RENDERING_VERSION + 1 }, { kind: 'manual' }), 0),
    ],
])('a later %s is refused', (_, stack) => {
    expect(() => reloadStack(stack)).toThrow('newer version');
});

test('a damaged mask loses nothing else of the edit', () => {
    const stack = reloadStack({ ...STACK, masks: [{ ...MASKS[0], components: 7 }, STACK.masks[1]] });
    expect(getCurrentEdit(stack)).toEqual({ ...getCurrentEdit(STACK), masks: [STACK.masks[1]] });
});

test.each([
    ['a mask that is invalid', '"type":"luminance"', '"type":"luminancf"'],
    ['a param that is out of range', '"exposure":1,', '"exposure":9,'],
    ['a param whose name is damaged', '"exposure":1,', '"exposurf":1,'],
    ['a field whose name is damaged', '"masks":[', '"maskr":['],
    ['a field of the wrong type', '"flipH":true', '"flipH":1'],
])('a stack with %s is usable but not intact', (_, intactText, damagedText) => {
    const text = JSON.stringify({ ...STACK, steps: [], cursor: 0 }).replace(intactText, damagedText);
    expect(inspectEditStack(text)).toMatchObject({ stack: { id: STACK.id }, isIntact: false });
});

test('a format 2 stack as release 1.1 stored it is intact', () => {
    expect(inspectEditStack(JSON.stringify(RELEASED_FORMAT_2_STACK)).isIntact).toBe(true);
});

test('a prompt that was carried over into format 2 is dropped', () => {
    const stack = pushStep(STACK, { params: { tint: 5 } }, { kind: 'ai', note: 'warm her face' });
    expect(reloadStack(stack).steps.at(-1)).toMatchObject({ kind: 'ai', note: null });
});

test('with any value in one field, every step still leads to a valid edit', () => {
    const keyArbitrary = fc.constantFrom(...EDIT_KEYS.filter((key) => key !== 'renderingVersion'));
    fc.assert(
        fc.property(keyArbitrary, fc.jsonValue(), fc.nat(STACK.steps.length), (key, value, cursor) => {
            const edit = getCurrentEdit(moveCursor(reloadStack({ ...STACK, [key]: value }), cursor));
            expect(editSchema.parse(edit)).toEqual(edit);
        }),
    );
});

describe('a format 1 stack', () => {
    const presetState = { presetId: 'clean', presetBlend: { base: { contrast: 0 }, target: { contrast: 10 } } };
    const storedStack = {
        formatVersion: 1,
        renderingVersion: 1,
        id: 'stack',
        photoId: 'photo',
        params: mergeParams(DEFAULT_PARAMS, { contrast: 10, exposure: 1.5 }),
        cropRect: { x: 0, y: 0, w: 1, h: 1 },
        rotationDeg: 0,
        flipH: false,
        filterStrength: 100,
        ...presetState,
        cursor: 2,
        steps: [
            {
                kind: 'preset',
                before: { contrast: 0 },
                after: { contrast: 10 },
                stateBefore: { presetId: null, presetBlend: null },
                stateAfter: presetState,
            },
            { kind: 'manual', before: { exposure: 0 }, after: { exposure: 1.5 }, stateBefore: {}, stateAfter: {} },
        ],
    };
    const stack = reloadStack(storedStack);

    test('keeps rendering version 1 through further edits', () => {
        const editedStack = pushStep(stack, { params: { tint: 5 } }, { kind: 'manual' });
        expect(reloadStack(editedStack)).toMatchObject({ formatVersion: 2, renderingVersion: 1 });
    });

    test('undoes to an untouched edit of the current rendering version', () => {
        expect(getCurrentEdit(moveCursor(stack, 0))).toEqual(DEFAULT_EDIT);
    });

    test("of a RAW photo undoes to that photo's initial edit", () => {
        const photo = { asShotWhiteBalance: { kelvin: 5000, tint: 0 } };
        const rawStack = parseEditStack(JSON.stringify(storedStack), photo);
        expect(getCurrentEdit(moveCursor(rawStack, 0))).toEqual(getInitialEdit(photo));
    });

    test('keeps a slider that was moved after its preset under the next preset', () => {
        const { params } = getPresetChanges(stack, { id: 'amber', params: { exposure: 0.1 } });
        expect(params).toMatchObject({ exposure: 1.5, contrast: 0 });
    });
});
