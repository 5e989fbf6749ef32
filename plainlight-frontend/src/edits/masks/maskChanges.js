// Each function returns a new list of masks that shares what it leaves alone, so an undo step stores only the change.
import { findExceededMaskLimit, getNextMaskId, MASK_COMPONENT_TYPES, MASK_LIMITS } from 'plainlight-params';

const LIMIT_MESSAGES = {
    maskCount: `A photo can have ${MASK_LIMITS.maskCount} masks. Delete one to add another.`,
    componentCount: `A photo's masks can have ${MASK_LIMITS.componentCount} parts. Remove one to add another.`,
    brushAndAreaCount: `A photo can have ${MASK_LIMITS.brushAndAreaCount} Brush or Area parts. Remove one to add another.`,
    strokeCount: `A photo can have ${MASK_LIMITS.strokeCount} brush strokes. Undo some, or remove a Brush.`,
};

/** Returns the message that says which limit `masks` exceeds, or undefined. */
export function getMaskLimitMessage(masks) {
    return LIMIT_MESSAGES[findExceededMaskLimit(masks)];
}

/** "Sky", "Sky 2", "Sky 3". */
function createUniqueName(masks, requestedName) {
    const baseName = [...requestedName.replace(/ \d$/, '')]
        .slice(0, MASK_LIMITS.nameLength - 2)
        .join('')
        .trim();
    let name = requestedName;
    for (let suffix = 2; masks.some((mask) => mask.name === name); suffix++) {
        name = `${baseName} ${suffix}`;
    }
    return name;
}

/** Appends a copy of `mask` with a new id and a name of its own. */
export function appendMask(masks, mask) {
    return [...masks, { ...mask, id: getNextMaskId(masks), name: createUniqueName(masks, mask.name) }];
}

/** Appends a mask of the one `component`, with no adjustment yet. */
export function createMask(masks, component) {
    const name = MASK_COMPONENT_TYPES[component.type];
    return appendMask(masks, { name, hidden: false, invert: false, params: {}, components: [component] });
}

export function updateMask(masks, id, fields) {
    return masks.map((mask) => (mask.id === id ? { ...mask, ...fields } : mask));
}

/** Returns the fields of `mask` that change when its param at `path` is set. A param at 0 is left out. */
export function getParamFields(mask, path, value) {
    const entries = Object.entries({ ...mask.params, [path]: value });
    return { params: Object.fromEntries(entries.filter(([, entryValue]) => entryValue !== 0)) };
}

/** Returns the fields of `mask` that change when its component at `index` gets `componentFields`. */
export function getComponentFields(mask, index, componentFields) {
    const components = mask.components.map((component, otherIndex) =>
        otherIndex === index ? { ...component, ...componentFields } : component,
    );
    return { components };
}

/** Returns the fields of `mask` that change when its component at `index` is removed. */
export function getRemovalFields(mask, index) {
    const [first, ...others] = mask.components.filter((_, otherIndex) => otherIndex !== index);
    return { components: [{ ...first, mode: 'add' }, ...others] };
}
