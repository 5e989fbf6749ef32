import { composeShader, getSwitchName, SWITCHABLE_SKSL } from './composeShader';
import { chainMatrices, createScaleMatrix, getOutputSize, getOutputToSourceMatrix, splitRotation } from './geometry';
import { getImageSize } from './gpu/rasterImages';
import { scaleProgress } from './gpu/steps';
import { loadReducedImage } from './maps/reducedImage';
import { COLOR_STAGES, PIPELINE } from './pipeline';
import { createColorTableStage } from './stages/colorTable';
import { areaSampling, cubicSampling, exactSampling, reducedSampling } from './stages/sampling';

// The sampling filters cover this many image pixels per output pixel. A smaller output reads a reduced image.
const MAX_SAMPLING_RATIO = 3;
// No stage reads farther than this from its point, in output pixels.
const MAX_READ_RADIUS = 12;
// Below this size, rendering a colour table costs more than it saves.
const MIN_COLOR_TABLE_PIXEL_COUNT = 2_000_000;

function getLongEdge({ width, height }) {
    return Math.max(width, height);
}

function selectExportSampling({ edit, imagePixelsPerPixel }) {
    if (imagePixelsPerPixel > 1) {
        return reducedSampling;
    }
    return splitRotation(edit.rotationDeg).fineDeg === 0 ? exactSampling : cubicSampling;
}

function bakeColorStages(stages, { width, height }) {
    const colorStages = stages.filter((stage) => COLOR_STAGES.includes(stage));
    if (width * height < MIN_COLOR_TABLE_PIXEL_COUNT || !colorStages.some((stage) => stage.isSlowerThanTable)) {
        return stages;
    }
    const startIndex = stages.indexOf(colorStages[0]);
    return [
        ...stages.slice(0, startIndex),
        createColorTableStage(colorStages),
        ...stages.slice(startIndex + colorStages.length),
    ];
}

function* collectInputs(stages, context) {
    const inputs = {};
    for (const stage of stages) {
        const map = stage.loadMap ? yield* stage.loadMap(context.gpu, context.source) : null;
        Object.assign(inputs, stage.getInputs?.(context, map));
        inputs[getSwitchName(stage)] = 1;
    }
    return inputs;
}

/**
 * Returns the pass that renders `edit` of `source` at `size`.
 *
 * With `isSwitchable`, every edit shares one program whose stages are skipped by uniform branches, so a slider or a
 * new preset never waits for the shader compiler. Otherwise the program holds only the active stages.
 */
export function* createEditPass(gpu, source, edit, { size, isSwitchable, colorSpace = 'srgb', showClipping = false }) {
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
        size,
        colorSpace,
        showClipping,
        imagePixelsPerPixel: sourcePixelsPerPixel / 2 ** halvingCount,
        originalPixelsPerPixel: (sourcePixelsPerPixel * originalLongEdge) / getLongEdge(source),
    };
    const activeStages = PIPELINE.filter((stage) => stage.isActive(context));
    const stages = isSwitchable
        ? [areaSampling, ...activeStages]
        : [selectExportSampling(context), ...bakeColorStages(activeStages, size)];
    const inputs = yield* scaleProgress(collectInputs(stages, context), 0.5, 1);
    const photoMatrix = chainMatrices(
        createScaleMatrix(1 / size.width, 1 / size.height),
        getOutputToSourceMatrix(source, edit),
    );

    return {
        ...size,
        sksl: isSwitchable ? SWITCHABLE_SKSL : composeShader(stages),
        inputs: { ...inputs, photoMatrix },
        image,
        matrix: chainMatrices(photoMatrix, createScaleMatrix(imageSize.width, imageSize.height)),
        margin: MAX_READ_RADIUS * Math.max(1, context.imagePixelsPerPixel),
    };
}
