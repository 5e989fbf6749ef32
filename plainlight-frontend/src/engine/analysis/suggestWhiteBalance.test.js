import { createTestEngine } from '../../../test/createTestEngine';
import { DEFAULT_EDIT, mergeEdit } from '../../edits/edit';
import { suggestWhiteBalance } from './suggestWhiteBalance';

const SIZE = { width: 8, height: 16 };
// A cloud, sky, a wall and grass.
const DAYLIGHT_COLORS = [
    [200, 200, 200],
    [120, 150, 190],
    [170, 150, 130],
    [60, 100, 40],
];
const SUNSET_COLORS = [
    [245, 215, 170],
    [240, 170, 90],
    [220, 130, 60],
    [50, 55, 70],
];
const NO_CORRECTION = { temperature: 0, tint: 0 };

let testEngine;

beforeAll(async () => {
    testEngine = await createTestEngine();
});

/** Draws `colors` as horizontal bands, under a light with the given channel gains. */
function drawBands(colors, gains = [1, 1, 1]) {
    return testEngine.drawSource(SIZE, (x, y) =>
        colors[Math.floor((y * colors.length) / SIZE.height)].map((level, channel) => level * gains[channel]),
    );
}

const suggestParams = (source, edit = DEFAULT_EDIT) => suggestWhiteBalance(testEngine.engine, source, edit);

test.each([
    ['warm', [1, 0.9, 0.75]],
    ['cool', [0.82, 0.92, 1]],
    ['green', [0.92, 1, 0.88]],
])('removes most of a %s cast', async (_, gains) => {
    const source = drawBands(DAYLIGHT_COLORS, gains);
    const measureCloudChroma = (params) => {
        const color = testEngine.renderEdit(source, { params }).getColor(4, 1);
        return Math.max(...color) - Math.min(...color);
    };

    expect(measureCloudChroma(await suggestParams(source))).toBeLessThan(measureCloudChroma({}) / 2);
});

test.each([
    ['a neutral photo', DAYLIGHT_COLORS],
    ['a white shirt on a large lawn', [[210, 210, 210], ...Array(7).fill([80, 140, 50])]],
    ['a sunset', SUNSET_COLORS],
    ['a black photo', [[0, 0, 0]]],
    ['a blown photo', [[255, 255, 255]]],
])('leaves %s alone', async (_, colors) => {
    expect(await suggestParams(drawBands(colors))).toEqual(NO_CORRECTION);
});

test('ignores the adjustments of the current edit', async () => {
    const edit = mergeEdit(DEFAULT_EDIT, { params: { temperature: 60, grading: { highs: { hue: 120, sat: 50 } } } });

    expect(await suggestParams(drawBands(DAYLIGHT_COLORS), edit)).toEqual(NO_CORRECTION);
});
