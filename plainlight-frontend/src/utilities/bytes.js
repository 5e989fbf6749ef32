export function createView(bytes) {
    return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function readText(bytes, offset = 0, length = bytes.length - offset) {
    return new TextDecoder().decode(bytes.subarray(offset, offset + length));
}

/** Tests for the ASCII string `text` at `offset`. */
export function hasText(bytes, text, offset = 0) {
    return readText(bytes, offset, text.length) === text;
}

/** Returns every offset at which the ASCII string `text` occurs. */
export function findTextOffsets(bytes, text) {
    const pattern = encodeText(text);
    const offsets = [];
    for (let offset = bytes.indexOf(pattern[0]); offset >= 0; offset = bytes.indexOf(pattern[0], offset + 1)) {
        if (pattern.every((byte, index) => bytes[offset + index] === byte)) {
            offsets.push(offset);
        }
    }
    return offsets;
}

export function encodeText(text) {
    return new TextEncoder().encode(text);
}

/** Encodes big-endian. */
export function encodeUint16(...values) {
    return Uint8Array.from(values.flatMap((value) => [value >>> 8, value]));
}

/** Encodes big-endian, and a negative value as two's complement. */
export function encodeUint32(...values) {
    return encodeUint16(...values.flatMap((value) => [value >>> 16, value]));
}

/** Joins byte arrays into a Uint8Array that fills its own buffer. */
export function concatBytes(parts) {
    const result = new Uint8Array(parts.reduce((total, part) => total + part.length, 0));
    let offset = 0;
    for (const part of parts) {
        result.set(part, offset);
        offset += part.length;
    }
    return result;
}

/** Appends zeros up to a multiple of `alignment` bytes. */
export function padBytes(bytes, alignment) {
    const result = new Uint8Array(Math.ceil(bytes.length / alignment) * alignment);
    result.set(bytes);
    return result;
}
