import PQueue from 'p-queue';
import { RENDERING_VERSION } from '../edits/editSchema';
import { getOutputSize } from '../edits/geometry';
import { throwIfAborted } from '../utilities/abort';
import { estimateCodecProgress, mapProgress } from '../utilities/progress';
import { createEditPass, createUneditedPass, loadEditMaps } from './createEditPass';
import { createJobQueue } from './createJobQueue';
import { createLutCache } from './createLutCache';
import { createSource } from './createSource';
import { createGpu } from './gpu/createGpu';
import { createGpuMonitor } from './gpu/createGpuMonitor';
import { renderPassImage, renderPassPixels, renderTiles } from './gpu/passes';
import { getImageSize } from './gpu/rasterImages';
import { runSteps, runStepsAsync } from './gpu/steps';
import { loadSceneMap } from './maps/sceneMap';
import { loadTextureMap } from './maps/textureMap';
import { analyzeMasks, areMasksPrepared, loadSkyMap } from './masks/components';
import { createPreviewPass, recordPreview } from './preview';
import { RENDERINGS } from './renderings';
import { developNegative } from './raw/developNegative';

// Below these sizes, compiling a program for an edit's stages, or rendering its color table, takes longer than it saves.
const MIN_PIXEL_COUNTS = { specialized: 300_000, baked: 2_000_000 };
const PROGRESS = { analyzed: 0.1, rendered: 0.6 };

function selectVariant({ width, height }) {
    if (width * height >= MIN_PIXEL_COUNTS.baked) {
        return 'baked';
    }
    return width * height >= MIN_PIXEL_COUNTS.specialized ? 'specialized' : 'switchable';
}

/** Builds the renderer of previews, thumbnails and exports. docs/engine.md describes its interface. */
export function createEngine({ Skia, gpuAccess, imageEncoder, readLut }) {
    const gpu = createGpu(Skia);
    const gpuMonitor = createGpuMonitor(gpuAccess);
    const enqueueJob = createJobQueue();
    const lutCache = createLutCache({ Skia, readLut });
    // Overlapping exports render one at a time, so that one can encode while the next renders.
    const renderQueue = new PQueue({ concurrency: 1 });

    function runGpuSteps(steps, options) {
        return runStepsAsync(steps, { ...options, gpuSignal: gpuMonitor.getSignal() });
    }

    // 100% zoom develops a photo outside the job queue, so each tile waits for the GPU on its own.
    function developRaw(negative, { signal, ...options }) {
        const runTileSteps = (createSteps) =>
            gpuMonitor.retryIfInterrupted(() => runGpuSteps(createSteps(), { signal }), signal);
        return developNegative({ gpu, runTileSteps }, negative, options);
    }

    async function createOutputPass(source, edit, options) {
        const lutTable = await lutCache.loadTable(edit);
        const size = getOutputSize(source, edit, options.longEdge);
        const onProgress = mapProgress(options.onProgress, 0, PROGRESS.analyzed);
        const passOptions = { ...options, size, variant: selectVariant(size), lutTable, onProgress };
        return runGpuSteps(createEditPass(gpu, source, edit, passOptions), options);
    }

    function renderPixels(source, edit, options = {}) {
        const size = getOutputSize(source, edit, options.longEdge);
        const passOptions = { ...options, size, variant: 'switchable', lutTable: lutCache.getTable(edit) };
        const pass = runSteps(createEditPass(gpu, source, edit, passOptions));
        return runSteps(renderPassPixels(gpu, pass));
    }

    async function renderImage(source, edit, options = {}) {
        const pass = await createOutputPass(source, edit, options);
        const reportProgress = mapProgress(options.onProgress, PROGRESS.analyzed, 1);
        const image = await runGpuSteps(renderPassImage(gpu, pass, reportProgress), options);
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
            const reportProgress = mapProgress(options.onProgress, PROGRESS.analyzed, PROGRESS.rendered);
            await renderQueue.add(() => runGpuSteps(renderTiles(gpu, pass, target.writeTile, reportProgress), options));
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
     * Builds the maps that a render of `edit` reads from `analysisSource`, which needs no pixel of the original. With
     * an export's `outputSize`, they include its color table.
     */
    function prepareRender(analysisSource, edit, { outputSize, signal } = {}) {
        const variant = outputSize && selectVariant(outputSize);
        return runGpuSteps(loadEditMaps(gpu, analysisSource, edit, variant), { signal });
    }

    /** Builds the maps that `recordPreview` reads for the same arguments, letting the event loop run meanwhile. */
    async function preparePreview(source, edit, options) {
        await runGpuSteps(createPreviewPass(gpu, source, edit, options), options);
    }

    /** Builds the maps that sliders read ahead of their first use, so that no slider frame has to. */
    function prepareSource(source) {
        if (!source.isDisposed && gpuAccess.isAvailable()) {
            runSteps(loadSceneMap(gpu, source));
            runSteps(loadTextureMap(gpu, source, RENDERINGS[RENDERING_VERSION].texture));
        }
    }

    function createMaskContext(source) {
        return {
            gpu,
            analysisSource: source,
            createUneditedPass: (longEdge) => createUneditedPass(gpu, source, longEdge),
        };
    }

    /** Analyzes `source` for the Sky, Area and Color masks of `edit`, so that no synchronous render has to. */
    function prepareMasks(source, edit, { signal } = {}) {
        const runAnalysis = () => runGpuSteps(analyzeMasks(createMaskContext(source), edit), { signal });
        return gpuMonitor.retryIfInterrupted(runAnalysis, signal);
    }

    /** Resolves with whether a Sky mask covers anything of `source`, which keeps the result for its renders. */
    async function hasSky(source, { signal } = {}) {
        return (await runGpuSteps(loadSkyMap(createMaskContext(source)), { signal })).hasSky;
    }

    return {
        areMasksPrepared,
        createSource,
        developRaw,
        encodeImage,
        enqueue: (task, options) => enqueueJob(() => gpuMonitor.retryIfInterrupted(task, options?.signal), options),
        hasSky,
        isLutLoaded: lutCache.isLoaded,
        loadLut: lutCache.loadTable,
        prepareMasks,
        preparePreview,
        prepareRender,
        prepareSource,
        recordPreview: (source, edit, options) =>
            recordPreview(gpu, source, edit, { ...options, lutTable: lutCache.getTable(edit) }),
        renderEncoded,
        renderImage,
        renderPassPixels: (pass, options = {}) => runGpuSteps(renderPassPixels(gpu, pass), options),
        renderPixels,
        waitUntilAvailable: gpuMonitor.waitUntilAvailable,
    };
}
