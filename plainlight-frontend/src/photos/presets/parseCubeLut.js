// A .cube file is keyword lines, then one line of red, green and blue for each node. Red changes fastest.
import truncate from 'lodash/truncate';
import { createTimeSlicer } from '../../utilities/abort';
import { UserError } from '../../utilities/UserError';

const SIZE_RANGE = { min: 2, max: 65 };
const CHUNK_BYTE_COUNT = 8192;
const MAX_LINE_LENGTH = 65_536;
const MAX_NAMED_KEYWORD_COUNT = 5;
// Larger values are integer code values or scene light, and would turn a photo white.
const MAX_VALUE_MAGNITUDE = 16;
// A carriage return at the end of a chunk may be the first half of CRLF.
const LINE_BREAK = /\r\n|\n|\r(?!$)/;
// A byte order mark, a comment, or padding at the end of the file.
const IGNORED_TEXT = /^(\xEF\xBB\xBF)+|#.*|^[\0\x1A]+$/g;
const KEYWORD = /^[A-Z][A-Z\d]*(_[A-Z\d]+)+$/;

async function forEachLine(bytes, handleLine) {
    const yieldIfDue = createTimeSlicer();
    let unfinishedText = '';
    let number = 1;
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
        // Keywords and numbers are ASCII. A phone's TextDecoder is JavaScript, which is too slow for megabytes.
        const chunkText = String.fromCharCode.apply(null, bytes.subarray(offset, offset + CHUNK_BYTE_COUNT));
        const lineTexts = (unfinishedText + chunkText).split(LINE_BREAK);
        unfinishedText = lineTexts.pop();
        lineTexts.forEach((text) => handleLine(text, number++));
        if (unfinishedText.length > MAX_LINE_LENGTH) {
            throw new UserError(`Line ${number} is too long for a .cube LUT.`);
        }
        await yieldIfDue();
    }
    handleLine(unfinishedText, number);
}

function parseNumbers(fields, expectedCount, line) {
    // Fields are separated by spaces, so a comma can only be a decimal comma.
    const numbers = fields.map((field) => Number(field.replace(',', '.')));
    if (numbers.length === expectedCount && numbers.every(Number.isFinite)) {
        return numbers;
    }
    if (line.text.includes('\0')) {
        throw new UserError("This isn't plain text, as a .cube LUT must be. Unzip it, or save it as UTF-8.");
    }
    const expectation = expectedCount === 1 ? 'one number' : `${expectedCount} numbers`;
    throw new UserError(`Line ${line.number} should hold ${expectation}: "${truncate(line.text, { length: 40 })}".`);
}

function parseSize(fields, line) {
    const [size] = parseNumbers(fields, 1, line);
    if (!Number.isInteger(size) || size < SIZE_RANGE.min || size > SIZE_RANGE.max) {
        throw new UserError(`This LUT's size is ${size}. Sizes from ${SIZE_RANGE.min} to ${SIZE_RANGE.max} work here.`);
    }
    return size;
}

/** Returns the fields of the cube that a keyword line sets, or undefined if `line` has no keyword. */
function parseKeywordLine(cube, [firstField, ...fields], line) {
    const keyword = firstField.toUpperCase();
    switch (keyword) {
        case 'TITLE':
            return {};
        case 'LUT_1D_SIZE':
            throw new UserError('This LUT has a 1D table. Export it as a plain 3D LUT.');
        case 'LUT_3D_SIZE': {
            if (cube.size) {
                throw new UserError(`Line ${line.number} starts a second LUT. A file can hold only one.`);
            }
            const size = parseSize(fields, line);
            return { size, values: new Float32Array(3 * size ** 3) };
        }
        case 'DOMAIN_MIN':
            return { domainMin: parseNumbers(fields, 3, line) };
        case 'DOMAIN_MAX':
            return { domainMax: parseNumbers(fields, 3, line) };
        case 'LUT_3D_INPUT_RANGE': {
            const [min, max] = parseNumbers(fields, 2, line);
            return { domainMin: [min, min, min], domainMax: [max, max, max] };
        }
        default:
            return KEYWORD.test(keyword)
                ? { ignoredKeywords: [...cube.ignoredKeywords, truncate(keyword)].slice(0, MAX_NAMED_KEYWORD_COUNT) }
                : undefined;
    }
}

function addRow(cube, fields, line) {
    const color = parseNumbers(fields, 3, line);
    if (!cube.size) {
        throw new UserError('This LUT has no LUT_3D_SIZE line before its table.');
    }
    if (color.some((value) => Math.abs(value) > MAX_VALUE_MAGNITUDE)) {
        throw new UserError(`Line ${line.number} holds ${color.join(' ')}, but a LUT for photos stays near 0 to 1.`);
    }
    if (cube.rowCount < cube.size ** 3) {
        cube.values.set(color, 3 * cube.rowCount);
    }
    cube.rowCount += 1;
}

function addLine(cube, line) {
    const fields = line.text.split(/\s+/);
    const keywordFields = /^[a-z]/i.test(line.text) && parseKeywordLine(cube, fields, line);
    if (keywordFields) {
        Object.assign(cube, keywordFields);
    } else if (line.text !== '') {
        addRow(cube, fields, line);
    }
}

function assertComplete({ size, rowCount, domainMin, domainMax }) {
    if (!size) {
        throw new UserError('This file is empty, or holds no LUT.');
    }
    if (rowCount !== size ** 3) {
        throw new UserError(`This LUT has ${rowCount} rows, but its size of ${size} needs ${size ** 3}.`);
    }
    // The domain is stored, and divided by, in single precision.
    const spans = domainMax.map((max, channel) => Math.fround(max) - Math.fround(domainMin[channel]));
    if (!spans.every((span) => span > 1e-6 && Number.isFinite(span))) {
        throw new UserError("This LUT's input range is empty: its maximum must be above its minimum.");
    }
}

/**
 * Resolves to `{size, domainMin, domainMax, values, ignoredKeywords}`, letting the event loop run meanwhile.
 * `values` has three numbers for each of the `size`³ nodes, in the file's order.
 */
export async function parseCubeLut(bytes) {
    const cube = { domainMin: [0, 0, 0], domainMax: [1, 1, 1], ignoredKeywords: [], rowCount: 0 };
    await forEachLine(bytes, (text, number) => addLine(cube, { text: text.replace(IGNORED_TEXT, '').trim(), number }));
    assertComplete(cube);
    const { size, domainMin, domainMax, values, ignoredKeywords } = cube;
    return { size, domainMin, domainMax, values, ignoredKeywords };
}
