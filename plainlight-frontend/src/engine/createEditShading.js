import { getOutputSize, getOutputToSourceMatrix, splitRotation } from '../edits/geometry';
import { chainMatrices, createScaleMatrix } from '../utilities/matrices';
import { getLongEdge } from '../utilities/sizes';
import { composeShader, getSwitchName, inlineUniforms, SWITCHABLE_SKSL } from './composeShader';
import { isOpaqueImage } from './gpu/rasterImages';
import { scaleProgress } from './gpu/steps';
import { COLOR_STAGES, PIPELINE } from './pipeline';
import { createColorTableStage } from './stages/colorTable';
import { exactNeighbors, neighbors } from './stages/neighbors';
import { areaSampling, createReducedSampling, cubicSampling, exactSampling } from './stages/sampling';

// The sampling filters cover this many image pixels per output pixel. A smaller output reads a reduced image.
const MAX_SAMPLING_RATIO = 3;
// No stage reads farther than this from its point, in output pixels.
const MAX_READ_RADIUS = 12;

function prependExportSampling(stages, { edit, imagePixelsPerPixel }) {
    if (imagePixelsPerPixel > 1) {
        return [createReducedSampling(imagePixelsPerPixel), ...stages];
    }
    if (splitRotation(edit.rotationDeg).fineDeg !== 0) {
        return [cubicSampling, ...stages];
    }
    return [exactSampling, ...stages.map((stage) => (stage === neighbors ? exactNeighbors : stage))];
}

function bakeColorStages(stages) {
    const colorStages = stages.filter((stage) => COLOR_STAGES.includes(stage));
    if (!colorStages.some((stage) => stage.isSlowerThanTable)) {
        return stages;
    }
    const startIndex = stages.indexOf(colorStages[0]);
    return [
        ...stages.slice(0, startIndex),
        createColorTableStage(colorStages),
        ...stages.slice(startIndex + colorStages.length),
    ];
}

function selectStages(variant, context) {
    const stages = PIPELINE.filter((stage) => stage.isActive(context));
    if (variant === 'switchable') {
        return [areaSampling, ...stages];
    }
    return prependExportSampling(variant === 'baked' ? bakeColorStages(stages) : stages, context);
}

function* collectInputs(stages, context) {
    const inputs = {};
    for (const [index, stage] of stages.entries()) {
        const steps = stage.loadMap?.(context.gpu, context.analysisSource);
        const map = steps && (yield* scaleProgress(steps, index / stages.length, (index + 1) / stages.length));
        Object.assign(inputs, stage.getInputs?.(context, map));
        inputs[getSwitchName(stage)] = 1;
    }
    return inputs;
}

function buildSksl(variant, stages, inputs, { source }) {
    if (variant === 'switchable') {
        return SWITCHABLE_SKSL;
    }
    const sksl = composeShader(stages, { isOpaque: isOpaqueImage(source.image) });
    return variant === 'baked' ? inlineUniforms(sksl, inputs) : sksl;
}

/**
 * Returns the part of the pass for `edit` at `size` that needs no pixel of `source`: `{sksl, inputs, taps, margin}`,
 * the `imageLongEdge` of the image to sample, and `photoMatrix`, from output pixels to fractions of the upright photo.
 * The maps come from `analysisSource`, which is the same photo at any size. `variant` selects the program:
 * - 'switchable' is shared by every edit and skips stages by uniform branches, so it never waits for the compiler.
 * - 'specialized' holds only the active stages.
 * - 'baked' also holds their values as constants, and replaces the per-color stages by a table where that is faster.
 */
export function* createEditShading(gpu, source, edit, options) {
    const { size, variant, analysisSource = source, colorSpace = 'srgb', showClipping = false } = options;
    const sourcePixelsPerPixel = getLongEdge(getOutputSize(source, edit)) / getLongEdge(size);
    const halvingCount = Math.max(0, Math.ceil(Math.log2(sourcePixelsPerPixel / MAX_SAMPLING_RATIO)));
    const originalLongEdge = Math.max(source.fullWidth, source.fullHeight);
    const context = {
        gpu,
        edit,
        params: edit.params,
        source,
        analysisSource,
        size,
        colorSpace,
        showClipping,
        imagePixelsPerPixel: sourcePixelsPerPixel / 2 ** halvingCount,
        originalPixelsPerPixel: (sourcePixelsPerPixel * originalLongEdge) / getLongEdge(source),
    };
    const stages = selectStages(variant, context);
    const photoMatrix = chainMatrices(
        createScaleMatrix(1 / size.width, 1 / size.height),
        getOutputToSourceMatrix(source, edit),
    );
    const inputs = {
        ...(yield* collectInputs(stages, context)),
        photoMatrixX: photoMatrix.slice(0, 3),
        photoMatrixY: photoMatrix.slice(3, 6),
    };

    return {
        sksl: buildSksl(variant, stages, inputs, context),
        inputs,
        taps: Object.assign({}, ...stages.map((stage) => stage.taps)),
        margin: MAX_READ_RADIUS * Math.max(1, context.imagePixelsPerPixel),
        imageLongEdge: Math.round(getLongEdge(source) / 2 ** halvingCount),
        photoMatrix,
    };
}
