// In format 1 the rendering version was no part of the edit, a step held whole fields in `stateBefore` and
// `stateAfter`, and `presetBlend.base` held only the params that the preset changed.
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import union from 'lodash/union';
import { listParamPaths, mergeParams } from 'plainlight-params';
import { DEFAULT_EDIT, getInitialParams, mergeEdit } from './edit';
import { diffEdits } from './editStack';

const FORMAT_1_KEYS = ['params', 'cropRect', 'rotationDeg', 'flipH', 'presetId', 'filterStrength', 'presetBlend'];

function completeEdit(storedEdit) {
    return mergeEdit(DEFAULT_EDIT, pick(storedEdit, FORMAT_1_KEYS));
}

/** Returns the edit that renders as the format 1 `storedEdit` of `photo` did. An untouched one has no look to keep. */
export function migrateFormat1Edit(storedEdit, photo, manualPaths = []) {
    const edit = completeEdit(storedEdit);
    if (isEqual(edit, DEFAULT_EDIT)) {
        return { ...DEFAULT_EDIT, params: getInitialParams(photo) };
    }
    const presetBlend = edit.presetBlend && {
        base: mergeParams(edit.params, edit.presetBlend.base),
        target: edit.presetBlend.target,
        manualPaths,
    };
    return { ...edit, presetBlend, renderingVersion: 1 };
}

/** Returns the migrated edit at each cursor position of a format 1 stack. */
function listMigratedEdits(stack, photo) {
    const revertStep = (edit, step) => mergeEdit(edit, { ...step.stateBefore, params: step.before });
    let storedEdit = stack.steps.slice(0, stack.cursor).reduceRight(revertStep, completeEdit(stack));
    let manualPaths = [];
    const edits = [migrateFormat1Edit(storedEdit, photo)];
    for (const { kind, after, stateAfter } of stack.steps) {
        if (stateAfter?.presetId !== undefined) {
            manualPaths = [];
        } else if (kind !== 'preset') {
            manualPaths = union(manualPaths, listParamPaths(after));
        }
        storedEdit = mergeEdit(storedEdit, { ...stateAfter, params: after });
        edits.push(migrateFormat1Edit(storedEdit, photo, manualPaths));
    }
    return edits;
}

export function migrateFormat1Stack(stack, photo) {
    const edits = listMigratedEdits(stack, photo);
    const steps = stack.steps.map(({ id, kind, note }, index) => ({
        id,
        kind,
        note,
        ...diffEdits(edits[index], edits[index + 1]),
    }));
    return { ...stack, ...edits[stack.cursor], steps, formatVersion: 2 };
}
