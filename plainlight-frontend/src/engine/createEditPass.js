import { composeShader, getSwitchName, SWITCHABLE_SKSL } from './composeShader';
import {
    chainMatrices,
    createScaleMatrix,
    getLongEdge,
    getOutputSize,
    getOutputToSourceMatrix,
    splitRotation,
} from './geometry';
import { getImageSize, isOpaqueImage } from './gpu/rasterImages';
import { scaleProgress } from './gpu/steps';
import { loadReducedImage } from './maps/reducedImage';
import { getUprightToStoredMatrix } from './orientation';
import { COLOR_STAGES, PIPELINE } from './pipeline';
import { createColorTableStage } from './stages/colorTable';
import { areaSampling, createReducedSampling, cubicSampling, exactSampling } from './stages/sampling';

// The sampling filters cover this many image pixels per output pixel. A smaller output reads a reduced image.
const MAX_SAMPLING_RATIO = 3;
// No stage reads farther than this from its point, in output pixels.
const MAX_READ_RADIUS = 12;

function selectExportSampling({ edit, imagePixelsPerPixel }) {
    if (imagePixelsPerPixel > 1) {
        return createReducedSampling(imagePixelsPerPixel);
    }
    return splitRotation(edit.rotationDeg).fineDeg === 0 ? exactSampling : cubicSampling;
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
    return [selectExportSampling(context), ...(variant === 'baked' ? bakeColorStages(stages) : stages)];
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

/**
 * Returns the pass that renders `edit` of `source` at `size`. `variant` selects its program:
 * - 'switchable' is shared by every edit and skips stages by uniform branches, so it never waits for the compiler.
 * - 'specialized' holds only the active stages.
 * - 'baked' is specialized, and replaces the per-color stages by a table where that is faster.
 * The maps come from `analysisSource`, which is the same photo at any size.
 */
export function* createEditPass(gpu, source, edit, options) {
    const { size, variant, analysisSource = source, colorSpace = 'srgb', showClipping = false } = options;
    const sourcePixelsPerPixel = getLongEdge(getOutputSize(source, edit)) / getLongEdge(size);
    const halvingCount = Math.max(0, Math.ceil(Math.log2(sourcePixelsPerPixel / MAX_SAMPLING_RATIO)));
    const imageLongEdge = Math.round(getLongEdge(source) / 2 ** halvingCount);
    const image = yield* scaleProgress(loadReducedImage(gpu, source, imageLongEdge), 0, 0.5);
    const imageSize = getImageSize(image);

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
    const inputs = yield* scaleProgress(collectInputs(stages, context), 0.5, 1);
    const photoMatrix = chainMatrices(
        createScaleMatrix(1 / size.width, 1 / size.height),
        getOutputToSourceMatrix(source, edit),
    );

    return {
        ...size,
        sksl: variant === 'switchable' ? SWITCHABLE_SKSL : composeShader(stages, { isOpaque: isOpaqueImage(image) }),
        inputs: { ...inputs, photoMatrix },
        image,
        matrix: chainMatrices(
            photoMatrix,
            getUprightToStoredMatrix(source.orientation),
            createScaleMatrix(imageSize.width, imageSize.height),
        ),
        margin: MAX_READ_RADIUS * Math.max(1, context.imagePixelsPerPixel),
    };
}
