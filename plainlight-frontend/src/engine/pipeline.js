import { blacks } from './stages/blacks';
import { clarity } from './stages/clarity';
import { clippingOverlay } from './stages/clippingOverlay';
import { contrast } from './stages/contrast';
import { curves } from './stages/curves';
import { dehaze } from './stages/dehaze';
import { dither } from './stages/dither';
import { exposure } from './stages/exposure';
import { grading } from './stages/grading';
import { grain } from './stages/grain';
import { highlights } from './stages/highlights';
import { hsl } from './stages/hsl';
import { linearGain } from './stages/linearGain';
import { neighbors } from './stages/neighbors';
import { noiseReduction } from './stages/noiseReduction';
import { outputColorSpace } from './stages/outputColorSpace';
import { saturation } from './stages/saturation';
import { shadows } from './stages/shadows';
import { sharpen } from './stages/sharpen';
import { surroundings } from './stages/surroundings';
import { texture } from './stages/texture';
import { vibrance } from './stages/vibrance';
import { vignette } from './stages/vignette';
import { whiteBalance } from './stages/whiteBalance';
import { whites } from './stages/whites';

/** The stages that follow sampling, in order. docs/engine.md describes the fields of a stage. */
export const PIPELINE = [
    // Restoration and detail.
    neighbors,
    noiseReduction,
    surroundings,
    sharpen,
    texture,
    clarity,
    dehaze,
    // Gains, which are collected and then applied together in linear light.
    whiteBalance,
    exposure,
    highlights,
    shadows,
    linearGain,
    // Tone.
    whites,
    blacks,
    contrast,
    // Colour. HSL precedes saturation, so its luminance sliders mix a monochrome photo.
    hsl,
    vibrance,
    saturation,
    // Style. The vignette precedes the curves, so matte blacks stay matte in the corners.
    vignette,
    curves,
    grading,
    grain,
    // Output.
    outputColorSpace,
    dither,
    clippingOverlay,
];
