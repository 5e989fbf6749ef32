// Encodes the big-endian TIFF structure that holds EXIF. A directory is a list of `[tag, type, value]` fields.
import castArray from 'lodash/castArray';
import sortBy from 'lodash/sortBy';
import { concatBytes, encodeText, encodeUint16, encodeUint32, padBytes } from '../../utilities/bytes';

const HEADER_LENGTH = 8;
const ENTRY_LENGTH = 12;
const INLINE_VALUE_LENGTH = 4;
const MAX_INT32 = 2 ** 31 - 1;
const FRACTION_TOLERANCE = 1e-9;
// Keeps the EXIF block within the 64 kB of one JPEG segment.
const MAX_TEXT_LENGTH = 1000;

/** Returns `[numerator, denominator]` by continued fractions, which recovers 1/250 from 0.004. */
function approximateFraction(value) {
    const magnitude = Math.min(Math.abs(value), MAX_INT32);
    let [previous, current] = [
        [1, 0],
        [Math.floor(magnitude), 1],
    ];
    let remainder = magnitude % 1;
    while (Math.abs(current[0] / current[1] - magnitude) > magnitude * FRACTION_TOLERANCE) {
        const term = Math.floor(1 / remainder);
        const next = [term * current[0] + previous[0], term * current[1] + previous[1]];
        if (!next.every((part) => part <= MAX_INT32)) {
            break;
        }
        [previous, current] = [current, next];
        remainder = (1 / remainder) % 1;
    }
    return [Math.sign(value) * current[0], current[1]];
}

function encodeFractions(value) {
    return encodeUint32(...castArray(value).flatMap(approximateFraction));
}

const FIELD_TYPES = {
    byte: { code: 1, length: 1, encode: (values) => values },
    text: { code: 2, length: 1, encode: (text) => encodeText(`${text.slice(0, MAX_TEXT_LENGTH)}\0`) },
    short: { code: 3, length: 2, encode: (value) => encodeUint16(Math.min(Math.round(value), 0xffff)) },
    long: { code: 4, length: 4, encode: encodeUint32 },
    rational: { code: 5, length: 8, encode: encodeFractions },
    opaque: { code: 7, length: 1, encode: (values) => values },
    signedRational: { code: 10, length: 8, encode: encodeFractions },
};

function encodeEntry(tag, type, count, inlineValue) {
    return concatBytes([
        encodeUint16(tag, FIELD_TYPES[type].code),
        encodeUint32(count),
        padBytes(inlineValue, INLINE_VALUE_LENGTH),
    ]);
}

/** Encodes the entries of a directory that starts at `offset`, followed by the values and directories they point to. */
function encodeDirectory(fields, offset) {
    const presentFields = sortBy(
        fields.filter(([, , value]) => value != null),
        ([tag]) => tag,
    );
    const blocks = [];
    let nextOffset = offset + 2 + presentFields.length * ENTRY_LENGTH + 4;

    function appendBlock(bytes) {
        const pointer = encodeUint32(nextOffset);
        blocks.push(padBytes(bytes, 2));
        nextOffset += blocks.at(-1).length;
        return pointer;
    }

    const entries = presentFields.map(([tag, type, value]) => {
        if (type === 'directory') {
            return encodeEntry(tag, 'long', 1, appendBlock(encodeDirectory(value, nextOffset)));
        }
        const bytes = FIELD_TYPES[type].encode(value);
        const count = bytes.length / FIELD_TYPES[type].length;
        return encodeEntry(tag, type, count, bytes.length <= INLINE_VALUE_LENGTH ? bytes : appendBlock(bytes));
    });
    return concatBytes([encodeUint16(entries.length), ...entries, encodeUint32(0), ...blocks]);
}

/** A field's type is a key of FIELD_TYPES or 'directory'. A field whose value is null or undefined is left out. */
export function encodeTiff(fields) {
    return concatBytes([encodeText('MM\0*'), encodeUint32(HEADER_LENGTH), encodeDirectory(fields, HEADER_LENGTH)]);
}
