// The lossless Huffman process of ITU-T T.81, annex H. The published decoders are classes, which cannot move to a
// worklet runtime, and call a function for each bit or sample, which is slow without a JIT.
// A worklet captures the functions that it calls, so each must be declared before its callers.
import sum from 'lodash/sum';
import times from 'lodash/times';
import { createView } from '../../../utilities/bytes';
import { assertSupported, assertValid } from './assertions';

const MARKERS = { start: 0xffd8, frame: 0xffc3, huffmanTables: 0xffc4, restartInterval: 0xffdd, scan: 0xffda };
const DCT_FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];
const MAX_SEGMENT_COUNT = 32;
const MAX_COMPONENT_COUNT = 4;
const MAX_CODE_LENGTH = 16;
// A difference is coded as its category, which is its bit count, and then those bits. The last category has no bits.
const LAST_CATEGORY = 16;
const NO_SUBSAMPLING = 0x11;
// Twice the weights of the samples to the left, above, and above left, by predictor.
const PREDICTOR_WEIGHTS = {
    1: [2, 0, 0],
    2: [0, 2, 0],
    3: [0, 0, 2],
    4: [2, 2, -2],
    5: [2, 1, -1],
    6: [1, 2, -1],
    7: [1, 1, 0],
};
// Every tile has its own tables, so a longer index would cost more to build than it saves.
const LOOKUP_BIT_COUNT = 11;

/** Returns the segments up to the scan header, as `{marker, payload, end}`. */
function listHeaderSegments(bytes) {
    const view = createView(bytes);
    assertValid(view.getUint16(0) === MARKERS.start, 'JPEG signature');
    const segments = [];
    for (let offset = 2; segments.at(-1)?.marker !== MARKERS.scan; offset = segments.at(-1).end) {
        const end = offset + 2 + view.getUint16(offset + 2);
        const isSegment = bytes[offset] === 0xff && end <= bytes.length && segments.length < MAX_SEGMENT_COUNT;
        assertValid(isSegment, `JPEG segment at offset ${offset}`);
        segments.push({ marker: view.getUint16(offset), payload: bytes.subarray(offset + 4, end), end });
    }
    return segments;
}

/** Returns a canonical Huffman code as a list of `{code, length, category}`. */
function listCodes(countsByLength, categories) {
    const codes = [];
    let code = 0;
    for (let length = 1; length <= MAX_CODE_LENGTH; length++) {
        for (let count = countsByLength[length - 1]; count > 0; count--) {
            codes.push({ code: code++, length, category: categories[codes.length] });
        }
        code *= 2;
    }
    const isPrefixCode = code <= 2 ** (MAX_CODE_LENGTH + 1);
    assertValid(isPrefixCode && categories.length === codes.length, `Huffman table of ${codes.length} codes`);
    return codes.filter(({ category }) => category <= LAST_CATEGORY);
}

/** Returns `[id, codes]` for each table of a DHT segment. */
function parseHuffmanTables(payload) {
    const tables = [];
    for (let offset = 0; offset < payload.length;) {
        const categoryOffset = offset + 1 + MAX_CODE_LENGTH;
        const countsByLength = payload.subarray(offset + 1, categoryOffset);
        const end = categoryOffset + sum(countsByLength);
        tables.push([payload[offset], listCodes(countsByLength, payload.subarray(categoryOffset, end))]);
        offset = end;
    }
    return tables;
}

