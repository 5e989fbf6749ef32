// Runs random sequences of the Editor's actions, because most faults lie between two features.
import * as fc from 'fast-check';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import { diffParams, listParamPaths, MASK_PARAM_PATHS, PARAM_GROUPS, sanitizeMasks } from 'plainlight-params';
import { partialParamsArbitrary } from 'plainlight-params/test/arbitraries';
import { masksArbitrary } from 'plainlight-params/test/maskArbitraries';
import { getPlanChanges, listPlanRows, scalePlanRows } from '../ai/planRows';
import { flipGeometry, setCropAspect, setTilt, turnGeometry } from './crop/cropGeometry';
import { setPerspective } from './crop/perspective';
import { resizeCrop } from './crop/resizeCrop';
import {
    DEFAULT_GEOMETRY,
    DEFAULT_PRESET_STATE,
    getDevelopAnewChanges,
    getInitialEdit,
    isEdited,
    keepsSystemRendering,
    listUntouchedSensorKeys,
} from './edit';
import { EDIT_GROUPS, EDIT_KEYS, editSchema, listEditKeys } from './editSchema';
import { createEditStack, getCurrentEdit, moveCursor, pushStep } from './editStack';
import { getParamFields, updateMask } from './masks/maskChanges';
import { applyPresetMasks } from './masks/presetMasks';
import { pickGroups } from './paramGroups';
import { inspectEditStack, parseEditStack } from './parseEditStack';
import { getPasteChanges } from './pasteChanges';
import { BUILT_IN_PRESET_GROUPS } from './presets/builtInPresets';
import { getPresetChanges, getStrengthChanges, NO_PRESET } from './presets/presetChanges';

const PHOTOS = [
    { id: 'hdr', width: 4000, height: 3000, isHdr: true },
    { id: 'portrait', width: 2000, height: 3000, isHdr: true },
    {
        id: 'raw',
        width: 4000,
        height: 3000,
        isDeveloped: true,
        asShotWhiteBalance: { kelvin: 5000, tint: 4 },
        initialCropRect: { x: 0.125, y: 0, w: 0.75, h: 1 },
    },
];
const LUT_PRESETS = ['a', 'b'].map((id) => ({ id, params: {}, lut: { id: id.repeat(64), strength: 80 } }));
const LIGHTROOM_PRESET = {
    id: 'lightroom',
    params: { exposure: 0.65, sharpen: 20 },
    masks: sanitizeMasks([{ name: 'Dusk', params: { exposure: -1.25 }, components: [{ type: 'sky' }] }]),
    whiteBalance: { kelvin: 7500, tint: 10 },
    hasScaledExposure: true,
};
const GEOMETRY_KEYS = Object.keys(DEFAULT_GEOMETRY);
const PRESET_KEYS = ['params', 'masks', ...Object.keys(DEFAULT_PRESET_STATE)];

function setLastMaskParam({ masks }, photo, [path, value]) {
    const mask = masks.at(-1);
    return mask ? { masks: updateMask(masks, mask.id, getParamFields(mask, path, value)) } : {};
}

function applyPlan(edit, photo, { strength, ...answer }) {
    const rows = listPlanRows(edit, answer).filter(({ problem }) => !problem);
    return getPlanChanges(edit, scalePlanRows(edit, rows, strength));
}

/** Each action may change only its `keys`. */
const ACTIONS = {
    sliders: { keys: ['params'], getChanges: (edit, photo, params) => ({ params }) },
    hdrAmount: { keys: ['hdrAmount'], getChanges: (edit, photo, hdrAmount) => ({ hdrAmount }) },
    masks: { keys: ['masks'], getChanges: (edit, photo, masks) => ({ masks }) },
    maskSlider: { keys: ['masks'], getChanges: setLastMaskParam },
    plan: { keys: ['params', 'masks'], getChanges: applyPlan },
    preset: { keys: PRESET_KEYS, getChanges: (edit, photo, preset) => getPresetChanges(edit, preset, photo) },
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
    developAnew: {
        keys: ['renderingVersion', 'params', 'presetBlend'],
        getChanges: (edit, photo) => (keepsSystemRendering(photo, edit) ? getDevelopAnewChanges(photo, edit) : {}),
    },
    reset: { keys: EDIT_KEYS, getChanges: (edit, photo) => getInitialEdit(photo) },
    paste: { keys: EDIT_KEYS, getChanges: (edit, photo, copiedEdit) => getPasteChanges(copiedEdit, photo, edit) },
};

const getPhoto = (stack) => PHOTOS.find(({ id }) => id === stack.photoId);

function runCommand(stack, [name, argument]) {
    if (name === 'moveCursor') {
        return moveCursor(stack, stack.cursor + argument);
    }
    if (name === 'reload') {
        return parseEditStack(JSON.stringify(stack), getPhoto(stack));
    }
    const changes = ACTIONS[name].getChanges(getCurrentEdit(stack), getPhoto(stack), argument);
    return pushStep(stack, changes, { kind: 'manual' });
}

const runCommands = (stack, ...commands) => commands.reduce(runCommand, stack);

const defineCommand = (name, argumentArbitrary = fc.constant()) => fc.tuple(fc.constant(name), argumentArbitrary);

/** A stack starts on any of the photos, in either rendering version. */
function defineStackArbitrary(commandArbitrary) {
    const commandsArbitrary = fc.array(commandArbitrary, { maxLength: 14, size: 'max' });
    return fc
        .tuple(fc.constantFrom(...PHOTOS), fc.constantFrom(2, 1), commandsArbitrary)
        .map(([photo, renderingVersion, commands]) =>
            runCommands({ ...createEditStack(photo), ...getInitialEdit(photo, renderingVersion) }, ...commands),
        );
}

