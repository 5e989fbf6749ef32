import { convertLrgbToRgb } from 'culori';
import chunk from 'lodash/chunk';
import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import times from 'lodash/times';
import { findWhiteBalance, getColorMatrix, XYZ_TO_SRGB } from '../../../engine/raw/cameraColor';
import { getWhiteBalance } from '../../../engine/raw/colorTemperature';
import { fitToneCurve } from '../../../engine/raw/toneCurve';
import { createView } from '../../../utilities/bytes';
import { chainMatrices, createDiagonalMatrix } from '../../../utilities/matrices';
import { TAGS } from '../../metadata/containers/dngTags';
import { assertSupported, assertValid } from './assertions';

// Correlated color temperatures, by EXIF LightSource code.
const ILLUMINANT_KELVINS = {
    1: 5500,
    2: 4150,
    3: 2850,
    4: 5500,
    9: 5500,
    10: 6500,
    11: 7500,
    12: 6400,
    13: 5050,
    14: 4150,
    15: 3525,
    16: 2925,
    17: 2850,
    18: 4870,
    19: 6770,
    20: 5500,
    21: 6500,
    22: 7500,
    23: 5000,
    24: 3200,
};
const DAYLIGHT = { kelvin: 5500, tint: 10 };
const IDENTITY_MATRIX = createDiagonalMatrix([1, 1, 1]);
const SCENE_REFERRED = 0;
const MAX_BASELINE_STOPS = 16;
const GAIN_TABLE_HEADER_LENGTH = 64;
const MAX_GAIN_TABLE_VALUE_COUNT = 2 ** 22;

function readMatrix(directory, tag) {
    const values = directory.readNumbers(tag);
    assertValid([0, 9].includes(values.length) && values.every(Number.isFinite), `3×3 matrix in tag ${tag}`);
    // Some phones fill the matrices that they do not know with zeros.
    return values.some((value) => value !== 0) ? values : null;
}

function readPositiveVector(directory, tag, length) {
    const values = directory.readNumbers(tag);
    return values.length === length && values.every((value) => Number.isFinite(value) && value > 0) ? values : null;
}

function readCalibrations(directory) {
    const analogBalance = createDiagonalMatrix(readPositiveVector(directory, TAGS.analogBalance, 3) ?? [1, 1, 1]);
    const signatures = [TAGS.cameraCalibrationSignature, TAGS.profileCalibrationSignature].map(directory.readNumbers);
    const [first, second] = times(2, (index) => {
        const cameraCalibration = isEqual(...signatures) ? readMatrix(directory, TAGS.cameraCalibration[index]) : null;
        return {
            kelvin: ILLUMINANT_KELVINS[directory.readNumbers(TAGS.calibrationIlluminant[index])[0]],
            xyzToReference: readMatrix(directory, TAGS.colorMatrix[index]),
            referenceToCamera: chainMatrices(cameraCalibration ?? IDENTITY_MATRIX, analogBalance),
            forwardMatrix: readMatrix(directory, TAGS.forwardMatrix[index]),
        };
    });
    const canInterpolate =
        [first, second].every(({ kelvin, xyzToReference }) => kelvin && xyzToReference) &&
        first.kelvin !== second.kelvin;
    return canInterpolate
        ? sortBy([first, second], 'kelvin')
        : [{ ...first, xyzToReference: first.xyzToReference ?? XYZ_TO_SRGB }];
}

function readAsShotWhiteBalance(directory, calibrations) {
    const neutral = readPositiveVector(directory, TAGS.asShotNeutral, 3);
    if (neutral) {
        return findWhiteBalance(calibrations, neutral);
    }
    const [x, y] = readPositiveVector(directory, TAGS.asShotWhitePoint, 2) ?? [];
    return x + y < 1 ? getWhiteBalance([x, y, 1 - x - y]) : DAYLIGHT;
}

function readToneCurve(directory) {
    const values = directory.readNumbers(TAGS.profileToneCurve);
    if (values.length === 0) {
        return null;
    }
    const points = chunk(values, 2);
    const spansRange = values.length % 2 === 0 && points[0][0] === 0 && points.at(-1)[0] === 1;
    assertValid(spansRange && values.every(Number.isFinite), `tone curve of ${values.length} values`);
    return fitToneCurve((light) => {
        const index = points.findIndex(([x]) => x >= light);
        const [[startX, startY], [endX, endY]] = points.slice(index - 1);
        return convertLrgbToRgb({ r: startY + ((endY - startY) * (light - startX)) / (endX - startX) }).r;
    });
}

/** Returns the camera profile that engine/raw/cameraColor.js describes, from a DNG's first `directory`. */
export function readCameraProfile(directory) {
    const calibrations = readCalibrations(directory);
    // Magic Lantern writes the fraction 0/0.
    const readStops = (tag) => directory.readNumbers(tag)[0] || 0;
    const [colorimetricReference = SCENE_REFERRED] = directory.readNumbers(TAGS.colorimetricReference);
    const profile = {
        calibrations,
        asShotWhiteBalance: readAsShotWhiteBalance(directory, calibrations),
        exposureStops: readStops(TAGS.baselineExposure) + readStops(TAGS.baselineExposureOffset),
        toneCurve: readToneCurve(directory),
        isRendered: colorimetricReference !== SCENE_REFERRED,
    };
    assertValid(Math.abs(profile.exposureStops) <= MAX_BASELINE_STOPS, `baseline exposure ${profile.exposureStops}`);
    assertValid(getColorMatrix(profile).every(Number.isFinite), 'color matrix, which is singular');
    return profile;
}

/** Returns the ProfileGainTableMap, the local tone mapping of ProRAW, or null. `gainBytes` are 32-bit floats. */
export function readGainTable(directory, isLittleEndian) {
    const bytes = directory.readBytes(TAGS.profileGainTableMap);
    if (!bytes) {
        return null;
    }
    const view = createView(bytes);
    const [rowCount, columnCount, levelCount] = [0, 4, 40].map((offset) => view.getUint32(offset, isLittleEndian));
    const [spacingY, spacingX, originY, originX] = times(4, (index) => view.getFloat64(8 + 8 * index, isLittleEndian));
    const inputWeights = times(5, (index) => view.getFloat32(44 + 4 * index, isLittleEndian));
    const valueCount = rowCount * columnCount * levelCount;
    const subject = `gain table of ${columnCount}×${rowCount}×${levelCount} in ${bytes.length} bytes`;
    assertValid(valueCount > 0 && GAIN_TABLE_HEADER_LENGTH + 4 * valueCount === bytes.length, subject);
    assertSupported(valueCount <= MAX_GAIN_TABLE_VALUE_COUNT, subject);
    // An axis with one point may have any spacing.
    const spacing = [columnCount > 1 ? spacingX : 1, rowCount > 1 ? spacingY : 1];
    const parameters = [...spacing, originX, originY, ...inputWeights];
    assertValid(parameters.every(Number.isFinite) && Math.min(...spacing) > 0, `gain table parameters ${parameters}`);
    return {
        pointCounts: [columnCount, rowCount, levelCount],
        spacing,
        origin: [originX, originY],
        inputWeights,
        gainBytes: bytes.subarray(GAIN_TABLE_HEADER_LENGTH),
        isLittleEndian,
    };
}
