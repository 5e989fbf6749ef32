import mapValues from 'lodash/mapValues.js';
import {
    CURVE_LIMITS,
    DEFAULT_PARAMS,
    MASK_PARAM_PATHS,
    MAX_PLAN_MASK_COUNT,
    pickParams,
    PLAN_PARAM_PATHS,
    PLAN_REGION_TYPES,
} from 'plainlight-params';

function defineObject(properties, required = Object.keys(properties)) {
    return { type: 'object', properties, required, additionalProperties: false };
}

const NUMBER = { type: 'number' };
const POINT = defineObject({ x: NUMBER, y: NUMBER });
const CURVE = {
    type: 'array',
    items: { type: 'array', items: { type: 'integer' }, minItems: 2, maxItems: 2 },
    minItems: CURVE_LIMITS.minPointCount,
    maxItems: CURVE_LIMITS.maxPointCount,
};
const REGION_FIELDS = {
    sky: {},
    area: { points: { type: 'array', items: POINT, minItems: 1, maxItems: 4 } },
    radial: { center: POINT, radiusX: NUMBER, radiusY: NUMBER },
    linear: { from: POINT, to: POINT },
    luminance: { min: NUMBER, max: NUMBER },
};

function defineParams(defaultValue) {
    if (typeof defaultValue === 'number') {
        return NUMBER;
    }
    return Array.isArray(defaultValue) ? CURVE : defineObject(mapValues(defaultValue, defineParams), []);
}

function defineRegion(type) {
    const requiredFields = { type: { type: 'string', enum: [type] }, ...REGION_FIELDS[type] };
    return defineObject({ ...requiredFields, invert: { type: 'boolean' } }, Object.keys(requiredFields));
}

const MASK = defineObject(
    {
        name: { type: 'string' },
        region: { anyOf: PLAN_REGION_TYPES.map(defineRegion) },
        params: defineParams(pickParams(DEFAULT_PARAMS, MASK_PARAM_PATHS)),
    },
    ['name', 'params'],
);
const PLAN = defineParams(pickParams(DEFAULT_PARAMS, PLAN_PARAM_PATHS));

/** Returns the JSON Schema of the model's reply. It has no `$ref` and no tuple, which some model servers reject. */
export function buildReplySchema({ allowsMasks }) {
    return defineObject({
        contentChangeRequested: { type: 'boolean' },
        rationale: { type: 'string' },
        plan: PLAN,
        ...(allowsMasks && { masks: { type: 'array', items: MASK, maxItems: MAX_PLAN_MASK_COUNT } }),
    });
}
