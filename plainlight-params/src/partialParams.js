import get from 'lodash/get.js';
import isEqual from 'lodash/isEqual.js';
import { buildParams, PARAM_TABLE } from './paramTable.js';

/** Returns complete Params: `partial` where it names a value, `base` elsewhere. A curve is replaced whole. */
export function mergeParams(base, partial) {
    return buildParams(PARAM_TABLE.map(({ path }) => [path, get(partial, path) ?? get(base, path)]));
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
