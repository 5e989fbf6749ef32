import * as fc from 'fast-check';
import omit from 'lodash/omit';
import { sanitizeMasks } from 'plainlight-params';
import { paramsArbitrary, partialParamsArbitrary } from 'plainlight-params/test/arbitraries';
import { DEFAULT_EDIT, mergeEdit } from '../edit';
import { getKelvin } from '../kelvinScale';
import { convertFromLightroom } from '../xmp/lightroomValues';
import { getPresetChanges, getStrengthChanges, NO_PRESET } from './presetChanges';

const WARM_PRESET = { id: 'warm', params: { temperature: 20, contrast: 30 } };
const FADED_PRESET = { id: 'faded', params: { blacks: 40 } };
const BASE_EDIT = mergeEdit(DEFAULT_EDIT, { params: { contrast: 10, exposure: 1 } });

function applyPreset(edit, preset) {
    return mergeEdit(edit, getPresetChanges(edit, preset));
}

function applyStrength(edit, strength) {
    return mergeEdit(edit, getStrengthChanges(edit, strength));
}

test('strength blends from the Params before the preset', () => {
    const edit = applyStrength(applyStrength(applyPreset(BASE_EDIT, WARM_PRESET), 80), 50);
    expect(edit.params).toMatchObject({ temperature: 10, contrast: 20, exposure: 1 });
});

test('a second preset replaces the first', () => {
    const edit = applyPreset(applyPreset(BASE_EDIT, WARM_PRESET), FADED_PRESET);
    expect(edit.params).toMatchObject({ temperature: 0, contrast: 10, blacks: 40 });
});

test('a manual change made after the preset survives a strength change', () => {
    const adjusted = mergeEdit(applyPreset(BASE_EDIT, WARM_PRESET), { params: { contrast: -5 } });
    expect(applyStrength(adjusted, 50).params).toMatchObject({ temperature: 10, contrast: -5 });
});

describe('a slider that was moved after a preset', () => {
    const BRIGHT_PRESET = { id: 'bright', params: { exposure: 0.1, contrast: 8 } };
    const adjusted = mergeEdit(applyPreset(DEFAULT_EDIT, WARM_PRESET), {
        params: { exposure: 1.5, contrast: 0, saturation: 10 },
    });

    test('stays under the next preset, although the first did not set it', () => {
        expect(applyPreset(adjusted, BRIGHT_PRESET).params.exposure).toBe(1.5);
    });

    test('stays under a third preset, even at its default', () => {
        expect(applyPreset(applyPreset(adjusted, FADED_PRESET), BRIGHT_PRESET).params.contrast).toBe(0);
    });

    test('gives way to black and white, and returns after it', () => {
        const monochrome = applyPreset(adjusted, { id: 'mono', params: { saturation: -100 } });
        expect(monochrome.params.saturation).toBe(-100);
        expect(applyPreset(monochrome, FADED_PRESET).params.saturation).toBe(10);
    });
});

describe('a grading wheel whose saturation was raised after the preset', () => {
    const tealPreset = { id: 'teal', params: { grading: { shadows: { hue: 190, sat: 34 } } } };
    const adjusted = mergeEdit(applyPreset(DEFAULT_EDIT, tealPreset), {
        params: { grading: { shadows: { sat: 50 } } },
    });

    test('keeps its hue at a lower strength', () => {
        expect(applyStrength(adjusted, 50).params.grading.shadows).toMatchObject({ hue: 190, sat: 50 });
    });

    test('keeps its hue when the preset is removed', () => {
        expect(applyPreset(adjusted, NO_PRESET).params.grading.shadows).toMatchObject({ hue: 190, sat: 50 });
    });
});

test('choosing the applied preset again keeps its strength', () => {
    const edit = applyStrength(applyPreset(BASE_EDIT, WARM_PRESET), 40);
    expect(applyPreset(edit, WARM_PRESET)).toEqual(edit);
});

test('removing a preset restores the base Params after any strengths', () => {
    const strengthsArbitrary = fc.array(fc.integer({ min: 0, max: 100 }), { maxLength: 4 });
    fc.assert(
        fc.property(paramsArbitrary, partialParamsArbitrary, strengthsArbitrary, (params, presetParams, strengths) => {
            const withPreset = applyPreset({ ...DEFAULT_EDIT, params }, { id: 'preset', params: presetParams });
            expect(applyPreset(strengths.reduce(applyStrength, withPreset), NO_PRESET).params).toEqual(params);
        }),
    );
});

describe('a white balance in kelvins', () => {
    const preset = { id: 'shade', params: { temperature: 5 }, whiteBalance: { kelvin: 7500, tint: 10 } };

    test('selects that light on a RAW photo', () => {
        const { params } = getPresetChanges(DEFAULT_EDIT, preset, { asShotWhiteBalance: { kelvin: 5000, tint: 4 } });
        expect(getKelvin(5000, params.temperature)).toBeCloseTo(7500, -2);
        expect(params.tint).toBe(6);
    });

    test("leaves a rendered photo to the preset's offsets", () => {
        expect(getPresetChanges(DEFAULT_EDIT, preset, {}).params).toMatchObject({ temperature: 5, tint: 0 });
    });
});

describe("a Lightroom preset's Exposure", () => {
    const rawPhoto = { asShotWhiteBalance: { kelvin: 5000, tint: 0 }, isDeveloped: true };
    const scaledParams = convertFromLightroom({ exposure: 2 });
    const masks = sanitizeMasks([{ params: scaledParams, components: [{ type: 'sky' }] }]);
    const preset = { id: 'bright', params: scaledParams, masks, hasScaledExposure: true };

    test.each([
        ['is in plain stops on a RAW photo', DEFAULT_EDIT, preset, rawPhoto, 2],
        ['is scaled on a rendered photo', DEFAULT_EDIT, preset, {}, 3.05],
        ['is scaled on a DNG in rendering 1', { ...DEFAULT_EDIT, renderingVersion: 1 }, preset, rawPhoto, 3.05],
        ['stays as an earlier release stored it', DEFAULT_EDIT, omit(preset, 'hasScaledExposure'), rawPhoto, 3.05],
    ])('%s, also in a mask', (_, edit, appliedPreset, photo, exposure) => {
        expect(getPresetChanges(edit, appliedPreset, photo)).toMatchObject({
            params: { exposure },
            masks: [{ params: { exposure } }],
        });
    });
});
