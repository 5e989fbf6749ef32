import { throwIfAborted } from '../utilities/abort';
import { createEditPass } from './createEditPass';
import { createJobQueue } from './createJobQueue';
import { createSource } from './createSource';
import { getOutputSize } from './geometry';
import { createGpu } from './gpu/createGpu';
import { createGpuMonitor } from './gpu/createGpuMonitor';
import { renderPassImage, renderPassPixels, renderTiles } from './gpu/passes';
import { runSteps, runStepsAsync, scaleProgress } from './gpu/steps';
import { PIPELINE } from './pipeline';
import { createPreviewPass, recordPreview } from './preview';

// Below these sizes, compiling a program for one edit, or rendering its color table, takes longer than it saves.
const MIN_PIXEL_COUNTS = { specialized: 300_000, baked: 2_000_000 };
const PROGRESS = { analyzed: 0.2, rendered: 0.9 };

function selectVariant({ width, height }) {
    if (width * height >= MIN_PIXEL_COUNTS.baked) {
        return 'baked';
    }
    return width * height >= MIN_PIXEL_COUNTS.specialized ? 'specialized' : 'switchable';
}

function needsAnalysis({ params }) {
    return PIPELINE.some((stage) => stage.loadMap && stage.isActive({ params }));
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
        const size = getOutputSize(source, edit, options.longEdge);
        const variant = selectVariant(size);
        const steps = createEditPass(gpu, source, edit, { ...options, size, variant });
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

    /** Calls `releaseSource` once it no longer reads `source`. Disposing it then leaves that memory to the encoder. */
    async function renderEncoded(source, edit, { format, quality, releaseSource, ...options }) {
        const pass = await createOutputPass(source, edit, options);
        const size = { width: pass.width, height: pass.height };
        const target = imageEncoder.createTarget(size);
        try {
            const steps = renderTiles(gpu, pass, target.writeTile);
            await runGpuSteps(scaleProgress(steps, PROGRESS.analyzed, PROGRESS.rendered), options);
            releaseSource?.();
            const bytes = await target.encode({ format, quality });
            throwIfAborted(options.signal);
            options.onProgress?.(1);
            return { bytes, ...size };
        } finally {
            target.dispose();
        }
    }

    /** Builds the maps and the color table that a large render of `edit` reads from `source` as its `analysisSource`. */
    async function analyzeSource(source, edit, options) {
        const size = getOutputSize(source, edit);
        await runGpuSteps(createEditPass(gpu, source, edit, { size, variant: 'baked' }), options);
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
        analyzeSource,
        createSource,
        encodeImage: (image, options) => imageEncoder.encodeImage(image, options),
        enqueue: (task, options) => enqueueJob(() => gpuMonitor.retryIfInterrupted(task, options?.signal), options),
        needsAnalysis,
        preparePreview,
        prepareSource,
        recordPreview: (source, edit, options) => recordPreview(gpu, source, edit, options),
        renderEncoded,
        renderImage,
        renderPassPixels: (pass, options = {}) => runGpuSteps(renderPassPixels(gpu, pass), options),
        renderPixels,
        waitUntilAvailable: gpuMonitor.waitUntilAvailable,
    };
}
