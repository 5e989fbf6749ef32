// A stored edit keeps its look, so the golden renders of a released rendering version never change. The test writes
// a missing one when WRITE_GOLDEN_RENDERS is set.
import { existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import { convertHsvToRgb } from 'culori';
import castArray from 'lodash/castArray';
import kebabCase from 'lodash/kebabCase';
import mapValues from 'lodash/mapValues';
import range from 'lodash/range';
import { blendParams, buildParams, DEFAULT_PARAMS, HUE_BANDS, mergeParams } from 'plainlight-params';
import sharp from 'sharp';
import { createTestEngine } from '../../test/createTestEngine';
import { photographScene } from '../../test/dngFiles';
import { RENDERING_VERSION } from '../edits/editSchema';
import { developDng, loadDevelopment } from '../photos/decoding/dng/developments';
import { unpackBlock } from '../photos/decoding/dng/unpackBlock';

const GOLDEN_DIRECTORY = path.join(__dirname, '../../test/goldenRenders');
const RENDERING_VERSIONS = range(1, RENDERING_VERSION + 1);
const CHART_SIZE = { width: 64, height: 48 };
const BAND_HEIGHT = 8;
// The width of the original sets how visible grain is.
const GRAIN_SIZE = { width: 2400, height: 1 };
// Reordering floating-point operations makes a few values round the other way.
const TOLERANCE = { maxDifference: 1, meanDifference: 0.1 };

// Deterministic and uniform in −1..1.
const getNoise = (x, y) => ((x * x * 7919 + y * y * 104_729 + x * y * 1543) % 201) / 100 - 1;

function getHsvColor(h, s, v) {
    const { r, g, b } = convertHsvToRgb({ h, s, v });
    return [r * 255, g * 255, b * 255];
}

// Each band is a function of the fractions across and down it, and of the pixel.
const CHART_BANDS = [
    (across) => 255 * across,
    (across, down) => getHsvColor(360 * across, 1 - 0.9 * down, 0.95),
    (across, down) => getHsvColor(360 * across, 0.6, 0.7 - 0.65 * down),
    (across, down) => getHsvColor(20 + 25 * down, 0.6 * (1 - across), 0.3 + 0.7 * across),
    (across, down, x, y) => [0, 1, 2].map((channel) => 30 + 190 * across + 22 * getNoise(x + 64 * channel, y)),
    (across, down, x) => (x % 32 < 16 ? 70 : 190) + 9 * Math.sin(2 * x),
];

function getChartColor(x, y) {
    const across = (x % CHART_SIZE.width) / (CHART_SIZE.width - 1);
    const down = (y % BAND_HEIGHT) / (BAND_HEIGHT - 1);
    return CHART_BANDS[Math.floor(y / BAND_HEIGHT)](across, down, x, y);
}

// Adjacent bands move in opposite directions.
function getHslParams(component, amount) {
    const bandNames = Object.keys(HUE_BANDS);
    return { hsl: mapValues(HUE_BANDS, (_, band) => ({ [component]: amount * (-1) ** bandNames.indexOf(band) })) };
}

function getCurveParams(channel, offset) {
    const points = [
        [0, offset / 4],
        [70, 70 - offset],
        [180, 180 + offset],
        [255, 255],
    ];
    return { curves: { [channel]: points } };
}

const SIGNED_SLIDERS = [
    ...['contrast', 'highlights', 'shadows', 'whites', 'blacks', 'temperature', 'tint', 'vibrance', 'saturation'],
    ...['texture', 'clarity', 'dehaze', 'vignette'],
];
const SLIDER_VALUES = [
    ...SIGNED_SLIDERS.flatMap((name) => [-90, 90].map((value) => [name, value])),
    ...[-3, -1, 1, 3].map((value) => ['exposure', value]),
    ...[25, 80].map((value) => ['noiseReduction', value]),
    ['sharpen', 120],
];
const SPLIT_TONE = { shadows: { hue: 220, sat: 70 }, highs: { hue: 40, sat: 70 } };
const COMBINED_SLIDERS = {
    brightened: { exposure: 1, highlights: -60, shadows: 40, temperature: 30, vignette: -60, dehaze: 30, sharpen: 40 },
    darkened: { exposure: -0.7, highlights: 40, contrast: 30, tint: -30, vignette: 40, clarity: 50, vibrance: 30 },
};

// Each row is a name, the Params that stay fixed, the values whose distance from their defaults is scaled, and a size.
const ADDED_IN_VERSION_2 = [
    ['calibration hue', {}, { 'calibration.red.h': 90, 'calibration.green.h': -90, 'calibration.blue.h': 90 }],
    ['calibration saturation', {}, { 'calibration.red.s': -90, 'calibration.green.s': 90, 'calibration.blue.s': 90 }],
    ['shadow tint', {}, { 'calibration.shadowTint': 100 }],
    ['parametric ends', {}, { 'parametricCurve.shadows': 90, 'parametricCurve.highlights': -90 }],
    ['parametric middle', {}, { 'parametricCurve.darks': -60, 'parametricCurve.lights': 60 }],
    ['parametric split', { parametricCurve: { darks: 90 } }, { 'parametricCurve.midtoneSplit': 80 }],
    ['grading global', { grading: { global: { hue: 40 } } }, { 'grading.global.sat': 90 }],
    ['grading blending', { grading: { shadows: { hue: 240, sat: 100 } } }, { 'grading.blending': 100 }],
    ['grading luminance inward', {}, { 'grading.shadows.lum': 90, 'grading.highs.lum': -90, 'grading.mids.lum': 90 }],
    [
        'grading luminance outward',
        {},
        { 'grading.shadows.lum': -90, 'grading.highs.lum': 90, 'grading.global.lum': 90 },
    ],
    ['vignette square', { vignette: -90 }, { vignetteMidpoint: 20, vignetteRoundness: -90 }],
    ['vignette circle', { vignette: 90 }, { vignetteFeather: 20, vignetteRoundness: 90 }],
    ['sharpen radius', { sharpen: 120 }, { sharpenRadius: 2.5 }],
    ['sharpen masking', { sharpen: 150 }, { sharpenMasking: 90 }],
    ['grain shape', { grain: 90 }, { grainSize: 90, grainRoughness: 90 }, GRAIN_SIZE],
    ['lightroom white balance', { lightroomStyle: { color: 1 } }, { temperature: 60, tint: 40, vibrance: -40 }],
    ['lightroom vibrance', { lightroomStyle: { color: 1 } }, { vibrance: 70 }],
    ['lightroom hsl', { lightroomStyle: { hsl: 1 } }, { 'hsl.red.h': 90, 'hsl.green.s': -90, 'hsl.blue.l': -60 }],
    ['lightroom grading', { lightroomStyle: { grading: 1 }, grading: SPLIT_TONE }, { 'grading.mids.sat': 60 }],
];

// `getParams(strength)` returns the case's partial Params, scaled by `strength`.
const CASES = [
    ...SLIDER_VALUES.map(([name, value]) => ({
        name: `${name} ${value < 0 ? 'minus' : 'plus'} ${Math.abs(value)}`,
        getParams: (strength) => ({ [name]: value * strength }),
    })),
    { name: 'grain', size: GRAIN_SIZE, getParams: (strength) => ({ grain: 90 * strength }) },
    ...['h', 's', 'l'].map((component) => ({
        name: `hsl ${component}`,
        getParams: (strength) => getHslParams(component, 90 * strength),
    })),
    ...['rgb', 'r', 'g', 'b'].map((channel) => ({
        name: `curve ${channel}`,
        getParams: (strength) => getCurveParams(channel, 40 * strength),
    })),
    ...Object.entries({ shadows: 220, mids: 130, highs: 40 }).map(([zone, hue]) => ({
        name: `grading ${zone}`,
        getParams: (strength) => ({ grading: { [zone]: { hue, sat: 90 * strength } } }),
    })),
    { name: 'grading balance', getParams: (strength) => ({ grading: { ...SPLIT_TONE, balance: 90 * strength } }) },
    ...Object.entries(COMBINED_SLIDERS).map(([name, params]) => ({
        name,
        getParams: (strength) => mapValues(params, (value) => value * strength),
    })),
    ...ADDED_IN_VERSION_2.map(([name, fixedParams, valuesByPath, size]) => ({
        name,
        size,
        firstVersion: 2,
        getParams: (strength) =>
            blendParams(
                mergeParams(DEFAULT_PARAMS, fixedParams),
                buildParams(Object.entries(valuesByPath)),
                100 * strength,
            ),
    })),
    ...['rgb', 'r'].map((channel) => ({
        name: `lightroom curve ${channel}`,
        firstVersion: 2,
        getParams: (strength) => ({ ...getCurveParams(channel, 40 * strength), lightroomStyle: { curves: 1 } }),
    })),
    {
        name: 'color noise reduction',
        firstVersion: 2,
        getParams: (strength) => ({ colorNoiseReduction: 45 * strength }),
    },
    ...Object.entries(COMBINED_SLIDERS).map(([name, params]) => ({
        name: `sensor data ${name}`,
        firstVersion: 2,
        isSensorData: true,
        getParams: (strength) => mapValues(params, (value) => value * strength),
    })),
];

let Skia, engine, drawSource, renderEdit;

beforeAll(async () => {
    ({ Skia, engine, drawSource, renderEdit } = await createTestEngine());
});

/** The chart's white is a stop above the sensor's. */
async function developChart() {
    function getLight(x, y) {
        const [red, green = red, blue = red] = castArray(getChartColor(x, y));
        return [red, green, blue].map((level) => 2 * (level / 255) ** 2.2);
    }
    const bytes = photographScene(getLight, CHART_SIZE);
    const development = await developDng({ engine, rawUnpacker: { unpackBlock } }, bytes, {});
    return engine.createSource(loadDevelopment(Skia, development));
}

async function writeMissingGoldenRender(filePath, { pixels, width, height }) {
    if (process.env.WRITE_GOLDEN_RENDERS && !existsSync(filePath)) {
        mkdirSync(path.dirname(filePath), { recursive: true });
        const image = sharp(pixels, { raw: { width, height, channels: 4 } });
        await image.png({ adaptiveFiltering: true }).toFile(filePath);
    }
}

function measureDifference(pixels, goldenPixels) {
    const differences = pixels.map((level, index) => Math.abs(level - goldenPixels[index]));
    return {
        maxDifference: Math.max(...differences),
        meanDifference: differences.reduce((sum, difference) => sum + difference) / differences.length,
    };
}

describe.each(RENDERING_VERSIONS)('rendering version %d', (renderingVersion) => {
    const cases = CASES.filter(({ firstVersion = 1 }) => firstVersion <= renderingVersion);

    describe.each(cases)('$name', ({ name, size = CHART_SIZE, isSensorData, getParams }) => {
        const filePath = path.join(GOLDEN_DIRECTORY, `version${renderingVersion}`, `${kebabCase(name)}.png`);
        let render, weakenedRender, goldenPixels;

        beforeAll(async () => {
            const source = isSensorData ? await developChart() : drawSource(size, getChartColor);
            render = renderEdit(source, { renderingVersion, params: getParams(1) });
            weakenedRender = renderEdit(source, { renderingVersion, params: getParams(0.9) });
            await writeMissingGoldenRender(filePath, render);
            goldenPixels = await sharp(filePath).raw().toBuffer();
        });

        test('matches its golden render', () => {
            const { maxDifference, meanDifference } = measureDifference(render.pixels, goldenPixels);
            expect(maxDifference).toBeLessThanOrEqual(TOLERANCE.maxDifference);
            expect(meanDifference).toBeLessThanOrEqual(TOLERANCE.meanDifference);
        });

        test('exceeds the tolerance when weakened by a tenth', () => {
            const { maxDifference } = measureDifference(weakenedRender.pixels, goldenPixels);
            expect(maxDifference).toBeGreaterThan(TOLERANCE.maxDifference);
        });
    });
});
