import pick from 'lodash/pick';
import { DEFAULT_EDIT } from '../edits/edit';
import { getOutputSize, getOutputToSourceMatrix } from '../edits/geometry';
import { chainMatrices, createScaleMatrix } from '../utilities/matrices';
import { getLongEdge } from '../utilities/sizes';
import { composeShader, getSwitchName, makeSwitchable, specializeShader } from './composeShader';
import { getImageCurve, transposeMatrix } from './gpu/passes';
import { getReductionFactor, loadReducedImage } from './maps/reducedImage';
import { getUprightToStoredMatrix } from './orientation';
import { BASE_STAGES, COLOR_STAGES, PIPELINE } from './pipeline';
import { RENDERINGS } from './renderings';
import { createColorTableStage } from './stages/colorTable';
import { areaSampling, selectExportSampling } from './stages/sampling';
import { wideColor } from './stages/wideGamut/wideColor';

// The sampling filters cover this many image pixels per output pixel. A smaller output reads a reduced image.
const MAX_SAMPLING_RATIO = 3;
// No stage reads farther than this from its point, in output pixels.
const MAX_READ_RADIUS = 12;
// Far above any encoded value of sensor data, which the detail stages must not clip.
const MAX_SENSOR_VALUE = 100;
// As a stage's `constantNames`, for the inputs that all stages share.
const SHARED_CONSTANT_NAMES = ['imageCurve', 'isAffine', 'maxSourceValue'];

/** Returns what the stages' `isActive`, `getInputs` and `loadInputs` receive. It includes every render option. */
function createStageContext(gpu, source, edit, options) {
    const { size, analysisSource = source, colorSpace = 'srgb', maxSamplingRatio = MAX_SAMPLING_RATIO } = options;
    const sourcePixelsPerPixel = getLongEdge(getOutputSize(source, edit)) / getLongEdge(size);
    const reduction = getReductionFactor(sourcePixelsPerPixel, maxSamplingRatio);
    const originalLongEdge = Math.max(source.fullWidth, source.fullHeight);
    const isMasked = (path) => edit.masks.some((mask) => !mask.hidden && mask.params[path]);
    return {
        ...options,
        gpu,
        edit,
        params: edit.params,
        rendering: RENDERINGS[edit.renderingVersion],
        source,
        analysisSource,
        colorSpace,
        isMasked,
        isAdjusted: (path) => edit.params[path] !== 0 || isMasked(path),
        createUneditedPass: (longEdge) => createUneditedPass(gpu, analysisSource, longEdge),
        imageLongEdge: Math.round(getLongEdge(source) / reduction),
        imagePixelsPerPixel: sourcePixelsPerPixel / reduction,
        originalPixelsPerPixel: (sourcePixelsPerPixel * originalLongEdge) / getLongEdge(source),
        // From output pixels to fractions of the upright photo.
        photoMatrix: chainMatrices(
            createScaleMatrix(1 / size.width, 1 / size.height),
            getOutputToSourceMatrix(source, edit),
        ),
    };
}

function resolvePipeline(context) {
    const entries = context.pipeline ?? PIPELINE;
    return entries.map((entry) => (typeof entry === 'function' ? entry(context) : entry)).filter(Boolean);
}

// A stage that a mask varies is no function of the color alone, so the table starts after the last such stage.
function bakeColorStages(stages, { isMasked }) {
    const colorStages = stages.filter((stage) => COLOR_STAGES.includes(stage));
    const bakedStages = colorStages.slice(colorStages.findLastIndex((stage) => isMasked(stage.name)) + 1);
    // A table cannot take the `clippedLight` of a stage before it.
    const splitsWideStages = colorStages.includes(wideColor) && !bakedStages.includes(wideColor);
    if (splitsWideStages || !bakedStages.some((stage) => stage.isSlowerThanTable)) {
        return stages;
    }
    const startIndex = stages.indexOf(bakedStages[0]);
    return [
        ...stages.slice(0, startIndex),
        createColorTableStage(bakedStages),
        ...stages.slice(startIndex + bakedStages.length),
    ];
}

