import * as fc from 'fast-check';
import { partialParamsArbitrary } from 'plainlight-params/test/arbitraries';
import { buildSettings } from './buildSettings';
import { readSettingParams } from './readSettingParams';
import { OWN_PARAMS_PROPERTY } from './settingNames';

const readParams = (settings) => readSettingParams(settings).params;

test('scales a slider that is weaker here than in Lightroom', () => {
    expect(readParams({ Contrast2012: '+40' })).toEqual({ contrast: 50 });
});

test('takes calibration and the parametric curve as they are', () => {
    expect(readParams({ BlueHue: '-30', ParametricDarks: '+12' })).toEqual({
        calibration: { blue: { h: -30 } },
        parametricCurve: { darks: 12 },
    });
});

test.each([
    ['color', { Vibrance: '+10' }],
    ['curves', { ToneCurvePV2012Red: ['0, 10', '255, 255'] }],
    ['hsl', { HueAdjustmentAqua: '+10' }],
    ['grading', { ColorGradeGlobalSat: '10' }],
])('selects the Lightroom style for an adjusted %s group', (group, settings) => {
    expect(readParams(settings).lightroomStyle).toEqual({ [group]: 1 });
});

test('a group that is stated at its defaults keeps the default style', () => {
    expect(readParams({ HueAdjustmentAqua: '0' }).lightroomStyle).toEqual({ hsl: 0 });
});

test('split toning from before color grading blends fully', () => {
    expect(readParams({ SplitToningShadowSaturation: '20' }).grading.blending).toBe(100);
});

test('shared grading is not read as split toning', () => {
    expect(readParams(buildSettings({ grading: { shadows: { sat: 20 } } })).grading.blending).toBe(50);
});

test("a vignette without a shape gets Lightroom's default shape", () => {
    const settings = { PostCropVignetteAmount: '-20' };
    const shape = { PostCropVignetteMidpoint: '50', PostCropVignetteFeather: '50' };
    expect(readParams(settings)).toEqual(readParams({ ...settings, ...shape }));
});

test('strong Blacks add to the parametric darks', () => {
    expect(readParams({ Blacks2012: '-80', ParametricDarks: '+10' }).parametricCurve).toEqual({ darks: -20 });
});

test('sharing takes strong Blacks back out of the parametric darks', () => {
    const params = readParams({ Blacks2012: '-100', ParametricDarks: '+10' });
    expect(buildSettings(params)).toEqual({ Blacks2012: '-100', ParametricDarks: '10' });
});

test('black and white drops the HSL that Lightroom hides', () => {
    expect(readParams({ ConvertToGrayscale: 'True', LuminanceAdjustmentRed: '+40' })).toEqual({ saturation: -100 });
});

test('names the approximated settings that are not zero', () => {
    expect(readSettingParams({ Shadows2012: '+20', Dehaze: '0', RedHue: '+5' }).approximated).toEqual(['Shadows']);
});

test('settings that were changed elsewhere override the exact Params', () => {
    const settings = { Contrast2012: '8', [OWN_PARAMS_PROPERTY]: '{"contrast":50}' };
    expect(readParams(settings)).toEqual({ contrast: 10 });
});

test('malformed exact Params fall back to the settings', () => {
    expect(readParams({ Contrast2012: '8', [OWN_PARAMS_PROPERTY]: '{"contr' })).toEqual({ contrast: 10 });
});

test('an imported value translates back within 1', () => {
    const names = fc.constantFrom(
        'Contrast2012',
        'Shadows2012',
        'Whites2012',
        'Blacks2012',
        'IncrementalTemperature',
        'Saturation',
        'PostCropVignetteAmount',
        'HueAdjustmentBlue',
    );
    fc.assert(
        fc.property(names, fc.integer({ min: -40, max: 40 }), (name, value) => {
            const settings = buildSettings(readParams({ [name]: String(value) }));
            expect(Math.abs(settings[name] - value)).toBeLessThanOrEqual(1);
        }),
    );
});

test('the settings of any Params are within the limits of an import', () => {
    fc.assert(
        fc.property(partialParamsArbitrary, (params) => {
            expect(readSettingParams(buildSettings(params)).limited).toEqual([]);
        }),
    );
});
