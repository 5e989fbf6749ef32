import { getOutputSize } from '../edits/geometry';
import { throwIfAborted } from '../utilities/abort';
import { createScaleMatrix } from '../utilities/matrices';
import { estimateCodecProgress, mapProgress } from '../utilities/progress';
import { createEditPass } from './createEditPass';
import { createEditShading } from './createEditShading';
import { createJobQueue } from './createJobQueue';
import { createSource } from './createSource';
import { createGpu } from './gpu/createGpu';
import { createGpuMonitor } from './gpu/createGpuMonitor';
import { renderPassImage, renderPassPixels, renderTiles } from './gpu/passes';
import { getImageSize } from './gpu/rasterImages';
import { runSteps, runStepsAsync, scaleProgress } from './gpu/steps';
import { PIPELINE } from './pipeline';
import { createPreviewPass, recordPreview } from './preview';

// Below these sizes, compiling a program for one edit, or rendering its color table, takes longer than it saves.
const MIN_PIXEL_COUNTS = { specialized: 300_000, baked: 2_000_000 };
const PROGRESS = { analyzed: 0.1, rendered: 0.6 };

function selectVariant({ width, height }) {
    if (width * height >= MIN_PIXEL_COUNTS.baked) {
        return 'baked';
    }
    return width * height >= MIN_PIXEL_COUNTS.specialized ? 'specialized' : 'switchable';
}

function getPassOptions(source, edit, options) {
    const size = getOutputSize(source, edit, options.longEdge);
    return { ...options, size, variant: selectVariant(size) };
}

/** Builds the renderer of previews, thumbnails and exports. docs/engine.md describes its interface. */
export function createEngine({ Skia, gpuAccess, imageEncoder }) {
    const gpu = createGpu(Skia);
    const gpuMonitor = createGpuMonitor(gpuAccess);
    const enqueueJob = createJobQueue();

    function runGpuSteps(steps, options) {
        return runStepsAsync(steps, { ...options, gpuSignal: gpuMonitor.getSignal() });
    }

    function createOutputPass(source, edit, options) {
        const steps = createEditPass(gpu, source, edit, getPassOptions(source, edit, options));
        return runGpuSteps(scaleProgress(steps, 0, PROGRESS.analyzed), options);
    }

    function renderPixels(source, edit, { longEdge } = {}) {
        const size = getOutputSize(source, edit, longEdge);
        const pass = runSteps(createEditPass(gpu, source, edit, { size, variant: 'switchable' }));
        return runSteps(renderPassPixels(gpu, pass));
    }

    async function renderImage(source, edit, options = {}) {
        const pass = await createOutputPass(source, edit, options);
        const image = await runGpuSteps(scaleProgress(renderPassImage(gpu, pass), PROGRESS.analyzed, 1), options);
        options.onProgress?.(1);
        return image;
    }

    function encodeImage(image, { onProgress, ...options }) {
        return estimateCodecProgress(imageEncoder.encodeImage(image, options), getImageSize(image), onProgress);
    }

    /** Calls `releaseSource` once it no longer reads `source`. Disposing it then leaves that memory to the encoder. */
    async function renderEncoded(source, edit, { format, quality, releaseSource, ...options }) {
        const pass = await createOutputPass(source, edit, options);
        const size = { width: pass.width, height: pass.height };
        const target = imageEncoder.createTarget(size);
        try {
            const steps = renderTiles(gpu, pass, target.writeTile);
            await runGpuSteps(scaleProgress(steps, PROGRESS.analyzed, PROGRESS.rendered), options);
            releaseSource?.();
            const bytes = await estimateCodecProgress(
                target.encode({ format, quality }),
                size,
                mapProgress(options.onProgress, PROGRESS.rendered, 1),
            );
            throwIfAborted(options.signal);
            options.onProgress?.(1);
            return { bytes, ...size };
        } finally {
            target.dispose();
        }
    }

    /**
     * Does the work of rendering the original that needs only `analysisSource`, a smaller source of the same photo:
     * it builds the maps and the color table, and has the GPU compile the program by drawing one pixel with it.
     */
    async function prepareRender(analysisSource, edit, options) {
        const source = { ...analysisSource, width: analysisSource.fullWidth, height: analysisSource.fullHeight };
        const passOptions = { ...getPassOptions(source, edit, options), analysisSource };
        const shading = await runGpuSteps(createEditShading(gpu, source, edit, passOptions), options);
        const pass = { ...shading, image: analysisSource.image, matrix: createScaleMatrix(1, 1), width: 1, height: 1 };
        await runGpuSteps(renderPassPixels(gpu, pass), options);
    }

    /** Builds the maps that `recordPreview` reads for the same arguments, letting the event loop run meanwhile. */
    async function preparePreview(source, edit, options) {
        await runGpuSteps(createPreviewPass(gpu, source, edit, options), options);
    }

    /** Builds every map of `source` ahead of its first use, so that no slider frame has to. */
    function prepareSource(source) {
        if (!source.isDisposed && gpuAccess.isAvailable()) {
            PIPELINE.filter((stage) => stage.loadMap).forEach((stage) => runSteps(stage.loadMap(gpu, source)));
        }
    }

    return {
        createSource,
        encodeImage,
        enqueue: (task, options) => enqueueJob(() => gpuMonitor.retryIfInterrupted(task, options?.signal), options),
        preparePreview,
        prepareRender,
        prepareSource,
        recordPreview: (source, edit, options) => recordPreview(gpu, source, edit, options),
        renderEncoded,
        renderImage,
        renderPassPixels: (pass, options = {}) => runGpuSteps(renderPassPixels(gpu, pass), options),
        renderPixels,
        waitUntilAvailable: gpuMonitor.waitUntilAvailable,
    };
}
