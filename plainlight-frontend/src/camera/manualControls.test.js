import * as fc from 'fast-check';
import uniq from 'lodash/uniq';
import { AUTO_VALUES, listStops, MANUAL_DIALS, resolveManualExposure } from './manualControls';

const RANGES = { shutterS: { min: 1 / 8000, max: 0.5 }, iso: { min: 55, max: 3000 } };

test.each([
    [{ shutterS: 1 / 500 }, { shutterS: 1 / 500, iso: 500 }],
    [{ iso: 200 }, { shutterS: 1 / 200, iso: 200 }],
    [{ iso: 25 }, { shutterS: 1 / 55, iso: 55 }],
    [
        { shutterS: 1 / 30, iso: 800 },
        { shutterS: 1 / 30, iso: 800 },
    ],
])('with %j set, a scene metered at 1/100 s and ISO 100 gets %j', (values, expected) => {
    expect(resolveManualExposure({ ...AUTO_VALUES, ...values }, 1, RANGES)).toEqual(expected);
});

test('a manual exposure never leaves the ranges of the lens', () => {
    const createStopArbitrary = (name) => fc.option(fc.constantFrom(...MANUAL_DIALS[name].stops));
    const manualArbitrary = fc
        .record({ shutterS: createStopArbitrary('shutterS'), iso: createStopArbitrary('iso') })
        .filter(({ shutterS, iso }) => shutterS !== null || iso !== null);
    fc.assert(
        fc.property(manualArbitrary, fc.double({ min: 0, max: 1e6, noNaN: true }), (manual, meteredProduct) => {
            const exposure = resolveManualExposure(manual, meteredProduct, RANGES);
            for (const [name, { min, max }] of Object.entries(RANGES)) {
                expect(exposure[name]).toBeGreaterThanOrEqual(min);
                expect(exposure[name]).toBeLessThanOrEqual(max);
            }
        }),
    );
});

test('listStops leaves out the stops that the lens cannot reach', () => {
    expect(listStops('iso', { min: 55, max: 130 })).toEqual([64, 80, 100, 125]);
});

test.each(Object.entries(MANUAL_DIALS))('every stop of %s has its own text', (_, { stops, formatValue }) => {
    expect(uniq(stops.map(formatValue))).toHaveLength(stops.length);
});
