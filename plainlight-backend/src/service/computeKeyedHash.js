import { createHmac } from 'node:crypto';

/** Hashes `values` with `secret`, because an unkeyed hash of a six-digit code or a phone number is easily reversed. */
export function computeKeyedHash(secret, ...values) {
    return createHmac('sha256', secret).update(JSON.stringify(values)).digest('base64url');
}
