import range from 'lodash/range';
import { MASK_PARAM_PATHS, sanitizeMasks } from 'plainlight-params';
import { createTestEngine } from '../../../test/createTestEngine';
import { DEFAULT_EDIT } from '../../edits/edit';
import { getSourceToOutputMatrix } from '../../edits/geometry';
import { transformPoint } from '../../utilities/matrices';

const SMALL_SIZE = { width: 40, height: 20 };
const SCENE_SIZE = { width: 120, height: 90 };
const LEFT_HALF = { type: 'linear', from: { x: 0.49, y: 0.5 }, to: { x: 0.51, y: 0.5 } };
const ELLIPSE = { type: 'radial', center: { x: 0.5, y: 0.5 }, radiusX: 0.2, radiusY: 0.15, feather: 10 };
const STROKE = { points: [0.2, 0.8].map((x) => ({ x, y: 0.5 })), radius: 0.08, feather: 20 };
const SKY_BLUE = [140, 178, 235];
const RED = [204, 38, 26];

let testEngine;
let graySource;

beforeAll(async () => {
    testEngine = await createTestEngine();
    graySource = testEngine.drawSource(SMALL_SIZE, () => 120);
});

function createMasks(components, fields) {
    return sanitizeMasks([{ components, ...fields }]);
}

/** Returns a function from a pixel's coordinates to its coverage, rounded to a tenth. */
function renderCoverage(source, components, { geometry, ...fields } = {}) {
    const changes = { ...geometry, masks: createMasks(components, fields) };
    const render = testEngine.renderEdit(source, changes, { tintedMaskId: 1, showCoverageOnly: true });
    return (x, y) => Math.round(render.getColor(x, y)[1] / 25.5) / 10;
}

function getRockColor(x, y) {
    const texture = ((x * 7919 + y * y * 104729) % 31) - 15;
    return [92 + texture, 82 + texture, 71 + texture];
}

describe('adjustments', () => {
    let source;
    beforeAll(() => {
        source = testEngine.drawSource(SMALL_SIZE, (x, y) => [10 + 12 * y, 40 + 9 * y + 14 * (x % 2), 60 + 8 * y]);
    });

    test.each(MASK_PARAM_PATHS)('%s in a mask equals the slider inside it, and leaves the rest', (path) => {
        const params = { [path]: path === 'exposure' ? 1 : 70 };
        const getColumn = (changes, x) => {
            const render = testEngine.renderEdit(source, changes);
            return range(SMALL_SIZE.height).flatMap((y) => render.getColor(x, y));
        };
        const getMaxDifference = (first, second) =>
            Math.max(...first.map((level, index) => Math.abs(level - second[index])));
        const masks = createMasks([LEFT_HALF], { params });
        expect(getColumn({ masks }, 5)).not.toEqual(getColumn({}, 5));
        expect(getMaxDifference(getColumn({ masks }, 5), getColumn({ params }, 5))).toBeLessThanOrEqual(1);
        expect(getMaxDifference(getColumn({ masks }, 35), getColumn({}, 35))).toBeLessThanOrEqual(1);
    });

    test('a hidden mask changes nothing', () => {
        const masks = createMasks([LEFT_HALF], { params: { exposure: 2 }, hidden: true });
        expect(testEngine.renderEdit(source, { masks }).pixels).toEqual(testEngine.renderEdit(source).pixels);
    });

    test('changing any number of a mask compiles no shader', () => {
        const components = [LEFT_HALF, ELLIPSE, { type: 'brush', strokes: [] }, { type: 'color', points: [] }];
        testEngine.renderEdit(source, { masks: createMasks(components) }, { tintedMaskId: 1 });
        const compileShader = jest.spyOn(testEngine.Skia.RuntimeEffect, 'Make');
        const changedComponents = [
            { ...LEFT_HALF, to: { x: 1, y: 1 } },
            { ...ELLIPSE, angleDeg: 30 },
            { type: 'brush', strokes: [STROKE] },
            { type: 'color', points: [ELLIPSE.center] },
        ];
        testEngine.renderEdit(source, { masks: createMasks(changedComponents, { params: { exposure: 1 } }) });
        expect(compileShader).not.toHaveBeenCalled();
    });
});

