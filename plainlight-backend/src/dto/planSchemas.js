import { MAX_PROMPT_LENGTH } from 'plainlight-params';
import { z } from 'zod';
import { QUOTA_SCHEMA } from './quotaSchema.js';

const HISTOGRAM_BIN_COUNT = 64;
// Random noise, the worst case for a 1024 px JPEG at quality 70, encodes to under 1,000,000 base64 characters.
const MAX_IMAGE_LENGTH = 1_500_000;
const BASE64_JPEG_SIGNATURE = '/9j/';

export const PLAN_BODY_LIMIT_BYTES = 2 * MAX_IMAGE_LENGTH + 32_000;

// Reused, because allocating a buffer for each image costs more than decoding it.
const decodeBuffer = Buffer.alloc(MAX_IMAGE_LENGTH);

// Decoding skips invalid characters, which shortens its output. A regular expression over an image is much slower.
function isBase64(text) {
    return decodeBuffer.write(text, 'base64') === Buffer.byteLength(text, 'base64') && text.length % 4 === 0;
}

const jpegSchema = z
    .string()
    .max(MAX_IMAGE_LENGTH)
    .startsWith(BASE64_JPEG_SIGNATURE, 'Expected a JPEG')
    .refine(isBase64, 'Expected base64');
const binCountsSchema = z.array(z.number().nonnegative()).length(HISTOGRAM_BIN_COUNT);
// The ranges and keys of Params are enforced by `sanitizeParams`.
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
