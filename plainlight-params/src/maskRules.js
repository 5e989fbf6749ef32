// A mask is `{id, name, hidden, invert, params, components}`. Its components say where its partial `params` are added
// to the photo's. A point is `{x, y}` in fractions of the upright photo, before perspective, flip, rotation and crop.
import clamp from 'lodash/clamp.js';
import mapValues from 'lodash/mapValues.js';
import pick from 'lodash/pick.js';
import sumBy from 'lodash/sumBy.js';
import { sanitizeParams } from './sanitizeParams.js';

export const MASK_PARAM_PATHS = [
    'exposure',
    'contrast',
    'highlights',
    'shadows',
    'whites',
    'blacks',
    'temperature',
    'tint',
    'saturation',
    'texture',
    'clarity',
    'dehaze',
];
export const MASK_MODES = { add: 'Add', subtract: 'Subtract', intersect: 'Intersect' };

/** The first four hold for a whole photo. Each component takes GPU uniforms, and each brush or area a texture unit. */
export const MASK_LIMITS = {
    maskCount: 8,
    componentCount: 24,
    brushAndAreaCount: 8,
    strokeCount: 500,
    strokePointCount: 1000,
    areaPointCount: 12,
    colorPointCount: 5,
    nameLength: 30,
};

// Each `create…Sanitizer` returns a function from untrusted input to a valid value, or to undefined if there is none.
function createNumberSanitizer(min, max, defaultValue) {
    return (value) => (Number.isFinite(value) ? clamp(value, min, max) : defaultValue);
}

function createObjectSanitizer(fieldSanitizers) {
    return (value) => {
        const fields = mapValues(fieldSanitizers, (sanitizeField, key) => sanitizeField(value?.[key]));
        return Object.values(fields).includes(undefined) ? undefined : fields;
    };
}

function createListSanitizer(sanitizeItem, maxLength) {
    return (value) => (Array.isArray(value) ? value.slice(0, maxLength).map(sanitizeItem).filter(Boolean) : undefined);
}

function createPointSanitizer(min, max) {
    return createObjectSanitizer({ x: createNumberSanitizer(min, max), y: createNumberSanitizer(min, max) });
}

function sanitizeFlag(value) {
    return value === true;
}

const sanitizePhotoPoint = createPointSanitizer(0, 1);
// Gradients and strokes may extend past the photo.
const sanitizeShapePoint = createPointSanitizer(-1, 2);
const sanitizeStroke = createObjectSanitizer({
    points: createListSanitizer(sanitizeShapePoint, MASK_LIMITS.strokePointCount),
    radius: createNumberSanitizer(0.001, 0.5),
    feather: createNumberSanitizer(0, 100, 50),
    erase: sanitizeFlag,
});

function defineComponent(label, fieldSanitizers) {
    return { label, sanitizeFields: createObjectSanitizer(fieldSanitizers) };
}

const COMPONENT_DEFINITIONS = {
    sky: defineComponent('Sky', {}),
    area: defineComponent('Area', {
        points: createListSanitizer(sanitizePhotoPoint, MASK_LIMITS.areaPointCount),
        tolerance: createNumberSanitizer(0, 100, 50),
    }),
    brush: defineComponent('Brush', { strokes: createListSanitizer(sanitizeStroke, MASK_LIMITS.strokeCount) }),
    linear: defineComponent('Linear', { from: sanitizeShapePoint, to: sanitizeShapePoint }),
    radial: defineComponent('Radial', {
        center: sanitizeShapePoint,
        radiusX: createNumberSanitizer(0.001, 10),
        radiusY: createNumberSanitizer(0.001, 10),
        angleDeg: createNumberSanitizer(-180, 180, 0),
        feather: createNumberSanitizer(0, 100, 50),
    }),
    luminance: defineComponent('Luminance', {
        min: createNumberSanitizer(0, 100),
        max: createNumberSanitizer(0, 100),
        feather: createNumberSanitizer(0, 100, 50),
    }),
    color: defineComponent('Color', {
        points: createListSanitizer(sanitizePhotoPoint, MASK_LIMITS.colorPointCount),
        tolerance: createNumberSanitizer(0, 100, 50),
    }),
};

/** The label of each component type. */
export const MASK_COMPONENT_TYPES = mapValues(COMPONENT_DEFINITIONS, 'label');

/** Returns a complete component with clamped values, or undefined if its type or a required field is unusable. */
export function sanitizeMaskComponent(value) {
    if (!Object.keys(COMPONENT_DEFINITIONS).includes(value?.type)) {
        return undefined;
    }
    const fields = COMPONENT_DEFINITIONS[value.type].sanitizeFields(value);
    const mode = Object.keys(MASK_MODES).includes(value.mode) ? value.mode : 'add';
    return fields && { type: value.type, mode, invert: sanitizeFlag(value.invert), ...fields };
}

/** Returns `name` on one line and within the length limit, or '' if it is not a string. */
export function sanitizeMaskName(name) {
    const characters = typeof name === 'string' ? Array.from(name.replace(/\s+/g, ' ').trim()) : [];
    return characters.slice(0, MASK_LIMITS.nameLength).join('').trim();
}

/** Returns an id that no mask of `masks` has. Ids are positive integers, unique within an edit. */
export function getNextMaskId(masks) {
    return Math.max(0, ...masks.map(({ id }) => id)) + 1;
}

/** Returns the key of the photo-wide limit in MASK_LIMITS that `masks` exceeds, or undefined. */
export function findExceededMaskLimit(masks) {
    const components = masks.flatMap((mask) => mask.components);
    const brushes = components.filter(({ type }) => type === 'brush');
    const counts = {
        maskCount: masks.length,
        componentCount: components.length,
        brushAndAreaCount: brushes.length + components.filter(({ type }) => type === 'area').length,
        strokeCount: sumBy(brushes, ({ strokes }) => strokes.length),
    };
    return Object.keys(counts).find((key) => counts[key] > MASK_LIMITS[key]);
}

function isUnusedId(id, masks) {
    return Number.isInteger(id) && id > 0 && id < 2 ** 31 && masks.every((mask) => mask.id !== id);
}

function sanitizeMask(value, precedingMasks) {
    const components = Array.isArray(value?.components) ? value.components.map(sanitizeMaskComponent) : [];
    // Without one of its components, a mask would adjust the wrong part of the photo.
    if (components.length === 0 || components.includes(undefined)) {
        return undefined;
    }
    return {
        id: isUnusedId(value.id, precedingMasks) ? value.id : getNextMaskId(precedingMasks),
        name: sanitizeMaskName(value.name) || MASK_COMPONENT_TYPES[components[0].type],
        hidden: sanitizeFlag(value.hidden),
        invert: sanitizeFlag(value.invert),
        params: pick(sanitizeParams(value.params), MASK_PARAM_PATHS),
        components,
    };
}

/** Turns untrusted input into complete masks. A mask that is damaged or exceeds a limit is dropped, and no other. */
export function sanitizeMasks(input) {
    const masks = [];
    for (const value of Array.isArray(input) ? input : []) {
        const mask = sanitizeMask(value, masks);
        if (mask && !findExceededMaskLimit([...masks, mask])) {
            masks.push(mask);
        }
    }
    return masks;
}

/** Returns `mask` with its params at `strength` percent. */
export function scaleMaskParams(mask, strength) {
    return { ...mask, params: mapValues(mask.params, (value) => value * (strength / 100) || 0) };
}
