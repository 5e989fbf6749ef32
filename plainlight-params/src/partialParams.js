import get from 'lodash/get.js';
import isEqual from 'lodash/isEqual.js';
import isPlainObject from 'lodash/isPlainObject.js';
import mapValues from 'lodash/mapValues.js';
import { buildParams, PARAM_TABLE } from './paramTable.js';

/**
 * Returns the complete Params `base` with the values that `partial` names. A curve is replaced whole. A group that
 * `partial` omits is shared with `base`, because a drag merges on every frame.
 */
export function mergeParams(base, partial) {
    return mapValues(base, (baseValue, key) => {
        const value = partial?.[key] ?? baseValue;
        return value !== baseValue && isPlainObject(baseValue) ? mergeParams(baseValue, value) : value;
    });
}

/** Returns the paths that `partial` names, in table order. */
export function listParamPaths(partial) {
    return PARAM_TABLE.map(({ path }) => path).filter((path) => get(partial, path) !== undefined);
}

/** Returns partial Params that hold only `paths`. */
export function pickParams(params, paths) {
    return buildParams(paths.map((path) => [path, get(params, path)]));
}

/** Returns `{definition, before, after}` for each value in `partial` that differs from `base`. */
export function listParamChanges(base, partial) {
    return PARAM_TABLE.map((definition) => ({
        definition,
        before: get(base, definition.path),
        after: get(partial, definition.path),
    })).filter(({ before, after }) => after !== undefined && !isEqual(before, after));
}

/** Returns the differing values as two partial Params, `{before, after}`. */
export function diffParams(before, after) {
    const paths = listParamChanges(before, after).map(({ definition }) => definition.path);
    return { before: pickParams(before, paths), after: pickParams(after, paths) };
}
