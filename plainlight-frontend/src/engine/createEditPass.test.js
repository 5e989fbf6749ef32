// Exports compile a program for their edit alone. Only large outputs do, so these tests request it directly.
import { buildParams, PARAM_TABLE } from 'plainlight-params';
import { createTestEngine } from '../../test/createTestEngine';
import { getMaxDifference, getSpread, getRedLevels } from '../../test/levelMetrics';
import { DEFAULT_EDIT, mergeEdit } from '../edits/edit';
import { createEditPass } from './createEditPass';
import { getOutputSize } from './geometry';
import { createGpu } from './gpu/createGpu';
import { renderPassPixels } from './gpu/passes';
import { runSteps } from './gpu/steps';

const SIZE = { width: 16, height: 12 };
const SLIDER_PATHS = PARAM_TABLE.map(({ path }) => path).filter((path) => !path.includes('.'));

let gpu, drawSource, colorSource;

beforeAll(async () => {
    const testEngine = await createTestEngine();
    gpu = createGpu(testEngine.Skia);
    drawSource = testEngine.drawSource;
    colorSource = drawSource(SIZE, (x, y) => [x * 16, y * 21 + 8 * (x % 2), 240 - x * y]);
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
