// What an AI plan may hold. A plan mask is `{name, region?, params}`, where `region` is one mask component. With a
// region it is a new mask; without one it gives new values to the current mask of that name.
import isEmpty from 'lodash/isEmpty.js';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import uniqBy from 'lodash/uniqBy.js';
import { MASK_COMPONENT_TYPES, MASK_PARAM_PATHS, sanitizeMaskComponent, sanitizeMaskName } from './maskRules.js';
import { PARAM_TABLE } from './paramTable.js';
import { listParamPaths, pickParams } from './partialParams.js';
import { sanitizeParams } from './sanitizeParams.js';

export const PLAN_PARAM_PATHS = PARAM_TABLE.filter(({ isSuggestible }) => isSuggestible).map(({ path }) => path);
export const PLAN_REGION_TYPES = ['sky', 'area', 'radial', 'linear', 'luminance'];
export const MAX_PLAN_MASK_COUNT = 3;

/** Turns untrusted input into partial Params that hold only what the model may set. */
export function sanitizePlanParams(input) {
    const params = sanitizeParams(input);
    const paths = listParamPaths(params).filter((path) => PLAN_PARAM_PATHS.includes(path));
    return pickParams(params, paths);
}

function isEmptyRegion({ type, points, from, to, min, max }) {
    return (
        (type === 'area' && points.length === 0) ||
        (type === 'linear' && from.x === to.x && from.y === to.y) ||
        (type === 'luminance' && min >= max)
    );
}

function sanitizeRegion(input) {
    const component = PLAN_REGION_TYPES.includes(input?.type) ? sanitizeMaskComponent(input) : undefined;
    return component && !isEmptyRegion(component) ? omit(component, 'mode') : undefined;
}

/** Turns untrusted input into the fields of one plan mask. An unusable region is left out. */
export function sanitizePlanMask(input) {
    return {
        name: sanitizeMaskName(input?.name),
        region: sanitizeRegion(input?.region),
        params: pick(sanitizePlanParams(input?.params), MASK_PARAM_PATHS),
    };
}

// A model does not always repeat a name, but a photo has only one sky.
function findCurrentMask({ name, region }, currentMasks) {
    const hasSameName = (mask) => mask.name.toLowerCase() === name.toLowerCase();
    const hasSameSky = (mask) =>
        region?.type === 'sky' && mask.region?.type === 'sky' && mask.region.invert === region.invert;
    return currentMasks.find(hasSameName) ?? currentMasks.find(hasSameSky);
}

function resolvePlanMask(planMask, currentMasks) {
    const { name, region, params } = planMask;
    const currentMask = findCurrentMask(planMask, currentMasks);
    if (currentMask) {
        return { name: currentMask.name, params };
    }
    return region && { name: name || MASK_COMPONENT_TYPES[region.type], region, params };
}

/** Turns untrusted input into the masks of a plan. `currentMasks` describes the photo's masks, as plan masks. */
export function sanitizePlanMasks(input, currentMasks) {
    const planMasks = (Array.isArray(input) ? input : [])
        .map((value) => resolvePlanMask(sanitizePlanMask(value), currentMasks))
        .filter((planMask) => !isEmpty(planMask?.params));
    return uniqBy(planMasks, ({ name }) => name.toLowerCase()).slice(0, MAX_PLAN_MASK_COUNT);
}
