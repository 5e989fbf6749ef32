import isEmpty from 'lodash/isEmpty';
import startCase from 'lodash/startCase';
import uniq from 'lodash/uniq';

// Settings that describe the file, or that only qualify another setting and so have no effect of their own.
const DESCRIPTIVE_SETTINGS = [
    /^(Name|ShortName|SortName|Group|Description|Cluster|UUID|Copyright|ContactInfo|PresetType|RawFileName)$/,
    /^(HasSettings|AlreadyApplied|CameraModelRestriction|OverrideLookVignette|LensProfileSetup|Tint)$/,
    /^(Supports|Requires|ShowIn|AsShot|ToneCurveName|Crop|Upright|Table_|SDR)/,
    /(Version|Digest|HueLo|HueHi|Seed)$/,
];

// Lightroom's defaults, where they are not zero.
const DEFAULT_VALUES = {
    ColorNoiseReductionDetail: 50,
    ColorNoiseReductionSmoothness: 50,
    CurveRefineSaturation: 100,
    LuminanceNoiseReductionDetail: 50,
    PerspectiveScale: 100,
    PostCropVignetteStyle: 1,
    SharpenDetail: 25,
    VignetteMidpoint: 50,
};
const NEUTRAL_TEXT = /^(false|As Shot|Embedded|Adobe (Standard|Color)|Default .*|(-1\.0+,? ?)+)$/i;

const FEATURE_NAMES = [
    [/^(CameraProfile|Look|LookTable|RGBTable)/, 'Profile'],
    [/^(WhiteBalance|Temperature)$/, 'White balance'],
    [/^LensBlur$/, 'Lens blur'],
    [/^(Lens|Defringe|AutoLateralCA|Vignette|Chromatic)/, 'Lens corrections'],
    [/^Perspective/, 'Perspective'],
    [/^HasCrop$/, 'Crop'],
    [/^Retouch/, 'Healing'],
    [/^Sharpen/, 'Sharpening detail'],
    [/NoiseReduction/, 'Noise reduction fine-tuning'],
    [/^PostCropVignette/, 'Vignette style'],
    [/^AutoGrayscaleMix$/, 'Automatic black and white mix'],
];

function isNeutralValue(value) {
    if (typeof value === 'string') {
        return Number(value) === 0 || NEUTRAL_TEXT.test(value);
    }
    if (Array.isArray(value)) {
        return value.every(isNeutralValue);
    }
    // A structure is off if it is marked inactive, or if it is a profile with a neutral name.
    const switchValue = value.Active ?? value.Name;
    return switchValue === undefined ? isEmpty(value) : isNeutralValue(switchValue);
}

function isSuperseded(name, settings) {
    const isLegacyCurve = name.startsWith('ToneCurve') && 'ToneCurvePV2012' in settings;
    const isRelativeWhiteBalance = name === 'WhiteBalance' && 'IncrementalTemperature' in settings;
    const isGovernedByMode = name === 'Temperature' && 'WhiteBalance' in settings;
    return isLegacyCurve || isRelativeWhiteBalance || isGovernedByMode || `${name}2012` in settings;
}

function hasEffect(name, settings) {
    const value = settings[name];
    const isDescriptive = DESCRIPTIVE_SETTINGS.some((pattern) => pattern.test(name));
    const isDefault = isNeutralValue(value) || (typeof value === 'string' && Number(value) === DEFAULT_VALUES[name]);
    return !isDescriptive && !isDefault && !isSuperseded(name, settings);
}

/** Returns user-facing names for those of `unmatchedNames` that would change the photo in Lightroom. */
export function listIgnoredSettings(unmatchedNames, settings) {
    const featureNames = unmatchedNames
        .filter((name) => hasEffect(name, settings))
        .map((name) => FEATURE_NAMES.find(([pattern]) => pattern.test(name))?.[1] ?? startCase(name));
    return uniq(featureNames).sort();
}
