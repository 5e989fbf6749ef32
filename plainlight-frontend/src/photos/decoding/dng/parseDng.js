// Follows Adobe's Digital Negative Specification 1.7.1. Values for each channel are in the order of the engine's
// shaders: red, green in red rows, green in blue rows, blue. A linear DNG has its one green twice.
import isEqual from 'lodash/isEqual';
import max from 'lodash/max';
import mean from 'lodash/mean';
import range from 'lodash/range';
import { limitSize } from '../../../utilities/sizes';
import { UserError } from '../../../utilities/UserError';
import { openDirectories, readActiveArea, readSensorCrop } from '../../metadata/containers/dng';
import { TAGS } from '../../metadata/containers/dngTags';
import { createDamagedRawError } from '../../metadata/fileErrors';
import { assertSupported, assertValid, isPositiveInteger, UnsupportedDngError } from './assertions';
import { readCameraProfile, readGainTable } from './readCameraProfile';
import { readOpcodes } from './readOpcodes';
import { readSampleLayout } from './readSampleLayout';

const CHANNEL_COUNTS_BY_PHOTOMETRIC = { 32803: 1, 34892: 3 };
const [RED, GREEN, BLUE] = range(3);
const CHANNEL_COLORS = [RED, GREEN, GREEN, BLUE];
// Finer than the gain maps of phones, which have up to 40 points on a side.
const SHADING_MAP_LONG_EDGE = 49;

/** Returns each channel's `{row, column, plane, color}`. Rows and columns count from the active area's corner. */
function listChannels(directory, isBayer) {
    if (!isBayer) {
        return CHANNEL_COLORS.map((color) => ({ row: 0, column: 0, plane: color, color }));
    }
    const planeColors = directory.readNumbers(TAGS.cfaPlaneColors);
    const pattern = directory.readNumbers(TAGS.cfaPattern).map((index) => planeColors[index] ?? index);
    // In the index of a 2×2 cell, bit 0 is the column and bit 1 the row.
    const cellIndices = range(4).map((offset) => pattern.indexOf(RED) ^ offset);
    const colors = cellIndices.map((index) => pattern[index]);
    assertSupported(pattern.length === 4 && isEqual(colors, CHANNEL_COLORS), `color filter array ${pattern}`);
    return cellIndices.map((index) => ({ row: index >> 1, column: index & 1, plane: 0, color: pattern[index] }));
}

function assertRectWithin({ x, y, width, height }, size, name) {
    const isWhole = [x + 1, y + 1, width, height].every(isPositiveInteger);
    const isWithin = x + width <= size.width && y + height <= size.height;
    assertValid(isWhole && isWithin, `${name} of ${width}×${height} at (${x}, ${y}) in ${size.width}×${size.height}`);
}

/** A pattern of black levels that repeats less often than the channel does is averaged. */
function readBlackLevels(directory, channels, { channelCount }) {
    const levels = directory.readNumbers(TAGS.blackLevel);
    if (levels.length <= 1) {
        return channels.map(() => levels[0] ?? 0);
    }
    const [rowCount = 1, columnCount = 1] = directory.readNumbers(TAGS.blackLevelRepeat);
    const isComplete =
        [rowCount, columnCount].every(isPositiveInteger) && levels.length === rowCount * columnCount * channelCount;
    assertValid(isComplete, `count of ${levels.length} black levels for ${columnCount}×${rowCount}×${channelCount}`);
    const listPositions = (start, count) =>
        channelCount === 1 && count % 2 === 0 ? range(start, count, 2) : range(count);
    return channels.map((channel) => {
        const cellIndices = listPositions(channel.row, rowCount).flatMap((row) =>
            listPositions(channel.column, columnCount).map((column) => row * columnCount + column),
        );
        return mean(cellIndices.map((index) => levels[index * channelCount + channel.plane]));
    });
}

function readBlackDeltas(directory, tag, expectedCount) {
    const deltas = directory.readNumbers(tag);
    const isComplete = [0, expectedCount].includes(deltas.length) && deltas.every(Number.isFinite);
    assertValid(isComplete, `list of ${deltas.length} black level deltas, expected ${expectedCount}`);
    return deltas;
}

