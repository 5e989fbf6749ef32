// A patch is a reversible change to a JSON value. `{path, before, after}` replaces the value at `path`. With `index`,
// `before` and `after` are runs of items, and one replaces the other at that index of the array at `path`.
// An undo step holds patches, so that adding a brush stroke stores that stroke and none of the earlier ones.
import isEqual from 'lodash/isEqual';
import isPlainObject from 'lodash/isPlainObject';
import omit from 'lodash/omit';
import union from 'lodash/union';

function createArrayPatches(before, after, path) {
    if (before.length === after.length) {
        return before.flatMap((item, index) => createPatches(item, after[index], [...path, index]));
    }
    const sharedLength = Math.min(before.length, after.length);
    let prefixLength = 0;
    while (prefixLength < sharedLength && isEqual(before[prefixLength], after[prefixLength])) {
        prefixLength++;
    }
    let suffixLength = 0;
    while (
        prefixLength + suffixLength < sharedLength &&
        isEqual(before.at(-1 - suffixLength), after.at(-1 - suffixLength))
    ) {
        suffixLength++;
    }
    const getChangedItems = (items) => items.slice(prefixLength, items.length - suffixLength);
    return [{ path, index: prefixLength, before: getChangedItems(before), after: getChangedItems(after) }];
}

/** Returns the patches that turn `before` into `after`. It does not descend into a value that both share. */
export function createPatches(before, after, path = []) {
    if (before === after) {
        return [];
    }
    if (Array.isArray(before) && Array.isArray(after)) {
        return createArrayPatches(before, after, path);
    }
    if (isPlainObject(before) && isPlainObject(after)) {
        const keys = union(Object.keys(before), Object.keys(after));
        return keys.flatMap((key) => createPatches(before[key], after[key], [...path, key]));
    }
    return [{ path, before, after }];
}

function applyPatch(value, { path, index, before, after }) {
    if (path.length === 0) {
        return index === undefined
            ? after
            : [...value.slice(0, index), ...after, ...value.slice(index + before.length)];
    }
    const [key, ...childPath] = path;
    const child = applyPatch(value[key], { path: childPath, index, before, after });
    if (Array.isArray(value)) {
        return value.map((item, itemIndex) => (itemIndex === key ? child : item));
    }
    return child === undefined ? omit(value, key) : { ...value, [key]: child };
}

/** Returns a copy of `value` that shares everything that `patches` leave alone. */
export function applyPatches(value, patches) {
    return patches.reduce(applyPatch, value);
}

export function revertPatches(value, patches) {
    const inversePatches = patches.map((patch) => ({ ...patch, before: patch.after, after: patch.before }));
    return applyPatches(value, inversePatches);
}
