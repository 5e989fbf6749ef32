// A DNG's opcodes are corrections that its reader must apply, unless they are marked optional. They are big-endian in
// every file. A channel is `{row, column, plane, color}`: one position of the 2×2 Bayer cell, or one plane.
import times from 'lodash/times';
import { createView } from '../../../utilities/bytes';
import { TAGS } from '../../metadata/containers/dngTags';
import { assertSupported, assertValid } from './assertions';

const OPCODE_IDS = { fixVignetteRadial: 3, mapPolynomial: 8, gainMap: 9 };
const WARP_RECTILINEAR_ID = 1;
const FIX_BAD_PIXELS_IDS = [4, 5];
// As a fraction of the distance from the center to a corner.
const MAX_SKIPPED_DISTORTION = 0.03;
const OPTIONAL_FLAG = 1;
const OPCODE_HEADER_LENGTH = 16;
const MAX_OPCODE_COUNT = 64;
const MAX_POLYNOMIAL_DEGREE = 8;
const POLYNOMIAL_HEADER_LENGTH = 36;
const GAIN_MAP_HEADER_LENGTH = 76;

function readDoubles(view, offset, count) {
    const values = times(count, (index) => view.getFloat64(offset + 8 * index));
    assertValid(values.every(Number.isFinite), `opcode parameters ${values}`);
    return values;
}

/** `coefficients` run from the constant term up. */
function evaluatePolynomial(coefficients, x) {
    return coefficients.reduceRight((total, coefficient) => total * x + coefficient, 0);
}

/** Returns `{id, isOptional, view}` for each opcode, where `view` holds its parameters. */
function parseOpcodeList(bytes) {
    const listView = createView(bytes);
    const count = listView.getUint32(0);
    assertValid(4 + count * OPCODE_HEADER_LENGTH <= bytes.length, `count of ${count} opcodes in ${bytes.length} bytes`);
    assertSupported(count <= MAX_OPCODE_COUNT, `opcode count ${count}`);
    const opcodes = [];
    for (let offset = 4; opcodes.length < count;) {
        const id = listView.getUint32(offset);
        const isOptional = (listView.getUint32(offset + 8) & OPTIONAL_FLAG) !== 0;
        const start = offset + OPCODE_HEADER_LENGTH;
        offset = start + listView.getUint32(offset + 12);
        assertValid(offset <= bytes.length, `length ${offset - start} of opcode ${id}`);
        opcodes.push({ id, isOptional, view: createView(bytes.subarray(start, offset)) });
    }
    return opcodes;
}

/** A slight distortion or a few bad pixels cost a photo less than the loss of its sensor data would. */
function canSkipOpcode({ id, isOptional, view }) {
    if (isOptional || FIX_BAD_PIXELS_IDS.includes(id)) {
        return true;
    }
    if (id !== WARP_RECTILINEAR_ID) {
        return false;
    }
    const coefficients = readDoubles(view, 4, 4);
    const getDistortion = (radius) => radius * Math.abs(evaluatePolynomial(coefficients, radius ** 2) - 1);
    return [0.5, 0.75, 1].every((radius) => getDistortion(radius) <= MAX_SKIPPED_DISTORTION);
}

/** Tells whether the area that starts an opcode's parameters includes `channel`. It must span the whole image. */
function includesChannel({ view, isMosaicked }, channel, imageSize) {
    const [top, left, bottom, right, plane, planeCount, rowPitch, columnPitch] = times(8, (index) =>
        view.getUint32(4 * index),
    );
    assertValid(rowPitch > 0 && columnPitch > 0, `opcode pitch ${columnPitch}×${rowPitch}`);
    const maxPitch = isMosaicked ? 2 : 1;
    const spansAxis = (start, end, pitch, length) => pitch <= maxPitch && start < pitch && end >= length - pitch;
    assertSupported(
        spansAxis(top, bottom, rowPitch, imageSize.height) && spansAxis(left, right, columnPitch, imageSize.width),
        `opcode area from (${left}, ${top}) to (${right}, ${bottom}) with pitch ${columnPitch}×${rowPitch}`,
    );
    const channelPlane = isMosaicked ? channel.plane : channel.color;
    const includesPlane = channelPlane >= plane && channelPlane < plane + planeCount;
    return includesPlane && channel.row % rowPitch === top && channel.column % columnPitch === left;
}

function parsePolynomial({ view }) {
    const degree = view.getUint32(POLYNOMIAL_HEADER_LENGTH - 4);
    assertValid(degree <= MAX_POLYNOMIAL_DEGREE, `polynomial degree ${degree}`);
    return readDoubles(view, POLYNOMIAL_HEADER_LENGTH, degree + 1);
}

