import times from 'lodash/times';
import { createView, hasText } from '../../../utilities/bytes';
import { assertWithinFile } from '../fileErrors';

export const ENTRY_LENGTH = 12;
// The longest lists in a photo are a 16-bit linearization table and the offsets of one-row strips.
const MAX_NUMBER_COUNT = 2 ** 16;

// By field type: the byte count of a value, and the DataView method that reads it or each half of its fraction.
const FIELD_TYPES = {
    1: { valueLength: 1, method: 'getUint8' },
    2: { valueLength: 1, method: 'getUint8' },
    3: { valueLength: 2, method: 'getUint16' },
    4: { valueLength: 4, method: 'getUint32' },
    5: { valueLength: 8, method: 'getUint32', isFraction: true },
    6: { valueLength: 1, method: 'getInt8' },
    7: { valueLength: 1, method: 'getUint8' },
    8: { valueLength: 2, method: 'getInt16' },
    9: { valueLength: 4, method: 'getInt32' },
    10: { valueLength: 8, method: 'getInt32', isFraction: true },
    11: { valueLength: 4, method: 'getFloat32' },
    12: { valueLength: 8, method: 'getFloat64' },
    13: { valueLength: 4, method: 'getUint32' },
};

export function isLittleEndian(bytes) {
    return hasText(bytes, 'II');
}

/** Opens the image file directory (IFD) at `offset`, which defaults to the first. Values are read on demand. */
export function openDirectory(bytes, offset = createView(bytes).getUint32(4, isLittleEndian(bytes))) {
    const view = createView(bytes);
    const littleEndian = isLittleEndian(bytes);
    const readUint16 = (position) => view.getUint16(position, littleEndian);
    const readUint32 = (position) => view.getUint32(position, littleEndian);

    assertWithinFile(bytes, offset + 2);
    const entryCount = readUint16(offset);
    assertWithinFile(bytes, offset + 2 + entryCount * ENTRY_LENGTH);
    const entryOffsets = times(entryCount, (index) => offset + 2 + index * ENTRY_LENGTH);

    /** As TIFF requires, an entry of an unknown type counts as missing. */
    function findEntry(tag) {
        const entryOffset = entryOffsets.find((position) => readUint16(position) === tag);
        const fieldType = entryOffset && FIELD_TYPES[readUint16(entryOffset + 2)];
        if (!fieldType) {
            return undefined;
        }
        const count = readUint32(entryOffset + 4);
        const start = count * fieldType.valueLength <= 4 ? entryOffset + 8 : readUint32(entryOffset + 8);
        const end = start + count * fieldType.valueLength;
        assertWithinFile(bytes, end);
        return { ...fieldType, entryOffset, count, start, end };
    }

    /** Returns an empty array for a missing tag. */
    function readNumbers(tag) {
        const { start, count = 0, valueLength, method, isFraction } = findEntry(tag) ?? {};
        if (count > MAX_NUMBER_COUNT) {
            throw new RangeError(`Tag ${tag} has ${count} values, more than ${MAX_NUMBER_COUNT}`);
        }
        return times(count, (index) => {
            const position = start + index * valueLength;
            const value = view[method](position, littleEndian);
            return isFraction ? value / view[method](position + 4, littleEndian) : value;
        });
    }

    /** Returns a view of the tag's value, or undefined for a missing tag. */
    function readBytes(tag) {
        const entry = findEntry(tag);
        return entry && bytes.subarray(entry.start, entry.end);
    }

    return { offset, findEntry, readBytes, readNumbers };
}