/** Reads and validates everything before the entropy-coded data. Lengths count samples, not pixels. */
export function parseLosslessHeader(bytes) {
    const segments = listHeaderSegments(bytes);
    const listPayloads = (marker) =>
        segments.filter((segment) => segment.marker === marker).map(({ payload }) => payload);
    assertSupported(DCT_FRAME_MARKERS.flatMap(listPayloads).length === 0, 'DCT frame in a lossless tile');
    const [frame] = listPayloads(MARKERS.frame).map(createView);
    assertValid(frame, 'lossless JPEG without a frame header');
    const [scan] = listPayloads(MARKERS.scan).map(createView);
    const [restartInterval] = listPayloads(MARKERS.restartInterval).map((payload) => createView(payload).getUint16(0));
    const codesByTableId = new Map(listPayloads(MARKERS.huffmanTables).flatMap(parseHuffmanTables));

    const precision = frame.getUint8(0);
    const rowCount = frame.getUint16(1);
    const width = frame.getUint16(3);
    const componentCount = frame.getUint8(5);
    assertValid(precision >= 2 && precision <= 16, `JPEG precision ${precision}`);
    assertValid(componentCount >= 1 && componentCount <= MAX_COMPONENT_COUNT, `component count ${componentCount}`);
    assertSupported(scan.getUint8(0) === componentCount, `scan of ${scan.getUint8(0)} of ${componentCount} components`);
    const codesByComponent = times(componentCount, (index) => {
        assertSupported(frame.getUint8(7 + 3 * index) === NO_SUBSAMPLING, `subsampled component ${index}`);
        const tableId = scan.getUint8(2 + 2 * index) >> 4;
        assertValid(codesByTableId.has(tableId), `Huffman table id ${tableId}`);
        return codesByTableId.get(tableId);
    });
    const predictor = scan.getUint8(1 + 2 * componentCount);
    const pointTransform = scan.getUint8(3 + 2 * componentCount);
    assertValid(predictor in PREDICTOR_WEIGHTS, `predictor ${predictor}`);
    assertSupported(pointTransform === 0, `point transform ${pointTransform}`);
    const intervalRowCount = restartInterval ? restartInterval / width : rowCount;
    assertValid(Number.isInteger(intervalRowCount), `restart interval ${restartInterval} for width ${width}`);

    const rowLength = width * componentCount;
    const dataOffset = segments.at(-1).end;
    return { precision, predictor, rowLength, rowCount, intervalRowCount, codesByComponent, dataOffset };
}

function decodeDifference(bits, category) {
    'worklet';
    if (category === LAST_CATEGORY) {
        return 0x8000;
    }
    return 2 * bits < 1 << category ? bits + 1 - (1 << category) : bits;
}

/**
 * Returns one table for each component, end to end, indexed by the next LOOKUP_BIT_COUNT bits. An entry is
 * `(value << 8) | bitCount`. Its value is the difference, modulo 2¹⁶, if all of its bits are in the index. Otherwise
 * it is minus the category, and `bitCount` covers only the code. An entry of 0 means that the code is longer too.
 */
function buildLookupTables(codesByComponent) {
    'worklet';
    const entries = new Int32Array(codesByComponent.length << LOOKUP_BIT_COUNT);
    codesByComponent.forEach((codes, component) => {
        function fillEntries(prefix, bitCount, value) {
            const start = (component << LOOKUP_BIT_COUNT) + (prefix << (LOOKUP_BIT_COUNT - bitCount));
            entries.fill((value << 8) | bitCount, start, start + (1 << (LOOKUP_BIT_COUNT - bitCount)));
        }

        // Iterators are slow without a JIT, and the longest codes come last.
        for (let index = codes.length - 1; index >= 0; index--) {
            const { code, length, category } = codes[index];
            if (length + category <= LOOKUP_BIT_COUNT) {
                for (let bits = 0; bits < 1 << category; bits++) {
                    fillEntries(
                        (code << category) | bits,
                        length + category,
                        decodeDifference(bits, category) & 0xffff,
                    );
                }
            } else if (length <= LOOKUP_BIT_COUNT) {
                fillEntries(code, length, -category);
            }
        }
    });
    return entries;
}

/** Returns the lookup entry for the code that starts `nextBits`, which are MAX_CODE_LENGTH bits. */
function findLongCode(codes, nextBits) {
    'worklet';
    for (const { code, length, category } of codes) {
        if (nextBits >> (MAX_CODE_LENGTH - length) === code) {
            return (-category << 8) | length;
        }
    }
    throw new Error(`Invalid Huffman code ${nextBits.toString(2)}`);
}

/** Removes, in place, the zero that follows each 0xFF up to the next marker. Returns those bytes as `data`. */
function unstuffInterval(bytes, start) {
    'worklet';
    let readOffset = start;
    let writeOffset = start;
    let isStuffed = true;
    while (isStuffed) {
        const markerOffset = bytes.indexOf(0xff, readOffset);
        const runEnd = markerOffset < 0 ? bytes.length : markerOffset;
        isStuffed = bytes[runEnd + 1] === 0;
        const runLength = runEnd - readOffset + (isStuffed ? 1 : 0);
        bytes.copyWithin(writeOffset, readOffset, readOffset + runLength);
        writeOffset += runLength;
        readOffset = runEnd + 2;
    }
    return { data: bytes.subarray(start, writeOffset), nextOffset: readOffset };
}