/** Returns the fractional index of `position` along an axis of map points. */
function getAxisIndex({ count, spacing, origin }, position) {
    return count > 1 ? Math.min(Math.max((position - origin) / spacing, 0), count - 1) : 0;
}

function interpolateValues(start, end, fraction) {
    return start + (end - start) * fraction;
}

function parseGainMap({ view, isMosaicked }, channel) {
    const [rowSpacing, columnSpacing, rowOrigin, columnOrigin] = readDoubles(view, 40, 4);
    const rows = { count: view.getUint32(32), spacing: rowSpacing, origin: rowOrigin };
    const columns = { count: view.getUint32(36), spacing: columnSpacing, origin: columnOrigin };
    const planeCount = view.getUint32(72);
    const gainCount = rows.count * columns.count * planeCount;
    assertValid(
        gainCount > 0 && GAIN_MAP_HEADER_LENGTH + 4 * gainCount === view.byteLength,
        `gain map of ${columns.count}×${rows.count}×${planeCount} in ${view.byteLength} bytes`,
    );
    const hasSpacing = [rows, columns].every(({ count, spacing }) => count === 1 || spacing > 0);
    assertValid(hasSpacing, `gain map spacing ${columnSpacing}×${rowSpacing}`);
    const plane = isMosaicked ? 0 : Math.min(channel.color - view.getUint32(16), planeCount - 1);
    const readGain = (row, column) =>
        view.getFloat32(GAIN_MAP_HEADER_LENGTH + 4 * ((row * columns.count + column) * planeCount + plane));
    const interpolateRow = (row, column) =>
        interpolateValues(readGain(row, Math.floor(column)), readGain(row, Math.ceil(column)), column % 1);
    return (x, y) => {
        const column = getAxisIndex(columns, x);
        const row = getAxisIndex(rows, y);
        return interpolateValues(
            interpolateRow(Math.floor(row), column),
            interpolateRow(Math.ceil(row), column),
            row % 1,
        );
    };
}

function parseRadialVignette({ view }, { width, height }) {
    const coefficients = [1, ...readDoubles(view, 0, 5)];
    const [centerX, centerY] = readDoubles(view, 40, 2);
    const getSquaredDistance = (x, y) => ((x - centerX) * width) ** 2 + ((y - centerY) * height) ** 2;
    const farthestSquaredDistance = getSquaredDistance(centerX < 0.5 ? 1 : 0, centerY < 0.5 ? 1 : 0);
    return (x, y) => evaluatePolynomial(coefficients, getSquaredDistance(x, y) / farthestSquaredDistance);
}

function collectCorrections(opcodes, channel, imageSize) {
    const corrections = { polynomial: null, gainFunctions: [] };
    for (const opcode of opcodes) {
        if (opcode.id === OPCODE_IDS.fixVignetteRadial) {
            corrections.gainFunctions.push(parseRadialVignette(opcode, imageSize));
        } else if (opcode.id === OPCODE_IDS.gainMap && includesChannel(opcode, channel, imageSize)) {
            corrections.gainFunctions.push(parseGainMap(opcode, channel));
        } else if (opcode.id === OPCODE_IDS.mapPolynomial && includesChannel(opcode, channel, imageSize)) {
            const isFirst = !corrections.polynomial && corrections.gainFunctions.length === 0;
            assertSupported(isFirst, 'MapPolynomial after another opcode');
            corrections.polynomial = parsePolynomial(opcode);
        }
    }
    return corrections;
}

/**
 * Returns `{polynomial, gainFunctions}` for each of `channels`. `polynomial` is null or coefficients from the constant
 * term up. A gain function takes `x` and `y` in fractions of the active area, whose size is `imageSize`.
 */
export function readOpcodes(directory, { channels, isBayer, imageSize }) {
    function readList(tag, implementedIds) {
        const bytes = directory.readBytes(tag);
        const opcodes = bytes?.length ? parseOpcodeList(bytes) : [];
        opcodes.forEach((opcode) =>
            assertSupported(implementedIds.includes(opcode.id) || canSkipOpcode(opcode), `opcode ${opcode.id}`),
        );
        return opcodes;
    }

    // The first list acts before linearization, the second before demosaicing, and the third after it.
    readList(TAGS.opcodeList1, []);
    const opcodes = [
        ...readList(TAGS.opcodeList2, Object.values(OPCODE_IDS)).map((opcode) => ({ ...opcode, isMosaicked: isBayer })),
        ...readList(TAGS.opcodeList3, Object.values(OPCODE_IDS)),
    ];
    return channels.map((channel) => collectCorrections(opcodes, channel, imageSize));
}
