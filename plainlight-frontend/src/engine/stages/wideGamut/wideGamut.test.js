import { createTestEngine } from '../../../../test/createTestEngine';
import { getMaxDifference, getSpread } from '../../../../test/levelMetrics';

const GRAY = [128, 128, 128];
const RED = [190, 70, 70];
const SKIN = [200, 150, 126];
const CALIBRATION = { red: { h: 80, s: -60 }, green: { h: -70, s: 50 }, blue: { h: -90, s: 100 } };

let drawSource, renderEdit;

beforeAll(async () => {
    ({ drawSource, renderEdit } = await createTestEngine());
});

function renderColor(color, params, colorSpace = 'srgb') {
    const source = drawSource({ width: 1, height: 1, colorSpace }, () => color);
    return renderEdit(source, { params }).getColor(0, 0);
}

describe.each(['srgb', 'display-p3'])('in %s', (colorSpace) => {
    const params = {
        calibration: { shadowTint: 1e-6 },
        parametricCurve: { darks: 1e-6 },
        hsl: { red: { h: 1e-6 } },
        grading: { mids: { sat: 1e-6, lum: 1e-6 } },
        lightroomStyle: { hsl: 1, grading: 1 },
    };

    test.each([[[0, 0, 0]], [[9, 4, 2]], [[0, 140, 160]], [SKIN], [[255, 255, 255]]])(
        'negligible values of every stage leave %j within one level',
        (color) => {
            expect(
                getMaxDifference(renderColor(color, params, colorSpace), renderColor(color, {}, colorSpace)),
            ).toBeLessThanOrEqual(1);
        },
    );
});

describe('calibration', () => {
    test('the primaries leave gray unchanged', () => {
        expect(renderColor(GRAY, { calibration: CALIBRATION })).toEqual(GRAY);
    });

    test('a positive red hue turns red toward orange', () => {
        const [, green, blue] = renderColor(RED, { calibration: { red: { h: 50 } } });
        expect(green - blue).toBeGreaterThan(25);
    });

    test('a positive shadow tint turns dark gray toward magenta', () => {
        const [red, green] = renderColor([50, 50, 50], { calibration: { shadowTint: 100 } });
        expect(red - green).toBeGreaterThan(8);
    });

    test('the light that it clips does not color a monochrome photo', () => {
        const params = { calibration: CALIBRATION, saturation: -100, parametricCurve: { darks: 10 } };
        expect(getSpread(renderColor([0, 140, 160], params))).toBe(0);
    });
});

test('white balance neutralizes the same cast in Lightroom style', () => {
    const cast = renderColor(GRAY, { temperature: -30 });
    expect(getSpread(renderColor(cast, { temperature: 30, lightroomStyle: { color: 1 } }))).toBeLessThanOrEqual(2);
});

test('the Lightroom-style orange band is centered on skin', () => {
    expect(getSpread(renderColor(SKIN, { hsl: { orange: { s: -100 } }, lightroomStyle: { hsl: 1 } }))).toBeLessThan(4);
});

test('raising the luminance of the shadows lifts black', () => {
    expect(renderColor([0, 0, 0], { grading: { shadows: { lum: 50 } } })[0]).toBeGreaterThan(12);
});
