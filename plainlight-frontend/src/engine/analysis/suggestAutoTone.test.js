import mapValues from 'lodash/mapValues';
import { createCurveFunction } from 'plainlight-params';
import { createTestEngine } from '../../../test/createTestEngine';
import { DEFAULT_EDIT, mergeEdit } from '../../edits/edit';
import { suggestAutoTone } from './suggestAutoTone';

const SIZE = { width: 41, height: 4 };
const TONE_COLUMNS = { black: 0, shadow: 6, median: 20, highlight: 34, white: 40 };
const UNDEREXPOSED_TONES = { black: 2, shadow: 28, median: 60, highlight: 95, white: 125 };
let testEngine;

beforeAll(async () => {
    testEngine = await createTestEngine();
});

/** Draws a gray ramp whose quantiles are `tones`. */
function drawRamp(tones) {
    const points = Object.entries(TONE_COLUMNS).map(([name, column]) => [column, tones[name]]);
    return testEngine.drawSource(SIZE, createCurveFunction(points));
}

async function applyAutoTone(tones) {
    const source = drawRamp(tones);
    const params = await suggestAutoTone(testEngine.engine, source, DEFAULT_EDIT);
    const { getColor } = testEngine.renderEdit(source, { params });
    return mapValues(TONE_COLUMNS, (column) => getColor(column, 0)[1]);
}

test('sets every Light slider to 0 for a well exposed photo', async () => {
    const source = drawRamp({ black: 3, shadow: 58, median: 120, highlight: 190, white: 248 });

    const params = await suggestAutoTone(testEngine.engine, source, DEFAULT_EDIT);

    expect(params).toEqual({ exposure: 0, contrast: 0, highlights: 0, shadows: 0, whites: 0, blacks: 0 });
});

test('keeps a night scene dark', async () => {
    const { median } = await applyAutoTone({ black: 0, shadow: 5, median: 18, highlight: 60, white: 255 });

    expect(median).toBeLessThan(26);
});

test('keeps a snow scene bright', async () => {
    const { median } = await applyAutoTone({ black: 20, shadow: 150, median: 212, highlight: 232, white: 246 });

    expect(median).toBeGreaterThan(205);
});

test('keeps a white backdrop white', async () => {
    const { median } = await applyAutoTone({ black: 5, shadow: 110, median: 255, highlight: 255, white: 255 });

    expect(median).toBeGreaterThan(252);
});

test('brightens an underexposed photo', async () => {
    const { median } = await applyAutoTone(UNDEREXPOSED_TONES);

    expect(median).toBeGreaterThan(100);
});

test('darkens an overexposed photo', async () => {
    const { median } = await applyAutoTone({ black: 8, shadow: 100, median: 190, highlight: 255, white: 255 });

    expect(median).toBeLessThan(175);
});

test('widens the tonal range of a dull photo', async () => {
    const { black, white } = await applyAutoTone({ black: 70, shadow: 98, median: 130, highlight: 160, white: 190 });

    expect(white - black).toBeGreaterThan(170);
});

test('lifts the shadows of a backlit photo', async () => {
    const { shadow } = await applyAutoTone({ black: 2, shadow: 20, median: 50, highlight: 230, white: 252 });

    expect(shadow).toBeGreaterThan(26);
});

test.each([0, 255])('leaves a blank photo at level %i as it is', async (level) => {
    const tones = mapValues(TONE_COLUMNS, () => level);

    expect(await applyAutoTone(tones)).toEqual(tones);
});

test('returns the same values when it runs on its own result', async () => {
    const source = drawRamp(UNDEREXPOSED_TONES);
    const params = await suggestAutoTone(testEngine.engine, source, DEFAULT_EDIT);

    expect(await suggestAutoTone(testEngine.engine, source, mergeEdit(DEFAULT_EDIT, { params }))).toEqual(params);
});
