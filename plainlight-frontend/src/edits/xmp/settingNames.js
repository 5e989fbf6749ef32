import capitalize from 'lodash/capitalize';
import upperFirst from 'lodash/upperFirst';
import { DEFAULT_PARAMS, HUE_BANDS, PRIMARY_HUES } from 'plainlight-params';

export const CAMERA_RAW_NAMESPACE = { prefix: 'crs', uri: 'http://ns.adobe.com/camera-raw-settings/1.0/' };
export const OWN_NAMESPACE = { prefix: 'plainlight', uri: 'urn:plainlight:preset:1.0/' };
/** The property of OWN_NAMESPACE that holds a shared preset's exact Params as JSON, because translation rounds. */
export const OWN_PARAMS_PROPERTY = 'ExactParams';
/** The property of OWN_NAMESPACE that holds a shared preset's `hasScaledExposure`. */
export const OWN_SCALED_EXPOSURE_PROPERTY = 'HasScaledExposure';

const HSL_SETTINGS = Object.keys(HUE_BANDS).flatMap((band) => [
    [`HueAdjustment${capitalize(band)}`, `hsl.${band}.h`],
    [`SaturationAdjustment${capitalize(band)}`, `hsl.${band}.s`],
    [`LuminanceAdjustment${capitalize(band)}`, `hsl.${band}.l`],
]);

const CALIBRATION_SETTINGS = Object.keys(PRIMARY_HUES).flatMap((primary) => [
    [`${capitalize(primary)}Hue`, `calibration.${primary}.h`],
    [`${capitalize(primary)}Saturation`, `calibration.${primary}.s`],
]);

const PARAMETRIC_SETTINGS = Object.keys(DEFAULT_PARAMS.parametricCurve).map((key) => [
    `Parametric${upperFirst(key)}`,
    `parametricCurve.${key}`,
]);

/** The Camera Raw settings that have the same range and sign as a param, and that param's path. */
export const PATHS_BY_SETTING = {
    Exposure2012: 'exposure',
    Contrast2012: 'contrast',
    Highlights2012: 'highlights',
    Shadows2012: 'shadows',
    Whites2012: 'whites',
    Blacks2012: 'blacks',
    IncrementalTemperature: 'temperature',
    IncrementalTint: 'tint',
    Vibrance: 'vibrance',
    Saturation: 'saturation',
    ...Object.fromEntries(CALIBRATION_SETTINGS),
    ShadowTint: 'calibration.shadowTint',
    ...Object.fromEntries(PARAMETRIC_SETTINGS),
    ToneCurvePV2012: 'curves.rgb',
    ToneCurvePV2012Red: 'curves.r',
    ToneCurvePV2012Green: 'curves.g',
    ToneCurvePV2012Blue: 'curves.b',
    ...Object.fromEntries(HSL_SETTINGS),
    SplitToningShadowHue: 'grading.shadows.hue',
    SplitToningShadowSaturation: 'grading.shadows.sat',
    ColorGradeMidtoneHue: 'grading.mids.hue',
    ColorGradeMidtoneSat: 'grading.mids.sat',
    SplitToningHighlightHue: 'grading.highs.hue',
    SplitToningHighlightSaturation: 'grading.highs.sat',
    ColorGradeGlobalHue: 'grading.global.hue',
    ColorGradeGlobalSat: 'grading.global.sat',
    ColorGradeShadowLum: 'grading.shadows.lum',
    ColorGradeMidtoneLum: 'grading.mids.lum',
    ColorGradeHighlightLum: 'grading.highs.lum',
    ColorGradeGlobalLum: 'grading.global.lum',
    ColorGradeBlending: 'grading.blending',
    SplitToningBalance: 'grading.balance',
    Sharpness: 'sharpen',
    SharpenRadius: 'sharpenRadius',
    SharpenEdgeMasking: 'sharpenMasking',
    LuminanceSmoothing: 'noiseReduction',
    ColorNoiseReduction: 'colorNoiseReduction',
    Texture: 'texture',
    Clarity2012: 'clarity',
    Dehaze: 'dehaze',
    PostCropVignetteAmount: 'vignette',
    PostCropVignetteMidpoint: 'vignetteMidpoint',
    PostCropVignetteFeather: 'vignetteFeather',
    PostCropVignetteRoundness: 'vignetteRoundness',
    GrainAmount: 'grain',
    GrainSize: 'grainSize',
    GrainFrequency: 'grainRoughness',
};

/** In a black and white preset, the gray mixer does the work of HSL luminance. */
export const PATHS_BY_GRAY_MIXER_SETTING = Object.fromEntries(
    Object.keys(HUE_BANDS).map((band) => [`GrayMixer${capitalize(band)}`, `hsl.${band}.l`]),
);
