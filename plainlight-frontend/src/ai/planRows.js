// A row is a part of a plan that the user can leave out: one param, or one mask. It is `{key, changes, mask?}`, and
// each of its changes is `{definition, before, after}`. A mask's row also has `isNew`, and may have a `problem`.
import get from 'lodash/get';
import maxBy from 'lodash/maxBy';
import range from 'lodash/range';
import round from 'lodash/round';
import {
    blendParams,
    buildParams,
    createCurveFunction,
    CURVE_LIMITS,
    DEFAULT_PARAMS,
    findExceededMaskLimit,
    getNextMaskId,
    listParamChanges,
    mergeParams,
    sanitizeMasks,
    sanitizePlanMasks,
} from 'plainlight-params';
import { describeMasks } from './planMasks';

const CURVE_PROBE_LEVELS = [...range(0, CURVE_LIMITS.maxLevel, 16), CURVE_LIMITS.maxLevel];

function roundToStep(value, { type, step }) {
    // `|| 0` replaces -0.
    return type === 'curve' ? value : round(value, Math.round(-Math.log10(step))) || 0;
}

/** Returns `{inputLevel, before, after}`: the whole output levels of two curves where they differ most. */
export function findLargestCurveChange({ before, after }) {
    const [evaluateBefore, evaluateAfter] = [before, after].map(createCurveFunction);
    const inputLevel = maxBy(CURVE_PROBE_LEVELS, (level) => Math.abs(evaluateAfter(level) - evaluateBefore(level)));
    return { inputLevel, before: Math.round(evaluateBefore(inputLevel)), after: Math.round(evaluateAfter(inputLevel)) };
}

function isVisibleChange(change) {
    const { before, after } = change.definition.type === 'curve' ? findLargestCurveChange(change) : change;
    return roundToStep(before, change.definition) !== after;
}

/** Leaves out the changes that are smaller than a slider's step or a curve's level. */
function listVisibleChanges(params, plan) {
    return listParamChanges(params, plan)
        .map((change) => ({ ...change, after: roundToStep(change.after, change.definition) }))
        .filter(isVisibleChange);
}

function listMaskRows(edit, { masks: storedMasks, hasSky }) {
    const currentMasks = describeMasks(edit);
    const allMasks = [...edit.masks];

    function createMask({ name, region }) {
        const [mask] = sanitizeMasks([{ id: getNextMaskId(allMasks), name, components: [region] }]);
        if (region.type === 'sky' && !region.invert && hasSky === false) {
            return { mask, isNew: true, problem: 'no-sky' };
        }
        if (findExceededMaskLimit([...allMasks, mask])) {
            return { mask, isNew: true, problem: 'mask-limit' };
        }
        allMasks.push(mask);
        return { mask, isNew: true };
    }

    function findMask({ name }) {
        const { id } = currentMasks.find((mask) => mask.name === name);
        return { mask: edit.masks.find((mask) => mask.id === id), isNew: false };
    }

    // Masks may have been added or deleted since the plan was made.
    return sanitizePlanMasks(storedMasks, currentMasks).map((planMask) => {
        const target = planMask.region ? createMask(planMask) : findMask(planMask);
        const changes = listVisibleChanges(mergeParams(DEFAULT_PARAMS, target.mask.params), planMask.params);
        return { key: `masks.${planMask.name}`, changes, ...target };
    });
}

/** Returns the rows in which an answer, `{plan, masks, hasSky}`, would change `edit`. Masks come first. */
export function listPlanRows(edit, answer) {
    const maskRows = listMaskRows(edit, answer).filter(({ changes }) => changes.length > 0);
    const paramChanges = listVisibleChanges(edit.params, answer.plan);
    return [...maskRows, ...paramChanges.map((change) => ({ key: change.definition.path, changes: [change] }))];
}

function collectParams(rows) {
    return buildParams(rows.flatMap(({ changes }) => changes.map(({ definition, after }) => [definition.path, after])));
}

/** Returns `rows` with each change at `strength` percent. */
export function scalePlanRows(edit, rows, strength) {
    const photoParams = blendParams(edit.params, collectParams(rows.filter(({ mask }) => !mask)), strength);
    return rows.map((row) => {
        const params = row.mask
            ? blendParams(mergeParams(DEFAULT_PARAMS, row.mask.params), collectParams([row]), strength)
            : photoParams;
        const changes = row.changes.map(({ definition, before }) => {
            return { definition, before, after: roundToStep(get(params, definition.path), definition) };
        });
        return { ...row, changes };
    });
}

/** Returns the partial edit that applies `rows`. */
export function getPlanChanges(edit, rows) {
    const newMasks = rows.filter(({ isNew }) => isNew).map(({ mask }) => mask);
    const masks = [...edit.masks, ...newMasks].map((mask) => {
        const maskRow = rows.find((row) => row.mask === mask);
        return maskRow ? { ...mask, params: { ...mask.params, ...collectParams([maskRow]) } } : mask;
    });
    return { params: collectParams(rows.filter(({ mask }) => !mask)), masks };
}
