import pickBy from 'lodash/pickBy.js';
import { z } from 'zod';

const httpUrl = z.url({ protocol: /^https?$/ });

function parseJson(text) {
    try {
        return JSON.parse(text);
    } catch {
        return text;
    }
}

const requestFieldsSchema = z
    .string()
    .transform(parseJson)
    .pipe(z.record(z.string(), z.json(), 'Expected a JSON object'))
    .refine((fields) => !('messages' in fields) && !fields.stream, 'It must not set messages or stream');

export const SETTINGS_SCHEMA = z.object({
    DATABASE_URL: z.string(),
    HOST: z.string(),
    PORT: z.string().pipe(z.coerce.number().int().min(0).max(65535)),
    TRUST_PROXY: z.string().optional(),
    TOKEN_SECRET: z.string().min(32),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string(),
    SMS_URL: httpUrl.optional(),
    SMS_KEY: z.string().optional(),
    SMS_FROM: z.string().optional(),
    MODEL_URL: httpUrl,
    MODEL_NAME: z.string(),
    MODEL_KEY: z.string().optional(),
    // Merged into each request to the model. A null removes that field.
    MODEL_REQUEST_FIELDS: requestFieldsSchema.optional(),
    // The app aborts a request after 30 s, upload included.
    MODEL_TIMEOUT_MS: z.coerce.number().int().min(1).max(30_000).default(28_000),
    CORS_ORIGIN: z.string().optional(),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});

/** Validates `environment` against `schema`, and throws an error that names each missing or invalid variable. */
export function readSettings(schema, environment) {
    const nonEmptyVariables = pickBy(environment);
    const result = schema.safeParse(nonEmptyVariables);
    if (!result.success) {
        const problems = result.error.issues.map(({ path: [name], message }) =>
            name in nonEmptyVariables ? `${name} is invalid: ${message}` : `${name} is not set`,
        );
        throw new Error(problems.join('; '));
    }
    return result.data;
}
