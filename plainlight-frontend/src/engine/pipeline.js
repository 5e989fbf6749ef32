import { createMaskStage, createMaskTintStage } from './masks/maskStages';
import { amountLimits, amounts } from './stages/amounts';
import { blacks } from './stages/blacks';
import { clarity } from './stages/clarity';
import { coarseColorNoiseReduction, colorNoiseReduction } from './stages/colorNoiseReduction';
import { contrast } from './stages/contrast';
import { curves } from './stages/curves';
import { dehaze } from './stages/dehaze';
import { exposure } from './stages/exposure';
import { grading } from './stages/grading';
import { grain, grainClumps } from './stages/grain';
import { gridLookup, rightGridLookup, toneBase } from './stages/gridLookup';
import { highlights } from './stages/highlights';
import { hsl } from './stages/hsl';
import { lut } from './stages/lut';
import { createNeighborsStage } from './stages/neighbors';
import { coarseNoiseReduction, noiseReduction } from './stages/noiseReduction';
import { clippingOverlay, dither, outputColorSpace } from './stages/output';
import { saturation } from './stages/saturation';
import { displayTransform, inverseShoulder, sensorLight, sensorSourceColor } from './stages/sceneLight';
import { shadows } from './stages/shadows';
import { sharpen, sharpenRing } from './stages/sharpen';
import { texture } from './stages/texture';
import { vibrance } from './stages/vibrance';
import { vignette, vignetteOverlay } from './stages/vignette';
import { whiteBalance } from './stages/whiteBalance';
import { whites } from './stages/whites';
import { wrapInWideGamut } from './stages/wideGamut/conversions';
import { wideColor } from './stages/wideGamut/wideColor';
import { wideCurves } from './stages/wideGamut/wideCurves';
import { gradingLuminance, wideGrading } from './stages/wideGamut/wideGrading';
import { wideHsl } from './stages/wideGamut/wideHsl';

/** The stages that depend only on a pixel's color. HSL precedes saturation, so that it mixes a monochrome photo. */
export const COLOR_STAGES = [
    wideColor,
    whites,
    blacks,
    contrast,
    hsl,
    vibrance,
    saturation,
    ...wrapInWideGamut([wideCurves, wideHsl, gradingLuminance, wideGrading]),
    curves,
    grading,
];

export const EDIT_STAGES = [
    // The amount of each slider at this pixel.
    sensorSourceColor,
    amounts,
    createMaskStage,
    amountLimits,
    // Restoration and local contrast compare the pixel with its neighbors and the maps, so they take the source's values.
    createNeighborsStage,
    noiseReduction,
    coarseNoiseReduction,
    colorNoiseReduction,
    coarseColorNoiseReduction,
    gridLookup,
    rightGridLookup,
    toneBase,
    sharpenRing,
    sharpen,
    texture,
    clarity,
    dehaze,
    // Into scene light.
    inverseShoulder,
    sensorLight,
    // Light, unclamped.
    whiteBalance,
    exposure,
    highlights,
    shadows,
    vignette,
    // To the display.
    displayTransform,
    // Look. The vignette precedes the curves, so matte blacks stay matte in the corners.
    vignetteOverlay,
    ...COLOR_STAGES,
    lut,
];

/** The EDIT_STAGES that read adjacent pixels. They are the slowest. */
export const FINE_DETAIL_STAGES = [createNeighborsStage, noiseReduction, coarseNoiseReduction, sharpenRing, sharpen];

export const OUTPUT_STAGES = [grainClumps, grain, outputColorSpace, dither, clippingOverlay, createMaskTintStage];

/**
 * The stages that follow sampling, in order. An entry may also be a function from the stage context to a stage or
 * null. docs/engine.md describes the fields of a stage.
 */
export const PIPELINE = [...EDIT_STAGES, ...OUTPUT_STAGES];

/** All that a photo without adjustments needs. Their program compiles far sooner than that of PIPELINE. */
export const BASE_STAGES = [sensorSourceColor, amounts, sensorLight, displayTransform, outputColorSpace, dither];
