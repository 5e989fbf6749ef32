import { createTestEngine } from '../../../test/createTestEngine';
import { getSpread } from '../../../test/levelMetrics';
import { DEFAULT_EDIT, mergeEdit } from '../../edits/edit';
import { UserError } from '../../utilities/UserError';
import { pickWhiteBalance } from './pickWhiteBalance';

const SIZE = { width: 200, height: 4 };
const WARM_GRAY = [160, 145, 120];
const LEFT_POINT = { x: 0.25, y: 0.5 };
const NO_CORRECTION = { temperature: 0, tint: 0 };
let testEngine;

beforeAll(async () => {
    testEngine = await createTestEngine();
});

function pickPoint(point, getColor, changes = {}) {
    const { engine, drawSource } = testEngine;
    return pickWhiteBalance(engine, drawSource(SIZE, getColor), mergeEdit(DEFAULT_EDIT, changes), point);
}

const getWarmRightColor = (x) => (x < SIZE.width / 2 ? 128 : WARM_GRAY);

test.each([
    ['warm', WARM_GRAY],
    ['cool', [150, 165, 195]],
    ['green', [100, 112, 98]],
    ['dark magenta', [60, 54, 61]],
])('makes a %s gray neutral', async (_, color) => {
    const params = await pickPoint(LEFT_POINT, () => color);

    const source = testEngine.drawSource({ width: 2, height: 2 }, () => color);
    const correctedColor = testEngine.renderEdit(source, { params }).getColor(0, 0);
    expect(getSpread(correctedColor)).toBeLessThanOrEqual(1);
});

test('averages an area, so color noise cancels', async () => {
    expect(await pickPoint(LEFT_POINT, (x) => (x % 2 === 0 ? [140, 128, 116] : [116, 128, 140]))).toEqual(
        NO_CORRECTION,
    );
});

test.each([
    ['flip', { flipH: true }],
    ['crop', { cropRect: { x: 0.5, y: 0, w: 0.5, h: 1 } }],
])('finds the point through a %s', async (_, geometry) => {
    expect((await pickPoint(LEFT_POINT, getWarmRightColor, geometry)).temperature).toBeLessThan(-20);
});

test('accepts a point in the corner', async () => {
    expect((await pickPoint({ x: 1, y: 1 }, getWarmRightColor)).temperature).toBeLessThan(-20);
});

test('ignores the current white balance and grading', async () => {
    const params = { temperature: 60, grading: { mids: { hue: 200, sat: 50 } } };

    expect(await pickPoint(LEFT_POINT, () => 128, { params })).toEqual(NO_CORRECTION);
});

test('stops at the end of the slider for a saturated color', async () => {
    expect((await pickPoint(LEFT_POINT, () => [230, 130, 30])).temperature).toBe(-100);
});

test.each([
    [0, 'too dark'],
    [255, 'too bright'],
])('rejects an area at level %i as %s', async (level, expectedText) => {
    const result = pickPoint(LEFT_POINT, () => level);

    await expect(result).rejects.toThrow(UserError);
    await expect(result).rejects.toThrow(expectedText);
});
