import clamp from 'lodash/clamp';
import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import { diffParams } from 'plainlight-params';
import { createId } from '../utilities/createId';
import { DEFAULT_EDIT, getInitialEdit, mergeEdit } from './edit';

export const FORMAT_VERSION = 1;
const RENDERING_VERSION = 1;
export const MAX_STEP_COUNT = 100;

const EDIT_KEYS = Object.keys(DEFAULT_EDIT);
const STATE_KEYS = EDIT_KEYS.filter((key) => key !== 'params');

/** `cursor` counts the applied steps; the steps from that index on can be redone. */
export function createEditStack(photo) {
    return {
        formatVersion: FORMAT_VERSION,
        renderingVersion: RENDERING_VERSION,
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

/** Records the partial edit `changes` as one step and discards the redo steps. Returns `stack` if nothing changes. */
export function pushStep(stack, changes, { kind, note = null }) {
    const previousEdit = getCurrentEdit(stack);
    const nextEdit = getCurrentEdit(mergeEdit(previousEdit, changes));
    const { before, after } = diffParams(previousEdit.params, nextEdit.params);
    const changedStateKeys = STATE_KEYS.filter((key) => !isEqual(previousEdit[key], nextEdit[key]));
    if (isEmpty(after) && isEmpty(changedStateKeys)) {
        return stack;
    }
    const step = {
        id: createId(),
        kind,
        note,
        before,
        after,
        stateBefore: pick(previousEdit, changedStateKeys),
        stateAfter: pick(nextEdit, changedStateKeys),
    };
    const steps = [...stack.steps.slice(0, stack.cursor), step].slice(-MAX_STEP_COUNT);
    return { ...stack, ...nextEdit, steps, cursor: steps.length, updatedAt: new Date().toISOString() };
}

function revertStep(edit, step) {
    return mergeEdit(edit, { ...step.stateBefore, params: step.before });
}

function applyStep(edit, step) {
    return mergeEdit(edit, { ...step.stateAfter, params: step.after });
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
