// A JPEG declares no length for its pixel data. Without an end marker, only reading every Huffman code tells a whole
// file from a truncated one. This follows ITU-T T.81, annexes F and G, and computes no pixels.
import sum from 'lodash/sum';
import times from 'lodash/times';
import { createView } from '../../../utilities/bytes';
import { createTruncatedError } from '../fileErrors';

const MARKER_PREFIX = 0xff;
const MARKERS = { dht: 0xc4, sos: 0xda, dri: 0xdd };
const HUFFMAN_FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
const MARKER_LENGTH = 2;
const MAX_CODE_LENGTH = 16;
const BLOCK_SIZE = 8;
const COEFFICIENT_COUNT = 64;
const ZERO_RUN_LENGTH = 15;

function createBitReader(bytes, startOffset) {
    let offset = startOffset;
    let currentByte = 0;
    let bitCount = 0;

    function readBit() {
        if (bitCount === 0) {
            if (offset >= bytes.length) {
                throw createTruncatedError();
            }
            currentByte = bytes[offset];
            // A data byte of FF is followed by a stuffed zero.
            offset += currentByte === MARKER_PREFIX ? 2 : 1;
            bitCount = 8;
        }
        bitCount--;
        return (currentByte >> bitCount) & 1;
    }

    function readBits(count) {
        let value = 0;
        for (let index = 0; index < count; index++) {
            value = (value << 1) | readBit();
        }
        return value;
    }

    function readSymbol({ codeCounts, symbols }) {
        let relativeCode = 0;
        let symbolIndex = 0;
        for (let lengthIndex = 0; lengthIndex < MAX_CODE_LENGTH; lengthIndex++) {
            relativeCode = (relativeCode << 1) | readBit();
            if (relativeCode < codeCounts[lengthIndex]) {
                return symbols[symbolIndex + relativeCode];
            }
            relativeCode -= codeCounts[lengthIndex];
            symbolIndex += codeCounts[lengthIndex];
        }
        throw new RangeError(`Invalid Huffman code at offset ${offset}`);
    }

    function skipRestartMarker() {
        bitCount = 0;
        offset += MARKER_LENGTH;
    }

    return { readBits, readSymbol, skipRestartMarker, getOffset: () => offset };
}

function parseFrame(payload) {
    const [height, width] = [1, 3].map((offset) => createView(payload).getUint16(offset));
    const samplings = times(payload[5], (index) => {
        const [id, factors] = payload.subarray(6 + 3 * index);
        return { id, horizontalFactor: factors >> 4, verticalFactor: factors & 15 };
    });
    const mcuWidth = BLOCK_SIZE * Math.max(...samplings.map((sampling) => sampling.horizontalFactor));
    const mcuHeight = BLOCK_SIZE * Math.max(...samplings.map((sampling) => sampling.verticalFactor));
    const countBlocks = (horizontalFactor, verticalFactor) =>
        Math.ceil((width * horizontalFactor) / mcuWidth) * Math.ceil((height * verticalFactor) / mcuHeight);
    const components = samplings.map(({ id, horizontalFactor, verticalFactor }) => ({
        id,
        blocksPerMcu: horizontalFactor * verticalFactor,
        blockCount: countBlocks(horizontalFactor, verticalFactor),
        finishedCoefficientCount: 0,
    }));
    return { components, mcuCount: countBlocks(1, 1) };
}

/** Returns the tables by their class and id, which share one byte. */
function parseHuffmanTables(payload) {
    const tables = {};
    let offset = 0;
    while (offset < payload.length) {
        const symbolOffset = offset + 1 + MAX_CODE_LENGTH;
        const codeCounts = payload.subarray(offset + 1, symbolOffset);
        tables[payload[offset]] = { codeCounts, symbols: payload.subarray(symbolOffset) };
        offset = symbolOffset + sum(codeCounts);
    }
    return tables;
}

function parseScan(payload, frame, tables) {
    const parts = times(payload[0], (index) => {
        const [id, tableIds] = payload.subarray(1 + 2 * index);
        const component = frame.components.find((candidate) => candidate.id === id);
        return { component, dcTable: tables[tableIds >> 4], acTable: tables[0x10 | (tableIds & 15)] };
    });
    const [firstIndex, lastIndex, bitPositions] = payload.subarray(1 + 2 * parts.length);
    return { parts, firstIndex, lastIndex, isRefinement: bitPositions >> 4 > 0, isFinal: (bitPositions & 15) === 0 };
}

