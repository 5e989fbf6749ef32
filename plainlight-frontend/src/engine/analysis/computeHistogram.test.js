import sum from 'lodash/sum';
import { createTestEngine } from '../../../test/createTestEngine';
import { DEFAULT_EDIT, mergeEdit } from '../../edits/edit';
import { computeHistogram } from './computeHistogram';

const SIZE = { width: 16, height: 8 };
const PIXEL_COUNT = SIZE.width * SIZE.height;
let testEngine;

beforeAll(async () => {
    testEngine = await createTestEngine();
});

function getHistogram(getColor, changes = {}) {
    const { engine, drawSource } = testEngine;
    return computeHistogram(engine, drawSource(SIZE, getColor), mergeEdit(DEFAULT_EDIT, changes));
}

test.each([
    ['r', 50],
    ['g', 25],
    ['b', 2],
    ['luma', 29],
])('counts a uniform color in one of the 64 bins of %s', (channel, expectedBin) => {
    const expectedCounts = new Array(64).fill(0);
    expectedCounts[expectedBin] = PIXEL_COUNT;

    expect(getHistogram(() => [202, 102, 10])[channel]).toEqual(expectedCounts);
});

test('moves right as exposure rises', () => {
    const { luma } = getHistogram(() => 100, { params: { exposure: 1 } });

    expect(sum(luma.slice(32))).toBe(PIXEL_COUNT);
});

test('leaves out what the crop removes', () => {
    const { luma } = getHistogram((x) => (x < 8 ? 40 : 200), { cropRect: { x: 0, y: 0, w: 0.5, h: 1 } });

    expect(luma[10]).toBe(sum(luma));
});

test('reports the clipped fraction at each end', () => {
    const levels = [0, 255, 255, 128];

    expect(getHistogram((x) => levels[x % 4]).clipping).toEqual({ shadows: 0.25, highlights: 0.5 });
});

test('counts pure red as a clipped highlight, not as a clipped shadow', () => {
    expect(getHistogram(() => [255, 0, 0]).clipping).toEqual({ shadows: 0, highlights: 1 });
});