const distanceArbitrary = fc.integer({ min: -50, max: 50 }).map((percent) => percent / 100);
const presetCommandArbitrary = defineCommand(
    'preset',
    fc.oneof(
        fc.constantFrom(...Object.values(BUILT_IN_PRESET_GROUPS).flat()),
        fc.constantFrom(...LUT_PRESETS),
        fc.constant(LIGHTROOM_PRESET),
    ),
);
const strengthCommandArbitrary = defineCommand('strength', fc.integer({ min: 0, max: 100 }));
const planMaskArbitrary = fc.record({
    name: fc.constantFrom('Sky', 'Face', 'Dusk'),
    region: fc.constantFrom({ type: 'sky' }, undefined),
    params: fc.record({ exposure: fc.integer({ min: -9, max: 9 }) }),
});
const planCommandArbitrary = defineCommand(
    'plan',
    fc.record({
        plan: partialParamsArbitrary,
        masks: fc.array(planMaskArbitrary, { maxLength: 2 }),
        strength: fc.integer({ min: 0, max: 100 }),
    }),
);
const toolCommandArbitrary = fc.oneof(
    defineCommand('sliders', partialParamsArbitrary),
    defineCommand('hdrAmount', fc.integer({ min: 0, max: 200 })),
    defineCommand('masks', masksArbitrary),
    defineCommand('maskSlider', fc.tuple(fc.constantFrom(...MASK_PARAM_PATHS), fc.integer({ min: -5, max: 5 }))),
    planCommandArbitrary,
    defineCommand('developAnew'),
    defineCommand('preset', fc.constant(NO_PRESET)),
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
    fc
        .tuple(
            defineStackArbitrary(toolCommandArbitrary),
            fc.oneof(fc.subarray(Object.keys(EDIT_GROUPS)), fc.constant(Object.keys(PARAM_GROUPS))),
        )
        .map(([stack, groups]) => ({ photo: getPhoto(stack), edit: getCurrentEdit(stack), groups })),
);
const actionArbitrary = fc.oneof(
    { arbitrary: toolCommandArbitrary, weight: 16 },
    { arbitrary: pasteCommandArbitrary, weight: 2 },
    defineCommand('reset'),
);
const stackArbitrary = defineStackArbitrary(
    fc.oneof(
        { arbitrary: actionArbitrary, weight: 8 },
        defineCommand('moveCursor', fc.integer({ min: -3, max: 3 })),
        defineCommand('reload'),
    ),
);

/** Returns the masks that do not belong to the applied preset. */
const listOwnMasks = (stack) => applyPresetMasks(stack, NO_PRESET).masks;

function assertProperty(...args) {
    fc.assert(fc.property(...args), { numRuns: 100 });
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

    test('undoing any number of steps restores the edit from before them', () => {
        assertProperty(stackArbitrary, fc.array(actionArbitrary, { maxLength: 8 }), (stack, actions) => {
            const reloadedStack = runCommands(stack, ...actions, ['reload']);
            expect(getCurrentEdit(moveCursor(reloadedStack, stack.cursor))).toEqual(getCurrentEdit(stack));
        });
    });

    test('the edit is valid', () => {
        assertProperty(stackArbitrary, (stack) => {
            expect(editSchema.parse(stack)).toEqual(getCurrentEdit(stack));
        });
    });

    test('the stack is the same after it is stored and loaded', () => {
        assertProperty(stackArbitrary, (stack) => {
            expect(inspectEditStack(JSON.stringify(stack), getPhoto(stack))).toEqual({ stack, isIntact: true });
        });
    });

    test('an action changes only the fields that it names', () => {
        assertProperty(stackArbitrary, toolCommandArbitrary, (stack, action) => {
            const getOtherFields = (someStack) => omit(getCurrentEdit(someStack), ACTIONS[action[0]].keys);
            expect(getOtherFields(runCommands(stack, action))).toEqual(getOtherFields(stack));
        });
    });

    test("a preset and its strength leave the photo's own masks", () => {
        assertProperty(stackArbitrary, presetCommandArbitrary, strengthCommandArbitrary, (stack, preset, strength) => {
            expect(listOwnMasks(runCommands(stack, preset, strength))).toEqual(listOwnMasks(stack));
        });
    });

    test('a plan changes only the params that it names', () => {
        assertProperty(stackArbitrary, planCommandArbitrary, (stack, command) => {
            const changedPaths = listParamPaths(diffParams(stack.params, runCommands(stack, command).params).after);
            expect(listParamPaths(command[1].plan)).toEqual(expect.arrayContaining(changedPaths));
        });
    });

    test("a paste gives its groups the copied Params, except the copied photo's initial ones", () => {
        assertProperty(stackArbitrary, pasteCommandArbitrary, (stack, command) => {
            const [, { photo, edit, groups }] = command;
            const pickPasted = ({ params }) => omit(pickGroups(params, groups), listUntouchedSensorKeys(edit, photo));
            expect(pickPasted(runCommands(stack, command))).toEqual(pickPasted(edit));
        });
    });

    test('a paste changes no other group', () => {
        assertProperty(stackArbitrary, pasteCommandArbitrary, (stack, command) => {
            const otherGroups = Object.keys(omit(EDIT_GROUPS, command[1].groups));
            const otherKeys = listEditKeys(({ group }) => otherGroups.includes(group));
            const listOtherValues = (edit) => [
                pickGroups(edit.params, otherGroups),
                pick({ ...edit, masks: listOwnMasks(edit) }, otherKeys),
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
            expect(isEdited(runCommands(stack, ['reset']), getPhoto(stack))).toBe(false);
        });
    });
});
