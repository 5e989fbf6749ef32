import clamp from 'lodash/clamp';
import mean from 'lodash/mean';
import { computeLuma } from '../luma';
import { listLookPenalties } from './listLookPenalties';
import { findMemoryColorRegions, listMemoryColorPenalties } from './memoryColors';
import { measurePalette, measurePaletteDistance, subtractPalettes } from './palette';
import { computePixelWeights, describeContent, measureSharedFractions } from './sharedContent';

/** The fractions of shared content at which the reference counts as the same scene, and as unrelated. */
const SAME_SCENE_OVERLAP = 0.44;
const UNRELATED_OVERLAP = 0.2;
/** The weight of a pixel that the other picture lacks, relative to a shared one, at regularization 0. */
const MIN_BASE_WEIGHT = 0.02;
/** The palette of a photo moves toward an unrelated reference by at most this distance, in levels. */
const MAX_PALETTE_SHIFT = 150;
const FREE_TONE_DISTORTION = 0.2;
const TONE_DISTORTION_WEIGHT = 200;
/** Before any content is matched, it is unknown whether the reference is related. */
const COARSE_REGULARIZATION = 0.4;

/**
 * Returns the share (0..1) of the contrast of `sample` that is not a linear function of `originalLuma`. It rises as
 * an edit crushes one part of the tonal range or reorders the brightness of colors.
 */
function measureToneDistortion(originalLuma, sample) {
    const luma = computeLuma(sample.pixels);
    const count = luma.length;
    let [sumX, sumY, sumXX, sumYY, sumXY] = [0, 0, 0, 0, 0];
    for (let index = 0; index < count; index++) {
        const x = originalLuma[index];
        const y = luma[index];
        sumX += x;
        sumY += y;
        sumXX += x * x;
        sumYY += y * y;
        sumXY += x * y;
    }
    const varianceProduct = (count * sumXX - sumX * sumX) * (count * sumYY - sumY * sumY);
    const squaredCorrelation = varianceProduct > 0 ? (count * sumXY - sumX * sumY) ** 2 / varianceProduct : 1;
    return Math.sqrt(Math.max(0, 1 - squaredCorrelation));
}

/**
 * Returns the residual functions, `(params, sample) => residuals`, of the phases of a fit that starts from
 * `initialSample` and aims at `referenceSample`.
 */
export function createObjective(initialSample, referenceSample) {
    const referenceContent = describeContent(referenceSample);
    const referencePalette = measurePalette(referenceSample);
    const initialPalette = measurePalette(initialSample);
    const initialLuma = computeLuma(initialSample.pixels);
    const memoryColorRegions = findMemoryColorRegions(initialSample);

    // A small difference between the palettes is taken whole, and a large one only in part.
    const relativeDistance = measurePaletteDistance(initialPalette, referencePalette) / MAX_PALETTE_SHIFT;
    const excessFraction = 1 - 1 / Math.hypot(1, relativeDistance);
    const excessShift = subtractPalettes(referencePalette, initialPalette).map((shift) => excessFraction * shift);

    function listArtifactPenalties(sample, regularization) {
        const excessDistortion = Math.max(0, measureToneDistortion(initialLuma, sample) - FREE_TONE_DISTORTION);
        return [
            regularization * TONE_DISTORTION_WEIGHT * excessDistortion,
            ...listMemoryColorPenalties(memoryColorRegions, sample).map((penalty) => regularization ** 2 * penalty),
        ];
    }

    function compareWholePictures(params, sample) {
        return [
            ...subtractPalettes(measurePalette(sample), referencePalette),
            ...listLookPenalties(params, COARSE_REGULARIZATION),
        ];
    }

    /** Returns 0 if `fittedSample` shows the scene of the reference, up to 1 if it is unrelated. */
    function estimateRegularization(fittedSample) {
        const sharedMass = mean(measureSharedFractions(describeContent(fittedSample), referenceContent));
        // An extreme edit can make any photo resemble a plain reference, so a match that needs one counts for less.
        const overlap = sharedMass * (1 - excessFraction);
        return clamp((SAME_SCENE_OVERLAP - overlap) / (SAME_SCENE_OVERLAP - UNRELATED_OVERLAP), 0, 1);
    }

    /** Returns a residual function that weights the content that `fittedSample` shares with the reference. */
    function createSharedContentComparison(fittedSample, regularization) {
        const content = describeContent(fittedSample);
        const baseWeight = MIN_BASE_WEIGHT ** (1 - regularization);
        const weights = computePixelWeights(measureSharedFractions(content, referenceContent), baseWeight);
        const referenceWeights = computePixelWeights(measureSharedFractions(referenceContent, content), baseWeight);
        const targetPalette = measurePalette(referenceSample, referenceWeights).map(
            (value, index) => value - regularization * excessShift[index],
        );
        return (params, sample) => [
            ...subtractPalettes(measurePalette(sample, weights), targetPalette),
            ...listLookPenalties(params, regularization),
            ...(regularization > 0 ? listArtifactPenalties(sample, regularization) : []),
        ];
    }

    return { compareWholePictures, createSharedContentComparison, estimateRegularization };
}
