import capitalize from 'lodash/capitalize';
import { HUE_BANDS } from 'plainlight-params';

export const CAMERA_RAW_NAMESPACE = { prefix: 'crs', uri: 'http://ns.adobe.com/camera-raw-settings/1.0/' };

const HSL_SETTINGS = Object.keys(HUE_BANDS).flatMap((band) => [
    [`HueAdjustment${capitalize(band)}`, `hsl.${band}.h`],
    [`SaturationAdjustment${capitalize(band)}`, `hsl.${band}.s`],
    [`LuminanceAdjustment${capitalize(band)}`, `hsl.${band}.l`],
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
    SplitToningBalance: 'grading.balance',
    Sharpness: 'sharpen',
    LuminanceSmoothing: 'noiseReduction',
    ColorNoiseReduction: 'colorNoiseReduction',
    Texture: 'texture',
    Clarity2012: 'clarity',
    Dehaze: 'dehaze',
    PostCropVignetteAmount: 'vignette',
    GrainAmount: 'grain',
};

/** In a black and white preset, the gray mixer does the work of HSL luminance. */
export const PATHS_BY_GRAY_MIXER_SETTING = Object.fromEntries(
    Object.keys(HUE_BANDS).map((band) => [`GrayMixer${capitalize(band)}`, `hsl.${band}.l`]),
);
