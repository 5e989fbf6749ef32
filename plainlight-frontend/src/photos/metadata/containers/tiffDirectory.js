import times from 'lodash/times';
import { createView, hasText } from '../../../utilities/bytes';
import { assertWithinFile } from '../fileErrors';

const ENTRY_LENGTH = 12;
// Bytes for each value, by field type: BYTE, ASCII, SHORT, LONG, RATIONAL, UNDEFINED and IFD.
const VALUE_LENGTHS = { 1: 1, 2: 1, 3: 2, 4: 4, 5: 8, 7: 1, 13: 4 };

export function isLittleEndian(bytes) {
    return hasText(bytes, 'II');
}

/** Opens the image file directory (IFD) at `offset`, which defaults to the first. Values are read on demand. */
export function openDirectory(bytes, offset = createView(bytes).getUint32(4, isLittleEndian(bytes))) {
    const view = createView(bytes);
    const littleEndian = isLittleEndian(bytes);
    const readUint16 = (position) => view.getUint16(position, littleEndian);
    const readUint32 = (position) => view.getUint32(position, littleEndian);
    const readersByLength = {
        1: (position) => view.getUint8(position),
        2: readUint16,
        4: readUint32,
        8: (position) => readUint32(position) / readUint32(position + 4),
    };

    assertWithinFile(bytes, offset + 2);
    const entryCount = readUint16(offset);
    assertWithinFile(bytes, offset + 2 + entryCount * ENTRY_LENGTH);
    const entryOffsets = times(entryCount, (index) => offset + 2 + index * ENTRY_LENGTH);

    function findEntry(tag) {
        const entryOffset = entryOffsets.find((position) => readUint16(position) === tag);
        if (entryOffset === undefined) {
            return undefined;
        }
        const valueLength = VALUE_LENGTHS[readUint16(entryOffset + 2)];
        const count = readUint32(entryOffset + 4);
        const start = count * valueLength <= 4 ? entryOffset + 8 : readUint32(entryOffset + 8);
        const end = start + count * valueLength;
        assertWithinFile(bytes, end);
        return { entryOffset, valueLength, start, end };
    }

    /** Returns an empty array for a missing tag. */
    function readNumbers(tag) {
        const { start = 0, end = 0, valueLength } = findEntry(tag) ?? {};
        const numbers = [];
        for (let position = start; position < end; position += valueLength) {
            numbers.push(readersByLength[valueLength](position));
        }
        return numbers;
    }

    return { offset, findEntry, readNumbers };
}