function readLevels(directory, channels, layout, activeArea) {
    const linearization = directory.readNumbers(TAGS.linearizationTable);
    const blackLevels = readBlackLevels(directory, channels, layout);
    const columnBlackDeltas = readBlackDeltas(directory, TAGS.columnBlackDeltas, activeArea.width);
    const rowBlackDeltas = readBlackDeltas(directory, TAGS.rowBlackDeltas, activeArea.height);
    const maxBlackDelta = (max(columnBlackDeltas) ?? 0) + (max(rowBlackDeltas) ?? 0);
    const whiteLevels = directory.readNumbers(TAGS.whiteLevel);
    const levelRanges = channels.map(({ plane }, index) => {
        const whiteLevel = whiteLevels[plane] ?? whiteLevels[0] ?? 2 ** layout.bitDepth - 1;
        const levelRange = whiteLevel - blackLevels[index] - maxBlackDelta;
        assertValid(Number.isFinite(levelRange) && levelRange >= 1, `levels ${blackLevels[index]} to ${whiteLevel}`);
        return levelRange;
    });
    return { linearization, blackLevels, columnBlackDeltas, rowBlackDeltas, levelRanges };
}

/** Samples all gain opcodes on one grid, whose outer points are the active area's edges. Returns null for no shading. */
function buildShadingMap(corrections, activeArea) {
    const size = limitSize(activeArea, SHADING_MAP_LONG_EDGE);
    const [width, height] = [size.width, size.height].map((pointCount) => Math.max(2, pointCount));
    const gains = range(width * height).flatMap((index) => {
        const x = (index % width) / (width - 1);
        const y = Math.floor(index / width) / (height - 1);
        return corrections.map(({ gainFunctions }) => gainFunctions.reduce((gain, getGain) => gain * getGain(x, y), 1));
    });
    const invalidGains = gains.filter((gain) => !Number.isFinite(gain) || gain < 0);
    assertValid(invalidGains.length === 0, `shading gain ${invalidGains[0]}`);
    return gains.every((gain) => gain === 1) ? null : { width, height, gains };
}

function readNegative(bytes) {
    const { first, sensor } = openDirectories(bytes);
    const [photometric] = sensor.readNumbers(TAGS.photometric);
    const [channelCount = 1] = sensor.readNumbers(TAGS.samplesPerPixel);
    const hasKnownChannels = CHANNEL_COUNTS_BY_PHOTOMETRIC[photometric] === channelCount;
    assertSupported(hasKnownChannels, `photometric interpretation ${photometric} with ${channelCount} samples a pixel`);
    const isBayer = channelCount === 1;
    const channels = listChannels(sensor, isBayer);
    const layout = readSampleLayout(bytes, sensor);
    const activeArea = readActiveArea(sensor);
    const crop = readSensorCrop(sensor);
    assertRectWithin(activeArea, layout, 'active area');
    assertRectWithin(crop, activeArea, 'default crop');
    const corrections = readOpcodes(sensor, { channels, isBayer, imageSize: activeArea });
    return {
        layout,
        activeArea,
        crop,
        redPosition: isBayer ? { x: channels[0].column, y: channels[0].row } : null,
        ...readLevels(sensor, channels, layout, activeArea),
        polynomials: corrections.map(({ polynomial }) => polynomial),
        shadingMap: buildShadingMap(corrections, activeArea),
        gainTable: readGainTable(sensor, layout.isLittleEndian) ?? readGainTable(first, layout.isLittleEndian),
        cameraProfile: readCameraProfile(first),
    };
}

/**
 * Returns the negative in a DNG: everything but its samples that the engine needs to develop it. Returns null for a
 * kind of DNG that the app does not implement, and throws a UserError for a damaged one.
 */
export function parseDng(bytes) {
    try {
        return readNegative(bytes);
    } catch (error) {
        if (error instanceof UnsupportedDngError) {
            return null;
        }
        throw error instanceof UserError ? error : createDamagedRawError(error);
    }
}
