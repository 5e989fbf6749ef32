// Exports compile a program for their active stages alone. Only large outputs do, so these tests request it directly.
import * as fc from 'fast-check';
import { buildParams, MASK_PARAM_PATHS, PARAM_TABLE, sanitizeMasks } from 'plainlight-params';
import { createTestEngine } from '../../test/createTestEngine';
import { getMaxDifference, getSpread, getRedLevels } from '../../test/levelMetrics';
import { DEFAULT_EDIT, mergeEdit } from '../edits/edit';
import { FULL_RECT, getOutputSize } from '../edits/geometry';
import { getSwitchName } from './composeShader';
import { createEditPass } from './createEditPass';
import { createSource } from './createSource';
import { createGpu } from './gpu/createGpu';
import { renderPassPixels } from './gpu/passes';
import { createSensorImage } from './gpu/sensorImages';
import { runSteps } from './gpu/steps';
import { createDefaultToneCurve } from './raw/toneCurve';
import { RENDERINGS } from './renderings';
import { exposure } from './stages/exposure';

const SIZE = { width: 16, height: 12 };
const IDENTITY_MATRIX = [1, 0, 0, 0, 1, 0, 0, 0, 1];
const SLIDER_PATHS = PARAM_TABLE.map(({ path }) => path).filter((path) => !path.includes('.'));

let gpu, drawSource, colorSource;

function getDetailedColor(x, y) {
    return [x * 16, y * 21 + 8 * (x % 2), 240 - x * y];
}

beforeAll(async () => {
    const testEngine = await createTestEngine();
    gpu = createGpu(testEngine.Skia);
    drawSource = testEngine.drawSource;
    colorSource = drawSource(SIZE, getDetailedColor);
});

function renderVariant(variant, source, changes, longEdge) {
    const edit = mergeEdit(DEFAULT_EDIT, changes);
    const pass = runSteps(createEditPass(gpu, source, edit, { size: getOutputSize(source, edit, longEdge), variant }));
    return Array.from(runSteps(renderPassPixels(gpu, pass)).pixels);
}

test.each([...SLIDER_PATHS, 'hsl.blue.l', 'grading.mids.sat'])('%s exports what the preview shows', (path) => {
    const changes = { params: buildParams([[path, path === 'exposure' ? 1 : 100]]) };
    const exported = renderVariant('specialized', colorSource, changes);
    expect(getMaxDifference(exported, renderVariant('switchable', colorSource, changes))).toBeLessThanOrEqual(1);
});

test.each(Object.keys(RENDERINGS).map(Number))('rendering %d exports what the preview shows', (renderingVersion) => {
    const changes = { renderingVersion, params: { exposure: 0.5, highlights: -80 } };
    const exported = renderVariant('specialized', colorSource, changes);
    expect(getMaxDifference(exported, renderVariant('switchable', colorSource, changes))).toBeLessThanOrEqual(1);
});

test('a 10-bit sensor image exports what the preview shows', () => {
    const packPixel = (code) => (3 << 30) | (code << 20) | (code << 10) | code;
    const packedPixels = Uint32Array.from({ length: SIZE.width * SIZE.height }, (_, index) => packPixel(4 * index));
    const image = createSensorImage(gpu.Skia, { ...SIZE, pixels: new Uint8Array(packedPixels.buffer) });
    const sensor = { exposureStops: 0, toneCurve: createDefaultToneCurve(1), getColorMatrix: () => IDENTITY_MATRIX };
    const source = createSource({ image, sensor });
    const changes = { params: { highlights: -80, sharpen: 40 } };
    const exported = renderVariant('specialized', source, changes);
    expect(getMaxDifference(exported, renderVariant('switchable', source, changes))).toBeLessThanOrEqual(1);
});

test('any geometry of a sharpened photo exports what the preview shows', () => {
    const geometries = fc.record({
        orientation: fc.integer({ min: 1, max: 8 }),
        rotationDeg: fc.constantFrom(0, 90, 180, 270),
        flipH: fc.boolean(),
        cropRect: fc.constantFrom(FULL_RECT, { x: 0.25, y: 0.5, w: 0.5, h: 0.25 }),
    });
    const property = fc.property(geometries, ({ orientation, ...geometry }) => {
        const source = drawSource({ ...SIZE, orientation }, getDetailedColor);
        const changes = { ...geometry, params: { sharpen: 150 } };
        const exported = renderVariant('baked', source, changes);
        expect(getMaxDifference(exported, renderVariant('switchable', source, changes))).toBeLessThanOrEqual(1);
    });
    fc.assert(property, { numRuns: 25 });
});

test('exports that differ only in their values share one program', () => {
    const [first, second] = [2, -3].map((value) => {
        const edit = mergeEdit(DEFAULT_EDIT, { params: buildParams(MASK_PARAM_PATHS.map((path) => [path, value])) });
        return runSteps(createEditPass(gpu, colorSource, edit, { size: SIZE, variant: 'baked' }));
    });
    expect(first.sksl).toBe(second.sksl);
});

