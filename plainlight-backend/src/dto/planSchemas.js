import { MAX_PROMPT_LENGTH } from 'plainlight-params';
import { z } from 'zod';
import { QUOTA_SCHEMA } from './quotaSchema.js';

const HISTOGRAM_BIN_COUNT = 64;
// Random noise, the worst case for a 1024 px JPEG at quality 70, encodes to under 1,000,000 base64 characters.
const MAX_IMAGE_LENGTH = 1_500_000;
// "/9j/" is the base64 form of the JPEG signature, FF D8 FF.
const BASE64_JPEG_PATTERN = /^\/9j\/[A-Za-z0-9+/]+={0,2}$/;

export const PLAN_BODY_LIMIT_BYTES = 2 * MAX_IMAGE_LENGTH + 32_000;

const jpegSchema = z.string().max(MAX_IMAGE_LENGTH).regex(BASE64_JPEG_PATTERN, 'Expected a base64 JPEG');
const binCountsSchema = z.array(z.number().nonnegative()).length(HISTOGRAM_BIN_COUNT);
// The ranges and keys of Params are enforced by `sanitizePlan`.
const paramsSchema = z.record(z.string(), z.unknown());
const promptSchema = z.string().trim().max(MAX_PROMPT_LENGTH);

const photoSchema = z.object({
    params: paramsSchema,
    histogram: z.object({ r: binCountsSchema, g: binCountsSchema, b: binCountsSchema, luma: binCountsSchema }),
    image: jpegSchema,
});

export const PLAN_REQUEST_SCHEMA = z.discriminatedUnion('kind', [
    photoSchema.extend({ kind: z.literal('describe'), prompt: promptSchema.min(1) }),
    photoSchema.extend({ kind: z.literal('imitate'), prompt: promptSchema.optional(), reference: jpegSchema }),
]);

export const PLAN_RESPONSE_SCHEMA = z.object({ plan: paramsSchema, rationale: z.string(), ...QUOTA_SCHEMA.shape });