/** Returns `skipBlock(part, blockIndex)`, which reads past one block of `scan`. */
function createBlockSkipper({ readBits, readSymbol }, { firstIndex, lastIndex, isRefinement }) {
    let endOfBandRunLength = 0;

    return function skipBlock({ component, dcTable, acTable }, blockIndex) {
        if (firstIndex === 0) {
            readBits(isRefinement ? 1 : readSymbol(dcTable));
        } else {
            component.nonzeroFlags ??= new Uint8Array(component.blockCount * COEFFICIENT_COUNT);
        }
        const { nonzeroFlags } = component;
        const blockOffset = blockIndex * COEFFICIENT_COUNT;
        let index = Math.max(1, firstIndex);

        // A refinement scan has one correction bit for each coefficient that an earlier scan made nonzero.
        function skipZeros(zeroCount) {
            let endIndex = index + zeroCount;
            for (; isRefinement && index <= Math.min(endIndex, lastIndex); index++) {
                if (nonzeroFlags[blockOffset + index]) {
                    readBits(1);
                    endIndex++;
                }
            }
            index = endIndex;
        }

        while (index <= lastIndex && endOfBandRunLength === 0) {
            const symbol = readSymbol(acTable);
            const runLength = symbol >> 4;
            const valueBitCount = symbol & 15;
            if (valueBitCount === 0 && runLength < ZERO_RUN_LENGTH) {
                endOfBandRunLength = 2 ** runLength + readBits(runLength);
            } else {
                readBits(valueBitCount);
                skipZeros(runLength);
                if (nonzeroFlags && valueBitCount > 0) {
                    nonzeroFlags[blockOffset + index] = 1;
                }
                index++;
            }
        }
        if (endOfBandRunLength > 0) {
            skipZeros(COEFFICIENT_COUNT);
            endOfBandRunLength--;
        }
    };
}

function skipScan(reader, scan, { frame, restartInterval }) {
    const skipBlock = createBlockSkipper(reader, scan);
    const isInterleaved = scan.parts.length > 1;
    const mcuParts = scan.parts.flatMap((part) => Array(isInterleaved ? part.component.blocksPerMcu : 1).fill(part));
    const mcuCount = isInterleaved ? frame.mcuCount : scan.parts[0].component.blockCount;
    for (let mcuIndex = 0; mcuIndex < mcuCount; mcuIndex++) {
        if (restartInterval > 0 && mcuIndex > 0 && mcuIndex % restartInterval === 0) {
            reader.skipRestartMarker();
        }
        mcuParts.forEach((part) => skipBlock(part, mcuIndex));
    }
    for (const { component } of scan.parts) {
        component.finishedCoefficientCount += scan.isFinal ? scan.lastIndex - scan.firstIndex + 1 : 0;
    }
}

/**
 * Throws unless `bytes` holds every coefficient of its image and ends with the last one, which a truncated file that
 * is padded with zeros does not. `readSegment(offset)` returns the next `{marker, payload, end}`, or throws.
 */
export function assertCompleteScans(bytes, readSegment) {
    const state = { frame: null, tables: {}, restartInterval: 0 };
    const isFinished = (component) => component.finishedCoefficientCount >= COEFFICIENT_COUNT;
    let offset = MARKER_LENGTH;
    while (!state.frame?.components.every(isFinished)) {
        const { marker, payload, end } = readSegment(offset);
        offset = end;
        if (HUFFMAN_FRAME_MARKERS.includes(marker)) {
            state.frame = parseFrame(payload);
        } else if (marker === MARKERS.dht) {
            Object.assign(state.tables, parseHuffmanTables(payload));
        } else if (marker === MARKERS.dri) {
            state.restartInterval = createView(payload).getUint16(0);
        } else if (marker === MARKERS.sos && state.frame) {
            const reader = createBitReader(bytes, end);
            skipScan(reader, parseScan(payload, state.frame, state.tables), state);
            offset = reader.getOffset();
        }
    }
    if (bytes.length - offset > MARKER_LENGTH) {
        throw createTruncatedError();
    }
}
