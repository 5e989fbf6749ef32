import clamp from 'lodash/clamp';
import isEmpty from 'lodash/isEmpty';
import pick from 'lodash/pick';
import without from 'lodash/without';
import { diffParams } from 'plainlight-params';
import { createId } from '../utilities/createId';
import { getInitialEdit, mergeEdit } from './edit';
import { EDIT_KEYS } from './editSchema';
import { applyPatches, createPatches, revertPatches } from './patches';

export const FORMAT_VERSION = 2;
export const MAX_STEP_COUNT = 100;

const PATCHED_KEYS = without(EDIT_KEYS, 'params');

/** `cursor` counts the applied steps; the steps from that index on can be redone. */
export function createEditStack(photo) {
    return {
        formatVersion: FORMAT_VERSION,
        id: createId(),
        photoId: photo.id,
        steps: [],
        cursor: 0,
        ...getInitialEdit(photo),
        updatedAt: new Date().toISOString(),
    };
}

export function getCurrentEdit(stack) {
    return pick(stack, EDIT_KEYS);
}

/** Returns what a step records: the changed Params `before` and `after` it, and `patches` for every other field. */
export function diffEdits(previousEdit, nextEdit) {
    return {
        ...diffParams(previousEdit.params, nextEdit.params),
        patches: createPatches(pick(previousEdit, PATCHED_KEYS), pick(nextEdit, PATCHED_KEYS)),
    };
}

function appendStep(stack, step) {
    const steps = [...stack.steps.slice(0, stack.cursor), step].slice(-MAX_STEP_COUNT);
    return { ...stack, steps, cursor: steps.length };
}

/** Records the partial edit `changes` as one step and discards the redo steps. Returns `stack` if nothing changes. */
export function pushStep(stack, changes, { kind, note = null }) {
    const nextEdit = getCurrentEdit(mergeEdit(stack, changes));
    const difference = diffEdits(stack, nextEdit);
    if (isEmpty(difference.after) && isEmpty(difference.patches)) {
        return stack;
    }
    const step = { id: createId(), kind, note, ...difference };
    return { ...appendStep(stack, step), ...nextEdit, updatedAt: new Date().toISOString() };
}

function revertStep(edit, step) {
    return mergeEdit(revertPatches(edit, step.patches), { params: step.before });
}

function applyStep(edit, step) {
    return mergeEdit(applyPatches(edit, step.patches), { params: step.after });
}

/** Undoes or redoes steps until `requestedCursor` of them are applied. */
export function moveCursor(stack, requestedCursor) {
    const cursor = clamp(requestedCursor, 0, stack.steps.length);
    if (cursor === stack.cursor) {
        return stack;
    }
    const edit =
        cursor < stack.cursor
            ? stack.steps.slice(cursor, stack.cursor).reduceRight(revertStep, getCurrentEdit(stack))
            : stack.steps.slice(stack.cursor, cursor).reduce(applyStep, getCurrentEdit(stack));
    return { ...stack, ...edit, cursor, updatedAt: new Date().toISOString() };
}

/** Returns the one `moveCursor` or `pushStep` that made `stack` of `previousStack`, as JSON, or null if it can't tell. */
export function findStackChange(previousStack, { steps, cursor, updatedAt }) {
    if (steps === previousStack.steps) {
        return { cursor, updatedAt };
    }
    const lastAppliedStep = previousStack.steps[previousStack.cursor - 1];
    const isNextStep = lastAppliedStep && steps.at(-2) === lastAppliedStep && cursor === steps.length;
    return isNextStep ? { step: steps.at(-1), updatedAt } : null;
}

/** Repeats a change that `findStackChange` returned. */
export function applyStackChange(stack, { step, cursor, updatedAt }) {
    return { ...(step ? appendStep(applyStep(stack, step), step) : moveCursor(stack, cursor)), updatedAt };
}
