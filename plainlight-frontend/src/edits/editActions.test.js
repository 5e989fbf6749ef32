// Runs random sequences of the Editor's actions, because most faults lie between two features.
import * as fc from 'fast-check';
import omit from 'lodash/omit';
import { diffParams, PARAM_GROUPS } from 'plainlight-params';
import { partialParamsArbitrary } from 'plainlight-params/test/arbitraries';
import { masksArbitrary } from 'plainlight-params/test/maskArbitraries';
import { flipGeometry, setCropAspect, setTilt, turnGeometry } from './crop/cropGeometry';
import { setPerspective } from './crop/perspective';
import { resizeCrop } from './crop/resizeCrop';
import { DEFAULT_GEOMETRY, DEFAULT_PRESET_STATE, getInitialEdit, isEdited } from './edit';
import { EDIT_GROUPS, EDIT_KEYS, editSchema, listEditKeys } from './editSchema';
import { createEditStack, getCurrentEdit, moveCursor, pushStep } from './editStack';
import { pickGroups } from './paramGroups';
import { parseEditStack } from './parseEditStack';
import { getPasteChanges } from './pasteChanges';
import { BUILT_IN_PRESET_GROUPS } from './presets/builtInPresets';
import { getPresetChanges, getStrengthChanges, NO_PRESET } from './presets/presetChanges';

const PHOTO = { id: 'photo', width: 4000, height: 3000 };
const OTHER_PHOTO = { id: 'other', width: 2000, height: 3000 };
const LUT_PRESETS = ['a', 'b'].map((id) => ({ id, params: {}, lut: { id: id.repeat(64), strength: 80 } }));
const GEOMETRY_KEYS = Object.keys(DEFAULT_GEOMETRY);
const PRESET_KEYS = ['params', ...Object.keys(DEFAULT_PRESET_STATE)];

/** Each action may change only its `keys`. */
const ACTIONS = {
    sliders: { keys: ['params'], getChanges: (edit, photo, params) => ({ params }) },
    masks: { keys: ['masks'], getChanges: (edit, photo, masks) => ({ masks }) },
    preset: { keys: PRESET_KEYS, getChanges: (edit, photo, preset) => getPresetChanges(edit, preset) },
    strength: {
        keys: PRESET_KEYS,
        getChanges: (edit, photo, strength) => (edit.presetId ? getStrengthChanges(edit, strength) : {}),
    },
    ratio: { keys: GEOMETRY_KEYS, getChanges: setCropAspect },
    resize: { keys: GEOMETRY_KEYS, getChanges: resizeCrop },
    tilt: { keys: GEOMETRY_KEYS, getChanges: setTilt },
    perspective: { keys: GEOMETRY_KEYS, getChanges: setPerspective },
    turn: { keys: GEOMETRY_KEYS, getChanges: turnGeometry },
    flip: { keys: GEOMETRY_KEYS, getChanges: flipGeometry },
    reset: { keys: EDIT_KEYS, getChanges: (edit, photo) => getInitialEdit(photo) },
    paste: { keys: EDIT_KEYS, getChanges: (edit, photo, copiedEdit) => getPasteChanges(copiedEdit, photo, edit) },
};

const reloadStack = (stack) => parseEditStack(JSON.stringify(stack));

function runCommand(stack, photo, [name, argument]) {
    if (name === 'moveCursor') {
        return moveCursor(stack, stack.cursor + argument);
    }
    if (name === 'reload') {
        return reloadStack(stack);
    }
    return pushStep(stack, ACTIONS[name].getChanges(getCurrentEdit(stack), photo, argument), { kind: 'manual' });
}

const defineCommand = (name, argumentArbitrary = fc.constant()) => fc.tuple(fc.constant(name), argumentArbitrary);

function defineStackArbitrary(photo, commandArbitrary) {
    return fc
        .array(commandArbitrary, { maxLength: 14, size: 'max' })
        .map((commands) =>
            commands.reduce((stack, command) => runCommand(stack, photo, command), createEditStack(photo)),
        );
}

const distanceArbitrary = fc.integer({ min: -50, max: 50 }).map((percent) => percent / 100);
const presetCommandArbitrary = defineCommand(
    'preset',
    fc.oneof(fc.constantFrom(...Object.values(BUILT_IN_PRESET_GROUPS).flat()), fc.constantFrom(...LUT_PRESETS)),
);
const strengthCommandArbitrary = defineCommand('strength', fc.integer({ min: 0, max: 100 }));
const toolCommandArbitrary = fc.oneof(
    defineCommand('sliders', partialParamsArbitrary),
    defineCommand('masks', masksArbitrary),
    { arbitrary: presetCommandArbitrary, weight: 2 },
    strengthCommandArbitrary,
    defineCommand('ratio', fc.constantFrom(1, 4 / 5, 16 / 9)),
    defineCommand(
        'resize',
        fc.record({
            edges: fc.constantFrom(['left', 'top'], ['right'], ['bottom']),
            translation: fc.record({ x: distanceArbitrary, y: distanceArbitrary }),
            isAspectLocked: fc.boolean(),
        }),
    ),
    defineCommand('tilt', fc.integer({ min: -45, max: 45 })),
    defineCommand('perspective', fc.record({ vertical: fc.integer({ min: -100, max: 100 }) })),
    defineCommand('turn'),
    defineCommand('flip'),
);
const pasteCommandArbitrary = defineCommand(
    'paste',
    fc.record({
        photo: fc.constant(OTHER_PHOTO),
        edit: defineStackArbitrary(OTHER_PHOTO, toolCommandArbitrary).map(getCurrentEdit),
        groups: fc.oneof(fc.subarray(Object.keys(EDIT_GROUPS)), fc.constant(Object.keys(PARAM_GROUPS))),
    }),
);
const actionArbitrary = fc.oneof(
    { arbitrary: toolCommandArbitrary, weight: 16 },
    { arbitrary: pasteCommandArbitrary, weight: 2 },
    defineCommand('reset'),
);
const stackArbitrary = defineStackArbitrary(
    PHOTO,
    fc.oneof(
        { arbitrary: actionArbitrary, weight: 8 },
        defineCommand('moveCursor', fc.integer({ min: -3, max: 3 })),
        defineCommand('reload'),
    ),
);