function listActiveStages(pipeline, context) {
    const stages = pipeline.filter((stage) => stage.isActive(context));
    return context.variant === 'baked' ? bakeColorStages(stages, context) : stages;
}

function* collectInputs(stages, context) {
    const { vertical, horizontal } = context.edit.perspective;
    const inputs = {
        imageCurve: getImageCurve(context.source.image),
        isAffine: Number(vertical === 0 && horizontal === 0),
        photoMatrix: transposeMatrix(context.photoMatrix),
        outputSize: [context.size.width, context.size.height],
        maxSourceValue: context.source.sensor ? MAX_SENSOR_VALUE : 1,
    };
    for (const stage of stages) {
        Object.assign(inputs, stage.getInputs?.(context), stage.loadInputs && (yield* stage.loadInputs(context)));
        inputs[getSwitchName(stage)] = 1;
    }
    return inputs;
}

function isBaseStage(stage) {
    return BASE_STAGES.includes(stage);
}

function* createShading(context) {
    const isSwitchable = context.variant === 'switchable';
    const sampling = isSwitchable ? areaSampling : selectExportSampling(context);
    const pipeline = resolvePipeline({ ...context, isPixelAligned: sampling.isPixelAligned });
    const activeStages = listActiveStages(pipeline, context);
    const inputs = yield* collectInputs([sampling, ...activeStages], context);
    if (isSwitchable) {
        const needsAllStages = context.followsSliders || !activeStages.every(isBaseStage);
        const stages = needsAllStages ? pipeline : pipeline.filter(isBaseStage);
        return { sksl: composeShader({ sampling, stages: stages.map(makeSwitchable), pipeline }), inputs };
    }
    const constantNames = [...SHARED_CONSTANT_NAMES, ...activeStages.flatMap((stage) => stage.constantNames ?? [])];
    const sksl = composeShader({ sampling, stages: activeStages, pipeline });
    return { sksl: specializeShader(sksl, pick(inputs, constantNames)), inputs };
}

/**
 * Returns the pass that renders `edit` of `source` at `options.size`. The maps come from `options.analysisSource`,
 * which is the same photo at any size. `options.variant` selects the program:
 * - 'switchable' skips stages by uniform branches, so no slider waits for the compiler. For an edit without
 *   adjustments it holds only the base stages, unless `options.followsSliders` is set.
 * - 'specialized' holds only the active stages, and the inputs in their `constantNames` as constants.
 * - 'baked' also replaces the per-color stages by a table where that is faster.
 */
export function* createEditPass(gpu, source, edit, options) {
    const context = createStageContext(gpu, source, edit, options);
    const shading = yield* createShading(context);
    const image = yield* loadReducedImage(gpu, source, context.imageLongEdge, options.onProgress);
    const matrix = chainMatrices(
        context.photoMatrix,
        getUprightToStoredMatrix(source.orientation),
        createScaleMatrix(image.width(), image.height()),
    );
    const margin = MAX_READ_RADIUS * Math.max(1, context.imagePixelsPerPixel);
    return { ...options.size, ...shading, image, matrix, margin };
}

/** Returns the pass that renders the upright, unedited photo in its own color space, as `sourceColor` holds it. */
export function createUneditedPass(gpu, source, longEdge) {
    const size = getOutputSize(source, DEFAULT_EDIT, longEdge);
    // A rendered photo needs no stage.
    const pipeline = source.sensor ? PIPELINE : [];
    return createEditPass(gpu, source, DEFAULT_EDIT, {
        size,
        variant: 'switchable',
        colorSpace: source.colorSpace,
        pipeline,
    });
}

/** Builds the maps and the reduced image that `createEditPass` reads for the same arguments. */
export function* loadEditMaps(gpu, source, edit, options) {
    const context = createStageContext(gpu, source, edit, options);
    yield* collectInputs(listActiveStages(resolvePipeline(context), context), context);
    yield* loadReducedImage(gpu, source, context.imageLongEdge);
}
