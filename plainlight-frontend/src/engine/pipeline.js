import { blacks } from './stages/blacks';
import { clippingOverlay } from './stages/clippingOverlay';
import { contrast } from './stages/contrast';
import { curves } from './stages/curves';
import { dither } from './stages/dither';
import { exposure } from './stages/exposure';
import { grading } from './stages/grading';
import { hsl } from './stages/hsl';
import { linearGain } from './stages/linearGain';
import { outputColorSpace } from './stages/outputColorSpace';
import { saturation } from './stages/saturation';
import { vibrance } from './stages/vibrance';
import { vignette } from './stages/vignette';
import { whiteBalance } from './stages/whiteBalance';
import { whites } from './stages/whites';

/** The stages that follow sampling, in order. docs/engine.md describes the fields of a stage. */
export const PIPELINE = [
    whiteBalance,
    exposure,
    linearGain,
    whites,
    blacks,
    contrast,
    hsl,
    vibrance,
    saturation,
    vignette,
    curves,
    grading,
    outputColorSpace,
    dither,
    clippingOverlay,
];