const runCommands = (stack, ...commands) =>
    commands.reduce((current, command) => runCommand(current, PHOTO, command), stack);

function assertProperty(...args) {
    fc.assert(fc.property(...args), { numRuns: 60 });
}

describe('after any sequence of actions', () => {
    test('undo restores the edit exactly, and redo restores the action', () => {
        assertProperty(stackArbitrary, actionArbitrary, (stack, action) => {
            const nextStack = runCommands(stack, action);
            const undoneStack = moveCursor(nextStack, stack.cursor);
            expect(getCurrentEdit(undoneStack)).toEqual(getCurrentEdit(stack));
            expect(getCurrentEdit(moveCursor(undoneStack, nextStack.cursor))).toEqual(getCurrentEdit(nextStack));
        });
    });

    test('the edit is valid', () => {
        assertProperty(stackArbitrary, (stack) => {
            expect(editSchema.parse(stack)).toEqual(getCurrentEdit(stack));
        });
    });

    test('the stack is the same after it is stored and loaded', () => {
        assertProperty(stackArbitrary, (stack) => {
            expect(reloadStack(stack)).toEqual(stack);
        });
    });

    test('an action changes only the fields that it names', () => {
        assertProperty(stackArbitrary, toolCommandArbitrary, (stack, action) => {
            const getOtherFields = (someStack) => omit(getCurrentEdit(someStack), ACTIONS[action[0]].keys);
            expect(getOtherFields(runCommands(stack, action))).toEqual(getOtherFields(stack));
        });
    });

    test('a paste gives its groups the copied Params', () => {
        assertProperty(stackArbitrary, pasteCommandArbitrary, (stack, command) => {
            const [, { edit, groups }] = command;
            expect(pickGroups(runCommands(stack, command).params, groups)).toEqual(pickGroups(edit.params, groups));
        });
    });

    test('a paste changes no other group', () => {
        assertProperty(stackArbitrary, pasteCommandArbitrary, (stack, command) => {
            const otherGroups = Object.keys(omit(EDIT_GROUPS, command[1].groups));
            const otherKeys = listEditKeys(({ group }) => otherGroups.includes(group));
            const listOtherValues = (edit) => [
                pickGroups(edit.params, otherGroups),
                ...otherKeys.map((key) => edit[key]),
            ];
            expect(listOtherValues(runCommands(stack, command))).toEqual(listOtherValues(stack));
        });
    });

    test('the same paste again adds no step', () => {
        assertProperty(stackArbitrary, pasteCommandArbitrary, (stack, command) => {
            const pastedStack = runCommands(stack, command);
            expect(runCommands(pastedStack, command)).toBe(pastedStack);
        });
    });

    test('trying a preset at any strength and removing it leaves no trace', () => {
        const removePreset = ['preset', NO_PRESET];
        assertProperty(stackArbitrary, presetCommandArbitrary, strengthCommandArbitrary, (stack, preset, strength) => {
            const expected = getCurrentEdit(runCommands(stack, removePreset));
            expect(getCurrentEdit(runCommands(stack, preset, strength, removePreset))).toEqual(expected);
        });
    });

    test('strength leaves the sliders that were moved after the preset', () => {
        const commandsArbitrary = fc.tuple(presetCommandArbitrary, partialParamsArbitrary, strengthCommandArbitrary);
        assertProperty(stackArbitrary, commandsArbitrary, (stack, [preset, params, strength]) => {
            const presetStack = runCommands(stack, preset);
            const { after: movedParams } = diffParams(presetStack.params, params);
            expect(runCommands(presetStack, ['sliders', params], strength).params).toMatchObject(movedParams);
        });
    });

    test("the LUT is the applied preset's, at its strength", () => {
        assertProperty(stackArbitrary, ({ lut, presetId, filterStrength }) => {
            const preset = LUT_PRESETS.find(({ id }) => id === presetId);
            expect(lut).toEqual(preset ? { id: preset.lut.id, strength: expect.closeTo(0.8 * filterStrength) } : null);
        });
    });

    test('Reset leaves the photo unedited', () => {
        assertProperty(stackArbitrary, (stack) => {
            expect(isEdited(runCommands(stack, ['reset']), PHOTO)).toBe(false);
        });
    });
});
