import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import { diffParams, mergeParams } from 'plainlight-params';
import { DEFAULT_EDIT } from '../../edits/edit';
import { mapProgress } from '../../utilities/progress';
import { fitLeastSquares } from './fitLeastSquares';
import { createObjective } from './imitation/createObjective';
import { buildFinalParams, buildLookParams, defineLookVariables } from './imitation/lookModel';
import { measurePalette, measurePaletteDistance } from './imitation/palette';
import { computeLuma } from './luma';
import { renderSample } from './renderSample';

/** In levels. It allows for compression noise and dither. */
const MAX_CHROMA_DIFFERENCE = 5;
const MAX_COLORED_FRACTION = 0.01;
const SAMPLE_LONG_EDGE = 56;
const COARSE_PHASE = { stepCount: 3, progressRange: [0, 0.25] };
const SHARED_CONTENT_PHASE = { stepCount: 7, progressRange: [0.25, 0.625] };
const FINAL_PHASE = { stepCount: 6, progressRange: [0.625, 1] };

/** Returns `look => {params, sample}`. It caches by identity, because the solver evaluates each accepted look again. */
function createLookRenderer(engine, source, edit) {
    const renders = new WeakMap();
    return (look) => {
        if (!renders.has(look)) {
            const params = buildLookParams(look);
            renders.set(look, {
                params,
                sample: renderSample(engine, source, edit, { params, longEdge: SAMPLE_LONG_EDGE }),
            });
        }
        return renders.get(look);
    };
}

async function fitLook({ renderLook, variables, referenceSample, signal, onProgress }) {
    /** `createComparison(sample)` returns the residual function for the next step. */
    function runPhase({ stepCount, progressRange: [start, end] }, initialLook, createComparison) {
        let compare;
        const problem = {
            variables: variables.map((variable, index) => ({ ...variable, initialValue: initialLook[index] })),
            updateWeights(look) {
                compare = createComparison(renderLook(look).sample);
            },
            computeResiduals(look) {
                const { params, sample } = renderLook(look);
                return compare(params, sample);
            },
        };
        return fitLeastSquares(problem, {
            jacobianCount: 1,
            stepsPerJacobian: stepCount,
            signal,
            onProgress: mapProgress(onProgress, start, end),
        });
    }

    const neutralLook = variables.map(({ initialValue }) => initialValue);
    const objective = createObjective(renderLook(neutralLook).sample, referenceSample);
    const coarseLook = await runPhase(COARSE_PHASE, neutralLook, () => objective.compareWholePictures);
    const closestLook = await runPhase(SHARED_CONTENT_PHASE, coarseLook, (sample) =>
        objective.createSharedContentComparison(sample, 0),
    );
    const regularization = objective.estimateRegularization(renderLook(closestLook).sample);
    // The closest fit to an unrelated reference is extreme, so the final phase starts halfway back from it.
    const reducedLook = closestLook.map((value, index) => value + (regularization / 2) * (neutralLook[index] - value));
    return runPhase(FINAL_PHASE, reducedLook, (sample) =>
        objective.createSharedContentComparison(sample, regularization),
    );
}

/** Tells whether `sample` is black and white, plain or toned: pixels of equal luma then have equal color. */
function isMonochromeSample({ pixels }) {
    const luma = computeLuma(pixels);
    const indices = sortBy(range(luma.length), (index) => luma[index]);
    const getChroma = (index, channel) => pixels[4 * index + channel] - luma[index];
    const coloredIndices = indices
        .slice(1)
        .filter((index, position) =>
            [0, 2].some(
                (channel) =>
                    Math.abs(getChroma(index, channel) - getChroma(indices[position], channel)) > MAX_CHROMA_DIFFERENCE,
            ),
        );
    return coloredIndices.length <= MAX_COLORED_FRACTION * indices.length;
}

/**
 * Returns the plan that gives `source`, under `edit`, the tones and colors of the source `reference`. The fit sets
 * the Color sliders, HSL luminance and the curves. The other values of `initialPlan` stay in the plan unless they
 * move the photo away from the reference.
 */
export async function fitImitation(engine, { source, reference, edit, initialPlan = {}, signal, onProgress }) {
    const referenceSample = renderSample(engine, reference, DEFAULT_EDIT, { longEdge: SAMPLE_LONG_EDGE });
    const referencePalette = measurePalette(referenceSample);
    const variables = defineLookVariables({ isMonochrome: isMonochromeSample(referenceSample) });
    const neutralLook = variables.map(({ initialValue }) => initialValue);

    function measureDistance(params) {
        const { sample } = createLookRenderer(engine, source, { ...edit, params })(neutralLook);
        return measurePaletteDistance(measurePalette(sample), referencePalette);
    }

    const plannedParams = mergeParams(edit.params, initialPlan);
    const baseParams = measureDistance(plannedParams) <= measureDistance(edit.params) ? plannedParams : edit.params;
    const renderLook = createLookRenderer(engine, source, { ...edit, params: baseParams });
    const look = await fitLook({ renderLook, variables, referenceSample, signal, onProgress });
    return diffParams(edit.params, mergeParams(baseParams, buildFinalParams(look))).after;
}
