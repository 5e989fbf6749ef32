import { v7 as createUuidV7 } from 'uuid';

/** Returns a time-ordered UUID. Ids are not secrets, so Math.random replaces the `crypto` global that Hermes lacks. */
export function createId() {
    return createUuidV7({ random: Uint8Array.from({ length: 16 }, () => Math.random() * 256) });
}
