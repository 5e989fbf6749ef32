import range from 'lodash/range';
import { createTestEngine } from '../../../test/createTestEngine';
import { getMaxReversal, getSpread } from '../../../test/levelMetrics';

let drawSource, renderEdit, rampSource;

beforeAll(async () => {
    ({ drawSource, renderEdit } = await createTestEngine());
    rampSource = drawSource({ width: 256, height: 1 }, (x) => x);
});

function renderRow(source, params, channel = 1) {
    const { getColor } = renderEdit(source, { params });
    return range(source.width).map((x) => getColor(x, 0)[channel]);
}

const renderRamp = (params, channel) => renderRow(rampSource, params, channel);
const decodeLevel = (level) => ((level / 255 + 0.055) / 1.055) ** 2.4;

test.each([-2, -1, 1])('exposure %d scales linear light by that many stops', (exposure) => {
    expect(Math.log2(decodeLevel(renderRamp({ exposure })[100]) / decodeLevel(100))).toBeCloseTo(exposure, 1);
});

test('raising exposure compresses highlights instead of clipping them', () => {
    const levels = renderRamp({ exposure: 1 });
    expect(levels[255] - levels[220]).toBeGreaterThan(10);
});

describe.each([
    ['highlights', 200, 40],
    ['shadows', 45, 210],
    ['whites', 210, 30],
    ['blacks', 30, 220],
])('%s', (name, affectedLevel, distantLevel) => {
    test.each([-100, 100])(`%d moves level ${affectedLevel} in that direction`, (amount) => {
        const levels = renderRamp({ [name]: amount });
        expect((levels[affectedLevel] - affectedLevel) * Math.sign(amount)).toBeGreaterThan(12);
    });

    test.each([-100, 100])(`%d leaves level ${distantLevel} unchanged`, (amount) => {
        const levels = renderRamp({ [name]: amount });
        expect(Math.abs(levels[distantLevel] - distantLevel)).toBeLessThanOrEqual(1);
    });
});

test('contrast spreads the tones about mid gray', () => {
    const levels = renderRamp({ contrast: 100 });
    expect(levels[64]).toBeLessThan(48);
    expect(levels[192]).toBeGreaterThan(208);
});

test.each([
    [-2, 100],
    [-2, -100],
    [0, 100],
    [0, -100],
    [2, 100],
    [2, -100],
])('tones keep their order at exposure %d with every tone slider at ±%d', (exposure, amount) => {
    const levels = renderRamp({
        exposure,
        contrast: amount,
        highlights: -amount,
        shadows: amount,
        whites: -amount,
        blacks: amount,
    });
    expect(getMaxReversal(levels)).toBeLessThanOrEqual(1);
});

test('opening shadows beside a bright area leaves no halo', () => {
    const source = drawSource({ width: 384, height: 1 }, (x) => (x < 192 ? 40 : 210));
    const levels = renderRow(source, { shadows: 100, highlights: -100 });
    expect(Math.max(getSpread(levels.slice(0, 192)), getSpread(levels.slice(192)))).toBeLessThanOrEqual(2);
});

test('opened shadows keep their local contrast', () => {
    const source = drawSource({ width: 384, height: 1 }, (x) => (x % 2 === 0 ? 35 : 45));
    const levels = renderRow(source, { shadows: 100 });
    expect(levels[101] - levels[100]).toBeGreaterThanOrEqual(12);
});

test('precision survives between stages', () => {
    const levels = renderRamp({
        exposure: -3,
        curves: {
            rgb: [
                [0, 0],
                [100, 255],
            ],
        },
    });
    // Rounding to 8 bits before the curve would leave at most 101 levels.
    expect(new Set(levels).size).toBeGreaterThan(160);
});

describe('curves', () => {
    const curves = {
        r: [
            [0, 0],
            [100, 160],
            [255, 255],
        ],
    };

    test('a curve passes through its points', () => {
        expect(renderRamp({ curves }, 0)[100]).toBe(160);
    });

    test("a channel's curve leaves the other channels alone", () => {
        expect(renderRamp({ curves }, 1)).toEqual(range(256));
    });

    test('a curve runs flat past its end points', () => {
        expect(
            renderRamp({
                curves: {
                    rgb: [
                        [50, 50],
                        [255, 255],
                    ],
                },
            })[10],
        ).toBe(50);
    });
});
