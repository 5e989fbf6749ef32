import { blacks } from './stages/blacks';
import { clarity } from './stages/clarity';
import { clippingOverlay } from './stages/clippingOverlay';
import { contrast } from './stages/contrast';
import { curves } from './stages/curves';
import { dehaze } from './stages/dehaze';
import { dither } from './stages/dither';
import { exposure } from './stages/exposure';
import { gain } from './stages/gain';
import { grading } from './stages/grading';
import { grain } from './stages/grain';
import { gridLookup, rightGridLookup } from './stages/gridLookup';
import { highlights } from './stages/highlights';
import { hsl } from './stages/hsl';
import { neighbors } from './stages/neighbors';
import { coarseNoiseReduction, noiseReduction } from './stages/noiseReduction';
import { outputColorSpace } from './stages/outputColorSpace';
import { saturation } from './stages/saturation';
import { shadows } from './stages/shadows';
import { sharpen } from './stages/sharpen';
import { texture } from './stages/texture';
import { toneBase } from './stages/toneBase';
import { vibrance } from './stages/vibrance';
import { vignette } from './stages/vignette';
import { whiteBalance } from './stages/whiteBalance';
import { whites } from './stages/whites';

/** The stages that depend only on a pixel's color. HSL precedes saturation, so that it mixes a monochrome photo. */
export const COLOR_STAGES = [whites, blacks, contrast, hsl, vibrance, saturation, curves, grading];

/** The stages that follow sampling, in order. docs/engine.md describes the fields of a stage. */
export const PIPELINE = [
    // Restoration and detail.
    neighbors,
    noiseReduction,
    coarseNoiseReduction,
    gridLookup,
    rightGridLookup,
    toneBase,
    sharpen,
    texture,
    clarity,
    dehaze,
    // Light. The vignette precedes the curves, so matte blacks stay matte in the corners.
    whiteBalance,
    exposure,
    highlights,
    shadows,
    gain,
    vignette,
    ...COLOR_STAGES,
    // Output.
    grain,
    outputColorSpace,
    dither,
    clippingOverlay,
];
