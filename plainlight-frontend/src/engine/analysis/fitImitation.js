import clamp from 'lodash/clamp';
import { diffParams, mergeParams } from 'plainlight-params';
import { DEFAULT_EDIT } from '../../edits/edit';
import { yieldToEventLoop } from '../../utilities/abort';
import { mapProgress } from '../../utilities/progress';
import { fitLeastSquares } from './fitLeastSquares';
import { createObjective } from './imitation/createObjective';
import { buildFinalParams, buildLookParams, LOOK_VARIABLES } from './imitation/lookModel';
import { measurePalette, measurePaletteDistance } from './imitation/palette';
import { isMonochromeSample } from './imitation/pictureMeasures';
import { renderSample } from './renderSample';

const SAMPLE_LONG_EDGE = 56;
/** Derivatives vary little between neighboring pixels, so they are measured on at most this many. */
const MAX_JACOBIAN_PIXEL_COUNT = 500;
const BAND_KINDS = ['bandSaturation', 'bandLuminance'];
/** `fixedKinds` are the kinds of variables that a phase leaves alone, which saves a render for each. */
const COARSE_PHASE = { stepCount: 3, progressRange: [0, 0.2], fixedKinds: BAND_KINDS };
const SHARED_CONTENT_PHASE = { stepCount: 6, progressRange: [0.2, 0.55], fixedKinds: BAND_KINDS };
const FINAL_PHASE = { stepCount: 5, progressRange: [0.55, 1], fixedKinds: [] };
/** At regularization 1, the final phase starts this far from the closest look toward the neutral one. */
const RESTART_FRACTION = 0.8;
const MONOCHROME_BOUNDS = { saturation: [-100, -100], vibrance: [0, 0], bandSaturation: [0, 0] };

function clampLook(look, boundsByKind) {
    return LOOK_VARIABLES.map(({ kind, min, max }, index) => clamp(look[index], ...(boundsByKind[kind] ?? [min, max])));
}

/**
 * Returns the look that minimizes `goal`, which is one of those of `createObjective`. `renderLook(look)` returns
 * `{params, sample}`. `boundsByKind` narrows the variables to `[min, max]`.
 */
async function runPhase(phase, goal, startLook, { renderLook, boundsByKind, signal, onProgress }) {
    const bounds = { ...goal.boundsByKind, ...boundsByKind };
    const initialLook = clampLook(startLook, bounds);
    const variables = LOOK_VARIABLES.map((variable, index) => {
        const [min, max] = bounds[variable.kind] ?? [variable.min, variable.max];
        return { ...variable, index, min, max, initialValue: initialLook[index] };
    }).filter(({ kind, min, max }) => min < max && !phase.fixedKinds.includes(kind));

    function buildLook(values) {
        const look = [...initialLook];
        variables.forEach(({ index }, valueIndex) => {
            look[index] = values[valueIndex];
        });
        return look;
    }

    // The solver evaluates each accepted step again.
    const renders = new WeakMap();
    function getRender(values) {
        if (!renders.has(values)) {
            renders.set(values, renderLook(buildLook(values)));
        }
        return renders.get(values);
    }

    let compareRender;
    const problem = {
        variables,
        oneSidedCount: goal.oneSidedCount,
        updateWeights(values) {
            compareRender = goal.createComparison(getRender(values).sample);
        },
        computeResiduals: (values) => compareRender(getRender(values)),
        estimateResiduals(values) {
            const render = getRender(values);
            const { width, height } = render.sample;
            return compareRender(render, Math.ceil((width * height) / MAX_JACOBIAN_PIXEL_COUNT));
        },
    };
    await yieldToEventLoop(signal);
    const values = await fitLeastSquares(problem, {
        jacobianCount: 1,
        stepsPerJacobian: phase.stepCount,
        signal,
        onProgress: mapProgress(onProgress, ...phase.progressRange),
    });
    return buildLook(values);
}

async function fitLook(neutralLook, referenceSample, context) {
    const { renderLook, signal } = context;
    await yieldToEventLoop(signal);
    const objective = createObjective(renderLook(neutralLook).sample, referenceSample);
    const coarseLook = await runPhase(COARSE_PHASE, objective.wholePictureGoal, neutralLook, context);
    const closestLook = await runPhase(SHARED_CONTENT_PHASE, objective.createSharedContentGoal(0), coarseLook, context);
    await yieldToEventLoop(signal);
    const regularization = objective.estimateRegularization(renderLook(closestLook).sample);
    await yieldToEventLoop(signal);
    // The closest fit to an unrelated reference is extreme, so the final phase starts most of the way back.
    const reducedLook = closestLook.map(
        (value, index) => value + RESTART_FRACTION * regularization * (neutralLook[index] - value),
    );
    return runPhase(FINAL_PHASE, objective.createSharedContentGoal(regularization), reducedLook, context);
}

/**
 * Returns the plan that gives `source`, under `edit`, the tones and colors of the source `reference`. The fit sets
 * the Color sliders, HSL saturation and luminance, and the curves. The other values of `initialPlan` stay in the plan
 * unless they move the photo away from the reference.
 */
export async function fitImitation(engine, { source, reference, edit, initialPlan = {}, signal, onProgress }) {
    await engine.prepareRender(source, edit, { signal });
    const referenceSample = renderSample(engine, reference, DEFAULT_EDIT, { longEdge: SAMPLE_LONG_EDGE });
    await yieldToEventLoop(signal);
    const referencePalette = measurePalette(referenceSample);
    const boundsByKind = isMonochromeSample(referenceSample) ? MONOCHROME_BOUNDS : {};
    const neutralLook = clampLook(
        LOOK_VARIABLES.map(({ initialValue }) => initialValue),
        boundsByKind,
    );

    function renderLookOn(baseParams, look) {
        const params = buildLookParams(look);
        const baseEdit = { ...edit, params: baseParams };
        return { params, sample: renderSample(engine, source, baseEdit, { params, longEdge: SAMPLE_LONG_EDGE }) };
    }

    function measureDistance(params) {
        return measurePaletteDistance(measurePalette(renderLookOn(params, neutralLook).sample), referencePalette);
    }

    const plannedParams = mergeParams(edit.params, initialPlan);
    const baseParams = measureDistance(plannedParams) <= measureDistance(edit.params) ? plannedParams : edit.params;
    const renderLook = (look) => renderLookOn(baseParams, look);
    const look = await fitLook(neutralLook, referenceSample, { renderLook, boundsByKind, signal, onProgress });
    return diffParams(edit.params, mergeParams(baseParams, buildFinalParams(look))).after;
}
