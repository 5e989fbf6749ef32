import { convertRgbToHsv, convertLrgbToRgb } from 'culori';
import * as fc from 'fast-check';
import range from 'lodash/range';
import { createTestEngine } from '../../../test/createTestEngine';
import { getMaxDifference, getMaxReversal, getRedLevels, getSpread } from '../../../test/levelMetrics';
import { createDefaultToneCurve } from '../raw/toneCurve';

const SUNSET_GLOW = [253, 247, 234];
const SUNSET_SKY = [212, 160, 94];
const IDENTITY_MATRIX = [1, 0, 0, 0, 1, 0, 0, 0, 1];

let drawSource, renderEdit;

beforeAll(async () => {
    ({ drawSource, renderEdit } = await createTestEngine());
});

/** Returns the corner pixel of a flat photo, which the vignette reaches too. */
function renderColor(color, params, sensor) {
    const source = drawSource({ width: 4, height: 4, sensor }, () => color);
    return renderEdit(source, { params }).getColor(0, 0);
}

const getHsv = ([r, g, b]) => convertRgbToHsv({ r, g, b });

describe('a rendered photo', () => {
    test('any color returns unchanged from scene light', () => {
        const colors = fc.array(fc.nat(255), { minLength: 3, maxLength: 3 });
        fc.assert(
            fc.property(colors, (color) => {
                expect(renderColor(color, { exposure: 1e-9 })).toEqual(color);
            }),
        );
    });

    test('grays keep their order under any Exposure and Highlights', () => {
        const ramp = drawSource({ width: 256, height: 1 }, (x) => x);
        const lightParams = fc.record({
            exposure: fc.integer({ min: -50, max: 50 }).map((tenths) => tenths / 10),
            highlights: fc.integer({ min: -100, max: 100 }),
        });
        const property = fc.property(lightParams, (params) => {
            const levels = getRedLevels(renderEdit(ramp, { params }).pixels);
            expect(getMaxReversal(levels)).toBeLessThanOrEqual(1);
        });
        fc.assert(property);
    });

    describe.each([{ exposure: -1 }, { highlights: -100 }, { vignette: -50 }])('under %j', (params) => {
        test('a glow darkens but stays luminous', () => {
            const [red] = renderColor(SUNSET_GLOW, params);
            expect(red).toBeLessThan(245);
            expect(red).toBeGreaterThan(210);
        });

        test('a glow gains color', () => {
            expect(getSpread(renderColor(SUNSET_GLOW, params))).toBeGreaterThan(1.2 * getSpread(SUNSET_GLOW));
        });
    });

    test('a bright, saturated color darkens as the midtones do', () => {
        expect(renderColor([250, 30, 30], { exposure: -1 })[0]).toBeLessThan(200);
    });

    test('a vignette turns an orange sky amber rather than khaki', () => {
        const [before, after] = [SUNSET_SKY, renderColor(SUNSET_SKY, { vignette: -60 })].map(getHsv);
        expect(after.s).toBeGreaterThan(before.s + 0.08);
        expect(after.h).toBeLessThan(before.h);
    });

    test('Highlights recovers tones that Exposure took beyond white', () => {
        const levels = [225, 235].map((level) => renderColor(level, { exposure: 3, highlights: -100 })[0]);
        expect(levels[1] - levels[0]).toBeGreaterThan(5);
    });
});

describe('sensor data', () => {
    const encodeLight = (light) => 255 * convertLrgbToRgb({ r: light }).r;
    const createSensor = (exposureStops = 0) => ({
        exposureStops,
        toneCurve: createDefaultToneCurve(1),
        getColorMatrix: () => IDENTITY_MATRIX,
    });

    test("the default tone curve takes the sensor's white to white", () => {
        expect(renderColor(255, {}, createSensor())).toEqual([255, 255, 255]);
    });

    test('the default tone curve shows 18% gray as a camera does', () => {
        expect(Math.abs(renderColor(encodeLight(0.18), {}, createSensor())[0] - 139)).toBeLessThan(10);
    });

    test('Exposure restores a shot that is three stops darker', () => {
        const normal = renderColor(encodeLight(0.18), {}, createSensor());
        const raised = renderColor(encodeLight(0.18 / 8), { exposure: 3 }, createSensor());
        expect(getMaxDifference(raised, normal)).toBeLessThanOrEqual(2);
    });

    test('Exposure recovers what the baseline exposure takes beyond white', () => {
        const levels = range(0, 256, 15);
        const normal = levels.map((level) => renderColor(level, {}, createSensor()));
        const recovered = levels.map((level) => renderColor(level, { exposure: -3 }, createSensor(3)));
        expect(getMaxDifference(recovered, normal)).toBeLessThanOrEqual(1);
    });

    test('Temperature and Tint act only through the color matrix', () => {
        const balanced = renderColor(120, { temperature: 60, tint: 60 }, createSensor());
        expect(balanced).toEqual(renderColor(120, {}, createSensor()));
    });
});
