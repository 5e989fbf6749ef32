// The color model of the DNG specification, chapter 6. A camera profile is `{calibrations, asShotWhiteBalance,
// exposureStops, toneCurve, isRendered}`. Its one or two calibrations, by rising `kelvin`, have these row-major matrices:
// - `xyzToReference`: ColorMatrix
// - `referenceToCamera`: AnalogBalance × CameraCalibration
// - `forwardMatrix`: ForwardMatrix, or null
import chunk from 'lodash/chunk';
import clamp from 'lodash/clamp';
import range from 'lodash/range';
import { convertParamsToWhiteBalance } from '../../edits/kelvinScale';
import { chainMatrices, createDiagonalMatrix, invertMatrix } from '../../utilities/matrices';
import { SRGB } from '../color/colorProfiles';
import { transposeMatrix } from '../gpu/passes';
import { LUMA_WEIGHTS } from '../shaderLibrary';
import { getWhiteBalance, getWhitePoint } from './colorTemperature';
import { createDefaultToneCurve } from './toneCurve';

const XYZ_TO_BRADFORD = [0.8951, 0.2664, -0.1614, -0.7502, 1.7135, 0.0367, 0.0389, -0.0685, 1.0296];
// The sliders' corners describe lights that are outside a camera's gamut, where a channel would be negative.
const MIN_WHITE_FRACTION = 0.02;
const WHITE_BALANCE_ITERATION_COUNT = 20;
// Colorimetric color looks dull beside any camera's JPEG. This gives about the saturation of Lightroom's default.
const SATURATION = 1.15;
const SATURATION_MATRIX = range(3).flatMap((row) =>
    LUMA_WEIGHTS.map((weight, column) => (row === column ? SATURATION : 0) + (1 - SATURATION) * weight),
);

function transformVector(matrix, [x, y, z]) {
    return chunk(matrix, 3).map((row) => row[0] * x + row[1] * y + row[2] * z);
}

export const SRGB_TO_XYZ = transposeMatrix(SRGB.colorants.flat());
export const XYZ_TO_SRGB = invertMatrix(SRGB_TO_XYZ);
const D50_WHITE = transformVector(SRGB_TO_XYZ, [1, 1, 1]);

function clampWhite(white) {
    return white.map((value) => Math.max(value, Math.max(...white) * MIN_WHITE_FRACTION));
}

/** Returns the diagonal matrix that maps `sourceWhite` to `targetWhite`. */
function createWhiteScaling(sourceWhite, targetWhite) {
    return createDiagonalMatrix(clampWhite(sourceWhite).map((value, index) => targetWhite[index] / value));
}

/** Interpolates linearly in inverse temperature, and takes the nearer calibration outside their range. */
function interpolateCalibration([low, high], kelvin) {
    if (!high) {
        return low;
    }
    const fraction = clamp((1 / kelvin - 1 / low.kelvin) / (1 / high.kelvin - 1 / low.kelvin), 0, 1);
    const interpolateMatrix = (name) =>
        low[name] && high[name]
            ? low[name].map((value, index) => value + (high[name][index] - value) * fraction)
            : (low[name] ?? high[name]);
    return {
        xyzToReference: interpolateMatrix('xyzToReference'),
        referenceToCamera: interpolateMatrix('referenceToCamera'),
        forwardMatrix: interpolateMatrix('forwardMatrix'),
    };
}

function getXyzToCameraMatrix(calibrations, kelvin) {
    const { xyzToReference, referenceToCamera } = interpolateCalibration(calibrations, kelvin);
    return chainMatrices(xyzToReference, referenceToCamera);
}

/** Returns the camera's RGB for a white surface under the light `whiteBalance`. Its highest channel is 1. */
export function getCameraNeutral(calibrations, whiteBalance) {
    const white = transformVector(getXyzToCameraMatrix(calibrations, whiteBalance.kelvin), getWhitePoint(whiteBalance));
    return clampWhite(white).map((value) => value / Math.max(...white));
}

/** The inverse of `getCameraNeutral`. It iterates, because the matrix depends on the temperature that it finds. */
export function findWhiteBalance(calibrations, neutral) {
    let whiteBalance = getWhiteBalance(D50_WHITE);
    let { kelvin } = whiteBalance;
    for (let iteration = 0; iteration < WHITE_BALANCE_ITERATION_COUNT; iteration++) {
        whiteBalance = getWhiteBalance(
            transformVector(invertMatrix(getXyzToCameraMatrix(calibrations, kelvin)), neutral),
        );
        // Half steps, because whole ones oscillate for some cameras.
        kelvin = Math.sqrt(kelvin * whiteBalance.kelvin);
    }
    return whiteBalance;
}

/** Returns the matrix from the camera's RGB to XYZ that maps the neutral of `whiteBalance` to D50 white. */
function getCameraToXyzMatrix(calibrations, whiteBalance) {
    const { xyzToReference, referenceToCamera, forwardMatrix } = interpolateCalibration(
        calibrations,
        whiteBalance.kelvin,
    );
    // A forward matrix asks for white balance in the reference camera's space. Without one, Bradford's space is used.
    const cameraToBalancing = forwardMatrix
        ? invertMatrix(referenceToCamera)
        : chainMatrices(invertMatrix(referenceToCamera), invertMatrix(xyzToReference), XYZ_TO_BRADFORD);
    const balancingToXyz = forwardMatrix ?? invertMatrix(XYZ_TO_BRADFORD);
    const whiteScaling = createWhiteScaling(
        transformVector(cameraToBalancing, getCameraNeutral(calibrations, whiteBalance)),
        transformVector(invertMatrix(balancingToXyz), D50_WHITE),
    );
    return chainMatrices(cameraToBalancing, whiteScaling, balancingToXyz);
}

/** Returns the row-major matrix from camera RGB that is balanced as shot to linear sRGB balanced for `whiteBalance`. */
export function getColorMatrix({ calibrations, asShotWhiteBalance }, whiteBalance = asShotWhiteBalance) {
    return chainMatrices(
        createDiagonalMatrix(getCameraNeutral(calibrations, asShotWhiteBalance)),
        getCameraToXyzMatrix(calibrations, whiteBalance),
        XYZ_TO_SRGB,
    );
}

/** Returns the `sensor` of a source whose image was developed with `cameraProfile`. A file's own look is kept. */
export function describeSensor(cameraProfile) {
    const { calibrations, asShotWhiteBalance, exposureStops, toneCurve } = cameraProfile;
    const clippedLight = 1 / Math.min(...getCameraNeutral(calibrations, asShotWhiteBalance));
    return {
        exposureStops,
        toneCurve: toneCurve ?? createDefaultToneCurve(clippedLight),
        getColorMatrix(params) {
            const matrix = getColorMatrix(cameraProfile, convertParamsToWhiteBalance(asShotWhiteBalance, params));
            return transposeMatrix(toneCurve ? matrix : chainMatrices(matrix, SATURATION_MATRIX));
        },
    };
}
