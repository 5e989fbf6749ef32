import mapValues from 'lodash/mapValues.js';
import { CURVE_LIMITS, DEFAULT_PARAMS } from 'plainlight-params';

const CURVE_SCHEMA = {
    type: 'array',
    items: { type: 'array', items: { type: 'integer' }, minItems: 2, maxItems: 2 },
    minItems: CURVE_LIMITS.minPointCount,
    maxItems: CURVE_LIMITS.maxPointCount,
};

function buildSchema(defaultValue) {
    if (typeof defaultValue === 'number') {
        return { type: 'number' };
    }
    if (Array.isArray(defaultValue)) {
        return CURVE_SCHEMA;
    }
    return { type: 'object', properties: mapValues(defaultValue, buildSchema), additionalProperties: false };
}

/** The JSON Schema of the model's reply. It has no `$ref` and no tuple, which some model servers reject. */
export const REPLY_SCHEMA = {
    type: 'object',
    properties: {
        contentChangeRequested: { type: 'boolean' },
        rationale: { type: 'string' },
        plan: buildSchema(DEFAULT_PARAMS),
    },
    required: ['contentChangeRequested', 'rationale', 'plan'],
    additionalProperties: false,
};
