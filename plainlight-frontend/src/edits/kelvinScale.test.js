import * as fc from 'fast-check';
import { convertParamsToWhiteBalance, convertWhiteBalanceToParams, formatKelvin, getKelvin } from './kelvinScale';

const asShotKelvinArbitrary = fc.integer({ min: 1500, max: 30_000 });
const sliderArbitrary = fc.integer({ min: -100, max: 100 });

test.each([2700, 5500, 9000])('Temperature spans 2000 K to 12000 K, and is %i K at 0 if so shot', (asShotKelvin) => {
    const labels = [-100, 0, 100].map((temperature) => formatKelvin(asShotKelvin, temperature));
    expect(labels).toEqual(['2000 K', `${asShotKelvin} K`, '12000 K']);
});

test('each step of Temperature raises the kelvins', () => {
    fc.assert(
        fc.property(asShotKelvinArbitrary, fc.integer({ min: -100, max: 99 }), (asShotKelvin, temperature) => {
            expect(getKelvin(asShotKelvin, temperature + 1)).toBeGreaterThan(getKelvin(asShotKelvin, temperature));
        }),
    );
});

test('convertWhiteBalanceToParams inverts convertParamsToWhiteBalance', () => {
    fc.assert(
        fc.property(asShotKelvinArbitrary, sliderArbitrary, sliderArbitrary, (kelvin, temperature, tint) => {
            const asShot = { kelvin, tint: 7.3 };
            const whiteBalance = convertParamsToWhiteBalance(asShot, { temperature, tint });
            expect(convertWhiteBalanceToParams(asShot, whiteBalance)).toEqual({ temperature, tint });
        }),
    );
});

test('a white balance outside the slider ranges is clamped', () => {
    const params = convertWhiteBalanceToParams({ kelvin: 5000, tint: 0 }, { kelvin: 50_000, tint: -150 });
    expect(params).toEqual({ temperature: 100, tint: -100 });
});
