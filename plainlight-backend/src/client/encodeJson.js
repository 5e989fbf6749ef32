import { randomUUID } from 'node:crypto';

// Random, so that no text of a user can equal it.
const PLACEHOLDER = randomUUID();

/** A string value for `encodeJson`: the concatenation of `parts`, which are ASCII and need no escaping. */
export class VerbatimString {
    constructor(...parts) {
        this.parts = parts;
    }
}

function encodeVerbatimPart(part) {
    const bytes = Buffer.from(part, 'latin1');
    if (bytes.includes('"') || bytes.includes('\\')) {
        throw new TypeError('A part of a VerbatimString contains a quote or a backslash');
    }
    return bytes;
}

/**
 * Returns the JSON of `value` as a list of buffers. A VerbatimString is copied once, whereas `JSON.stringify` and
 * UTF-8 encoding scan and copy a string several times, which is slow for a base64 image.
 */
export function encodeJson(value) {
    const verbatimBuffers = [];
    const json = JSON.stringify(value, (key, member) => {
        if (member instanceof VerbatimString) {
            verbatimBuffers.push(member.parts.map(encodeVerbatimPart));
            return PLACEHOLDER;
        }
        return member;
    });
    return json.split(PLACEHOLDER).flatMap((text, index) => [Buffer.from(text), ...(verbatimBuffers[index] ?? [])]);
}
