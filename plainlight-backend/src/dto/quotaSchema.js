import { z } from 'zod';

export const QUOTA_SCHEMA = z.object({ quotaLimit: z.int(), quotaUsed: z.int(), resetAt: z.iso.datetime() });
