import * as fc from 'fast-check';
import isEqual from 'lodash/isEqual';
import { partialParamsArbitrary } from 'plainlight-params/test/arbitraries';
import { DEFAULT_EDIT, mergeEdit } from './edit';
import { createEditStack, getCurrentEdit, MAX_STEP_COUNT, moveCursor, pushStep } from './editStack';

function buildStack(...paramChanges) {
    return paramChanges.reduce(
        (stack, params) => pushStep(stack, { params }, { kind: 'manual' }),
        createEditStack({ id: 'photo' }),
    );
}

test('undo reverts only the last step', () => {
    expect(moveCursor(buildStack({ exposure: 1 }, { contrast: 20 }), 1).params).toMatchObject({
        exposure: 1,
        contrast: 0,
    });
});

test('a new step after an undo discards the redo steps', () => {
    const undone = moveCursor(buildStack({ exposure: 1 }, { contrast: 20 }), 1);
    const stack = pushStep(undone, { params: { tint: 5 } }, { kind: 'manual' });
    expect(stack.steps.map((step) => step.after)).toEqual([{ exposure: 1 }, { tint: 5 }]);
});

test('a change to the current value adds no step', () => {
    expect(buildStack({ exposure: 1 }, { exposure: 1 }).steps).toHaveLength(1);
});

describe('a stack with more steps than its limit', () => {
    const laterChanges = Array.from({ length: MAX_STEP_COUNT }, (_, index) => ({ contrast: index + 1 }));
    const stack = buildStack({ exposure: 2 }, ...laterChanges);

    test('keeps 100 steps', () => {
        expect(stack.steps).toHaveLength(100);
    });

    test('keeps the net Params of the dropped steps', () => {
        expect(moveCursor(stack, 0).params).toMatchObject({ exposure: 2, contrast: 0 });
    });
});

test('any sequence of steps and cursor moves matches a list of snapshots', () => {
    const changesArbitrary = fc.record(
        {
            params: partialParamsArbitrary,
            flipH: fc.boolean(),
            rotationDeg: fc.integer({ min: -45, max: 315 }),
            presetId: fc.option(fc.string()),
        },
        { requiredKeys: [] },
    );
    const commandArbitrary = fc.oneof(
        fc.record({ changes: changesArbitrary }),
        fc.record({ offset: fc.integer({ min: -3, max: 3 }) }),
    );
    fc.assert(
        fc.property(fc.array(commandArbitrary, { maxLength: 30, size: 'max' }), (commands) => {
            let stack = buildStack();
            let snapshots = [DEFAULT_EDIT];
            let index = 0;
            for (const { changes, offset } of commands) {
                if (changes) {
                    stack = pushStep(stack, changes, { kind: 'manual' });
                    const snapshot = mergeEdit(snapshots[index], changes);
                    if (!isEqual(snapshot, snapshots[index])) {
                        index += 1;
                        snapshots = [...snapshots.slice(0, index), snapshot];
                    }
                } else {
                    stack = moveCursor(stack, stack.cursor + offset);
                    index = Math.max(0, Math.min(snapshots.length - 1, index + offset));
                }
                expect(getCurrentEdit(stack)).toEqual(snapshots[index]);
            }
        }),
    );
});
