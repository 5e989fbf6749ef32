// HEIF, AVIF and PNG can name their color space by the code points of ITU-T H.273 (CICP) instead of an ICC profile.
import { createParametricCurve, createProfile, DISPLAY_P3, SRGB, SRGB_CURVE } from './colorProfiles';

const REC_2020_COLORANTS = [
    [0.67348, 0.27904, -0.00194],
    [0.16566, 0.67534, 0.02998],
    [0.12505, 0.04561, 0.79684],
];
// Diffuse white in linear light, from ITU-R BT.2408.
const PQ_WHITE = 203 / 10000;
const HLG_WHITE = 0.265;
const SHOULDER_START = 0.6;

/** Maps HDR light, where 1 is diffuse white, into 0..1. */
function compressHighlights(light) {
    const headroom = 1 - SHOULDER_START;
    const excess = Math.max(light - SHOULDER_START, 0);
    return Math.min(light, SHOULDER_START) + (headroom * excess) / (headroom + excess);
}

function decodePq(value) {
    const power = value ** (1 / 78.84375);
    return (Math.max(power - 0.8359375, 0) / (18.8515625 - 18.6875 * power)) ** (1 / 0.1593017578125);
}

function decodeHlg(value) {
    return value <= 0.5 ? value ** 2 / 3 : (Math.exp((value - 0.55991073) / 0.17883277) + 0.28466892) / 12;
}

const COLORANTS_BY_CODE = { 9: REC_2020_COLORANTS, 12: DISPLAY_P3.colorants };
const CURVES_BY_CODE = {
    4: createParametricCurve([2.2]),
    8: createParametricCurve([1]),
    16: (value) => compressHighlights(decodePq(value) / PQ_WHITE),
    18: (value) => compressHighlights(decodeHlg(value) / HLG_WHITE),
};

/** Unlisted codes count as sRGB, which is also how viewers show stills with the BT.601 and BT.709 curves. */
export function getCicpProfile(primariesCode, transferCode) {
    return createProfile(
        COLORANTS_BY_CODE[primariesCode] ?? SRGB.colorants,
        CURVES_BY_CODE[transferCode] ?? SRGB_CURVE,
    );
}
