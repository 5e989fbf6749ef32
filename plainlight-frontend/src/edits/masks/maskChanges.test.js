import times from 'lodash/times';
import { MASK_LIMITS, sanitizeMaskComponent, sanitizeMasks } from 'plainlight-params';
import { createEditStack, moveCursor, pushStep } from '../editStack';
import { parseEditStack } from '../parseEditStack';
import {
    appendMask,
    createMask,
    getMaskLimitMessage,
    getParamFields,
    getRemovalFields,
    updateMask,
} from './maskChanges';

const SKY = sanitizeMaskComponent({ type: 'sky' });
const STROKE = { points: [{ x: 0.5, y: 0.5 }], radius: 0.1 };

test('numbers the names of masks of one type', () => {
    const masks = [SKY, SKY, SKY].reduce(createMask, []);
    expect(masks.map(({ name }) => name)).toEqual(['Sky', 'Sky 2', 'Sky 3']);
});

test('a duplicate of a mask with the longest name is still valid', () => {
    const masks = updateMask(createMask([], SKY), 1, { name: '🌄'.repeat(MASK_LIMITS.nameLength) });
    const duplicatedMasks = appendMask(masks, masks[0]);
    expect(sanitizeMasks(duplicatedMasks)).toEqual(duplicatedMasks);
});

test('a param that returns to 0 is removed from the mask', () => {
    expect(getParamFields({ params: { exposure: 1, tint: 5 } }, 'exposure', 0)).toEqual({ params: { tint: 5 } });
});

test("the component that becomes the first gets the mode 'add'", () => {
    const mask = { components: [SKY, { ...SKY, mode: 'subtract' }] };
    expect(getRemovalFields(mask, 0)).toEqual({ components: [SKY] });
});

test('the stroke after the limit gets a message that states the limit', () => {
    const createBrushMasks = (strokeCount) =>
        createMask([], { type: 'brush', strokes: times(strokeCount, () => STROKE) });
    expect(getMaskLimitMessage(createBrushMasks(500))).toBeUndefined();
    expect(getMaskLimitMessage(createBrushMasks(501))).toMatch('500 brush strokes');
});

describe('in a stored edit stack', () => {
    const firstMasks = createMask([], SKY);
    const secondMasks = createMask(firstMasks, sanitizeMaskComponent({ type: 'brush', strokes: [STROKE] }));
    const stack = [{ params: { contrast: 20 } }, { masks: firstMasks }, { masks: secondMasks }].reduce(
        (current, changes) => pushStep(current, changes, { kind: 'manual' }),
        createEditStack({ id: 'photo' }),
    );

    test('a change of masks can be undone', () => {
        expect(moveCursor(parseEditStack(JSON.stringify(stack)), 2).masks).toEqual(firstMasks);
    });

    test('a damaged mask loses nothing else of the edit', () => {
        const damagedStack = { ...stack, masks: updateMask(secondMasks, 2, { components: [{ type: 'brush' }] }) };
        expect(parseEditStack(JSON.stringify(damagedStack))).toMatchObject({
            params: { contrast: 20 },
            masks: firstMasks,
        });
    });
});
