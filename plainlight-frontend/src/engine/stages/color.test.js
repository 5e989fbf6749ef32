import { convertHsvToRgb, convertRgbToHsv } from 'culori';
import { HUE_BANDS } from 'plainlight-params';
import { createTestEngine } from '../../../test/createTestEngine';
import { getSpread } from '../../../test/levelMetrics';

const GRAY = [128, 128, 128];
const WHITE = [255, 255, 255];
const SKIN = [200, 160, 130];
const SKY = [130, 160, 200];

let drawSource, renderEdit;

beforeAll(async () => {
    ({ drawSource, renderEdit } = await createTestEngine());
});

function renderColor(color, params) {
    const source = drawSource({ width: 1, height: 1 }, () => color);
    return renderEdit(source, { params }).getColor(0, 0);
}

const getHue = ([r, g, b]) => convertRgbToHsv({ r, g, b }).h;

function createHueColor(hue) {
    const { r, g, b } = convertHsvToRgb({ h: hue, s: 0.65, v: 0.75 });
    return [r, g, b].map((value) => Math.round(value * 255));
}

describe('white balance', () => {
    test.each([
        [{ temperature: 50 }, 40],
        [{ temperature: -50 }, 220],
        [{ tint: 50 }, 295],
        [{ tint: -50 }, 115],
    ])('%j turns gray toward hue %d', (params, expectedHue) => {
        expect(Math.abs(getHue(renderColor(GRAY, params)) - expectedHue)).toBeLessThan(12);
    });

    test('a blown highlight stays white', () => {
        expect(renderColor(WHITE, { temperature: -80, tint: 40 })).toEqual(WHITE);
    });
});

test('saturation −100 leaves no chroma', () => {
    expect(getSpread(renderColor([220, 30, 60], { saturation: -100 }))).toBe(0);
});

test('saturation +100 keeps the hue of a color at the gamut boundary', () => {
    const orange = [250, 130, 10];
    expect(getHue(renderColor(orange, { saturation: 100 }))).toBeCloseTo(getHue(orange), 0);
});

test('vibrance raises the chroma of skin less than that of an equally muted sky', () => {
    const [skinGain, skyGain] = [SKIN, SKY].map(
        (color) => getSpread(renderColor(color, { vibrance: 100 })) - getSpread(color),
    );
    expect(skinGain).toBeGreaterThan(0);
    expect(skinGain).toBeLessThan(skyGain / 2);
});

describe.each(Object.entries(HUE_BANDS))('the %s band', (band, hue) => {
    const color = createHueColor(hue);
    const renderBand = (input, values) => renderColor(input, { hsl: { [band]: values } });

    test('turns toward the next band', () => {
        expect(getHue(renderBand(color, { h: 100 })) - hue).toBeGreaterThan(15);
    });

    test('desaturates', () => {
        expect(getSpread(renderBand(color, { s: -100 }))).toBeLessThanOrEqual(1);
    });

    test('darkens', () => {
        expect(Math.max(...renderBand(color, { l: -100 }))).toBeLessThan(0.8 * Math.max(...color));
    });

    test('leaves gray and the opposite hue alone', () => {
        const others = [GRAY, createHueColor(hue + 180)];
        expect(others.map((other) => renderBand(other, { h: 100, s: 100, l: 100 }))).toEqual(others);
    });
});

describe('grading', () => {
    const splitTone = { shadows: { hue: 220, sat: 60 }, highs: { hue: 40, sat: 60 } };

    test.each([
        [45, 220],
        [210, 40],
    ])('tones level %d of a monochrome photo with hue %d', (level, expectedHue) => {
        const color = renderColor([level, level, level], { saturation: -100, grading: splitTone });
        expect(Math.abs(getHue(color) - expectedHue)).toBeLessThan(3);
    });

    test('a positive balance extends the highlight tint to mid gray', () => {
        const [red, , blue] = renderColor(GRAY, { grading: { ...splitTone, balance: 80 } });
        expect(red - blue).toBeGreaterThan(20);
    });

    test('black and white stay neutral', () => {
        const endColors = [[0, 0, 0], WHITE];
        expect(endColors.map((color) => renderColor(color, { grading: splitTone }))).toEqual(endColors);
    });
});