describe('shapes', () => {
    // The coverage at the far left, left of the center, right of the center and at the far right.
    test.each([
        ['a radial gradient', [ELLIPSE], [0, 1, 1, 0]],
        ['an inverted component', [{ ...ELLIPSE, invert: true }], [1, 0, 0, 1]],
        ['an added component', [ELLIPSE, LEFT_HALF], [1, 1, 1, 0]],
        ['a subtracted component', [ELLIPSE, { ...LEFT_HALF, mode: 'subtract' }], [0, 0, 1, 0]],
        ['an intersected component', [ELLIPSE, { ...LEFT_HALF, mode: 'intersect' }], [0, 1, 0, 0]],
        ['a stroke', [{ type: 'brush', strokes: [STROKE] }], [0, 1, 1, 0]],
        [
            'an erased dot',
            [{ type: 'brush', strokes: [STROKE, { ...STROKE, points: [{ x: 0.4, y: 0.5 }], erase: true }] }],
            [0, 0, 1, 0],
        ],
    ])('%s has the expected coverage', (_, components, expectedCoverages) => {
        const getCoverage = renderCoverage(graySource, components);
        expect([1, 16, 24, 38].map((x) => getCoverage(x, 10))).toEqual(expectedCoverages);
    });

    test('inverting a mask inverts the combination of its components', () => {
        const getCoverage = renderCoverage(graySource, [ELLIPSE, LEFT_HALF], { invert: true });
        expect([1, 24, 38].map((x) => getCoverage(x, 10))).toEqual([0, 0, 1]);
    });

    test('a radial gradient turns clockwise without changing its shape', () => {
        const getCoverage = renderCoverage(graySource, [{ ...ELLIPSE, angleDeg: 45 }]);
        expect([getCoverage(24, 14), getCoverage(24, 5), getCoverage(27, 17)]).toEqual([1, 0, 0]);
    });

    test('a mask stays on its subject through perspective, flip, rotation and crop', () => {
        const geometry = {
            perspective: { ...DEFAULT_EDIT.perspective, vertical: -40 },
            flipH: true,
            rotationDeg: 95,
            cropRect: { x: 0.2, y: 0.1, w: 0.6, h: 0.8 },
        };
        const spot = { ...ELLIPSE, center: { x: 0.3, y: 0.4 }, radiusX: 0.06, radiusY: 0.12 };
        const { width, height } = testEngine.renderEdit(graySource, geometry);
        const { x, y } = transformPoint(getSourceToOutputMatrix(SMALL_SIZE, geometry), spot.center);
        const getCoverage = renderCoverage(graySource, [spot], { geometry });
        const [column, row] = [Math.floor(x * width), Math.floor(y * height)];
        expect([getCoverage(column, row), getCoverage(column, height - 1 - row)]).toEqual([1, 0]);
    });
});

describe('brush cache', () => {
    const strokes = createMasks([
        { type: 'brush', strokes: range(60).map((index) => ({ ...STROKE, feather: index })) },
    ])[0].components[0].strokes;

    function countDrawnStrokes(previousCount, count) {
        renderCoverage(graySource, [{ type: 'brush', strokes: strokes.slice(0, previousCount) }]);
        const createPath = jest.spyOn(testEngine.Skia.Path, 'Polygon').mockClear();
        renderCoverage(graySource, [{ type: 'brush', strokes: strokes.slice(0, count) }]);
        return createPath.mock.calls.length;
    }

    test('a new stroke draws no earlier one', () => {
        expect([countDrawnStrokes(59, 60), countDrawnStrokes(50, 51)]).toEqual([1, 1]);
    });

    test('undo redraws only the strokes since the last checkpoint', () => {
        expect(countDrawnStrokes(60, 59)).toBe(9);
    });
});

describe('ranges and areas', () => {
    const RED_POINT = { x: 0.1, y: 0.2 };
    let card;
    beforeAll(() => {
        card = testEngine.drawSource({ width: 90, height: 45 }, (x, y) =>
            y < 22 && (x < 22 || x > 68) ? RED : x * 2.85,
        );
    });

    test('a luminance range covers only its tones', () => {
        const getCoverage = renderCoverage(card, [{ type: 'luminance', min: 40, max: 60 }]);
        expect([10, 45, 80].map((x) => getCoverage(x, 35))).toEqual([0, 1, 0]);
    });

    test('a color range covers that color anywhere', () => {
        const getCoverage = renderCoverage(card, [{ type: 'color', points: [RED_POINT] }]);
        expect([10, 45, 80].map((x) => getCoverage(x, 10))).toEqual([1, 0, 1]);
    });

    test('an area ends at the exact edge of the tapped region', () => {
        const getCoverage = renderCoverage(card, [{ type: 'area', points: [RED_POINT] }]);
        expect([10, 21, 22, 80].map((x) => getCoverage(x, 10))).toEqual([1, 1, 0, 0]);
    });

    test('an area includes a small hole, such as an eye', () => {
        const face = testEngine.drawSource(SCENE_SIZE, (x, y) =>
            Math.hypot(x - 60, y - 45) > 28 || Math.hypot(x - 50, y - 38) < 4 ? 30 : [225, 170, 150],
        );
        expect(renderCoverage(face, [{ type: 'area', points: [{ x: 0.55, y: 0.6 }] }])(50, 38)).toBe(1);
    });

    test.each(['area', 'color'])('%s without a point covers nothing', (type) => {
        expect(renderCoverage(card, [{ type, points: [] }])(10, 10)).toBe(0);
    });
});

