import { MAX_ADDRESS_LENGTH, SIGN_IN_CODE_PATTERN } from 'plainlight-params';
import { z } from 'zod';

export const CODE_REQUEST_SCHEMA = z.object({ address: z.string().max(MAX_ADDRESS_LENGTH) });

export const LOGIN_REQUEST_SCHEMA = CODE_REQUEST_SCHEMA.extend({ code: z.string().regex(SIGN_IN_CODE_PATTERN) });

export const QUOTA_SCHEMA = z.object({ quotaLimit: z.int(), quotaUsed: z.int(), resetAt: z.iso.datetime() });

export const SESSION_SCHEMA = z.object({
    userId: z.uuid(),
    token: z.string(),
    isMember: z.boolean(),
    ...QUOTA_SCHEMA.shape,
});
