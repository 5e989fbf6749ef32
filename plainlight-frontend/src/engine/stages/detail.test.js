import mean from 'lodash/mean';
import { createTestEngine } from '../../../test/createTestEngine';
import { getRedLevels } from '../../../test/levelMetrics';

const SIZE = { width: 32, height: 24 };
const ROW_SIZE = { width: 384, height: 1 };

let drawSource, renderEdit;

beforeAll(async () => {
    ({ drawSource, renderEdit } = await createTestEngine());
});

// Deterministic and uniform in −1..1.
const getNoise = (x, y) => 2 * (Math.abs(Math.sin(x * 12.9898 + y * 78.233) * 43758.5453) % 1) - 1;

function renderLevels(source, params) {
    return getRedLevels(renderEdit(source, { params }).pixels);
}

function getDeviation(levels) {
    const meanLevel = mean(levels);
    return Math.sqrt(mean(levels.map((level) => (level - meanLevel) ** 2)));
}

const getDeviationRatio = (source, params) =>
    getDeviation(renderLevels(source, params)) / getDeviation(renderLevels(source, {}));

describe.each([
    ['texture', 3],
    ['clarity', 24],
])('%s', (name, period) => {
    const drawPattern = () => drawSource(ROW_SIZE, (x) => 128 + 8 * Math.sin((x * 2 * Math.PI) / period));

    test(`+100 strengthens a pattern with a period of ${period} pixels`, () => {
        expect(getDeviationRatio(drawPattern(), { [name]: 100 })).toBeGreaterThan(1.6);
    });

    test('−100 weakens that pattern', () => {
        expect(getDeviationRatio(drawPattern(), { [name]: -100 })).toBeLessThan(0.5);
    });

    test('leaves a flat area within one level', () => {
        const source = drawSource(ROW_SIZE, () => 100);
        const levels = renderLevels(source, { [name]: 100 });
        expect(Math.abs(mean(levels) - 100)).toBeLessThan(1);
    });
});

describe('dehaze', () => {
    test('restores the contrast of a veiled scene', () => {
        const source = drawSource(SIZE, (x, y) => 160 + 40 * getNoise(x, y));
        expect(getDeviationRatio(source, { dehaze: 100 })).toBeGreaterThan(1.5);
    });

    test('does not clip the shadows of a clear scene', () => {
        const source = drawSource({ width: 256, height: 1 }, (x) => x);
        expect(renderLevels(source, { dehaze: 100 })[20]).toBeGreaterThan(2);
    });
});

describe('noise reduction', () => {
    test('removes most luma noise', () => {
        const source = drawSource(SIZE, (x, y) => 128 + 8 * getNoise(x, y));
        expect(getDeviationRatio(source, { noiseReduction: 75 })).toBeLessThan(0.5);
    });

    test('removes most chroma noise', () => {
        const source = drawSource(SIZE, (x, y) => [128 + 12 * getNoise(x, y), 128, 128 - 12 * getNoise(x, y)]);
        expect(getDeviationRatio(source, { noiseReduction: 75 })).toBeLessThan(0.3);
    });

    test('keeps an edge', () => {
        const source = drawSource({ width: 16, height: 1 }, (x) => (x < 8 ? 60 : 180));
        expect(renderLevels(source, { noiseReduction: 100 })).toEqual(renderLevels(source, {}));
    });

    test('is not undone by sharpening', () => {
        const source = drawSource(SIZE, (x, y) => 128 + 8 * getNoise(x, y));
        expect(getDeviationRatio(source, { noiseReduction: 75, sharpen: 100 })).toBeLessThan(0.5);
    });
});

describe('sharpening', () => {
    const getSoftEdgeLevel = (x) => [80, 80, 80, 100, 160, 180, 180, 180][x];

    test('steepens a soft edge', () => {
        const levels = renderLevels(drawSource({ width: 8, height: 1 }, getSoftEdgeLevel), { sharpen: 100 });
        expect(levels[4] - levels[3]).toBeGreaterThan(85);
    });

    test('is weaker on a reduced copy of the original', () => {
        const source = drawSource({ width: 8, height: 1, fullWidth: 32, fullHeight: 4 }, getSoftEdgeLevel);
        const levels = renderLevels(source, { sharpen: 100 });
        expect(levels[4] - levels[3]).toBeLessThan(70);
    });
});

test('the vignette is centered on the crop', () => {
    const changes = { params: { vignette: -100 }, cropRect: { x: 0, y: 0, w: 0.5, h: 0.5 } };
    const source = drawSource(SIZE, () => 150);
    const { getColor } = renderEdit(source, changes);
    expect(getColor(8, 6)[0]).toBe(150);
    expect(getColor(15, 11)[0]).toBeLessThan(60);
});

describe('grain', () => {
    // The size of the original sets how visible grain is, so this is a strip of a realistically wide photo.
    function renderGrain() {
        const source = drawSource({ width: 2000, height: 1 }, () => 128);
        return renderLevels(source, { grain: 100 });
    }

    test('adds noise', () => {
        expect(getDeviation(renderGrain())).toBeGreaterThan(8);
    });

    test('keeps the mean level', () => {
        expect(Math.abs(mean(renderGrain()) - 128)).toBeLessThan(1.5);
    });

    test('is the same on every render', () => {
        expect(renderGrain()).toEqual(renderGrain());
    });
});

describe('color noise reduction', () => {
    const drawColorNoise = () => drawSource(SIZE, (x, y) => [128 + 10 * getNoise(x, y), 128 - 3 * getNoise(x, y), 128]);

    test.each([
        [25, 0.4],
        [60, 0.25],
    ])('at %i leaves under %f of the color noise', (colorNoiseReduction, expected) => {
        expect(getDeviationRatio(drawColorNoise(), { colorNoiseReduction })).toBeLessThan(expected);
    });

    test('keeps gray detail', () => {
        const source = drawSource(SIZE, (x, y) => 128 + 10 * getNoise(x, y));
        expect(getDeviationRatio(source, { colorNoiseReduction: 100 })).toBeCloseTo(1, 1);
    });

    test('does not spread a color across an edge', () => {
        const source = drawSource(SIZE, (x) => (x < 16 ? [200, 90, 90] : [90, 120, 120]));
        const { getColor } = renderEdit(source, { params: { colorNoiseReduction: 100 } });
        expect(Math.abs(getColor(16, 12)[0] - 90)).toBeLessThanOrEqual(1);
    });
});
