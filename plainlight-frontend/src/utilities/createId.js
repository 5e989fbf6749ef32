import { v7 as createUuidV7 } from 'uuid';

// Ids are not secrets, so Math.random replaces the `crypto` global that Hermes lacks.
const createRandomBytes = () => Uint8Array.from({ length: 16 }, () => Math.random() * 256);

/** Returns a time-ordered UUID. */
export function createId() {
    return createUuidV7({ random: createRandomBytes() });
}

/** The first 12 hexadecimal digits are the time in milliseconds. */
function getIdTime(id) {
    return Number.parseInt(id.replace('-', '').slice(0, 12), 16) || 0;
}

/** Returns an id that sorts after `previousId`, which may be empty, whatever the clock shows. */
export function createIdAfter(previousId) {
    return createUuidV7({ random: createRandomBytes(), msecs: Math.max(Date.now(), getIdTime(previousId) + 1) });
}

/** Returns an id of the millisecond before that of `nextId`. */
export function createIdBefore(nextId) {
    return createUuidV7({ random: createRandomBytes(), msecs: getIdTime(nextId) - 1 });
}
