import * as fc from 'fast-check';
import mapValues from 'lodash/mapValues';
import { DEFAULT_PARAMS, PARAMS_BY_PATH } from 'plainlight-params';
import { computeParametricLevels } from './parametricCurve';

function computeOffsets(values) {
    return computeParametricLevels({ ...DEFAULT_PARAMS.parametricCurve, ...values }).map(
        (level, input) => level - input,
    );
}

function findPeakLevel(values) {
    const offsets = computeOffsets(values);
    return offsets.indexOf(Math.max(...offsets));
}

test.each([
    ['shadows', 0],
    ['darks', 1],
    ['lights', 2],
    ['highlights', 3],
])('%s acts most in quarter %d of the levels', (region, expectedQuarter) => {
    expect(Math.floor(findPeakLevel({ [region]: 50 }) / 64)).toBe(expectedQuarter);
});

test('shadows changes no level above the midtone split', () => {
    expect(Math.max(...computeOffsets({ shadows: 100 }).slice(130))).toBeCloseTo(0);
});

test('a lower shadow split moves the shadows region down', () => {
    expect(findPeakLevel({ shadows: 50, shadowSplit: 10 })).toBeLessThan(findPeakLevel({ shadows: 50 }) - 10);
});

test('any values, crossed splits included, give levels that rise from black to white', () => {
    const arbitraries = mapValues(DEFAULT_PARAMS.parametricCurve, (_, key) => {
        const { min, max } = PARAMS_BY_PATH[`parametricCurve.${key}`];
        return fc.integer({ min, max });
    });
    fc.assert(
        fc.property(fc.record(arbitraries), (values) => {
            const levels = computeParametricLevels(values).map(Math.round);
            expect([levels[0], levels.at(-1)]).toEqual([0, 255]);
            expect(levels.slice(1).every((level, index) => level >= levels[index])).toBe(true);
        }),
    );
});