function decodeDifferences(data, differences, entries, codesByComponent) {
    'worklet';
    // Captured constants and `length` are slower to read than local variables.
    const lookupBitCount = LOOKUP_BIT_COUNT;
    const tableLength = 1 << lookupBitCount;
    const indexMask = tableLength - 1;
    const lastTableOffset = entries.length - tableLength;
    const sampleCount = differences.length;
    let tableOffset = 0;
    let byteOffset = 0;
    let buffer = 0;
    let bitCount = 0;
    for (let index = 0; index < sampleCount; index++) {
        if (bitCount < 16) {
            buffer = (buffer << 16) | (data[byteOffset++] << 8) | data[byteOffset++];
            bitCount += 16;
        }
        const entry =
            entries[tableOffset + ((buffer >> (bitCount - lookupBitCount)) & indexMask)] ||
            findLongCode(codesByComponent[tableOffset / tableLength], (buffer >> (bitCount - 16)) & 0xffff);
        bitCount -= entry & 0xff;
        if (entry > 0) {
            differences[index] = entry >> 8;
        } else {
            const category = -(entry >> 8);
            if (bitCount < 16) {
                buffer = (buffer << 16) | (data[byteOffset++] << 8) | data[byteOffset++];
                bitCount += 16;
            }
            bitCount -= category % LAST_CATEGORY;
            differences[index] = decodeDifference((buffer >> bitCount) & ((1 << category) - 1), category);
        }
        tableOffset = tableOffset === lastTableOffset ? 0 : tableOffset + tableLength;
    }
    // Reads past the end yield zero bits, so one check here replaces one for each sample.
    if (byteOffset * 8 - bitCount > data.length * 8) {
        throw new Error(`The entropy-coded data ends after ${data.length} bytes, before its ${sampleCount} samples`);
    }
}

function addLeftPredictions(samples, start, end, componentCount) {
    'worklet';
    for (let index = start; index < end; index++) {
        samples[index] += samples[index - componentCount];
    }
}

/** Turns the differences of one restart interval into samples, in place. A Uint16Array wraps as the format requires. */
function addPredictions(samples, { precision, predictor, rowLength, codesByComponent }) {
    'worklet';
    const componentCount = codesByComponent.length;
    const [leftWeight, aboveWeight, cornerWeight] = PREDICTOR_WEIGHTS[predictor];
    for (let rowStart = 0; rowStart < samples.length; rowStart += rowLength) {
        const secondPixelStart = rowStart + componentCount;
        const rowEnd = Math.min(rowStart + rowLength, samples.length);
        for (let index = rowStart; index < secondPixelStart; index++) {
            samples[index] += rowStart === 0 ? 1 << (precision - 1) : samples[index - rowLength];
        }
        if (rowStart === 0 || predictor === 1) {
            addLeftPredictions(samples, secondPixelStart, rowEnd, componentCount);
        } else {
            for (let index = secondPixelStart; index < rowEnd; index++) {
                const left = samples[index - componentCount];
                const above = samples[index - rowLength];
                const corner = samples[index - rowLength - componentCount];
                samples[index] += (leftWeight * left + aboveWeight * above + cornerWeight * corner) >> 1;
            }
        }
    }
}

/** Fills `samples` from the start of the lossless JPEG in `bytes`, which it overwrites. */
export function decodeLosslessJpeg(bytes, header, samples) {
    'worklet';
    const entries = buildLookupTables(header.codesByComponent);
    const intervalLength = header.intervalRowCount * header.rowLength;
    let offset = header.dataOffset;
    for (let start = 0; start < samples.length; start += intervalLength) {
        const intervalSamples = samples.subarray(start, start + intervalLength);
        const { data, nextOffset } = unstuffInterval(bytes, offset);
        decodeDifferences(data, intervalSamples, entries, header.codesByComponent);
        addPredictions(intervalSamples, header);
        offset = nextOffset;
    }
}
