import clamp from 'lodash/clamp';
import mean from 'lodash/mean';
import { listLookPenalties } from './listLookPenalties';
import { measurePalette, measurePaletteDistance, shiftPalette, subtractPalettes } from './palette';
import { createSafeguards } from './safeguards';
import { computeSharedWeights, describeContent, FULL_WEIGHT } from './sharedContent';

/** The fractions of shared content at which the reference counts as the same scene, and as unrelated. */
const SAME_SCENE_OVERLAP = 0.44;
const UNRELATED_OVERLAP = 0.25;
/** The weight of a pixel that the other picture lacks, relative to a shared one, at regularization 0. */
const MIN_BASE_WEIGHT = 0.02;
/** The palette of a photo moves toward an unrelated reference by at most this distance, in levels. */
const MAX_PALETTE_SHIFT = 250;
/** An extreme edit can make any photo resemble a plain reference, so a match across this distance counts for less. */
const OVERLAP_FALLOFF_DISTANCE = 150;
/** The regularizations at which the safeguards start to apply, and apply in full. */
const SAFEGUARD_RAMP = [0.15, 0.6];
/** Before any content is matched, it is unknown whether the reference is related. */
const COARSE_REGULARIZATION = 0.4;

/** Returns 0 at `start` and before it, rising to 1 at `end`. */
function computeRamp(value, [start, end]) {
    return clamp((value - start) / (end - start), 0, 1);
}

/**
 * Returns the goals of the phases of a fit that starts from `initialSample` and aims at `referenceSample`.
 * A goal's `createComparison(fittedSample)` returns the function from `({params, sample}, pixelStride?)` to residuals
 * for the next step. A goal may have `boundsByKind` for the variables, and a `oneSidedCount` of residuals.
 */
export function createObjective(initialSample, referenceSample) {
    const referenceContent = describeContent(referenceSample);
    const referencePalette = measurePalette(referenceSample);
    const initialPalette = measurePalette(initialSample);
    const initialDistance = measurePaletteDistance(initialPalette, referencePalette);

    function compareWholePictures({ params, sample }, pixelStride) {
        return [
            ...subtractPalettes(measurePalette(sample, { pixelStride }), referencePalette),
            ...listLookPenalties(params, COARSE_REGULARIZATION),
        ];
    }

    /** Returns 0 if `fittedSample` shows the scene of the reference, up to 1 if it is unrelated. */
    function estimateRegularization(fittedSample) {
        const sharedMass = mean(computeSharedWeights(describeContent(fittedSample), referenceContent, 0)) / FULL_WEIGHT;
        const overlap = sharedMass / Math.hypot(1, initialDistance / OVERLAP_FALLOFF_DISTANCE);
        return computeRamp(overlap, [SAME_SCENE_OVERLAP, UNRELATED_OVERLAP]);
    }

    /** Returns a goal that weights the content that both pictures share. `regularization` fades the safeguards in. */
    function createSharedContentGoal(regularization) {
        const safeguards = createSafeguards(
            initialSample,
            referenceSample,
            computeRamp(regularization, SAFEGUARD_RAMP),
        );
        const baseWeight = Math.round(FULL_WEIGHT * MIN_BASE_WEIGHT ** (1 - regularization));
        // A small difference between the palettes is taken whole, and a large one only in part.
        const fraction = 1 / Math.hypot(1, (regularization * initialDistance) / MAX_PALETTE_SHIFT);

        function createComparison(fittedSample) {
            const content = describeContent(fittedSample);
            const pixelWeights = computeSharedWeights(content, referenceContent, baseWeight);
            const referenceWeights = computeSharedWeights(referenceContent, content, baseWeight);
            const fullTarget = shiftPalette(
                measurePalette(referenceSample, { pixelWeights: referenceWeights }),
                safeguards.referenceShift,
            );
            const target = initialPalette.map((value, index) => value + fraction * (fullTarget[index] - value));
            return ({ params, sample }, pixelStride) => [
                ...safeguards.listExcesses(sample),
                ...subtractPalettes(measurePalette(sample, { pixelWeights, pixelStride }), target),
                ...listLookPenalties(params, regularization),
            ];
        }

        const oneSidedCount = safeguards.listExcesses(initialSample).length;
        return { createComparison, oneSidedCount, boundsByKind: safeguards.boundsByKind };
    }

    return {
        wholePictureGoal: { createComparison: () => compareWholePictures },
        createSharedContentGoal,
        estimateRegularization,
    };
}
