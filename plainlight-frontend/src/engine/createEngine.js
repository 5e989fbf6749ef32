import PQueue from 'p-queue';
import { DEFAULT_EDIT, mergeEdit } from '../edits/edit';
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
import { loadSkyMap } from './masks/components';
import { loadPreviewMaps, recordPreview } from './preview';
import { developNegative } from './raw/developNegative';

// Below these sizes, compiling a program for an edit's stages, or rendering its color table, takes longer than it saves.
const MIN_PIXEL_COUNTS = { specialized: 300_000, baked: 2_000_000 };
// Shadows reads the scene map, and Texture the texture map.
const EDIT_WITH_ALL_MAPS = mergeEdit(DEFAULT_EDIT, { params: { shadows: 1, texture: 1 } });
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
    // Overlapping renders run one at a time, so that one can encode while the next renders. Each creates its pass only
    // in its turn, because that can replace a cached image which another pass of the same source still reads.
    const renderQueue = new PQueue({ concurrency: 1 });

    function runGpuSteps(steps, options) {
        return runStepsAsync(steps, { ...options, gpuSignal: gpuMonitor.getSignal() });
    }

    /** For work outside the job queue, which has to wait for the GPU on its own. */
    function runInterruptibleSteps(createSteps, signal) {
        return gpuMonitor.retryIfInterrupted(() => runGpuSteps(createSteps(), { signal }), signal);
    }

    function developRaw(negative, { signal, ...options }) {
        const runTileSteps = (createSteps) => runInterruptibleSteps(createSteps, signal);
        return developNegative({ gpu, runTileSteps }, negative, options);
    }

    async function createOutputPass(source, edit, options) {
        const lutTable = await lutCache.loadTable(edit);
        const size = getOutputSize(source, edit, options.longEdge);
        const onProgress = mapProgress(options.onProgress, 0, PROGRESS.analyzed);
        const passOptions = { variant: selectVariant(size), ...options, size, lutTable, onProgress };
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
        const size = getOutputSize(source, edit, options.longEdge);
        const target = imageEncoder.createTarget(size);

        async function renderTarget() {
            const pass = await createOutputPass(source, edit, options);
            const reportProgress = mapProgress(options.onProgress, PROGRESS.analyzed, PROGRESS.rendered);
            await runGpuSteps(renderTiles(gpu, pass, target.writeTile, reportProgress), options);
        }

        try {
            await renderQueue.add(renderTarget);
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
        const variant = outputSize ? selectVariant(outputSize) : 'switchable';
        const options = { size: getOutputSize(analysisSource, edit), variant };
        return runInterruptibleSteps(() => loadEditMaps(gpu, analysisSource, edit, options), signal);
    }

    /** Builds the maps that `recordPreview` reads for the same arguments, letting the event loop run meanwhile. */
    function preparePreview(source, edit, options) {
        return runInterruptibleSteps(() => loadPreviewMaps(gpu, source, edit, options), options.signal);
    }

    /** Tells whether `preparePreview` has nothing left to build, so that `recordPreview` does not stall. */
    function isPreviewPrepared(source, edit, options) {
        const steps = loadPreviewMaps(gpu, source, edit, options);
        const { done } = steps.next();
        steps.return();
        return done;
    }

    /** Builds the maps that sliders read ahead of their first use, so that no slider frame waits for one. */
    function prepareSource(source, { signal } = {}) {
        return prepareRender(source, EDIT_WITH_ALL_MAPS, { signal });
    }

    /** Resolves with whether a Sky mask covers anything of `source`, which keeps the result for its renders. */
    async function hasSky(source, { signal } = {}) {
        const context = {
            gpu,
            analysisSource: source,
            createUneditedPass: (longEdge) => createUneditedPass(gpu, source, longEdge),
        };
        return (await runGpuSteps(loadSkyMap(context), { signal })).hasSky;
    }

    return {
        createSource,
        developRaw,
        encodeImage,
        enqueue: (task, options) => enqueueJob(() => gpuMonitor.retryIfInterrupted(task, options?.signal), options),
        hasSky,
        isLutLoaded: lutCache.isLoaded,
        isPreviewPrepared,
        loadLut: lutCache.loadTable,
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
