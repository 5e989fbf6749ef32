import { MASK_LIMITS, MAX_PROMPT_LENGTH } from 'plainlight-params';
import { z } from 'zod';
import { QUOTA_SCHEMA } from './authSchemas.js';

const HISTOGRAM_BIN_COUNT = 64;
// Random noise, the worst case for a 1024 px JPEG at quality 70, encodes to under 1,000,000 base64 characters.
const MAX_IMAGE_LENGTH = 1_500_000;
const BASE64_JPEG_SIGNATURE = '/9j/';

export const PLAN_BODY_LIMIT_BYTES = 2 * MAX_IMAGE_LENGTH + 32_000;

// `z.base64()` takes several times as long over an image.
function isBase64(text) {
    return Buffer.from(text, 'base64').toString('base64') === text;
}

const jpegSchema = z
    .string()
    .max(MAX_IMAGE_LENGTH)
    .startsWith(BASE64_JPEG_SIGNATURE, 'Expected a JPEG')
    .refine(isBase64, 'Expected base64')
    .meta({ contentEncoding: 'base64' });
const binCountsSchema = z.array(z.number().nonnegative()).length(HISTOGRAM_BIN_COUNT);
// The keys and ranges of params and regions are enforced by the sanitizers of plainlight-params.
const paramsSchema = z.record(z.string(), z.unknown());
const maskSchema = z.object({
    name: z.string(),
    region: z.looseObject({ type: z.string() }).optional(),
    params: paramsSchema,
});
const promptSchema = z.string().trim().max(MAX_PROMPT_LENGTH);

const photoSchema = z.object({
    requestId: z.uuid().optional(),
    params: paramsSchema,
    histogram: z.object({ r: binCountsSchema, g: binCountsSchema, b: binCountsSchema, luma: binCountsSchema }),
    image: jpegSchema,
});

export const PLAN_REQUEST_SCHEMA = z.discriminatedUnion('kind', [
    photoSchema.extend({
        kind: z.literal('describe'),
        prompt: promptSchema.min(1),
        masks: z.array(maskSchema).max(MASK_LIMITS.maskCount).optional(),
    }),
    photoSchema.extend({ kind: z.literal('imitate'), prompt: promptSchema.optional(), reference: jpegSchema }),
]);

export const PLAN_RESPONSE_SCHEMA = z.object({
    plan: paramsSchema,
    masks: z.array(maskSchema).optional(),
    rationale: z.string(),
    ...QUOTA_SCHEMA.shape,
});
