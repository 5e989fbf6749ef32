import mean from 'lodash/mean';
import { createTestEngine } from '../../../test/createTestEngine';

const SIZE = { width: 32, height: 24 };
const ROW_SIZE = { width: 384, height: 1 };

let drawSource, renderEdit;

beforeAll(async () => {
    ({ drawSource, renderEdit } = await createTestEngine());
});

// Deterministic and uniform in −1..1.
const getNoise = (x, y) => 2 * (Math.abs(Math.sin(x * 12.9898 + y * 78.233) * 43758.5453) % 1) - 1;

function renderLevels(source, params) {
    return Array.from(renderEdit(source, { params }).pixels).filter((_, index) => index % 4 === 0);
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
        const levels = renderLevels(
            drawSource(ROW_SIZE, () => 100),
            { [name]: 100 },
        );
        expect(Math.abs(mean(levels) - 100)).toBeLessThan(1);
    });
});

describe('dehaze', () => {
    test('restores the contrast of a veiled scene', () => {
        expect(
            getDeviationRatio(
                drawSource(SIZE, (x, y) => 160 + 40 * getNoise(x, y)),
                { dehaze: 100 },
            ),
        ).toBeGreaterThan(1.5);
    });

    test('does not clip the shadows of a clear scene', () => {
        expect(
            renderLevels(
                drawSource({ width: 256, height: 1 }, (x) => x),
                { dehaze: 100 },
            )[20],
        ).toBeGreaterThan(2);
    });
});

describe('noise reduction', () => {
    test('removes most luma noise', () => {
        expect(
            getDeviationRatio(
                drawSource(SIZE, (x, y) => 128 + 8 * getNoise(x, y)),
                { noiseReduction: 75 },
            ),
        ).toBeLessThan(0.5);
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

test('the vignette is centred on the crop', () => {
    const changes = { params: { vignette: -100 }, cropRect: { x: 0, y: 0, w: 0.5, h: 0.5 } };
    const { getColor } = renderEdit(
        drawSource(SIZE, () => 150),
        changes,
    );
    expect(getColor(8, 6)[0]).toBe(150);
    expect(getColor(15, 11)[0]).toBeLessThan(60);
});

describe('grain', () => {
    // The size of the original sets how visible grain is, so this is a strip of a realistically wide photo.
    const renderGrain = () =>
        renderLevels(
            drawSource({ width: 2000, height: 1 }, () => 128),
            { grain: 100 },
        );

    test('adds noise without changing the mean', () => {
        const levels = renderGrain();
        expect(getDeviation(levels)).toBeGreaterThan(8);
        expect(Math.abs(mean(levels) - 128)).toBeLessThan(1.5);
    });

    test('is the same on every render', () => {
        expect(renderGrain()).toEqual(renderGrain());
    });
});
