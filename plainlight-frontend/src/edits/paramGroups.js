import uniq from 'lodash/uniq';
import { DEFAULT_PARAMS, listParamChanges, PARAM_TABLE, pickParams } from 'plainlight-params';

/** Returns the keys of PARAM_GROUPS in which `params` differs from `baseParams`. */
export function listChangedGroups(params, baseParams = DEFAULT_PARAMS) {
    return uniq(listParamChanges(baseParams, params).map(({ definition }) => definition.group));
}

export function listGroupPaths(groups) {
    return PARAM_TABLE.filter(({ group }) => groups.includes(group)).map(({ path }) => path);
}

/** Returns partial Params that hold every param of `groups`, defaults included. */
export function pickGroups(params, groups) {
    return pickParams(params, listGroupPaths(groups));
}
