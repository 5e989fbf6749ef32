// A lossless JPEG encoder that follows ITU-T T.81 bit by bit, and shares no code with the app's decoder.
import chunk from 'lodash/chunk';
import range from 'lodash/range';
import { encodeUint16 } from '../src/utilities/bytes';

const PREDICTORS = {
    1: (left) => left,
    2: (left, above) => above,
    3: (left, above, corner) => corner,
    4: (left, above, corner) => left + above - corner,
    5: (left, above, corner) => left + ((above - corner) >> 1),
    6: (left, above, corner) => above + ((left - corner) >> 1),
    7: (left, above) => (left + above) >> 1,
};
// Three codes of two bits, and then one of each length up to 16.
const CODES = ['00', '01', '10', ...range(3, 17).map((length) => '0'.padStart(length, '1'))];
const COUNTS_BY_LENGTH = range(1, 17).map((length) => CODES.filter((code) => code.length === length).length);

export function formatBits(value, bitCount) {
    return bitCount === 0 ? '' : value.toString(2).padStart(bitCount, '0');
}

/** Pads the last byte with `paddingBit`. */
export function parseBitString(bits, paddingBit = '0') {
    return bits.match(/.{1,8}/g).map((byte) => parseInt(byte.padEnd(8, paddingBit), 2));
}

/** Returns the categories in the order of CODES, with those of sensor noise first. Each component's order differs. */
function listCategories(component) {
    return [...range(3).map((index) => 4 + ((index + component) % 3)), 3, 7, 2, 1, 0, ...range(8, 17)];
}

function encodeDifference(wrappedDifference, component) {
    const difference = (wrappedDifference << 16) >> 16;
    const category = 32 - Math.clz32(Math.abs(difference));
    const bits = difference < 0 ? difference + 2 ** category - 1 : difference;
    return CODES[listCategories(component).indexOf(category)] + formatBits(bits, category % 16);
}

function encodeInterval(rows, { componentCount, precision, predictor }) {
    function predictSample(row, index) {
        if (index < componentCount) {
            return row === 0 ? 2 ** (precision - 1) : rows[row - 1][index];
        }
        const left = rows[row][index - componentCount];
        return row === 0
            ? left
            : PREDICTORS[predictor](left, rows[row - 1][index], rows[row - 1][index - componentCount]);
    }
    const codes = rows.flatMap((samples, row) =>
        samples.map((sample, index) => encodeDifference(sample - predictSample(row, index), index % componentCount)),
    );
    return parseBitString(codes.join(''), '1').flatMap((byte) => (byte === 0xff ? [0xff, 0] : [byte]));
}

function encodeSegment(marker, payload) {
    return [0xff, marker, ...encodeUint16(payload.length + 2), ...payload];
}

/** `rows` are arrays of interleaved samples. */
export function encodeLosslessJpeg(rows, { componentCount = 1, precision = 16, predictor = 1, intervalRowCount }) {
    const width = rows[0].length / componentCount;
    const components = range(componentCount);
    const intervals = chunk(rows, intervalRowCount ?? rows.length).flatMap((intervalRows, index) => [
        ...(index > 0 ? [0xff, 0xd0 + ((index - 1) % 8)] : []),
        ...encodeInterval(intervalRows, { componentCount, precision, predictor }),
    ]);
    const frame = [precision, ...encodeUint16(rows.length, width), componentCount];
    const tables = components.flatMap((id) => [id, ...COUNTS_BY_LENGTH, ...listCategories(id)]);
    return Uint8Array.from([
        ...[0xff, 0xd8],
        ...encodeSegment(0xc3, [...frame, ...components.flatMap((id) => [id, 0x11, 0])]),
        ...encodeSegment(0xc4, tables),
        ...(intervalRowCount ? encodeSegment(0xdd, encodeUint16(intervalRowCount * width)) : []),
        ...encodeSegment(0xda, [componentCount, ...components.flatMap((id) => [id, id << 4]), predictor, 0, 0]),
        ...intervals,
        ...[0xff, 0xd9],
    ]);
}
