// An edit is everything that undo restores. Undo, Compare, Reset, copy and paste, drafts and thumbnails all work from
// this schema. A stored edit that lacks a field or a param counts as damaged, so a new one also needs a FORMAT_VERSION
// whose migration fills it in.
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import { DEFAULT_PARAMS, mergeParams, PARAM_GROUPS, sanitizeMasks, sanitizeParams } from 'plainlight-params';
import { z } from 'zod';
import { FULL_RECT, MAX_PERSPECTIVE, NO_PERSPECTIVE } from './geometry';

/** The engine's rendering that new edits get. An older edit keeps its own, and so keeps its look. */
export const RENDERING_VERSION = 2;

/** The labels of the parts of an edit that can be copied separately. */
export const EDIT_GROUPS = { ...PARAM_GROUPS, masks: 'Masks', crop: 'Crop' };

/** How much of an HDR photo's gain its export gets. */
export const HDR_AMOUNT = { label: 'HDR amount', min: 0, max: 200, step: 1, defaultValue: 100, unit: '%' };

/**
 * A missing or invalid value reads as `defaultValue`, so damage to one field loses no other. `group` is the key in
 * EDIT_GROUPS that the field is copied with, or 'preset'. `isRendered` is false for a tool's own state.
 */
function defineField(schema, defaultValue, { group, isRendered = true } = {}) {
    return schema.default(defaultValue).catch(defaultValue).meta({ group, isRendered });
}

const partialParamsSchema = z.unknown().transform((value) => sanitizeParams(value));
const paramsSchema = partialParamsSchema.transform((params) => mergeParams(DEFAULT_PARAMS, params));
const masksSchema = z.unknown().transform((value) => sanitizeMasks(value));
/** Names a stored LUT by its SHA-256, and says in percent how much of it applies. */
export const lutSchema = z.object({ id: z.string().regex(/^[0-9a-f]{64}$/), strength: z.number().min(0).max(100) });
const fractionSchema = z.number().min(0).max(1);
const perspectiveValueSchema = z.number().min(-MAX_PERSPECTIVE).max(MAX_PERSPECTIVE);

const geometryShape = {
    perspective: defineField(
        z.object({
            vertical: perspectiveValueSchema.default(0),
            horizontal: perspectiveValueSchema.default(0),
            focal35Mm: z.number().positive().default(NO_PERSPECTIVE.focal35Mm),
        }),
        NO_PERSPECTIVE,
        { group: 'crop' },
    ),
    flipH: defineField(z.boolean(), false, { group: 'crop' }),
    rotationDeg: defineField(z.number(), 0, { group: 'crop' }),
    cropRect: defineField(
        z.object({ x: fractionSchema, y: fractionSchema, w: fractionSchema.positive(), h: fractionSchema.positive() }),
        FULL_RECT,
        { group: 'crop' },
    ),
};

export const editSchema = z.object({
    renderingVersion: defineField(z.int().min(1).max(RENDERING_VERSION), RENDERING_VERSION),
    params: defineField(paramsSchema, DEFAULT_PARAMS),
    masks: defineField(masksSchema, [], { group: 'masks' }),
    hdrAmount: defineField(z.number().min(HDR_AMOUNT.min).max(HDR_AMOUNT.max), HDR_AMOUNT.defaultValue, {
        group: 'light',
    }),
    ...geometryShape,
    // The geometry in which the user last chose the crop, while tilt or perspective differ from it.
    cropBase: defineField(z.object(geometryShape).nullable(), null, { group: 'crop', isRendered: false }),
    lut: defineField(lutSchema.nullable(), null, { group: 'preset' }),
    presetId: defineField(z.string().nullable(), null, { group: 'preset', isRendered: false }),
    filterStrength: defineField(z.number().min(0).max(100), 100, { group: 'preset', isRendered: false }),
    // The Params at strength 0 and 100, those that the user has set since, and the preset's masks and LUT.
    // It outlives a deleted preset.
    presetBlend: defineField(
        z
            .object({
                base: paramsSchema,
                target: partialParamsSchema,
                manualPaths: z.array(z.string()),
                masks: masksSchema.optional(),
                lut: lutSchema.optional(),
            })
            .nullable(),
        null,
        { group: 'preset', isRendered: false },
    ),
});

const FIELD_METADATA = mapValues(editSchema.shape, (field) => field.meta());

export const EDIT_KEYS = Object.keys(editSchema.shape);

/** Returns the keys of the fields for which `isIncluded({group, isRendered})` holds. */
export function listEditKeys(isIncluded) {
    return Object.keys(pickBy(FIELD_METADATA, isIncluded));
}
