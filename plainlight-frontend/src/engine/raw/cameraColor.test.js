import * as fc from 'fast-check';
import chunk from 'lodash/chunk';
import sum from 'lodash/sum';
import { createDiagonalMatrix } from '../../utilities/matrices';
import { findWhiteBalance, getCameraNeutral, getColorMatrix, SRGB_TO_XYZ } from './cameraColor';
import { getWhiteBalance, getWhitePoint } from './colorTemperature';

const TUNGSTEN = {
    kelvin: 2850,
    xyzToReference: [1.25, -0.52, -0.17, -0.41, 1.41, 0.12, -0.07, 0.32, 0.69],
    referenceToCamera: createDiagonalMatrix([0.95, 1, 0.98]),
    forwardMatrix: [0.61, 0.09, 0.27, 0.15, 0.84, 0.01, -0.06, -0.91, 1.79],
};
const DAYLIGHT = {
    kelvin: 6500,
    xyzToReference: [0.67, -0.09, -0.11, -0.5, 1.41, 0.07, -0.22, 0.5, 0.48],
    referenceToCamera: createDiagonalMatrix([0.97, 1, 0.96]),
    forwardMatrix: SRGB_TO_XYZ,
};
const CALIBRATIONS = [TUNGSTEN, DAYLIGHT];

const whiteBalanceArbitrary = fc.record({
    kelvin: fc.integer({ min: 2000, max: 12_000 }),
    tint: fc.integer({ min: -50, max: 10 }),
});
const calibrationsArbitrary = fc.constantFrom(
    CALIBRATIONS,
    CALIBRATIONS.map((calibration) => ({ ...calibration, forwardMatrix: null })),
    [DAYLIGHT],
);

const matchNumbers = (values) => values.map((value) => expect.closeTo(value, 3));
const matchWhiteBalance = ({ kelvin, tint }) => ({ kelvin: expect.closeTo(kelvin, 0), tint: expect.closeTo(tint, 1) });

test.each([
    ['illuminant A', [1.0985, 1, 0.3558], { kelvin: 2856, tint: 0 }],
    ['D50', [0.9642, 1, 0.8251], { kelvin: 5003, tint: 9.6 }],
    ['D65', [0.9505, 1, 1.0888], { kelvin: 6504, tint: 9.6 }],
])('%s has its published temperature and distance from the locus', (_, xyz, { kelvin, tint }) => {
    expect(getWhiteBalance(xyz)).toEqual({ kelvin: expect.closeTo(kelvin, -1.5), tint: expect.closeTo(tint, 0) });
});

test('getWhiteBalance inverts getWhitePoint', () => {
    fc.assert(
        fc.property(whiteBalanceArbitrary, (whiteBalance) => {
            expect(getWhiteBalance(getWhitePoint(whiteBalance))).toEqual(matchWhiteBalance(whiteBalance));
        }),
    );
});

test('findWhiteBalance inverts getCameraNeutral', () => {
    fc.assert(
        fc.property(calibrationsArbitrary, whiteBalanceArbitrary, (calibrations, whiteBalance) => {
            const neutral = getCameraNeutral(calibrations, whiteBalance);
            expect(findWhiteBalance(calibrations, neutral)).toEqual(matchWhiteBalance(whiteBalance));
        }),
    );
});

test('a white surface under the chosen light becomes white, whatever the as-shot balance', () => {
    const arbitraries = [calibrationsArbitrary, whiteBalanceArbitrary, whiteBalanceArbitrary];
    fc.assert(
        fc.property(...arbitraries, (calibrations, asShotWhiteBalance, light) => {
            const asShotNeutral = getCameraNeutral(calibrations, asShotWhiteBalance);
            const surface = getCameraNeutral(calibrations, light).map((value, index) => value / asShotNeutral[index]);
            const rows = chunk(getColorMatrix({ calibrations, asShotWhiteBalance }, light), 3);
            const rgb = rows.map((row) => sum(row.map((value, index) => value * surface[index])));
            expect(rgb).toEqual(matchNumbers([1, 1, 1]));
        }),
    );
});

test('beyond the calibrated temperatures, the nearer forward matrix applies', () => {
    const matrix = getColorMatrix({ calibrations: CALIBRATIONS, asShotWhiteBalance: { kelvin: 9000, tint: 0 } });
    expect(matrix).toEqual(matchNumbers(createDiagonalMatrix([1, 1, 1])));
});

test.each([2000, 12_000].flatMap((kelvin) => [-150, 150].map((tint) => ({ kelvin, tint }))))(
    'every channel keeps a positive gain at %j',
    (whiteBalance) => {
        expect(Math.min(...getCameraNeutral(CALIBRATIONS, whiteBalance))).toBeGreaterThan(0);
    },
);