test.each([
    { name: 'leaves out', followsSliders: false },
    { name: 'that follows sliders holds', followsSliders: true },
])('the program of a photo that is only cropped $name the adjustments', ({ followsSliders }) => {
    const edit = mergeEdit(DEFAULT_EDIT, { cropRect: { x: 0, y: 0, w: 0.5, h: 0.5 } });
    const options = { size: { width: 8, height: 6 }, variant: 'switchable', followsSliders };
    const { sksl } = runSteps(createEditPass(gpu, colorSource, edit, options));
    expect(sksl.includes(getSwitchName(exposure))).toBe(followsSliders);
});

test.each(SLIDER_PATHS)('a value of 1e-30 for %s, which a plan may hold, exports as 0 does', (path) => {
    const exported = renderVariant('baked', colorSource, { params: { [path]: 1e-30 } });
    expect(getMaxDifference(exported, renderVariant('baked', colorSource, {}))).toBeLessThanOrEqual(1);
});

test('the color table matches the stages that it replaces', () => {
    const params = {
        contrast: 30,
        vibrance: 30,
        hsl: { blue: { h: -30, s: 30, l: -30 } },
        curves: {
            rgb: [
                [0, 10],
                [64, 55],
                [255, 250],
            ],
        },
        grading: { highs: { hue: 40, sat: 30 } },
    };
    const [baked, direct] = ['baked', 'specialized'].map((variant) => renderVariant(variant, colorSource, { params }));
    expect(getMaxDifference(baked, direct)).toBeLessThanOrEqual(2);
});

describe('with a mask on the whole photo', () => {
    const everywhere = { type: 'linear', from: { x: 0.99, y: 0 }, to: { x: 1, y: 0 } };

    function exportWithMask(params, maskParams) {
        const masks = sanitizeMasks([{ params: maskParams, components: [everywhere] }]);
        return renderVariant('baked', colorSource, { params, masks });
    }

    test('its amount cancels the opposite amount of the slider', () => {
        const expected = renderVariant('baked', colorSource, {});
        expect(exportWithMask({ exposure: 2 }, { exposure: -2 })).toEqual(expected);
    });

    test("its sum with the slider is limited to the slider's range", () => {
        const expected = renderVariant('baked', colorSource, { params: { saturation: -100 } });
        expect(exportWithMask({ saturation: -80 }, { saturation: -80 })).toEqual(expected);
    });

    test('its white balance renders as that of the sliders does', () => {
        const expected = renderVariant('baked', colorSource, { params: { temperature: 60, tint: -40 } });
        const exported = exportWithMask({ temperature: 20 }, { temperature: 40, tint: -40 });
        expect(getMaxDifference(exported, expected)).toBeLessThanOrEqual(1);
    });

    test.each(['whites', 'blacks', 'contrast', 'saturation'])('the color table does not drop its %s', (path) => {
        const hsl = { blue: { l: -30 } };
        const expected = renderVariant('baked', colorSource, { params: { hsl, [path]: -60 } });
        expect(getMaxDifference(exportWithMask({ hsl }, { [path]: -60 }), expected)).toBeLessThanOrEqual(2);
    });
});

test.each([2.9, 5, 9])('stripes finer than the output do not alias when reduced %d times', (reduction) => {
    const source = drawSource({ width: 360, height: 18 }, (x) => 128 + 100 * Math.sin(x * 2.6));
    const width = Math.round(source.width / reduction);
    const innerLevels = getRedLevels(renderVariant('specialized', source, {}, width)).slice(3, width - 3);
    expect(getSpread(innerLevels)).toBeLessThan(20);
});

test('a straightened export is sharper than bilinear interpolation', () => {
    const source = drawSource({ width: 32, height: 32 }, (x) => 128 + 80 * Math.sin(x * 1.6));
    const changes = { rotationDeg: 7, cropRect: { x: 0.25, y: 0.25, w: 0.5, h: 0.5 } };
    const [cubicEnergy, bilinearEnergy] = ['specialized', 'switchable'].map((variant) =>
        Math.hypot(...getRedLevels(renderVariant(variant, source, changes)).map((level) => level - 128)),
    );
    expect(cubicEnergy).toBeGreaterThan(1.1 * bilinearEnergy);
});

test('a straightened export of a gradient is aligned with the preview', () => {
    const source = drawSource({ width: 16, height: 16 }, (x, y) => [x * 16, y * 16, 128]);
    const changes = { rotationDeg: 7, cropRect: { x: 0.25, y: 0.25, w: 0.5, h: 0.5 } };
    const exported = renderVariant('specialized', source, changes);
    expect(getMaxDifference(exported, renderVariant('switchable', source, changes))).toBeLessThanOrEqual(1);
});
