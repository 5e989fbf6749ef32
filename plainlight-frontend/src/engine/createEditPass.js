import { composeSpecializedShader, getSwitchName, SWITCHABLE_SKSL } from './composeShader';
import { chainMatrices, createScaleMatrix, getOutputSize, getOutputToSourceMatrix, splitRotation } from './geometry';
import { getImageSize } from './gpu/rasterImages';
import { scaleProgress } from './gpu/steps';
import { loadReducedImage } from './maps/reducedImage';
import { PIPELINE } from './pipeline';
import { areaSampling, cubicSampling, exactSampling, reducedSampling } from './stages/sampling';

// The sampling filters cover this many image pixels per output pixel. A smaller output reads a reduced image.
const MAX_SAMPLING_RATIO = 3;
// No stage reads farther than this from its point, in output pixels.
const MAX_READ_RADIUS = 12;

function getLongEdge({ width, height }) {
    return Math.max(width, height);
}

function selectExportSampling({ edit, imagePixelsPerPixel }) {
    if (imagePixelsPerPixel > 1) {
        return reducedSampling;
    }
    return splitRotation(edit.rotationDeg).fineDeg === 0 ? exactSampling : cubicSampling;
}

function* collectInputs(gpu, stages, context) {
    const inputs = {};
    for (const stage of stages) {
        const map = stage.loadMap ? yield* stage.loadMap(gpu, context.source) : null;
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
        Skia: gpu.Skia,
        edit,
        params: edit.params,
        source,
        size,
        colorSpace,
        showClipping,
        imagePixelsPerPixel: sourcePixelsPerPixel / 2 ** halvingCount,
        originalPixelsPerPixel: (sourcePixelsPerPixel * originalLongEdge) / getLongEdge(source),
    };
    const sampling = isSwitchable ? areaSampling : selectExportSampling(context);
    const activeStages = PIPELINE.filter((stage) => stage.isActive(context));
    const inputs = yield* scaleProgress(collectInputs(gpu, [sampling, ...activeStages], context), 0.5, 1);
    const photoMatrix = chainMatrices(
        createScaleMatrix(1 / size.width, 1 / size.height),
        getOutputToSourceMatrix(source, edit),
    );

    return {
        ...size,
        sksl: isSwitchable ? SWITCHABLE_SKSL : composeSpecializedShader(sampling, activeStages),
        inputs: { ...inputs, photoMatrix },
        image,
        matrix: chainMatrices(photoMatrix, createScaleMatrix(imageSize.width, imageSize.height)),
        margin: MAX_READ_RADIUS * Math.max(1, context.imagePixelsPerPixel),
    };
}