describe('sky', () => {
    function renderSky(getColor) {
        return renderCoverage(testEngine.drawSource(SCENE_SIZE, getColor), [{ type: 'sky' }]);
    }

    test('follows a roof to the pixel', () => {
        const getCoverage = renderSky((x, y) => (y > (x > 40 && x < 80 ? 31 : 61) ? getRockColor(x, y) : SKY_BLUE));
        expect(range(28, 36).map((y) => getCoverage(60, y))).toEqual([1, 1, 1, 1, 0, 0, 0, 0]);
        expect(range(38, 44).map((x) => getCoverage(x, 45))).toEqual([1, 1, 1, 0, 0, 0]);
    });

    test('leaves out a calm sea of nearly its color', () => {
        const getCoverage = renderSky((x, y) => (y > 40 ? [120, 156, 212] : SKY_BLUE));
        expect([getCoverage(60, 38), getCoverage(60, 50)]).toEqual([1, 0]);
    });

    test('continues below a wire', () => {
        const getCoverage = renderSky((x, y) => (y === 25 || y > 70 ? getRockColor(x, y) : SKY_BLUE));
        expect(getCoverage(60, 50)).toBe(1);
    });

    test('shows between the twigs of a tree', () => {
        const isTwig = (x, y) => x > 70 && y < 40 && (x % 4 === 0 || y % 4 === 0);
        const getCoverage = renderSky((x, y) => (y > 70 ? getRockColor(x, y) : isTwig(x, y) ? 20 : SKY_BLUE));
        expect([getCoverage(102, 22), getCoverage(100, 22)]).toEqual([1, 0]);
    });

    test.each([
        ['rock', SCENE_SIZE],
        ['a single pixel', { width: 1, height: 1 }],
    ])('is not found in %s', async (_, size) => {
        expect(await testEngine.engine.hasSky(testEngine.drawSource(size, getRockColor))).toBe(false);
    });
});

describe('preparePreview', () => {
    const LANDSCAPE_SIZE = { width: 60, height: 45 };
    const AREA = { type: 'area', points: [{ x: 0.5, y: 0.1 }] };
    const drawLandscape = () =>
        testEngine.drawSource(LANDSCAPE_SIZE, (x, y) => (y < 24 ? SKY_BLUE : getRockColor(x, y)));
    const createEdit = (component) => ({
        ...DEFAULT_EDIT,
        masks: createMasks([component], { params: { exposure: 1 } }),
    });
    const isPrepared = (source, edit) => testEngine.engine.isPreviewPrepared(source, edit, LANDSCAPE_SIZE);
    const preparePreview = (source, edit) => testEngine.engine.preparePreview(source, edit, LANDSCAPE_SIZE);

    test.each([{ type: 'sky' }, AREA, { ...AREA, type: 'color' }])(
        'prepares a mask of type $type',
        async (component) => {
            const [source, edit] = [drawLandscape(), createEdit(component)];
            expect(isPrepared(source, edit)).toBe(false);
            await preparePreview(source, edit);
            expect(isPrepared(source, edit)).toBe(true);
        },
    );

    test('is not needed for a gradient', () => {
        expect(isPrepared(drawLandscape(), createEdit(LEFT_HALF))).toBe(true);
    });

    test('draws the strokes of a brush that outlasts a step as a synchronous render does', async () => {
        const strokes = [0.2, 0.5, 0.8].map((y) => ({ points: [{ x: 0.5, y }], radius: 0.1, feather: 50 }));
        const [source, edit] = [drawLandscape(), createEdit({ type: 'brush', strokes })];
        const expectedPixels = testEngine.engine.renderPixels(drawLandscape(), edit).pixels;
        let elapsedMs = 0;
        const clockSpy = jest.spyOn(performance, 'now').mockImplementation(() => (elapsedMs += 10));
        const wasPrepared = isPrepared(source, edit);
        await preparePreview(source, edit);
        clockSpy.mockRestore();
        expect(wasPrepared).toBe(false);
        expect(testEngine.engine.renderPixels(source, edit).pixels).toEqual(expectedPixels);
    });

    test('is needed again for another tolerance', async () => {
        const source = drawLandscape();
        await preparePreview(source, createEdit(AREA));
        expect(isPrepared(source, createEdit({ ...AREA, tolerance: 80 }))).toBe(false);
    });
});

describe('a second source', () => {
    // The second source shows only rock, so a sky in it can only come from the analysis of the first.
    async function reusesAnalysis(firstHash, secondHash) {
        const { engine, drawSource } = testEngine;
        const size = { width: 60, height: 45 };
        await engine.hasSky(
            drawSource({ ...size, contentHash: firstHash }, (x, y) => (y < 24 ? SKY_BLUE : getRockColor(x, y))),
        );
        return engine.hasSky(drawSource({ ...size, contentHash: secondHash }, getRockColor));
    }

    test('reuses the analysis of one with the same content hash', async () => {
        expect(await reusesAnalysis('same', 'same')).toBe(true);
    });

    test('is analyzed if its content hash differs', async () => {
        expect(await reusesAnalysis('first', 'second')).toBe(false);
    });

    test('is analyzed if neither has a content hash', async () => {
        expect(await reusesAnalysis(undefined, undefined)).toBe(false);
    });
});
